import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { DAY, later } from "@bedside/rules/time";

const NOT_YOUR_UNIT = "You are not assigned to this unit.";

const reachesUnit = (user, unitId) =>
  user.role === "admin" || user.workingUnitIds.includes(unitId);

export const requireRole = (user, roles) => {
  if (!roles.includes(user.role)) {
    throw new Refusal("access", `The ${user.role} role cannot do this.`);
  }
};

export const requireUnitAccess = (user, unitId) => {
  if (!reachesUnit(user, unitId)) throw new Refusal("access", NOT_YOUR_UNIT);
};

/** A critical alert opens its patient while the result is unclosed, and for a day at least. */
const holdsCriticalAlert = async ({ db, user, now }, patient) => {
  const { rows } = await sql`
    select from alerts
    left join "criticalResults" critical on critical.id = alerts."refId"
    where alerts."userId" = ${user.id} and alerts."patientId" = ${patient.id}
      and alerts.kind = 'critical'
      and (critical.status in ('open', 'owned') or alerts."createdAt" > ${later(now, -DAY)})
    limit 1
  `.execute(db);
  return rows.length > 0;
};

export const requirePatientAccess = async (context, patient) => {
  const { user } = context;
  if (reachesUnit(user, patient.unitId)) return;
  if (user.role === "clinician" && (await holdsCriticalAlert(context, patient)))
    return;
  throw new Refusal("access", "This patient is not on your units.");
};
