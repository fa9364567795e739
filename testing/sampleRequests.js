import sharp from "sharp";
import { insertRow } from "../server/db/rows.js";
import { message } from "./hl7.js";
import { createWard, uniqueCode } from "./ward.js";

const FIELDS = [{ key: "side", label: "Side", type: "text", required: true }];

const photo = await sharp({
  create: { width: 8, height: 8, channels: 3, background: "#c88" },
})
  .jpeg()
  .toBuffer();

const asForm = ({ file, ...fields }) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([file]), "upload");
  return form;
};

/**
 * A ward with one of every record. `ids` has them by the path segment that precedes an id,
 * and `values` by the name of a request's field. `secret` is in all of its clinical text.
 */
export const furnishWard = async (server) => {
  const ward = await createWard(server);
  const { admin, nurse, unit } = ward;
  const [patientName, secret] = [uniqueCode("NAME"), uniqueCode("SECRET")];
  const patient = await ward.admit({ name: patientName });
  const chart = `/patients/${patient.id}`;
  const medication = await ward.stock();
  const order = await ward.prescribe(patient, medication);
  const { specimenOrder } = await ward.orderLab(patient);
  const result = await ward.enterResult(patient, { name: secret });
  const template = await admin.post("/templates", {
    kind: "intervention",
    name: "Turn",
    fields: FIELDS,
  });
  const protocol = await admin.post("/protocols", { title: "P", body: "B" });
  const documented = { templateId: template.id, values: { side: secret } };
  const intervention = await nurse.post(`${chart}/interventions`, documented);
  const list = await nurse.post("/patient-lists", { name: "Round" });
  await nurse.post(`/patient-lists/${list.id}/patients`, {
    patientId: patient.id,
  });
  await nurse.post(`${chart}/vitals`, { HR: "72" });
  const firstOf = async (client, path) => (await client.get(path)).items[0];
  const image = asForm({ caption: secret, file: photo });

  const dose = await firstOf(nurse, `${chart}/mar`);

  const records = {
    doses: dose,
    // Stored directly, because the feed serves only the first organisation.
    messages: await insertRow(
      { db: server.service.db, orgId: admin.user.orgId },
      "feedMessages",
      {
        ...{ type: "ORU^R01", sender: "LAB", controlId: "1", status: "held" },
        ...{
          patientId: patient.id,
          mrn: patient.mrn,
          text: message("ORU^R01", [`NTE|1||${secret}`]),
        },
        receivedAt: new Date(),
      },
    ),
    "test-codes": await admin.post("/test-codes", {
      code: uniqueCode("T"),
      name: "Potassium",
      tubeType: "Gold",
      volumeMl: 4,
    }),
    patients: patient,
    units: unit,
    users: ward.cosigner,
    orders: order,
    "med-orders": order.medOrder,
    medications: medication,
    "specimen-orders": specimenOrder,
    results: result,
    "critical-results": result,
    templates: template,
    protocols: protocol,
    interventions: intervention,
    "patient-lists": list,
    entries: await nurse.post(`${chart}/entries`, documented),
    problems: await nurse.post(`${chart}/problems`, { text: secret }),
    images: await nurse.post(`${chart}/images`, image),
    vitals: (await nurse.get(chart)).vitals[0],
    alerts: await firstOf(nurse, "/alerts"),
    tubes: await firstOf(admin, "/tubes"),
    "test-alerts": await admin.post("/test-alerts", { unitId: unit.id }),
  };
  const values = {
    ...documented,
    patientId: patient.id,
    entityId: patient.id,
    doseId: dose.id,
    medicationId: medication.id,
    beforeMedOrderId: order.medOrder.id,
    unitId: unit.id,
    unitIds: [unit.id],
    userId: nurse.id,
    escalationUserIds: [nurse.id],
    fallbackUserIds: [nurse.id],
    orderId: specimenOrder.orderId,
    correctsId: result.id,
    withIds: [result.id],
    protocolId: protocol.id,
    interventionId: intervention.id,
    specimenIds: [specimenOrder.id],
    entries: [{ patientId: patient.id, values: documented.values }],
    wristbandCode: patient.wristbandCode,
    fields: FIELDS,
    file: photo,
  };
  const ids = Object.fromEntries(
    Object.entries(records).map(([segment, { id }]) => [segment, id]),
  );
  return { ...ward, patientName, secret, ids, values };
};

const choicesOf = (field) => field.safeParse("?").error?.issues[0].values ?? [];

const guesses = (field) => [
  ...[undefined, uniqueCode("A long enough sample of text "), "1", 1, 60, true],
  ...[[], new Date().toISOString(), "1954-03-14", "#336699"],
  ...choicesOf(field),
];

/** What a route's schema needs of several fields together. */
const extrasFor = (url, { medicationId, beforeMedOrderId }) => {
  const now = new Date().toISOString();
  const tube = { test: "Level", tubeType: "Gold", volumeMl: 4, dueAt: now };
  const dosing = {
    dose: 50,
    doseUnit: "mg",
    route: "oral",
    frequencyHours: 12,
  };
  return {
    "/orders": { kind: "lab", specimenOrder: { ...tube, beforeMedOrderId } },
    "/orders/:id/replace": {
      kind: "med",
      medOrder: { ...dosing, medicationId, prn: false, startAt: now },
    },
    "/protocols/:id/pdf": { file: Buffer.from("%PDF-1.4\n%%EOF\n") },
    "/patients/:id/vitals": { HR: "72" },
    "/specimen-orders/:id/collect": { reason: "refused" },
    "/results/report": {
      results: [
        { name: "Sodium", value: "140", unit: "mmol/L", critical: false },
      ],
    },
  }[url];
};

const sampleOf = (schema, values) =>
  Object.fromEntries(
    Object.entries(schema.shape)
      .map(([name, field]) => [
        name,
        [...(name in values ? [values[name]] : []), ...guesses(field)].find(
          (value) => field.safeParse(value).success,
        ),
      ])
      .filter(([, value]) => value !== undefined),
  );

/** A well-formed `[method, path, body]` for any route, about the records of a furnished ward. */
export const sampleRequest = (route, { ids, values }) => {
  const lacking = (what) =>
    new Error(`Add ${what} for ${route.url} to testing/sampleRequests.js`);
  const path = route.url.replace(/([\w-]+)\/:\w+/g, (_, segment) => {
    if (!ids[segment]) throw lacking(`a record of "${segment}"`);
    return `${segment}/${ids[segment]}`;
  });
  const known = { ...values, ...extrasFor(route.url, values) };
  const query = route.query && sampleOf(route.query, known);
  const body = route.body && sampleOf(route.body, known);
  const problem = route.body?.safeParse(body).error?.issues[0];
  if (problem) throw lacking(`a value of "${problem.path}"`);
  return [
    route.method,
    query ? `${path}?${new URLSearchParams(query)}` : path,
    route.multipart ? asForm(body) : body,
  ];
};
