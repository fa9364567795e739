import { createHmac } from "node:crypto";
import { Refusal } from "@bedside/rules/refusals";
import { DAY, HOUR, later } from "@bedside/rules/time";
import { periodicTimer } from "../service/timers.js";

const MAX_KEY_LENGTH = 200;
const KEY_LIFETIME = 30 * DAY;

/** Keyed, because a body may hold a badge code. */
const hashRequest = ({ method, url }, body, { hashKey }) => {
  const hash = createHmac("sha256", hashKey).update(`${method} ${url}`);
  for (const [field, value] of Object.entries(body ?? {})) {
    if (value === undefined) continue;
    hash.update(field);
    hash.update(Buffer.isBuffer(value) ? value : JSON.stringify(value));
  }
  return hash.digest("base64url");
};

/** What identifies a request that carries an Idempotency-Key, or null without one. */
export const idempotencyClaim = ({ request, body, user, organisation }) => {
  const key = request.headers["idempotency-key"];
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw Refusal.ofField(
      "Idempotency-Key",
      `Use at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  return {
    userId: user.id,
    key,
    requestHash: hashRequest(request, body, organisation),
  };
};

/**
 * The first answer to this claim, if there was one. Only a refused write needs to ask:
 * a repeat either fails a check or collides with the stored key, and is rolled back.
 */
export const findFirstAnswer = async (db, { userId, key, requestHash }) => {
  const first = await db
    .selectFrom("idempotencyKeys")
    .select(["requestHash", "answer"])
    .where("userId", "=", userId)
    .where("key", "=", key)
    .executeTakeFirst();
  if (first && first.requestHash !== requestHash) {
    throw new Refusal("idempotency");
  }
  return first?.answer;
};

export const forgetOldKeys = periodicTimer(HOUR, ({ db }, now) =>
  db
    .deleteFrom("idempotencyKeys")
    .where("at", "<", later(now, -KEY_LIFETIME))
    .execute(),
);
