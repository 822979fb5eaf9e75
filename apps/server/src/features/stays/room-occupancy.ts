import type { OverlappingStaysQuery, Page, StayReference } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { ConflictError } from "../../http/errors";
import { formatInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import {
  findInHouseStayRow,
  getStayRow,
  listCurrentStayRows,
  listOverlappingStayRows,
  type RoomInterval,
  type StayRow,
} from "./stay-repository";
import { parseCheckInAt, parseCheckOutAt } from "./stay-validation";

export function toStayReference(stay: StayRow, timeZone: string): StayReference {
  return {
    id: stay.id,
    roomId: stay.roomId,
    roomName: stay.roomName,
    guestName: stay.guestName,
    checkInAt: formatInstant(stay.checkInAt, timeZone),
    checkOutAt: formatInstant(stay.checkOutAt, timeZone),
    status: stay.status,
  };
}

export async function getCurrentStaysByRoom(
  database: Database,
  property: PropertyRow,
  roomIds: readonly string[],
): Promise<Map<string, StayReference>> {
  const stays = await listCurrentStayRows(database, property.id, roomIds);
  return new Map(stays.map((stay) => [stay.roomId, toStayReference(stay, property.timeZone)]));
}

export async function listOverlappingStays(
  database: Database,
  { id: propertyId, timeZone }: PropertyRow,
  { checkInAt, checkOutAt, excludedStayId }: OverlappingStaysQuery,
): Promise<Page<StayReference>> {
  const excludedStay =
    excludedStayId === undefined ? undefined : await getStayRow(database, propertyId, excludedStayId);
  const stays = await listOverlappingStayRows(database, propertyId, {
    startsAt: checkInAt === undefined ? new Date() : parseCheckInAt(checkInAt, timeZone),
    endsAt: parseCheckOutAt(checkOutAt, timeZone),
    excludedStayId: excludedStay?.id,
  });
  return { items: stays.map((stay) => toStayReference(stay, timeZone)), nextCursor: null };
}

/** Throws 409 `stay_overlap` with the first conflicting stay. */
export async function assertNoOverlap(
  transaction: Transaction,
  property: PropertyRow,
  interval: RoomInterval & { roomId: string },
): Promise<void> {
  const [conflictingStay] = await listOverlappingStayRows(transaction, property.id, interval);
  if (conflictingStay !== undefined) {
    const stay = toStayReference(conflictingStay, property.timeZone);
    throw new ConflictError(
      "stay_overlap",
      `The interval overlaps stay ${stay.id} (${stay.checkInAt} to ${stay.checkOutAt}) in room ${stay.roomId}`,
      { stay },
    );
  }
}

/** Throws 409 `room_occupied` with the room's in_house stay. */
export async function assertRoomUnoccupied(
  transaction: Transaction,
  property: PropertyRow,
  roomId: string,
): Promise<void> {
  const occupant = await findInHouseStayRow(transaction, property.id, roomId);
  if (occupant !== undefined) {
    throw new ConflictError("room_occupied", `Stay ${occupant.id} is in_house in room ${roomId}`, {
      stay: toStayReference(occupant, property.timeZone),
    });
  }
}
