import { createWard } from "./ward.js";

const PHOTO =
  "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwClACU7/9k=";

/** A ward with a record for every screen, and `params`: what each screen is opened with. */
export const furnishScreens = async (server, who) => {
  const ward = await createWard(server);
  const { admin, nurse } = ward;
  const patient = await ward.admit(who);
  const patientId = patient.id;
  const chart = `/patients/${patientId}`;
  const medication = await ward.stock();
  const order = await ward.prescribe(patient, medication);
  const { specimenOrder: specimen } = await ward.orderLab(patient);
  const result = await ward.enterResult(patient);
  const template = await admin.post("/templates", {
    kind: "intervention",
    name: "Turn and reposition",
    fields: [{ key: "side", label: "Side", type: "text", required: true }],
  });
  const protocol = await admin.post("/protocols", {
    title: "Falls",
    body: "Stay with the patient.",
  });
  const entry = { templateId: template.id, values: { side: "Left" } };
  const intervention = await nurse.post(`${chart}/interventions`, entry);
  await nurse.post(`${chart}/entries`, {
    ...entry,
    interventionId: intervention.id,
  });
  await nurse.post(`${chart}/vitals`, { HR: "72", BP: "128/76" });
  const upload = new FormData();
  upload.append("caption", "Left heel");
  upload.append("file", new Blob([Buffer.from(PHOTO, "base64")]), "heel.jpg");
  const image = await nurse.post(`${chart}/images`, upload);

  const params = {
    ...{ patientId, image, template, patients: [patient] },
    interventionId: intervention.id,
    protocolId: protocol.id,
    resultId: result.id,
    then: "Collect",
  };
  return {
    ...ward,
    patient,
    medication,
    order,
    specimen,
    template,
    protocol,
    params,
  };
};
