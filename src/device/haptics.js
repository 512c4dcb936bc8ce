import * as Haptics from "expo-haptics";

// A device with nothing to vibrate rejects; the action goes ahead all the same.
const feel = (start) => () => void start().catch(() => {});

export const haptics = {
  tap: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  thump: feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
  success: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: feel(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
