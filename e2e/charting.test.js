import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import sharp from "sharp";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const JPEG_START_IN_BASE64 = "/9j/4AAQ";

const server = await standIn();
const admin = await server.signIn("admin");
const turn = await admin.post("/templates", {
  kind: "intervention",
  name: "Turn and reposition",
  fields: [
    {
      key: "side",
      label: "Position",
      type: "choice",
      options: ["Left", "Right"],
      required: true,
    },
    { key: "pillows", label: "Pillows", type: "number" },
    { key: "redness", label: "Redness", type: "bool" },
  ],
});

const entriesOf = async ({ id }) =>
  (await admin.get(`/patients/${id}/entries`)).items;

const openSummary = async (openPhone, prepare) => {
  const ward = await createWard(server);
  const patient = await ward.admit({
    allergies: ["Penicillin"],
    resusStatus: "DNR",
  });
  await prepare?.(ward, patient);
  const phone = await openPhone(server, ward.nurse);
  await phone.tap(/OKAFOR/);
  return { ...ward, patient, phone };
};

journey(
  "acceptance 7: a batch shares one batchId, and a failure can be fixed",
  async (openPhone) => {
    const { nurse, admit } = await createWard(server);
    const patients = [];
    for (const name of ["ABBOT, Ann", "BRANDT, Bo", "CRUZ, Cy", "DIAZ, Di"])
      patients.push(await admit({ name }));
    for (const { id } of patients.slice(0, 3)) {
      await nurse.post(`/patients/${id}/interventions`, {
        templateId: turn.id,
      });
    }
    const phone = await openPhone(server, nurse);
    await phone.tap("Batch", "tab");
    await phone.choose("Intervention", turn.name);
    for (const { name } of patients) await phone.tap(name, "checkbox");
    await phone.shot("batch-choose");
    await phone.tap("Document for 4 patients");
    await phone.tap("Save for 4 patients");
    await phone.see("This is required.");
    await phone.choose("Position", "Left");
    await phone.tap("Adjust for BRANDT, Bo");
    await phone.choose("Position", "Right");
    await phone.tap("Done");
    await phone.shot("batch-fill");
    await phone.tap("Save for 4 patients");
    await phone.see("Saved for 3 patients.");
    await phone.see("Turn and reposition is not active for this patient.");
    await phone.shot("batch-outcome");
    await phone.tap("Fix and try again");
    await phone.tap("Start it for DIAZ, Di", "checkbox");
    await phone.tap("Save for 1 patient");
    await phone.see("Saved for 4 patients.");

    const entries = (await Promise.all(patients.map(entriesOf))).flat();
    assert.deepEqual(
      entries.map(({ values }) => values.side),
      ["Left", "Right", "Left", "Left"],
    );
    const [{ batchId }] = entries;
    assert.ok(batchId);
    assert.deepEqual(
      entries.map((entry) => entry.batchId === batchId),
      [true, true, true, false],
    );
  },
);

journey(
  "acceptance 8: a photo is uploaded, and the browser keeps no copy",
  async (openPhone) => {
    const { phone, patient } = await openSummary(openPhone);
    const cacheHeaders = [];
    phone.page.on("response", (response) => {
      if (response.url().includes("/images/"))
        cacheHeaders.push(response.headers()["cache-control"]);
    });
    phone.page.on("download", () => phone.faults.push("A file was saved"));
    await phone.tap("Images");
    await phone.tap("New image");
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
    await phone.shot("image-camera");
    await phone.tap("Take photo");
    await phone.type("Caption", "Left heel");
    await phone.shot("image-preview");
    await phone.tap("Upload");
    await phone.control("Thumbnail", "img").waitFor();
    await phone.shot("image-gallery");
    await phone.tap(/Left heel/);
    await phone.tap("Zoom in");
    await phone.shot("image-viewer");

    const { items } = await admin.get(`/patients/${patient.id}/images`);
    assert.deepEqual(
      items.map(({ caption }) => caption),
      ["Left heel"],
    );
    assert.deepEqual([...new Set(cacheHeaders)], ["no-store"]);
    const kept = JSON.stringify([
      await phone.context.storageState({ indexedDB: true }),
      await phone.page.evaluate(() => ({ ...sessionStorage })),
    ]);
    assert.ok(!kept.includes(JPEG_START_IN_BASE64));
    assert.deepEqual(await phone.page.evaluate(() => caches.keys()), []);
  },
);

journey(
  "a custom list takes patients, marks a discharge, and lets them go",
  async (openPhone) => {
    const { nurse, admit } = await createWard(server);
    const patient = await admit();
    await admit({ name: "TRAN, Minh" });
    const phone = await openPhone(server, nurse);
    await phone.tap("+ New list", "tab");
    await phone.type("List name", "Night round");
    await phone.tap("Save");
    await phone.tap(/OKAFOR/, "checkbox");
    await phone.page.getByRole("checkbox", { checked: true }).waitFor();
    await phone.shot("custom-list-edit");
    await admin.patch(`/patients/${patient.id}`, { status: "discharged" });
    await phone.tap("Done");
    await phone.see("Discharged");
    await phone.shot("custom-list");
    await phone.tap("Add or remove patients");
    await phone.tap(/OKAFOR/, "checkbox");
    await phone.gone(/OKAFOR, Ruth ·/);
    await phone.tap("Done");
    await phone.see("No patients on this list.");
  },
);

