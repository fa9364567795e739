import assert from "node:assert/strict";
import { test } from "node:test";
import { orderedDose } from "../../testing/doses.js";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const server = await standIn();
const ward = await createWard(server);
const { admin, nurse, cosigner } = ward;
const ordered = (fields) => orderedDose(ward, fields);
const cautionsOf = ({ cautions }) => cautions.map(({ caution }) => caution);

test("a wrong drug or patient is blocked, and the right dose is recorded and audited", async () => {
  const { give, refused, dose, orderStatus } = await ordered();
  const wrong = await refused({ barcode: (await ward.stock()).barcode });
  assert.deepEqual(
    [wrong.status, wrong.check, wrong.message],
    [422, "medication", "Medication does not match order."],
  );
  const both = await refused({ wristbandCode: "X", barcode: "X" });
  assert.deepEqual(
    both.failures.map(({ check }) => check),
    ["patient", "medication"],
  );
  const given = await give({ site: "Left arm", scanOverride: true });
  assert.deepEqual(
    [given.id, given.status, given.givenBy, given.site, given.scanOverride],
    [dose.id, "given", nurse.id, "Left arm", false],
  );
  assert.ok(
    Math.abs(Date.parse(given.givenAt) - Date.parse(await server.time())) <
      60_000,
  );
  assert.equal(await orderStatus(), "active");
  assert.equal(
    (await admin.get(`/audit?entityId=${dose.id}`)).items[0].action,
    "dose.give",
  );
});

test("only a clinician of the unit can give, and only a dose of that order", async () => {
  const { refused } = await ordered();
  for (const staff of [
    admin,
    ward.phlebotomist,
    await ward.hire({ unitIds: [] }),
  ]) {
    assert.equal((await refused({}, staff)).status, 403);
  }
  assert.equal(
    (await refused({ doseId: (await ordered()).dose.id })).status,
    404,
  );
  assert.equal((await refused({ doseId: undefined })).field, "doseId");
});

test("what changed after the scan refuses the dose", async () => {
  const changes = {
    allergy: ({ patient }) =>
      admin.patch(`/patients/${patient.id}`, { allergies: ["Beta-blockers"] }),
    discharged: ({ patient }) =>
      admin.patch(`/patients/${patient.id}`, { status: "discharged" }),
    "order-ended": ({ order }) =>
      admin.post(`/orders/${order.id}/cancel`, { reason: "Stopped" }),
  };
  for (const [check, change] of Object.entries(changes)) {
    const giving = await ordered();
    await change(giving);
    assert.equal(
      (await giving.refused({ scanOverride: true, note: "x" })).check,
      check,
    );
  }
  const unread = await ordered({ order: { acknowledged: false } });
  assert.equal((await unread.refused()).check, "not-acknowledged");
});

test("a pack entered by NDC matches by GTIN, and its lot and expiry are kept", async () => {
  const { give, refused, medication } = await ordered({
    medication: { barcode: "0069-4200-30", otherBarcodes: ["0069-4210-30"] },
  });
  assert.equal(
    (await refused({ otherPacks: ["010030069421030417210300"] })).check,
    "expired",
  );
  assert.equal(
    (await refused({ otherPacks: ["0300694220303"] })).check,
    "medication",
  );
  const given = await give({
    barcode: "]d201003006942003051739060010Ab1",
    otherPacks: ["300694210304"],
  });
  assert.deepEqual(
    [given.lot, given.expiry, given.packsScanned],
    ["Ab1", "2039-06-30", 2],
  );

  const twin = { name: "Twin", strength: "1 mg", barcode: "300694210304" };
  const clash = await admin.refused("POST", "/medications", twin);
  assert.deepEqual([clash.status, clash.field], [409, "barcode"]);
  await admin.patch(`/medications/${medication.id}`, { otherBarcodes: [] });
  const { id } = await admin.post("/medications", twin);
  const edit = await admin.refused("PATCH", `/medications/${id}`, {
    otherBarcodes: ["00300694200305"],
  });
  assert.equal(edit.field, "otherBarcodes");
});

test("the amount is checked, and stored exactly", async () => {
  const { give, refused } = await ordered({ order: { dose: 0.25 } });
  for (const givenAmount of [0, -1, 2.5, "2,5", 0.125]) {
    assert.equal(
      (await refused({ givenAmount })).check,
      "amount",
      String(givenAmount),
    );
  }
  assert.equal(
    (await refused({ givenAmount: 0.125, note: "  " })).check,
    "amount",
  );
  assert.equal((await refused({ givenAmount: "1,000" })).field, "givenAmount");
  assert.equal(
    (await give({ givenAmount: "0,125", note: "Spat half out" })).givenAmount,
    0.125,
  );
});

