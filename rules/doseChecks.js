import { matchAllergies } from "./allergies.js";
import { checkAmount } from "./amounts.js";
import { lastDoseOf } from "./doseHistory.js";
import { expiryOf, isPackOf, readPack } from "./packs.js";
import { CHECKS, failure } from "./refusals.js";
import { DOSE_WINDOW, hasEnded, isInWindow } from "./schedule.js";
import { dateText, durationText, ms, timeText, wallClock } from "./time.js";
import { checkWristband } from "./wristband.js";

/**
 * The checks on a dose, which the app runs at the scan and the server runs again at the write.
 * A `giving` is `{mar, order, dose, now, timeZone}`, with no dose for a PRN.
 * An `attempt` is the administer body, with `giverId` and the `cosigner` that it proved.
 */

const STATUS_WORDS = {
  given: "given",
  held: "held",
  notGiven: "recorded as not given",
};

const scansOf = ({ barcode, otherPacks = [] }) => [barcode, ...otherPacks];

/** The lot and expiry of every pack that was scanned. */
export const packsOf = ({ now, timeZone }, attempt) =>
  scansOf(attempt)
    .map(readPack)
    .map((pack) => ({
      lot: pack.lot,
      ...expiryOf(pack, wallClock(now, timeZone)),
    }));

/** The record that already fills this slot. A PRN ordered once has one slot. */
const earlierRecord = ({ mar, order, dose }) => {
  if (dose) return STATUS_WORDS[dose.status] && dose;
  return order.frequencyHours === 0 && lastDoseOf(mar, order);
};

export const alreadyRecorded = (dose, now, timeZone) =>
  failure(
    "already-recorded",
    `Already ${STATUS_WORDS[dose.status]}${dose.recordedByName ? ` by ${dose.recordedByName}` : ""} at ${timeText(dose.recordedAt, now, timeZone)}.`,
    { recordedBy: dose.recordedBy, recordedAt: dose.recordedAt },
  );

export const isOffTime = ({ order, dose, now }) =>
  dose ? !isInWindow(dose, now) : ms(now) < ms(order.startAt) - DOSE_WINDOW;

/** Why this user cannot co-sign for the giver, as a failure, or null. */
export const checkCosigner = (cosigner, giverId) => {
  const problem =
    cosigner.problem ??
    (cosigner.id === giverId && "You cannot co-sign your own dose.");
  if (problem) return failure("cosign", problem);
  return cosigner.active && cosigner.canCosign
    ? null
    : failure("cosign", "That person is not allowed to co-sign.");
};

const patient = ({ mar }, attempt) => checkWristband(mar.patient, attempt);

const medication = ({ order }, attempt) =>
  !scansOf(attempt).every((scan) => isPackOf(scan, order.medication)) &&
  failure("medication");

const allergy = ({ mar, order }) => {
  const { blocking } = matchAllergies(mar.patient.allergies, order.medication);
  return (
    blocking.length > 0 &&
    failure("allergy", undefined, { allergies: blocking })
  );
};

const discharged = ({ mar }) =>
  mar.patient.status === "discharged" && failure("discharged");

const orderEnded = (giving) => {
  const { order, now } = giving;
  // An order that its last dose completed answers with who gave that dose.
  const isCompleted = order.status === "completed" && !earlierRecord(giving);
  if (order.status === "cancelled")
    return failure("order-ended", "This order has been cancelled.");
  return (hasEnded(order, now) || isCompleted) && failure("order-ended");
};

const notAcknowledged = ({ order }) =>
  order.status === "new" && failure("not-acknowledged");

const recorded = (giving) => {
  const record = earlierRecord(giving);
  return record && alreadyRecorded(record, giving.now, giving.timeZone);
};

const expired = (giving, attempt) => {
  const pack = packsOf(giving, attempt).find(
    (one) => one.expired || one.unreadable,
  );
  if (!pack) return null;
  return pack.unreadable
    ? failure("expired", "This pack's barcode has an impossible expiry date.")
    : failure("expired", `This pack expired on ${dateText(pack.date)}.`);
};

const amount = ({ order }, attempt) => checkAmount(order, attempt);

const time = (giving, { scanOverride, note }) => {
  if (!isOffTime(giving) || (scanOverride && note)) return null;
  const late =
    ms(giving.now) - ms(giving.dose?.scheduledAt ?? giving.order.startAt);
  const offBy = `${durationText(Math.abs(late))} ${late > 0 ? "late" : "early"}`;
  return failure(
    "time",
    `${CHECKS.time[1]} It is ${offBy}: to give it now, override with a note.`,
    {
      needsNote: true,
      offBy,
    },
  );
};

const cosign = ({ order }, { cosigner, giverId }) =>
  cosigner
    ? checkCosigner(cosigner, giverId)
    : order.medication.highAlert && failure("cosign");

const CHECKS_IN_ORDER = [
  patient,
  medication,
  allergy,
  discharged,
  orderEnded,
  notAcknowledged,
  recorded,
  expired,
  amount,
  time,
  cosign,
];

/** Every check that fails, in the order that the API reports them. */
export const doseFailures = (giving, attempt) =>
  CHECKS_IN_ORDER.map((check) => check(giving, attempt)).filter(Boolean);
