import { saysNoAllergies } from "@bedside/rules/allergyLabels";
import { nameWords } from "@bedside/rules/names";
import { allergiesIn } from "../hl7/allergies.js";

const sameAllergen = (a, b) => nameWords(a).join() === nameWords(b).join();

/** A list grows by AL1 and IAM, and shrinks only where an IAM removes an entry by name. */
export const allergiesAfter = (known, { segments }, { onlyAdd } = {}) => {
  const sent = allergiesIn(segments);
  if (sent.length === 0) return known;
  let list = known;
  for (const { allergen, removed } of sent) {
    const others = list.filter((entry) => !sameAllergen(entry, allergen));
    if (removed && !onlyAdd) list = others;
    if (!removed && others.length === list.length) list = [...list, allergen];
  }
  const real = list.filter((entry) => !saysNoAllergies(entry));
  return real.length > 0 ? real : list;
};

/** The allergy changes of a held message that the chart does not already have. */
export const missingAllergies = ({ segments }, patient) =>
  allergiesIn(segments)
    .filter(({ allergen, removed }) => {
      const charted = patient?.allergies.some((entry) =>
        sameAllergen(entry, allergen),
      );
      return removed ? charted : !charted && !saysNoAllergies(allergen);
    })
    .map(({ allergen, removed }) => ({
      kind: "allergy",
      text: `${removed ? "Allergy removed" : "Allergy"}: ${allergen}`,
    }));
