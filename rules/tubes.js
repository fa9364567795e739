import { nameWords } from "./names.js";

const FILLER_WORDS = ["top", "topped", "tube", "tubes", "cap", "vacutainer"];

/** What counts as the same name: "Light-Blue top" and "light blue" do. */
export const tubeKey = (name) =>
  nameWords(name)
    .filter((word) => !FILLER_WORDS.includes(word))
    .join("") || name.trim().toLowerCase();

export const tubeKeys = ({ name, aliases }) => [name, ...aliases].map(tubeKey);

/** A type that the catalogue lacks: drawn last, with nothing claimed about it. */
const unlistedTube = (name) => ({
  id: `unlisted ${tubeKey(name)}`,
  name,
  capColour: null,
  additive: null,
  inversions: null,
  maxVolumeMl: null,
  minFillPercent: 50,
  drawOrder: Number.MAX_SAFE_INTEGER,
});

/**
 * Returns `tubeOf(text)`. Text matches a whole name, or two names of one tube, as in
 * "Lavender (EDTA)". Part of a name never matches: royal blue is not light blue.
 */
export const tubeFinder = (catalogue) => {
  const entries = catalogue.map((tube) => ({ tube, keys: tubeKeys(tube) }));
  const joinsTwo = (keys, key) =>
    keys.some(
      (first) =>
        key.startsWith(first) && keys.includes(key.slice(first.length)),
    );
  const find = (text) => {
    const key = tubeKey(text);
    const entry =
      entries.find(({ keys }) => keys.includes(key)) ??
      entries.find(({ keys }) => joinsTwo(keys, key));
    return entry?.tube ?? unlistedTube(text);
  };
  const found = new Map();
  return (text) => {
    if (!found.has(text)) found.set(text, find(text));
    return found.get(text);
  };
};
