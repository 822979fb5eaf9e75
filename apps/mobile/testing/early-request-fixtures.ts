import type { EarlyRequest, PrecedingStay } from "@innlatch/contracts";

/** An instant in June 2027. The default day is the arrival day of createEarlyRequest. */
export function createInstant(timeOfDay: string, dayOfMonth = 11): string {
  return `2027-06-${dayOfMonth}T${timeOfDay}:00.000+02:00`;
}

const STAY: EarlyRequest["stay"] = {
  id: "stay-1",
  roomId: "room-1",
  roomName: "101",
  guestName: "Ines Carvalho",
  checkInAt: createInstant("14:00"),
  checkOutAt: createInstant("11:00", 13),
  status: "booked",
};

export const ROOM_LOCK = { id: "lock-1", name: "Door", online: true, batteryPct: 82, state: { isLocked: true } };

export function createPrecedingStay(status: PrecedingStay["status"], checkOutAt: string): PrecedingStay {
  const endedAt = status === "checked_out" ? checkOutAt : null;
  return {
    ...STAY,
    id: "stay-0",
    guestName: "Priya Nair",
    checkInAt: "2027-06-08T14:00:00.000+02:00",
    status,
    checkOutAt,
    endedAt,
  };
}

/** A pending request for 10:00 in a ready room. */
export function createEarlyRequest(overrides: Partial<EarlyRequest> = {}): EarlyRequest {
  return {
    id: "request-1",
    stayId: STAY.id,
    stay: STAY,
    requestedAt: createInstant("07:00"),
    requestedTime: createInstant("10:00"),
    recordedByName: null,
    status: "pending",
    approvedTime: null,
    previousRoomName: null,
    reason: null,
    systemDeclineCause: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    readiness: "ready",
    precedingStay: null,
    earliestApprovalTime: createInstant("10:00"),
    roomLocks: [ROOM_LOCK],
    roomKeycode: null,
    approvalChannels: ["sms"],
    declineChannels: ["sms"],
    decisionMessages: [],
    ...overrides,
  };
}
