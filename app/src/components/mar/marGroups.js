import { isRunning, isWaiting } from "@bedside/rules/medPass";
import { EFFECT_AFTER, isOverdue } from "@bedside/rules/schedule";
import { DAY, ms } from "@bedside/rules/time";

/** True for a PRN dose of the last day whose effect should have been noted by now. */
export const awaitsEffect = (order, dose, now) => {
  const age = now - ms(dose.givenAt);
  return (
    order.prn &&
    dose.status === "given" &&
    age >= EFFECT_AFTER &&
    age < DAY &&
    !dose.history.some(({ kind }) => kind === "effect")
  );
};

export const isEarlier = ({ recordedAt, scheduledAt }, now) =>
  Boolean(recordedAt) && now - Math.max(ms(recordedAt), ms(scheduledAt)) > DAY;

/** The MAR's groups that have anything in them, each `{title, rows: [{order, dose}]}`. */
export const marGroups = (mar, now, withEarlier) => {
  const orderById = new Map(mar.orders.map((order) => [order.id, order]));
  const doses = (test) =>
    mar.items
      .filter(test)
      .map((dose) => ({ order: orderById.get(dose.medOrderId), dose }));
  const recorded = (status) =>
    doses(
      (dose) =>
        dose.status === status && (withEarlier || !isEarlier(dose, now)),
    ).sort((a, b) => ms(b.dose.recordedAt) - ms(a.dose.recordedAt));
  const running = (test) =>
    mar.orders
      .filter((order) => isRunning(order, now) && test(order))
      .map((order) => ({ order }));
  const hasNoDoseAhead = ({ id, prn, status }) =>
    !prn &&
    status !== "new" &&
    !mar.items.some((dose) => dose.medOrderId === id && dose.status === "due");

  return Object.entries({
    "New orders": running(({ status }) => status === "new"),
    Overdue: doses((dose) => isOverdue(dose, now)),
    Due: doses((dose) => isWaiting(dose, now) && !isOverdue(dose, now)),
    "As needed": running(({ prn, status }) => prn && status !== "new"),
    Given: recorded("given"),
    Held: recorded("held"),
    "Not given": recorded("notGiven"),
    "Due later": [
      ...doses((dose) => dose.status === "due" && !isWaiting(dose, now)),
      ...running(hasNoDoseAhead),
    ],
  })
    .filter(([, rows]) => rows.length > 0)
    .map(([title, rows]) => ({ title, rows }));
};
