import { sql } from "kysely";
import { HOUR, later } from "@bedside/rules/time";
import { ownRows } from "../db/rows.js";

/**
 * Patients as a list shows them. `dueCount` is the doses that can be given now or are late;
 * `overdueCount` is the late ones among them.
 */
export const patientRows = (context) =>
  ownRows(context, "patients")
    .crossJoinLateral(
      sql`(
        select count(*) as "dueCount",
               count(*) filter (where "scheduledAt" < ${later(context.now, -HOUR)}) as "overdueCount"
        from doses
        where doses."patientId" = patients.id and doses.status = 'due'
          and doses."scheduledAt" <= ${later(context.now, HOUR)}
      )`.as("due"),
    )
    .select(
      sql`patients.*, due.*, exists (
        select from "criticalResults" critical
        where critical."patientId" = patients.id and critical.status in ('open', 'owned')
      )`.as("hasCritical"),
    );
