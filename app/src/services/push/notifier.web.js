import { NOT_RECEIVING, notificationText } from "./wording";

const AWAY = "away";
const CHIME = { hertz: [880, 660, 880, 660], seconds: 0.2, volume: 0.3 };

const shown = new Map();
let onTap = () => {};
let audio;

export const HEARS_IN_BACKGROUND = true;

export const PERMISSION_ADVICE =
  "Allow notifications for this site, from the icon beside the browser's address.";

export const notificationsAllowed = async () =>
  window.Notification?.permission === "granted";

export const askPermission = async () =>
  window.Notification?.requestPermission();

export const fixPermission = askPermission;

export const batterySavingIsOn = async () => false;

export const openBatterySettings = () => {};

// Most browsers show their notifications in silence.
const chime = () => {
  audio ??= new AudioContext();
  audio.resume();
  const gain = new GainNode(audio, { gain: CHIME.volume });
  gain.connect(audio.destination);
  CHIME.hertz.forEach((frequency, index) => {
    const note = new OscillatorNode(audio, { frequency });
    note.connect(gain);
    note.start(audio.currentTime + index * CHIME.seconds);
    note.stop(audio.currentTime + (index + 1) * CHIME.seconds);
  });
};

const notify = (tag, { title, ...options }, alertId) => {
  const notification = new Notification(title, { tag, ...options });
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (alertId) onTap(alertId);
  };
  shown.set(tag, notification);
};

export const showNotification = async ({ id, kind }) => {
  const critical = kind === "critical";
  if (critical) chime();
  const options = { renotify: true, requireInteraction: critical };
  notify(kind, { ...notificationText(kind), ...options }, id);
};

export const clearNotification = async (tag) => shown.get(tag)?.close();

export const showNotReceiving = async () =>
  notify(AWAY, { title: NOT_RECEIVING });

export const clearNotReceiving = () => clearNotification(AWAY);

export const startListening = async () => {};

export const stopListening = async () =>
  shown.forEach((notification) => notification.close());

export const onNotificationTap = (handler) => {
  onTap = handler;
};
