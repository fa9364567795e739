import { sql } from "kysely";
import { SECOND, later } from "@bedside/rules/time";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { escalationPlan, fallbackContactIds } from "../criticalResults/plan.js";
import { ownRows, updateRow } from "../db/rows.js";
import { pushAlerts, settleAlerts } from "../push/publish.js";
import { storedTimer } from "../service/timers.js";
import { adminIds, unitStaffIds } from "../users/staff.js";
import { missingText, noteHeldChange } from "./heldMessages.js";

const isNewKindOfHold = async (write, { id, cause }) =>
  !(await ownRows(write, "feedMessages")
    .select("id")
    .where(sql`status = 'held' and cause = ${cause} and id <> ${id}`)
    .limit(1)
    .executeTakeFirst());

const remindLater = async (write, { id }) => {
  const { times } = await escalationPlan(write, null);
  const remindAt = later(write.now, times.remindSeconds * SECOND);
  await updateRow(write, "feedMessages", id, { remindAt });
};

/** A held critical value keeps sounding until one of the contacts opens it. */
export const heldCriticalReminder = storedTimer({
  table: "feedMessages",
  column: "remindAt",
  fire: async (write, row) => {
    const alerts = await ownRows(write, "alerts")
      .select(["id", "userId", "read"])
      .where("refId", "=", row.id)
      .where("kind", "=", "critical")
      .execute();
    if (row.status !== "held" || alerts.some(({ read }) => read)) {
      await updateRow(write, "feedMessages", row.id, { remindAt: null });
      return;
    }
    pushAlerts(write, alerts, { kind: "critical" });
    await remindLater(write, row);
  },
});

/** Once a message is applied or dismissed, nobody needs to open its alerts. */
export const clearHoldAlerts = async (write, { id }) => {
  const alerts = await write.db
    .updateTable("alerts")
    .set({ read: true })
    .where("refId", "=", id)
    .where("opens", "=", "feed")
    .returning(["id", "userId"])
    .execute();
  settleAlerts(write, alerts);
  for (const { userId } of alerts) write.changed("alerts", userId);
  noteHeldChange(write);
};

const alertOffice = async (write, row) => {
  const alert = { opens: "feed", refId: row.id, patientId: row.patientId };
  const [first, ...more] = row.criticalValues;
  if (first) {
    const others = more.length > 0 ? ` and ${more.length} more` : "";
    await raiseAlerts(write, await fallbackContactIds(write), {
      ...alert,
      kind: "critical",
      text: `Critical result on no chart: ${first}${others}`,
    });
    await remindLater(write, row);
  } else if (await isNewKindOfHold(write, row)) {
    // One wrong setting can hold thousands, so admins hear of each cause once.
    await raiseAlerts(write, await adminIds(write), {
      ...alert,
      kind: "task",
      text: `A message from the hospital's record is held. ${row.problem}`,
    });
  }
};

const alertUnit = async (write, row, patient) => {
  const aboutDrugs = row.missing.some(({ kind }) => kind === "med");
  await raiseAlerts(
    write,
    await unitStaffIds(write, patient.unitId, "clinician"),
    {
      kind: "task",
      opens: aboutDrugs ? "mar" : "summary",
      patientId: patient.id,
      refId: row.id,
      text: `Not on the chart. ${missingText(row, patient).slice(0, 3).join(". ")}`,
      urgent: true,
    },
  );
};

/** `holder` is our patient with the message's MRN, if there is one. */
export const announceHold = async (write, message, row, holder) => {
  if (!message.replayed) await alertOffice(write, row);
  const unitIsNew = !message.replayed || (row.patientId && !message.patientId);
  if (holder && unitIsNew && row.missing.length > 0) {
    await alertUnit(write, row, holder);
  }
};
