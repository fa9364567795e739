import { sql } from "kysely";
import { z } from "zod";
import { text } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { localSubject } from "./localSignIn.js";

/** What proves who someone is, at sign-in and when co-signing inline. */
export const identityProof = z.object({
  standIn: text(255),
  secret: text(255).optional(),
});

/** Checks a proof and returns `{user, organisation}`. Call it outside any transaction. */
export const identify = async ({ service, request }, proof) => {
  const subject = localSubject(service.settings, request, proof);
  const { rows } = await sql`
    select to_json(users) as user, to_json(organisations) as organisation
    from users join organisations on organisations.id = users."orgId"
    where users."authSubject" = ${subject} and users.active
  `.execute(service.db);
  if (rows.length === 0) {
    throw new Refusal("access", "Ask your IT department for access.");
  }
  return rows[0];
};
