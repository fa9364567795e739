import { prepareSignIn } from "./auth/prepareSignIn.js";
import { StartupError } from "./cli/StartupError.js";
import { buildApp } from "./http/app.js";
import { openService } from "./service/service.js";

const DRAIN_MS = 5000;

const LISTEN_PROBLEMS = {
  EADDRINUSE: "is already in use",
  EACCES: "needs more privileges",
  EADDRNOTAVAIL: "is not on this machine",
  ENOTFOUND: "is not on this machine",
};

/** Turns the usual reasons for not getting a port into one line that names the option. */
export const explainListenError = (error, { host, port, option }) =>
  LISTEN_PROBLEMS[error.code]
    ? new StartupError(
        `Port ${port} on ${host} ${LISTEN_PROBLEMS[error.code]}. Choose another with ${option}.`,
      )
    : error;

/** Starts one API process in the `serve`, `demo` or `stand-in` mode of `settings.mode`. */
export const startServer = async (settings) => {
  const { host, port } = settings;
  const service = await openService(settings);
  let app;
  const stop = async (graceMs = DRAIN_MS) => {
    // A connection that never sent a request would otherwise hold the door open.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), graceMs);
    await app?.close();
    clearTimeout(cutOff);
    await service.close();
  };
  try {
    await prepareSignIn(service);
    app = await buildApp(service);
    await app.ready();
    await settings.seed?.(app, service);
    // Whatever fell due while the server was down is settled before anyone reads a chart.
    await service.timers.start();
    await app.listen({ host, port }).catch((error) => {
      throw explainListenError(error, { host, port, option: "--port" });
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { app, service, port: app.server.address().port, stop };
};
