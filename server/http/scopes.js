import { sql } from "kysely";
import { requirePatientAccess, requireUnitAccess } from "../auth/access.js";
import { requireRow, unknownId } from "../db/rows.js";
import { lockPatient, readPatient } from "../patients/lockPatient.js";

/**
 * A scope says whose data a route touches. It runs before the handler, refuses a caller who
 * may not reach that data, and adds what it loaded to the handler's context.
 */

/** Loads a patient whom the caller may reach. A write also locks the patient's row. */
export const reachPatient = async (context, patientId, field = "patientId") => {
  const load = context.db.isTransaction ? lockPatient : readPatient;
  const patient = await load(context, patientId);
  if (!patient) throw unknownId(field);
  await requirePatientAccess(context, patient);
  return patient;
};

const patientScope = (name, field, findId) => ({
  name,
  enter: async (context) => {
    context.patient = await reachPatient(context, findId(context), field);
  },
});

/** No patient's data, or an admin-only route. Queries filter by `orgId`. */
export const organisationScope = { name: "organisation" };

/** The caller's own records. Queries filter by `user.id`. */
export const callerScope = { name: "caller" };

/** The handler calls `reachPatient` for each patient that it touches. */
export const eachPatientScope = { name: "each patient" };

/** The patient in the path's `:id`, as `context.patient`. */
export const patientInPath = patientScope(
  "patient",
  "id",
  ({ params }) => params.id,
);

/** The patient in the body's `patientId`, as `context.patient`. */
export const patientInBody = patientScope(
  "patient in body",
  "patientId",
  ({ body }) => body.patientId,
);

/** The patient of the `table` row in the path's `:id`, as `context.patient`. */
export const patientOf = (table) =>
  patientScope(
    `patient of ${table}`,
    "id",
    ({ params }) =>
      sql`(select "patientId" from ${sql.table(table)} where id = ${params.id})`,
  );

/** The unit in `?unitId=`, or else all of the caller's, as `context.unitIds`. Null means all. */
export const unitsScope = {
  name: "units",
  enter: async (context) => {
    const { user, query, body } = context;
    const unitId = query.unitId ?? body?.unitId;
    if (!unitId) {
      context.unitIds = user.role === "admin" ? null : user.workingUnitIds;
      return;
    }
    if (!user.workingUnitIds.includes(unitId)) {
      await requireRow(context, "units", unitId, "unitId");
      requireUnitAccess(user, unitId);
    }
    context.unitIds = [unitId];
  },
};
