import { sql } from "kysely";
import { z } from "zod";
import { text } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { limitFailures } from "./failedSignIns.js";
import { localSubject } from "./localSignIn.js";
import { providerSubject } from "./singleSignOn.js";

/** What proves who someone is, at sign-in and when co-signing inline. */
export const identityProof = z
  .object({
    verifier: text(128).optional().describe("From POST /auth/attempts"),
    result: text(8000)
      .optional()
      .describe("The query string of the identity provider's redirect"),
    standIn: text(255).optional().describe("A subject, for the local stand-in"),
    secret: text(255).optional(),
  })
  .refine(({ verifier, result, standIn }) => standIn || (verifier && result), {
    path: ["standIn"],
    error: "Send this, or else verifier and result.",
  });

const subjectOf = (context, proof) =>
  proof.standIn
    ? localSubject(context, proof)
    : providerSubject(context.service, proof);

const findMember = async ({ db, orgId }, subject) => {
  const { rows } = await sql`
    select to_json(users) as user, to_json(organisations) as organisation
    from users join organisations on organisations.id = users."orgId"
    where users."authSubject" = ${subject} and users.active
  `.execute(db);
  const [member] = rows;
  if (!member || (orgId && member.organisation.id !== orgId)) {
    throw new Refusal("access", "Ask your IT department for access.");
  }
  return member;
};

/**
 * Checks a proof and returns `{user, organisation}`. Call it outside any transaction.
 * A proof from the identity provider works once.
 */
export const identify = (context, proof) =>
  limitFailures(context, proof.standIn ?? proof.verifier, async () =>
    findMember(context, await subjectOf(context, proof)),
  ).catch((error) => {
    // A co-signer's failure must not end the session of whoever holds the phone.
    const endsSession = context.user && error.check === "session";
    throw endsSession ? new Refusal("access", error.message) : error;
  });
