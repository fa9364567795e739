import { get, set } from "react-hook-form";

/** Makes a field a list that is typed one item a line. */
export const LINES = {
  type: "multiline",
  toValue: (list) => (list ?? []).join("\n"),
  toInput: (text) =>
    text
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .filter(Boolean),
};

// A box that was typed in and emptied again has not changed.
const comparable = (value) =>
  JSON.stringify(value === "" ? null : (value ?? null));

export const differs = ({ name }, values, others) =>
  comparable(get(values, name)) !== comparable(get(others, name));

export const shownFields = (fields, values, saved) =>
  fields.filter(({ when }) => when?.(values, saved) ?? true);

/** What a form's fields hold for a record. */
export const valuesOf = (fields, record) => {
  const values = {};
  for (const { name, toValue = (value) => value } of fields) {
    set(values, name, toValue(get(record, name)));
  }
  return values;
};

/** The request that some fields of a form make. */
export const inputOf = (fields, values) => {
  const input = {};
  for (const { name, toInput = (value) => value } of fields) {
    set(input, name, toInput(get(values, name)));
  }
  return input;
};

/**
 * Lays what was typed over a newer record. `clashes` are the fields that both sides
 * changed, and to different values.
 */
export const mergeEdits = (fields, { before, typed, latest }) => {
  const edited = fields.filter((field) => differs(field, typed, before));
  const values = {};
  for (const field of fields) {
    const source = edited.includes(field) ? typed : latest;
    set(values, field.name, get(source, field.name));
  }
  const clashes = edited.filter(
    (field) => differs(field, latest, before) && differs(field, latest, typed),
  );
  return { values, clashes };
};
