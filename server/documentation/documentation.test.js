import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";

const server = await standIn();
const { admin, nurse, cosigner, admit } = await createWard(server);
const elsewhere = await createWard(server);

const FIELDS = [
  {
    key: "side",
    label: "Position",
    type: "choice",
    options: ["Left", "Right"],
    required: true,
  },
  { key: "pillows", label: "Pillows", type: "number", required: true },
  { key: "intact", label: "Skin intact", type: "bool", required: true },
  { key: "note", label: "Note", type: "text" },
];
const VALUES = { side: "Left", pillows: 0, intact: false };

const newTemplate = (fields) =>
  admin.post("/templates", {
    kind: "intervention",
    name: "Turn and reposition",
    fields: FIELDS,
    ...fields,
  });
const turn = await newTemplate();

const started = async (template = turn) => {
  const patient = await admit();
  const intervention = await nurse.post(
    `/patients/${patient.id}/interventions`,
    { templateId: template.id },
  );
  return { ...patient, intervention };
};
const entry = (patient, body) => [
  `/patients/${patient.id}/entries`,
  { templateId: turn.id, values: VALUES, ...body },
];
const edit = ({ id }, values = VALUES, more) => [
  `/entries/${id}/edit`,
  { values, ...more },
];
const batch = (entries) => [
  "/entries/batch",
  {
    templateId: turn.id,
    entries: entries.map(({ id, values = VALUES, start }) => ({
      patientId: id,
      values,
      start,
    })),
  },
];
const refusalOf = (request, user = nurse) => user.refused("POST", ...request);
const checkOf = async (...request) => (await refusalOf(...request)).check;
const entriesOf = async ({ id }) =>
  (await nurse.get(`/patients/${id}/entries`)).items;
const planOf = async ({ id }) =>
  (await nurse.get(`/patients/${id}/interventions`)).items;

describe("templates", () => {
  test("a faulty field is named", async () => {
    const [side, pillows] = FIELDS;
    for (const [fields, field] of [
      [[{ ...side, options: [] }], "fields.0.options"],
      [[{ ...side, options: ["Left", " left"] }], "fields.0.options"],
      [[side, { ...pillows, key: "side" }], "fields.1.key"],
      [[{ ...side, type: "date" }], "fields.0.type"],
      [[{ ...side, key: 7 }, null], "fields.0.key"],
    ]) {
      const request = [
        "/templates",
        { kind: "assessment", name: "Skin", fields },
      ];
      assert.equal((await refusalOf(request, admin)).field, field);
    }
  });

  test("changing one changes neither an old entry nor the form that edits it", async () => {
    const template = await newTemplate();
    const patient = await started(template);
    const old = await nurse.post(
      ...entry(patient, { templateId: template.id }),
    );
    const renamed = await admin.patch(`/templates/${template.id}`, {
      name: "Other",
    });
    assert.deepEqual(renamed.fields, template.fields);
    await admin.patch(`/templates/${template.id}`, {
      fields: [{ key: "pillows", label: "Wedges", type: "text" }],
    });
    await nurse.post(...edit(old));
    for (const { templateName, fields, values } of await entriesOf(patient)) {
      assert.deepEqual(
        [templateName, fields, values],
        [template.name, template.fields, VALUES],
      );
    }
    const answersToOldForm = {
      templateId: template.id,
      templateVersion: template.version,
      values: { pillows: "2" },
    };
    assert.equal(await checkOf(entry(patient, answersToOldForm)), "stale");
  });
});

