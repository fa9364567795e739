import { serverNow } from "../services/serverClock";

/**
 * What a write says about its scans. `scans` maps each body field to the Scanner's result,
 * or to a list of them, and must include `wristbandCode`.
 */
export const scanEvidence = (scans) => ({
  scanAgeSeconds: Math.max(
    0,
    Math.round((serverNow() - scans.wristbandCode.at) / 1000),
  ),
  typedCodes: Object.entries(scans).flatMap(([field, scan]) =>
    [scan]
      .flat()
      .filter((one) => one?.typedReason)
      .map(({ typedReason }) => ({ field, reason: typedReason })),
  ),
});
