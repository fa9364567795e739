import { sql } from "kysely";
import { z } from "zod";
import { id, scan } from "@bedside/rules/forms/fields";
import { patientChanges, patientForm } from "@bedside/rules/forms/records";
import { compareBeds } from "@bedside/rules/names";
import { Refusal } from "@bedside/rules/refusals";
import { scannedText } from "@bedside/rules/scannedText";
import { pageOf, pageQuery, readPage, wholeList } from "../db/paging.js";
import { isAnyOf, ownRows } from "../db/rows.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { ALL_STAFF, CHART_READERS } from "../http/roles.js";
import {
  eachPatientScope,
  patientInPath,
  reachPatient,
  unitsScope,
} from "../http/scopes.js";
import { patientRows } from "./patientRows.js";
import { admitPatient, changePatient, patientShape } from "./patients.js";

const listPatients = {
  method: "GET",
  url: "/patients",
  summary:
    "Admitted patients of a unit or of the caller's units, whole. Without a unit, an admin gets every patient, paged",
  roles: CHART_READERS,
  scope: unitsScope,
  query: pageQuery.extend({ unitId: id.optional() }),
  answer: pageOf(
    patientShape.extend({
      dueCount: z.int(),
      overdueCount: z.int(),
      hasCritical: z.boolean(),
    }),
  ),
  handler: async (context) => {
    const rows = patientRows(context);
    if (!context.unitIds) {
      return readPage(rows, context.query, { table: "patients" });
    }
    const patients = await rows
      .where(isAnyOf("patients.unitId", context.unitIds))
      .where(sql`patients.status = 'admitted'`)
      .execute();
    return wholeList(patients.sort(compareBeds));
  },
};

const readChart = {
  method: "GET",
  url: "/patients/:id",
  summary: "A patient, with vitals, problems, open orders and recent results",
  roles: CHART_READERS,
  scope: patientInPath,
  auditRead: "chart.open",
  answer: patientShape,
  handler: async (context) => {
    const sections = await Promise.all(
      context.service.features.map(({ chart }) => chart?.(context)),
    );
    return Object.assign({}, context.patient, ...sections);
  },
};

const findByWristband = {
  method: "POST",
  url: "/patients/by-wristband",
  summary: "The patient who wears a wristband",
  roles: ALL_STAFF,
  scope: eachPatientScope,
  readOnly: true,
  body: z.object({ wristbandCode: scan }),
  handler: async (context) => {
    const found = await ownRows(context, "patients")
      .select("id")
      .where("wristbandCode", "=", scannedText(context.body.wristbandCode))
      .executeTakeFirst();
    if (!found) throw new Refusal("patient", "No patient has this wristband.");
    await reachPatient(context, found.id);
    return found;
  },
};

export default {
  routes: [
    listPatients,
    readChart,
    findByWristband,
    ...recordRoutes({
      path: "/patients",
      table: "patients",
      noun: "patient",
      form: patientForm,
      changes: patientChanges,
      shape: patientShape,
      searchIn: ["name", "mrn", "bed"],
      create: admitPatient,
      change: changePatient,
      omit: ["list", "read"],
    }),
  ],
};
