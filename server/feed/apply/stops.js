import { sql } from "kysely";
import { isOpenOrder } from "@bedside/rules/orderLifecycle";
import { cancelOrder, openOrdersOf } from "../../orders/orders.js";
import {
  historyOf,
  isOvertaken,
  logOrderEvent,
  placings,
  strikeFromHeld,
  termsOf,
} from "./orderHistory.js";

const cancelPlaced = async (write, patient, entries, reason) => {
  for (const { orderId, status } of entries) {
    if (!isOpenOrder(status)) continue;
    await cancelOrder(write, patient, { id: orderId, status }, reason);
  }
};

const enteredByHand = sql`orders."orderedBy" is not null and not exists (
  select from "feedOrders" said
  where said."patientId" = orders."patientId" and said."orderId" = orders.id)`;

const hasOpenOrder = async (write, patient, { kind }, { byHand }) =>
  Boolean(
    await openOrdersOf(write, patient)
      .where(sql`kind = any(${kind === "other" ? ["med", "lab"] : [kind]})`)
      .$if(byHand, (query) => query.where(enteredByHand))
      .executeTakeFirst(),
  );

/** Stops an order. Returns false if it may live on under a number that we do not know. */
export const stopOrder = async (write, message, patient, order) => {
  const history = (await historyOf(write, patient, order)).filter(
    ({ messageId }) => messageId <= message.id,
  );
  await cancelPlaced(
    write,
    patient,
    placings(history),
    "Stopped in the hospital's record",
  );
  await logOrderEvent(write, message, patient, order, { event: "stopped" });
  const wasHeld = await strikeFromHeld(write, message, order);
  const last = history.findLast(({ event }) => event !== "stopped");
  if (last?.event === "placed") return true;
  // An order that was held may since have been entered by hand.
  const byHand = wasHeld || Boolean(last);
  return !(await hasOpenOrder(write, patient, order, { byHand }));
};

/** Once an order has changed, its old terms are wrong, whether or not we can use the new. */
export const stopOldTerms = async (write, message, patient, order) => {
  const history = await historyOf(write, patient, order);
  const last = history.at(-1);
  if (isOvertaken(history, message) || last?.event === "stopped") return;
  if (last?.event === "placed" && !order.restates) return;
  await strikeFromHeld(write, message, order);
  if (last?.terms === termsOf(order)) return;
  await cancelPlaced(
    write,
    patient,
    placings(history),
    "Changed in the hospital's record",
  );
  await logOrderEvent(write, message, patient, order, { event: "changed" });
};
