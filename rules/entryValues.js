import { NOTE_LENGTH, choice, decimal, flag, text } from "./forms/fields.js";
import { failure } from "./refusals.js";

const READERS = {
  number: () => decimal(),
  text: () =>
    text(NOTE_LENGTH).transform((typed) => typed.replace(/\r\n?/g, "\n")),
  choice: ({ options }) => choice(options),
  bool: () => flag,
};

/** 0 and false are answers. */
export const isAnswered = (value) =>
  typeof value === "string" ? value.trim() !== "" : value != null;

/** A field's value. Keys are the admin's own words, so "constructor" may be one. */
export const answerTo = ({ key }, values) =>
  Object.hasOwn(values, key) ? values[key] : undefined;

/**
 * Reads what was typed against a template's fields. Returns the clean `values`, or a `failure`
 * whose `fields` has every problem by key. Its check is `input` if any value is unreadable.
 */
export const readEntryValues = (fields, typed) => {
  const [values, unreadable, missing] = [[], [], []];
  for (const field of fields) {
    const answer = answerTo(field, typed);
    if (!isAnswered(answer)) {
      if (field.required)
        missing.push({ ...field, problem: "This is required." });
      continue;
    }
    const { data, error } = READERS[field.type](field).safeParse(answer);
    if (error) unreadable.push({ ...field, problem: error.issues[0].message });
    else values.push([field.key, data]);
  }
  for (const [key, answer] of Object.entries(typed)) {
    if (isAnswered(answer) && !fields.some((field) => field.key === key)) {
      unreadable.push({
        key,
        label: key,
        problem: "The form has no such field.",
      });
    }
  }
  const problems = [...unreadable, ...missing];
  if (problems.length === 0) return { values: Object.fromEntries(values) };
  const [first] = problems;
  return {
    failure: failure(
      unreadable.length > 0 ? "input" : "required",
      `${first.label}: ${first.problem}`,
      {
        field: first.key,
        fields: Object.fromEntries(
          problems.map(({ key, problem }) => [key, problem]),
        ),
      },
    ),
  };
};

/** Only the answers that these fields ask for, for a form whose template has changed. */
export const answersFor = (fields, values) =>
  Object.fromEntries(
    fields.map((field) => [field.key, answerTo(field, values)]),
  );
