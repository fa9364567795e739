import { stringify } from "csv-stringify/sync";
import { z } from "zod";
import { choice, instant } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { DAY, later } from "@bedside/rules/time";
import { ADMIN } from "./roles.js";
import { organisationScope } from "./scopes.js";

const DEFAULT_DAYS = 30;
const MAX_DAYS = 366;

const reportQuery = z.object({
  from: instant.optional(),
  to: instant.optional(),
  format: choice(["json", "csv"]).default("json"),
});

const periodOf = ({ query, now }) => {
  const to = new Date(query.to ?? now);
  const from = new Date(query.from ?? later(to, -DEFAULT_DAYS * DAY));
  if (from > to || to - from > MAX_DAYS * DAY) {
    throw Refusal.ofField("from", `Must be 0 to ${MAX_DAYS} days before "to".`);
  }
  return { from, to };
};

/**
 * `GET /reports/<name>` as JSON or CSV. `columns` maps each row's keys to their headings;
 * `run(context, {from, to})` returns `{rows}` and anything else that the screen needs.
 */
export const reportRoute = ({ name, summary, columns, run }) => ({
  method: "GET",
  url: `/reports/${name}`,
  summary,
  roles: ADMIN,
  scope: organisationScope,
  query: reportQuery,
  handler: async (context) => {
    const period = periodOf(context);
    const report = await run(context, period);
    if (context.query.format === "json") {
      return { ...period, columns, ...report };
    }
    context.reply
      .type("text/csv; charset=utf-8")
      .header("content-disposition", `attachment; filename="${name}.csv"`);
    return stringify(report.rows, {
      columns,
      header: true,
      bom: true,
      escape_formulas: true,
    });
  },
});
