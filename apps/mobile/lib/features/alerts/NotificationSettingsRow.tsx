import type { ReactElement } from "react";
import type { NotificationPermissionStatus } from "@/lib/platform/push-service";
import { ListRow, StatusPill } from "@/lib/ui";
import { useNotificationPermission } from "./use-notification-permission";

const SUBTITLES: Record<NotificationPermissionStatus, string> = {
  granted: "Locks, keycodes and requests",
  requestable: "In the app only",
  blocked: "Off in your phone's settings",
};

export function NotificationSettingsRow(): ReactElement {
  const { status, requestPermission } = useNotificationPermission();
  const isOff = status === "requestable" || status === "blocked";
  return (
    <ListRow
      icon={isOff ? "notifications-off-outline" : "notifications-outline"}
      tone={isOff ? "neutral" : "primary"}
      title="Notifications"
      subtitle={status && SUBTITLES[status]}
      trailing={status === "granted" && <StatusPill label="On" tone="success" />}
      action={
        isOff ? { label: "Turn on", accessibleName: "Turn on notifications", onPress: requestPermission } : undefined
      }
    />
  );
}
