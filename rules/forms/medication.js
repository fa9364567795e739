import { z } from "zod";
import { ndcReadings, readPack } from "../packs.js";
import { changesTo, code, flag, id, listOf, optional, text } from "./fields.js";

/** A scanned pack is kept as its product code, without that pack's lot and expiry. */
const barcode = code
  .refine(
    (typed) => ndcReadings(typed).length <= 1,
    "This 11-digit NDC could be several packs. Type the 10 digits on the label, with their hyphens.",
  )
  .transform((typed) => {
    const { fields, product } = readPack(typed);
    return fields ? product : typed;
  });

export const medicationForm = z.object({
  name: text(),
  barcode,
  strength: text(),
  highAlert: flag.default(false),
  protocolId: optional(id),
  otherBarcodes: listOf(barcode).default([]),
  ingredients: listOf(text(), 30).default([]),
  classes: listOf(text(), 30).default([]),
  watchResults: listOf(text(), 30).default([]),
});
export const medicationChanges = changesTo(medicationForm);
