import { saysNoAllergies } from "./allergyLabels.js";
import { DRUG_CLASSES } from "./drugs/classes.js";
import { overlaps, substancesIn } from "./drugs/substances.js";
import { isSalt, spelling } from "./drugs/words.js";
import { nameWords } from "./names.js";

// "Codeine (tolerates morphine)" names a drug that is not the allergen.
const ASIDE =
  /(?<=\S.*)(?<!(?:not|never|n['’]t|poorly|longer)\s+)\b(?:tolerates|can take|ok with|treated with|relieved by)\b[^;).]*/gi;

const holdsRun = (words, run) =>
  run.length > 0 &&
  words.some((_, at) => run.every((word, step) => words[at + step] === word));

/** True if a name that the table does not know appears in the other text. */
const namesAppearIn = (named, other) =>
  named.parts.some(({ name }) =>
    other.parts.some(({ words }) => {
      const spelled = words.map(spelling);
      // "Potassium" is in "potassium chloride", but is only the salt of "losartan potassium".
      const isLoneSalt = name.length === 1 && isSalt(name[0]);
      if (isLoneSalt) return spelled[0] === name[0] && words.every(isSalt);
      return holdsRun(spelled, name) || spelling(words.join("")) === name[0];
    }),
  );

const isAllergen = (allergy, drug) =>
  overlaps(allergy.ingredients, drug.ingredients) ||
  overlaps(allergy.namedClasses, drug.classes) ||
  overlaps(
    allergy.classes.filter((name) => DRUG_CLASSES[name].crossReacts),
    drug.classes,
  ) ||
  namesAppearIn(allergy, drug) ||
  namesAppearIn(
    { parts: drug.parts.slice(0, 1).filter(({ isKnown }) => !isKnown) },
    allergy,
  );

const relatedTo = ({ classes }) =>
  classes.flatMap((name) => [name, ...(DRUG_CLASSES[name].related ?? [])]);

const isRelated = (allergy, drug) =>
  overlaps(relatedTo(allergy), drug.classes) ||
  overlaps(relatedTo(drug), allergy.classes);

const isSameText = (one, other) =>
  nameWords(one).join("") === nameWords(other).join("");

/** The entries of an allergy list that are `blocking` for a medication, and those `related` to it. */
export const matchAllergies = (
  allergies,
  { name, ingredients = [], classes = [] },
) => {
  const texts = [name, ...ingredients, ...classes];
  const drug = substancesIn(texts);
  const matches = { blocking: [], related: [] };
  for (const entry of allergies.filter((text) => !saysNoAllergies(text))) {
    const allergy = substancesIn([entry.replace(ASIDE, " ")]);
    if (
      texts.some((text) => isSameText(text, entry)) ||
      isAllergen(allergy, drug)
    ) {
      matches.blocking.push(entry);
    } else if (
      isRelated(allergy, drug) ||
      isAllergen(substancesIn([entry]), drug)
    ) {
      matches.related.push(entry);
    }
  }
  return matches;
};
