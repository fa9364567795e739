import {
  HEARTBEAT_MS,
  markDisconnected,
  missedAlerts,
  renewConnections,
} from "./registrations.js";

export const NOT_REGISTERED = 4401;
const TRY_AGAIN = 1013;

const send = (phone, message) => phone.socket.send(JSON.stringify(message));

const ALERTS_CHANGED = { type: "changed", topics: ["alerts"] };

/** The phones connected to this process, and the database events that it passes on to them. */
export const openSwitchboard = (service) => {
  const { events, log } = service;
  const byUser = new Map();
  const phonesOf = (userId) => byUser.get(userId) ?? [];
  const allPhones = () => [...byUser.values()].flat();
  let closed = false;

  const remove = (phone) => {
    if (!phonesOf(phone.userId).includes(phone)) return;
    const others = phonesOf(phone.userId).filter((other) => other !== phone);
    if (others.length > 0) byUser.set(phone.userId, others);
    else byUser.delete(phone.userId);
    if (closed || others.some((other) => other.tokenHash === phone.tokenHash))
      return;
    markDisconnected(service, phone.tokenHash)
      .then(() => coverageChanged(phone))
      .catch((err) => log.warn({ err }, "disconnection not recorded"));
  };

  // Only admins show coverage, and they hear every unit's hints.
  const coverageChanged = ({ userId, orgId, scopeIds }) => {
    for (const scopeId of closed ? [] : scopeIds) {
      if (scopeId !== userId && scopeId !== orgId) {
        return events.hint({ scopeId, topic: "coverage" });
      }
    }
  };

  const dismiss = (phone) => {
    remove(phone);
    phone.socket.close(NOT_REGISTERED, "not registered");
  };

  const renew = async (phones) => {
    if (phones.length === 0) return;
    const hashes = phones.map(({ tokenHash }) => tokenHash);
    const renewed = await renewConnections(service, hashes);
    const byHash = new Map(renewed.map((row) => [row.tokenHash, row]));
    for (const phone of phones) {
      const registration = byHash.get(phone.tokenHash);
      if (registration?.userId !== phone.userId) dismiss(phone);
      else Object.assign(phone, registration);
    }
  };

  /** Returns the phone, or null if the token is not registered. */
  const admit = async (socket, tokenHash) => {
    const [registration] = await renewConnections(service, [tokenHash]);
    if (!registration) return null;
    const phone = { ...registration, socket, answered: true };
    byUser.set(phone.userId, [...phonesOf(phone.userId), phone]);
    socket.on("pong", () => (phone.answered = true));
    socket.on("close", () => remove(phone));
    if (socket.readyState !== socket.OPEN) remove(phone);
    coverageChanged(phone);
    return phone;
  };

  // The phone is already listed, so an alert is in this query or in a later event.
  const catchUp = async (phone) => {
    for (const alert of await missedAlerts(service, phone)) {
      send(phone, { type: "alert", ...alert });
    }
  };

  events.on("alerts", ({ kind, urgent, pairs }) => {
    for (const [userId, id] of pairs) {
      for (const phone of phonesOf(userId)) {
        const quiet = !urgent && phone.quietKinds.includes(kind);
        send(phone, quiet ? ALERTS_CHANGED : { type: "alert", id, kind });
      }
    }
  });

  events.on("settled", ({ pairs }) => {
    for (const [userId, id] of pairs) {
      for (const phone of phonesOf(userId))
        send(phone, { type: "settled", id });
    }
  });

  events.on("registrationEnded", ({ userId, tokenHash }) => {
    phonesOf(userId)
      .filter((phone) => phone.tokenHash === tokenHash)
      .forEach(dismiss);
  });

  events.on("quietKinds", ({ userId, quietKinds }) => {
    for (const phone of phonesOf(userId)) phone.quietKinds = quietKinds;
  });

  events.on("changed", async ({ changes }) => {
    const topicsFor = (phone) =>
      changes
        .filter(({ scopeId }) => phone.scopeIds.has(scopeId))
        .map(({ topic }) => topic);
    if (changes.some(({ topic }) => topic === "me")) {
      await renew(
        allPhones().filter((phone) => topicsFor(phone).includes("me")),
      );
    }
    for (const phone of allPhones()) {
      const topics = [...new Set(topicsFor(phone))];
      if (topics.length > 0) send(phone, { type: "changed", topics });
    }
  });

  // Events may have been lost, and reconnecting is how a phone catches up on everything.
  events.on("gap", () => {
    for (const { socket } of allPhones()) socket.close(TRY_AGAIN, "catch up");
  });

  const heartbeat = setInterval(() => {
    const answered = [];
    for (const phone of allPhones()) {
      if (phone.answered) {
        answered.push(phone);
        phone.answered = false;
        phone.socket.ping();
      } else phone.socket.terminate();
    }
    renew(answered).catch((err) => log.warn({ err }, "heartbeat not stored"));
  }, HEARTBEAT_MS);

  return {
    admit,
    catchUp,
    close: () => {
      closed = true;
      clearInterval(heartbeat);
      for (const { socket } of allPhones()) socket.terminate();
    },
  };
};
