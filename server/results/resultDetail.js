import { sql } from "kysely";
import { isSameTest } from "@bedside/rules/testNames";
import { HOUR, later } from "@bedside/rules/time";
import { findLoop } from "../criticalResults/loops.js";
import { presentLoop } from "../criticalResults/presentLoop.js";
import { ownRows, requireRow } from "../db/rows.js";
import { isOpen } from "../orders/orders.js";

const CHART_RESULTS = 50;
const TREND_POINTS = 8;
const DOSES_AHEAD = 12 * HOUR;

/** Results, each with the state of its loop and how its specimen was drawn. */
export const resultRows = (context) =>
  ownRows(context, "results")
    .leftJoin("criticalResults as loop", "loop.id", "results.id")
    .leftJoinLateral(
      sql`(
        select "collectedAt", "drawNotes", "acceptCautions" from "specimenOrders"
        where "orderId" = results."orderId" and status = 'collected'
          and "collectedAt" <= results."enteredAt"
        order by "collectedAt" desc limit 1
      )`.as("draw"),
      (join) => join.onTrue(),
    )
    .selectAll("results")
    .select([
      "draw.collectedAt",
      "draw.drawNotes",
      "draw.acceptCautions as drawCautions",
    ])
    .select(["loop.status as loopStatus", "loop.ownerId", "loop.level"]);

const isUnclosed = sql`loop.status in ('open', 'owned')`;

const patientsResults = (context) =>
  resultRows(context).where("results.patientId", "=", context.patient.id);

/** The newest results, and any older one that is still waiting to be closed. */
export const recentResults = (context) =>
  patientsResults(context)
    .where(
      sql`results.id in (
        (select id from results where "patientId" = ${context.patient.id}
         order by "resultedAt" desc, id desc limit ${CHART_RESULTS})
        union
        select id from "criticalResults" loop where "patientId" = ${context.patient.id} and ${isUnclosed}
      )`,
    )
    .orderBy("results.resultedAt", "desc")
    .orderBy("results.id", "desc")
    .execute();

/** Earlier values of the same test, oldest first. Another unit would make the line lie. */
const earlierValues = async (context, result) => {
  const rows = await ownRows(context, "results")
    .select(["id", "value", "unit", "flag", "resultedAt"])
    .where("patientId", "=", result.patientId)
    .where("status", "=", "current")
    .where(sql`lower(name) = lower(${result.name})`)
    .where(sql`("resultedAt", id) < (${result.resultedAt}, ${result.id})`)
    .orderBy("resultedAt", "desc")
    .orderBy("id", "desc")
    .limit(TREND_POINTS - 1)
    .execute();
  return rows.reverse();
};

/** The next dose, or "as needed", of each open order whose medication watches this test. */
const watchingDoses = async ({ db, now }, result) => {
  const { rows } = await sql`
    select * from (
      select "medOrders".id, medications.name, prn, "watchResults",
        (select min("scheduledAt") from doses
         where "medOrderId" = "medOrders".id and "patientId" = ${result.patientId} and status = 'due') as "scheduledAt"
      from "medOrders"
      join orders on orders.id = "orderId"
      join medications on medications.id = "medicationId"
      where "medOrders"."patientId" = ${result.patientId} and ${isOpen}
    ) watching
    where prn or "scheduledAt" < ${later(now, DOSES_AHEAD)}
    order by "scheduledAt"
  `.execute(db);
  return rows.flatMap(({ watchResults, ...dose }) =>
    watchResults.some((name) => isSameTest(name, result.name)) ? dose : [],
  );
};

/** Everything on the result screen, for a result of `context.patient`. */
export const resultDetail = async (context, id) => {
  const result = await requireRow(context, "results", id);
  const [related, earlier, doses, loop] = await Promise.all([
    patientsResults(context)
      .where(
        sql`(${isUnclosed} or results."reportId" = ${result.reportId}
          or results."correctsId" = ${id} or results.id = ${result.correctsId})`,
      )
      .orderBy("results.id")
      .execute(),
    earlierValues(context, result),
    watchingDoses(context, result),
    findLoop(context, id),
  ]);
  const corrects = related.find((row) => row.id === result.correctsId);
  const correctedBy = related.find((row) => row.correctsId === id);
  const self = related.find((row) => row.id === id);
  return {
    ...self,
    patient: context.patient,
    corrects: corrects ?? null,
    correctedBy: correctedBy ?? null,
    others: related.filter(
      (row) => ![self, corrects, correctedBy].includes(row),
    ),
    earlier,
    doses,
    loop: loop ? await presentLoop(context, loop) : null,
  };
};
