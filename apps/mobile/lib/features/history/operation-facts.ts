import {
  formatOperationActor,
  formatOperationError,
  formatOperationReason,
  OPERATION_FIELD_PHRASES,
  type Operation,
  type OperationAction,
} from "@innlatch/contracts";
import { capitalizePhrase, formatRoomName } from "@innlatch/domain";
import { ROLE_LABELS } from "@/lib/session/role-labels";
import {
  formatDateTime,
  formatDayHeading,
  formatElapsedTime,
  formatRelativeDateTime,
  isBefore,
  parseLocalTime,
} from "@/lib/time";
import { getConfirmationDelayMs } from "./operation-text";

export interface OperationFact {
  label: string;
  value: string;
}

const GATEWAY_OUTAGE_NOTE =
  "If only its connection was down, the gateway sent that period's door events afterwards. If it had no power, they are missing.";
const DEVICE_OUTAGE_NOTE = "What happened at this device while it was offline may be missing from the history.";

const ACTION_NOTES: Partial<Record<OperationAction, string>> = {
  keypad_entry: "The lock reports which code was used, not who typed it.",
  manual_unlock: "The lock can't tell who turned it, or from which side.",
  keycode_revoke: "The code stops working at each door when that lock confirms its removal.",
  gateway_offline: GATEWAY_OUTAGE_NOTE,
  gateway_online: GATEWAY_OUTAGE_NOTE,
  device_offline: DEVICE_OUTAGE_NOTE,
  device_online: DEVICE_OUTAGE_NOTE,
};

function formatFieldNames(fieldNames: readonly string[]): string {
  const labels = new Set(fieldNames.map((fieldName) => OPERATION_FIELD_PHRASES[fieldName] ?? "other details"));
  return capitalizePhrase([...labels].join(", "));
}

function getIntervalLabels({ action, kind }: Operation): [start: string, end: string] {
  if (kind === "keycode") {
    return ["Valid from", "Valid until"];
  }
  if (action === "early_request" || action === "early_decline") {
    return ["Asked for", "Until"];
  }
  return kind === "stay" ? ["Check-in", "Check-out"] : ["From", "Until"];
}

function formatExactTime(instant: string, now: string): string {
  return `${formatDayHeading(instant, now)}, ${parseLocalTime(instant).format("HH:mm:ss")}`;
}

export function listOperationFacts(operation: Operation, now: string): OperationFact[] {
  const { at, finishedAt, params, previousSpaceName } = operation;
  const reason = formatOperationReason(operation);
  const [startLabel, endLabel] = getIntervalLabels(operation);
  const valuesByLabel = {
    By: formatOperationActor(operation),
    Reason: reason && capitalizePhrase(reason),
    [finishedAt === null ? "Time" : "Sent"]: formatExactTime(at, now),
    Finished: finishedAt && formatExactTime(finishedAt, now),
    Took: finishedAt && formatElapsedTime(Date.parse(finishedAt) - Date.parse(at)),
    "Offline for": params.outageDurationMs !== undefined && formatElapsedTime(params.outageDurationMs),
    Changed: params.changedFields && formatFieldNames(params.changedFields),
    "Moved from": previousSpaceName && formatRoomName(previousSpaceName),
    Role: params.role && ROLE_LABELS[params.role],
    "Code slot on the lock": params.slotIndex?.toString(),
    "Filtered by": params.exportFilter && formatFieldNames(Object.keys(params.exportFilter)),
    [startLabel]: params.startsAt && formatRelativeDateTime(params.startsAt, now),
    [endLabel]: params.endsAt && formatRelativeDateTime(params.endsAt, now),
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** What the result means, or null for an operation that is done. */
export function formatResultMessage(operation: Operation): string | null {
  if (operation.result === "pending") {
    return `Waiting for the ${operation.deviceType === "lock" ? "lock" : "device"} to confirm.`;
  }
  return operation.result === "failed" ? `Failed: ${formatOperationError(operation) ?? "cause unknown"}.` : null;
}

/** What a reader could wrongly conclude from the operation. */
export function getOperationNote(operation: Operation): string | undefined {
  const { action, at, params, keycodeId } = operation;
  if (action === "keycode_remove" && getConfirmationDelayMs(operation) !== null) {
    return "The removal was delayed. Until it finished, the code may still have opened this door.";
  }
  if (action === "keypad_entry" && keycodeId === null) {
    return "Innlatch didn't issue this code. It may be a master or staff code that was set on the lock itself.";
  }
  if (action === "keycode_add" && params.startsAt !== undefined && isBefore(at, params.startsAt)) {
    return `Scheduled in advance: the code doesn't open this door before ${formatDateTime(params.startsAt)}.`;
  }
  return ACTION_NOTES[action];
}
