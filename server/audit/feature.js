import { sql } from "kysely";
import { z } from "zod";
import { id, text } from "@bedside/rules/forms/fields";
import { pageOf, pageQuery, readPage } from "../db/paging.js";
import { ownRows } from "../db/rows.js";
import { ADMIN } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

const filters = {
  entityId: text().optional(),
  patientId: id.optional(),
  userId: id.optional(),
  action: text().optional(),
};

const auditShape = recordShape({
  userId: idShape.nullable(),
  action: z.string(),
  entity: z.string(),
  entityId: z.string(),
  at: timeShape,
});

const NAME_COLUMNS = {
  Unit: "units.name",
  User: "users.displayName",
  Medication: "medications.name",
  Template: "templates.name",
  Protocol: "protocols.title",
  Tube: "tubes.name",
  Order: "orders.text",
  Result: "results.name",
};

const entityName = sql`case entity ${sql.join(
  Object.entries(NAME_COLUMNS).map(
    ([entity, column]) => sql`when ${sql.lit(entity)} then (
      select ${sql.ref(column)} from ${sql.table(column.split(".")[0])} where id = "entityId"::uuid)`,
  ),
  sql` `,
)} end`.as("entityName");

const listAudit = {
  method: "GET",
  url: "/audit",
  summary: "The audit log, newest first",
  roles: ADMIN,
  scope: organisationScope,
  query: pageQuery.extend(filters),
  answer: pageOf(auditShape),
  handler: (context) => {
    let rows = ownRows(context, "auditLog")
      .leftJoin("users", "users.id", "auditLog.userId")
      .leftJoin("patients", "patients.id", "auditLog.patientId")
      .selectAll("auditLog")
      .select([
        entityName,
        "users.displayName as userName",
        "patients.name as patientName",
      ]);
    for (const filter of Object.keys(filters)) {
      const value = context.query[filter];
      if (value) rows = rows.where(`auditLog.${filter}`, "=", value);
    }
    return readPage(rows, context.query, {
      table: "auditLog",
      descending: true,
    });
  },
};

export default { routes: [listAudit] };
