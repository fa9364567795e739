// Stand-ins for the native modules behind alerts.

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock("react-native-notify-kit", () => {
  const types = (name) =>
    jest.requireActual(`react-native-notify-kit/dist/types/${name}`);
  const { AuthorizationStatus, EventType } = types("Notification");
  const channels = new Map();
  const listeners = [];

  /** The phone's notification tray, and its owner's settings. */
  const tray = {
    allowed: true,
    shown: new Map(),
    channels,
    press: (id) =>
      listeners.at(-1)({
        type: EventType.PRESS,
        detail: { notification: tray.shown.get(id) },
      }),
  };
  const getNotificationSettings = async () => ({
    authorizationStatus:
      AuthorizationStatus[tray.allowed ? "AUTHORIZED" : "DENIED"],
    ios: { sound: Number(tray.allowed) },
  });
  const validate = (notification) =>
    jest
      .requireActual(
        "react-native-notify-kit/dist/validators/validateNotification",
      )
      .default(notification);
  return {
    __esModule: true,
    ...types("Notification"),
    ...types("NotificationAndroid"),
    tray,
    default: {
      getNotificationSettings,
      requestPermission: getNotificationSettings,
      createChannels: async (list) =>
        list.forEach((channel) => channels.set(channel.id, channel)),
      getChannel: async (id) => channels.get(id),
      displayNotification: async (notification) => {
        validate(notification);
        tray.shown.set(notification.id, notification);
      },
      cancelNotification: async (id) => tray.shown.delete(id),
      cancelAllNotifications: async () => tray.shown.clear(),
      registerForegroundService: () => {},
      stopForegroundService: async () => {},
      isBatteryOptimizationEnabled: async () => false,
      openNotificationSettings: jest.fn(async () => {}),
      onForegroundEvent: (listener) => listeners.push(listener),
      onBackgroundEvent: (listener) => listeners.push(listener),
      getInitialNotification: async () => null,
    },
  };
});
