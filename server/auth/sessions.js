import { createHash, randomBytes } from "node:crypto";
import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { MINUTE, SECOND, later } from "@bedside/rules/time";
import { insertRow } from "../db/rows.js";
import { workingUnitIds } from "../users/staff.js";

const IDLE_LIMIT = 15 * MINUTE;
// Saves a write on most requests, at the price of locking this much early.
const ACTIVITY_GRAIN = 10 * SECOND;

export const hashToken = (token) =>
  createHash("sha256").update(token).digest("base64url");

export const startSession = async (write, user) => {
  const token = randomBytes(32).toString("base64url");
  const session = await insertRow(write, "sessions", {
    userId: user.id,
    tokenHash: hashToken(token),
    startedAt: write.now,
    lastActiveAt: write.now,
  });
  write.audit("session.start", "Session", session);
  return token;
};

export const endSession = async (write, session) => {
  await write.db.deleteFrom("sessions").where("id", "=", session.id).execute();
  write.audit("session.end", "Session", session);
  await write.emit("signedOut", { user: write.user, session });
};

/** The caller behind a bearer token, read afresh so that a change of role applies at once. */
export const authenticate = async ({ db, clock }, request) => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
  if (!token) throw new Refusal("session", "Sign in first.");
  const now = clock.now();
  const { rows } = await sql`
    select sessions.id, sessions."lastActiveAt",
           to_json(users) as user, to_json(organisations) as organisation
    from sessions
    join users on users.id = sessions."userId"
    join organisations on organisations.id = users."orgId"
    where sessions."tokenHash" = ${hashToken(token)} and users.active
      and sessions."lastActiveAt" > ${later(now, -IDLE_LIMIT)}
  `.execute(db);
  if (rows.length === 0) throw new Refusal("session");

  const { user, organisation, ...session } = rows[0];
  if (now - session.lastActiveAt > ACTIVITY_GRAIN) {
    await db
      .updateTable("sessions")
      .set({ lastActiveAt: now })
      .where("id", "=", session.id)
      .execute();
  }
  user.workingUnitIds = workingUnitIds(user, now);
  return { user, organisation, session };
};
