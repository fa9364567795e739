import { sql } from "kysely";
import { summariseTimes } from "@bedside/rules/responseTimes";
import { wallClock } from "@bedside/rules/time";
import { reportRoute } from "../http/reports.js";

const STEPS = {
  reach: "secondsToReach",
  take: "secondsToTake",
  close: "secondsToClose",
};

const secondsUntil = (time) =>
  sql`round(extract(epoch from ${time} - loop."raisedAt"), 1)`;

const first = (event) => sql`min(at) filter (where event = ${sql.lit(event)})`;

const readRows = async ({ db, orgId, now }, { from, to }) => {
  const { rows } = await sql`
    select loop.id, loop."raisedAt", units.name as unit, results.name as test, loop.status,
      owner."displayName" as owner, events.escalations,
      ${secondsUntil(sql`(select min("reachedAt") from alerts where "refId" = loop.id and kind = 'critical')`)} as "secondsToReach",
      ${secondsUntil(sql`events.taken`)} as "secondsToTake",
      ${secondsUntil(sql`events.closed`)} as "secondsToClose",
      ${secondsUntil(sql`coalesce(events.dropped, ${now})`)} as waited
    from "criticalResults" loop
    join results using (id)
    join units on units.id = loop."unitId"
    left join users owner on owner.id = loop."ownerId"
    cross join lateral (
      select ${first("taken")} as taken, ${first("closed")} as closed,
        least(${first("withdrawn")}, ${first("corrected")}) as dropped,
        count(*) filter (where event = 'escalated') as escalations
      from "criticalEvents" where "resultId" = loop.id
    ) events
    where loop."orgId" = ${orgId} and loop."raisedAt" between ${from} and ${to}
    order by loop."raisedAt" desc
  `.execute(db);
  return rows;
};

export const responseTimeReport = reportRoute({
  name: "critical-results",
  summary: "Time to reach, take and close each critical result",
  columns: {
    raised: "Raised",
    unit: "Unit",
    test: "Test",
    status: "Status",
    owner: "Owner",
    secondsToReach: "Seconds to reach",
    secondsToTake: "Seconds to take",
    secondsToClose: "Seconds to close",
    escalations: "Escalations",
    id: "Result id",
  },
  run: async (context, period) => {
    const rows = await readRows(context, period);
    const { timeZone } = context.organisation;
    const summarise = ([step, column]) => [
      step,
      summariseTimes(
        rows.map((row) => ({ seconds: row[column], waited: row.waited })),
      ),
    ];
    return {
      times: Object.fromEntries(Object.entries(STEPS).map(summarise)),
      rows: rows.map((row) => ({
        ...row,
        raised: wallClock(row.raisedAt, timeZone).replace("T", " "),
      })),
    };
  },
});
