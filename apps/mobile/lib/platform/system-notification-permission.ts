import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import { createAlertChannel } from "./alert-notifications";
import type { NotificationPermission, NotificationPermissionStatus } from "./push-service";

async function getStatus(): Promise<NotificationPermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "requestable" : "blocked";
}

async function requestPermission(): Promise<void> {
  if ((await getStatus()) === "blocked") {
    await Linking.openSettings();
    return;
  }
  // Android shows its prompt only once a channel exists.
  await createAlertChannel();
  await Notifications.requestPermissionsAsync();
}

export const systemNotificationPermission: NotificationPermission = { getStatus, requestPermission };
