import { sql } from "kysely";
import { z } from "zod";
import {
  batchForm,
  entryEditForm,
  entryForm,
  interventionForm,
} from "@bedside/rules/forms/entry";
import { id } from "@bedside/rules/forms/fields";
import { pageOf, pageQuery, readPage, wholeList } from "../db/paging.js";
import { isAnyOf, ownRows, requireRow } from "../db/rows.js";
import { refusalShape } from "../http/refusalReplies.js";
import { CHART_READERS, CLINICIAN } from "../http/roles.js";
import {
  eachPatientScope,
  patientInPath,
  patientOf,
  unitsScope,
} from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";
import { recordBatch } from "./batch.js";
import { editEntry, entryRows, entrySource, recordEntry } from "./entries.js";
import {
  activeInterventions,
  discontinueIntervention,
  endEarlierStay,
  latestIntervention,
  startIntervention,
} from "./interventions.js";

const interventionShape = recordShape({
  patientId: idShape,
  templateId: idShape,
  status: z.enum(["active", "discontinued"]),
  startedBy: idShape,
  startedAt: timeShape,
});

const entryShape = recordShape({
  patientId: idShape,
  templateId: idShape,
  interventionId: idShape,
  values: z.record(z.string(), z.union([z.number(), z.string(), z.boolean()])),
  batchId: idShape.nullable(),
  enteredBy: idShape,
  enteredAt: timeShape,
  writtenAt: timeShape,
  editedFrom: idShape.nullable(),
});

const start = {
  method: "POST",
  url: "/patients/:id/interventions",
  summary:
    "Start an intervention or assessment. If it is active already, answers that one",
  roles: CLINICIAN,
  scope: patientInPath,
  body: interventionForm,
  status: 201,
  answer: interventionShape,
  handler: async (write) => {
    const { patient, body } = write;
    const template = await requireRow(
      write,
      "templates",
      body.templateId,
      "templateId",
    );
    const latest = await latestIntervention(write, patient, template);
    return latest?.status === "active"
      ? latest
      : startIntervention(write, patient, template);
  },
};

const discontinue = {
  method: "POST",
  url: "/interventions/:id/discontinue",
  summary: "Discontinue an intervention or assessment",
  roles: CLINICIAN,
  scope: patientOf("interventions"),
  answer: interventionShape,
  handler: async (write) =>
    discontinueIntervention(
      write,
      write.patient,
      await requireRow(write, "interventions", write.params.id),
    ),
};

const listForPatient = {
  method: "GET",
  url: "/patients/:id/interventions",
  summary:
    "A patient's interventions and assessments, each with its template and last entry",
  roles: CHART_READERS,
  scope: patientInPath,
  auditRead: "documentation.open",
  answer: pageOf(
    interventionShape.extend({ lastEntry: entryShape.nullable() }),
  ),
  handler: async (context) => {
    const lastEntry = entryRows(context)
      .whereRef("entries.interventionId", "=", "interventions.id")
      .orderBy("entries.chartedAt", "desc")
      .orderBy("entries.id", "desc")
      .limit(1);
    const interventions = await ownRows(context, "interventions")
      .innerJoin("templates", "templates.id", "interventions.templateId")
      .selectAll("interventions")
      .select([
        sql`to_json(templates)`.as("template"),
        sql`(select to_json(entry) from ${lastEntry} entry)`.as("lastEntry"),
      ])
      .where("interventions.patientId", "=", context.patient.id)
      .orderBy("templates.name")
      .orderBy("interventions.id", "desc")
      .execute();
    return wholeList(interventions);
  },
};

const listActive = {
  method: "GET",
  url: "/interventions",
  summary:
    "Which templates are active for the admitted patients of the caller's units",
  roles: CLINICIAN,
  scope: unitsScope,
  answer: pageOf(z.object({ patientId: idShape, templateId: idShape })),
  handler: async (context) => {
    const admitted = ownRows(context, "patients")
      .select("id")
      .where(isAnyOf("unitId", context.unitIds))
      .where(sql`patients.status = 'admitted'`);
    return wholeList(
      await activeInterventions(context)
        .select(["patientId", "templateId"])
        .where("patientId", "in", admitted)
        .execute(),
    );
  },
};

const listEntries = {
  method: "GET",
  url: "/patients/:id/entries",
  summary:
    "A patient's entries, newest first, with each edit above what it superseded",
  roles: CHART_READERS,
  scope: patientInPath,
  auditRead: "documentation.open",
  query: pageQuery.extend({ interventionId: id.optional() }),
  answer: pageOf(entryShape.extend({ superseded: z.boolean() })),
  handler: (context) => {
    const { patient, query } = context;
    const rows = entryRows(context)
      .where("entries.patientId", "=", patient.id)
      .$if(Boolean(query.interventionId), (all) =>
        all.where("entries.interventionId", "=", query.interventionId),
      );
    return readPage(rows, query, {
      table: "entries",
      by: ["chartedAt"],
      descending: true,
    });
  },
};

const record = {
  method: "POST",
  url: "/patients/:id/entries",
  summary: "Document an intervention or assessment",
  roles: CLINICIAN,
  scope: patientInPath,
  body: entryForm,
  status: 201,
  answer: entryShape,
  handler: async (write) =>
    recordEntry(write, write.patient, await entrySource(write), write.body),
};

const edit = {
  method: "POST",
  url: "/entries/:id/edit",
  summary: "Supersede one's own entry, within 24 hours of the original",
  roles: CLINICIAN,
  scope: patientOf("entries"),
  body: entryEditForm,
  status: 201,
  answer: entryShape,
  handler: (write) => editEntry(write, write.patient, write.params.id),
};

const batch = {
  method: "POST",
  url: "/entries/batch",
  summary:
    "Document for up to 20 patients. `start` starts the intervention where it is not active",
  roles: CLINICIAN,
  scope: eachPatientScope,
  body: batchForm,
  answer: z.object({
    batchId: idShape,
    items: z.array(
      z.object({
        patientId: idShape,
        entry: entryShape.optional(),
        refusal: refusalShape.optional(),
      }),
    ),
  }),
  handler: recordBatch,
};

export default {
  routes: [
    start,
    discontinue,
    listForPatient,
    listActive,
    listEntries,
    record,
    edit,
    batch,
  ],
  reactions: { patientChanged: endEarlierStay },
};
