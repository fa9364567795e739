import { z } from "zod";
import { date, flag, optional, text } from "./fields.js";

export const CAPTION_LENGTH = 500;
export const IMAGE_LONG_EDGE = 1600;

export const problemForm = z.object({ text: text(500), onset: optional(date) });
export const problemChanges = z.object({ active: flag });

export const patientListForm = z.object({ name: text(40) });

export const captionForm = z.object({
  caption: optional(text(CAPTION_LENGTH)),
});
