import { readDecimal } from "./decimal.js";

export const RESULT_FLAGS = ["low", "high", "abnormal"];

const BOUND = /^(<=?|>=?|≤|≥)?\s*(.*)$/s;
const COMMA_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** A value's number, or null. `>200`, `<0.01`, `1,200` and text are never one. */
export const exactValue = (value) => readDecimal(value).value ?? null;

const possibleNumbers = (text) =>
  COMMA_OR_THOUSANDS.test(text)
    ? [Number(text.replace(",", "")), Number(text.replace(",", "."))]
    : [exactValue(text)].filter((number) => number !== null);

const compare = (sign, number, { refLow, refHigh }) => {
  const upward = /[>≥]/.test(sign);
  const downward = /[<≤]/.test(sign);
  if (refHigh != null && !downward) {
    if (number > refHigh || (sign === ">" && number === refHigh)) return "high";
  }
  if (refLow != null && !upward) {
    if (number < refLow || (sign === "<" && number === refLow)) return "low";
  }
  return null;
};

const rangeFlag = (result) => {
  const [, sign = "", rest] = BOUND.exec(result.value.normalize("NFKC").trim());
  const flags = new Set(
    possibleNumbers(rest).map((number) => compare(sign, number, result)),
  );
  // Two readings that disagree must not pass as normal.
  return flags.size > 1 ? "abnormal" : [...flags][0];
};

/** The laboratory's own flag if it gave a direction, else what the range proves. */
export const resultFlag = (result) => {
  if (result.flag === "low" || result.flag === "high") return result.flag;
  const abnormal = result.critical || result.flag === "abnormal";
  return rangeFlag(result) ?? (abnormal ? "abnormal" : null);
};

export const valueWithUnit = ({ value, unit }) => `${value} ${unit}`.trim();

export const resultText = (result) => `${result.name} ${valueWithUnit(result)}`;

export const rangeOf = ({ rangeText, refLow, refHigh }) => {
  if (refLow != null && refHigh != null) return `${refLow} to ${refHigh}`;
  if (rangeText) return rangeText;
  if (refHigh != null) return `up to ${refHigh}`;
  return refLow != null ? `${refLow} or more` : null;
};
