import axios from "axios";
import {
  AHEAD_HEADER,
  IDLE_HEADER,
  isPrivateChannel,
} from "@bedside/rules/signIn";
import { MINUTE, SECOND } from "@bedside/rules/time";
import { randomId } from "../utils/randomId";
import { useConnection } from "./connection";
import { idleFor } from "./idleLock";
import { serverAddress } from "./serverAddress";
import { followServerTime } from "./serverClock";
import { lock, useSession } from "./session";

const TIMEOUT_MS = 10_000;
const RETRY_WINDOW = 10 * MINUTE;
// From a proxy whose server is down, or a server whose database is.
const UNREACHABLE = [502, 503, 504];
const CARRY_NO_DATA = ["/health", "/auth/options"];
const NEED_NO_TOKEN = [
  ...CARRY_NO_DATA,
  "/auth/attempts",
  "/auth/sso",
  "/demo/codes.json",
];

export const HTTPS_NEEDED =
  "This server is not on HTTPS, so nothing was sent. Ask your IT department for its https:// address.";

/**
 * A refusal, with the server's `check`, `message` and other fields; or `unconfirmed`,
 * when no verdict came back and a write may or may not have happened.
 */
export class ApiError extends Error {
  constructor(response) {
    const refused = response?.status < 500 && response.data?.check;
    super(
      response?.data?.message ??
        "The server did not answer. Check the connection, then try again.",
    );
    Object.assign(this, refused ? response.data : { unconfirmed: true });
    this.status = response?.status;
  }
}

// A write that got no verdict keeps its key, so that trying it again cannot record it twice.
const unconfirmedKeys = new Map();

const keyFor = (config) => {
  config.signature = `${config.method} ${config.url} ${JSON.stringify(config.data)}`;
  const earlier = unconfirmedKeys.get(config.signature);
  return earlier?.until > Date.now() ? earlier.key : randomId();
};

const settle = (config, response) => {
  followServerTime(response?.headers["bedside-time"]);
  useConnection.setState({
    online: Boolean(response) && !UNREACHABLE.includes(response.status),
  });
  if (!config?.signature) return;
  if (response?.status < 500) {
    unconfirmedKeys.delete(config.signature);
  } else {
    unconfirmedKeys.set(config.signature, {
      key: config.headers["Idempotency-Key"],
      until: Date.now() + RETRY_WINDOW,
    });
  }
};

let fetchingAhead = false;

/** Tells the audit log that the requests which `start` makes are not a person opening a chart. */
export const markAsAhead = (start) => {
  fetchingAhead = true;
  try {
    return start();
  } finally {
    fetchingAhead = false;
  }
};

const refusedHere = (status, check, message) =>
  new ApiError({ status, data: { check, message } });

const prepare = (config) => {
  const session = useSession.getState();
  const { url, token = session.token } = config;
  config.baseURL = serverAddress();
  if (fetchingAhead) config.headers[AHEAD_HEADER] = "true";
  if (
    !CARRY_NO_DATA.includes(url) &&
    !isPrivateChannel(config.baseURL) &&
    !session.signInOptions?.demo
  ) {
    throw refusedHere(401, "session", HTTPS_NEEDED);
  }
  if (NEED_NO_TOKEN.includes(url)) return config;
  if (!token) throw refusedHere(401, "session", "Sign in first.");
  config.token = token;
  config.headers.Authorization = `Bearer ${token}`;
  config.headers[IDLE_HEADER] = Math.floor(idleFor() / SECOND);
  if (config.method !== "get" && !(config.data instanceof FormData)) {
    config.data ??= {};
    config.headers["Idempotency-Key"] ??= keyFor(config);
  }
  return config;
};

/**
 * Resolves with the answer's body, and rejects with an ApiError.
 * A request's `token` option sends it as that session, whoever is signed in.
 */
const api = axios.create({ timeout: TIMEOUT_MS });

// Synchronous, so that a request goes as the person who made it.
api.interceptors.request.use(prepare, null, { synchronous: true });

api.interceptors.response.use(
  (response) => {
    settle(response.config, response);
    return response.data;
  },
  (error) => {
    if (error instanceof ApiError) throw error;
    const { config, response } = error;
    settle(config, response);
    // A late refusal of the last person's token must not lock this one out.
    const current = config?.token === useSession.getState().token;
    if (response?.status === 401 && current) lock();
    throw new ApiError(response);
  },
);

/** Every page of a list, joined. */
export const getAllPages = async (url, params) => {
  const items = [];
  let cursor;
  do {
    const page = await api.get(url, {
      params: { ...params, cursor, limit: 200 },
    });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
};

export default api;
