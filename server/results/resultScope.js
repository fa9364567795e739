import { sql } from "kysely";
import { DAY, later } from "@bedside/rules/time";
import { requirePatientAccess, requireRole } from "../auth/access.js";
import { unknownId } from "../db/rows.js";
import { CHART_READERS } from "../http/roles.js";
import { lockPatient, readPatient } from "../patients/lockPatient.js";

const wasAlerted = async ({ db, user, now }, resultId) => {
  const { rows } = await sql`
    select from alerts left join "criticalResults" loop on loop.id = "refId"
    where "refId" = ${resultId} and "userId" = ${user.id}
      and (loop.status in ('open', 'owned') or "createdAt" > ${later(now, -DAY)}
        or exists (select from "criticalEvents" where "resultId" = loop.id and at > ${later(now, -DAY)}))
    limit 1
  `.execute(db);
  return rows.length > 0;
};

/**
 * The patient of the result in the path. Whoever was alerted to it may reach it, whatever
 * their role or unit, until a day after the last thing that happened to it.
 */
export const resultInPath = {
  name: "patient of the result, or alerted to it",
  enter: async (context) => {
    const { resultId } = context.params;
    const load = context.db.isTransaction ? lockPatient : readPatient;
    const patient = await load(
      context,
      sql`(select "patientId" from results where id = ${resultId})`,
    );
    if (!patient) throw unknownId("resultId");
    if (!(await wasAlerted(context, resultId))) {
      requireRole(context.user, CHART_READERS);
      await requirePatientAccess(context, patient);
    }
    context.patient = patient;
  },
};
