import { orderForm } from "@bedside/rules/forms/order";
import { advanceOrder, placeOrder } from "../../orders/orders.js";
import { ordersIn, sameOrder } from "../hl7/orders.js";
import { Hold, parseOrHold, unknownPatient } from "./Hold.js";
import { updatePatient } from "./admissions.js";
import { allergiesAfter, missingAllergies } from "./allergies.js";
import { labOrderFields } from "./labOrder.js";
import { medOrderFields } from "./medOrder.js";
import {
  historyOf,
  isOvertaken,
  logOrderEvent,
  mentionOf,
  placings,
  termsOf,
} from "./orderHistory.js";
import { stopOldTerms, stopOrder } from "./stops.js";
import { tally } from "./tally.js";

const TYPES = /^(ORM(\^O01)?|OML\^O(21|33|35)|RDE(\^O(01|11|25))?)$/;
const REFILL_REQUEST = "RDE^O25";
const NOUNS = { med: "Medication order", lab: "Lab order", other: "Order" };

/** Applies every discontinuation. Returns the orders that it could not be sure of stopping. */
const applyStops = async (write, message, patient) => {
  const unsure = [];
  if (message.type === REFILL_REQUEST) return unsure;
  for (const order of ordersIn(message)) {
    if (order.action === "place")
      await stopOldTerms(write, message, patient, order);
    if (order.action !== "stop") continue;
    if (!(await stopOrder(write, message, patient, order))) unsure.push(order);
  }
  return unsure;
};

const fieldsFor = (write, order, replaced) => {
  if (order.kind === "lab") return labOrderFields(write, order);
  if (order.kind === "med") return medOrderFields(write, order, replaced);
  throw new Hold("invalid", "It is neither a lab order nor a pharmacy order.");
};

const place = async (write, message, patient, order) => {
  const history = await historyOf(write, patient, order);
  const last = history.at(-1);
  if (isOvertaken(history, message)) return "overtaken by a later message";
  if (last?.event === "stopped" && last.messageId !== message.id) {
    if (!order.restates && order.control !== "NW") return "already stopped";
    throw new Hold(
      "state",
      "An order with this number has already been stopped.",
    );
  }
  if (last?.event === "placed") {
    if (last.terms === termsOf(order)) return "already placed";
    throw new Hold(
      "state",
      "An order with this number stands, with other details.",
    );
  }
  const replaced = placings(history);
  if (
    order.kind === "lab" &&
    replaced.some(({ status }) => status === "completed")
  ) {
    return "already collected";
  }
  for (const fields of await fieldsFor(write, order, replaced)) {
    const parsed = parseOrHold(orderForm, { ...fields, patientId: patient.id });
    if (parsed.specimenOrder) parsed.specimenOrder.shareLabel = true;
    const placed = await placeOrder(write, patient, {
      ...parsed,
      replacesId: replaced.at(-1)?.orderId,
    });
    // A test added to a tube that is already drawn needs nothing more.
    if (placed.specimenOrder?.status === "collected") {
      await advanceOrder(write, patient, placed, "fulfil");
    }
    await logOrderEvent(write, message, patient, order, {
      event: "placed",
      orderId: placed.id,
    });
  }
  return replaced.length > 0 ? "changed" : "placed";
};

const outcomeOf = (write, message, patient, order, following) => {
  if (order.action === "unknown") {
    throw new Hold(
      "invalid",
      `The order control code "${order.control}" is not known.`,
    );
  }
  if (order.action === "status") return "status only, with nothing to do";
  const stopped = [order, ...following].some(
    (each) =>
      each.action === "stop" && (each === order || sameOrder(each, order)),
  );
  return stopped ? "stopped" : place(write, message, patient, order);
};

const apply = async (write, message, found) => {
  if (!found) throw unknownPatient();
  const orders = ordersIn(message);
  if (orders.length === 0) throw new Hold("invalid", "It has no ORC segment.");
  if (message.type === REFILL_REQUEST) {
    throw new Hold(
      "drug",
      "It asks for a refill to be authorised, and is not an order.",
    );
  }
  const patient = await updatePatient(write, found, {
    allergies: allergiesAfter(found.allergies, message, { onlyAdd: true }),
  });
  if ((await applyStops(write, message, patient)).length > 0) {
    throw new Hold(
      "stop",
      "It stops an order whose number we do not have. Check the open orders.",
    );
  }
  const outcomes = [];
  for (const [at, order] of orders.entries()) {
    outcomes.push(
      await outcomeOf(write, message, patient, order, orders.slice(at + 1)),
    );
  }
  return `Orders: ${tally(outcomes)}`;
};

const describe = (order) => {
  const { kind, action, name, placer, filler } = order;
  const what = name || `number ${placer ?? filler ?? "not given"}`;
  return action === "stop"
    ? { kind, text: `STOP ${NOUNS[kind].toLowerCase()}: ${what}` }
    : { kind, text: `${NOUNS[kind]}: ${what}`, order: mentionOf(order) };
};

export const orders = {
  takes: (type) => TYPES.test(type),
  apply,
  applyStops,
  /** `unsureStops` is what `applyStops` returned, if it ran. */
  missing: (message, patient, unsureStops) => [
    ...missingAllergies(message, patient),
    ...(unsureStops ?? []).map(describe),
    ...ordersIn(message)
      .filter(
        ({ action }) =>
          action !== "status" && !(action === "stop" && unsureStops),
      )
      .map(describe),
  ],
};
