import { sql } from "kysely";
import { newId } from "../db/rows.js";
import { pushAlerts } from "../push/publish.js";

/**
 * Gives each user an alert and a push, in the write that causes it. `opens` names the screen
 * that it leads to, from the app's `alertTargets`. `text` never names the patient.
 * An `urgent` alert sounds even for someone who has quieted its kind; a `silent` one has no push.
 */
export const raiseAlerts = async (write, userIds, alert) => {
  const rows = [...new Set(userIds)].map((userId) => ({ id: newId(), userId }));
  if (rows.length === 0) return;
  const column = (name) => sql`${rows.map((row) => row[name])}::uuid[]`;
  await sql`
    insert into alerts (id, "userId", "orgId", "patientId", kind, "refId", opens, text, "createdAt")
    select unnest(${column("id")}), unnest(${column("userId")}), ${write.orgId},
           ${alert.patientId ?? null}, ${alert.kind}, ${alert.refId}, ${alert.opens},
           ${alert.text}, ${write.now}
  `.execute(write.db);
  if (!alert.silent) pushAlerts(write, rows, alert);
};

/** The `{id, userId, refId, confirmedAt}` of every alert about any of these records. */
export const alertsAbout = async ({ db }, refIds) => {
  const { rows } = await sql`
    select alerts.id, "userId", "refId", "confirmedAt"
    from alerts join users on users.id = "userId"
    where "refId" = any(${refIds}::uuid[]) and users.active
    order by alerts.id
  `.execute(db);
  return rows;
};

export const userIdsOf = (alerts) => alerts.map(({ userId }) => userId);

/** Who was alerted about a record, and when a phone of theirs confirmed. */
export const recipientsOf = async ({ db, orgId }, refId, kind) => {
  const { rows } = await sql`
    select users.id as "userId", "displayName", role,
           min("createdAt") as "alertedAt", min("reachedAt") as "reachedAt"
    from alerts join users on users.id = alerts."userId"
    where "refId" = ${refId} and kind = ${kind} and alerts."orgId" = ${orgId}
    group by users.id
    order by "reachedAt", "displayName"
  `.execute(db);
  return rows;
};
