import axios from "axios";
import { randomUUID } from "expo-crypto";
import { MINUTE } from "@bedside/rules/time";
import { useConnection } from "./connection";
import { serverAddress } from "./serverAddress";
import { followServerTime } from "./serverClock";
import { useSession } from "./session";

const TIMEOUT_MS = 10_000;
const RETRY_WINDOW = 10 * MINUTE;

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
  return earlier?.until > Date.now() ? earlier.key : randomUUID();
};

const settle = (config, response) => {
  followServerTime(response?.headers["bedside-time"]);
  useConnection.setState({ online: Boolean(response) });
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

/** Resolves with the answer's body, and rejects with an ApiError. */
const api = axios.create({ timeout: TIMEOUT_MS });

api.interceptors.request.use((config) => {
  config.baseURL = serverAddress();
  const { token } = useSession.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  if (config.method !== "get" && !(config.data instanceof FormData)) {
    config.data ??= {};
    config.headers["Idempotency-Key"] ??= keyFor(config);
  }
  return config;
});

api.interceptors.response.use(
  (response) => {
    settle(response.config, response);
    return response.data;
  },
  ({ config, response }) => {
    settle(config, response);
    if (response?.status === 401) useSession.setState({ token: null });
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
