import { named } from "./segment.js";

// IAM-6 deletes, or IAM-17 says inactive or erroneous.
const isRemoval = (segment) =>
  segment.name === "IAM" &&
  (segment.code(6) === "D" || ["I", "E"].includes(segment.code(17)));

const allergenOf = (segment) => {
  const { label } = segment.first(3);
  if (/\p{L}/u.test(label)) return label;
  return label && `Allergen code ${label} ${segment.get(3, 3)}`.trim();
};

/** AL1 and IAM as `{allergen, removed}`, in the order sent. */
export const allergiesIn = (segments) =>
  named(segments, "AL1", "IAM")
    .map((segment) => ({
      allergen: allergenOf(segment),
      removed: isRemoval(segment),
    }))
    .filter(({ allergen }) => allergen);
