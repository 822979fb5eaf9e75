import type { Space, StayReference } from "@innlatch/contracts";
import type { SpaceKind } from "@innlatch/domain";
import { formatCount } from "@/lib/text";
import { countCalendarDays, formatShortDateTime } from "@/lib/time";
import type { Pill } from "@/lib/ui";

/** "Elena Rossi" for a guest in house, and "arriving 15:00" for a booking. */
export function formatShortOccupancy(stay: StayReference, now: string): string {
  return stay.status === "in_house" ? stay.guestName : `arriving ${formatShortDateTime(stay.checkInAt, now)}`;
}

/** "Check-out Sun 11:00" for a guest in house, and "Check-in 15:00" for a booking. */
export function formatNextTransition(stay: StayReference, now: string): string {
  return stay.status === "in_house"
    ? `Check-out ${formatShortDateTime(stay.checkOutAt, now)}`
    : `Check-in ${formatShortDateTime(stay.checkInAt, now)}`;
}

export function formatDeviceSummary({ deviceCount, lockCount }: Space): string {
  if (deviceCount === 0) {
    return "No devices";
  }
  return formatCount(deviceCount, "device") + (lockCount === 0 ? " · no lock" : "");
}

export const SPACE_NOUNS: Record<SpaceKind, string> = { room: "room", common: "area" };

export function getOccupancyPill({ currentStay }: Space, now: string): Pill {
  if (currentStay?.status === "in_house") {
    return { label: "Occupied", tone: "primary" };
  }
  const isArrivalDue = currentStay !== null && countCalendarDays(now, currentStay.checkInAt) <= 0;
  return isArrivalDue ? { label: "Arriving", tone: "warning" } : { label: "Free", tone: "success" };
}

export const DEFAULT_KEYCODE_SPACE_NOTE = "New keycodes open it by default";
