import { sql } from "kysely";
import { json, newId, ownRows, sendAhead, updateRow } from "../../db/rows.js";
import { noteHeldChange } from "../heldMessages.js";
import { sameOrder } from "../hl7/orders.js";

/** What messages have said of one of the patient's orders, oldest first. */
export const historyOf = async (write, patient, order) => {
  if (!order.placer && !order.filler) return [];
  const { rows } = await sql`
    select said.*, orders.status
    from "feedOrders" said left join orders on orders.id = said."orderId"
    where said."patientId" = ${patient.id}
      and (placer = ${order.placer} or filler = ${order.filler})
    order by said."messageId", said.id
  `.execute(write.db);
  return rows.filter((entry) => sameOrder(entry, order));
};

export const placings = (history) =>
  history.filter(({ event }) => event === "placed");

export const isOvertaken = (history, message) =>
  history.some(({ messageId }) => messageId > message.id);

export const termsOf = (order) => JSON.stringify(order.terms ?? null);

/** What tells an order from others. */
export const mentionOf = ({ placer, filler, testCodes }) => ({
  placer,
  filler,
  testCodes,
});

export const logOrderEvent = (write, message, patient, order, fields) => {
  const entry = {
    id: newId(),
    orgId: write.orgId,
    patientId: patient.id,
    messageId: message.id,
    ...mentionOf(order),
    terms: termsOf(order),
    ...fields,
  };
  return sendAhead(
    write.db,
    sql`insert into "feedOrders" select * from jsonb_populate_record(null::"feedOrders", ${json(entry)})`,
  );
};

/**
 * Strikes an order from earlier held messages, now that it is stopped or replaced, so that
 * no chart still asks for it. Returns whether any had it.
 */
export const strikeFromHeld = async (write, message, order) => {
  const earlier = await ownRows(write, "feedMessages")
    .select(["id", "missing", "criticalValues"])
    .where("mrn", "=", message.identity.mrn)
    .where(sql`status = 'held' and cause <> 'mismatch'`)
    .where("id", "<", message.id)
    .execute();
  let struck = false;
  for (const { id, missing, criticalValues } of earlier) {
    const left = missing.filter(
      (item) => !(item.order && sameOrder(item.order, order)),
    );
    if (left.length === missing.length) continue;
    struck = true;
    const spent = left.length + criticalValues.length === 0;
    const row = await updateRow(write, "feedMessages", id, {
      missing: json(left),
      ...(spent && {
        status: "dismissed",
        settledAt: write.now,
        dismissReason: "A later message stopped or replaced its order.",
      }),
    });
    write.audit("feed.overtake", "FeedMessage", row);
    noteHeldChange(write);
  }
  return struck;
};
