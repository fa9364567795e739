import { sql } from "kysely";
import { json, newId, sendAhead } from "../db/rows.js";

/**
 * Appends one record to each dose's history and, given a `status`, makes it the one that stands.
 * A dose that is due again has no standing record.
 */
export const appendRecords = async (write, patient, doses, status, fields) => {
  if (doses.length === 0) return;
  const records = doses.map((dose) => ({
    id: newId(),
    orgId: write.orgId,
    doseId: dose.id,
    unitId: patient.unitId,
    recordedBy: write.user?.id,
    recordedAt: write.now,
    ...fields,
  }));
  await sendAhead(
    write.db,
    sql`
    with appended as (
      insert into "doseRecords"
      select * from jsonb_populate_recordset(null::"doseRecords", ${json(records)})
      returning id, "doseId"
    )
    update doses set
      status = ${status},
      "recordId" = case when ${status !== "due"} then appended.id end,
      "givenAt" = ${status === "given" ? write.now : null}
    from appended where doses.id = appended."doseId" and ${status !== null}
  `,
  );
  write.changed("patients", patient.unitId);
};

export const readDoseEvent = ({ db }, id) =>
  db
    .selectFrom("doseEvents")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
