import { sql } from "kysely";
import { EDIT_WINDOW, editFailures } from "@bedside/rules/entryEdits";
import { readEntryValues } from "@bedside/rules/entryValues";
import { Refusal, failure, refuseFailures } from "@bedside/rules/refusals";
import { DAY, MINUTE, later } from "@bedside/rules/time";
import { insertRow, json, ownRows, requireRow } from "../db/rows.js";
import { latestIntervention, startIntervention } from "./interventions.js";

const CLOCK_SKEW = MINUTE;
const MAX_DRAFT_DAYS = 30;

export const entryRows = (context) =>
  ownRows(context, "entries")
    .innerJoin("users", "users.id", "entries.enteredBy")
    .selectAll("entries")
    .select([
      "users.displayName as enteredByName",
      sql`exists (select from entries edit where edit."editedFrom" = entries.id)`.as(
        "superseded",
      ),
    ]);

/** When the clinician wrote it: earlier than now for a draft, and never later. */
const timeWritten = ({ now, body }) => {
  const writtenAt = new Date(body.writtenAt ?? now);
  if (writtenAt - now > CLOCK_SKEW) {
    throw Refusal.ofField("writtenAt", "Cannot be in the future.");
  }
  if (now - writtenAt > MAX_DRAFT_DAYS * DAY) {
    throw Refusal.ofField(
      "writtenAt",
      `Cannot be more than ${MAX_DRAFT_DAYS} days ago.`,
    );
  }
  return writtenAt < now ? writtenAt : now;
};

/** What the entries of one request share. Answers to an older form may mean something else now. */
export const entrySource = async (write) => {
  const { templateId, templateVersion } = write.body;
  const template = await requireRow(
    write,
    "templates",
    templateId,
    "templateId",
  );
  if ((templateVersion ?? template.version) !== template.version) {
    throw new Refusal(
      "stale",
      "This form was changed while you were filling it in. Check your answers, then save again.",
    );
  }
  return { template, writtenAt: timeWritten(write) };
};

const appendEntry = async (write, patient, action, columns) => {
  const entry = await insertRow(write, "entries", {
    ...columns,
    fields: json(columns.fields),
    values: json(columns.values),
    patientId: patient.id,
    enteredBy: write.user.id,
    enteredAt: write.now,
  });
  const { batchId, editedFrom } = entry;
  write.audit(
    action,
    "DocEntry",
    { ...entry, unitId: patient.unitId },
    { batchId, editedFrom },
  );
  write.changed("documentation", patient.unitId);
  return entry;
};

/** A draft still counts if it was written before its intervention or the stay ended. */
const endedBy = (endedAt, writtenAt) =>
  Boolean(endedAt) && endedAt <= writtenAt;

/** Documents for a locked patient. Every check comes before the first change, for a batch's sake. */
export const recordEntry = async (
  write,
  patient,
  { template, writtenAt, batchId },
  { values: typed, start },
) => {
  const { values, failure: valuesFailure } = readEntryValues(
    template.fields,
    typed,
  );
  const latest = await latestIntervention(write, patient, template);
  const active = latest && !endedBy(latest.discontinuedAt, writtenAt);
  const mayStart = start || (!latest && template.kind === "assessment");
  refuseFailures(
    [
      valuesFailure,
      !active &&
        !mayStart &&
        failure(
          "not-active",
          `${template.name} is not active for this patient.`,
        ),
      endedBy(patient.dischargedAt, writtenAt) && failure("discharged"),
    ].filter(Boolean),
  );
  const intervention = active
    ? latest
    : await startIntervention(write, patient, template);
  return appendEntry(write, patient, "entry.record", {
    templateId: template.id,
    interventionId: intervention.id,
    templateName: template.name,
    fields: template.fields,
    values,
    batchId,
    writtenAt,
    chartedAt: writtenAt,
    editableUntil: later(write.now, EDIT_WINDOW),
  });
};

const INHERITED = [
  "templateId",
  "interventionId",
  "templateName",
  "fields",
  "chartedAt",
  "editableUntil",
];

/** The window is judged by the server's clock, whatever `writtenAt` says. */
export const editEntry = async (write, patient, entryId) => {
  const original = await entryRows(write)
    .where("entries.id", "=", entryId)
    .executeTakeFirstOrThrow();
  const { values, failure: valuesFailure } = readEntryValues(
    original.fields,
    write.body.values,
  );
  refuseFailures(
    [...editFailures(original, write.user.id, write.now), valuesFailure].filter(
      Boolean,
    ),
  );
  return appendEntry(write, patient, "entry.edit", {
    ...Object.fromEntries(INHERITED.map((name) => [name, original[name]])),
    values,
    writtenAt: timeWritten(write),
    editedFrom: original.id,
  });
};
