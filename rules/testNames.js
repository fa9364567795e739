import { nameWords } from "./names.js";

const BLOOD_WORDS =
  "in or serum plasma blood whole venous arterial level".split(" ");

const keyOf = (name) =>
  nameWords(name.replace(/\[[^\]]*\]/g, " "))
    .filter((word) => !BLOOD_WORDS.includes(word))
    .join(" ") || name.toLowerCase();

/**
 * True for two names of one blood test, such as "Potassium" and a laboratory's
 * "Potassium [Moles/volume] in Serum or Plasma". Urine potassium is another test.
 */
export const isSameTest = (one, other) => keyOf(one) === keyOf(other);
