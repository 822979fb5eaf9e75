import {
  formatOperationActor,
  formatOperationError,
  formatOperationReason,
  OPERATION_RESULT_LABELS,
  type Operation,
  type OperationCause,
} from "@innlatch/contracts";
import { joinPhrases } from "@/lib/text";
import { formatElapsedTime } from "@/lib/time";

/** Causes that the title of a keycode operation already implies. */
const IMPLIED_CAUSES: readonly (OperationCause | undefined)[] = ["issue", "revocation"];

/** "1 record" or "12,480 records" */
export function formatRecordCount(count: number): string {
  return `${count.toLocaleString("en")} ${count === 1 ? "record" : "records"}`;
}

export function formatResultLabel({ action, result }: Operation): string {
  return action === "wrong_code" ? "Refused" : OPERATION_RESULT_LABELS[result];
}

/** For whom and why the operation happened, and why it failed. Empty when its title says it all. */
export function formatOperationContext(operation: Operation): string {
  const { action, kind, guestName, params } = operation;
  const isForGuest = kind === "keycode" || action === "access_allow" || action === "access_deny";
  const isReasonImplied = IMPLIED_CAUSES.includes(params.cause) && action !== "keycode_suspend";
  return joinPhrases([
    isForGuest && guestName !== null && `for ${guestName}`,
    !isReasonImplied && formatOperationReason(operation),
    params.outageDurationMs !== undefined && `offline for ${formatElapsedTime(params.outageDurationMs)}`,
    kind !== "door_event" && formatOperationError(operation),
  ]);
}

export function formatOperationSubtitle(operation: Operation): string {
  return joinPhrases([formatOperationActor(operation), formatOperationContext(operation)]);
}
