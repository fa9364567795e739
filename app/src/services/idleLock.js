import { createStore } from "zustand";
import { IDLE_LIMIT } from "@bedside/rules/signIn";
import { MINUTE } from "@bedside/rules/time";
import { lock, useSession } from "./session";

export const activity = createStore(() => ({ touchedAt: 0 }));

export const idleFor = () => Date.now() - activity.getState().touchedAt;

// Setting the phone's clock back must not buy more time.
export const hasIdledOut = () => idleFor() >= IDLE_LIMIT || idleFor() < -MINUTE;

let timer;

/** Timers stop while a phone sleeps, so this also runs on waking and before each touch counts. */
export const lockWhenIdle = () => {
  clearTimeout(timer);
  if (!useSession.getState().token) return;
  if (hasIdledOut()) lock();
  else timer = setTimeout(lockWhenIdle, IDLE_LIMIT - idleFor());
};

export const noteActivity = () => {
  lockWhenIdle();
  if (useSession.getState().token) activity.setState({ touchedAt: Date.now() });
};

useSession.subscribe(
  ({ token }, before) => token !== before.token && lockWhenIdle(),
);
