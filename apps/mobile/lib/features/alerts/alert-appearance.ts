import type { AlertType } from "@innlatch/domain";
import type { IconName } from "@/lib/ui";

export type AlertTone = "danger" | "warning";

/** The server sorts every type with the tone danger before every type with the tone warning. */
export const ALERT_APPEARANCES: Record<AlertType, { icon: IconName; tone: AlertTone }> = {
  gateway_offline: { icon: "git-network-outline", tone: "danger" },
  lock_jammed: { icon: "construct-outline", tone: "danger" },
  keycode_not_installed: { icon: "keypad-outline", tone: "danger" },
  keycode_not_removed: { icon: "key-outline", tone: "danger" },
  low_battery: { icon: "battery-dead-outline", tone: "danger" },
  keycode_suspended: { icon: "bed-outline", tone: "warning" },
  message_failed: { icon: "chatbubble-ellipses-outline", tone: "warning" },
  early_request_room_vacated: { icon: "exit-outline", tone: "warning" },
  device_offline: { icon: "cloud-offline-outline", tone: "warning" },
  early_request: { icon: "alarm-outline", tone: "warning" },
};
