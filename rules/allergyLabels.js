import { readAllergy, saysNoAllergies } from "./drugs/allergyEntry.js";

export { saysNoAllergies };

/** True if the table knows every substance that the entry lists, its reaction aside. */
const isChecked = (entry) => {
  const { parts } = readAllergy(entry).lists;
  return (
    parts.some(({ isKnown }) => isKnown) &&
    parts.every(({ isKnown, name }) => isKnown || name.length === 0)
  );
};

/** A patient's allergies as the banner shows them. An allergy outranks an "NKDA" beside it. */
export const allergyLabels = (allergies) => {
  if (!allergies?.length)
    return [{ text: "Allergies not recorded", kind: "unrecorded" }];
  const entries = allergies.filter((entry) => !saysNoAllergies(entry));
  if (entries.length === 0)
    return [{ text: "No known drug allergies", kind: "none" }];
  return entries.map((entry) =>
    isChecked(entry)
      ? { text: `Allergy: ${entry}`, kind: "allergy", entry }
      : {
          text: `Allergy: ${entry} (not checked automatically)`,
          kind: "unchecked",
          entry,
        },
  );
};
