import { nameWords } from "../names.js";

/** One spelling for "sulpha" and "sulfa", "amoxycillin" and "amoxicilline", singular and plural. */
export const spelling = (word) => {
  const singular = word.replace(/(?<=.{3})s$/, "");
  if (singular.length <= 3) return singular;
  return singular
    .replaceAll("ph", "f")
    .replaceAll("y", "i")
    .replace(/([a-z])\1+/g, "$1")
    .replace(/(?<=.{4})e$/, "");
};

const wordSet = (words) => {
  const spellings = new Set(words.split(/\s+/).map(spelling));
  return (word) => spellings.has(spelling(word));
};

export const isSalt =
  wordSet(`sodium disodium potassium calcium magnesium zinc ferrous ferric aluminum
  aluminium silver hydrochloride hcl hydrobromide chloride bromide sulfate bisulfate phosphate acetate citrate
  tartrate bitartrate succinate maleate mesylate besylate fumarate gluconate lactate carbonate bicarbonate
  oxide hydroxide nitrate hyclate monohydrate trihydrate tromethamine axetil benzathine`);

/** Words that name no substance: forms, routes, reactions and the words between them. */
export const isFiller =
  wordSet(`tablet tab capsule cap caplet injection inj injectable infusion solution soln
  suspension syrup elixir liquid cream ointment gel patch drop spray inhaler suppository powder vial ampoule
  ampule syringe prefilled pen bag premix flush oral po iv im sc subcutaneous intravenous topical eye ear nasal
  rectal er xr sr xl cr dr ec ir mr ds la extended delayed modified immediate release coated enteric chewable
  dispersible forte acid mg mcg ml unit drug medication medicine med product class group family based containing
  antibiotic agent all any other allergy allergies allergic reaction intolerance intolerant sensitivity
  sensitive rash hives urticaria itch itching itchy swelling angioedema anaphylaxis anaphylactic nausea vomiting
  diarrhea diarrhoea cough wheeze headache dizziness confusion upset stomach gi bleed bleeding pain severe mild
  moderate unknown possible suspected childhood child history hx cause caused gives to of in on as a an the per
  with for from by no not has had`);

/** Words that need the next word to name something: vitamin K is not vitamin D. */
export const isFamily = wordSet(
  "vitamin anti factor interferon human red blue yellow white normal",
);

const STRENGTH =
  /\d[\d.,]*\s*(?:(?:mg|mcg|ug|g|ml|l|units?|iu|meq|mmol)\b|%)/gi;
// "Heparin-free" and "non-aspirin" name what is absent.
const ABSENT =
  /\p{L}+[- ]free\b(?! (?:base|acid))|\bnon[- ]?(?!steroid)(?<=[- ])\p{L}+/giu;
const BETWEEN_PARTS = /[,;:/()[\]+&\n]|\s[-–—]\s|\b(?:and|with|or)\b/i;

/** A text's parts, each as its words, without strengths. */
export const partsOf = (text) =>
  text
    .replace(/[βß]/g, "beta ")
    .replace(STRENGTH, " ")
    .replace(ABSENT, " ")
    .split(BETWEEN_PARTS)
    .map((part) => nameWords(part).flatMap((word) => word.match(/\d+|\D+/g)))
    .filter((words) => words.length > 0);
