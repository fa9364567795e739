import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createSpecimenWard } from "../../testing/specimenWard.js";
import { standIn } from "../../testing/standIn.js";

const server = await standIn();
const ward = await createSpecimenWard(server);
const { admin, nurse, phlebotomist, admit, order, pendingTube } = ward;
const {
  request,
  collect,
  refusal,
  cautionsOf,
  redrawPath,
  orderStatus,
  pendingOf,
  cardOf,
  alertsFor,
} = ward;

test("a wrong label is refused, and the right one collects at the server's time", async () => {
  const tube = await pendingTube();
  assert.match(tube.specimen.labelCode, /^\d{12}$/);
  assert.equal((await refusal(tube, { labelCode: "NOPE" })).check, "label");

  const before = await server.time();
  const saved = await collect(tube, { collectedAt: "2001-01-01T00:00:00Z" });
  assert.equal(saved.status, "collected");
  assert.equal(saved.collectedBy, phlebotomist.id);
  assert.ok(saved.collectedAt >= before);
  assert.equal(await orderStatus(saved), "completed");
  assert.deepEqual(await pendingOf(tube.patient), []);
});

test("failed checks come in the documented order", async () => {
  const tube = await pendingTube();
  await admin.post(`/orders/${tube.specimen.orderId}/cancel`, { reason: "x" });
  await admin.patch(`/patients/${tube.patient.id}`, { status: "discharged" });
  const { check, failures } = await refusal(tube, {
    wristbandCode: "X",
    labelCode: "Y",
    tubeType: "Gold",
    volumeMl: 0,
  });
  assert.equal(check, "patient");
  assert.deepEqual(
    failures.map((failed) => failed.check),
    ["patient", "label", "discharged", "order-ended", "tube", "volume"],
  );
});

test("a stale scan, a missing scan and an impossible volume are refused", async () => {
  const tube = await pendingTube();
  for (const [changes, check] of [
    [{ scanAgeSeconds: 601 }, "patient"],
    [{ wristbandCode: undefined }, "input"],
    [{ labelCode: " " }, "input"],
    [{ volumeMl: null }, "input"],
    [{ volumeMl: "" }, "input"],
    [{ volumeMl: -1 }, "volume"],
    [{ volumeMl: 40 }, "volume"],
    [{ tubeType: "pink" }, "tube"],
  ]) {
    assert.equal((await refusal(tube, changes)).check, check);
  }
  const saved = await collect(tube, {
    scanAgeSeconds: 600,
    labelCode: `]C0${tube.specimen.labelCode}\r\n`,
    tubeType: " edta ",
    volumeMl: "3,5",
  });
  assert.equal(saved.collectedVolumeMl, 3.5);
});

test("a label is told apart as another patient's or another tube's", async () => {
  const tube = await pendingTube();
  const stranger = await admit({ name: "LINDQVIST, Anders" });
  const theirs = await refusal(tube, {
    labelCode: (await order(stranger)).labelCode,
  });
  assert.match(theirs.message, /another patient/);
  assert.doesNotMatch(JSON.stringify(theirs), /LINDQVIST|[0-9a-f-]{36}/);

  const sibling = await order(tube.patient, { tubeType: "Gold" });
  const mine = await refusal(tube, { labelCode: sibling.labelCode });
  assert.deepEqual([mine.check, mine.otherSpecimenId], ["label", sibling.id]);
});

