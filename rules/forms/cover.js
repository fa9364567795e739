import { z } from "zod";
import { NOTE_LENGTH, id, positiveDecimal, text } from "./fields.js";

export const MAX_COVER_HOURS = 12;

export const coverForm = z.object({
  unitId: id,
  reason: text(NOTE_LENGTH),
  hours: positiveDecimal(MAX_COVER_HOURS).default(MAX_COVER_HOURS),
});
