import { z } from "zod";
import { NOTE_LENGTH, choice, id, optional, text } from "./fields.js";
import { medOrderForm } from "./medOrder.js";
import { specimenOrderForm } from "./specimenOrder.js";

export const ORDER_KINDS = ["med", "lab", "nursing", "task"];

const DETAIL_KINDS = { medOrder: "med", specimenOrder: "lab" };

export const orderForm = z
  .object({
    patientId: id,
    kind: choice(ORDER_KINDS),
    text: text(NOTE_LENGTH),
    medOrder: optional(medOrderForm),
    specimenOrder: optional(specimenOrderForm),
  })
  .superRefine((order, context) => {
    for (const [field, kind] of Object.entries(DETAIL_KINDS)) {
      const wanted = order.kind === kind;
      if (wanted === Boolean(order[field])) continue;
      context.addIssue({
        path: [field],
        message: wanted
          ? `A ${kind} order needs this.`
          : `Only a ${kind} order takes this.`,
      });
    }
  });
