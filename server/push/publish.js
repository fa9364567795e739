// A NOTIFY payload holds 8,000 bytes.
const PAIRS_PER_EVENT = 95;

const soundedInWrite = new WeakMap();

/** The event names each alert and its user, so that no process has to query before it pushes. */
const publishPairs = (write, event, alerts) => {
  for (let start = 0; start < alerts.length; start += PAIRS_PER_EVENT) {
    const pairs = alerts
      .slice(start, start + PAIRS_PER_EVENT)
      .map(({ userId, id }) => [userId, id]);
    write.publish({ ...event, pairs });
  }
};

/** Pushes alerts once the write commits. One write sounds a phone once for each kind. */
export const pushAlerts = (write, alerts, { kind, urgent }) => {
  if (!soundedInWrite.has(write)) soundedInWrite.set(write, new Set());
  const sounded = soundedInWrite.get(write);
  const firsts = alerts.filter(({ userId }) => {
    const key = userId + kind;
    return !sounded.has(key) && sounded.add(key);
  });
  publishPairs(write, { type: "alerts", kind, urgent }, firsts);
};

/** Tells phones, locked ones too, to stop showing these alerts. */
export const settleAlerts = (write, alerts) =>
  publishPairs(write, { type: "settled" }, alerts);
