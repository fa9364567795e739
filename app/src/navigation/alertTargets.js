import { markAlertRead } from "../services/alertService";
import { silence } from "../services/alertLine";
import { refreshTopic } from "../services/push/refreshTopic";
import { navigationRef, openScreen } from "./navigationRef";

const ofPatient =
  (name) =>
  ({ patientId }) => [name, { patientId }];

const ofResult = ({ refId }) => ["CriticalResult", { resultId: refId }];

/** The screen and parameters for each value of an alert's `opens`. */
export const ALERT_TARGETS = {
  summary: ofPatient("PatientSummary"),
  mar: ofPatient("Mar"),
  specimens: ofPatient("Specimens"),
  collections: () => ["Collections"],
  criticalResult: ofResult,
  result: ofResult,
  feed: ({ refId }) => ["HeldMessage", { messageId: refId }],
};

// An alert can outlive its reader's role.
const canOpen = (name) => {
  const { routeNames, routes } = navigationRef.getRootState();
  const tabNames = routes[0].state?.routeNames ?? [];
  return [...routeNames, ...tabNames].includes(name);
};

export const showTarget = (alert) => {
  const target = ALERT_TARGETS[alert.opens]?.(alert);
  if (target && canOpen(target[0])) openScreen(...target);
  else openScreen("Alerts");
};

export const markRead = async (id) => {
  const alert = await markAlertRead(id);
  refreshTopic("alerts");
  // The server rings again if it is still not taken.
  silence([id]);
  return alert;
};

/** Opens at once, also offline, where the alert simply stays unread. */
export const openAlert = (alert) => {
  showTarget(alert);
  if (!alert.read) markRead(alert.id).catch(() => {});
};
