import { sql } from "kysely";
import {
  LEVELS,
  audience,
  ended,
  nextDue,
  opened,
} from "@bedside/rules/escalation";
import { alertsAbout, raiseAlerts } from "../alerts/raiseAlerts.js";
import { json, newId, ownRows } from "../db/rows.js";
import { pushAlerts, settleAlerts } from "../push/publish.js";

const MOVING_COLUMNS =
  "status ownerId level since reachFrom reachBy remindAt escalateAt dueAt".split(
    " ",
  );
const columnsOf = (table) =>
  sql.join(MOVING_COLUMNS.map((name) => sql.id(...table, name)));

export const unclosedLoops = (context) =>
  ownRows(context, "criticalResults")
    .selectAll("criticalResults")
    .where(sql`"criticalResults".status in ('open', 'owned')`)
    .orderBy("criticalResults.id");

export const unclosedLoopsOf = (context, patient) =>
  unclosedLoops(context).where("patientId", "=", patient.id).execute();

export const resultsChanged = (write, { unitId }) => {
  write.changed("patients", unitId);
  write.changed("results", unitId);
};

/** Stores a loop's new state with what happened to it, as `[event, detail]` pairs. */
export const saveLoop = async (write, patient, loop, ...happenings) => {
  const events = happenings.filter(Boolean).map(([event, detail]) => ({
    id: newId(),
    resultId: loop.id,
    event,
    detail,
    userId: write.user?.id,
    at: write.now,
  }));
  await sql`
    with noted as (
      insert into "criticalEvents"
      select * from jsonb_populate_recordset(null::"criticalEvents", ${json(events)})
    )
    insert into "criticalResults"
    select * from jsonb_populate_record(null::"criticalResults", ${json({ ...loop, dueAt: nextDue(loop) })})
    on conflict (id) do update set (${columnsOf([])}) = (${columnsOf(["excluded"])})
  `.execute(write.db);
  const record = { id: loop.id, patientId: patient.id };
  for (const { event, detail } of events) {
    write.audit(`critical.${event}`, "Result", record, detail);
  }
  if (events.length > 0) resultsChanged(write, patient);
};

export const escalation = (loop, reason) => [
  "escalated",
  { to: LEVELS[loop.level], reason },
];

/** Sounds these people's phones, giving an alert to those not among `alerts` yet. */
export const ring = async (write, loop, userIds, alerts) => {
  const wanted = new Set(userIds);
  const again = alerts.filter(({ userId }) => wanted.delete(userId));
  pushAlerts(write, again, { kind: "critical" });
  await raiseAlerts(write, [...wanted], {
    kind: "critical",
    opens: "criticalResult",
    patientId: loop.patientId,
    refId: loop.id,
    text: loop.text,
  });
};

/** Stores a loop that needs no more noise, and quiets the phones. Returns its alerts. */
export const settleLoop = async (write, patient, loop, happening) => {
  await saveLoop(write, patient, loop, happening);
  const alerts = await alertsAbout(write, [loop.id]);
  settleAlerts(write, alerts);
  return alerts;
};

/** Starts the loop for a result. `alsoIds` are people to alert besides the plan's. */
export const openLoop = async (write, patient, plan, { id, text, alsoIds }) => {
  const loop = opened(
    {
      id,
      text,
      orgId: write.orgId,
      patientId: patient.id,
      unitId: patient.unitId,
      raisedAt: write.now,
    },
    plan,
    write.now,
  );
  await saveLoop(
    write,
    patient,
    loop,
    ["sent"],
    loop.level > 0 && escalation(loop, "no-clinician"),
  );
  await ring(write, loop, [...audience(loop, plan), ...alsoIds], []);
};

export const findLoop = (context, id) =>
  ownRows(context, "criticalResults")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();

export const withdrawLoop = (write, patient, loop, happening) =>
  settleLoop(write, patient, ended(loop, "withdrawn"), happening);
