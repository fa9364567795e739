import { matchAllergies } from "./allergies.js";
import { amountText } from "./amounts.js";
import { lastDoseOf, orderOf, recentDosesOfDrug } from "./doseHistory.js";
import { frequencyText, intervalOf } from "./schedule.js";
import { isSameTest } from "./testNames.js";
import { HOUR, durationText, ms, timeText } from "./time.js";

const RECENT = 2 * HOUR;

/** The latest result under each name that a medication watches: `[{name, result}]`. */
export const watchedResults = (mar, { watchResults }) =>
  watchResults.map((name) => ({
    name,
    result: mar.results.find((result) => isSameTest(result.name, name)),
  }));

const agoText = (dose, now) =>
  `${durationText(ms(now) - ms(dose.givenAt))} ago`;

const prnInterval = ({ mar, order, now }) => {
  const last = order.prn && lastDoseOf(mar, order);
  if (!last || ms(now) - ms(last.givenAt) >= intervalOf(order)) return null;
  return `The last dose was ${agoText(last, now)}. The order is ${frequencyText(order)}.`;
};

const recentDose = ({ mar, order, dose, now }) => {
  const within = Math.min(RECENT, intervalOf(order) / 2 || RECENT);
  const recent = recentDosesOfDrug(mar, order, now, within).find((given) =>
    order.prn ? given.medOrderId !== order.id : given.id !== dose.id,
  );
  if (!recent) return null;
  const { medication, doseUnit } = orderOf(mar, recent);
  return `${medication.name} ${amountText(recent.givenAmount, doseUnit)} was given ${agoText(recent, now)} by ${recent.recordedByName}.`;
};

const relatedAllergy = ({ mar, order: { medication } }) => {
  const { related } = matchAllergies(mar.patient.allergies, medication);
  return (
    related.length > 0 &&
    `${medication.name} is related to an allergy: ${related.join("; ")}.`
  );
};

const criticalResult = ({ mar, order, now, timeZone }) =>
  watchedResults(mar, order.medication)
    .filter(({ result }) => result?.critical)
    .map(
      ({ result }) =>
        `${result.name} is critical: ${`${result.value} ${result.unit}`.trim()} (${timeText(result.resultedAt, now, timeZone)}).`,
    )
    .join(" ");

/** True if this is the order's first dose at or after the time that the level is due. */
const followsLevel = ({ mar, order, dose, now }, { dueAt }) => {
  if (order.prn) {
    const last = lastDoseOf(mar, order);
    return ms(now) >= ms(dueAt) && !(last && ms(last.givenAt) >= ms(dueAt));
  }
  const wait = ms(dose.scheduledAt) - ms(dueAt);
  const isFirst = ms(dose.scheduledAt) === ms(order.startAt);
  return wait >= 0 && (isFirst || wait < intervalOf(order));
};

const levelPending = (giving) =>
  giving.mar.pendingLevels
    .filter(
      (level) =>
        level.medOrderId === giving.order.id && followsLevel(giving, level),
    )
    .map(
      ({ test }) => `${test} has not been drawn, and is due before this dose.`,
    )
    .join(" ");

const CAUTIONS = {
  "prn-interval": prnInterval,
  "recent-dose": recentDose,
  "related-allergy": relatedAllergy,
  "critical-result": criticalResult,
  "level-pending": levelPending,
};

/** What must be accepted with a note before this dose is given. */
export const doseCautions = (giving) =>
  Object.entries(CAUTIONS)
    .map(([caution, find]) => ({ caution, message: find(giving) }))
    .filter(({ message }) => message);
