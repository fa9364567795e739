import { sql } from "kysely";
import { asTube } from "@bedside/rules/orderOfDraw";
import { sameCode, scannedText } from "@bedside/rules/scannedText";
import { tubeFinder } from "@bedside/rules/tubes";
import { unknownId } from "../db/rows.js";

export const nameOf = (userId) =>
  sql`(select "displayName" from users where id = ${sql.ref(userId)})`;

/** Columns for a `specimenOrders s` row that the collection rules read. */
export const factColumns = sql`
  s.*,
  ${nameOf("s.recordedBy")} as "recordedByName",
  (select status from orders where id = s."orderId") as "orderStatus",
  (select d."givenAt" from doses d
   where d."medOrderId" = s."beforeMedOrderId" and d."scheduledAt" >= s."dueAt"
   order by d."scheduledAt" limit 1) as "doseGivenAt"`;

/**
 * The tubes that hold some specimen orders of `context.patient`, each with every test on its
 * label, and the catalogue's `tubeOf`. One round trip.
 */
export const loadTubes = async ({ db, orgId, patient }, specimenIds) => {
  const { rows } = await sql`
    select ${factColumns},
      (select json_agg(t order by t.id) from tubes t where t."orgId" = ${orgId}) as catalogue
    from "specimenOrders" s
    where s."patientId" = ${patient.id} and s."labelCode" in (
      select "labelCode" from "specimenOrders" where id = any(${specimenIds}::uuid[]))
    order by s.id
  `.execute(db);
  const tubeOf = tubeFinder(rows[0]?.catalogue ?? []);
  const tubes = new Map();
  for (const id of specimenIds) {
    const asked = rows.find((row) => row.id === id);
    if (!asked) throw unknownId("specimenIds");
    // A cancelled test is refused as cancelled, though its tube may live on.
    const cancelled = asked.status === "cancelled";
    const tests = cancelled
      ? [asked]
      : rows.filter(({ labelCode }) => labelCode === asked.labelCode);
    tubes.set(cancelled ? id : asked.labelCode, asTube(tests, tubeOf));
  }
  return { tubes: [...tubes.values()], tubeOf };
};

const findLabelOwner = async ({ db, orgId }, labelCode) => {
  const { rows } = await sql`
    select s.id, s."patientId", s.status, s."replacedAt"
    from "specimenOrders" first join "specimenOrders" s using ("patientId", "labelCode")
    where first."orgId" = ${orgId} and first."labelCode" = ${scannedText(labelCode)}
      and not first."joinedTube"
    order by s.status = 'cancelled' limit 1
  `.execute(db);
  return rows[0];
};

export const factsAbout = ({ patient, now, organisation }, tube) => ({
  patient,
  tube,
  now,
  timeZone: organisation.timeZone,
});

/** What `rules/collectionChecks` needs to judge an entry for the specimen in the path. */
export const loadFacts = async (context, { labelCode }) => {
  const { tubes, tubeOf } = await loadTubes(context, [context.params.id]);
  const [tube] = tubes;
  const wrongLabel = labelCode && !sameCode(labelCode, tube.labelCode);
  return {
    ...factsAbout(context, tube),
    tubeOf,
    labelOwner: wrongLabel ? await findLabelOwner(context, labelCode) : null,
  };
};
