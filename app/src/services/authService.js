import { isPrivateChannel, readServerAddress } from "@bedside/rules/signIn";
import { takeTurns } from "../utils/takeTurns";
import { endAlerts } from "./alertLine";
import api, { HTTPS_NEEDED } from "./api";
import { closeDrafts, openDrafts } from "./draftStore";
import { activity, hasIdledOut } from "./idleLock";
import { visitProvider } from "./providerWindow";
import { queryClient } from "./queryClient";
import { loadSession, saveSession } from "./savedSession";
import { serverAddress, setServerAddress } from "./serverAddress";
import { useSession } from "./session";
import { purgeReads, restoreReads } from "./storedReads";

// One person's things are put away before the next person's come out.
const inTurn = takeTurns();

export const meQuery = { queryKey: ["me"], queryFn: () => api.get("/me") };

export const loadSignInOptions = async () => {
  const signInOptions = await api.get("/auth/options");
  if (!signInOptions?.method) throw new Error("That is not a Bedside server.");
  if (!signInOptions.demo && !isPrivateChannel(serverAddress())) {
    throw new Error(HTTPS_NEEDED);
  }
  useSession.setState({ signInOptions });
};

export const chooseServer = async (typed) => {
  const origin = readServerAddress(typed);
  if (!origin) throw new Error("Type an address such as bedside.example.org.");
  useSession.setState({ signInOptions: null, localSecret: null });
  await setServerAddress(origin);
  await loadSignInOptions();
};

/** A fresh login at the identity provider, as a proof that works once; or null if given up. */
export const proveAtProvider = () =>
  visitProvider((redirectUri) => api.post("/auth/attempts", { redirectUri }));

const openStorage = (userId) =>
  Promise.all([restoreReads(userId), openDrafts(userId)]);

/** Forgets whoever was signed in or locked. Only their drafts stay, sealed. */
const leave = async () => {
  const alertsEnded = endAlerts();
  closeDrafts();
  useSession.setState({ token: null, me: null });
  await Promise.all([alertsEnded, purgeReads(), saveSession()]);
};

/** Unlocks for the same person, and starts afresh for anyone else. */
export const signIn = (proof) =>
  inTurn(async () => {
    const { token, user } = await api.post("/auth/sso", proof);
    activity.setState({ touchedAt: Date.now() });
    const me = await api.get("/me", { token });
    const before = useSession.getState().me?.user;
    if (before?.id !== user.id) {
      await leave();
      await openStorage(user.id);
    }
    queryClient.setQueryData(meQuery.queryKey, me);
    useSession.setState({ token, me });
  });

/** Takes up the last session from storage alone, so that it works in a dead spot. */
export const resumeSession = () =>
  inTurn(async () => {
    const saved = await loadSession();
    if (saved) await openStorage(saved.userId);
    const me = saved && queryClient.getQueryData(meQuery.queryKey);
    if (!me) return purgeReads();
    useSession.setState({ me, token: hasIdledOut() ? null : saved.token });
    await saveSession();
  });

export const signOut = async () => {
  const { token } = useSession.getState();
  await inTurn(leave);
  // Offline, the token is gone from the phone and idles out on the server.
  await api.post("/auth/sign-out", {}, { token }).catch(() => {});
};

export const startCover = (cover) => api.post("/me/cover", cover);

export const endCover = () => api.post("/me/cover/end");
