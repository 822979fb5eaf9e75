import type { ChangeStayBody, Keycode, Stay } from "@innlatch/contracts";
import { computeChangedKeycodeWindow, formatMaskedKeycode, type TimeInterval } from "@innlatch/domain";
import { formatDateTime, parseLocalTime, toHotelInstant, toLocalDateTime } from "@/lib/time";
import type { Notice } from "@/lib/ui";
import { formatGuestPhone } from "./guest-phone";
import type { StayFormValues } from "./use-stay-form";

export function toStayFormValues(stay: Stay): StayFormValues {
  return {
    guestName: stay.guestName,
    guestPhone: formatGuestPhone(stay) ?? "",
    guestEmail: stay.guestEmail ?? "",
    roomId: stay.roomId,
    checkInAt: toLocalDateTime(stay.checkInAt),
    checkOutAt: toLocalDateTime(stay.checkOutAt),
  };
}

/**
 * The edited fields only. Sending the others would truncate the stay's times to the minute, lose the offset of a time
 * that occurs twice, and overwrite a colleague's simultaneous change.
 */
export function getStayChanges(stay: Stay, values: StayFormValues): ChangeStayBody {
  const initialValues = toStayFormValues(stay);
  const changes: ChangeStayBody = {};
  for (const field of ["guestName", "guestPhone", "guestEmail", "roomId", "checkInAt", "checkOutAt"] as const) {
    const value = values[field] ?? "";
    if (value !== initialValues[field]) {
      changes[field] = value;
    }
  }
  return changes;
}

/** Whether the keycode went by a channel whose recipient differs between the two versions of its stay. */
export function isSentToReplacedRecipient(
  { channels }: Pick<Keycode, "channels">,
  previousStay: Stay,
  stay: Stay,
): boolean {
  return channels
    .map((channel) => (channel === "sms" ? "guestPhone" : "guestEmail"))
    .some((field) => previousStay[field] !== stay[field]);
}

export function formatMisdirectedKeycodeWarning(keycodeCount: number): string {
  return keycodeCount > 1
    ? `${keycodeCount} codes went to the old number or address, so a stranger may have them. Resend this one, then the rest from the stay.`
    : "The current code went to the old number or address, so a stranger may have it.";
}

/** Wall-clock milliseconds, because a picked time has no offset. */
function toLocalInterval(start: string, end: string): TimeInterval {
  return { startMs: parseLocalTime(start).valueOf(), endMs: parseLocalTime(end).valueOf() };
}

function formatLocalMs(localMs: number): string {
  return formatDateTime(toHotelInstant(localMs, 0));
}

interface PendingStayChange {
  stay: Stay;
  changes: ChangeStayBody;
  earlyWindowMinutes: number;
  now: string;
}

export interface KeycodeEffect extends Notice {
  keycodeId: string;
  isRevocation: boolean;
}

/** What saving a change of dates or room will do to an active keycode. */
export function getKeycodeEffect(
  keycode: Pick<Keycode, "id" | "last2" | "spaceIds" | "validFrom" | "validTo">,
  { stay, changes, earlyWindowMinutes, now }: PendingStayChange,
): KeycodeEffect {
  const name = `Keycode ${formatMaskedKeycode(keycode.last2)}`;
  const nowMs = parseLocalTime(now).valueOf();
  const nextStay = toLocalInterval(changes.checkInAt ?? stay.checkInAt, changes.checkOutAt ?? stay.checkOutAt);
  const validity = computeChangedKeycodeWindow(toLocalInterval(keycode.validFrom, keycode.validTo), {
    previousStay: toLocalInterval(stay.checkInAt, stay.checkOutAt),
    nextStay,
    earlyWindowMinutes,
    nowMs,
  });
  const effect = { keycodeId: keycode.id, isRevocation: validity === null };

  if (validity === null) {
    return { ...effect, tone: "warning", message: `${name} has no time left in the new dates and will be revoked.` };
  }
  if (validity.startMs > Math.max(nextStay.startMs, nowMs) || validity.endMs < nextStay.endMs) {
    const range = `from ${formatLocalMs(validity.startMs)} until ${formatLocalMs(validity.endMs)}`;
    return { ...effect, tone: "warning", message: `${name} has its own times and will work only ${range}.` };
  }
  const isMoving = changes.roomId !== undefined && keycode.spaceIds.includes(stay.roomId);
  const outcome = isMoving ? "open the new room" : "work";
  return {
    ...effect,
    tone: "success",
    message: `${name} keeps its digits and will ${outcome} until ${formatLocalMs(validity.endMs)}.`,
  };
}
