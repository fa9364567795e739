import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { insertRow, ownRows, updateRow } from "../db/rows.js";

/** The patient's latest intervention from a template, which is the active one if any is. */
export const latestIntervention = (context, patient, template) =>
  ownRows(context, "interventions")
    .selectAll()
    .where("patientId", "=", patient.id)
    .where("templateId", "=", template.id)
    .orderBy(sql`status = 'active'`, "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();

export const startIntervention = async (write, patient, template) => {
  if (patient.status === "discharged") throw new Refusal("discharged");
  const intervention = await insertRow(write, "interventions", {
    patientId: patient.id,
    templateId: template.id,
    startedBy: write.user.id,
    startedAt: write.now,
  });
  write.audit("intervention.start", "Intervention", {
    ...intervention,
    unitId: patient.unitId,
  });
  write.changed("documentation", patient.unitId);
  return intervention;
};

export const discontinueIntervention = async (
  write,
  patient,
  { id, status },
) => {
  if (status !== "active") throw new Refusal("not-active");
  const intervention = await updateRow(write, "interventions", id, {
    status: "discontinued",
    discontinuedBy: write.user?.id ?? null,
    discontinuedAt: write.now,
  });
  write.audit("intervention.discontinue", "Intervention", intervention);
  write.changed("documentation", patient.unitId);
  return intervention;
};

export const activeInterventions = (context) =>
  ownRows(context, "interventions").where("status", "=", "active");

/** A readmitted patient does not inherit the care plan of an earlier stay. */
export const endEarlierStay = async (write, { patient, newStay }) => {
  if (!newStay) return;
  const interventions = await activeInterventions(write)
    .selectAll()
    .where("patientId", "=", patient.id)
    .execute();
  for (const intervention of interventions) {
    await discontinueIntervention(write, patient, intervention);
  }
};
