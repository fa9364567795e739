import { z } from "zod";
import {
  NOTE_LENGTH,
  choice,
  decimal,
  flag,
  id,
  listOf,
  note,
  number,
  optional,
  text,
} from "./fields.js";

export const QUIETABLE_KINDS = ["order", "med", "task", "result"];
export const ALERT_KINDS = ["critical", ...QUIETABLE_KINDS];
export const MAX_REPORT_SIZE = 50;

const measurement = z.object({
  name: text(),
  value: z.preprocess(
    (value) => (typeof value === "number" ? String(value) : value),
    text(NOTE_LENGTH),
  ),
  unit: optional(text(40)),
  critical: flag,
  refLow: optional(decimal()),
  refHigh: optional(decimal()),
  notes: note,
  correctsId: optional(id),
});

const rangeInOrder = [
  ({ refLow, refHigh }) =>
    refLow == null || refHigh == null || refLow <= refHigh,
  { path: ["refHigh"], message: "Cannot be below the lower limit." },
];

const subject = { patientId: id, orderId: optional(id) };

export const resultForm = measurement.extend(subject).refine(...rangeInOrder);

export const reportForm = z.object({
  ...subject,
  results: listOf(measurement.refine(...rangeInOrder), MAX_REPORT_SIZE).min(
    1,
    "Enter at least one result.",
  ),
});

/** The patient's other critical results that one action also covers. */
export const togetherForm = z.object({
  withIds: listOf(id, 200).default([]),
});

export const closingForm = togetherForm.extend({
  notified: text(),
  readBack: flag,
  action: text(NOTE_LENGTH),
});

const wholeNumber = (min, max) => {
  const problem = `Must be a whole number from ${min} to ${max}.`;
  return decimal(number.int(problem).min(min, problem).max(max, problem));
};

export const escalationForm = z
  .object({
    remindSeconds: wholeNumber(10, 600),
    reachSeconds: wholeNumber(5, 300),
    contactsMinutes: wholeNumber(1, 60),
    fallbackMinutes: wholeNumber(2, 120),
    closeMinutes: wholeNumber(1, 240),
    fallbackUserIds: listOf(id),
  })
  .refine((times) => times.fallbackMinutes > times.contactsMinutes, {
    path: ["fallbackMinutes"],
    message: "Must be later than the unit's contacts.",
  });

export const alertSettingsForm = z.object({
  quietKinds: listOf(choice(QUIETABLE_KINDS), QUIETABLE_KINDS.length),
});
