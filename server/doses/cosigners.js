import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { MINUTE, later } from "@bedside/rules/time";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { identify } from "../auth/identify.js";
import { hashBadge } from "../users/users.js";

const MAX_MISSES = 5;
const GUESS_MINUTES = 5;

/** Counts the guess in the statement that looks it up, so that parallel guesses all count. */
const badgeHolder = async ({ db, user, organisation, now }, badgeCode) => {
  const isCurrent = sql`guesses.since > ${later(now, -GUESS_MINUTES * MINUTE)} and guesses.misses > 0`;
  const { rows } = await sql`
    with holder as (
      select id, "displayName", active, "canCosign" from users
      where "orgId" = ${organisation.id} and "badgeHash" = ${hashBadge(organisation, badgeCode)}
    )
    insert into "badgeGuesses" as guesses
    values (${user.id}, 1 - (select count(*) from holder), ${now})
    on conflict ("userId") do update set
      misses = excluded.misses + case when ${isCurrent} then guesses.misses else 0 end,
      since = case when ${isCurrent} then guesses.since else excluded.since end
    returning misses, (select to_json(holder) from holder) as holder
  `.execute(db);
  const [{ misses, holder }] = rows;
  if (misses - (holder ? 0 : 1) >= MAX_MISSES) {
    throw new Refusal(
      "rate-limit",
      `Too many unknown badges. Wait ${GUESS_MINUTES} minutes, or have the co-signer sign in.`,
    );
  }
  return holder ?? { problem: "That badge is not recognised." };
};

// A failed proof must not answer 401, which would end the giver's own session.
const signedIn = async (context, proof) => {
  const failed = { problem: "The co-signer's sign-in was not accepted." };
  try {
    const { user } = await identify(context, proof);
    return user.orgId === context.orgId ? user : failed;
  } catch (error) {
    if (error instanceof Refusal && error.check !== "rate-limit") return failed;
    throw error;
  }
};

/**
 * Who a body's badge or inline sign-in proves: a user, `{problem}`, or null without either.
 * It runs before the write, so that a wrong guess is counted although the write is refused.
 */
export const findCosigner = (context) => {
  const { cosignBadgeCode, cosignIdentity } = context.body;
  if (cosignBadgeCode) return badgeHolder(context, cosignBadgeCode);
  return cosignIdentity ? signedIn(context, cosignIdentity) : null;
};

export const tellOfTypedBadge = (write, cosigner, dose) =>
  raiseAlerts(write, [cosigner.id], {
    kind: "task",
    opens: "none",
    urgent: true,
    refId: dose.id,
    text: `${write.user.displayName} typed your badge code to co-sign a dose. If you were not there, tell your manager.`,
  });
