// One organisation, built from empty through the screens alone. Each journey goes on from the last.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { standIn } from "../testing/standIn.js";
import { drawBarcode } from "./support/camera.js";
import { journey } from "./support/journey.js";

const server = await standIn();

const WRISTBAND = "WB-204817";
const BADGE = "BADGE-7731-0042";

const METOPROLOL = {
  ...{ name: "Metoprolol tartrate", strength: "25 mg tablet" },
  ...{ dose: "25", unit: "mg", route: "oral" },
  ...{ pack: "300694200305", symbology: "upca" },
};
const INSULIN = {
  ...{ name: "Insulin glargine", strength: "100 units/mL", highAlert: true },
  ...{ dose: "12", unit: "units", route: "subcutaneous" },
  ...{ pack: "(01)09506000134352(17)491231(10)A1", symbology: "gs1datamatrix" },
};
const PENICILLIN = {
  ...{ name: "Penicillin V", strength: "250 mg tablet" },
  ...{ dose: "250", unit: "mg", route: "oral" },
  ...{ pack: "RX-PEN-250", symbology: "code128" },
};
const NOT_ORDERED = {
  ...{ name: "hydrOXYzine", strength: "25 mg tablet" },
  ...{ pack: "4006381333931", symbology: "ean13" },
};
const DRUGS = [METOPROLOL, INSULIN, PENICILLIN];

const signIn = async (openPhone, subject) => {
  const phone = await openPhone(server);
  await phone.signIn(subject);
  return phone;
};

const fill = async (phone, fields) => {
  for (const [label, text] of Object.entries(fields)) {
    await phone.type(label, text);
  }
};

const scanInto = async (phone, label, code, symbology) => {
  await phone.tap(`Scan ${label.toLowerCase()}`);
  await phone.holdUp(await drawBarcode(code, symbology));
  await phone.control("Close").waitFor({ state: "hidden" });
  await phone.holdUp(null);
};

const saveNew = async (phone, action = "Save", next = "Done") => {
  await phone.tap(new RegExp(`^${action}$`));
  await phone.see("Saved.");
  await phone.tap(next);
};

journey(
  "1: an admin builds a ward, and its clinician sees the patient",
  async (openPhone) => {
    const admin = await signIn(openPhone, "admin");
    await admin.see("First steps");
    await admin.shot("admin-first-steps");

    await admin.tap(/^Time zone/);
    await admin.type("Time zone", "new york");
    await admin.tap("America/New_York", "radio");
    await admin.tap("Save");
    await admin.see("Time zone: America/New_York");

    await admin.tap("Create a unit");
    await admin.type("Name", "4 West");
    await saveNew(admin);

    await admin.tap("Assign a clinician to it");
    await admin.tap(/signs in as clinician/);
    await admin.tap("4 West", "checkbox");
    await admin.tap("Save");
    await admin.tap(/signs in as cosigner/);
    await admin.tap("4 West", "checkbox");
    await scanInto(admin, "Badge code", BADGE);
    await admin.shot("admin-user");
    await admin.tap("Save");
    await admin.see("Print badge");
    await admin.shot("admin-saved");
    await admin.tap("Done");
    await admin.see("New user");
    await admin.shot("admin-users");
    await admin.tap("Back");

    await admin.tap("Admit a patient");
    await fill(admin, {
      Name: "OKAFOR, Ruth",
      "Date of birth": "1954-03-14",
      Bed: "4W-12",
      Allergies: "Penicillin",
    });
    await admin.tap("Female", "radio");
    await admin.tap("4 West", "radio");
    await scanInto(admin, "Wristband code", WRISTBAND);
    await admin.tap(/^Admit$/);
    await admin.see("Not saved. Check: MRN, Resuscitation status.");
    await admin.shot("admin-refused-form");
    await admin.page.keyboard.type("204817");
    await admin.tap("DNR", "radio");
    await saveNew(admin, "Admit");

    await admin.tap(/^Patients Admit/);
    await admin.tap(/MRN 204817/);
    await admin.see("Discharge");
    await admin.shot("admin-patient");

    const nurse = await signIn(openPhone, "clinician");
    await nurse.tap("4 West", "tab");
    await nurse.see("OKAFOR, Ruth");
  },
);

journey(
  "the admin stocks drugs by their packs, and orders them",
  async (openPhone) => {
    const admin = await signIn(openPhone, "admin");
    await admin.tap("Add a medication");
    for (const drug of [NOT_ORDERED, ...DRUGS]) {
      await fill(admin, { Name: drug.name, Strength: drug.strength });
      await scanInto(admin, "Barcode", drug.pack, drug.symbology);
      if (drug.highAlert) await admin.tap(/^High alert/, "checkbox");
      await saveNew(
        admin,
        "Save",
        drug === PENICILLIN ? "Done" : "Add another",
      );
    }

    await admin.tap("Place an order");
    await admin.tap("Choose a patient");
    await admin.type("Search patients", "ruth okafor");
    await admin.tap(/MRN 204817/);
    for (const drug of DRUGS) {
      await admin.tap(/^Medication$/, "radio");
      await admin.tap("Choose a medication");
      await admin.type("Search medications", drug.name.slice(0, 5));
      if (drug === INSULIN) await admin.shot("admin-picker");
      await admin.tap(new RegExp(`^${drug.name}`));
      await admin.type("Dose", drug.dose);
      await admin.tap(new RegExp(`^${drug.unit}$`), "radio");
      await admin.tap(drug.route, "radio");
      await admin.tap("12 h", "radio");
      if (drug === INSULIN) await admin.shot("admin-order-form");
      await saveNew(
        admin,
        "Place order",
        drug === PENICILLIN ? "Done" : "Add another",
      );
    }
    await admin.gone("First steps");
    await admin.tap(/^Orders/);
    await admin.see("Not acknowledged");
    await admin.shot("admin-orders");
    await admin.tap(/^Insulin/);
    await admin.see("100 units/mL");
    await admin.shot("admin-order");
  },
);

