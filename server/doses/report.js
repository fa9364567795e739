import { sql } from "kysely";
import { NEAR_MISS_CHECKS } from "@bedside/rules/forms/dose";
import { reportRoute } from "../http/reports.js";
import { administer } from "./administer.js";
import { nearMiss } from "./bedside.js";

const STANDARD_PERCENT = 95;
const REFUSING_ROUTES = [administer, nearMiss].map(({ url }) => `POST ${url}`);

const countsByUnit = ({ db, orgId }, { from, to }) =>
  sql`
    select units.name as unit, given.*, blocked.*
    from units
    cross join lateral (
      select count(*) as given,
             count(*) filter (where not coalesce(
               r."typedCodes" @? '$[*] ? (!(@.field like_regex "badge" flag "i"))', false)) as "bothScans",
             count(*) filter (where r."scanOverride") as overrides,
             coalesce(sum(jsonb_array_length(r."typedCodes")), 0) as "typedCodes",
             count(*) filter (where doses."givenAt" > doses."scheduledAt" + interval '1 hour') as late
      from "doseRecords" r join doses on doses.id = r."doseId" and doses."recordId" = r.id
      where r."orgId" = ${orgId} and r."unitId" = units.id and r.kind = 'given'
        and r."recordedAt" between ${from} and ${to}
    ) given
    cross join lateral (
      select count(*) as "nearMisses" from "auditLog"
      where "orgId" = ${orgId} and action = 'refused' and at between ${from} and ${to}
        and "unitId" = units.id and detail ->> 'route' = any(${REFUSING_ROUTES}::text[])
        and detail ->> 'check' = any(${NEAR_MISS_CHECKS}::text[])
        and not detail ?| array['needsNote', 'scanExpired']
    ) blocked
    where units."orgId" = ${orgId}
    order by units.name
  `.execute(db);

const withShare = (row) => {
  if (row.given === 0)
    return { ...row, scannedPercent: null, meetsStandard: null };
  // Rounded down, so that 94.96% never reads as 95%.
  const scannedPercent = Math.floor((row.bothScans * 1000) / row.given) / 10;
  return {
    ...row,
    scannedPercent,
    meetsStandard: scannedPercent >= STANDARD_PERCENT ? "Yes" : "No",
  };
};

export const medicationReport = reportRoute({
  name: "medications",
  summary: "Scanning, overrides, late doses and near misses by unit",
  columns: {
    unit: "Unit",
    given: "Doses given",
    bothScans: "With both scans",
    scannedPercent: "Both scans (%)",
    meetsStandard: `Meets the ${STANDARD_PERCENT}% standard`,
    overrides: "Time overrides",
    typedCodes: "Typed codes",
    late: "Late doses",
    nearMisses: "Near misses blocked",
  },
  run: async (context, period) => {
    const { rows } = await countsByUnit(context, period);
    return { rows: rows.map(withShare) };
  },
});
