/** Every check that can refuse a request: its HTTP status and its usual message. */
export const CHECKS = {
  input: [400, "The request is not valid."],
  session: [401, "Your session has ended. Sign in again."],
  access: [403, "You do not have access to this."],
  "not-found": [404, "That record does not exist."],
  "too-large": [413, "The request is too large."],
  "rate-limit": [429, "Too many attempts. Wait a minute, then try again."],

  duplicate: [409, "That value is already in use."],
  stale: [409, "Someone else changed this record. Reload it, then try again."],
  state: [409, "This cannot be done to the record as it stands now."],
  idempotency: [422, "This Idempotency-Key was used for a different request."],
  "last-admin": [409, "The organisation needs at least one active admin."],
  caution: [422, "Read the caution, then accept it with a note to go on."],

  patient: [422, "Wristband does not match patient."],
  discharged: [409, "This patient has been discharged."],
  "order-ended": [409, "This order has ended."],
  "already-recorded": [409, "This has already been recorded."],

  medication: [422, "Medication does not match order."],
  allergy: [422, "Patient is allergic to this medication."],
  "not-acknowledged": [409, "Acknowledge this order before giving it."],
  expired: [422, "This pack has expired."],
  amount: [422, "The amount does not match the order."],
  time: [422, "This dose is outside its 60-minute window."],
  cosign: [422, "A second clinician must co-sign this high-alert dose."],

  label: [422, "Label does not match this specimen."],
  tube: [422, "Tube type does not match the order."],
  volume: [422, "That volume is not possible for this tube."],

  "already-owned": [409, "Someone else has taken this result."],
  "not-owner": [409, "Only the person who took this result can do that."],

  required: [422, "A required field is empty."],
  "not-active": [409, "This is not active for the patient."],
  author: [403, "Only the author can edit an entry."],
  "edit-window": [422, "Entries can be edited for 24 hours only."],
  superseded: [409, "This entry has already been edited."],
  "batch-size": [422, "A batch holds at most 20 patients."],
};

/** A failed check as plain data, which is what rules return. */
export const failure = (check, message = CHECKS[check][1], extra = {}) => ({
  check,
  message,
  ...extra,
});

/** A failed check that ends a request. `extra` goes to the caller with it. */
export class Refusal extends Error {
  constructor(check, message, extra) {
    const body = failure(check, message, extra);
    super(body.message);
    this.check = check;
    this.status = CHECKS[check][0];
    this.body = body;
  }

  /** A refusal about one input, which a form shows beside that field. */
  static ofField(field, problem, check = "input") {
    return new Refusal(check, `${field}: ${problem}`, {
      field,
      fields: { [field]: problem },
    });
  }
}

/** Throws the first failure, listing them all. */
export const refuseFailures = (failures) => {
  if (failures.length === 0) return;
  const { check, message, ...extra } = failures[0];
  throw new Refusal(check, message, { ...extra, failures });
};

/** Throws unless every caution has been accepted, with a note. */
export const refuseCautions = (cautions, { acceptCautions = [], note }) => {
  if (cautions.length === 0) return;
  const accepted = cautions.every(({ caution }) =>
    acceptCautions.includes(caution),
  );
  if (!accepted || !note) throw new Refusal("caution", undefined, { cautions });
};
