import { createHash } from "node:crypto";
import { sql } from "kysely";
import { NAME_LENGTH } from "@bedside/rules/forms/fields";
import { ms } from "@bedside/rules/time";
import { json, newId, ownRows, sendAhead } from "../../db/rows.js";
import {
  recordResults,
  restateResult,
  withdrawResult,
} from "../../results/results.js";
import { criticalValuesIn, readRange, reportsIn } from "../hl7/observations.js";
import { named } from "../hl7/segment.js";
import { readInstant } from "../hl7/time.js";
import { Hold, unknownPatient } from "./Hold.js";
import { clip } from "./clip.js";
import { historyOf, placings } from "./orderHistory.js";
import { tally } from "./tally.js";

const MAX_TEXT = 50_000;

/** A report that the laboratory cancelled must not look as if it were still to come. */
const observationsOf = (report) =>
  report.cancelled && report.observations.length === 0
    ? [
        {
          code: report.code,
          name: report.name,
          value: "Not performed",
          unit: "",
          refText: "",
          critical: false,
          preliminary: false,
          notes: [],
        },
      ]
    : report.observations;

/** Without an order number only the time ties messages together, and without that, nothing. */
const keyOf = (message, report, { code, subId, observedAt }) => {
  const { filler, placer } = report.numbers;
  const order = filler ?? placer ?? (observedAt || message.id);
  const parts = JSON.stringify([
    order,
    report.code,
    report.parent,
    code,
    subId,
  ]);
  return createHash("sha256").update(parts).digest("base64url");
};

const linkedOrderId = async (write, patient, { numbers, code }) => {
  const placed = placings(
    await historyOf(write, patient, { ...numbers, testCodes: [] }),
  );
  const ofTest = placed.findLast(({ testCodes }) =>
    testCodes.includes(code.toLowerCase()),
  );
  return (ofTest ?? placed.at(-1))?.orderId;
};

const entriesIn = async (write, message, patient) => {
  const timeOf = (text = "") => readInstant(text, write.organisation.timeZone);
  const entries = [];
  for (const report of reportsIn(message.segments)) {
    const orderId = await linkedOrderId(write, patient, report);
    for (const observation of observationsOf(report)) {
      const { name, value, unit, refText, flag, critical, preliminary } =
        observation;
      const observedAt = timeOf(observation.observedAt);
      const resultedAt = observedAt ?? timeOf(report.reportedAt);
      const notes = [
        preliminary && "Preliminary",
        ...observation.notes,
        ...report.notes,
      ];
      entries.push({
        ...observation,
        key: keyOf(message, report, observation),
        observedAt,
        fields: {
          ...{ orderId, flag, critical, ...readRange(refText) },
          name: clip(name, NAME_LENGTH),
          value: clip(value.trim(), MAX_TEXT),
          unit: clip(unit),
          rangeText: clip(refText) || null,
          notes: clip(notes.filter(Boolean).join("\n"), MAX_TEXT) || null,
          // A sender's fast clock must not make this outrank results that follow it.
          resultedAt:
            resultedAt && (resultedAt < write.now ? resultedAt : write.now),
        },
      });
    }
  }
  return entries;
};

const readKnown = async (write, patient, entries) => {
  const { rows } = await sql`
    select known.*, to_jsonb(results) as result
    from "feedResults" known left join results on results.id = known."resultId"
    where known."patientId" = ${patient.id} and key = any(${entries.map(({ key }) => key)})
    order by known.id
  `.execute(write.db);
  return rows;
};

/**
 * Gives each entry the earlier observation that it speaks of, as `prior`. A final value for
 * another time is another sample, as in a glucose curve, even under the same numbers.
 */
const matchPriors = (entries, known) => {
  const free = new Set(known);
  const match = (fits) => {
    for (const entry of entries.filter(({ prior }) => !prior)) {
      const candidates = [...free].filter(({ key }) => key === entry.key);
      entry.prior = candidates.find((row) => fits(entry, row, candidates));
      free.delete(entry.prior);
    }
  };
  match((entry, row) => ms(entry.observedAt) === ms(row.observedAt));
  match(
    (entry, row, candidates) =>
      row === candidates.at(-1) &&
      (entry.corrected ||
        entry.withdrawal ||
        row.preliminary ||
        !entry.observedAt ||
        !row.observedAt),
  );
};

/** The result that a withdrawal means may have been typed in, or sent under another number. */
const requireNothingToWithdraw = async (write, patient, { fields }) => {
  const candidate = await ownRows(write, "results")
    .select("id")
    .where("patientId", "=", patient.id)
    .where(sql`status = 'current' and lower(name) = lower(${fields.name})`)
    .where(sql`("enteredBy" is not null or value = ${fields.value})`)
    .executeTakeFirst();
  if (!candidate) return;
  throw new Hold(
    "stop",
    `It withdraws a result (${fields.name}) whose number we do not have.`,
  );
};

