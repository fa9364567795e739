import { sql } from "kysely";
import { isOpenOrder, statusAfter } from "@bedside/rules/orderLifecycle";
import { Refusal } from "@bedside/rules/refusals";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { insertRow, ownRows, updateRow } from "../db/rows.js";
import { createMedOrder } from "../doses/medOrders.js";
import { createSpecimenOrder } from "../specimens/specimenOrders.js";
import { unitStaffIds } from "../users/staff.js";

const ANNOUNCEMENTS = {
  med: { kind: "med", opens: "mar", noun: "medication" },
  lab: { kind: "order", opens: "summary", noun: "lab order" },
  nursing: { kind: "order", opens: "summary", noun: "order" },
  task: { kind: "task", opens: "summary", noun: "task" },
};

export const isOpen = sql`orders.status in ('new', 'acknowledged', 'active')`;

const announce = async (write, patient, order) => {
  const { kind, opens, noun } = ANNOUNCEMENTS[order.kind];
  await raiseAlerts(
    write,
    await unitStaffIds(write, patient.unitId, "clinician"),
    {
      kind,
      opens,
      patientId: patient.id,
      refId: order.id,
      text: `New ${noun}: ${order.text}`,
    },
  );
};

/** Places an order, as parsed by `orderForm`, for a locked patient. */
export const placeOrder = async (write, patient, fields) => {
  if (patient.status === "discharged") throw new Refusal("discharged");
  const order = await insertRow(write, "orders", {
    patientId: patient.id,
    kind: fields.kind,
    text: fields.text,
    replacesId: fields.replacesId,
    orderedAt: write.now,
    orderedBy: write.user?.id,
  });
  write.audit("order.place", "Order", order);
  if (fields.medOrder) {
    order.medOrder = await createMedOrder(
      write,
      patient,
      order,
      fields.medOrder,
    );
  }
  if (fields.specimenOrder) {
    order.specimenOrder = await createSpecimenOrder(
      write,
      patient,
      order,
      fields.specimenOrder,
    );
  }
  await announce(write, patient, order);
  write.changed("patients", patient.unitId);
  return order;
};

/** Applies a transition of `rules/orderLifecycle` where it applies; returns the order either way. */
export const advanceOrder = async (write, patient, order, transition, more) => {
  const status = statusAfter(order.status, transition);
  if (!status) return order;
  const ended = !isOpenOrder(status);
  const advanced = await updateRow(write, "orders", order.id, {
    status,
    endedAt: ended ? write.now : null,
    endedBy: (ended && write.user?.id) || null,
    ...more,
  });
  write.audit(`order.${transition}`, "Order", advanced, more);
  write.changed("patients", patient.unitId);
  return advanced;
};

export const cancelOrder = async (write, patient, order, cancelReason) => {
  if (!isOpenOrder(order.status)) throw new Refusal("order-ended");
  const cancelled = await advanceOrder(write, patient, order, "cancel", {
    cancelReason,
  });
  await write.emit("orderCancelled", { patient, order: cancelled });
  return cancelled;
};

export const openOrdersOf = (context, patient) =>
  ownRows(context, "orders")
    .selectAll()
    .where("patientId", "=", patient.id)
    .where(isOpen)
    .orderBy("id", "desc");

export const cancelOpenOrders = async (write, patient, reason) => {
  for (const order of await openOrdersOf(write, patient).execute()) {
    await cancelOrder(write, patient, order, reason);
  }
};
