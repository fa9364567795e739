import { sql } from "kysely";
import { HOUR, later } from "@bedside/rules/time";
import { workingUnitIds } from "../users/staff.js";

export const HEARTBEAT_MS = 10_000;
const CONNECTED_FOR = sql.lit(`${(2.5 * HEARTBEAT_MS) / 1000} seconds`);

const CATCH_UP_WINDOW = 12 * HOUR;
const CATCH_UP_LIMIT = 100;

/** Ends the registrations that match `condition`. Every process closes their sockets. */
export const endRegistrations = async (write, condition) => {
  const { rows } = await sql`
    delete from "pushTokens" where ${condition} returning "tokenHash", "userId"
  `.execute(write.db);
  for (const ended of rows) {
    write.publish({ type: "registrationEnded", ...ended });
    write.audit("push.unregister", "User", { id: ended.userId });
  }
  if (rows.length > 0) write.changed("coverage");
};

/** Marks phones connected, and returns whom each still belongs to and what it may hear. */
export const renewConnections = async ({ db, clock }, tokenHashes) => {
  const { rows } = await sql`
    update "pushTokens" token set "connectedUntil" = now() + ${CONNECTED_FOR}::interval
    from users left join "alertSettings" settings on settings."userId" = users.id
    where users.id = token."userId" and users.active and "tokenHash" = any(${tokenHashes}::text[])
    returning "tokenHash", token."userId", token."orgId", "coverUnitId", "coverUntil", "quietKinds",
      case when role = 'admin' then array(select id from units where "orgId" = token."orgId")
           else "unitIds" end as "unitIds"
  `.execute(db);
  return rows.map(({ tokenHash, userId, orgId, quietKinds, ...units }) => ({
    tokenHash,
    userId,
    orgId,
    quietKinds: quietKinds ?? [],
    scopeIds: new Set([userId, orgId, ...workingUnitIds(units, clock.now())]),
  }));
};

export const markDisconnected = ({ db }, tokenHash) =>
  sql`update "pushTokens" set "connectedUntil" = now() where "tokenHash" = ${tokenHash}`.execute(
    db,
  );

/** True in SQL for a `users` row with a phone on the line to any process. */
export const isReachable = sql`exists (
  select from "pushTokens" where "userId" = users.id and "connectedUntil" > now()
)`;

/**
 * What a phone should hear on connecting: every critical that nobody has taken, however old,
 * and recent alerts that reached no phone. A critical that was taken meanwhile stays quiet.
 */
export const missedAlerts = async ({ db, clock }, { userId, quietKinds }) => {
  const { rows } = await sql`
    select * from (
      select distinct on (kind, "createdAt") id, kind from (
        select alerts.* from "criticalResults" loop join alerts on alerts."refId" = loop.id
        where loop.status = 'open' and "userId" = ${userId} and kind = 'critical'
        union
        select alerts.* from alerts
        left join "criticalResults" loop on loop.id = "refId" and kind = 'critical'
        where "userId" = ${userId} and "createdAt" > ${later(clock.now(), -CATCH_UP_WINDOW)}
          and "reachedAt" is null and not read and kind <> all(${quietKinds}::text[])
          and (loop.id is null or (loop.status = 'owned' and (loop.level > 0 or "createdAt" > loop.since)))
      ) missed order by kind, "createdAt", id
    ) sounds order by kind = 'critical' desc, id desc limit ${CATCH_UP_LIMIT}
  `.execute(db);
  return rows;
};
