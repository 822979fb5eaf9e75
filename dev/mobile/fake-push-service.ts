import AsyncStorage from "@react-native-async-storage/async-storage";
import { subscribeToStream } from "@/lib/api/live-updates";
import type { NotificationPermission, PushService } from "@/lib/platform/push-service";

/** Store "blocked" under this key to simulate a user who denied the permission. */
const PERMISSION_KEY = "innlatch.notificationPermission";

/** Emits the alerts that the simulated hardware causes. It raises no system notification, so none can be tapped. */
export const fakePushService: PushService = {
  register: () => Promise.resolve("fake-push-token"),
  onAlert: (callback) =>
    subscribeToStream((event) => {
      if (event.type === "alert") {
        callback(event.data);
      }
    }),
  onAlertOpen: () => () => undefined,
};

export const fakeNotificationPermission: NotificationPermission = {
  async getStatus() {
    const status = await AsyncStorage.getItem(PERMISSION_KEY);
    return status === "granted" || status === "blocked" ? status : "requestable";
  },
  requestPermission: () => AsyncStorage.setItem(PERMISSION_KEY, "granted"),
};
