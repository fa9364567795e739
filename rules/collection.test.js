import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  COLLECTION_CHECKS,
  collectionCautions,
  collectionFailures,
} from "./collectionChecks.js";
import { isOverdue, planDraw, tubesInOrder } from "./orderOfDraw.js";
import { HOUR, MINUTE } from "./time.js";
import { tubeFinder } from "./tubes.js";

const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 4, numRuns: 200 });

const NOW = Date.parse("2027-01-06T06:00:00Z");

const CATALOGUE = [
  ["Light blue", ["blue", "citrate"], 90],
  ["Gold", ["SST"], 50],
  ["Lavender", ["purple", "EDTA"], 50],
].map(([name, aliases, minFillPercent], drawOrder) => ({
  ...{ id: name, name, aliases, minFillPercent, drawOrder },
  maxVolumeMl: 10,
}));
const tubeOf = tubeFinder(CATALOGUE);

const tubes = (...specimens) =>
  tubesInOrder(
    specimens.map((fields, index) => ({
      ...{ labelCode: `L${index}`, test: `T${index}`, tubeType: "Gold" },
      ...{ volumeMl: 5, dueAt: NOW, priority: "routine", status: "pending" },
      ...fields,
    })),
    tubeOf,
  );

const facts = (fields) => ({
  patient: { id: "p", wristbandCode: "WB", status: "admitted" },
  tube: tubes(fields)[0],
  ...{ tubeOf, now: NOW, timeZone: "UTC" },
});

const cautions = (fields, volumeMl = 5) =>
  collectionCautions(facts(fields), { volumeMl }).map(({ caution }) => caution);

test("a tube is found by any of its names, however they are written", () => {
  for (const text of ["EDTA", "purple top", " LAVENDER ", "Lavender (EDTA)"]) {
    assert.equal(tubeOf(text).name, "Lavender");
  }
  assert.equal(tubeOf("light-blue").name, "Light blue");
});

test("part of a name, or the names of two tubes, match neither", () => {
  for (const text of ["Royal blue", "light", "Gold EDTA", "tube", "?"]) {
    assert.equal(tubeOf(text).name, text);
    assert.equal(tubeOf(text).additive, null);
  }
  assert.equal(tubeOf("Urine cup").id, tubeOf("URINE  CUP").id);
  assert.notEqual(tubeOf("Urine cup").id, tubeOf("Swab").id);
});

test("tubes come in order of draw, with unlisted ones last", () => {
  const types = ["citrate", "SST", "purple", "Urine cup"];
  holds(fc.shuffledSubarray(types), (some) => {
    const sorted = tubes(...some.map((tubeType) => ({ tubeType })));
    assert.deepEqual(
      sorted.map(({ tubeType }) => tubeType),
      types.filter((type) => some.includes(type)),
    );
  });
});

test("a shared tube takes its most urgent priority and leaves out cancelled tests", () => {
  const [tube, ...others] = tubes(
    { labelCode: "A", status: "cancelled", volumeMl: 9 },
    { labelCode: "A" },
    { labelCode: "A", priority: "stat" },
  );
  assert.deepEqual(others, []);
  assert.deepEqual(
    [tube.test, tube.priority, tube.volumeMl, tube.status],
    ["T1, T2", "stat", 5, "pending"],
  );
});

test("only the right wristband, label, type and a possible volume pass", () => {
  const entry = fc.record({
    wristbandCode: fc.constantFrom("WB", "WB\r\n", "wb", "L0"),
    labelCode: fc.constantFrom("L0", "]C0L0", "L00", "WB"),
    tubeType: fc.constantFrom("sst", "Gold", "EDTA", "golden"),
    volumeMl: fc.integer({ min: -2, max: 12 }),
  });
  holds(entry, (given) => {
    const wrong = {
      patient: !given.wristbandCode.startsWith("WB"),
      label: !given.labelCode.endsWith("L0"),
      tube: !["sst", "Gold"].includes(given.tubeType),
      volume: given.volumeMl < 1 || given.volumeMl > 10,
    };
    assert.deepEqual(
      collectionFailures(facts({}), given).map(({ check }) => check),
      COLLECTION_CHECKS.filter((check) => wrong[check]),
    );
  });
});

test("a draw is short only under its limit, with no rounding error at the limit", () => {
  const limits = fc.constantFrom(["citrate", 9], ["Gold", 5], ["Swab", 5]);
  holds(
    fc.integer({ min: 1, max: 100 }),
    limits,
    (tenths, [tubeType, share]) => {
      const tube = { tubeType, volumeMl: tenths / 10 };
      assert.deepEqual(cautions(tube, (tenths * share) / 100), []);
      assert.deepEqual(cautions(tube, (tenths * share - 1) / 100), [
        "short-draw",
      ]);
    },
  );
});

test("a timed draw may be 30 minutes early or late, and no more", () => {
  const timed = (offset) => ({ priority: "timed", dueAt: NOW + offset });
  assert.deepEqual(cautions(timed(30 * MINUTE)), []);
  assert.deepEqual(cautions(timed(30 * MINUTE + 1)), ["early-draw"]);
  assert.equal(isOverdue(timed(-30 * MINUTE), NOW), false);
  assert.equal(isOverdue(timed(-30 * MINUTE - 1), NOW), true);
});

test("a visit leaves tomorrow's tubes and early timed ones for later", () => {
  const plan = (...specimens) => {
    const { waiting, later } = planDraw(tubes(...specimens), NOW, NOW);
    return [waiting, later].map((some) => some.map((tube) => tube.test).join());
  };
  const tomorrow = { dueAt: NOW + 24 * HOUR };
  const early = { dueAt: NOW + 2 * HOUR, priority: "timed" };
  const drawn = { status: "collected", recordedAt: NOW };
  assert.deepEqual(plan({}, early, tomorrow), ["T0", "T1,T2"]);
  assert.deepEqual(plan(drawn, early, tomorrow), ["", "T1,T2"]);
  assert.deepEqual(plan(early, tomorrow), ["T0", "T1"]);
  assert.deepEqual(plan(), ["", ""]);
});
