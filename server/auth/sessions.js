import { createHash, randomBytes } from "node:crypto";
import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { IDLE_HEADER, IDLE_LIMIT } from "@bedside/rules/signIn";
import { DAY, HOUR, SECOND, later } from "@bedside/rules/time";
import { insertRow } from "../db/rows.js";
import { periodicTimer } from "../service/timers.js";
import { workingUnitIds } from "../users/staff.js";

// An idle session opens nothing, but its phone still gets pushes until the session is ended.
const KEPT_IDLE_FOR = 30 * DAY;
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

/** Ends one of a user's sessions, or all of them. Returns how many there were. */
export const endSessions = async (write, user, sessionId) => {
  const ended = await write.db
    .deleteFrom("sessions")
    .where("userId", "=", user.id)
    .$if(Boolean(sessionId), (query) => query.where("id", "=", sessionId))
    .returning("id")
    .execute();
  for (const session of ended) {
    write.audit("session.end", "Session", session, { userId: user.id });
    await write.emit("signedOut", { user, session });
  }
  return ended.length;
};

export const forgetOldSessions = periodicTimer(HOUR, ({ db }, now) =>
  db
    .deleteFrom("sessions")
    .where("lastActiveAt", "<", later(now, -KEPT_IDLE_FOR))
    .execute(),
);

/** The app also calls while nobody touches it, and says so. Any other client's call is activity. */
const lastTouch = ({ headers }, now) => {
  const idle = Math.max(0, Number(headers[IDLE_HEADER]) || 0) * SECOND;
  return later(now, -Math.min(idle, IDLE_LIMIT));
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
  const touchedAt = lastTouch(request, now);
  if (touchedAt - session.lastActiveAt > ACTIVITY_GRAIN) {
    await db
      .updateTable("sessions")
      .set({ lastActiveAt: touchedAt })
      .where("id", "=", session.id)
      .execute();
  }
  user.workingUnitIds = workingUnitIds(user, now);
  return { user, organisation, session };
};
