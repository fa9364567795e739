import { heldCriticalReminder } from "./announceHold.js";
import { addCommands } from "./commands/commands.js";
import { heldForPatient } from "./heldMessages.js";
import { receive } from "./receive.js";
import { feedRoutes } from "./routes.js";
import { testCodeRoutes } from "./testCodes.js";

const setUp = (app, service) => {
  const { host, mllpPort: port, mllpEnv: env = process.env } = service.settings;
  if (port === undefined) return;
  app.addHook("onReady", async () => {
    const { listen } = await import("./mllp/listener.js");
    service.feed = await listen(
      { host, port, env, log: service.log },
      (frame) => receive(service, frame),
    );
  });
  app.addHook("onClose", async () => service.feed?.close());
};

export default {
  routes: [...feedRoutes, ...testCodeRoutes],
  chart: async (context) => ({
    heldMessages: await heldForPatient(context, context.patient),
  }),
  timers: [heldCriticalReminder],
  setUp,
  addCommands,
};
