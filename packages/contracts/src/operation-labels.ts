import { COMMAND_TIMEOUT_MS, type UnlockReason } from "@innlatch/domain";
import type { DescribedOperation } from "./operation-titles";
import type { OperationAction, OperationCause, OperationError, OperationKind, OperationResult } from "./operations";

export const OPERATION_KIND_LABELS: Record<OperationKind, string> = {
  door_event: "Door events",
  command: "Commands",
  keycode: "Keycodes",
  access: "Access",
  stay: "Stays",
  outage: "Outages",
  administration: "Administration",
};

export const OPERATION_RESULT_LABELS: Record<OperationResult, string> = {
  done: "Done",
  failed: "Failed",
  pending: "Pending",
};

export const UNLOCK_REASON_PHRASES: Record<UnlockReason, string> = {
  guest_locked_out: "guest locked out",
  housekeeping: "housekeeping",
  maintenance: "maintenance",
  emergency: "emergency",
};

export const OPERATION_CAUSE_PHRASES: Record<OperationCause, string> = {
  issue: "new keycode",
  resend: "keycode resent",
  revocation: "keycode revoked",
  expiry: "keycode expired",
  schedule: "as scheduled",
  recovery: "after an earlier failure",
  check_in: "check-in",
  check_out: "check-out",
  cancellation: "stay cancelled",
  stay_change: "stay changed",
  early_approval: "early check-in",
  grant: "access changed",
  device_change: "lock added, moved or deleted",
  keypad_entry: "first use at the door",
  relock: "after a remote unlock",
  late_unlock: "after an unlock arrived late",
  late_result: "happened after the timeout",
};

/** For the names in `params.changedFields` and `params.exportFilter`. */
export const OPERATION_FIELD_PHRASES: Record<string, string> = {
  actorId: "user",
  actorType: "user",
  body: "message",
  capacity: "capacity",
  checkInAt: "check-in",
  checkOut: "check-out time",
  checkOutAt: "check-out",
  countryCode: "country",
  dailyBaselineKwh: "energy baseline",
  deviceId: "device",
  earlyWindowMinutes: "early keycode window",
  enabled: "on or off",
  floor: "floor",
  frontDeskPhone: "front desk phone",
  gatewayDeviceId: "device ID",
  guestEmail: "e-mail",
  guestMaxTemperatureC: "guests' temperature range",
  guestMinTemperatureC: "guests' temperature range",
  guestName: "name",
  guestPhone: "phone",
  isDefaultKeycodeSpace: "keycode default",
  kind: "kind",
  name: "name",
  result: "result",
  roomId: "room",
  spaceId: "room or area",
  standardCheckIn: "check-in time",
  stayId: "stay",
  subject: "subject",
  timeZone: "time zone",
  type: "type",
};

export const OPERATION_ERROR_PHRASES: Record<OperationError, string> = {
  timeout: `no answer in ${COMMAND_TIMEOUT_MS / 1000} seconds`,
  refused: "the device refused",
  device_offline: "the device was offline",
  unknown_device: "the gateway didn't know the device",
  no_free_slot: "the lock had no room for another code",
  code_missing: "the gateway no longer had the code",
  slot_unknown: "the gateway couldn't tell where the lock kept the code",
  gateway_offline: "the gateway was offline",
  superseded: "overtaken by a later change",
  device_deleted: "the lock was deleted before it confirmed",
  access_denied: "the guest had no access",
  out_of_range: "outside the range allowed for guests",
};

/** A lock reports what was used, never who used it. */
const ANONYMOUS_ACTOR_LABELS: Partial<Record<OperationAction, string>> = {
  keypad_entry: "Keypad",
  wrong_code: "Keypad",
  manual_unlock: "Key or inside handle",
  manual_lock: "Key or inside handle",
  jam: "Reported by the lock",
};

/** For a guest this names the credential, such as "Elena Rossi's keycode", because anyone may have held it. */
export function formatOperationActor({ action, actorType, actorName }: DescribedOperation): string {
  switch (actorType) {
    case "member":
      return actorName ?? "A staff member";
    case "guest": {
      const isKeycodeUse = action === "keypad_entry" || action === "check_in";
      return `${actorName ?? "A guest"}'s ${isKeycodeUse ? "keycode" : "guest page"}`;
    }
    case "system":
      return ANONYMOUS_ACTOR_LABELS[action] ?? "System";
  }
}

/** Why the operation happened, as a lower-case phrase. */
export function formatOperationReason({ action, params: { reason, cause } }: DescribedOperation): string | null {
  if (action === "keycode_suspend") {
    return "room still occupied";
  }
  const phrases = [reason && UNLOCK_REASON_PHRASES[reason], cause && OPERATION_CAUSE_PHRASES[cause]];
  return phrases.filter((phrase) => phrase !== undefined).join(", ") || null;
}

/** Why the operation failed, as a lower-case phrase. */
export function formatOperationError({ action, error }: DescribedOperation): string | null {
  switch (action) {
    case "wrong_code":
      return "the lock refused it";
    case "jam":
      return "the bolt couldn't move";
    default:
      return error && OPERATION_ERROR_PHRASES[error];
  }
}
