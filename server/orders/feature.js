import { sql } from "kysely";
import { z } from "zod";
import { id, reasonForm } from "@bedside/rules/forms/fields";
import { ORDER_KINDS, orderForm } from "@bedside/rules/forms/order";
import { isOpenOrder } from "@bedside/rules/orderLifecycle";
import { Refusal } from "@bedside/rules/refusals";
import { pageOf, readPage } from "../db/paging.js";
import { ownRows, requireRow } from "../db/rows.js";
import { holdsWords, searchForm } from "../http/recordRoutes.js";
import { ADMIN, CHART_READERS, CLINICIAN } from "../http/roles.js";
import { organisationScope, patientInBody, patientOf } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";
import {
  advanceOrder,
  cancelOrder,
  openOrdersOf,
  placeOrder,
} from "./orders.js";

const orderShape = recordShape({
  patientId: idShape,
  kind: z.enum(ORDER_KINDS),
  text: z.string(),
  status: z.enum(["new", "acknowledged", "active", "completed", "cancelled"]),
  orderedAt: timeShape,
  acknowledgedBy: idShape.nullable(),
});

const details = [
  sql`(select to_json(m) from "medOrders" m where m."orderId" = orders.id)`.as(
    "medOrder",
  ),
  sql`(select to_json(s) from "specimenOrders" s where s."orderId" = orders.id
       order by s.id desc limit 1)`.as("specimenOrder"),
];

const ordersInFull = (context) =>
  ownRows(context, "orders")
    .innerJoin("patients", "patients.id", "orders.patientId")
    .selectAll("orders")
    .select(["patients.name as patientName", "patients.bed", ...details]);

const orderAction = (name, route, act) => ({
  method: "POST",
  url: `/orders/:id/${name}`,
  scope: patientOf("orders"),
  answer: orderShape,
  handler: async (write) => {
    const order = await requireRow(write, "orders", write.params.id);
    if (!isOpenOrder(order.status)) throw new Refusal("order-ended");
    return act(write, write.patient, order);
  },
  ...route,
});

const acknowledge = orderAction(
  "acknowledge",
  { summary: "Acknowledge a new order", roles: CLINICIAN },
  (write, patient, order) =>
    advanceOrder(write, patient, order, "acknowledge", {
      acknowledgedBy: write.user.id,
      acknowledgedAt: write.now,
    }),
);

const complete = orderAction(
  "complete",
  { summary: "Complete a nursing or task order", roles: CLINICIAN },
  (write, patient, order) => {
    if (order.kind === "med" || order.kind === "lab") {
      throw new Refusal(
        "state",
        "This order completes when its doses or its tube are recorded.",
      );
    }
    if (order.status === "new") {
      throw new Refusal("not-acknowledged", "Acknowledge this order first.");
    }
    return advanceOrder(write, patient, order, "complete");
  },
);

const cancel = orderAction(
  "cancel",
  { summary: "Cancel an order", roles: ADMIN, body: reasonForm },
  (write, patient, order) =>
    cancelOrder(write, patient, order, write.body.reason),
);

const replace = orderAction(
  "replace",
  {
    summary: "Cancel an order and place another, which needs acknowledging",
    roles: ADMIN,
    body: orderForm,
    status: 201,
  },
  async (write, patient, order) => {
    if (write.body.patientId !== patient.id) {
      throw Refusal.ofField("patientId", "Must be the same patient.");
    }
    await cancelOrder(write, patient, order, "Replaced by a new order");
    return placeOrder(write, patient, { ...write.body, replacesId: order.id });
  },
);

const place = {
  method: "POST",
  url: "/orders",
  summary: "Place an order",
  roles: ADMIN,
  scope: patientInBody,
  body: orderForm,
  status: 201,
  answer: orderShape,
  handler: (write) => placeOrder(write, write.patient, write.body),
};

const read = {
  method: "GET",
  url: "/orders/:id",
  summary: "Read an order",
  roles: CHART_READERS,
  scope: patientOf("orders"),
  answer: orderShape,
  handler: (context) =>
    ordersInFull(context)
      .where("orders.id", "=", context.params.id)
      .executeTakeFirst(),
};

const search = {
  method: "POST",
  url: "/orders/search",
  summary: "Search orders, newest first",
  roles: ADMIN,
  scope: organisationScope,
  readOnly: true,
  body: searchForm.extend({ patientId: id.optional() }),
  answer: pageOf(orderShape),
  handler: (context) => {
    const { text, patientId } = context.body;
    const rows = ordersInFull(context)
      .where(holdsWords(["orders.text", "patients.name", "patients.mrn"], text))
      .$if(Boolean(patientId), (query) =>
        query.where("orders.patientId", "=", patientId),
      );
    return readPage(rows, context.body, { table: "orders", descending: true });
  },
};

export default {
  routes: [place, read, search, acknowledge, complete, cancel, replace],
  chart: async (context) => ({
    orders: await openOrdersOf(context, context.patient)
      .select(details)
      .execute(),
  }),
};
