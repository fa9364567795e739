import { AppState } from "react-native";
import { SECOND } from "@bedside/rules/time";
import { resumeAlerts } from "./alertLine";
import api from "./api";
import { loadSignInOptions, resumeSession } from "./authService";
import { probe, watchConnection } from "./connectionWatch";
import { pauseDrafts, sendDrafts } from "./draftQueue";
import { activity, lockWhenIdle, noteActivity } from "./idleLock";
import { queryClient } from "./queryClient";
import { saveSession } from "./savedSession";
import { coverAppSwitcher } from "./screenPrivacy";
import { readSecret, writeSecret } from "./secretStore";
import { loadServerAddress, serverAddress } from "./serverAddress";
import { useSession } from "./session";
import { watchPage } from "./webPage";

const LOCAL_SECRET = "localSecret";
const REPORT_ACTIVITY_MS = 30 * SECOND;

const learnSignInOptions = () =>
  serverAddress() && loadSignInOptions().catch(() => {});

const catchUp = async () => {
  if (!useSession.getState().signInOptions) await learnSignInOptions();
  if (!useSession.getState().token) return;
  // Not cancelling, so that a read which is already on its way is not sent twice.
  queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  sendDrafts();
};

/** Filling in a long form makes no request, yet the server must not think the user idle. */
const reportActivity = () => {
  let timer = null;
  const report = () => {
    timer = null;
    saveSession();
    api.get("/me").catch(() => {});
  };
  const unsubscribe = activity.subscribe(() => {
    timer ??= setTimeout(report, REPORT_ACTIVITY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

const followToken = ({ token }, before) => {
  if (token === before.token) return;
  saveSession();
  if (token) catchUp();
  else pauseDrafts();
};

const followAppState = (state) => {
  lockWhenIdle();
  if (!useSession.getState().token) return;
  if (state === "active") catchUp();
  else saveSession();
};

const keepLocalSecret = (localSecret) => {
  useSession.setState({ localSecret });
  writeSecret(LOCAL_SECRET, localSecret);
};

const restore = async () => {
  await loadServerAddress();
  const localSecret = await readSecret(LOCAL_SECRET);
  useSession.setState((now) => ({
    localSecret: now.localSecret ?? localSecret,
  }));
  await resumeSession();
  if (useSession.getState().me) resumeAlerts();
};

/** Starts what runs for as long as the app does, and returns a function that stops it. */
export const launchApp = () => {
  coverAppSwitcher();
  const appState = AppState.addEventListener("change", followAppState);
  const stops = [
    () => appState?.remove(),
    pauseDrafts,
    reportActivity(),
    useSession.subscribe(followToken),
    watchConnection(catchUp),
    watchPage({
      onActivity: noteActivity,
      onNetwork: probe,
      onSecret: keepLocalSecret,
    }),
  ];
  // Storage that cannot be read leaves the sign-in screen.
  restore()
    .catch(() => {})
    .then(() => useSession.setState({ ready: true }));
  return () => stops.forEach((end) => end());
};
