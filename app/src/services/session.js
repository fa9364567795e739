import { create } from "zustand";

/**
 * `me` is the answer of `GET /me`: `{user, organisation, units}`. With `me` and no `token`,
 * the app is locked. `ready` turns true once launch has read what the phone remembers.
 */
export const useSession = create(() => ({
  ready: false,
  token: null,
  me: null,
  signInOptions: null,
  localSecret: null,
}));

export const lock = () => useSession.setState({ token: null });
