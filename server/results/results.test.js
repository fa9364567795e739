import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { connectPhone } from "../../testing/pushClient.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const server = await standIn();

const setUp = async () => {
  const ward = await createWard(server);
  const patient = await ward.admit();
  const chart = async () =>
    (await ward.nurse.get(`/patients/${patient.id}`)).results;
  const enter = (fields) => ward.enterResult(patient, fields);
  return { ...ward, patient, chart, enter };
};

const newestAlert = async (client) => (await client.get("/alerts")).items[0];

const statusOf = async (client, { id }) =>
  (await client.get(`/critical-results/${id}`)).status;

test("a value stays as reported, and an ordinary one has no loop", async () => {
  const { nurse, enter, chart } = await setUp();
  const result = await enter({
    value: " >200 ",
    refHigh: "100",
    critical: false,
  });
  assert.deepEqual(
    (await chart()).map(({ value, flag }) => [value, flag]),
    [[">200", "high"]],
  );
  const { kind, refId } = await newestAlert(nurse);
  assert.deepEqual([kind, refId], ["result", result.id]);
  assert.equal(
    (await nurse.refused("GET", `/critical-results/${refId}`)).status,
    404,
  );
  await assert.rejects(
    sql`update results set value = '1'`.execute(server.service.db),
    /append-only/,
  );
});

test("bad input is refused by field, and stores nothing", async () => {
  const { admin, nurse, patient, admit, enterResult, orderLab, chart } =
    await setUp();
  const stranger = await admit();
  const good = {
    patientId: patient.id,
    name: "Na",
    value: "140",
    critical: false,
  };
  for (const [field, bad] of Object.entries({
    value: " ",
    critical: undefined,
    refLow: "1,000",
    orderId: (await orderLab(stranger)).id,
    correctsId: (await enterResult(stranger)).id,
  })) {
    const refusal = await admin.refused("POST", "/results", {
      ...good,
      [field]: bad,
    });
    assert.deepEqual([refusal.check, refusal.field], ["input", field]);
  }
  const backwards = { ...good, refLow: 5, refHigh: 3 };
  assert.equal(
    (await admin.refused("POST", "/results", backwards)).field,
    "refHigh",
  );
  assert.equal((await nurse.refused("POST", "/results", good)).check, "access");
  assert.deepEqual(await chart(), []);
});

test("a result after discharge still alerts", async () => {
  const { admin, nurse, patient, enter } = await setUp();
  await admin.patch(`/patients/${patient.id}`, { status: "discharged" });
  const { id } = await enter();
  assert.equal((await newestAlert(nurse)).refId, id);
  assert.equal(
    (await nurse.post(`/critical-results/${id}/own`)).status,
    "owned",
  );
});

test("correcting a critical value needs an owner again, however often it is corrected", async () => {
  const { admin, nurse, enter, chart, patient } = await setUp();
  const first = await enter();
  const second = await enter({
    value: "4.6",
    critical: false,
    correctsId: first.id,
  });
  const { kind, text } = await newestAlert(nurse);
  assert.deepEqual(
    [kind, text],
    ["critical", "Corrected: Potassium 4.6 mmol/L (was 6.4)"],
  );
  const third = await enter({
    value: "4.4",
    critical: false,
    correctsId: second.id,
  });
  assert.equal(await statusOf(nurse, first), "withdrawn");
  assert.equal(await statusOf(nurse, third), "open");
  assert.equal(third.resultedAt, first.resultedAt);
  assert.deepEqual(
    (await chart()).map(({ status }) => status),
    ["current", "superseded", "superseded"],
  );
  assert.equal(
    (await nurse.get(`/results/${first.id}`)).correctedBy.id,
    second.id,
  );
  const again = {
    patientId: patient.id,
    name: "K",
    value: "5",
    critical: true,
    correctsId: first.id,
  };
  assert.equal(
    (await admin.refused("POST", "/results", again)).check,
    "superseded",
  );
});

