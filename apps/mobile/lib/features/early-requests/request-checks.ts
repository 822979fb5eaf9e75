import type { EarlyRequest, RoomAvailability, RoomLock } from "@innlatch/contracts";
import { formatMaskedKeycode, isBatteryLow, isRoomBlocked } from "@innlatch/domain";
import type { Tone } from "@/lib/theme";
import { formatShortDateTime, formatTime, isBefore } from "@/lib/time";

/** One line of a request's checklist. */
export interface RequestCheck {
  text: string;
  tone: Tone;
}

function getVacancyCheck({ readiness, precedingStay }: RoomAvailability, now: string): RequestCheck {
  if (readiness === "vacated") {
    return { tone: "warning", text: "Previous guest left · may need cleaning" };
  }
  if (precedingStay === null) {
    return { tone: "success", text: "No other booking that day" };
  }
  const checkOutTime = formatShortDateTime(precedingStay.checkOutAt, now);
  return { tone: "neutral", text: `Booked for ${precedingStay.guestName} until ${checkOutTime}` };
}

function getLockCheck({ name, online, batteryPct, state }: RoomLock): RequestCheck {
  if (!online) {
    return { tone: "warning", text: `${name} offline · new codes wait until it's back` };
  }
  if (state.isJammed) {
    return { tone: "danger", text: `${name} jammed · check it before they arrive` };
  }
  const boltState = state.isLocked ? "locked" : "unlocked";
  const lockState = `${name} ${state.isLocked === undefined ? "online" : boltState}`;
  const batteryLevel = batteryPct === null ? "unknown" : `${batteryPct}%`;
  return isBatteryLow(batteryPct)
    ? { tone: "warning", text: `${lockState} · battery low, ${batteryLevel}` }
    : { tone: "success", text: `${lockState} · battery ${batteryLevel}` };
}

/** A blocked room has no vacancy line, because the conflict notice takes its position. */
export function listRoomChecks(room: RoomAvailability & { roomLocks: RoomLock[] }, now: string): RequestCheck[] {
  const checks = isRoomBlocked(room.readiness) ? [] : [getVacancyCheck(room, now)];
  if (room.roomLocks.length === 0) {
    checks.push({ tone: "warning", text: "No lock in this room · the guest needs a key" });
  }
  return [...checks, ...room.roomLocks.map(getLockCheck)];
}

function getKeycodeCheck({ roomKeycode, stay }: EarlyRequest, now: string): RequestCheck {
  if (roomKeycode === null) {
    return { tone: "neutral", text: "No keycode yet" };
  }
  const code = `Code ${formatMaskedKeycode(roomKeycode.last2)}`;
  return isBefore(stay.checkInAt, roomKeycode.validFrom)
    ? { tone: "warning", text: `${code} starts ${formatShortDateTime(roomKeycode.validFrom, now)} and won't move` }
    : { tone: "success", text: `${code} will start early too` };
}

export function listPendingChecks(request: EarlyRequest, now: string): RequestCheck[] {
  const checks = [...listRoomChecks(request, now), getKeycodeCheck(request, now)];
  if (isBefore(request.stay.checkInAt, now)) {
    checks.push({ tone: "neutral", text: "Check-in time has passed, so the room is already theirs" });
  } else if (isBefore(request.requestedTime, now)) {
    checks.push({
      tone: "warning",
      text: `${formatTime(request.requestedTime)} has passed · the guest may be waiting`,
    });
  }
  return checks;
}
