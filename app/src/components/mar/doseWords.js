import { amountText } from "@bedside/rules/amounts";
import { nameWords } from "@bedside/rules/names";
import { frequencyText } from "@bedside/rules/schedule";

export const STATUS_LOOKS = {
  due: { word: "Due", tone: "info" },
  given: { word: "Given", tone: "success" },
  held: { word: "Held", tone: "warning" },
  notGiven: { word: "Not given", tone: "neutral" },
};

export const orderLine = (order) =>
  [
    amountText(order.dose, order.doseUnit),
    order.route,
    frequencyText(order),
  ].join(" · ");

/** An order's own text, unless it only repeats the drug, dose, route and frequency. */
export const instructionsOf = (order) => {
  const shown = nameWords(`${order.medication.name} ${orderLine(order)}`);
  return nameWords(order.text).some((word) => !shown.includes(word))
    ? order.text
    : null;
};

export const drugAndAmount = (order, amount = order.dose) =>
  `${order.medication.name} ${amountText(amount, order.doseUnit)}`;

export const productText = ({ name, strength }) => `${name} ${strength}`;

export const recordedLine = (order, dose) =>
  [
    amountText(dose.givenAmount ?? order.dose, order.doseUnit),
    order.route,
    dose.recordedByName && `by ${dose.recordedByName}`,
  ]
    .filter(Boolean)
    .join(" · ");
