import { create } from "zustand";

/** `me` is the answer of `GET /me`: `{user, organisation, units}`. */
export const useSession = create(() => ({
  token: null,
  me: null,
  signInOptions: null,
}));
