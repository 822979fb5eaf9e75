import type { MessageChannel, TemplateEvent } from "./templates";

export const ALERT_TYPES = [
  "low_battery",
  "device_offline",
  "gateway_offline",
  "lock_jammed",
  "keycode_not_installed",
  "keycode_not_removed",
  "keycode_suspended",
  "message_failed",
  "early_request",
  "early_request_room_vacated",
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const KEYCODE_ALERT_CAUSES = [
  "no_free_slot",
  "refused",
  "code_missing",
  "slot_unknown",
  "lock_offline",
  "timeout",
] as const;
export type KeycodeAlertCause = (typeof KEYCODE_ALERT_CAUSES)[number];

export interface AlertParams {
  batteryPct?: number;
  isRoomOccupied?: boolean;
  cause?: KeycodeAlertCause;
  messageEvent?: TemplateEvent;
  messageChannel?: MessageChannel;
}
