import pino from "pino";

// A driver's message can quote a row, so only the error's kind and frames are logged.
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  frames: String(error?.stack)
    .split("\n")
    .filter((line) => line.startsWith("    at "))
    .slice(0, 12),
});

export const createLog = (destination = process.stderr) =>
  pino(
    {
      level: process.env.LOG_LEVEL ?? "warn",
      serializers: {
        err: describeError,
        req: (request) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    destination,
  );
