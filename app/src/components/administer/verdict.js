import { doseCautions } from "@bedside/rules/doseCautions";
import { doseFailures, packsOf } from "@bedside/rules/doseChecks";
import { doseDetailsForm } from "@bedside/rules/forms/dose";
import { problemsByField } from "@bedside/rules/forms/fields";
import { scanEvidence } from "../../utils/scanEvidence";

/** What the nurse can put right on the confirm step. Any other failure blocks the dose. */
export const FIXABLE_CHECKS = [
  "amount",
  "time",
  "cosign",
  "caution",
  "input",
  "rate-limit",
];

/** The order and dose that `{medOrderId, doseId}` point at, with what the rules need. */
export const givingOf = (mar, { medOrderId, doseId }, { now, timeZone }) => {
  const dose = mar.items.find(({ id }) => id === doseId);
  const order = mar.orders.find(
    ({ id }) => id === (medOrderId ?? dose?.medOrderId),
  );
  // Cancelling an order takes its future doses off the MAR.
  return (
    order && {
      mar,
      order,
      dose: dose ?? (doseId && { id: doseId, scheduledAt: now }),
      now,
      timeZone,
    }
  );
};

const scansOf = ({ wristband, packs: [first, ...others], signature }) => ({
  wristbandCode: wristband.code,
  barcode: first.code,
  otherPacks: others.map(({ code }) => code),
  cosignBadgeCode: signature?.badge?.code,
  cosignIdentity: signature?.proof,
  ...scanEvidence({
    wristbandCode: wristband,
    barcode: first,
    otherPacks: others,
    cosignBadgeCode: signature?.badge,
  }),
});

/** The rules' verdict on the dose in hand, and the request that would record it. */
export const verdictOn = (giving, pass) => {
  const details = { givenAmount: giving.order.dose, ...pass.details };
  const { accepted = [], scanOverride = false } = details;
  const { data, error } = doseDetailsForm.safeParse(details);
  const cautions = doseCautions(giving);
  const body = {
    ...data,
    ...scansOf(pass),
    doseId: giving.dose?.id,
    scanOverride,
    acceptCautions: accepted,
  };
  const failures = doseFailures(giving, body);
  const failed = (name) => failures.find(({ check }) => check === name);
  const isAccepted = cautions.every(({ caution }) =>
    accepted.includes(caution),
  );
  const offTime = doseFailures(giving, { ...body, scanOverride: false }).find(
    ({ check }) => check === "time",
  );
  const needsNote = Boolean(
    cautions.length > 0 || offTime || data?.givenAmount < giving.order.dose,
  );

  const problems = error
    ? problemsByField(error)
    : {
        givenAmount: failed("amount")?.message,
        scanOverride:
          offTime &&
          !scanOverride &&
          "Tick the override to give this dose now.",
        accepted: !isAccepted && "Tick that you have read the caution.",
        note: needsNote && !data.note && "Say why in the note.",
      };
  return {
    ...{ details, body, cautions, isAccepted, offTime, needsNote, problems },
    blocker: failures.find(({ check }) => !FIXABLE_CHECKS.includes(check)),
    wrongAmount:
      data?.givenAmount > giving.order.dose ? failed("amount") : null,
    packs: packsOf(giving, body),
    needsCosigner: giving.order.medication.highAlert && !pass.signature,
  };
};
