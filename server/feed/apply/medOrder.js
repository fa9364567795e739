import { amountText, convert, unitText } from "@bedside/rules/amounts";
import { readDecimal } from "@bedside/rules/decimal";
import { ndcReadings } from "@bedside/rules/packs";
import { findMedicationByCode } from "../../medications/medications.js";
import { Hold } from "./Hold.js";
import { scheduleOf } from "./medSchedule.js";

// HL7 table 0162, in words that cannot be misread.
const ROUTES = new Map(
  Object.entries({
    PO: "oral",
    IV: "IV",
    IM: "IM",
    SC: "subcutaneous",
    SQ: "subcutaneous",
    SL: "sublingual",
    PR: "rectal",
    TP: "topical",
    TD: "transdermal",
    IH: "inhaled",
    NS: "nasal",
    IN: "intranasal",
    NG: "nasogastric",
    GTT: "gastrostomy tube",
    OP: "ophthalmic",
    OT: "otic",
    VG: "vaginal",
    ID: "intradermal",
    BU: "buccal",
    EP: "epidural",
    IT: "intrathecal",
  }),
);
const PIECES = ["tablets", "capsules"];
const AMOUNT_AND_UNIT = /([\d.,]*) ?([^\s\d.,/()]+)/g;

const unclear = (problem) => new Hold("drug", problem);

/** Pharmacies send an NDC as 11 digits, one of them padding. A pack's barcode holds ten. */
const spellingsOf = (code) => {
  const hyphenated = code.replace(/^(\d{5})(\d{4})(\d\d)$/, "$1-$2-$3");
  const ndcs = ndcReadings(hyphenated).map((ndc) =>
    ndc.replace(/^(.{5})(.{4})/, "$1-$2-"),
  );
  return [code, ...ndcs];
};

const findDrug = async (write, codes) => {
  if (codes.length === 0) throw unclear("RXE-2 has no drug code.");
  const found = new Map();
  for (const code of codes.flatMap(spellingsOf)) {
    const medication = await findMedicationByCode(write, code);
    if (medication) found.set(medication.id, medication);
  }
  if (found.size > 1)
    throw unclear("Its codes match more than one medication.");
  if (found.size === 0) {
    throw new Hold(
      "formulary",
      `The formulary has no drug with the code "${codes[0]}".`,
    );
  }
  return [...found.values()][0];
};

const doseOf = ({ amount, maxAmount, timing }) => {
  if (!amount) throw unclear("RXE-3 has no amount.");
  const { value, problem } = readDecimal(amount);
  if (problem) throw unclear(`The amount in RXE-3 is not clear. ${problem}`);
  if (maxAmount && readDecimal(maxAmount).value !== value) {
    throw unclear("Its dose is a range.");
  }
  if (
    timing.quantity &&
    ![1, value].includes(readDecimal(timing.quantity).value)
  ) {
    throw unclear("Its timing gives another amount than RXE-3.");
  }
  return value;
};

const partsOf = (text) =>
  [...text.matchAll(AMOUNT_AND_UNIT)].map(([, amount, unit]) => ({
    amount: readDecimal(amount).value,
    unit,
  }));

const unitFits = (unit, { name, strength }) => {
  const measures = (text, other) =>
    partsOf(text).some((part) => convert(1, other, part.unit));
  if (!PIECES.includes(unitText(unit))) return measures(strength, unit);
  const forms = [...PIECES, "mL"].filter((form) =>
    measures(`${strength} ${name}`, form),
  );
  return forms.length === 0 || forms.includes(unitText(unit));
};

const doseUnitOf = ({ units }, medication) => {
  if (units.length === 0) throw unclear("RXE-5 has no unit.");
  // A unit may be sent as a local code with its name beside it.
  const unit = units.find((each) => unitFits(each, medication));
  if (unit) return unitText(unit);
  throw unclear(
    `The unit "${units[0]}" does not fit the formulary's ${medication.strength}.`,
  );
};

const requireSameStrength = ({ strength }, medication) => {
  if (!strength) return;
  const [sent] = partsOf(strength);
  const agrees = ({ amount, unit }) =>
    amount && convert(amount, unit, sent.unit)?.eq(sent.amount);
  if (sent?.amount && partsOf(medication.strength).some(agrees)) return;
  throw unclear(
    `Its strength, ${strength}, is not the formulary's ${medication.strength}.`,
  );
};

const routeOf = ({ routes }) => {
  if (routes.length > 1) throw unclear("It allows more than one route.");
  const { code = "", text = "" } = routes[0] ?? {};
  const route = ROUTES.get(code.toUpperCase()) ?? text;
  if (!/\p{L}{2}/u.test(route)) throw unclear("RXR-1 names no route.");
  return route;
};

/** A pharmacy order's fields for `orderForm`, if it leaves nothing to interpret. */
export const medOrderFields = async (write, order, replaced) => {
  const { terms } = order;
  if (!terms.encoded)
    throw unclear("The pharmacy has not encoded it: it has no RXE.");
  if (terms.mixed || terms.rate)
    throw unclear("It is a mixture or an infusion.");
  const medication = await findDrug(write, terms.codes);
  requireSameStrength(terms, medication);
  const [dose, doseUnit] = [doseOf(terms), doseUnitOf(terms, medication)];
  const medOrder = {
    ...{ medicationId: medication.id, dose, doseUnit, route: routeOf(terms) },
    ...(await scheduleOf(write, order, replaced)),
  };
  const summary = `${medication.name} ${amountText(dose, doseUnit)}`;
  const text = [summary, terms.timing.condition, ...terms.directions]
    .filter(Boolean)
    .join(". ");
  return [{ kind: "med", text, medOrder }];
};
