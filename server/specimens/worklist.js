import { sql } from "kysely";
import { z } from "zod";
import { choice, id } from "@bedside/rules/forms/fields";
import { similarNameIds } from "@bedside/rules/names";
import { pageOf, pageQuery, readPage, wholeList } from "../db/paging.js";
import { isAnyOf, ownRows } from "../db/rows.js";
import { ALL_STAFF } from "../http/roles.js";
import { unitsScope } from "../http/scopes.js";
import { readCatalogue } from "../tubes/tubes.js";
import { SPECIMEN_STATUSES, specimenShape } from "./specimenShape.js";

/** True for a `patients` row within `unitsScope`. */
export const onUnits = ({ orgId, unitIds }) =>
  unitIds
    ? isAnyOf("patients.unitId", unitIds)
    : sql`patients."orgId" = ${orgId}`;

const listSpecimens = {
  method: "GET",
  url: "/specimen-orders",
  summary: "Specimen orders on the caller's units, by due time",
  roles: ALL_STAFF,
  scope: unitsScope,
  query: pageQuery.extend({
    status: choice(SPECIMEN_STATUSES).optional(),
    unitId: id.optional(),
    patientId: id.optional(),
  }),
  answer: pageOf(specimenShape),
  handler: (context) => {
    const { status, patientId } = context.query;
    const rows = ownRows(context, "specimenOrders")
      .innerJoin("patients", "patients.id", "specimenOrders.patientId")
      .select(sql`"specimenOrders".*`)
      .where(onUnits(context))
      // A literal, so that the planner can use the index of pending tubes.
      .$if(Boolean(status), (query) =>
        query.where("specimenOrders.status", "=", sql.lit(status)),
      )
      .$if(status === "pending", (query) =>
        query.where(sql`patients.status = 'admitted'`),
      )
      .$if(Boolean(patientId), (query) =>
        query.where("patients.id", "=", patientId),
      );
    return readPage(rows, context.query, {
      table: "specimenOrders",
      by: ["dueAt"],
    });
  },
};

const readWorklist = {
  method: "GET",
  url: "/collections",
  summary:
    "The whole worklist: each patient with pending tubes, or missed ones that still need a redraw",
  roles: ALL_STAFF,
  scope: unitsScope,
  query: z.object({ unitId: id.optional() }),
  handler: async (context) => {
    // Patients with no tubes are read too, since a namesake in the next bed is the danger.
    const { rows } = await sql`
      select id, "unitId", name, dob, sex, mrn, bed, (
        select json_agg(waiting order by "dueAt", id) from (
          select s.id, test, "tubeType", "volumeMl", "dueAt", priority, s.status, "labelCode"
          from "specimenOrders" s
          where s."patientId" = patients.id
            and s.status in ('pending', 'notCollected') and s."replacedAt" is null
            and (s.status = 'pending'
              or (select status from orders where id = s."orderId") <> 'cancelled')
        ) waiting
      ) as specimens
      from patients where status = 'admitted' and ${onUnits(context)}
    `.execute(context.db);
    const namesakes = similarNameIds(rows);
    const patients = rows
      .filter(({ specimens }) => specimens)
      .map((row) => ({ ...row, similarName: namesakes.has(row.id) }));
    return { ...wholeList(patients), catalogue: await readCatalogue(context) };
  },
};

export const worklistRoutes = [listSpecimens, readWorklist];
