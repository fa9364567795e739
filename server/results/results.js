import { sql } from "kysely";
import { isUnclosed } from "@bedside/rules/escalation";
import { Refusal } from "@bedside/rules/refusals";
import { resultFlag, resultText } from "@bedside/rules/resultFlags";
import { alertsAbout, raiseAlerts, userIdsOf } from "../alerts/raiseAlerts.js";
import { changedFields } from "../audit/changedFields.js";
import {
  findLoop,
  openLoop,
  resultsChanged,
  saveLoop,
  withdrawLoop,
} from "../criticalResults/loops.js";
import { escalationPlan } from "../criticalResults/plan.js";
import { json, newId, ownRows, requireRow, updateRow } from "../db/rows.js";
import { unitStaffIds } from "../users/staff.js";

const NAMES_IN_ALERT = 3;

const requirePatientsRow = async (write, patient, table, id, field) => {
  const row = await requireRow(write, table, id, field);
  if (row.patientId === patient.id) return row;
  throw Refusal.ofField(field, "This belongs to another patient.");
};

const requireCurrent = ({ status }) => {
  if (status === "withdrawn") {
    throw new Refusal("state", "This result has been withdrawn.");
  }
  if (status === "superseded") {
    const message = "This result has been corrected. Use the correction.";
    throw new Refusal("superseded", message);
  }
};

/** A report's ordinary results share one alert, which points at only one of them. */
const alertedIds = async (write, { patientId, reportId }) => {
  const report = await ownRows(write, "results")
    .select("id")
    .where("patientId", "=", patientId)
    .where("reportId", "=", reportId)
    .execute();
  return userIdsOf(
    await alertsAbout(
      write,
      report.map(({ id }) => id),
    ),
  );
};

/** Retires the result that a correction replaces. */
const supersede = async (write, patient, id) => {
  const old = await requirePatientsRow(
    write,
    patient,
    "results",
    id,
    "correctsId",
  );
  requireCurrent(old);
  await updateRow(write, "results", id, { status: "superseded" });
  write.audit("result.supersede", "Result", old);
  const loop = await findLoop(write, id);
  const unclosed = Boolean(loop) && isUnclosed(loop);
  if (unclosed) await withdrawLoop(write, patient, loop, ["corrected"]);
  else if (loop) await saveLoop(write, patient, loop, ["corrected"]);
  return {
    ...old,
    // Someone may have acted on a critical value, or may still have to.
    needsOwner: old.critical || unclosed,
    alertedIds: loop ? userIdsOf(await alertsAbout(write, [id])) : [],
  };
};

const toRow = (write, patient, fields, old) => ({
  id: newId(),
  orgId: write.orgId,
  patientId: patient.id,
  orderId: fields.orderId ?? old?.orderId,
  name: fields.name,
  value: fields.value,
  unit: fields.unit ?? "",
  refLow: fields.refLow,
  refHigh: fields.refHigh,
  rangeText: fields.rangeText,
  notes: fields.notes,
  flag: resultFlag(fields),
  critical: Boolean(fields.critical),
  status: "current",
  correctsId: old?.id,
  // A correction keeps its place in the trend, and does not pass for a newer sample.
  resultedAt: fields.resultedAt ?? old?.resultedAt ?? write.now,
  enteredAt: write.now,
  enteredBy: write.user?.id,
});

const announcement = ({ row, old }) =>
  old
    ? `Corrected: ${resultText(row)} (was ${old.value})`
    : `${row.critical ? "Critical" : "New"} result: ${resultText(row)}`;

const reportAnnouncement = (entries) => {
  if (entries.length === 1) return announcement(entries[0]);
  const names = entries.slice(0, NAMES_IN_ALERT).map(({ row }) => row.name);
  const more = entries.length - names.length;
  const adjective = entries.some(({ old }) => old) ? "Corrected" : "New";
  return `${adjective} results: ${names.join(", ")}${more ? ` and ${more} more` : ""}`;
};

const needsOwner = ({ row, old }) => row.critical || old?.needsOwner;

const announce = async (write, patient, entries) => {
  const plan = await escalationPlan(write, patient.unitId);
  const criticals = entries.filter(needsOwner);
  for (const entry of criticals) {
    await openLoop(write, patient, plan, {
      id: entry.row.id,
      text: announcement(entry),
      alsoIds: entry.old?.alertedIds ?? [],
    });
  }
  const ordinary = entries.filter((entry) => !needsOwner(entry));
  if (ordinary.length === 0) return;
  await raiseAlerts(write, plan.people[0], {
    kind: "result",
    opens: "result",
    patientId: patient.id,
    refId: ordinary[0].row.id,
    text: reportAnnouncement(ordinary),
    // A report sounds once.
    silent: criticals.length > 0,
  });
};

/**
 * Records one report for a locked patient, discharged or not, and alerts people in the same
 * write. Each result has the API's fields, and may have `resultedAt`, `rangeText`, `notes`
 * and the laboratory's `flag`. Returns the stored results in the order given.
 */
export const recordResults = async (write, patient, results) => {
  if (results.length === 0) return [];
  for (const orderId of new Set(results.map((fields) => fields.orderId))) {
    if (orderId) {
      await requirePatientsRow(write, patient, "orders", orderId, "orderId");
    }
  }
  const entries = [];
  for (const fields of results) {
    const old = fields.correctsId
      ? await supersede(write, patient, fields.correctsId)
      : null;
    entries.push({ row: toRow(write, patient, fields, old), old });
  }
  const reportId = entries[0].row.id;
  const report = entries.map(({ row }) => ({ ...row, reportId }));
  const { rows } = await sql`
    insert into results
    select * from jsonb_populate_recordset(null::results, ${json(report)})
    returning *
  `.execute(write.db);
  for (const result of rows) write.audit("result.record", "Result", result);
  await announce(write, patient, entries);
  resultsChanged(write, patient);
  return rows;
};

/** Updates the notes or range of a value that stands, as when a final repeats a preliminary. */
export const restateResult = async (write, patient, { id }, changes) => {
  const before = await requirePatientsRow(write, patient, "results", id, "id");
  requireCurrent(before);
  const result = await updateRow(write, "results", id, {
    ...changes,
    flag: resultFlag({ ...before, ...changes }),
  });
  write.audit(
    "result.restate",
    "Result",
    result,
    changedFields(before, result),
  );
  resultsChanged(write, patient);
  return result;
};

/** Strikes a result through, stops its escalation, and tells everyone who was alerted. */
export const withdrawResult = async (write, patient, { id }, reason) => {
  requireCurrent(await requirePatientsRow(write, patient, "results", id, "id"));
  const result = await updateRow(write, "results", id, {
    status: "withdrawn",
    withdrawnAt: write.now,
    withdrawnReason: reason,
  });
  write.audit("result.withdraw", "Result", result, { reason });
  const loop = await findLoop(write, id);
  if (loop) await withdrawLoop(write, patient, loop, ["withdrawn", { reason }]);
  const userIds = [
    ...(await alertedIds(write, result)),
    ...(await unitStaffIds(write, patient.unitId, "clinician")),
  ];
  await raiseAlerts(write, userIds, {
    kind: "result",
    opens: "result",
    patientId: patient.id,
    refId: id,
    text: `Withdrawn: ${resultText(result)}. Do not act on it.`,
    urgent: Boolean(loop),
  });
  resultsChanged(write, patient);
  return result;
};
