import { AppState } from "react-native";
import { create } from "zustand";
import * as notifier from "./push/notifier";
import { refreshTopic } from "./push/refreshTopic";
import { createSocketChannel, retryDelay } from "./push/socketChannel";
import { useSession } from "./session";

// Roaming between access points should not flash a warning.
const GRACE_MS = 3000;
// Pushes that come together, as after a gap, sound once.
const BURST_MS = 1500;

const OFF = {
  line: "off",
  allowed: true,
  ringing: [],
  tappedId: null,
  keepAwake: false,
  toldOfLimits: false,
};

/**
 * This phone's line to the server, which lives outside React so that it outlives the idle lock.
 * `line` is off, up (or only just lost) or down. `ringing` holds unsettled critical alerts' ids.
 */
export const useAlertLine = create(() => OFF);
const { getState, setState } = useAlertLine;

const sounds = new Map();
let channel;
let graceTimer = null;
let retryTimer;

// Where the system refuses a notification, the banner still shows.
const attempt = (work) =>
  work.then(
    () => true,
    () => false,
  );

const inFront = () => AppState.currentState !== "background";

const cancelGrace = () => {
  clearTimeout(graceTimer);
  graceTimer = null;
};

const lineDown = () => {
  cancelGrace();
  if (getState().line !== "up") return;
  setState({ line: "down" });
  if (!inFront()) attempt(notifier.showNotReceiving());
};

const lineLost = () => {
  graceTimer ??= setTimeout(lineDown, GRACE_MS);
};

/** Stops showing these critical alerts outside the app. */
export const silence = (ids) => {
  const before = getState().ringing;
  const ringing = before.filter((id) => !ids.includes(id));
  if (ringing.length === before.length) return;
  setState({ ringing });
  if (ringing.length > 0) return;
  sounds.delete("critical");
  attempt(notifier.clearNotification("critical"));
};

const refreshAlerts = () => ["alerts", "results"].forEach(refreshTopic);

/** Resolves true only if a person could have noticed the alert. */
const announce = async (push) => {
  const { id, kind } = push;
  if (kind === "critical") {
    setState({ ringing: [...new Set([...getState().ringing, id])] });
  }
  refreshAlerts();
  if (!(sounds.get(kind)?.until > performance.now())) {
    const shown = attempt(notifier.showNotification(push));
    sounds.set(kind, { shown, until: performance.now() + BURST_MS });
  }
  const shown = await sounds.get(kind).shown;
  return inFront() || (shown && (await checkPermission()));
};

const register = async (tries = 0) => {
  clearTimeout(retryTimer);
  const { token, me } = useSession.getState();
  if (!token || !me || getState().line === "off") return;
  await channel.register(me.user.id).catch(() => {
    lineLost();
    retryTimer = setTimeout(() => register(tries + 1), retryDelay(tries));
  });
};

const HANDLERS = {
  alert: announce,
  changed: ({ topics }) => topics.forEach(refreshTopic),
  settled: ({ id }) => {
    silence([id]);
    refreshAlerts();
  },
  // The server now pushes again whatever still needs someone.
  ready: () => {
    cancelGrace();
    setState({ line: "up" });
    silence(getState().ringing);
    attempt(notifier.clearNotReceiving());
    refreshTopic();
  },
  lost: lineLost,
  rejected: () => {
    lineLost();
    silence(getState().ringing);
    retryTimer = setTimeout(register, GRACE_MS / 2);
  },
};

/** Replaces the PushChannel, as tests do with the local one. */
export const setPushChannel = (next) => {
  channel = next;
  channel.onMessage((message) => HANDLERS[message.type]?.(message));
};

export const checkPermission = async () => {
  const allowed = await notifier.notificationsAllowed().catch(() => false);
  if (getState().line === "off") return allowed;
  setState({ allowed });
  const audible = inFront() || (allowed && notifier.HEARS_IN_BACKGROUND);
  channel.setPaused(!audible);
  if (!audible) attempt(notifier.showNotReceiving());
  return allowed;
};

const listen = async () => {
  await checkPermission();
  // Android starts a foreground service only for an app that is in front.
  if (inFront() && getState().line !== "off") {
    attempt(notifier.startListening());
  }
};

const switchOn = () => {
  if (getState().line === "off") setState({ line: "up" });
};

/** Registers this phone for the person who has just signed in or unlocked it. */
export const startAlerts = async () => {
  switchOn();
  channel.setPaused(false);
  register();
  await listen();
  if (getState().allowed) return;
  await attempt(notifier.askPermission());
  await listen();
};

/** Takes up the last registration at launch, before anyone has unlocked the app. */
export const resumeAlerts = async () => {
  if (!(await channel.resume())) return;
  switchOn();
  await listen();
};

export const endAlerts = async () => {
  cancelGrace();
  clearTimeout(retryTimer);
  sounds.clear();
  setState(OFF);
  await Promise.allSettled([channel.unregister(), notifier.stopListening()]);
};

setPushChannel(createSocketChannel());
notifier.onNotificationTap((tappedId) => setState({ tappedId }));
AppState.addEventListener("change", listen);
