import assert from "node:assert/strict";
import { test } from "node:test";
import { orderedDose } from "../../testing/doses.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const server = await standIn();
const ward = await createWard(server);
const { admin, nurse } = ward;
const ordered = (fields) => orderedDose(ward, fields);
const statuses = async ({ doses }) =>
  (await doses()).map(({ status }) => status).join();
const record = (dose, outcome, body = { reason: "Because" }) =>
  nurse.post(`/doses/${dose.id}/${outcome}`, body);

test("an open order shows its next 24 hours, and loses no dose over days away", async () => {
  const { doses, patient } = await ordered({
    order: { frequencyHours: 6, startAt: await server.time(-1) },
  });
  assert.equal((await doses()).length, 5);
  await server.advance({ hours: 120 });
  const times = (await doses()).map(({ scheduledAt }) =>
    Date.parse(scheduledAt),
  );
  assert.deepEqual(
    times.map((time) => (time - times[0]) / 3_600_000),
    Array.from({ length: 25 }, (_, at) => at * 6),
  );
  const { items } = await nurse.get(`/patients?unitId=${ward.unit.id}`);
  assert.equal(items.find(({ id }) => id === patient.id).dueCount, 21);
});

test("a start too long ago is refused", async () => {
  await assert.rejects(
    ordered({ order: { startAt: "1990-01-01T00:00:00Z" } }),
    /medOrder.startAt/,
  );
});

test("cancelling takes future doses off, and closes a missed one as not given", async () => {
  const giving = await ordered({
    order: { frequencyHours: 4, startAt: await server.time(-300) },
  });
  await record(giving.dose, "hold");
  const future = (await giving.doses())[2];
  await admin.post(`/orders/${giving.order.id}/cancel`, { reason: "Stopped" });
  await server.advance({ hours: 30 });
  assert.equal(await statuses(giving), "held,notGiven");
  assert.equal(
    (await giving.refused({ doseId: future.id })).check,
    "order-ended",
  );
  await record(giving.dose, "entered-in-error");
  assert.equal(await statuses(giving), "notGiven,notGiven");
});

test("an order with an end completes once its doses are accounted for", async () => {
  const endAt = await server.time(300);
  const course = await ordered({ order: { frequencyHours: 4, endAt } });
  const prn = await ordered({ order: { prn: true, endAt } });
  await course.give();
  await server.advance({ hours: 6 });
  assert.equal(await statuses(course), "given,due");
  const [, missed] = await course.doses();
  assert.equal(
    (await course.refused({ doseId: missed.id, scanOverride: true, note: "x" }))
      .check,
    "order-ended",
  );
  assert.deepEqual(
    [await course.orderStatus(), await prn.orderStatus()],
    ["active", "completed"],
  );
  await record(missed, "not-given");
  assert.equal(await course.orderStatus(), "completed");
});

test("a discharge stops the schedule, and undoing it starts it again", async () => {
  const { patient, doses } = await ordered({
    order: { frequencyHours: 1, startAt: await server.time(-1) },
  });
  await server.advance({ hours: 10 });
  await admin.patch(`/patients/${patient.id}`, { status: "discharged" });
  await server.advance({ hours: 5 });
  await admin.patch(`/patients/${patient.id}`, { status: "admitted" });
  await server.advance({ seconds: 1 });
  assert.equal((await doses()).length, 15 + 25);
});

test("held, not given and entered in error each need a reason and stay in the history", async () => {
  const giving = await ordered({ order: { frequencyHours: 0 } });
  const { dose } = giving;
  const refused = (outcome, body) =>
    nurse.refused("POST", `/doses/${dose.id}/${outcome}`, body);
  assert.equal((await refused("hold", { reason: " " })).field, "reason");
  assert.equal(
    (await refused("entered-in-error", { reason: "x" })).check,
    "state",
  );
  assert.equal((await record(dose, "hold")).status, "held");
  assert.match((await giving.refused()).message, /Already held by Nora Nurse/);
  await record(dose, "entered-in-error");
  await giving.give();
  assert.equal(
    (await refused("not-given", { reason: "x" })).check,
    "already-recorded",
  );
  const [
    {
      history: [held],
    },
  ] = await giving.doses();
  assert.equal(
    (await refused("entered-in-error", { reason: "x", recordId: held.id }))
      .check,
    "stale",
  );
  const undone = await record(dose, "entered-in-error");
  assert.deepEqual(
    [undone.status, undone.givenAt, undone.givenBy],
    ["due", null, null],
  );
  assert.equal(await giving.orderStatus(), "active");
  const [{ history }] = await giving.doses();
  assert.deepEqual(
    history.map(({ kind }) => kind),
    ["held", "inError", "given", "inError"],
  );
  await assert.rejects(
    server.service.db.deleteFrom("doseRecords").execute(),
    /append-only/,
  );
});

test("a PRN's effect is asked for after an hour, unless it is noted or struck out", async () => {
  const give = async () =>
    (await ordered({ order: { prn: true } })).give({ prnReason: "Pain 7/10" });
  const [waiting, noted, struck] = [await give(), await give(), await give()];
  assert.equal(waiting.reason, "Pain 7/10");
  assert.equal(
    (await record(noted, "effect", { effect: "Pain 2/10" })).givenAt,
    noted.givenAt,
  );
  await record(struck, "entered-in-error");
  const asked = async () =>
    (await nurse.get("/alerts")).items
      .filter(({ kind }) => kind === "task")
      .map(({ refId }) => refId);
  await server.advance({ minutes: 59 });
  assert.deepEqual(await asked(), []);
  await server.advance({ minutes: 2 });
  assert.deepEqual(await asked(), [waiting.id]);
});

test("the report counts scans, overrides, typed codes, late doses and near misses by unit", async () => {
  const other = await createWard(server);
  const routine = await orderedDose(other);
  await routine.refused({ barcode: "WRONG" });
  await routine.refused({ givenAmount: 25 });
  await routine.give();
  await other.nurse.post(`/patients/${routine.patient.id}/near-misses`, {
    check: "patient",
  });
  const late = await orderedDose(other, {
    order: { startAt: await server.time(-90) },
  });
  await late.give({
    scanOverride: true,
    note: "Away",
    typedCodes: [{ field: "barcode", reason: "Torn" }],
  });

  const { rows } = await admin.get("/reports/medications");
  assert.deepEqual(
    rows.find(({ unit }) => unit === other.unit.name),
    {
      unit: other.unit.name,
      given: 2,
      bothScans: 1,
      scannedPercent: 50,
      meetsStandard: "No",
      overrides: 1,
      typedCodes: 1,
      late: 1,
      nearMisses: 2,
    },
  );
  assert.ok(
    String(await admin.get("/reports/medications?format=csv")).includes(
      `${other.unit.name},2,1,50,No,1,1,1,2`,
    ),
  );
  assert.equal(
    (await nurse.refused("GET", "/reports/medications")).status,
    403,
  );
});
