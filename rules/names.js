/** A name's words, without case, accents or punctuation. */
export const nameWords = (name) =>
  name
    .normalize("NFKD")
    .replace(/\p{M}|['’]/gu, "")
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The part before the comma of "Family, Given"; otherwise the last word. */
const familyName = (name) =>
  name.includes(",")
    ? nameWords(name.split(",")[0]).join("")
    : (nameWords(name).at(-1) ?? "");

/** The ids of patients who share a family name with another patient on the same unit. */
export const similarNameIds = (patients) => {
  const namesakes = new Map();
  for (const { id, unitId, name } of patients) {
    const key = `${unitId} ${familyName(name)}`;
    namesakes.set(key, (namesakes.get(key) ?? new Set()).add(id));
  }
  return new Set(
    [...namesakes.values()].flatMap((ids) => (ids.size > 1 ? [...ids] : [])),
  );
};

const bedCollator = new Intl.Collator("en", { numeric: true });

/** Walking order: bed 2 comes before bed 10. */
export const compareBeds = (a, b) => bedCollator.compare(a.bed, b.bed);
