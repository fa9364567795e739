/** The PushChannel for tests: no network, and `emit` delivers a message on demand. */
export const createLocalChannel = () => {
  let handler = () => false;
  let token = null;
  return {
    onMessage: (next) => {
      handler = next;
    },
    register: async (userId) => {
      token = `local-${userId}`;
      await handler({ type: "ready" });
      return token;
    },
    resume: async () => token,
    unregister: async () => {
      token = null;
    },
    setPaused: () => {},
    /** Resolves true if the phone would have confirmed the push. */
    emit: async (message) => Boolean(token && (await handler(message))),
  };
};
