import { COMBINATIONS, DRUG_CLASSES, OTHER_DRUGS } from "./classes.js";
import { isFamily, isFiller, isSalt, partsOf, spelling } from "./words.js";

const LONGEST_NAME = 5;
const REMEMBERED_TEXTS = 5000;

const exactTerms = new Map();
const spelledTerms = new Map();
const classOfIngredient = new Map();

const namesIn = (list) => list.split(",").map((name) => name.trim());

const define = (name, { ingredients = [], namedClasses = [] }) => {
  const key = name.replaceAll(" ", "").toLowerCase();
  const term = exactTerms.get(key) ?? { ingredients: [], namedClasses: [] };
  term.ingredients.push(...ingredients);
  term.namedClasses.push(...namedClasses);
  exactTerms.set(key, term);
  if (!spelledTerms.has(spelling(key))) spelledTerms.set(spelling(key), term);
};

const defineMembers = (members, className) => {
  for (const names of members.split(";").map(namesIn)) {
    if (className) classOfIngredient.set(names[0], className);
    for (const name of names) define(name, { ingredients: [names[0]] });
  }
};

for (const [className, { names, members }] of Object.entries(DRUG_CLASSES)) {
  for (const name of namesIn(names))
    define(name, { namedClasses: [className] });
  defineMembers(members, className);
}
defineMembers(OTHER_DRUGS);
for (const [names, ingredients] of Object.entries(COMBINATIONS)) {
  for (const name of namesIn(names)) define(name, { ingredients });
}

const classByStem = (word) =>
  Object.keys(DRUG_CLASSES).find((name) => DRUG_CLASSES[name].stem?.test(word));

const classOf = (ingredient) =>
  classOfIngredient.get(ingredient) ?? classByStem(ingredient);

/** The longest known name that starts at a word, however it is spaced. */
const termAt = (words, start) => {
  const longest = Math.min(LONGEST_NAME, words.length - start);
  for (let length = longest; length > 0; length--) {
    const run = words.slice(start, start + length);
    // "As a child" is not ASA.
    if (length > 1 && run.every(isFiller)) continue;
    const key = run.join("");
    const term = exactTerms.get(key) ?? spelledTerms.get(spelling(key));
    if (term) return { ...term, length };
  }
  const word = spelling(words[start]);
  return (
    classByStem(word) && { ingredients: [word], namedClasses: [], length: 1 }
  );
};

/** What a part calls the substance that the table does not know, as one or two words. */
const unknownName = (words, hasKnownTerm) => {
  const start = words.findIndex(
    (word) => !isFiller(word) && !isSalt(word) && /\D{2}/.test(word),
  );
  if (start >= 0)
    return words.slice(start, start + (isFamily(words[start]) ? 2 : 1));
  // A salt is the substance only when nothing else is: "calcium gluconate".
  return hasKnownTerm ? [] : words.filter(isSalt);
};

const readPart = (words) => {
  const [terms, rest] = [[], []];
  for (let at = 0; at < words.length;) {
    const term = termAt(words, at);
    if (term) terms.push(term);
    else rest.push(words[at]);
    at += term?.length ?? 1;
  }
  const name = unknownName(rest, terms.length > 0).map(spelling);
  return { words, terms, name, isKnown: terms.length > 0 };
};

// "High potassium" is a reaction, not a substance.
const isLabFinding = ([first, second]) =>
  /^(low|high|raised|elevated)$/.test(first) &&
  !/^(molecular|dose)$/.test(second);

// A slash parts two drugs, unless the words on its sides are one name: "pip/tazo".
const joinSlashedNames = (text) =>
  text.replace(/\b([a-z]+) ?\/ ?(?=([a-z]+))/gi, (slashed, left, right) =>
    exactTerms.has((left + right).toLowerCase()) ? `${left} ` : slashed,
  );

// A ward gives the same few drugs all day.
const partsByText = new Map();

const readText = (text) => {
  if (!partsByText.has(text)) {
    if (partsByText.size >= REMEMBERED_TEXTS) partsByText.clear();
    const parts = partsOf(joinSlashedNames(text)).map((words) =>
      isLabFinding(words) ? words.slice(2) : words,
    );
    partsByText.set(text, parts.map(readPart));
  }
  return partsByText.get(text);
};

/**
 * The substances that some texts name: known `ingredients`, the `namedClasses`, every class
 * that either belongs to, and the `parts`, which keep the words that the table does not know.
 */
export const substancesIn = (texts) => {
  const parts = texts.flatMap(readText);
  const all = (key) => [
    ...new Set(
      parts.flatMap(({ terms }) => terms.flatMap((term) => term[key])),
    ),
  ];
  const [ingredients, namedClasses] = [all("ingredients"), all("namedClasses")];
  const classes = [
    ...namedClasses,
    ...ingredients.map(classOf).filter(Boolean),
  ];
  return { ingredients, namedClasses, classes, parts };
};

export const overlaps = (some, others) =>
  some.some((one) => others.includes(one));

/** What a medication is made of, leaving out what it is dissolved in. */
export const activeIngredients = ({ name, ingredients = [] }) => {
  const texts =
    ingredients.length > 0 ? ingredients : [name.split(/\bin\b/i)[0]];
  const found = texts.flatMap((text) => {
    const { ingredients: known, parts } = substancesIn([text]);
    if (known.length > 0 || parts.length === 0) return known;
    const words = parts[0].words.filter(
      (word) => word.length === 1 || !isFiller(word),
    );
    const unsalted = words.filter((word) => !isSalt(word));
    return (unsalted.length > 0 ? unsalted : words).map(spelling).join(" ");
  });
  return [...new Set(found.filter(Boolean))];
};

/** True for two formulary entries that share an active ingredient. */
export const isSameDrug = (one, other) =>
  one.id === other.id ||
  overlaps(activeIngredients(one), activeIngredients(other));
