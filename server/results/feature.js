import { sql } from "kysely";
import { z } from "zod";
import { choice, id, reasonForm } from "@bedside/rules/forms/fields";
import { reportForm, resultForm } from "@bedside/rules/forms/result";
import { RESULT_FLAGS } from "@bedside/rules/resultFlags";
import { pageOf, pageQuery, readPage, wholeList } from "../db/paging.js";
import { ADMIN, ALL_STAFF } from "../http/roles.js";
import { organisationScope, patientInBody, patientOf } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";
import { recentResults, resultDetail, resultRows } from "./resultDetail.js";
import { recordResults, withdrawResult } from "./results.js";
import { resultInPath } from "./resultScope.js";

const resultShape = recordShape({
  patientId: idShape,
  orderId: idShape.nullable(),
  name: z.string(),
  value: z.string(),
  unit: z.string(),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  flag: z.enum(RESULT_FLAGS).nullable(),
  critical: z.boolean(),
  status: z.enum(["current", "superseded", "withdrawn"]),
  correctsId: idShape.nullable(),
  resultedAt: timeShape,
});

const enterResult = {
  method: "POST",
  url: "/results",
  summary: "Enter or correct a result, and alert the patient's unit",
  roles: ADMIN,
  scope: patientInBody,
  body: resultForm,
  answer: resultShape,
  status: 201,
  handler: async (write) =>
    (await recordResults(write, write.patient, [write.body]))[0],
};

const enterReport = {
  method: "POST",
  url: "/results/report",
  summary: "Enter several results as one report, which sounds once",
  roles: ADMIN,
  scope: patientInBody,
  body: reportForm,
  answer: pageOf(resultShape),
  status: 201,
  handler: async (write) => {
    const { orderId, results } = write.body;
    const report = results.map((result) => ({ ...result, orderId }));
    return wholeList(await recordResults(write, write.patient, report));
  },
};

const withdraw = {
  method: "POST",
  url: "/results/:id/withdraw",
  summary: "Withdraw a result, and tell everyone who was alerted",
  roles: ADMIN,
  scope: patientOf("results"),
  body: reasonForm,
  answer: resultShape,
  handler: (write) =>
    withdrawResult(write, write.patient, write.params, write.body.reason),
};

const listResults = {
  method: "GET",
  url: "/results",
  summary: "The organisation's results, newest first",
  roles: ADMIN,
  scope: organisationScope,
  query: pageQuery.extend({
    patientId: id.optional(),
    only: choice(["unclosed"]).optional(),
  }),
  answer: pageOf(resultShape),
  handler: (context) => {
    const { patientId, only } = context.query;
    const rows = resultRows(context)
      .innerJoin("patients", "patients.id", "results.patientId")
      .select(["patients.name as patientName", "patients.bed"])
      .$if(Boolean(patientId), (query) =>
        query.where("results.patientId", "=", patientId),
      )
      .$if(Boolean(only), (query) =>
        query.where(sql`loop.status in ('open', 'owned')`),
      );
    return readPage(rows, context.query, {
      table: "results",
      descending: true,
    });
  },
};

const readResult = {
  method: "GET",
  url: "/results/:resultId",
  summary:
    "A result with its patient, earlier values, report, the doses that depend on it, and its loop",
  roles: ALL_STAFF,
  scope: resultInPath,
  auditRead: "result.open",
  answer: resultShape,
  handler: (context) => resultDetail(context, context.params.resultId),
};

export default {
  routes: [enterResult, enterReport, withdraw, listResults, readResult],
  chart: async (context) => ({ results: await recentResults(context) }),
};
