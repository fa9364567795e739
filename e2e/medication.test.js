import assert from "node:assert/strict";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();
const { nurse, cosigner, admin, unit, admit, stock, prescribe, enterResult } =
  await createWard(server);

const DATA_MATRIX = "gs1datamatrix";
const dosesOf = async (patient, status) =>
  (await nurse.get(`/patients/${patient.id}/mar`)).items.filter(
    (dose) => dose.status === status,
  );

const nearMisses = async () =>
  (await admin.get("/reports/medications")).rows.find(
    (row) => row.unit === unit.name,
  ).nearMisses;

const startPass = async (phone, patient) => {
  await phone.tap("Scan a wristband");
  await phone.scan(patient.wristbandCode, { until: "Scan medication" });
};

journey(
  "a three-dose pass is four scans and three taps, on a phone whose clock is hours off",
  async (openPhone) => {
    const patient = await admit({
      allergies: ["Penicillin"],
      resusStatus: "DNR",
    });
    const metoprolol = await stock({ barcode: "0378-0018-01" });
    const furosemide = await stock({
      name: "Furosemide",
      strength: "10 mg/mL",
      barcode: "0069-4200-30",
    });
    const senna = await stock({ name: "Senna", strength: "8.6 mg tablet" });
    const insulin = await stock({
      name: "Insulin glargine",
      strength: "100 units/mL",
      highAlert: true,
    });
    const wrong = await stock({ name: "hydrOXYzine" });
    await prescribe(patient, metoprolol);
    await prescribe(patient, furosemide, { dose: 25, route: "IV" });
    await prescribe(patient, senna, { dose: 8.6, frequencyHours: 24 });
    await prescribe(patient, insulin, {
      dose: 12,
      doseUnit: "units",
      route: "subcutaneous",
      frequencyHours: 24,
      startAt: await server.time(-92),
    });
    await prescribe(patient, await stock({ name: "Acetaminophen" }), {
      dose: 650,
      prn: true,
      frequencyHours: 6,
    });

    const phone = await openPhone(server, null, {
      timezoneId: "Pacific/Auckland",
    });
    await phone.page.clock.setSystemTime(Date.now() + 5 * 3_600_000);
    await phone.signIn(nurse.subject);
    await phone.tap("Scan a wristband");
    Object.assign(phone, { taps: 0, scans: 0 });
    await phone.scan(patient.wristbandCode, { until: "Scan medication" });
    const packs = [
      [
        "(01)00303780018013(17)390630(10)L42",
        DATA_MATRIX,
        "Give 2 × 25 mg tablets, oral",
        "Metoprolol tartrate 50 mg",
      ],
      ["300694200305", "upca", "Give 2.5 mL, IV", "Furosemide 25 mg"],
      [
        senna.barcode,
        "code128",
        "Give 1 × 8.6 mg tablet, oral",
        "Senna 8.6 mg",
      ],
    ];
    for (const [code, symbology, until, summary] of packs) {
      await phone.scan(code, { symbology, until });
      if (symbology === DATA_MATRIX) await phone.shot("dose-confirm");
      await phone.tap("Record as given");
      await phone.see(`Recorded as given: ${summary}`);
    }
    assert.deepEqual([phone.scans, phone.taps], [4, 3]);
    const given = await dosesOf(patient, "given");
    assert.deepEqual(
      given.map(({ givenAmount }) => givenAmount),
      [50, 25, 8.6],
    );
    assert.deepEqual([given[0].lot, given[0].expiry], ["L42", "2039-06-30"]);
    await phone.shot("dose-pass");

    await phone.scan(wrong.barcode, {
      until: "Medication does not match order.",
    });
    await phone.see("hydrOXYzine 25 mg tablet");
    await phone.shot("dose-blocked");
    await phone.tap("Back to medications");
    await phone.see("Overdue");
    await phone.shot("mar");

    await phone.tap(/^Insulin glargine.*late/);
    await phone.shot("mar-review");
    await phone.tap("Scan to give this dose");
    await phone.scan(patient.wristbandCode, { until: "Scan medication" });
    await phone.scan(insulin.barcode, { until: "Confirm dose" });
    await phone.tap("Override the time window", "checkbox");
    await phone.type("Note", "Back from X-ray");
    await phone.tap("Record as given");
    await phone.see("A second clinician must co-sign");
    await phone.shot("dose-cosign");
    await phone.scan(cosigner.badgeCode, { until: "Colm Cosigner" });
    await phone.tap("Record as given");
    await phone.see("Recorded as given: Insulin glargine 12 units");
    const [late] = await dosesOf(patient, "given");
    assert.deepEqual([late.scanOverride, late.cosignedBy], [true, cosigner.id]);
  },
);

journey(
  "a class allergy and an expired pack block, potassium cautions, and a lost reply settles once",
  async (openPhone) => {
    const patient = await admit({
      name: "LINDQVIST, Anders",
      sex: "male",
      allergies: ["PCN (rash)"],
    });
    const amoxicillin = await stock({
      name: "Amoxicillin",
      strength: "500 mg capsule",
    });
    const potassium = await stock({
      name: "Potassium chloride",
      strength: "20 mEq tablet",
      barcode: "0069-4210-30",
      watchResults: ["Potassium"],
    });
    await prescribe(patient, amoxicillin, { dose: 500 });
    await prescribe(patient, potassium, { dose: 20, doseUnit: "mEq" });
    await enterResult(patient);
    const nearMissesBefore = await nearMisses();

    const phone = await openPhone(server, nurse);
    await startPass(phone, patient);
    await phone.scan(amoxicillin.barcode, {
      until: "Patient is allergic to this medication.",
    });
    await phone.shot("dose-allergy");
    await phone.tap("Scan again");
    await phone.scan("(01)00300694210304(17)210300", {
      symbology: DATA_MATRIX,
      until: "This pack expired on 31 Mar 2021.",
    });
    await phone.tap("Scan again");

    await phone.scan("(01)00300694210304(17)390300", {
      symbology: DATA_MATRIX,
      until: "Potassium is critical: 6.4 mmol/L",
    });
    await phone.tap("Record as given");
    await phone.see("Not recorded.");
    await phone.shot("dose-caution");
    assert.equal((await dosesOf(patient, "given")).length, 0);
    await phone.tap(/I have read the caution/, "checkbox");
    await phone.type("Note", "Haemolysed sample; prescriber says give");

    const keys = [];
    let isLosing = true;
    await phone.page.route("**/administer", async (route) => {
      keys.push(route.request().headers()["idempotency-key"]);
      const response = await route.fetch();
      await (isLosing ? route.abort() : route.fulfill({ response }));
    });
    await phone.tap("Record as given");
    await phone.see("Not confirmed. Do not give again");
    await phone.shot("dose-unconfirmed");
    isLosing = false;
    await phone.see("Recorded as given: Potassium chloride 20 mEq");
    assert.ok(keys.length > 1 && new Set(keys).size === 1);
    const given = await dosesOf(patient, "given");
    assert.deepEqual(
      given.map(({ acceptCautions, history }) => [
        acceptCautions,
        history.length,
      ]),
      [[["critical-result"], 1]],
    );

    assert.equal((await nearMisses()) - nearMissesBefore, 2);
  },
);
