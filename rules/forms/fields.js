import { z } from "zod";
import { readDecimal } from "../decimal.js";
import { scannedText } from "../scannedText.js";

export const NAME_LENGTH = 200;
export const NOTE_LENGTH = 2000;
export const CODE_LENGTH = 500;

const REQUIRED = "This is required.";

const expecting = (problem) => ({
  error: ({ input }) => (input == null || input === "" ? REQUIRED : problem),
});

const string = (maxLength) =>
  z
    .string(expecting("Must be text."))
    .max(maxLength, `Use at most ${maxLength} characters.`);

export const text = (maxLength = NAME_LENGTH) =>
  string(maxLength).trim().min(1, REQUIRED);

/** Lets a field be left out. Blank text and null both become null. */
export const optional = (field) =>
  z
    .preprocess(
      (value) => (typeof value === "string" && !value.trim() ? null : value),
      field.nullable(),
    )
    .optional();

export const note = optional(text(NOTE_LENGTH));

export const id = z.guid(expecting("No record has this id.")).toLowerCase();

export const flag = z.boolean(expecting("Must be true or false."));

/** One of a fixed list, in whatever letter case it is typed. */
export const choice = (values) =>
  z.preprocess(
    (value) =>
      (typeof value === "string" &&
        values.find(
          (known) => known.toLowerCase() === value.trim().toLowerCase(),
        )) ||
      value,
    z.enum(values, expecting(`Must be one of: ${values.join(", ")}.`)),
  );

export const listOf = (field, maxItems = 100) =>
  z
    .array(field, expecting("Must be a list."))
    .max(maxItems, `List at most ${maxItems}.`);

export const number = z.number(expecting("Must be a number."));

/** A JSON number, or one typed as text with a decimal point or comma. */
export const decimal = (bounded = number) =>
  z.preprocess((value, context) => {
    if (typeof value !== "string" || value === "") return value;
    const reading = readDecimal(value);
    if (reading.problem) context.addIssue(reading.problem);
    return reading.value;
  }, bounded);

export const positiveDecimal = (max) =>
  decimal(
    number.positive("Must be more than 0.").max(max, `Must be at most ${max}.`),
  );

const inPlausibleYears = [
  (value) => value >= "1880" && value < "2200",
  "The year must be from 1880 to 2199.",
];

export const date = z.iso
  .date(expecting("Must be a real date, written YYYY-MM-DD."))
  .refine(...inPlausibleYears);

export const instant = z.iso
  .datetime({
    offset: true,
    ...expecting("Must be a real date and time, in ISO 8601 with an offset."),
  })
  .refine(...inPlausibleYears);

/** A barcode's text as a scanner delivers it. */
export const scan = string(CODE_LENGTH).min(1, REQUIRED);

/** A code to store, without what a scanner adds to it. */
export const code = scan.transform(scannedText).pipe(text(CODE_LENGTH));

/** What every write that follows a scan may carry. */
export const scanEvidence = {
  scanAgeSeconds: number.min(0, "Cannot be negative.").optional(),
  typedCodes: listOf(
    z.object({ field: text(40), reason: text(NOTE_LENGTH) }),
    20,
  ).optional(),
  acceptCautions: listOf(text(40), 20).optional(),
};

export const reasonForm = z.object({ reason: text(NOTE_LENGTH) });

/** A form for PATCH: any of the fields, no defaults, and the version that was edited. */
export const changesTo = (form, extraFields = {}) =>
  z
    .object({
      ...Object.fromEntries(
        Object.entries(form.shape).map(([name, field]) => [
          name,
          field instanceof z.ZodDefault ? field.unwrap() : field,
        ]),
      ),
      ...extraFields,
      version: z.int32(expecting("Must be a whole number.")),
    })
    .partial();

/** A failed parse as `{"path.to.field": problem}`, keeping each field's first problem. */
export const problemsByField = (error) => {
  const problems = {};
  for (const { path, message } of error.issues) {
    problems[path.join(".") || "body"] ??= message;
  }
  return problems;
};
