import type { Operation, OperationAction, OperationKind, OperationResult } from "@innlatch/contracts";
import { getDeviceIcon } from "@/lib/features/devices/device-appearance";
import type { Tone } from "@/lib/theme";
import type { IconName } from "@/lib/ui";

export const KIND_ICONS: Record<OperationKind, IconName> = {
  door_event: "keypad-outline",
  command: "power-outline",
  keycode: "key-outline",
  access: "toggle-outline",
  stay: "bed-outline",
  outage: "cloud-offline-outline",
  administration: "settings-outline",
};

export const RESULT_TONES: Record<OperationResult, Tone> = { done: "success", failed: "danger", pending: "warning" };

/** Any other action has the icon of its kind. */
const ACTION_ICONS: Partial<Record<OperationAction, IconName>> = {
  lock: "lock-closed-outline",
  unlock: "lock-open-outline",
  manual_lock: "hand-left-outline",
  manual_unlock: "hand-left-outline",
  jam: "warning-outline",
  access_link_reset: "link-outline",
  check_in: "log-in-outline",
  check_out: "log-out-outline",
  early_request: "alarm-outline",
  early_approve: "alarm-outline",
  early_decline: "alarm-outline",
  gateway_online: "cloud-done-outline",
  device_online: "cloud-done-outline",
  gateway_pair: "git-network-outline",
  template_update: "chatbubbles-outline",
  deletion_request: "trash-outline",
  member_erase: "trash-outline",
  guest_erase: "trash-outline",
  history_export: "share-outline",
};

export function getOperationIcon({ action, kind, deviceType, params }: Operation): IconName {
  if (kind === "command" && deviceType !== null && deviceType !== "lock") {
    return getDeviceIcon(deviceType);
  }
  return ACTION_ICONS[action] ?? (params.memberId === undefined ? KIND_ICONS[kind] : "person-outline");
}

export function getOperationTone({ action, kind, result }: Operation): Tone {
  if (result !== "done") {
    return RESULT_TONES[result];
  }
  if (action === "gateway_offline" || action === "device_offline") {
    return "warning";
  }
  return kind === "outage" || kind === "administration" ? "neutral" : "primary";
}
