import Big from "big.js";
import { isEarly } from "./orderOfDraw.js";
import { failure } from "./refusals.js";
import { sameCode } from "./scannedText.js";
import { durationText, ms, timeText } from "./time.js";
import { checkWristband } from "./wristband.js";

/** In the order that they are reported. A refusal by any of them is a near miss. */
export const COLLECTION_CHECKS = [
  "patient",
  "label",
  "discharged",
  "order-ended",
  "already-recorded",
  "tube",
  "volume",
];

const OVERFILL = 1.1;
const UNLISTED_MIN_CAPACITY_ML = 20;

const when = (instant, { now, timeZone }) => timeText(instant, now, timeZone);

/** `labelOwner` is the specimen that the scanned label was made for, where that is known. */
const checkLabel = ({ patient, tube, labelOwner }, { labelCode }) => {
  if (sameCode(labelCode, tube.labelCode)) return null;
  if (sameCode(labelCode, patient.wristbandCode)) {
    return failure("label", "That is the wristband, not a tube label.");
  }
  if (!labelOwner) return failure("label");
  if (labelOwner.patientId !== patient.id) {
    return failure("label", "This label belongs to another patient.", {
      otherPatient: true,
    });
  }
  if (labelOwner.replacedAt) {
    return failure("label", "This label was replaced by a redraw.");
  }
  if (labelOwner.status !== "pending") {
    return failure("label", "This label is for a tube that is not pending.");
  }
  return failure(
    "label",
    "This label is for another of this patient's tubes.",
    {
      otherSpecimenId: labelOwner.id,
    },
  );
};

const checkNotRecorded = (facts) => {
  const { status, recordedAt, recordedBy, recordedByName } = facts.tube;
  if (!recordedAt) return null;
  const outcome =
    status === "collected" ? "collected" : "recorded as not collected";
  return failure(
    "already-recorded",
    `Already ${outcome} by ${recordedByName}, ${when(recordedAt, facts)}.`,
    { recordedBy, recordedAt },
  );
};

const checkTubeType = ({ tube, tubeOf }, { tubeType }) =>
  tubeOf(tubeType).id === tube.type.id
    ? null
    : failure("tube", undefined, { expected: tube.type.name });

/** The most that can be in the tube: its largest size, or a little over what was ordered. */
export const capacityMl = ({ type, volumeMl }) =>
  type.maxVolumeMl
    ? Math.max(type.maxVolumeMl, Big(volumeMl).times(OVERFILL).toNumber())
    : Math.max(UNLISTED_MIN_CAPACITY_ML, volumeMl * 2);

const checkVolume = ({ tube }, { volumeMl }) => {
  const capacity = capacityMl(tube);
  return volumeMl > 0 && volumeMl <= capacity
    ? null
    : failure("volume", undefined, { capacityMl: capacity });
};

/**
 * Every failed check, in order. What `entry` does not hold yet is not checked, so the app
 * can ask after each scan. `facts` is {patient, tube, tubeOf, labelOwner, now, timeZone}.
 */
export const collectionFailures = (facts, entry) => {
  const { patient, tube } = facts;
  const has = (field) => entry[field] != null;
  return [
    has("wristbandCode") && checkWristband(patient, entry),
    has("labelCode") && checkLabel(facts, entry),
    patient.status === "discharged" && failure("discharged"),
    tube.status === "cancelled" &&
      failure("order-ended", "This order was cancelled."),
    checkNotRecorded(facts),
    has("tubeType") && checkTubeType(facts, entry),
    has("volumeMl") && checkVolume(facts, entry),
  ].filter(Boolean);
};

const shortDraw = ({ tube }, { volumeMl }) => {
  const percent = tube.type.minFillPercent;
  const least = Big(tube.volumeMl).times(percent).div(100);
  return (
    least.gt(volumeMl) && {
      caution: "short-draw",
      message: `Short draw: ${volumeMl} mL is under ${percent}% of ${tube.volumeMl} mL. The lab may reject it.`,
    }
  );
};

const earlyDraw = (facts) => {
  const early = facts.tube.tests.find((test) => isEarly(test, facts.now));
  return (
    early && {
      caution: "early-draw",
      message: `This timed draw is ${durationText(ms(early.dueAt) - ms(facts.now))} early. It is due ${when(early.dueAt, facts)}.`,
    }
  );
};

const doseGiven = (facts) => {
  const level = facts.tube.tests.find(({ doseGivenAt }) => doseGivenAt);
  return (
    level && {
      caution: "dose-given",
      message: `${level.test} was to be drawn before a dose that has been given (${when(level.doseGivenAt, facts)}). The level may read high.`,
    }
  );
};

export const collectionCautions = (facts, entry) =>
  [shortDraw(facts, entry), earlyDraw(facts), doseGiven(facts)].filter(Boolean);
