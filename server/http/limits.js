const KIB = 1024;
const MIB = 1024 * KIB;

export const LIMITS = {
  bodyBytes: 256 * KIB,
  uploadBytes: 10 * MIB,
  socketMessageBytes: 4 * KIB,
  requestMs: 60_000,
  requestsPerMinute: 20_000,
};
