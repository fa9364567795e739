import { EventEmitter } from "node:events";
import { sql } from "kysely";

export const EVENT_CHANNEL = "bedside";

const HINT_DELAY_MS = 100;
// A NOTIFY payload holds 8,000 bytes.
const HINTS_PER_EVENT = 80;

/**
 * Events between API processes, over LISTEN/NOTIFY. Listeners get what `write.publish`
 * committed; `changed` with `{changes: [{scopeId, topic}]}`; and `gap` when some may be lost.
 */
export const openEvents = async ({ db, listen }, log) => {
  const emitter = new EventEmitter({ captureRejections: true });
  emitter.on("error", (error) => log.error({ err: error }, "listener failed"));
  await listen(
    EVENT_CHANNEL,
    (payload) => {
      const event = JSON.parse(payload);
      // The embedded database calls from inside the committing query.
      queueMicrotask(() => emitter.emit(event.type, event));
    },
    () => emitter.emit("gap"),
  );

  // NOTIFY makes commits wait for each other, so mere hints go out afterwards, in batches.
  const hints = new Map();
  let timer = null;
  const sendHints = () => {
    timer = null;
    const waiting = [...hints.values()];
    hints.clear();
    while (waiting.length > 0) {
      const changes = waiting.splice(0, HINTS_PER_EVENT);
      const payload = JSON.stringify({ type: "changed", changes });
      sql`select pg_notify(${EVENT_CHANNEL}, ${payload})`
        .execute(db)
        .catch((error) => log.warn({ err: error }, "change hint lost"));
    }
  };

  return {
    on: (type, listener) => emitter.on(type, listener),
    hint: (change) => {
      hints.set(change.scopeId + change.topic, change);
      timer ??= setTimeout(sendHints, HINT_DELAY_MS);
    },
    close: () => clearTimeout(timer),
  };
};
