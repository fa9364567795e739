import assert from "node:assert/strict";
import sharp from "sharp";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();

const tapAll = async (phone, ...names) => {
  for (const name of names) await phone.tap(name);
};

const admitAll = async ({ admit }, names) => {
  const patients = [];
  for (const name of names) patients.push(await admit({ name }));
  return patients;
};

journey(
  "a nurse's pass outlasts a critical result, a dead spot and the lock",
  async (openPhone) => {
    const ward = await createWard(server);
    const { nurse, cosigner, stock, prescribe } = ward;
    const [patient, neighbour] = await admitAll(ward, [
      "OKAFOR, Ruth",
      "LINDQVIST, Anders",
      "ABBOT, Ann",
      "BRANDT, Bo",
      "CRUZ, Cy",
      "DIAZ, Di",
    ]);
    const insulin = await stock({
      name: "Insulin glargine",
      strength: "100 units/mL",
      highAlert: true,
    });
    const acetaminophen = await stock({ name: "Acetaminophen" });
    await prescribe(patient, insulin, {
      dose: 12,
      doseUnit: "units",
      route: "subcutaneous",
      startAt: await server.time(-92),
    });
    await prescribe(patient, acetaminophen, { prn: true });
    await prescribe(patient, await stock());

    const phone = await openPhone(server);
    await phone.page.clock.install();
    await phone.signIn(nurse.subject);
    await phone.tap("Scan a wristband");
    await phone.scan(patient.wristbandCode, { until: "Scan medication" });
    await phone.scan(insulin.barcode, { until: "Confirm dose" });
    await phone.tap("Override the time window", "checkbox");
    await phone.type("Note", "Back from X-ray");

    await ward.enterResult(neighbour);
    await tapAll(phone, /Critical result, bed B2/, "I'll take this");
    await phone.see("You took it");
    await phone.tap(/^Back$/);
    await phone.see("This dose is not recorded yet.");
    await phone.shot("shift-nurse-interrupted");
    await phone.scan(patient.wristbandCode, { until: "Confirm dose" });
    await phone.tap("Record as given");
    await phone.scan(cosigner.badgeCode, { until: "Colm Cosigner" });
    await phone.tap("Record as given");
    await phone.see("Recorded as given: Insulin glargine");

    await phone.scan(acetaminophen.barcode, { until: "Confirm dose" });
    await phone.type("Given for", "Headache");
    await phone.context.setOffline(true);
    await phone.see("Connection needed to record.");
    await phone.shot("shift-nurse-offline");
    await phone.context.setOffline(false);
    await phone.tap("Record as given");
    await phone.see("Recorded as given: Acetaminophen");

    await phone.tap("Back to medications");
    await phone.page
      .getByRole("button", { name: /^Metoprolol/ })
      .first()
      .click();
    await phone.tap(/^Not given$/);
    await phone.tap("Patient refused", "radio");
    await phone.tap("Record as not given");
    await phone.gone("Record as not given");
    await phone.page.clock.fastForward("15:01");
    await phone.see("Locked");
    await phone.type("User name", nurse.subject);
    await phone.tap(/^Sign in$/);
    await phone.see("Patient refused");
    await phone.shot("shift-nurse-mar");

    const { items } = await nurse.get(`/patients/${patient.id}/mar`);
    const recorded = items.filter(({ status }) => status !== "due");
    assert.deepEqual(recorded.map(({ status }) => status).sort(), [
      "given",
      "given",
      "notGiven",
    ]);
    assert.equal(
      recorded.find(({ cosignedBy }) => cosignedBy).note,
      "Back from X-ray",
    );
  },
);

