import { organisationChanges } from "@bedside/rules/forms/records";
import { Refusal } from "@bedside/rules/refusals";
import { sql } from "kysely";
import { ADMIN } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { presentOrganisation } from "./organisations.js";

const changeOrganisation = {
  method: "PATCH",
  url: "/organisation",
  summary: "Change the organisation's name or time zone",
  roles: ADMIN,
  scope: organisationScope,
  body: organisationChanges,
  handler: async (write) => {
    const { version, ...changes } = write.body;
    const saved = await write.db
      .updateTable("organisations")
      .set({ ...changes, version: sql`version + 1` })
      .where("id", "=", write.orgId)
      .$if(version !== undefined, (query) =>
        query.where("version", "=", version),
      )
      .returningAll()
      .executeTakeFirst();
    if (!saved) throw new Refusal("stale");
    write.audit("organisation.change", "Organisation", saved, changes);
    write.changed("me");
    return presentOrganisation(saved);
  },
};

export default { routes: [changeOrganisation] };
