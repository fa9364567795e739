import * as Haptics from "expo-haptics";

const buzz = (type) => () => Haptics.notificationAsync(type).catch(() => {});

export const buzzAccepted = buzz(Haptics.NotificationFeedbackType.Success);
export const buzzRefused = buzz(Haptics.NotificationFeedbackType.Error);