const isSameFinding = (result, fields) =>
  ["value", "unit", "critical"].every(
    (field) => result[field] === fields[field],
  );

/** Decides what one observation does. A new or corrected result is left in `toRecord`. */
const settleEntry = async (write, message, patient, entry) => {
  const { prior, fields } = entry;
  const current = prior?.result?.status === "current" ? prior.result : null;
  if (prior?.messageId > message.id)
    return { outcome: "overtaken by a later message" };
  if (entry.withdrawal) {
    if (current)
      await withdrawResult(write, patient, current, entry.withdrawal);
    else if (prior?.result?.status !== "withdrawn") {
      await requireNothingToWithdraw(write, patient, entry);
    }
    return {
      outcome: current ? "withdrawn" : "withdrawn before it was charted",
      remember: true,
    };
  }
  const confirmsOnly = entry.status === "U" && !fields.value && current;
  if (!fields.value && !confirmsOnly) {
    if (!current || !entry.corrected) return { outcome: "with no value yet" };
    fields.value = "Removed by the laboratory";
  }
  const latePreliminary = current && entry.preliminary && !prior.preliminary;
  if (confirmsOnly) {
    const notes = current.notes?.replace(/^Preliminary\n?/, "") || null;
    await restateResult(write, patient, current, { notes });
    return { outcome: "unchanged", remember: true };
  }
  if (current && isSameFinding(current, fields)) {
    if (latePreliminary) return { outcome: "unchanged" };
    const { notes, rangeText, refLow = null, refHigh = null, flag } = fields;
    const reflagged = flag && flag !== current.flag;
    if (
      notes !== current.notes ||
      rangeText !== current.rangeText ||
      reflagged
    ) {
      await restateResult(write, patient, current, {
        notes,
        rangeText,
        refLow,
        refHigh,
        flag,
      });
    }
    return { outcome: "unchanged", remember: true };
  }
  if (latePreliminary && !fields.critical)
    return { outcome: "overtaken by the final value" };
  // An admin's withdrawal or correction stands until the laboratory says something new.
  if (
    prior?.result?.status === "superseded" &&
    isSameFinding(prior.result, fields)
  ) {
    return { outcome: "unchanged" };
  }
  const kind = current ? "corrected" : "recorded";
  return {
    outcome: fields.critical ? `${kind} as critical` : kind,
    toRecord: { ...fields, correctsId: current?.id },
    remember: true,
  };
};

const remember = (write, message, patient, entries) => {
  const rows = entries.map(
    ({ prior, key, observedAt, preliminary, resultId }) => ({
      id: prior?.id ?? newId(),
      orgId: write.orgId,
      patientId: patient.id,
      messageId: message.id,
      ...{ key, observedAt, preliminary },
      resultId: resultId ?? prior?.resultId,
    }),
  );
  return sendAhead(
    write.db,
    sql`
    insert into "feedResults"
    select * from jsonb_populate_recordset(null::"feedResults", ${json(rows)})
    on conflict (id) do update set ("messageId", "observedAt", preliminary, "resultId")
      = (excluded."messageId", excluded."observedAt", excluded.preliminary, excluded."resultId")
  `,
  );
};

const apply = async (write, message, patient) => {
  if (!patient) throw unknownPatient();
  if (named(message.segments, "OBR").length === 0) {
    throw new Hold(
      "invalid",
      "It has no OBR segment, so nothing in it is a result.",
    );
  }
  const entries = await entriesIn(write, message, patient);
  if (entries.length === 0) {
    if (criticalValuesIn(message.segments).length === 0)
      return "It holds no results";
    throw new Hold(
      "invalid",
      "Its critical value is not under an OBR, so it is not a result.",
    );
  }
  matchPriors(entries, await readKnown(write, patient, entries));
  for (const entry of entries) {
    Object.assign(entry, await settleEntry(write, message, patient, entry));
  }
  const fresh = entries.filter(({ toRecord }) => toRecord);
  const stored = await recordResults(
    write,
    patient,
    fresh.map(({ toRecord }) => toRecord),
  );
  fresh.forEach((entry, at) => (entry.resultId = stored[at].id));
  await remember(
    write,
    message,
    patient,
    entries.filter((entry) => entry.remember),
  );
  return `Results: ${tally(entries.map(({ outcome }) => outcome))}`;
};

export const results = {
  takes: (type) => type === "ORU^R01" || type === "ORU",
  apply,
  missing: ({ segments }) =>
    reportsIn(segments).map(({ name, observations }) => ({
      kind: "result",
      text: `${observations.some(({ withdrawal }) => withdrawal) ? "Withdrawn result" : "Result"}: ${name || observations[0]?.name || "unnamed"}`,
    })),
};