test("a late dose needs an override and a note", async () => {
  const { give, refused } = await ordered({
    order: { startAt: await server.time(-61) },
  });
  assert.equal((await refused({ scanOverride: true })).check, "time");
  assert.equal(
    (await give({ scanOverride: true, note: "In X-ray" })).scanOverride,
    true,
  );
});

test("two nurses at once make one record, and the second sees who gave it", async () => {
  for (const order of [{}, { frequencyHours: 0 }]) {
    const { url, body, doses } = await ordered({ order });
    const answers = await Promise.all(
      [nurse, cosigner].map((staff) => staff.send("POST", url, body())),
    );
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    assert.deepEqual(
      [won.status, lost.status, lost.body.check],
      [200, 409, "already-recorded"],
    );
    assert.ok(lost.body.message.includes(won.body.recordedByName));
    assert.equal((await doses())[0].history.length, 1);
  }
});

test("a PRN sent twice with one key is one dose", async () => {
  const { url, body, doses } = await ordered({ order: { prn: true } });
  const send = () =>
    nurse.post(url, body({ acceptCautions: ["prn-interval"], note: "x" }), {
      "idempotency-key": "k1",
    });
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual(first, second);
  assert.equal((await doses()).length, 1);
});

test("a colleague's open dose is announced until it is put down", async () => {
  const { order, dose } = await ordered();
  const tell = (staff, verb) =>
    staff.post(`/med-orders/${order.medOrder.id}/${verb}`, { doseId: dose.id });
  assert.deepEqual((await tell(nurse, "open")).openBy, []);
  assert.deepEqual((await tell(cosigner, "open")).openBy, ["Nora Nurse"]);
  await tell(nurse, "close");
  assert.deepEqual((await tell(cosigner, "open")).openBy, []);
  await server.advance({ minutes: 11 });
  assert.deepEqual((await tell(nurse, "open")).openBy, []);
});

test("cautions come after the checks, and need accepting with a note", async () => {
  const medication = await ward.stock({
    name: "Fentanyl",
    watchResults: ["potassium"],
  });
  const first = await ordered({
    patient: { allergies: ["Codeine"] },
    medication,
    order: { prn: true },
  });
  await first.give({
    acceptCautions: ["related-allergy"],
    note: "Tolerated before",
  });
  await ward.enterResult(first.patient);
  assert.deepEqual(cautionsOf(await first.refused()), [
    "prn-interval",
    "related-allergy",
    "critical-result",
  ]);

  const second = await ordered({ patient: first.patient, medication });
  const acceptCautions = cautionsOf(await second.refused());
  assert.deepEqual(acceptCautions, [
    "recent-dose",
    "related-allergy",
    "critical-result",
  ]);
  assert.equal((await second.refused({ givenAmount: 500 })).check, "amount");
  assert.equal((await second.refused({ acceptCautions })).check, "caution");
  assert.equal(
    (await second.refused({ acceptCautions: ["recent-dose"], note: "x" }))
      .check,
    "caution",
  );
  const given = await second.give({ acceptCautions, note: "Prescriber aware" });
  assert.deepEqual(
    [given.acceptCautions, given.note],
    [acceptCautions, "Prescriber aware"],
  );
});

test("a newer normal result, or a withdrawal, lifts the result's caution", async () => {
  for (const lift of [
    (patient) => ward.enterResult(patient, { value: "4.1", critical: false }),
    (patient, { id }) =>
      admin.post(`/results/${id}/withdraw`, { reason: "Wrong patient" }),
  ]) {
    const { patient, give } = await ordered({
      medication: { watchResults: ["Potassium"] },
    });
    await lift(patient, await ward.enterResult(patient));
    assert.equal((await give()).status, "given");
  }
});

test("an undrawn level cautions an early dose until it is drawn", async () => {
  const { patient, order, give, refused } = await ordered({
    order: { startAt: await server.time(50) },
  });
  const { specimenOrder } = await ward.orderLab(patient, {
    dueAt: await server.time(20),
    beforeMedOrderId: order.medOrder.id,
  });
  assert.deepEqual(cautionsOf(await refused()), ["level-pending"]);
  await ward.phlebotomist.post(`/specimen-orders/${specimenOrder.id}/collect`, {
    wristbandCode: patient.wristbandCode,
    labelCode: specimenOrder.labelCode,
    tubeType: "Lavender",
    volumeMl: 4,
    acceptCautions: ["early-draw"],
    note: "Dose is due",
  });
  assert.equal((await give()).status, "given");
});
