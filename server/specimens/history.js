import { sql } from "kysely";
import { COLLECTION_CHECKS } from "@bedside/rules/collectionChecks";
import { ALL_STAFF } from "../http/roles.js";
import { patientInPath } from "../http/scopes.js";
import { readCatalogue } from "../tubes/tubes.js";
import { factColumns, nameOf } from "./tubeFacts.js";

const FINISHED_SHOWN = 300;

const CHECKING_ROUTES = [
  "POST /specimen-orders/:id/collect",
  "POST /specimen-orders/:id/check",
  "POST /patients/:id/bedside-visit",
];

/** True for an `auditLog a` row that records a refused collection. */
export const isNearMiss = sql`(
  a.action = 'refused'
  and a.detail->>'route' = any(${CHECKING_ROUTES}::text[])
  and a.detail->>'check' = any(${COLLECTION_CHECKS}::text[]))`;

/** What the patient banner shows, and the wristband that scans are checked against. */
const BANNER_FIELDS = [
  ...["id", "unitId", "name", "dob", "sex", "mrn", "bed"],
  ...["allergies", "resusStatus", "status", "wristbandCode"],
];

const bannerOf = (patient) =>
  Object.fromEntries(BANNER_FIELDS.map((field) => [field, patient[field]]));

export const readPatientSpecimens = {
  method: "GET",
  url: "/patients/:id/specimens",
  summary:
    "A patient's banner and specimen orders, each with what has happened to it",
  roles: ALL_STAFF,
  scope: patientInPath,
  auditRead: "specimens.open",
  handler: async (context) => {
    const { db, patient } = context;
    const { rows } = await sql`
      select ${factColumns},
        ${nameOf("s.createdBy")} as "createdByName",
        o."cancelReason", case when o.status = 'cancelled' then o."endedAt" end as "cancelledAt",
        (select coalesce(json_agg(json_build_object(
            'action', a.action, 'at', a.at, 'by', ${nameOf("a.userId")},
            'check', a.detail->'check', 'reason', a.detail->'reason',
            'drawNotes', a.detail->'drawNotes') order by a.id), '[]')
         from "auditLog" a
         where a."entityId" = s.id::text and (${isNearMiss}
           or a.action in ('label.print', 'specimen.note', 'specimen.redraw'))) as events
      from "specimenOrders" s join orders o on o.id = s."orderId"
      where s."patientId" = ${patient.id} and (
        (s.status in ('pending', 'notCollected') and s."replacedAt" is null)
        or s."labelCode" in (
          select "labelCode" from "specimenOrders"
          where "patientId" = ${patient.id} and status <> 'pending'
          order by id desc limit ${FINISHED_SHOWN}))
      order by s.id
    `.execute(db);
    return {
      patient: bannerOf(patient),
      specimens: rows,
      catalogue: await readCatalogue(context),
    };
  },
};
