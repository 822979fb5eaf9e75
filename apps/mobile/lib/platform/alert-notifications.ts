import { alertSchema, type Alert } from "@innlatch/contracts";
import { describeAlert } from "@innlatch/domain";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { formatShortDateTime } from "@/lib/time";
import type { AlertTarget } from "./push-service";

const CHANNEL_ID = "alerts";

const alertTargetSchema = alertSchema.pick({
  propertyId: true,
  type: true,
  deviceId: true,
  stayId: true,
  affectedCount: true,
});

/** In the foreground the app shows its own banner, so a notification goes only to the notification list. */
export function setForegroundNotificationBehavior(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldSetBadge: false,
        // Android shows a banner for every notification that makes a sound.
        shouldPlaySound: Platform.OS === "ios",
      }),
  });
}

/** Has no effect on iOS. */
export async function createAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Alerts",
    description: "Low batteries, offline devices, keycode problems and early check-in requests",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Does nothing without notification permission. */
export async function presentAlertNotification(alert: Alert): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) {
    return;
  }
  const { headline, detail } = describeAlert(alert, (instant) => formatShortDateTime(instant, alert.raisedAt));
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: headline, body: detail, sound: true, data: alert },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
  });
}

export function subscribeToNotificationTaps(callback: (target: AlertTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const target = alertTargetSchema.safeParse(response?.notification.request.content.data);
    if (target.success) {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      callback(target.data);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
