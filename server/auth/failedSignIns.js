import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { MINUTE, later } from "@bedside/rules/time";
import { periodicTimer } from "../service/timers.js";
import { hashToken } from "./sessions.js";

const MAX_FAILURES_A_MINUTE = 10;

/**
 * Runs `check`, counting its refusals. A `claim` that keeps failing is no longer checked. An
 * address that keeps failing is no longer told why, but its good sign-ins pass: a ward shares one.
 */
export const limitFailures = async ({ db, now, request }, claim, check) => {
  const [address, claimHash] = [request.ip, hashToken(claim)];
  const { rows } = await sql`
    select count(*)::int as "ofAddress",
           count(*) filter (where "claimHash" = ${claimHash})::int as "ofClaim"
    from "signInFailures" where address = ${address} and at > ${later(now, -MINUTE)}
  `.execute(db);
  const [{ ofAddress, ofClaim }] = rows;
  if (ofClaim >= MAX_FAILURES_A_MINUTE) throw new Refusal("rate-limit");
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await db
      .insertInto("signInFailures")
      .values({ address, claimHash, at: now })
      .execute();
    throw ofAddress >= MAX_FAILURES_A_MINUTE
      ? new Refusal("rate-limit")
      : error;
  }
};

export const forgetOldFailures = periodicTimer(MINUTE, ({ db }, now) =>
  db
    .deleteFrom("signInFailures")
    .where("at", "<", later(now, -MINUTE))
    .execute(),
);
