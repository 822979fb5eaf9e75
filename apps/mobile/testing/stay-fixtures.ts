import type { Stay, StayWarnings } from "@innlatch/contracts";

/** An instant in June 2027, in the test property's time zone. */
export function createJuneInstant(day: number, timeOfDay: string): string {
  return `2027-06-${day}T${timeOfDay}:00.000+02:00`;
}

/** A booked stay in Room 101 from Friday 11 June, 15:00, to Sunday 13 June, 11:00. */
export function createStayFixture(overrides: Partial<Stay> = {}): Stay {
  return {
    id: "stay-1",
    propertyId: "property-1",
    roomId: "room-1",
    roomName: "101",
    roomFloor: 1,
    guestName: "Elena Rossi",
    guestPhone: "+447700900142",
    guestEmail: null,
    checkInAt: createJuneInstant(11, "15:00"),
    checkOutAt: createJuneInstant(13, "11:00"),
    status: "booked",
    keycodeStatus: "none",
    roomChangedAt: null,
    endedAt: null,
    pendingEarlyRequestTime: null,
    deletionRequestedAt: null,
    erasedAt: null,
    ...overrides,
  };
}

export const EMPTY_STAY_WARNINGS: StayWarnings = {
  occupant: null,
  waitingStay: null,
  residualKeycodes: [],
  misdirectedKeycodeIds: [],
  offlineLocks: [],
};
