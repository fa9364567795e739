import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { patientChanges, patientForm } from "@bedside/rules/forms/records";
import { ownRows } from "../../db/rows.js";
import { admitPatient, changePatient } from "../../patients/patients.js";
import { firstNamed } from "../hl7/segment.js";
import { Hold, parseOrHold, unknownPatient } from "./Hold.js";
import { allergiesAfter, missingAllergies } from "./allergies.js";

const NO_BED = "Unassigned";

const ACTIONS = {
  admit: ["A01", "A04"],
  transfer: ["A02", "A06", "A07", "A12", "A17"],
  discharge: ["A03", "A11"],
  cancelDischarge: ["A13"],
  update: ["A08"],
  updatePerson: ["A31", "A60"],
  merge: "A18 A30 A34 A35 A36 A39 A40 A41 A42 A43 A44 A45 A46 A47".split(" "),
};

const typesOf = (...actions) =>
  actions.flatMap((action) => ACTIONS[action]).map((event) => `ADT^${event}`);

const actionOf = ({ type }) =>
  Object.keys(ACTIONS).find((action) => typesOf(action).includes(type));

const MOVES = typesOf("admit", "transfer", "discharge", "cancelDischarge");

const admissionForm = patientForm.omit({ resusStatus: true });

export const unitCodeIn = ({ segments }) => firstNamed(segments, "PV1").get(3);

export const visitIn = ({ segments }) => firstNamed(segments, "PV1").get(19);

export const unitsWithCode = (context, code) =>
  ownRows(context, "units")
    .select("id")
    .where(sql`lower(${code}) in (select lower(unnest("feedCodes")))`)
    .execute();

/** A message that names only the patient's present unit says nothing about the bed. */
const locate = async (write, message, patient) => {
  const code = unitCodeIn(message);
  if (!code) throw new Hold("unit", "PV1-3 names no unit.");
  const units = await unitsWithCode(write, code);
  if (units.length !== 1) {
    const howMany = units.length ? "More than one unit" : "No unit";
    throw new Hold("unit", `${howMany} has the feed code "${code}".`);
  }
  const unitId = units[0].id;
  const pv1 = firstNamed(message.segments, "PV1");
  const bed = [pv1.get(3, 2), pv1.get(3, 3)].filter(Boolean).join("-");
  const staying = unitId === patient?.unitId && patient.status === "admitted";
  return { unitId, bed: bed || (staying ? patient.bed : NO_BED) };
};

const locateIfNamed = (write, message, patient) =>
  unitCodeIn(message) ? locate(write, message, patient) : {};

const lastApplied = (write, { identity }, types) =>
  ownRows(write, "feedMessages")
    .select(["id", "visit"])
    .where("mrn", "=", identity.mrn)
    .where(
      sql`type like 'ADT%' and status = 'applied' and type = any(${types})`,
    )
    .orderBy("id", "desc")
    .limit(1);

/** True when a replay would undo what a later message has already said. */
const isOvertaken = async (write, message) => {
  if (!message.replayed) return false;
  const updates = MOVES.includes(message.type)
    ? []
    : typesOf("update", "updatePerson");
  const last = await lastApplied(write, message, [
    ...MOVES,
    ...updates,
  ]).executeTakeFirst();
  return last.id > message.id;
};

/** Closing an outpatient visit must not take an inpatient off the ward's list. */
const requireSameVisit = async (write, message) => {
  const visit = visitIn(message);
  if (!visit) return;
  const stay = await lastApplied(write, message, typesOf("admit", "transfer"))
    .where("visit", "<>", "")
    .executeTakeFirst();
  if (stay && stay.visit !== visit) {
    throw new Hold(
      "state",
      "It ends a visit other than the present one (PV1-19).",
    );
  }
};

export const admitAs = (write, { mrn, name, dob, sex = "unknown" }, fields) =>
  admitPatient(
    write,
    parseOrHold(admissionForm, {
      mrn,
      name,
      dob,
      sex,
      wristbandCode: mrn,
      ...fields,
    }),
  );

const CHANGES = {
  admit: async (write, message, patient) => [
    patient.status === "admitted" ? "Admission updated" : "Readmitted",
    { ...(await locate(write, message, patient)), status: "admitted" },
  ],
  transfer: async (write, message, patient) => {
    if (patient.status !== "admitted") {
      throw new Hold(
        "state",
        "It transfers a patient who has been discharged.",
      );
    }
    return ["Transferred", await locate(write, message, patient)];
  },
  discharge: async (write, message) => {
    await requireSameVisit(write, message);
    return ["Discharged", { status: "discharged" }];
  },
  cancelDischarge: async (write, message, patient) => [
    "Discharge cancelled",
    { ...(await locateIfNamed(write, message, patient)), status: "admitted" },
  ],
  update: async (write, message, patient) => [
    "Updated",
    patient.status === "admitted" &&
      (await locateIfNamed(write, message, patient)),
  ],
  updatePerson: () => ["Updated", {}],
};

/** Saves whichever of the fields differ from the patient's. */
export const updatePatient = async (write, patient, fields, options) => {
  const changes = Object.fromEntries(
    Object.entries(parseOrHold(patientChanges, fields)).filter(
      ([field, value]) =>
        value !== undefined && !isDeepStrictEqual(value, patient[field]),
    ),
  );
  if (Object.keys(changes).length === 0) return patient;
  // A new stay needs its own decision on resuscitation.
  const newStay = changes.status === "admitted" && !options.sameStay;
  return changePatient(
    write,
    patient,
    { ...changes, ...(newStay && { resusStatus: null }) },
    options,
  );
};

const apply = async (write, message, patient) => {
  const action = actionOf(message);
  if (action === "merge") {
    throw new Hold(
      "merge",
      "It merges or renumbers records, which needs a person.",
    );
  }
  if (!patient && action !== "admit") throw unknownPatient();
  if (!patient) {
    await admitAs(write, message.identity, {
      ...(await locate(write, message)),
      allergies: allergiesAfter([], message),
    });
    return "Admitted";
  }

  const onlyAdd = await isOvertaken(write, message);
  const allergies = allergiesAfter(patient.allergies, message, { onlyAdd });
  if (onlyAdd) {
    await updatePatient(write, patient, { allergies });
    return "Overtaken by a later message, so only its allergies were added";
  }
  const [outcome, changes] = await CHANGES[action](write, message, patient);
  const { family, given, name, sex } = message.identity;
  await updatePatient(
    write,
    patient,
    { name: family && given ? name : undefined, sex, allergies, ...changes },
    { sameStay: action === "cancelDischarge" },
  );
  return outcome;
};

export const isAdmission = (message) => actionOf(message) === "admit";

export const admissions = {
  takes: (type) => Boolean(actionOf({ type })),
  apply,
  missing: (message, patient) => [
    ...missingAllergies(message, patient),
    ...(actionOf(message) === "merge"
      ? [{ kind: "merge", text: "Merge with another record" }]
      : []),
  ],
};
