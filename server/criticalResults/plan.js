import { sql } from "kysely";
import { DEFAULT_TIMES } from "@bedside/rules/escalation";
import { worksOnUnit } from "../users/staff.js";

const activeAmong = (ids) =>
  sql`array(select id from users where active and id = any(${ids}))`;

/** The organisation's times and the people of each level, for a patient on this unit. */
export const escalationPlan = async ({ db, orgId, now }, unitId) => {
  const { rows } = await sql`
    select settings.times,
      array(select id from users where role = 'clinician' and ${worksOnUnit(unitId, now)}) as clinicians,
      ${activeAmong(sql`units."escalationUserIds"`)} as contacts,
      coalesce(
        nullif(${activeAmong(sql`settings."fallbackUserIds"`)}, '{}'),
        array(select id from users where "orgId" = organisations.id and role = 'admin' and active)
      ) as fallback
    from organisations
    left join "escalationSettings" settings on settings."orgId" = organisations.id
    left join units on units.id = ${unitId}
    where organisations.id = ${orgId}
  `.execute(db);
  const { times, clinicians, contacts, fallback } = rows[0];
  return {
    times: times ?? DEFAULT_TIMES,
    people: [clinicians, contacts, fallback],
  };
};

/** The organisation's active fallback contacts, or all its admins if there is none. */
export const fallbackContactIds = async (context) =>
  (await escalationPlan(context, null)).people.at(-1);
