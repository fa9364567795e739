import assert from "node:assert/strict";
import { test } from "node:test";
import { feedWard } from "../../testing/feed.js";
import { oml, rde, stamp } from "../../testing/hl7.js";
import { uniqueCode } from "../../testing/ward.js";

const ward = await feedWard();
const { server, admin, nurse, phlebotomist } = ward;
const {
  chartOf,
  admitByFeed,
  applied,
  held,
  replay,
  alertsOf,
  missingFrom,
  medOrdersOf,
} = ward;
const drug = (await ward.stock()).barcode;

const pendingOf = async ({ id }) =>
  (await phlebotomist.get("/specimen-orders?status=pending")).items.filter(
    ({ patientId }) => patientId === id,
  );

test("lab orders become tubes under the lab's labels, and cancellations cancel", async () => {
  const who = await admitByFeed();
  const [label, filler] = [uniqueCode("L"), uniqueCode("F")];
  const due = await server.time(90);
  await applied(
    oml(
      who,
      { placer: "1", label, timing: { 9: "S" } },
      { placer: "2", label, test: "mg" },
      { placer: "3", filler, test: "CBC", timing: { 7: stamp(due), 9: "T" } },
    ),
  );
  const tubes = await pendingOf(who);
  const facts = (test) => {
    const { labelCode, tubeType, priority } = tubes.find((tube) =>
      tube.test.includes(test),
    );
    return [labelCode, tubeType, priority];
  };
  assert.deepEqual(facts("Metabolic"), [label, "Gold", "stat"]);
  assert.equal(facts("Magnesium")[0], label);
  assert.deepEqual(facts("Blood count"), [filler, "Lavender", "timed"]);
  assert.equal(stamp(tubes.at(-1).dueAt), stamp(due));

  await applied(
    oml(
      who,
      { control: "CA", placer: "1" },
      { control: "CA", filler, test: "CBC" },
    ),
  );
  assert.deepEqual(
    (await pendingOf(who)).map(({ test }) => test),
    ["Magnesium"],
  );
});

test("an unknown test holds the whole message until the table has it", async () => {
  const who = await admitByFeed();
  const row = await held(
    oml(who, { placer: "1" }, { placer: "2", test: "TSH^Thyrotropin" }),
    /"TSH"/,
  );
  assert.deepEqual(await pendingOf(who), []);
  assert.deepEqual(await missingFrom(who), [
    "Lab order: BMP",
    "Lab order: Thyrotropin",
  ]);
  await admin.post("/test-codes", {
    code: "TSH",
    name: "TSH",
    tubeType: "Gold",
    volumeMl: "3,5",
  });
  await replay(row);
  assert.equal((await pendingOf(who)).length, 2);
});

test("a plain pharmacy order becomes a new medication order", async () => {
  const who = await admitByFeed();
  await applied(rde(who, { placer: "1", drug, timing: { 14: "4" } }));
  await applied(rde(who, { placer: "1", drug, timing: { 14: "4" } }));
  const [{ status, medOrder }, ...others] = (await chartOf(who)).orders;
  const { dose, doseUnit, route, frequencyHours, prn, startAt, endAt } =
    medOrder;
  assert.deepEqual(
    [status, dose, doseUnit, route, frequencyHours, prn, others],
    ["new", 50, "mg", "oral", 12, false, []],
  );
  assert.equal(
    Math.floor((new Date(endAt) - new Date(startAt)) / 3_600_000),
    48,
  );
});

