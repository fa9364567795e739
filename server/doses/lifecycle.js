import { doseTime, hasEnded } from "@bedside/rules/schedule";
import { ownRows, requireRow, updateRow } from "../db/rows.js";
import { advanceOrder, isOpen } from "../orders/orders.js";
import { storedTimer } from "../service/timers.js";
import { appendRecords } from "./doseRecords.js";
import { scheduleDoses } from "./medOrders.js";

const dosesOf = (write, medOrder, status) =>
  ownRows(write, "doses")
    .select(["id", "scheduledAt"])
    .where("medOrderId", "=", medOrder.id)
    .where("status", "=", status);

const hasDose = async (write, medOrder, status) =>
  Boolean(await dosesOf(write, medOrder, status).limit(1).executeTakeFirst());

const isFinished = async (write, medOrder) => {
  if (medOrder.prn) {
    if (hasEnded(medOrder, write.now)) return true;
    return medOrder.frequencyHours === 0 && hasDose(write, medOrder, "given");
  }
  if (doseTime(medOrder, medOrder.dosesScheduled)) return false;
  return !(await hasDose(write, medOrder, "due"));
};

/**
 * Moves an order to where its doses leave it: active once one is given, completed when none is
 * left, and active again if that is undone. `medOrder` carries its order's `status`.
 */
export const settleOrder = async (write, medOrder, { given = false } = {}) => {
  const advance = (order, transition) =>
    advanceOrder(write, write.patient, order, transition);
  const before = { id: medOrder.orderId, status: medOrder.status };
  const order = given ? await advance(before, "start") : before;
  await advance(
    order,
    (await isFinished(write, medOrder)) ? "fulfil" : "reopen",
  );
};

export const withOrderStatus = async (write, medOrder) => {
  const { status } = await requireRow(write, "orders", medOrder.orderId);
  return { ...medOrder, status };
};

export const topUpDoses = storedTimer({
  table: "medOrders",
  column: "topUpAt",
  fire: async (write, row) => {
    if (write.patient.status === "discharged") {
      await updateRow(write, "medOrders", row.id, { topUpAt: null });
      return;
    }
    const medOrder = await scheduleDoses(write, row);
    write.audit("doses.schedule", "MedOrder", medOrder);
    write.changed("patients", write.patient.unitId);
    if (hasEnded(medOrder, write.now)) {
      await settleOrder(write, await withOrderStatus(write, medOrder));
    }
  },
});

/** Takes future doses off the MAR. One that was already due stays on it, as not given. */
export const orderCancelled = async (write, { patient, order }) => {
  if (order.kind !== "med") return;
  const medOrder = await write.db
    .updateTable("medOrders")
    .set({ topUpAt: null })
    .where("orderId", "=", order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await write.db
    .updateTable("doses")
    .set({ status: "cancelled" })
    .where("medOrderId", "=", medOrder.id)
    .where("status", "=", "due")
    .where("scheduledAt", ">", write.now)
    .execute();
  const missed = await dosesOf(write, medOrder, "due").execute();
  await appendRecords(write, patient, missed, "notGiven", {
    kind: "notGiven",
    recordedBy: null,
    reason: "The order was cancelled before this dose was recorded.",
  });
};

/** Undoing a discharge starts the schedules that it stopped. */
export const patientChanged = async (write, { before, patient }) => {
  if (before.status !== "discharged" || patient.status !== "admitted") return;
  await write.db
    .updateTable("medOrders")
    .set({ topUpAt: write.now })
    .from("orders")
    .whereRef("orders.id", "=", "medOrders.orderId")
    .where("medOrders.patientId", "=", patient.id)
    .where(isOpen)
    .execute();
};
