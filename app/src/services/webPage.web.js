const ACTIVITY_EVENTS = ["pointerdown", "keydown", "input", "wheel"];

/** Reports what only a browser knows: input anywhere, the network, and the start-up link's secret. */
export const watchPage = ({ onActivity, onNetwork, onSecret }) => {
  const takeSecret = () => {
    const secret = new URLSearchParams(location.hash.slice(1)).get("secret");
    if (!secret) return;
    history.replaceState(null, "", location.pathname);
    onSecret(secret);
  };
  takeSecret();

  const ended = new AbortController();
  const listen = (types, listener) =>
    types.forEach((type) =>
      window.addEventListener(type, listener, {
        capture: true,
        passive: true,
        signal: ended.signal,
      }),
    );
  listen(ACTIVITY_EVENTS, onActivity);
  // netinfo misses these in Chromium.
  listen(["online", "offline"], onNetwork);
  listen(["hashchange"], takeSecret);
  return () => ended.abort();
};
