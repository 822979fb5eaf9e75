import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(type: keyof typeof HAPTICS): void {
  void HAPTICS[type]();
}