test("two people submitting at once make one record", async () => {
  const tube = await pendingTube();
  const answers = await Promise.all(
    [phlebotomist, nurse].map((user) => user.send("POST", ...request(tube))),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const { body } = answers.find(({ status }) => status === 409);
  assert.equal(body.check, "already-recorded");
  assert.match(body.message, /collected by (Pia|Nora) \w+, \d\d:\d\d/);
});

test("a retry with the same key gets the first answer", async () => {
  const tube = await pendingTube();
  const headers = { "idempotency-key": randomUUID() };
  const first = await phlebotomist.post(...request(tube), headers);
  assert.deepEqual(await phlebotomist.post(...request(tube), headers), first);
});

test("a short draw needs its caution accepted, with a note", async () => {
  const tube = await pendingTube({ tubeType: "citrate", volumeMl: 2.7 });
  const short = { volumeMl: 2.42, acceptCautions: ["short-draw"] };
  assert.deepEqual(await cautionsOf(tube, short), ["short-draw"]);
  const saved = await collect(tube, { ...short, note: "Vein collapsed" });
  assert.deepEqual(
    [saved.acceptCautions, saved.note],
    [["short-draw"], "Vein collapsed"],
  );
});

test("only a timed draw is cautioned for being early", async () => {
  const dueAt = await server.time(45);
  const timed = await pendingTube({ priority: "timed", dueAt });
  assert.deepEqual(await cautionsOf(timed), ["early-draw"]);
  assert.equal(
    (await collect(await pendingTube({ dueAt }))).status,
    "collected",
  );
});

test("a level is cautioned once the dose that it comes before is given, and so is its redraw", async () => {
  const patient = await admit();
  const medication = await ward.stock({ strength: "50 mg tablet" });
  const { medOrder } = await ward.prescribe(patient, medication);
  const level = async (minutes) => ({
    patient,
    specimen: await order(patient, {
      beforeMedOrderId: medOrder.id,
      dueAt: await server.time(minutes),
    }),
  });
  const [inTime, tooLate, beforeNextDose] = [
    await level(-30),
    await level(-30),
    await level(1),
  ];
  await collect(inTime);
  const [dose] = (await nurse.get(`/patients/${patient.id}/mar`)).items;
  await nurse.post(`/med-orders/${medOrder.id}/administer`, {
    doseId: dose.id,
    wristbandCode: patient.wristbandCode,
    barcode: medication.barcode,
    givenAmount: 50,
    acceptCautions: ["level-pending"],
    note: "Prescriber says give",
  });
  assert.deepEqual(await cautionsOf(tooLate), ["dose-given"]);
  assert.deepEqual((await collect(beforeNextDose)).acceptCautions, []);
  const specimen = await nurse.post(redrawPath(inTime.specimen), {
    reason: "Clotted",
  });
  assert.deepEqual(await cautionsOf({ patient, specimen }), ["dose-given"]);
  await assert.rejects(
    order(await admit(), { beforeMedOrderId: medOrder.id }),
    /same patient/,
  );
});

test("not collected needs a listed reason, alerts clinicians and stays on the worklist", async () => {
  const { patient, specimen } = await pendingTube();
  const path = `/specimen-orders/${specimen.id}/collect`;
  for (const body of [{}, { reason: "busy" }, { reason: "other", note: " " }]) {
    assert.equal((await phlebotomist.refused("POST", path, body)).status, 400);
  }
  const saved = await phlebotomist.post(path, { reason: "Patient Away" });
  assert.deepEqual(
    [saved.status, saved.reason, saved.collectedAt],
    ["notCollected", "patient away", null],
  );
  assert.deepEqual((await alertsFor(nurse, patient)).at(-1), {
    kind: "task",
    text: "Not collected (patient away): Blood count",
  });
  assert.equal((await cardOf(patient)).specimens[0].status, "notCollected");

  await admin.post(`/orders/${specimen.orderId}/cancel`, { reason: "x" });
  assert.equal(await cardOf(patient), undefined);
  const late = await nurse.refused("POST", redrawPath(specimen), {
    reason: "x",
  });
  assert.equal(late.check, "order-ended");
});

test("several tubes are missed together or not at all", async () => {
  const tube = await pendingTube();
  const { patient } = tube;
  const ids = [(await order(patient)).id, (await order(patient)).id];
  await collect(tube);
  const path = `/patients/${patient.id}/specimens/not-collected`;
  const strangers = (await pendingTube()).specimen;
  for (const [id, check] of [
    [tube.specimen.id, "already-recorded"],
    [strangers.id, "not-found"],
  ]) {
    const body = { specimenIds: [...ids, id], reason: "refused" };
    assert.equal((await nurse.refused("POST", path, body)).check, check);
  }
  assert.equal((await pendingOf(patient)).length, 2);
  await nurse.post(path, { specimenIds: ids, reason: "refused" });
  assert.deepEqual(await pendingOf(patient), []);
  const alerts = await alertsFor(nurse, patient);
  assert.equal(alerts.filter(({ kind }) => kind === "task").length, 1);
});

test("a redraw reopens the order under a new label, and the old label is dead", async () => {
  const old = await pendingTube();
  const { patient } = old;
  const redraw = ["POST", redrawPath(old.specimen), { reason: "Haemolysed" }];
  assert.equal((await admin.refused(...redraw)).check, "state");
  await collect(old);
  const specimen = await admin.post(...redraw.slice(1));
  assert.equal(specimen.redrawOfId, old.specimen.id);
  assert.equal(await orderStatus(specimen), "active");
  assert.equal((await admin.refused(...redraw)).check, "already-recorded");

  const { labelCode } = old.specimen;
  const dead = await refusal({ patient, specimen }, { labelCode });
  assert.match(dead.message, /replaced by a redraw/);
  await collect({ patient, specimen });
  assert.equal(await orderStatus(specimen), "completed");

  const { specimens } = await nurse.get(`/patients/${patient.id}/specimens`);
  assert.deepEqual(
    specimens.map(({ events }) => events.map((e) => e.reason ?? e.check)),
    [["Haemolysed"], ["label"]],
  );
});