test("a withdrawal stops escalation, and tells people who have since left the unit", async () => {
  const { admin, nurse, enter, chart } = await setUp();
  await nurse.put("/alert-settings", { quietKinds: ["result"] });
  const result = await enter();
  await admin.patch(`/users/${nurse.id}`, { unitIds: [] });
  const phone = await connectPhone(server, nurse);
  await admin.post(`/results/${result.id}/withdraw`, {
    reason: "Wrong patient",
  });
  await phone.next("alert", ({ kind }) => kind === "result");
  assert.match((await newestAlert(nurse)).text, /^Withdrawn: Potassium 6.4/);
  await server.advance({ minutes: 11 });
  const { status, timeline } = await nurse.get(
    `/critical-results/${result.id}`,
  );
  assert.equal(status, "withdrawn");
  assert.ok(!timeline.some(({ event }) => event === "escalated"));
  assert.equal((await chart())[0].withdrawnReason, "Wrong patient");
});

test("several criticals in one report sound once, and are taken together or not at all", async () => {
  const { admin, nurse, cosigner, patient } = await setUp();
  const phone = await connectPhone(server, nurse);
  const { items } = await admin.post("/results/report", {
    patientId: patient.id,
    results: ["Potassium", "Sodium", "Urea", "Chloride"].map((name, at) => ({
      name,
      value: "9",
      critical: at < 3,
    })),
  });
  const [first, second, third] = items.map(({ id }) => id);
  for (const seconds of [61, 0]) {
    await phone.next("alert");
    await phone.sync();
    assert.ok(!phone.messages.some(({ type }) => type === "alert"));
    await server.advance({ seconds });
  }
  const { timeline } = await nurse.get(`/critical-results/${third}`);
  assert.deepEqual(
    timeline.map(({ event }) => event),
    ["sent", "reached"],
  );
  assert.equal((await nurse.get(`/results/${first}`)).others.length, 3);
  assert.equal((await newestAlert(nurse)).text, "New result: Chloride 9");

  const own = `/critical-results/${first}/own`;
  await cosigner.post(`/critical-results/${third}/own`);
  await nurse.refused("POST", own, { withIds: [second, third] });
  assert.equal(await statusOf(nurse, items[0]), "open");
  await nurse.post(own, { withIds: [second] });
  assert.equal(await statusOf(nurse, items[1]), "owned");
});

test("a result comes with its draw, earlier values and the doses that watch it", async () => {
  const { nurse, phlebotomist, patient, enter, ...ward } = await setUp();
  await ward.prescribe(patient, await ward.stock());
  const watcher = await ward.stock({
    name: "Potassium chloride",
    watchResults: ["POTASSIUM"],
  });
  await ward.prescribe(patient, watcher);
  const order = await ward.orderLab(patient);
  const { id, labelCode, tubeType, volumeMl } = order.specimenOrder;
  const { collectedAt } = await phlebotomist.post(
    `/specimen-orders/${id}/collect`,
    {
      ...{ labelCode, tubeType, volumeMl },
      wristbandCode: patient.wristbandCode,
    },
  );
  await enter({ value: "5.2", critical: false });
  const result = await enter({ orderId: order.id });
  const detail = await nurse.get(`/results/${result.id}`);
  assert.equal(detail.collectedAt, collectedAt);
  assert.deepEqual(
    detail.earlier.map(({ value }) => value),
    ["5.2"],
  );
  assert.deepEqual(
    detail.doses.map(({ name }) => name),
    [watcher.name],
  );
  assert.equal(
    (await phlebotomist.refused("GET", `/results/${result.id}`)).check,
    "access",
  );
});

test("the feed pages, counts what is unread, and keeps an open critical pinned", async () => {
  const { admin, nurse, cosigner, enter, patient } = await setUp();
  const critical = await enter();
  for (const value of ["1", "2"]) await enter({ value, critical: false });
  const first = await nurse.get("/alerts?limit=2");
  const second = await nurse.get(`/alerts?limit=2&cursor=${first.next}`);
  assert.deepEqual([second.items[0].refId, second.next], [critical.id, null]);
  const path = `/alerts/${first.items[0].id}`;
  assert.equal(
    (await cosigner.refused("PATCH", path, { read: true })).status,
    404,
  );
  assert.equal((await nurse.get("/alerts/summary")).unread, 3);
  await nurse.post("/alerts/read-all");
  const { unread, pinned } = await nurse.get("/alerts/summary");
  assert.deepEqual([unread, pinned[0].bed], [1, patient.bed]);

  await admin.post("/orders", {
    patientId: patient.id,
    kind: "task",
    text: "Weigh",
  });
  await admin.patch(`/users/${nurse.id}`, { unitIds: [] });
  assert.equal((await newestAlert(nurse)).patientName, null);
});
