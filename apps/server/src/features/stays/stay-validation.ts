import { DAY_MS, type StayStatus } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { ConflictError, ValidationError } from "../../http/errors";
import { parseInstant } from "../../time/hotel-time";
import { getSpaceRow } from "../spaces/space-repository";
import type { StayRow } from "./stay-repository";

/** A mistyped year would otherwise hold the room and keep its keycodes valid. */
const MAX_STAY_DAY_COUNT = 365;

export function assertStayStatus(stay: StayRow, expectedStatuses: readonly StayStatus[]): void {
  if (!expectedStatuses.includes(stay.status)) {
    throw new ConflictError(
      "invalid_status",
      `Stay ${stay.id} has status ${stay.status}; expected ${expectedStatuses.join(" or ")}`,
    );
  }
}

export function parseCheckInAt(text: string, timeZone: string): Date {
  return parseInstant(text, { timeZone, field: "checkInAt", edge: "start" });
}

export function parseCheckOutAt(text: string, timeZone: string): Date {
  return parseInstant(text, { timeZone, field: "checkOutAt", edge: "end" });
}

export function validateStayDates(checkInAt: Date, checkOutAt: Date): void {
  if (checkInAt >= checkOutAt) {
    throw new ValidationError(
      `checkInAt (${checkInAt.toISOString()}) must be before checkOutAt (${checkOutAt.toISOString()})`,
      { checkOutAt: "Check-out must be after check-in." },
    );
  }
  if (checkOutAt.getTime() - checkInAt.getTime() > MAX_STAY_DAY_COUNT * DAY_MS) {
    throw new ValidationError(
      `checkOutAt (${checkOutAt.toISOString()}) must be at most ${MAX_STAY_DAY_COUNT} days after checkInAt (${checkInAt.toISOString()})`,
      { checkOutAt: `A stay can last at most ${MAX_STAY_DAY_COUNT} days. Check the dates.` },
    );
  }
}

/** A later, future checkInAt would take the keycodes of an in_house stay off the locks. */
export function validateCheckInChange(stay: StayRow, checkInAt: Date): void {
  if (stay.status === "in_house" && checkInAt > stay.checkInAt && checkInAt > new Date()) {
    throw new ValidationError(`checkInAt (${checkInAt.toISOString()}) of an in_house stay must not be in the future`, {
      checkInAt: "The guest has already checked in, so check-in can't be in the future.",
    });
  }
}

export async function validateRoomId(database: Database, propertyId: string, roomId: string): Promise<void> {
  const space = await getSpaceRow(database, propertyId, roomId);
  if (space.kind !== "room") {
    throw new ValidationError(`roomId (${roomId}) has kind ${space.kind}; expected room`, {
      roomId: "Choose a guest room, not a common area.",
    });
  }
}
