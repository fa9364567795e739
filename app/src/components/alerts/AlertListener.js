import { useEffect } from "react";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { markRead, showTarget } from "../../navigation/alertTargets";
import { navigationRef } from "../../navigation/navigationRef";
import { startAlerts, useAlertLine } from "../../services/alertLine";
import { useSession } from "../../services/session";

const AWAKE_TAG = "alerts";

// Not an effect: the screen must stay awake behind the idle lock too.
useAlertLine.subscribe(({ keepAwake }, before) => {
  if (keepAwake === before.keepAwake) return;
  const change = keepAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
  change(AWAKE_TAG).catch(() => useAlertLine.setState({ keepAwake: false }));
});

const openTapped = async (id) => {
  useAlertLine.setState({ tappedId: null });
  const alert = await markRead(id).catch(() => ({}));
  if (navigationRef.isReady()) showTarget(alert);
};

/** Registers the phone for each session, and opens a tapped notification once unlocked. */
const AlertListener = () => {
  const token = useSession((session) => session.token);
  const tappedId = useAlertLine((state) => state.tappedId);
  useEffect(() => {
    if (token) startAlerts();
  }, [token]);
  useEffect(() => {
    if (token && tappedId) openTapped(tappedId);
  }, [token, tappedId]);
  return null;
};

export default AlertListener;
