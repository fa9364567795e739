import { amountText } from "@bedside/rules/amounts";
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
