import { openDatabase } from "../db/database.js";
import { createClock } from "./clock.js";
import { openEvents } from "./events.js";
import { loadFeatures } from "./features.js";
import { createLog } from "./log.js";
import { createTimers } from "./timers.js";
import { runWrite } from "./write.js";

/** What routes, timers and the feed share: settings, database, clock, events and the write path. */
export const openService = async (settings) => {
  const log = createLog(settings.logDestination);
  const database = await openDatabase({
    url: settings.databaseUrl,
    directory: settings.dataDirectory,
    log,
  });
  const service = {
    settings,
    log,
    db: database.db,
    clock: createClock(),
    features: await loadFeatures(),
    events: await openEvents(database, log),
    write: (actor, work) => runWrite(service, actor, work),
    close: async () => {
      await service.timers.stop();
      service.events.close();
      await database.close();
    },
  };
  service.timers = createTimers(service);
  return service;
};
