import Big from "big.js";
import { amountText, convert } from "./amounts.js";
import { activeIngredients, isSameDrug } from "./drugs/substances.js";
import { DAY, ms } from "./time.js";

export const orderOf = (mar, { medOrderId }) =>
  mar.orders.find(({ id }) => id === medOrderId);

const givenDoses = (mar) =>
  mar.items
    .filter(({ status }) => status === "given")
    .sort((a, b) => ms(b.givenAt) - ms(a.givenAt));

export const lastDoseOf = (mar, order) =>
  givenDoses(mar).find(({ medOrderId }) => medOrderId === order.id);

/** Doses of this order's drug under any order, given less than `within` ago, latest first. */
export const recentDosesOfDrug = (mar, order, now, within) => {
  const orderIds = mar.orders
    .filter(({ medication }) => isSameDrug(medication, order.medication))
    .map(({ id }) => id);
  return givenDoses(mar).filter(
    ({ medOrderId, givenAt }) =>
      orderIds.includes(medOrderId) && ms(now) - ms(givenAt) < within,
  );
};

const isSingleDrug = (medication) => activeIngredients(medication).length === 1;

/**
 * How much of this order's drug was given in the last 24 hours, under any order. What cannot be
 * added up, such as a combination tablet, is listed beside the sum.
 */
export const dayTotalText = (mar, order, now) => {
  let total = Big(0);
  const others = new Map();
  for (const dose of recentDosesOfDrug(mar, order, now, DAY)) {
    const source = orderOf(mar, dose);
    // Tablets and millilitres of two products hold different amounts of the drug.
    const isComparable =
      source.medicationId === order.medicationId ||
      (isSingleDrug(source.medication) &&
        isSingleDrug(order.medication) &&
        ["mg", "units", "mEq", "mmol"].some((unit) =>
          convert(1, source.doseUnit, unit),
        ));
    const amount =
      isComparable &&
      convert(dose.givenAmount, source.doseUnit, order.doseUnit);
    if (amount) total = total.plus(amount);
    else
      others.set(source, Big(dose.givenAmount).plus(others.get(source) ?? 0));
  }
  const listed = [...others].map(
    ([{ doseUnit, medication }, amount]) =>
      `${amountText(amount, doseUnit)} of ${medication.name}`,
  );
  const sums = total.gt(0)
    ? [amountText(total, order.doseUnit), ...listed]
    : listed;
  return sums.join(" + ") || "None";
};
