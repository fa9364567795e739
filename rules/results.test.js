import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  DEFAULT_TIMES,
  audience,
  moved,
  nextDue,
  opened,
  taken,
  tick,
} from "./escalation.js";
import { summariseTimes } from "./responseTimes.js";
import { exactValue, resultFlag } from "./resultFlags.js";
import { MINUTE } from "./time.js";

const check = (...property) => fc.assert(fc.property(...property), { seed: 3 });

test("a flag says only what the range proves", () => {
  const range = { refLow: 10, refHigh: 100 };
  for (const [value, flag] of Object.entries({
    ">200": "high",
    "> 100": "high",
    ">=100": null,
    "≥101": "high",
    ">50": null,
    ">5": null,
    "<0.01": "low",
    "<10": "low",
    "<=10": null,
    "<200": null,
    100: null,
    "100,5": "high",
    "１０１": "high",
    "-3": "low",
    "1,200": "abnormal",
    "1:640": null,
    "200 (haemolysed)": null,
    "1e9": null,
    Positive: null,
  })) {
    assert.equal(resultFlag({ ...range, value }), flag, value);
  }
  assert.equal(resultFlag({ value: "Positive", critical: true }), "abnormal");
  assert.equal(resultFlag({ ...range, value: "50", flag: "low" }), "low");
});

test("a bound never becomes a number, and is flagged only if its edge would be", () => {
  const number = fc.integer({ min: -999, max: 999 });
  check(number, number, fc.nat(500), (edge, refLow, width) => {
    const flagOf = (value) =>
      resultFlag({ value, refLow, refHigh: refLow + width });
    assert.equal(exactValue(`>${edge}`) ?? exactValue(`<${edge}`), null);
    assert.equal(
      flagOf(`>${edge}`) === "high",
      flagOf(`${edge + 1}`) === "high",
    );
    assert.equal(flagOf(`<${edge}`) === "low", flagOf(`${edge - 1}`) === "low");
  });
  check(fc.string({ unit: "binary" }), (value) =>
    Boolean(resultFlag({ value, critical: true })),
  );
});

const plans = fc
  .tuple(fc.subarray(["nurse"]), fc.subarray(["contact"]))
  .map((levels) => ({ times: DEFAULT_TIMES, people: [...levels, ["admin"]] }));

test("whatever happens, an unclosed result always has a next time, and it is ahead", () => {
  const steps = fc.array(
    fc.constantFrom("reached", "silent", "move", "take", "back"),
  );
  check(plans, steps, (plan, happenings) => {
    let now = new Date(0);
    let loop = opened({}, plan, now);
    for (const step of happenings) {
      if (step === "take") loop = taken(loop, "nurse", plan, now);
      else if (step === "back") loop = opened(loop, plan, now);
      else if (step === "move") loop = moved(loop, plan, now);
      else {
        now = nextDue(loop);
        ({ loop } = tick(loop, plan, now, step === "reached"));
      }
      assert.ok(nextDue(loop) > now);
      if (loop.status === "open") assert.ok(audience(loop, plan).length > 0);
    }
  });
});

test("an untaken result reaches the fallback contacts within 10 minutes", () => {
  check(plans, fc.infiniteStream(fc.boolean()), (plan, answers) => {
    let loop = opened({}, plan, new Date(0));
    while (!audience(loop, plan).includes("admin")) {
      assert.ok(nextDue(loop) <= 10 * MINUTE);
      ({ loop } = tick(loop, plan, nextDue(loop), answers.next().value));
    }
  });
});

test("response times count a step that never came, but not one that still may", () => {
  const done = [10, 20, 30, 2000].map((seconds) => ({ seconds }));
  const waiting = [60, 1801].map((waited) => ({ seconds: null, waited }));
  assert.deepEqual(summariseTimes([...done, ...waiting]), {
    count: 4,
    missed: 1,
    medianSeconds: 20,
    p90Seconds: 2000,
    shareWithin30Minutes: 0.6,
  });
  assert.equal(summariseTimes([]).shareWithin30Minutes, null);
});
