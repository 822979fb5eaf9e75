import type { Stay, StayWarnings } from "@innlatch/contracts";
import { formatDeviceName, formatMaskedKeycode, formatRoomName } from "@innlatch/domain";
import { formatList } from "@/lib/text";
import { countCalendarDays, formatShortDateTime, isBefore } from "@/lib/time";
import type { Notice } from "@/lib/ui";
import { hasActiveKeycode, isPastCheckOut } from "./stay-state";

/** The question to ask before a check-in, or null when the check-in needs no confirmation. */
export function getCheckInQuestion(
  stay: Stay,
  { residualKeycodes }: StayWarnings,
  now: string,
): { title: string; message: string } | null {
  if (isBefore(now, stay.checkInAt)) {
    const subject = hasActiveKeycode(stay) ? "The stay and its keycodes" : "The stay";
    return {
      title: "Check in early?",
      message: `${stay.guestName} isn't due until ${formatShortDateTime(stay.checkInAt, now)}. ${subject} will start now instead.`,
    };
  }
  if (isPastCheckOut(stay, now)) {
    return {
      title: "Check in after check-out time?",
      message: `This stay was booked until ${formatShortDateTime(stay.checkOutAt, now)}. It will show as overdue until you extend it or check the guest out.`,
    };
  }
  if (residualKeycodes.length > 0) {
    return {
      title: "An old code may still work",
      message: `The lock of ${formatRoomName(stay.roomName)} hasn't confirmed removing it. You can check in anyway, or move ${stay.guestName} to another room first.`,
    };
  }
  return null;
}

export function formatResidualKeycodeMessage(
  keycode: StayWarnings["residualKeycodes"][number],
  roomName: string,
): string {
  return `${keycode.guestName}'s code ${formatMaskedKeycode(keycode.last2)} may still open ${formatRoomName(roomName)}.`;
}

function formatAccessConsequence(stay: Stay): string {
  const roomName = formatRoomName(stay.roomName);
  return hasActiveKeycode(stay)
    ? `This revokes ${stay.guestName}'s keycodes and frees ${roomName}.`
    : `This ends ${stay.guestName}'s stay and frees ${roomName}.`;
}

export function formatCheckOutConsequence(stay: Stay, now: string): string {
  const isBeforeDepartureDay = countCalendarDays(now, stay.checkOutAt) > 0;
  const prefix = isBeforeDepartureDay ? `Check-out isn't due until ${formatShortDateTime(stay.checkOutAt, now)}. ` : "";
  return `${prefix}${formatAccessConsequence(stay)} It can't be undone.`;
}

export function formatCancellationConsequence(stay: Stay): string {
  return `${formatAccessConsequence(stay)} The guest gets no message, and it can't be undone.`;
}

function getRemovalNotices(stay: Stay, { offlineLocks }: StayWarnings, isGatewayConnected: boolean): Notice[] {
  if (!isGatewayConnected && stay.keycodeStatus !== "none") {
    return [
      { tone: "warning", message: "The gateway is offline, so the guest's code may keep working until it's back." },
    ];
  }
  const lockNames = offlineLocks.filter((lock) => lock.mayHoldKeycode).map(formatDeviceName);
  if (lockNames.length === 0) {
    return [];
  }
  const [verb, ending] = lockNames.length === 1 ? ["is", "it's back"] : ["are", "they're back"];
  const message = `${formatList(lockNames)} ${verb} offline, so the guest's code keeps working there until ${ending}.`;
  return [{ tone: "warning", message }];
}

function getReleaseNotices(stay: Stay, warnings: StayWarnings, isGatewayConnected: boolean): Notice[] {
  if (warnings.waitingStay === null) {
    return [];
  }
  const subject = `${warnings.waitingStay.guestName}'s code`;
  const roomName = formatRoomName(stay.roomName);
  const isRoomLockOffline = warnings.offlineLocks.some((lock) => lock.spaceId === stay.roomId);
  if (isGatewayConnected && !isRoomLockOffline) {
    return [{ tone: "primary", message: `${subject} for ${roomName} is on hold. This releases it.` }];
  }
  const offlinePart = isGatewayConnected ? "lock" : "gateway";
  return [{ tone: "warning", message: `${subject} won't open ${roomName} until the ${offlinePart} is back online.` }];
}

/** What ending the stay does on the locks, where that is delayed or affects the next guest. */
export function listStayEndNotices(stay: Stay, warnings: StayWarnings, isGatewayConnected: boolean): Notice[] {
  return [
    ...getRemovalNotices(stay, warnings, isGatewayConnected),
    ...getReleaseNotices(stay, warnings, isGatewayConnected),
  ];
}
