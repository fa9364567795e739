import { z } from "zod";
import { readDecimal } from "../decimal.js";
import { optional, text } from "./fields.js";

const within = (value, [low, high]) => value >= low && value <= high;

const wholeNumber = (unit, range) => (typed) => {
  const { value } = readDecimal(typed);
  return Number.isInteger(value) && within(value, range)
    ? { value: String(value), unit }
    : { problem: `Enter a whole number from ${range[0]} to ${range[1]}.` };
};

// The two ranges do not meet, so the number says which scale it is on.
const TEMPERATURE_SCALES = { "°C": [20, 46], "°F": [68, 115] };

const readTemperature = (typed) => {
  const { value } = readDecimal(typed);
  const unit = Object.keys(TEMPERATURE_SCALES).find((scale) =>
    within(value, TEMPERATURE_SCALES[scale]),
  );
  return unit
    ? { value: String(value), unit }
    : { problem: "Enter 20 to 46 for °C, or 68 to 115 for °F." };
};

const readPressure = (typed) => {
  const [, systolic, diastolic] = (
    typed.match(/^(\d{2,3}) *\/ *(\d{1,3})$/) ?? []
  ).map(Number);
  if (!within(systolic, [20, 350])) {
    return { problem: "Enter systolic/diastolic, such as 120/80." };
  }
  return diastolic < systolic
    ? { value: `${systolic}/${diastolic}`, unit: "mmHg" }
    : { problem: "The first number must be the higher one." };
};

/** The limits catch slips of the thumb. They are what is possible, not what is normal. */
export const VITALS = {
  HR: {
    label: "Heart rate",
    hint: "/min",
    read: wholeNumber("/min", [0, 350]),
  },
  BP: { label: "Blood pressure", hint: "mmHg", read: readPressure },
  RR: {
    label: "Respiratory rate",
    hint: "/min",
    read: wholeNumber("/min", [0, 150]),
  },
  Temp: { label: "Temperature", hint: "°C or °F", read: readTemperature },
  SpO2: { label: "SpO2", hint: "%", read: wholeNumber("%", [0, 100]) },
  Pain: { label: "Pain", hint: "/10", read: wholeNumber("/10", [0, 10]) },
};
export const VITAL_TYPES = Object.keys(VITALS);

const reading = ({ read }) =>
  optional(
    z.preprocess(
      (value) => (typeof value === "number" ? String(value) : value),
      text(20).superRefine((typed, context) => {
        const { problem } = read(typed);
        if (problem) context.addIssue(problem);
      }),
    ),
  );

/** One set of observations, by type. Any may be left out, but not all. */
export const vitalsForm = z
  .strictObject(
    Object.fromEntries(
      VITAL_TYPES.map((type) => [type, reading(VITALS[type])]),
    ),
  )
  .refine((set) => Object.values(set).some(Boolean), {
    path: [VITAL_TYPES[0]],
    message: "Enter at least one vital sign.",
  });
