import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { MAR_HORIZON, doseTime, doseTimes } from "@bedside/rules/schedule";
import { HOUR, later, ms } from "@bedside/rules/time";
import { insertRow, newId, requireRow, updateRow } from "../db/rows.js";

const MAX_PAST_DOSES = 2000;
// Doses are stored further ahead than they are shown, so a late timer leaves no gap.
const STORED_AHEAD = MAR_HORIZON + 12 * HOUR;
const TOP_UP_AHEAD = MAR_HORIZON + HOUR;

const nextTopUp = (medOrder, dosesScheduled, now) => {
  const next = doseTime(medOrder, dosesScheduled);
  if (next) return later(next, -TOP_UP_AHEAD);
  return medOrder.endAt && ms(medOrder.endAt) >= now
    ? later(medOrder.endAt, 1)
    : null;
};

/** Stores the doses that an order is missing, from its start and however long ago that was. */
export const scheduleDoses = async (write, medOrder) => {
  const times = doseTimes(medOrder, {
    from: medOrder.dosesScheduled,
    // The first dose is stored at once, so that the MAR can show it.
    until: Math.max(later(write.now, STORED_AHEAD), medOrder.startAt),
    limit: MAX_PAST_DOSES,
  });
  await sql`
    insert into doses (id, "scheduledAt", "orgId", "medOrderId", "patientId")
    select unnest(${times.map(() => newId())}::uuid[]),
           unnest(${times.map((time) => time.toISOString())}::timestamptz[]),
           ${write.orgId}, ${medOrder.id}, ${medOrder.patientId}
  `.execute(write.db);
  const dosesScheduled = medOrder.dosesScheduled + times.length;
  return updateRow(write, "medOrders", medOrder.id, {
    dosesScheduled,
    topUpAt: nextTopUp(medOrder, dosesScheduled, write.now),
  });
};

export const createMedOrder = async (write, patient, order, fields) => {
  await requireRow(
    write,
    "medications",
    fields.medicationId,
    "medOrder.medicationId",
  );
  const oneTooMany = doseTime(fields, MAX_PAST_DOSES);
  if (oneTooMany && oneTooMany <= write.now) {
    throw Refusal.ofField(
      "medOrder.startAt",
      `Is so long ago that over ${MAX_PAST_DOSES} doses would be overdue.`,
    );
  }
  const medOrder = await insertRow(write, "medOrders", {
    ...fields,
    orderId: order.id,
    patientId: patient.id,
  });
  return scheduleDoses(write, medOrder);
};
