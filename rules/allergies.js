import { readAllergy, saysNoAllergies } from "./drugs/allergyEntry.js";
import { DRUG_CLASSES } from "./drugs/classes.js";
import { overlaps, substancesIn } from "./drugs/substances.js";
import { isSalt, spelling } from "./drugs/words.js";
import { nameWords } from "./names.js";

const holdsRun = (words, run) =>
  run.length > 0 &&
  words.some((_, at) => run.every((word, step) => words[at + step] === word));

/** True if a name that the table does not know appears in the other text. */
const namesAppearIn = (parts, other) =>
  parts.some(({ name }) =>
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
  );

const relatedTo = ({ classes }) =>
  classes.flatMap((name) => [name, ...(DRUG_CLASSES[name].related ?? [])]);

const isRelated = (allergy, drug) =>
  overlaps(relatedTo(allergy), drug.classes) ||
  overlaps(relatedTo(drug), allergy.classes);

const isSameText = (one, other) =>
  nameWords(one).join("") === nameWords(other).join("");

/** The first substance of each text, where the table does not know it. */
const unknownLeads = (texts) =>
  texts
    .flatMap((text) => substancesIn([text]).parts.slice(0, 1))
    .filter(({ isKnown }) => !isKnown);

/** The entries of an allergy list that are `blocking` for a medication, and those `related` to it. */
export const matchAllergies = (
  allergies,
  { name, ingredients = [], classes = [] },
) => {
  const matches = { blocking: [], related: [] };
  const entries = allergies.filter((entry) => !saysNoAllergies(entry));
  if (entries.length === 0) return matches;
  const texts = [name, ...ingredients, ...classes];
  const drug = substancesIn(texts);
  const leads = unknownLeads([name, ...ingredients]);
  const isNamedIn = (allergy) =>
    isAllergen(allergy, drug) || namesAppearIn(leads, allergy);
  for (const entry of entries) {
    const { mentions, blames, lists } = readAllergy(entry);
    if (
      texts.some((text) => isSameText(text, entry)) ||
      isNamedIn(blames) ||
      namesAppearIn(lists.parts, drug)
    ) {
      matches.blocking.push(entry);
    } else if (isRelated(blames, drug) || isNamedIn(mentions)) {
      matches.related.push(entry);
    }
  }
  return matches;
};

/** False when neither the table nor an admin says what a medication is, so only its name is compared. */
export const isClassified = ({ name, ingredients = [], classes = [] }) =>
  ingredients.length + classes.length > 0 ||
  substancesIn([name]).parts.some(({ isKnown }) => isKnown);
