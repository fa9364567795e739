import { problemsByField } from "@bedside/rules/forms/fields";
import { readInstant } from "../hl7/time.js";

/** Undoes the message's write and keeps it for a person. `cause` says what needs fixing. */
export class Hold extends Error {
  constructor(cause, problem) {
    super(problem, { cause });
  }
}

/** Passes fields through the same form as the API. */
export const parseOrHold = (form, fields) => {
  const { data, error } = form.safeParse(fields);
  if (!error) return data;
  const [[field, problem]] = Object.entries(problemsByField(error));
  throw new Hold("invalid", `${field}: ${problem}`);
};

/** A time that the outcome depends on. Null when none was sent. */
export const instantOrHold = (write, text) => {
  if (!text) return null;
  const instant = readInstant(text, write.organisation.timeZone);
  if (!instant) throw new Hold("invalid", `"${text}" is not an HL7 time.`);
  return instant;
};

export const unknownPatient = () =>
  new Hold("patient", "No patient has this MRN.");
