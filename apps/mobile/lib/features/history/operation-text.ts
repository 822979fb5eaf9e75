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

const MAX_USUAL_CONFIRMATION_MS = 5000;

/** "1 record" or "12,480 records" */
export function formatRecordCount(count: number): string {
  return `${count.toLocaleString("en")} ${count === 1 ? "record" : "records"}`;
}

export function formatResultLabel({ action, result }: Operation): string {
  return action === "wrong_code" ? "Refused" : OPERATION_RESULT_LABELS[result];
}

/** How long a done keycode change was pending, or null for a usual wait. It is listed at the time that it was sent. */
export function getConfirmationDelayMs({ kind, result, at, finishedAt }: Operation): number | null {
  if (kind !== "keycode" || result !== "done" || finishedAt === null) {
    return null;
  }
  const delayMs = Date.parse(finishedAt) - Date.parse(at);
  return delayMs > MAX_USUAL_CONFIRMATION_MS ? delayMs : null;
}

/** For whom and why the operation happened, and why it failed. Empty when its title says it all. */
export function formatOperationContext(operation: Operation): string {
  const { action, kind, guestName, params } = operation;
  const isForGuest = kind === "keycode" || action === "access_allow" || action === "access_deny";
  const isReasonImplied = IMPLIED_CAUSES.includes(params.cause) && action !== "keycode_suspend";
  const delayMs = getConfirmationDelayMs(operation);
  return joinPhrases([
    isForGuest && guestName !== null && `for ${guestName}`,
    !isReasonImplied && formatOperationReason(operation),
    params.outageDurationMs !== undefined && `offline for ${formatElapsedTime(params.outageDurationMs)}`,
    delayMs !== null && `confirmed ${formatElapsedTime(delayMs)} later`,
    kind !== "door_event" && formatOperationError(operation),
  ]);
}

export function formatOperationSubtitle(operation: Operation): string {
  return joinPhrases([formatOperationActor(operation), formatOperationContext(operation)]);
}
