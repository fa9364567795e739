import Big from "big.js";
import { readDecimal } from "./decimal.js";
import { substancesIn } from "./drugs/substances.js";
import { failure } from "./refusals.js";

// [how it is written, what it measures, its size, how it may be typed]
const UNITS = [
  ["mcg", "mass", "0.001", /^(mcg|[uµμ]g|micrograms?)$/],
  ["mg", "mass", "1", /^(mg|milligrams?)$/],
  ["g", "mass", "1000", /^(g|gm|grams?)$/],
  ["mL", "volume", "1", /^(ml|cc|millilit(er|re)s?)$/],
  ["L", "volume", "1000", /^(l|lit(er|re)s?)$/],
  ["units", "units", "1", /^(u|iu|units?|\[iu\]|\[usp'u\])$/],
  ["mEq", "mEq", "1", /^meq$/],
  ["mmol", "mmol", "1", /^mmol$/],
  ["tablets", "tablet", "1", /^tab(let)?s?$/],
  ["capsules", "capsule", "1", /^cap(sule)?s?$/],
].map(([name, measures, size, typed]) => ({ name, measures, size, typed }));

const unitOf = (typed) =>
  UNITS.find((unit) => unit.typed.test(typed.trim().toLowerCase())) ?? {
    name: typed,
    measures: typed.toLowerCase(),
    size: "1",
  };

export const unitText = (typed) => unitOf(typed).name;

/** `0.5 mg` and `5 units`: a leading zero, no trailing zero, and no unit that can be misread. */
export const amountText = (amount, unit) => {
  const name = unitText(unit);
  const written =
    Number(amount) === 1
      ? name.replace(/^(unit|tablet|capsule)s$/, "$1")
      : name;
  return `${Big(amount).toFixed()} ${written}`;
};

/** An amount in another unit, exactly, or null if the two measure different things. */
export const convert = (amount, from, to) => {
  const [source, target] = [unitOf(from), unitOf(to)];
  if (source.measures !== target.measures) return null;
  return Big(amount).times(source.size).div(target.size);
};

/** The `amount` check. Returns a failure, or null. */
export const checkAmount = ({ dose, doseUnit }, { givenAmount, note }) => {
  const ordered = amountText(dose, doseUnit);
  if (!(givenAmount > 0)) {
    return failure(
      "amount",
      "The amount must be more than 0. If none was given, record the dose as not given.",
    );
  }
  const given = amountText(givenAmount, doseUnit);
  if (givenAmount > dose)
    return failure("amount", `${given} is more than the ${ordered} ordered.`);
  if (givenAmount < dose && !note) {
    return failure(
      "amount",
      `${given} is less than the ${ordered} ordered. Say why in the note.`,
      { needsNote: true },
    );
  }
  return null;
};

const STRENGTH =
  /^([\d.,]+) ?([^\s\d/]+)(?: ?(?:\/|per|in) ?([\d.,]*) ?(ml)\b)?([^\d/%]*)$/i;
const SOLID_FORM = /\b(tab(?:let)?|cap(?:sule)?)s?\b/i;
const NOT_TO_SPLIT = /\b(er|xr|sr|xl|cr|dr|ec|mr|release|enteric)\b/i;

/** One amount, alone or in a volume. Anything else, such as "5 mg/325 mg", is null. */
const readStrength = (strength) => {
  const match = strength.trim().replace(/\s+/g, " ").match(STRENGTH);
  if (!match || /\bper\b/i.test(match[5])) return null;
  const [, typed, unit, volume, isLiquid] = match;
  const amount = readDecimal(typed).value;
  const millilitres = isLiquid ? readDecimal(volume || "1").value : undefined;
  return amount > 0 && (!isLiquid || millilitres > 0)
    ? { amount, unit, millilitres }
    : null;
};

const isInsulin = ({ name, ingredients = [], classes = [] }) =>
  substancesIn([name, ...ingredients, ...classes]).classes.includes("insulins");

const countOfPieces = (count, strength, medication) => {
  const words = `${medication.strength} ${medication.name}`;
  const form = words.match(SOLID_FORM)?.[1];
  const noun = form && unitOf(form).measures;
  const canSplit = noun === "tablet" && !NOT_TO_SPLIT.test(words);
  if (!count.mod(canSplit ? 0.5 : 1).eq(0)) return null;
  const each = amountText(strength.amount, strength.unit);
  const number = count.toFixed().replace(/^0?\.5$|\.5$/, "½");
  return {
    text: `${number} × ${each}${noun ? ` ${noun}${count.gt(1) ? "s" : ""}` : ""}`,
    pieces: Math.ceil(count.toNumber()),
  };
};

/**
 * What to measure out for an amount: `{text: "2 × 25 mg tablets", pieces: 2}` or
 * `{text: "2.5 mL"}`. Null unless the strength is unambiguous and the answer exact.
 */
export const measureOut = (amount, doseUnit, medication) => {
  if (!(amount > 0)) return null;
  if (SOLID_FORM.test(doseUnit)) {
    return { text: amountText(amount, doseUnit), pieces: Math.ceil(amount) };
  }
  const strength = readStrength(medication.strength);
  const wanted = strength && convert(amount, doseUnit, strength.unit);
  if (!wanted) return null;
  if (!strength.millilitres)
    return countOfPieces(wanted.div(strength.amount), strength, medication);
  // Insulin is drawn up in units: a volume invites the wrong syringe.
  if (isInsulin(medication)) return null;
  const volume = wanted.times(strength.millilitres).div(strength.amount);
  return volume.round(3).eq(volume) ? { text: amountText(volume, "mL") } : null;
};
