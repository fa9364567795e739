import { nameWords } from "../names.js";
import { substancesIn } from "./substances.js";

const NO_ALLERGIES =
  /^(nkda|nka|nkma|none|nil|(none|nil)known|no(known)?(drug|medication)?allerg(y|ies))+$/;

// "Codeine (tolerates morphine)" names a drug that is not the allergen.
const ASIDE =
  /(?<=\S.*)(?<!(?:not|never|n['’]t|poorly|longer)\s+)\b(?:tolerates|can take|ok with|treated with|relieved by)\b(?:(?!\bbut\b)[^,;).])*/gi;

const REACTION = /(?<=\S.*)\(.*?\)|\s[-–—]\s[^,;]*/g;

// Shorthand that means a drug only in an allergy list: an insulin pen is no penicillin.
const expand = (entry) =>
  entry
    .replace(/^\s*pen\b(?!\s*[a-z]{1,2}\b)/i, "penicillin")
    .replace(/\bHITT?\b|^\s*hitt?\s*$/g, "heparin");

export const saysNoAllergies = (entry) =>
  NO_ALLERGIES.test(nameWords(entry).join(""));

/**
 * The substances of one line of an allergy list: all that it `mentions`, those that it `blames`,
 * and those that it `lists` outside its reaction.
 */
export const readAllergy = (entry) => {
  const text = expand(entry);
  const blamed = text.replace(ASIDE, " ");
  return {
    mentions: substancesIn([text]),
    blames: substancesIn([blamed]),
    lists: substancesIn([blamed.replace(REACTION, " ")]),
  };
};
