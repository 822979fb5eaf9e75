import type { EarlyRequest, RoomAvailability, SystemDeclineCause } from "@innlatch/contracts";
import { formatRoomName, type RoomReadiness } from "@innlatch/domain";
import {
  countCalendarDays,
  countElapsedMinutes,
  formatDayHeading,
  formatDuration,
  formatShortDateTime,
  formatTime,
  formatTimeAgo,
  isBefore,
} from "@/lib/time";
import type { Pill } from "@/lib/ui";
import { getDefaultApprovalTime } from "./request-times";

const READINESS_PILLS: Record<RoomReadiness, Pill> = {
  occupied: { label: "Occupied", tone: "danger" },
  reserved: { label: "Reserved", tone: "warning" },
  vacated: { label: "Vacated", tone: "primary" },
  ready: { label: "Ready", tone: "success" },
};

const SYSTEM_DECLINE_REASONS: Record<SystemDeclineCause, string> = {
  check_in: "The guest checked in before anyone answered.",
  cancellation: "The stay was cancelled.",
  arrival_day_change: "The stay was moved to another arrival day.",
  earlier_check_in: "The stay's check-in was moved earlier, so the room is already theirs by then.",
};

export function getReadinessPill({ readiness, precedingStay }: RoomAvailability): Pill {
  const pill = READINESS_PILLS[readiness];
  return precedingStay?.endedAt ? { ...pill, label: `${pill.label} ${formatTime(precedingStay.endedAt)}` } : pill;
}

export function getRequestPill(request: EarlyRequest): Pill {
  switch (request.status) {
    case "pending":
      return getReadinessPill(request);
    case "approved":
      return { label: "Approved", tone: "success" };
    case "declined":
      return { label: "Declined", tone: "neutral" };
  }
}

/** Who made a pending request or decided any other, and when. */
export function formatAttribution(request: EarlyRequest, now: string): string {
  const { recordedByName, requestedAt, decidedByName, decidedAt } = request;
  if (decidedAt !== null) {
    return `${decidedByName === null ? "Automatically" : `By ${decidedByName}`} · ${formatShortDateTime(decidedAt, now)}`;
  }
  const timeAgo = formatTimeAgo(requestedAt, now);
  return recordedByName === null ? `Asked ${timeAgo}` : `Via ${recordedByName}, ${timeAgo}`;
}

/** The caption beside the request's time: "today · 4 h early" or "Fri 11 June · asked for 10:00". */
export function formatTimeCaption({ status, requestedTime, approvedTime, stay }: EarlyRequest, now: string): string {
  const dayHeading = formatDayHeading(requestedTime, now);
  const day = Math.abs(countCalendarDays(now, requestedTime)) <= 1 ? dayHeading.toLowerCase() : dayHeading;
  if (status === "pending") {
    return `${day} · ${formatDuration(countElapsedMinutes(requestedTime, stay.checkInAt))} early`;
  }
  const isOtherTime = approvedTime !== null && formatTime(approvedTime) !== formatTime(requestedTime);
  return isOtherTime ? `${day} · asked for ${formatTime(requestedTime)}` : day;
}

export function formatApproveLabel(request: EarlyRequest, now: string): string {
  const approvalTime = getDefaultApprovalTime(request);
  const hasPassed = approvalTime !== request.requestedTime || !isBefore(now, approvalTime);
  return hasPassed && request.readiness !== "reserved" ? "Approve now" : `Approve ${formatTime(approvalTime)}`;
}

/** Names the stay that prevents an approval of the requested time. Null when there is none. */
export function formatConflictMessage({ readiness, precedingStay }: RoomAvailability, now: string): string | null {
  if (precedingStay === null) {
    return null;
  }
  const { guestName, roomName, checkOutAt } = precedingStay;
  const room = formatRoomName(roomName);
  const checkOutTime = formatShortDateTime(checkOutAt, now);
  switch (readiness) {
    case "occupied":
      return `${guestName} is still in ${room}, ${isBefore(checkOutAt, now) ? "overdue since" : "due out"} ${checkOutTime}.`;
    case "reserved":
      return `${room} is booked for ${guestName} until ${checkOutTime}.`;
    default:
      return null;
  }
}

/** Null after the guest's data is erased. */
export function formatDeclineReason({ reason, systemDeclineCause }: EarlyRequest): string | null {
  return systemDeclineCause === null ? reason : SYSTEM_DECLINE_REASONS[systemDeclineCause];
}
