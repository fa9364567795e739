import assert from "node:assert/strict";
import { test } from "node:test";
import { readPdf } from "../../testing/printedLabels.js";
import { standIn } from "../../testing/standIn.js";
import { createWard, uniqueCode } from "../../testing/ward.js";

const server = await standIn();
const { admin, nurse, phlebotomist, admit, orderLab } =
  await createWard(server);

const labelRequest = async (patientFields, tubeFields, format) => {
  const patient = await admit(patientFields);
  const { specimenOrder } = await orderLab(patient, tubeFields);
  const path = `/patients/${patient.id}/specimens/labels`;
  const body = { specimenIds: [specimenOrder.id], format };
  return { patient, specimenOrder, request: [path, body] };
};

const printLabel = async (...fields) => {
  const made = await labelRequest(...fields);
  return { ...made, ...(await phlebotomist.post(...made.request)) };
};

const printsOf = async ({ id }) =>
  (await admin.get(`/audit?entityId=${id}`)).items.filter(
    ({ action }) => action === "label.print",
  );

test("a tube label is 2 by 1 inches, carries two identifiers, and is audited", async () => {
  const name = "NGUYỄN, Zoë ^XZ";
  const { content, warning, patient, specimenOrder } = await printLabel(
    { name },
    { tubeType: "EDTA", priority: "stat" },
  );
  const [page] = await readPdf(content);
  assert.deepEqual(page.inches, [2, 1]);
  assert.deepEqual(page.lines, [
    name,
    `MRN ${patient.mrn} · born 14 Mar 1954`,
    "Blood count",
    "STAT · Lavender · 4 mL",
    specimenOrder.labelCode,
  ]);
  assert.equal(warning, null);
  const [print] = await printsOf(specimenOrder);
  assert.equal(print.userId, phlebotomist.id);
});

test("in ZPL, accents and command characters stay text", async () => {
  const { content } = await printLabel(
    { name: "Zoë ^XZ~JA_41\n\\" },
    { labelCode: uniqueCode("A^~>") },
    "zpl",
  );
  assert.ok(content.includes("^FH^FDZo_C3_AB _5EXZ_7EJA_5F41 _5C^FS"));
  assert.match(content, /\^BCN,64,N,N,N,A\^FH\^FDA_5E_7E>\d+\^FS/);
  assert.equal(content.match(/\^XZ|~/g).length, 1);
});

test("letters that the font lacks are marked and reported, never blank", async () => {
  const pdf = await printLabel({ name: "LI, 明" });
  assert.equal((await readPdf(pdf.content))[0].lines[0], "LI, ?");
  assert.match(pdf.warning, /lacks some letters/);
  const zpl = await printLabel({ name: "TRẦN, 明" }, {}, "zpl");
  assert.ok(zpl.content.includes("^FDTRAN, ?^FS"));
  assert.match(zpl.warning, /lacks some letters/);
});

test("a long name is cut visibly, and a long MRN never is", async () => {
  const mrn = uniqueCode("9".repeat(30));
  const { content } = await printLabel({ name: "W".repeat(200), mrn });
  const [page] = await readPdf(content);
  assert.match(page.lines[0], /^W+\.\.\.$/);
  assert.ok(page.lines[1].includes(mrn));
});

test("a code that Code 128 cannot carry on the label is refused", async () => {
  for (const [prefix, problem] of [
    ["é", /not plain ASCII/],
    ["x".repeat(60), /too long/],
  ]) {
    const { request } = await labelRequest(
      {},
      { labelCode: uniqueCode(prefix) },
    );
    assert.match((await nurse.refused("POST", ...request)).message, problem);
  }
});

test("a recorded tube gets no spare label", async () => {
  const { request, specimenOrder } = await labelRequest();
  await nurse.post(`/specimen-orders/${specimenOrder.id}/collect`, {
    reason: "refused",
  });
  assert.equal((await nurse.refused("POST", ...request)).check, "state");
});

test("a wristband is printed by those who admit, not by those who draw", async () => {
  const patient = await admit();
  const path = `/patients/${patient.id}/wristband`;
  assert.equal((await phlebotomist.refused("POST", path, {})).status, 403);
  const [page] = await readPdf((await nurse.post(path, {})).content);
  assert.deepEqual(page.inches, [11, 1]);
  assert.equal(page.lines.at(-1), patient.wristbandCode);
  const { content } = await admin.post(path, { format: "zpl" });
  assert.match(content, /\^PW203\^LL2233[^]*\^BCR/);
  assert.equal((await printsOf(patient)).length, 2);
});

test("a badge needs its code, which is neither readable on it nor audited", async () => {
  const path = `/users/${nurse.id}/badge`;
  const { badgeCode } = nurse;
  const wrong = await admin.refused("POST", path, { badgeCode: "GUESS" });
  assert.equal(wrong.check, "state");
  const [page] = await readPdf((await admin.post(path, { badgeCode })).content);
  assert.deepEqual(page.lines.slice(1), ["Nora Nurse", "CLINICIAN"]);
  const prints = await printsOf(nurse);
  assert.deepEqual(
    prints.map(({ detail }) => detail),
    [{ format: "pdf" }],
  );
});
