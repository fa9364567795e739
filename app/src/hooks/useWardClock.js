import { useSyncExternalStore } from "react";
import { MINUTE, timeText, wallDate } from "@bedside/rules/time";
import { serverNow } from "../services/serverClock";
import { useSession } from "../services/session";

const TICK_MS = 15_000;

const listeners = new Set();
let timer;

// One timer for the whole app, however many rows show a time.
const subscribe = (listener) => {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

const currentTick = () => Math.floor(serverNow() / TICK_MS);

let known = {};

// Every row of a list asks, and Intl is slow.
const todayAt = (now, timeZone) => {
  const key = `${Math.floor(now / MINUTE)} ${timeZone}`;
  if (known.key !== key) known = { key, today: wallDate(now, timeZone) };
  return known.today;
};

/** The server's time in the organisation's zone. It redraws its caller as time passes. */
const useWardClock = () => {
  useSyncExternalStore(subscribe, currentTick);
  const timeZone = useSession((session) => session.me?.organisation.timeZone);
  const now = serverNow();
  return {
    now,
    timeZone,
    today: todayAt(now, timeZone),
    timeText: (instant) => timeText(instant, now, timeZone),
  };
};

export default useWardClock;
