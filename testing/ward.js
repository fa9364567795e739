import { randomInt } from "node:crypto";

/** A code that nothing else in the test database has. */
export const uniqueCode = (prefix) => `${prefix}${randomInt(1e7, 1e8)}`;

/**
 * A new unit with its own staff, made over HTTP, so that tests can share one server.
 * Staff are signed-in clients with `subject` and `badgeCode`. Every name here is invented.
 */
export const createWard = async (server) => {
  const admin = await server.signIn("admin");
  const unit = await admin.post("/units", { name: uniqueCode("Ward ") });

  const hire = async (fields = {}) => {
    const [subject, badgeCode] = [uniqueCode("staff"), uniqueCode("BADGE")];
    await admin.post("/users", {
      authSubject: subject,
      displayName: "Test Clinician",
      role: "clinician",
      unitIds: [unit.id],
      badgeCode,
      ...fields,
    });
    return Object.assign(await server.signIn(subject), { subject, badgeCode });
  };

  const nurse = await hire({ displayName: "Nora Nurse" });
  const cosigner = await hire({
    displayName: "Colm Cosigner",
    canCosign: true,
  });
  const phlebotomist = await hire({
    displayName: "Pia Phlebotomist",
    role: "phlebotomist",
  });

  let beds = 0;
  const admit = (fields) =>
    admin.post("/patients", {
      unitId: unit.id,
      mrn: uniqueCode("M"),
      name: "OKAFOR, Ruth",
      dob: "1954-03-14",
      sex: "female",
      bed: `B${++beds}`,
      wristbandCode: uniqueCode("WB"),
      allergies: [],
      resusStatus: "Full",
      ...fields,
    });

  const stock = (fields) =>
    admin.post("/medications", {
      name: "Metoprolol tartrate",
      barcode: uniqueCode("RX"),
      strength: "25 mg tablet",
      highAlert: false,
      ...fields,
    });

  /** Orders 50 mg every 12 hours from now, and has the nurse acknowledge it. */
  const prescribe = async (
    patient,
    medication,
    { acknowledged = true, ...fields } = {},
  ) => {
    const order = await admin.post("/orders", {
      patientId: patient.id,
      kind: "med",
      text: medication.name,
      medOrder: {
        medicationId: medication.id,
        dose: 50,
        doseUnit: "mg",
        route: "oral",
        frequencyHours: 12,
        prn: false,
        startAt: await server.time(),
        ...fields,
      },
    });
    if (acknowledged) await nurse.post(`/orders/${order.id}/acknowledge`);
    return order;
  };

  const orderLab = async (patient, fields = {}) =>
    admin.post("/orders", {
      patientId: patient.id,
      kind: "lab",
      text: fields.test ?? "Blood count",
      specimenOrder: {
        test: "Blood count",
        tubeType: "Lavender",
        volumeMl: 4,
        dueAt: await server.time(),
        ...fields,
      },
    });

  /** Enters a critical potassium, unless the fields say otherwise. */
  const enterResult = (patient, fields) =>
    admin.post("/results", {
      patientId: patient.id,
      name: "Potassium",
      value: "6.4",
      unit: "mmol/L",
      refLow: 3.5,
      refHigh: 5.1,
      critical: true,
      ...fields,
    });

  return {
    ...{ admin, unit, nurse, cosigner, phlebotomist },
    ...{ hire, admit, stock, prescribe, orderLab, enterResult },
  };
};
