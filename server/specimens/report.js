import { sql } from "kysely";
import { GRACE_MINUTES } from "@bedside/rules/orderOfDraw";
import { json } from "../db/rows.js";
import { reportRoute } from "../http/reports.js";
import { isNearMiss } from "./history.js";

const columns = {
  unit: "Unit",
  collected: "Collected",
  onTime: "On time",
  onTimePercent: "On time (%)",
  notCollected: "Not collected",
  refused: "Refused",
  noAccess: "No access",
  patientAway: "Patient away",
  other: "Other reason",
  redraws: "Redraws",
  nearMisses: "Near misses",
  typedCodes: "Tubes with a typed code",
};

const run = async ({ db, orgId }, { from, to }) => {
  const inPeriod = (column) =>
    sql`${sql.ref(column)} between ${from} and ${to}`;
  const { rows } = await sql`
    with recorded as (
      -- Tests that share a label count as one tube, held to the earliest deadline.
      select distinct on ("labelCode") *,
        "dueAt" + interval '1 minute' * (${json(GRACE_MINUTES)}->>priority)::int as deadline
      from "specimenOrders" where "orgId" = ${orgId} and ${inPeriod("recordedAt")}
        and "createdAt" <= "recordedAt"
      order by "labelCode", deadline
    ), redrawn as (
      select old."unitId", count(*) as redraws
      from "specimenOrders" s join "specimenOrders" old on old.id = s."redrawOfId"
      where s."orgId" = ${orgId} and ${inPeriod("s.createdAt")} and not s."joinedTube"
      group by 1
    ), stopped as (
      select a."unitId", count(*) as "nearMisses" from "auditLog" a
      where a."orgId" = ${orgId} and ${inPeriod("a.at")} and ${isNearMiss}
      group by 1
    )
    select units.name as unit,
      count(*) filter (where r.status = 'collected') as collected,
      count(*) filter (where r."collectedAt" <= r.deadline
        and not 'early-draw' = any(r."acceptCautions")) as "onTime",
      count(*) filter (where r.status = 'notCollected') as "notCollected",
      count(*) filter (where r.reason = 'refused') as refused,
      count(*) filter (where r.reason = 'no access') as "noAccess",
      count(*) filter (where r.reason = 'patient away') as "patientAway",
      count(*) filter (where r.reason = 'other') as other,
      coalesce(max(redraws), 0) as redraws,
      coalesce(max("nearMisses"), 0) as "nearMisses",
      count(*) filter (where r."typedCodes" <> '[]') as "typedCodes"
    from units
    left join recorded r on r."unitId" = units.id
    left join redrawn on redrawn."unitId" = units.id
    left join stopped on stopped."unitId" = units.id
    where units."orgId" = ${orgId}
    group by units.id order by units.name
  `.execute(db);
  return {
    rows: rows.map((row) => ({
      ...row,
      onTimePercent: row.collected
        ? Math.round((100 * row.onTime) / row.collected)
        : null,
    })),
  };
};

export const specimenReport = reportRoute({
  name: "specimens",
  summary: "On-time draws, missed tubes, redraws and near misses, by unit",
  columns,
  run,
});
