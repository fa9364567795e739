import { sql } from "kysely";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { fallbackContactIds } from "../criticalResults/plan.js";
import { ownRows } from "../db/rows.js";
import { adminIds, unitStaffIds } from "../users/staff.js";
import { missingText } from "./heldMessages.js";

const isNewKindOfHold = async (write, { id, cause }) =>
  !(await ownRows(write, "feedMessages")
    .select("id")
    .where(sql`status = 'held' and cause = ${cause} and id <> ${id}`)
    .limit(1)
    .executeTakeFirst());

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