journey(
  "a phlebotomist's round has a STAT order, a wrong label and an empty bed",
  async (openPhone) => {
    const ward = await createWard(server);
    const [absent, urgent] = await admitAll(ward, [
      "OKAFOR, Ruth",
      "TRAN, Minh",
    ]);
    const routine = (await ward.orderLab(absent)).specimenOrder;
    const phone = await openPhone(server, ward.phlebotomist);
    await phone.see("Bring 1 tube");
    const stat = (await ward.orderLab(urgent, { priority: "stat" }))
      .specimenOrder;
    await phone.see("Bring 2 tubes");
    await phone.shot("shift-round");

    await phone.tap(/TRAN, Minh/);
    await phone.scan(urgent.wristbandCode, { until: "Scan tube 1 of 1" });
    await phone.scan(routine.labelCode, {
      until: "This label belongs to another patient.",
    });
    await phone.tap("Scan again");
    await phone.scan(stat.labelCode, { until: "Confirm tube" });
    await phone.type("Volume drawn", "3");
    await phone.tap(/^Back$/);
    await phone.see("Scan tube 1 of 1");
    await phone.scan(stat.labelCode, { until: "Confirm tube" });
    assert.equal(await phone.field("Volume drawn").inputValue(), "3");
    await phone.tap("Mark collected");
    await phone.see("1 tube collected.");

    await tapAll(phone, "Done", /OKAFOR, Ruth/, /^Not collected$/);
    await phone.tap(/away|absent|unavailable|off /i, "radio");
    await phone.tap("Record as not collected");
    await phone.see("Order a redraw");
    await phone.shot("shift-round-absent");

    const tubeOf = async ({ id }) =>
      (await ward.admin.get(`/patients/${id}/specimens`)).specimens[0];
    assert.equal((await tubeOf(urgent)).collectedVolumeMl, 3);
    assert.equal((await tubeOf(absent)).status, "notCollected");
  },
);

journey(
  "a therapist documents a batch and a wound, then hands the phone over",
  async (openPhone) => {
    const ward = await createWard(server);
    const { admin, cosigner } = ward;
    const therapist = await ward.hire({ displayName: "Theo Therapist" });
    const patients = await admitAll(ward, ["ABBOT, Ann", "BRANDT, Bo"]);
    const walk = await admin.post("/templates", {
      kind: "intervention",
      name: "Walking practice",
      fields: [{ key: "aid", label: "Aid", type: "text" }],
    });
    for (const { id } of patients)
      await therapist.post(`/patients/${id}/interventions`, {
        templateId: walk.id,
      });

    const phone = await openPhone(server, therapist);
    await phone.tap("Batch", "tab");
    await phone.choose("Intervention", walk.name);
    for (const { name } of patients) await phone.tap(name, "checkbox");
    await phone.tap("Document for 2 patients");
    await phone.type("Aid", "Frame");
    await phone.tap("Save for 2 patients");
    await phone.see("Saved for 2 patients.");
    await phone.shot("shift-batch");
    await phone.tap("Done");

    await phone.tap("Patients", "tab");
    await tapAll(phone, /ABBOT/, "Images", "New image");
    await phone.holdUp(
      await sharp({
        create: { width: 960, height: 720, channels: 3, background: "#c98f7a" },
      })
        .png()
        .toBuffer(),
    );
    await phone.page.waitForFunction(
      () => document.querySelector("video")?.currentTime > 0.5,
    );
    await phone.tap("Take photo");
    await phone.type("Caption", "Left heel");
    await phone.tap("Upload");
    await phone.control("Thumbnail", "img").waitFor();
    await tapAll(phone, /^Back$/, /^Back$/);
    await phone.tap("Profile", "tab");
    await phone.tap("Sign out");

    await phone.signIn(cosigner.subject);
    await tapAll(phone, /ABBOT/, "Images");
    await phone.see("Left heel");
    await phone.shot("shift-handed-over");
    for (const { id } of patients) {
      const { items } = await admin.get(`/patients/${id}/entries`);
      assert.deepEqual(
        items.map(({ enteredBy, values }) => [enteredBy, values.aid]),
        [[therapist.id, "Frame"]],
      );
    }
  },
);
