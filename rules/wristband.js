import { failure } from "./refusals.js";
import { SCAN_LIFETIME_SECONDS, sameCode } from "./scannedText.js";

/** The `patient` check that doses and specimens share. Returns a failure, or null. */
export const checkWristband = (patient, { wristbandCode, scanAgeSeconds }) => {
  if (!sameCode(wristbandCode ?? "", patient.wristbandCode)) {
    return failure("patient");
  }
  if (scanAgeSeconds > SCAN_LIFETIME_SECONDS) {
    return failure(
      "patient",
      "The wristband scan is over 10 minutes old. Scan it again.",
      { scanExpired: true },
    );
  }
  return null;
};
