import { MINUTE } from "./time.js";

export const IDLE_LIMIT = 15 * MINUTE;

/** The app says in this header how many seconds ago its user last touched it. */
export const IDLE_HEADER = "bedside-idle";

/** Marks a read that fills the phone's cache, which nobody has asked to see. */
export const AHEAD_HEADER = "bedside-ahead";

/** Where the identity provider sends a browser back to: on the server, or into the phone app. */
export const WEB_CALLBACK_PATH = "/auth/callback";
export const PHONE_CALLBACK = "org.bedside.care://signed-in/";

/** The BroadcastChannel on which the callback page hands its result to the web app. */
export const CALLBACK_CHANNEL = "bedside-sign-in";

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[\da-f:]+\])(:\d{1,5})?\/*(?:#.*)?$/;

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** A typed server address as an origin, with HTTPS unless it says otherwise; or null. */
export const readServerAddress = (typed) => {
  const parts = ADDRESS.exec(typed.trim().toLowerCase());
  if (!parts) return null;
  const [, scheme = "https", host, port = ""] = parts;
  return `${scheme}://${host}${port}`;
};

/** True where nobody on the network can read the traffic: HTTPS, or loopback. */
export const isPrivateChannel = (origin) => {
  const [, scheme, host] = ADDRESS.exec(origin) ?? [];
  return scheme === "https" || (scheme === "http" && LOOPBACK_HOST.test(host));
};
