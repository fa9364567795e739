import { z } from "zod";
import {
  NOTE_LENGTH,
  choice,
  decimal,
  flag,
  id,
  listOf,
  note,
  optional,
  scan,
  scanEvidence,
  text,
} from "./fields.js";

export const MAX_OTHER_PACKS = 49;

/** What the nurse types on the confirm step. The `amount` check judges the number. */
export const doseDetailsForm = z.object({
  givenAmount: decimal(),
  site: optional(text()),
  note,
  prnReason: optional(text()),
});

export const administerForm = doseDetailsForm.extend({
  doseId: optional(id),
  wristbandCode: scan,
  barcode: scan,
  otherPacks: listOf(scan, MAX_OTHER_PACKS).optional(),
  scanOverride: flag.optional(),
  cosignBadgeCode: optional(scan),
  ...scanEvidence,
});

export const effectForm = z.object({ effect: text(NOTE_LENGTH) });

/** The checks that stop a wrong dose. An unexplained time or a missing signature only delays one. */
export const NEAR_MISS_CHECKS = [
  "patient",
  "medication",
  "allergy",
  "discharged",
  "order-ended",
  "already-recorded",
  "expired",
  "amount",
];

export const nearMissForm = z.object({
  check: choice(NEAR_MISS_CHECKS),
  medOrderId: optional(id),
  barcode: optional(scan),
  typedCodes: scanEvidence.typedCodes,
});
