import {
  formatOperationActor,
  formatOperationError,
  formatOperationReason,
  OPERATION_RESULT_LABELS,
  type Operation,
  type OperationCause,
} from "@innlatch/contracts";
import { formatCount } from "@/lib/text";
import { countCalendarDays, formatDuration, formatTime, parseLocalTime } from "@/lib/time";

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;
const DAYS_PER_WEEK = 7;

/** Causes that the title of a keycode operation already implies. */
const IMPLIED_CAUSES: readonly (OperationCause | undefined)[] = ["issue", "revocation"];

export function joinPhrases(phrases: readonly (string | null | undefined | false)[]): string {
  return phrases.filter(Boolean).join(" · ");
}

/** "1 record" or "12,480 records" */
export function formatRecordCount(count: number): string {
  return `${count.toLocaleString("en")} ${count === 1 ? "record" : "records"}`;
}

/** "0.4 s", "42 s", "2 h 30 min" or "3 days" */
export function formatElapsedTime(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    const seconds = Math.max(durationMs / SECOND_MS, 0.1);
    return `${Number(seconds.toPrecision(seconds < 1 ? 1 : 2))} s`;
  }
  return durationMs < 2 * DAY_MS
    ? formatDuration(Math.round(durationMs / MINUTE_MS))
    : formatCount(Math.round(durationMs / DAY_MS), "day");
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

/** "08:02" today, "Thu 23:14" within a week, and otherwise "3 June" or "3 June 2026". */
export function formatCompactTime(instant: string, now: string): string {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) {
    return formatTime(instant);
  }
  const localTime = parseLocalTime(instant);
  if (dayCount < DAYS_PER_WEEK) {
    return localTime.format("ddd HH:mm");
  }
  return localTime.format(localTime.isSame(parseLocalTime(now), "year") ? "D MMM" : "D MMM YYYY");
}
