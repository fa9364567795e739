import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readEntryValues } from "./entryValues.js";
import { VITALS } from "./forms/vital.js";

const SEEDED = { seed: 7, numRuns: 300 };
const OPTIONS = ["Left", "Right"];

const ANSWERS = {
  number: fc
    .integer({ min: -1e6, max: 1e6 })
    .map((hundredths) => hundredths / 100),
  text: fc.stringMatching(/^\w+$/),
  choice: fc.constantFrom(...OPTIONS),
  bool: fc.boolean(),
};

const answeredForm = fc.uniqueArray(
  fc.constantFrom(...Object.keys(ANSWERS)).chain((type) =>
    fc.record({
      key: fc.constantFrom("a", "b.c", "constructor", "toString", "0"),
      label: fc.constant("Label"),
      type: fc.constant(type),
      options: fc.constant(OPTIONS),
      required: fc.boolean(),
      answer: ANSWERS[type],
    }),
  ),
  { selector: ({ key }) => key },
);

const valuesOf = (fields, answerOf = ({ answer }) => answer) =>
  Object.fromEntries(fields.map((field) => [field.key, answerOf(field)]));

test("good answers are kept, as they are or as people type them", () => {
  const typed = ({ type, answer }) =>
    ({
      number: ` ${answer} `.replace(".", ","),
      choice: ` ${answer}`.toUpperCase(),
      text: `${answer}\r\n`,
    })[type] ?? answer;
  fc.assert(
    fc.property(answeredForm, (fields) => {
      for (const input of [valuesOf(fields), valuesOf(fields, typed)]) {
        assert.deepEqual(readEntryValues(fields, input), {
          values: valuesOf(fields),
        });
      }
    }),
    SEEDED,
  );
});

test("an empty form fails on exactly its required fields", () => {
  fc.assert(
    fc.property(
      answeredForm,
      fc.constantFrom(undefined, null, "", " \n"),
      (fields, blank) => {
        const required = fields
          .filter((field) => field.required)
          .map(({ key }) => key);
        for (const input of [{}, valuesOf(fields, () => blank)]) {
          const { failure } = readEntryValues(fields, input);
          assert.deepEqual(
            Object.keys(failure?.fields ?? {}).sort(),
            required.sort(),
          );
        }
      },
    ),
    SEEDED,
  );
});

test("whatever is sent is refused, or read to values that read the same again", () => {
  fc.assert(
    fc.property(answeredForm, fc.jsonValue(), (fields, junk) => {
      const { values, failure } = readEntryValues(
        fields,
        valuesOf(fields, () => junk),
      );
      if (failure) assert.match(failure.check, /^(input|required)$/);
      else assert.deepEqual(readEntryValues(fields, values), { values });
    }),
    SEEDED,
  );
});

test("a vital sign is refused, or read to a value that reads the same again", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,3}[.,/ ]?\d{0,3}$/), (typed) => {
      for (const { read } of Object.values(VITALS)) {
        const reading = read(typed);
        if (!reading.problem) assert.deepEqual(read(reading.value), reading);
      }
    }),
    SEEDED,
  );
});