journey(
  "2 to 5: the wrong drug, the right one, a co-sign and an allergy",
  async (openPhone) => {
    const nurse = await signIn(openPhone, "clinician");
    const show = ({ pack, symbology }, until) =>
      nurse.scan(pack, { symbology, until });
    const observer = await server.signIn("cosigner");
    const [patient] = (await observer.get("/patients")).items;
    const givenDoses = async () =>
      (await observer.get(`/patients/${patient.id}/mar`)).items.filter(
        ({ status }) => status === "given",
      );

    await nurse.tap(/OKAFOR, Ruth/);
    await nurse.tap(/^Medications/);
    for (const { name } of DRUGS) {
      await nurse.tap(`Acknowledge ${name}`);
      await nurse.control(`Acknowledge ${name}`).waitFor({ state: "hidden" });
    }
    await nurse.tap("Scan to administer");
    await nurse.scan(WRISTBAND, { until: "Scan medication" });

    await show(NOT_ORDERED, "Medication does not match order.");
    assert.deepEqual(await givenDoses(), []);

    await nurse.tap("Scan again");
    await show(METOPROLOL, "Confirm dose");
    await nurse.tap("Record as given");
    await nurse.see("Recorded as given: Metoprolol tartrate 25 mg");
    const [first] = await givenDoses();
    assert.equal(first.givenBy, (await server.signIn("clinician")).id);
    assert.ok(first.givenAt >= first.scheduledAt);

    await show(INSULIN, "Confirm dose");
    await nurse.tap("Record as given");
    await nurse.see("A second clinician must co-sign");
    assert.equal((await givenDoses()).length, 1);
    await nurse.scan(BADGE, { until: "Local Co-signer" });
    await nurse.tap("Record as given");
    await nurse.see("Recorded as given: Insulin glargine 12 units");

    await show(PENICILLIN, "Patient is allergic to this medication.");
    assert.equal(await nurse.control("Record as given").count(), 0);
    assert.deepEqual(
      (await givenDoses())
        .map((dose) => [dose.givenAmount, dose.cosignedBy])
        .sort(),
      [
        [12, observer.id],
        [25, null],
      ],
    );
  },
);

journey(
  "an admin makes a template and a protocol with a PDF, and reads the log",
  async (openPhone) => {
    const admin = await signIn(openPhone, "admin");
    await admin.tap(/^Templates/);
    await admin.tap("New template");
    await admin.type("Name", "Turn and reposition");
    await admin.tap("Intervention", "radio");
    await admin.tap("Add a field");
    await admin.type("Field 1 label", "Skin intact");
    await admin.tap("Yes or no", "radio");
    await admin.tap("Add a field");
    await admin.type("Field 2 label", "Position");
    await admin.tap("Choice", "radio");
    await admin.tap("Must be answered", "checkbox");
    await admin.tap("Move field 2 up");
    await admin.tap("Save");
    await admin.see("A choice needs at least one option.");
    await admin.shot("admin-template");
    await admin.type("Field 1 options", "Left\nRight\n");
    await saveNew(admin);
    await admin.tap("Back");

    await admin.tap(/^Protocols/);
    await admin.tap("New protocol");
    await admin.type("Title", "Heparin infusion");
    const pdf = new PDFDocument().text("Check the aPTT every 6 hours.");
    pdf.end();
    const chooser = admin.page.waitForEvent("filechooser");
    await admin.tap("Choose a PDF");
    await (
      await chooser
    ).setFiles({
      name: "heparin.pdf",
      mimeType: "application/pdf",
      buffer: await buffer(pdf),
    });
    await admin.see("heparin.pdf");
    await admin.shot("admin-protocol");
    await saveNew(admin);
    await admin.tap(/^Heparin infusion PDF/);
    await admin.see("Attached");
    await admin.tap("Back");
    await admin.see("New protocol");
    await admin.tap("Back");

    await admin.tap(/^Audit log/);
    await admin.see(/created a protocol/);
    await admin.shot("admin-audit");
    await admin.tap("Refused", "tab");
    await admin.see(
      "Local Clinician was stopped: Medication does not match order.",
    );
    await admin.see("Scanned medication: hydrOXYzine 25 mg tablet");
    await admin.shot("admin-refusals");
    await admin.tap("Back");

    await admin.tap(/^Medication safety/);
    const download = admin.page.waitForEvent("download");
    await admin.tap("Export CSV");
    assert.match(
      await readFile(await (await download).path(), "utf8"),
      /^\ufeffUnit,Doses given,[^]*\n4 West,2,2,/,
    );
    await admin.shot("admin-report");

    const { items } = await (
      await server.signIn("clinician")
    ).get("/templates");
    assert.deepEqual(
      items[0].fields.map(({ label, options, required }) => [
        label,
        options,
        required,
      ]),
      [
        ["Position", ["Left", "Right"], true],
        ["Skin intact", undefined, false],
      ],
    );
  },
);
