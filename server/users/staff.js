import { sql } from "kysely";
import { ms } from "@bedside/rules/time";

/** The units that a user is assigned to, and the one that they are covering for now. */
export const workingUnitIds = ({ unitIds, coverUnitId, coverUntil }, now) =>
  coverUnitId && ms(coverUntil) > ms(now) && !unitIds.includes(coverUnitId)
    ? [...unitIds, coverUnitId]
    : unitIds;

/** The same in SQL: true for an active `users` row that works on the unit. */
export const worksOnUnit = (unitId, now) => sql`(
  users.active and (
    users."unitIds" @> array[${unitId}::uuid]
    or (users."coverUnitId" = ${unitId} and users."coverUntil" > ${now})
  ))`;

export const unitStaffIds = async ({ db, now }, unitId, role) => {
  const { rows } = await sql`
    select id from users where role = ${role} and ${worksOnUnit(unitId, now)}
  `.execute(db);
  return rows.map(({ id }) => id);
};

export const adminIds = async ({ db, orgId }) => {
  const { rows } = await sql`
    select id from users where "orgId" = ${orgId} and role = 'admin' and active
  `.execute(db);
  return rows.map(({ id }) => id);
};