describe("entries", () => {
  test("0 and false are answers, and typed values are tidied", async () => {
    const patient = await started();
    assert.deepEqual((await nurse.post(...entry(patient))).values, VALUES);
    const typed = {
      side: " right",
      pillows: "1,5",
      intact: true,
      note: " a\r\nb ",
    };
    await nurse.post(...entry(patient, { values: typed }));
    const [{ lastEntry }] = await planOf(patient);
    assert.deepEqual(
      [lastEntry.values, lastEntry.enteredByName],
      [
        { side: "Right", pillows: 1.5, intact: true, note: "a\nb" },
        "Nora Nurse",
      ],
    );
  });

  test("required comes before not-active, and names each empty field", async () => {
    const refusal = await refusalOf(
      entry(await admit(), { values: { pillows: 1 } }),
    );
    assert.deepEqual(
      [
        refusal.status,
        refusal.failures.map(({ check }) => check),
        Object.keys(refusal.fields),
      ],
      [422, ["required", "not-active"], ["side", "intact"]],
    );
  });

  test("a value that does not fit its field is refused", async () => {
    const patient = await started();
    for (const wrong of [
      { side: "Up" },
      { pillows: "1,000" },
      { intact: "no" },
      { note: {} },
      { extra: 1 },
    ]) {
      const { check, field } = await refusalOf(
        entry(patient, { values: { ...VALUES, ...wrong } }),
      );
      assert.deepEqual([check, field], ["input", Object.keys(wrong)[0]]);
    }
    assert.deepEqual(await entriesOf(patient), []);
  });

  test("starting twice leaves one intervention, and a first assessment starts itself", async () => {
    const patient = await started();
    const again = await cosigner.post(`/patients/${patient.id}/interventions`, {
      templateId: turn.id,
    });
    assert.equal(again.id, patient.intervention.id);
    const skin = await newTemplate({ kind: "assessment", name: "Skin" });
    await nurse.post(...entry(patient, { templateId: skin.id }));
    assert.deepEqual(
      (await planOf(patient)).map(({ template }) => template.name),
      ["Skin", turn.name],
    );
  });

  test("after a discontinuation or discharge, only a draft written earlier is taken", async () => {
    const [stopped, gone] = [await started(), await started()];
    const writtenAt = await server.time();
    await server.advance({ minutes: 5 });
    await nurse.post(`/interventions/${stopped.intervention.id}/discontinue`);
    await admin.patch(`/patients/${gone.id}`, { status: "discharged" });
    assert.equal(await checkOf(entry(stopped)), "not-active");
    assert.equal(await checkOf(entry(gone)), "discharged");
    for (const patient of [stopped, gone]) {
      const draft = await nurse.post(...entry(patient, { writtenAt }));
      assert.equal(draft.writtenAt, writtenAt);
      assert.ok(draft.enteredAt > writtenAt);
    }
  });

  test("a new stay does not inherit the last one's interventions", async () => {
    const patient = await started();
    await admin.patch(`/patients/${patient.id}`, { status: "discharged" });
    await server.advance({ hours: 7 });
    await admin.patch(`/patients/${patient.id}`, { status: "admitted" });
    assert.equal(await checkOf(entry(patient)), "not-active");
  });

  test("an entry is never from the future, and a late draft takes its place in time", async () => {
    const patient = await started();
    const at = async (minutes) =>
      entry(patient, { writtenAt: await server.time(minutes) });
    assert.equal((await refusalOf(await at(5))).field, "writtenAt");
    const fastClock = await nurse.post(...(await at(0.5)));
    assert.equal(fastClock.writtenAt, fastClock.enteredAt);
    await nurse.post(...(await at(-30)));
    assert.equal((await planOf(patient))[0].lastEntry.id, fastClock.id);
  });
});

describe("edits", () => {
  test("an edit is a new entry by the author, and the original stays as superseded", async () => {
    const patient = await started();
    const original = await nurse.post(...entry(patient));
    assert.equal(await checkOf(edit(original), cosigner), "author");
    const edited = await nurse.post(
      ...edit(original, { ...VALUES, side: "Right" }),
    );
    assert.equal(edited.editedFrom, original.id);
    assert.deepEqual(
      (await entriesOf(patient)).map((each) => [
        each.values.side,
        each.superseded,
      ]),
      [
        ["Right", false],
        ["Left", true],
      ],
    );
    assert.equal(await checkOf(edit(original)), "superseded");
  });

  test("of two edits at once, one wins", async () => {
    const original = await nurse.post(...entry(await started()));
    const answers = await Promise.all(
      [1, 2].map(() => nurse.send("POST", ...edit(original))),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
  });

  test("neither editing nor backdating stretches the 24 hours", async () => {
    const original = await nurse.post(...entry(await started()));
    await server.advance({ hours: 23 });
    const edited = await nurse.post(...edit(original));
    await server.advance({ hours: 2 });
    assert.equal(await checkOf(edit(edited)), "edit-window");
    assert.equal(
      await checkOf(edit(edited, VALUES, { writtenAt: edited.enteredAt })),
      "edit-window",
    );
  });
});

describe("batches", () => {
  test("successes share a batchId, and failures are listed in place", async () => {
    const patients = [
      await started(),
      await admit(),
      { ...(await admit()), start: true },
      { ...(await admit()), start: true, values: {} },
      await elsewhere.admit(),
      { id: turn.id },
    ].reverse();
    const { batchId, items } = await nurse.post(...batch(patients));
    assert.deepEqual(
      items.map(({ patientId }) => patientId),
      patients.map(({ id }) => id),
    );
    assert.deepEqual(
      items.map((item) => item.refusal?.check ?? item.entry.batchId),
      ["not-found", "access", "required", batchId, "not-active", batchId],
    );
    assert.deepEqual(await planOf(patients[2]), []);
    const active = (await nurse.get("/interventions")).items.map(
      ({ patientId }) => patientId,
    );
    assert.deepEqual(
      patients.map(({ id }) => active.includes(id)),
      [false, false, false, true, false, true],
    );
  });

  test("20 patients fit, in any order at once; 21 or a repeat do not", async () => {
    const patients = [];
    while (patients.length < 21)
      patients.push({ ...(await admit()), start: true });
    assert.equal(await checkOf(batch(patients)), "batch-size");
    assert.equal(await checkOf(batch([patients[0], patients[0]])), "input");
    const twenty = patients.slice(1);
    const answers = await Promise.all([
      nurse.post(...batch(twenty)),
      cosigner.post(...batch(twenty.toReversed())),
    ]);
    assert.equal(
      answers.flatMap(({ items }) => items).filter((item) => item.entry).length,
      40,
    );
  });
});
