import { z } from "zod";
import { flag, id, instant, number, optional } from "./fields.js";

export const MAX_BATCH_SIZE = 20;

// Read against the template's fields by `readEntryValues`.
const values = z
  .record(z.string(), z.unknown(), "Must map each field's key to its value.")
  .default({});

const writtenAt = optional(instant);
const template = { templateId: id, templateVersion: number.optional() };

export const interventionForm = z.object({ templateId: id });

export const entryForm = z.object({ ...template, values, writtenAt });

export const entryEditForm = z.object({ values: values.unwrap(), writtenAt });

export const batchForm = z.object({
  ...template,
  writtenAt,
  entries: z
    .array(
      z.object({ patientId: id, values, start: flag.optional() }),
      "Must be a list.",
    )
    .min(1, "Choose at least one patient."),
});