journey(
  "the summary takes vitals and problems, and completes a task",
  async (openPhone) => {
    const { phone } = await openSummary(
      openPhone,
      async ({ enterResult }, patient) => {
        await admin.post("/orders", {
          patientId: patient.id,
          kind: "task",
          text: "Weigh",
        });
        await enterResult(patient, { value: "5.4", critical: false });
      },
    );
    await phone.tap("Record vitals");
    await phone.type("Temperature", "37,8");
    await phone.type("Blood pressure", "80/120");
    await phone.tap("Save");
    await phone.see("The first number must be the higher one.");
    await phone.shot("vitals");
    await phone.type("Blood pressure", "120/80");
    await phone.tap("Save");
    await phone.see("37.8 °C");
    await phone.shot("summary");
    await phone.tap("Add problem");
    await phone.type("Problem", "Heart failure");
    await phone.tap("Save");
    await phone.tap("Acknowledge: Weigh");
    await phone.tap("Resolve: Heart failure");
    await phone.see("Resolved");
    await phone.shot("summary-orders");
    await phone.tap("Complete: Weigh");
    await phone.tap("Mark as done");
    await phone.see("No active orders.");
  },
);

journey(
  "a protocol's PDF is drawn, in the browser and in the phone's page",
  async (openPhone) => {
    const source = new PDFDocument();
    source
      .fontSize(30)
      .text("Heparin 18 units/kg/h")
      .addPage()
      .text("Second page")
      .end();
    const pdf = await buffer(source);
    const { phone } = await openSummary(
      openPhone,
      async ({ stock, prescribe }, patient) => {
        const body =
          "# Dosing\n**Check** the weight, then give 2*3*4 mg.\n\n| aPTT | Rate |\n|---|---|\n| > 90 | Stop |\n\n- Recheck in 6 hours";
        const { id } = await admin.post("/protocols", {
          title: "Heparin",
          body,
        });
        const form = new FormData();
        form.append("file", new Blob([pdf]), "heparin.pdf");
        await admin.post(`/protocols/${id}/pdf`, form);
        await prescribe(patient, await stock({ protocolId: id }));
      },
    );
    const firstPage = (page) =>
      page
        .getByRole("img", { name: "Page 1 of 2. Heparin 18 units/kg/h" })
        .waitFor();
    await phone.tap(/^Medications/);
    await phone.tap(/protocol/i);
    await phone.see("give 2*3*4 mg");
    await phone.shot("protocol-text");
    const viewerLoaded = () =>
      performance
        .getEntriesByType("resource")
        .some(({ name }) => name.includes("/pdf"));
    assert.equal(await phone.page.evaluate(viewerLoaded), false);
    await phone.tap("PDF", "tab");
    await firstPage(phone.page.frameLocator("iframe"));
    await phone.shot("protocol-pdf");

    const webView = await phone.context.newPage();
    const { html } = JSON.parse(
      await readFile(
        new URL("../app/pdfViewer/dist/page.json", import.meta.url),
      ),
    );
    await webView.setContent(html);
    const show = (bytes) =>
      webView.evaluate(
        (base64) => window.showPdf(base64),
        bytes.toString("base64"),
      );
    await show(pdf);
    await firstPage(webView);
    await show(Buffer.from("%PDF-1.4 %%EOF"));
    await webView.getByText("This PDF cannot be shown.").waitFor();
  },
);

// Last, because it moves the server's clock.
journey(
  "acceptance 11: an edit supersedes, and is refused after 25 hours",
  async (openPhone) => {
    const { phone, patient, nurse } = await openSummary(openPhone);
    await phone.tap("Interventions");
    await phone.tap("Add intervention");
    await phone.tap(turn.name);
    await phone.tap(`Document: ${turn.name}`);
    await phone.type("Pillows", "0");
    await phone.tap("No", "radio");
    await phone.tap("Save");
    await phone.see("This is required.");
    await phone.shot("document");
    await phone.choose("Position", "Left");
    await phone.tap("Save");
    await phone.tap(/^Edit last entry/);
    await phone.choose("Position", "Right");
    await phone.tap("Save");
    await phone.see("Position: Right");
    await phone.shot("interventions");
    await phone.tap(/^History/);
    await phone.see("Superseded");
    await phone.shot("entry-history");

    await server.advance({ hours: 25 });
    const nextDay = await openPhone(server, nurse);
    for (const name of [/OKAFOR/, "Interventions", /^Edit last entry/])
      await nextDay.tap(name);
    await nextDay.see("Entries can be edited for 24 hours only.");
    assert.ok(await nextDay.control("Save").isDisabled());
    const [{ id, values }] = await entriesOf(patient);
    assert.equal(
      (await nurse.refused("POST", `/entries/${id}/edit`, { values })).check,
      "edit-window",
    );
    assert.deepEqual(
      (await entriesOf(patient)).map(({ values }) => values),
      ["Right", "Left"].map((side) => ({ side, pillows: 0, redness: false })),
    );
  },
);
