import assert from "node:assert/strict";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();
const ward = await createWard(server);
const { admin, nurse, cosigner } = ward;
const patient = await ward.admit({
  name: "LINDQVIST, Anders",
  sex: "male",
  bed: "4W-07",
  allergies: ["Codeine"],
});
for (const value of ["4.1", "4.4", "5.2"]) {
  await ward.enterResult(patient, { value, critical: false });
}
const potassiumChloride = await ward.stock({
  name: "Potassium chloride",
  watchResults: ["potassium"],
});
await ward.prescribe(patient, potassiumChloride, {
  startAt: await server.time(50),
});

const BANNER = /Critical result, bed 4W-07/;

/** Keeps what the page asks the browser to show. */
const recordNotifications = (phone) =>
  phone.page.evaluate(() => {
    window.notifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.notifications.push(`${title}: ${options.body}`);
      }
    };
  });

const openFromAdmin = async (phone, name) => {
  await phone.tap("Admin", "tab");
  await phone.tap(name);
};

journey(
  "a critical result goes from the admin's browser to a nurse, who closes it",
  async (openPhone) => {
    const [desk, phone, colleague] = await Promise.all(
      [admin, nurse, cosigner].map((staff) => openPhone(server, staff)),
    );
    await recordNotifications(phone);
    await openFromAdmin(desk, /^Results/);
    await desk.tap("Enter a result");
    await desk.tap("Choose a patient");
    await desk.tap(/LINDQVIST/);
    for (const [label, text] of Object.entries({
      Test: "Potassium",
      Value: "6.4",
      Unit: "mmol/L",
      "Lower limit": "3,5",
      "Upper limit": "5.1",
    })) {
      await desk.type(label, text);
    }
    await desk.tap(/^Critical/, "checkbox");
    await desk.shot("result-entry");
    await desk.tap("Save result");

    await phone.see(BANNER);
    assert.ok(
      (await phone.page.evaluate(() => window.notifications)).includes(
        "Critical result: Open Bedside now.",
      ),
    );
    await phone.shot("critical-banner");
    await desk.see("Reached 2 of 2 people");
    await desk.shot("critical-result-admin");
    await desk.tap("Send to a clinician");
    await desk.see("Reachable");
    await desk.shot("critical-send");
    await desk.tap(/Colm Cosigner/);
    await desk.see(/Sent to Colm Cosigner/);
    await colleague.tap(/^Alerts/, "tab");
    await colleague.see("Critical result: Potassium 6.4 mmol/L");
    await colleague.shot("alerts-feed");

    await phone.tap(BANNER);
    await phone.see(/Potassium chloride is due at/);
    await phone.see(/Before: 5.2/);
    await phone.shot("critical-result");
    await phone.tap("I'll take this");
    await colleague.see("Nora Nurse took it");
    await colleague.gone(BANNER);

    await phone.tap("Close result");
    await phone.type("Who was told", "Dr Adeyemi, registrar");
    await phone.tap("Yes", "radio");
    await phone.tap("New orders received", "radio");
    await phone.shot("critical-close");
    await phone.tap("Record and close");
    await desk.see("Nora Nurse closed it");

    // A correction of a critical value needs an owner again, and a withdrawal ends that.
    await desk.tap(/^Correct$/);
    await desk.type("Value", "4.6");
    await desk.tap(/^Critical/, "checkbox");
    await desk.tap("Save correction");
    await colleague.see("Corrected: Potassium 4.6 mmol/L (was 6.4)");
    await phone.see("Replaced by this correction");
    await phone.shot("result-superseded");
    await desk.see("It corrects");
    await desk.tap("Withdraw");
    await desk.tap("Unsuitable sample", "radio");
    await desk.tap("Withdraw result");
    await colleague.see(/^Withdrawn: Potassium 4.6/);
    await colleague.gone(BANNER);
  },
);

journey(
  "a phone says when its line is down, and a new alert loses no form",
  async (openPhone) => {
    const phone = await openPhone(server, nurse, {
      viewport: { width: 320, height: 568 },
    });
    await phone.tap("Profile", "tab");
    await phone.see("This device is receiving alerts");
    await phone.shot("notification-settings");
    const owned = await ward.enterResult(await ward.admit({ bed: "4W-12" }), {
      name: "Glucose",
      value: "<1.1",
    });
    await phone.tap(/Critical result, bed 4W-12/);
    await phone.tap("I'll take this");
    await phone.see("You took it");
    await phone.shot("critical-owned-small");
    await phone.tap("Close result");
    await phone.type("Who was told", "Dr Half-Typed");

    await server.setConditions({ offline: true });
    await phone.see("You are not receiving alerts");
    await phone.shot("not-receiving-small");
    await server.setConditions({});
    await ward.enterResult(patient);
    await phone.tap(BANNER);
    await phone.see("Critical high");
    await phone.gone("You are not receiving alerts");
    await phone.tap("Back");
    assert.equal(
      await phone.field("Who was told").inputValue(),
      "Dr Half-Typed",
    );
    assert.equal(
      (await admin.get(`/critical-results/${owned.id}`)).ownerId,
      nurse.id,
    );
  },
);

journey(
  "an admin checks coverage, sets the times and reads the report",
  async (openPhone) => {
    const desk = await openPhone(server, admin);
    await openFromAdmin(desk, /^Coverage/);
    await desk.see("No clinician on this unit can be reached");
    await openPhone(server, cosigner);
    await desk.gone("No clinician on this unit can be reached");
    await desk.tap(/Send a test alert/);
    await desk.see("Test alert: 1 of 2 answered");
    await desk.shot("coverage");
    await desk.tap("Back");

    await desk.tap(/^Escalation/);
    await desk.type("Alert the unit's contacts after", "3");
    await desk.tap("Save");
    await desk.see("Saved");
    await desk.shot("escalation");
    assert.equal((await admin.get("/escalation")).contactsMinutes, 3);
    await desk.tap("Back");

    await desk.tap(/^Critical result times/);
    await desk.see("100% within 30 min");
    await desk.shot("critical-report");
  },
);
