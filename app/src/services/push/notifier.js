import { Linking, Platform, Vibration } from "react-native";
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from "react-native-notify-kit";
import { NOT_RECEIVING, notificationText } from "./wording";

const ANDROID = Platform.OS === "android";
const BUZZ = [100, 600, 200, 600, 200, 600];
const OPEN_APP = { id: "default" };
const AWAY = "away";

const CHANNELS = [
  {
    id: "critical",
    name: "Critical results",
    importance: AndroidImportance.HIGH,
    sound: "default",
    vibration: true,
    vibrationPattern: BUZZ,
    bypassDnd: true,
    visibility: AndroidVisibility.PUBLIC,
  },
  {
    id: "updates",
    name: "Orders, medications, tasks and results",
    importance: AndroidImportance.DEFAULT,
    sound: "default",
  },
  {
    id: "listening",
    name: "Listening for alerts",
    importance: AndroidImportance.LOW,
  },
];

/** Without a push vendor, nothing can wake a suspended iPhone. */
export const HEARS_IN_BACKGROUND = ANDROID;

export const PERMISSION_ADVICE =
  "Allow Bedside's notifications, with sound, in this phone's settings.";

// The service only has to keep the process, and so the socket, alive.
if (ANDROID) notifee.registerForegroundService(() => new Promise(() => {}));

const criticalChannelSounds = async () => {
  await notifee.createChannels(CHANNELS);
  const channel = await notifee.getChannel("critical");
  return !channel.blocked && channel.importance >= AndroidImportance.DEFAULT;
};

/** Whether a critical notification would be seen and heard. */
export const notificationsAllowed = async () => {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
  return ANDROID ? criticalChannelSounds() : Boolean(ios.sound);
};

export const askPermission = () => notifee.requestPermission();

export const fixPermission = () =>
  ANDROID ? notifee.openNotificationSettings() : Linking.openSettings();

export const batterySavingIsOn = async () =>
  ANDROID && notifee.isBatteryOptimizationEnabled();

export const openBatterySettings = () =>
  notifee.openBatteryOptimizationSettings();

/** There is one notification for each kind, which each push sounds afresh. */
export const showNotification = ({ id, kind }) => {
  const critical = kind === "critical";
  if (critical) Vibration.vibrate(BUZZ);
  return notifee.displayNotification({
    id: kind,
    ...notificationText(kind),
    data: { alertId: id },
    android: {
      channelId: critical ? "critical" : "updates",
      pressAction: OPEN_APP,
    },
    ios: {
      sound: "default",
      interruptionLevel: critical ? "timeSensitive" : "active",
    },
  });
};

export const clearNotification = (kind) => notifee.cancelNotification(kind);

/** Says, outside the app, that alerts have stopped. */
export const showNotReceiving = () =>
  notifee.displayNotification({
    id: AWAY,
    title: NOT_RECEIVING,
    body: "Open Bedside to receive them again.",
    android: { channelId: "updates", pressAction: OPEN_APP },
  });

export const clearNotReceiving = () => notifee.cancelNotification(AWAY);

export const startListening = async () => {
  if (!ANDROID) return;
  await notifee.displayNotification({
    id: "listening",
    title: "Listening for critical results",
    android: {
      channelId: "listening",
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      pressAction: OPEN_APP,
    },
  });
};

export const stopListening = async () => {
  if (ANDROID) await notifee.stopForegroundService();
  await notifee.cancelAllNotifications();
};

/** Calls back with the id of the alert whose notification was tapped. */
export const onNotificationTap = (handler) => {
  const pass = (detail) => {
    const alertId = detail?.notification?.data?.alertId;
    if (alertId) handler(alertId);
  };
  const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) pass(detail);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (ANDROID) notifee.getInitialNotification().then(pass);
};