test("any other pharmacy order is held, shown on the chart and alerted", async () => {
  const who = await admitByFeed();
  const cases = [
    [{ drug: "999^Mystery" }, /formulary/],
    [{ give: { 3: "" } }, /amount/],
    [{ give: { 3: "1,000" } }, /could mean/],
    [{ give: { 4: "100" } }, /range/],
    [{ give: { 5: "" } }, /unit/],
    [{ give: { 5: "mL" } }, /unit/],
    [{ give: { 23: "5" } }, /infusion/],
    [{ give: { 25: "100", 26: "mg" } }, /strength/],
    [{ give: { 7: "^as needed for pain" } }, /as needed/],
    [{ route: "" }, /route/],
    [{ timing: { 3: "BID" } }, /interval/],
    [{ timing: { 4: "0800~2000" } }, /interval/],
    [{ timing: { 7: "tomorrow" } }, /time/],
    [{ timing: { 10: "Hold if pulse under 50" } }, /condition/],
  ];
  for (const [fields, problem] of cases) {
    await held(rde(who, { placer: uniqueCode("P"), drug, ...fields }), problem);
  }
  assert.deepEqual(await medOrdersOf(who), []);
  assert.equal((await missingFrom(who))[0], "Medication order: Mystery");
  assert.equal((await alertsOf(nurse, who, "task")).length, cases.length);
});

test("a discontinuation takes effect even beside an order that is held", async () => {
  const who = await admitByFeed();
  await applied(rde(who, { placer: "1", drug }, { placer: "2", drug }));
  await held(
    rde(
      who,
      { control: "DC", placer: "1" },
      { placer: "3", drug: "999^Mystery" },
    ),
    /formulary/,
  );
  assert.equal((await medOrdersOf(who)).length, 1);
  await held(
    rde(who, { control: "XO", placer: "2", drug, timing: { 3: "TID" } }),
    /interval/,
  );
  assert.deepEqual(await medOrdersOf(who), []);

  await applied(
    rde(who, { control: "DC", placer: "2" }, { control: "DC", placer: "3" }),
  );
  assert.deepEqual(await missingFrom(who), []);
  await held(rde(who, { placer: "1", drug }), /already been stopped/);
});

test("a changed order does not bring past doses due again", async () => {
  const who = await admitByFeed();
  const timing = { 7: stamp(await server.time(-30 * 60)) };
  await applied(rde(who, { placer: "1", drug, timing }));
  await applied(
    rde(who, { control: "XO", placer: "1", drug, timing, give: { 3: "25" } }),
  );
  const [{ dose, startAt }, ...others] = await medOrdersOf(who);
  assert.deepEqual([dose, others], [25, []]);
  assert.equal(Math.round((new Date(startAt) - Date.now()) / 3_600_000), 6);
});

test("a discontinuation that may mean a hand-entered order is put before the unit", async () => {
  const who = await admitByFeed();
  await ward.prescribe(who, await ward.stock());
  const row = await held(
    rde(who, { control: "DC", placer: "77", drug: "1^Metoprolol" }),
    /stops an order/,
  );
  assert.deepEqual(await missingFrom(who), [
    "STOP medication order: Metoprolol",
  ]);

  const dismissal = ["POST", `/feed/messages/${row.id}/dismiss`];
  assert.equal(
    (await nurse.refused(...dismissal, { reason: "Done" })).status,
    403,
  );
  assert.equal((await admin.refused(...dismissal, {})).check, "input");
  await admin.post(dismissal[1], { reason: "Cancelled by hand" });
  assert.deepEqual(await missingFrom(who), []);
  assert.ok((await admin.get("/feed")).lastHeardAt >= row.receivedAt);
});

test("an 11-digit NDC finds its pack, and an as-needed order keeps its reason", async () => {
  const who = await admitByFeed();
  const { id } = await ward.stock({ barcode: "0069-4200-30" });
  const timing = { 3: "Q6H", 9: "PRN", 10: "For pain" };
  await applied(
    rde(who, {
      placer: "1",
      drug: "00069420030",
      give: { 3: "2", 5: "TAB" },
      timing,
    }),
  );
  const [{ text, medOrder }] = (await chartOf(who)).orders;
  assert.deepEqual(
    [text, medOrder.medicationId, medOrder.prn, medOrder.frequencyHours],
    ["Metoprolol tartrate 2 tablets. For pain", id, true, 6],
  );
});
