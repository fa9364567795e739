import { randomId } from "../../utils/randomId";
import { sendPushToken } from "../alertService";
import { deleteSecret, readSecret, writeSecret } from "../secretStore";
import { serverAddress } from "../serverAddress";

const STORE_KEY = "push";
const NOT_REGISTERED = 4401;
const PING_MS = 5000;
const REDIAL_MS = { first: 250, longest: 3000 };

/** Jitter keeps a ward of phones from all dialling a restarted server in the same instant. */
export const retryDelay = (attempt) =>
  Math.min(REDIAL_MS.first * 2 ** attempt, REDIAL_MS.longest) *
  (0.5 + Math.random() / 2);

const readRegistration = async () =>
  JSON.parse((await readSecret(STORE_KEY)) ?? "null");

/**
 * The PushChannel over the server's WebSocket. Its handler gets the server's messages, plus
 * `lost` and `rejected`. A push is confirmed only if the handler resolves true.
 */
export const createSocketChannel = () => {
  let handler = () => false;
  let token = null;
  let paused = false;
  let socket = null;
  let timer;
  let attempts = 0;
  let generation = 0;

  const send = (message) => {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(message));
    }
  };

  const hangUp = () => {
    clearTimeout(timer);
    const old = socket;
    socket = null;
    old?.close();
  };

  const drop = (code) => {
    hangUp();
    if (code === NOT_REGISTERED) {
      token = null;
      handler({ type: "rejected" });
    } else {
      timer = setTimeout(dial, retryDelay(attempts++));
      handler({ type: "lost" });
    }
  };

  // A dead Wi-Fi link closes nothing, so silence is the only sign of it.
  const expectAnswer = () => {
    timer = setTimeout(drop, PING_MS);
  };

  const hear = async (message) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      send({ type: "ping" });
      expectAnswer();
    }, PING_MS);
    if (message.type === "ready") attempts = 0;
    const shown = await handler(message);
    if (shown && message.type === "alert") {
      send({ type: "received", id: message.id });
    }
  };

  const dial = () => {
    if (socket || !token || paused) return;
    clearTimeout(timer);
    const own = new WebSocket(`${serverAddress().replace(/^http/, "ws")}/push`);
    const ifCurrent = (work) => (event) => socket === own && work(event);
    socket = own;
    own.onopen = ifCurrent(() => send({ token }));
    own.onmessage = ifCurrent(({ data }) => hear(JSON.parse(data)));
    own.onclose = ifCurrent(({ code }) => drop(code));
    // A close always follows.
    own.onerror = () => {};
    expectAnswer();
  };

  return {
    onMessage: (next) => {
      handler = next;
    },

    /** Ties this phone to the session's user. The same user keeps the token and the socket. */
    register: async (userId) => {
      const mine = ++generation;
      const earlier = await readRegistration();
      const sameUser = earlier?.userId === userId;
      const next = sameUser ? earlier.token : randomId(32);
      if (!sameUser) {
        token = null;
        hangUp();
      }
      await sendPushToken(next, earlier?.token);
      // A sign-out meanwhile must not be undone.
      if (mine !== generation) return null;
      token = next;
      dial();
      await writeSecret(STORE_KEY, JSON.stringify({ token, userId }));
      return next;
    },

    /** Reconnects without a session, as when the app starts locked. Resolves with the token. */
    resume: async () => {
      const mine = generation;
      const earlier = await readRegistration();
      if (mine === generation) token ??= earlier?.token;
      dial();
      return token;
    },

    unregister: async () => {
      generation += 1;
      send({ type: "unregister" });
      token = null;
      hangUp();
      await deleteSecret(STORE_KEY);
    },

    /** A phone that cannot make a noise hangs up, so that the server knows it is unreached. */
    setPaused: (next) => {
      paused = next;
      if (paused) hangUp();
      else dial();
    },
  };
};
