import { sql } from "kysely";
import { ownRows } from "../db/rows.js";
import { identityDoubt } from "./hl7/identity.js";

const KIND_NAMES = {
  med: "A medication order",
  lab: "A lab order",
  other: "An order",
  allergy: "An allergy",
  result: "A result",
  merge: "A merge",
};

export const heldMessages = (context) =>
  ownRows(context, "feedMessages").where(sql`"feedMessages".status = 'held'`);

/** Charts have a topic of their own, so that ordinary traffic makes none of them refetch. */
export const noteHeldChange = (write) => {
  write.changed("feed");
  write.changed("held");
};

/** What a patient's chart lacks. Details that may be another person's are left out. */
export const missingText = ({ missing, identity }, patient) => {
  const doubted = identityDoubt(identity, patient);
  const lines = missing.map(({ kind, text }) =>
    doubted
      ? `${KIND_NAMES[kind]} came with this MRN, but another name or birth date`
      : text,
  );
  return [...new Set(lines)];
};

/** Found by MRN, so that it includes what arrived before the patient did. */
export const heldForPatient = async (context, patient) => {
  const rows = await heldMessages(context)
    .select(["id", "receivedAt", "missing", "identity"])
    .where("mrn", "=", patient.mrn)
    .where(sql`missing <> '[]'`)
    .orderBy("id")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    receivedAt: row.receivedAt,
    missing: missingText(row, patient),
  }));
};
