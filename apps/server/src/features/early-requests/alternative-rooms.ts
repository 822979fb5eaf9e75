import type { AlternativeRoom } from "@innlatch/contracts";
import { isRoomBlocked } from "@innlatch/domain";
import { sortBy } from "es-toolkit";
import type { Database } from "../../database/database";
import { listRoomLockRows } from "../devices/device-repository";
import type { PropertyRow } from "../properties/property-repository";
import { listRoomRows } from "../spaces/space-repository";
import { getStayRow, listOverlappingStayRows } from "../stays/stay-repository";
import { getEarlyRequestRow } from "./early-request-repository";
import { toRoomAvailability } from "./room-availability";
import { attachRoomReadiness } from "./room-readiness";

/** The other rooms that are free from the requested time to the end of the stay: `ready` ones, then `vacated` ones. */
export async function listAlternativeRooms(
  database: Database,
  property: PropertyRow,
  requestId: string,
): Promise<AlternativeRoom[]> {
  const { stayId, requestedAt, requestedTime } = await getEarlyRequestRow(database, property.id, requestId);
  const { checkInAt, checkOutAt } = await getStayRow(database, property.id, stayId);
  const [rooms, overlappingStays] = await Promise.all([
    listRoomRows(database, property.id),
    // The result includes the stay itself, which excludes its current room.
    listOverlappingStayRows(database, property.id, { startsAt: checkInAt, endsAt: checkOutAt }),
  ]);
  const bookedRoomIds = new Set(overlappingStays.map((stay) => stay.roomId));
  const arrivals = rooms
    .filter((room) => !bookedRoomIds.has(room.id))
    .map((room) => ({ room, roomId: room.id, checkInAt, requestedAt, requestedTime }));
  const roomIds = arrivals.map((arrival) => arrival.roomId);
  const [arrivalsWithReadiness, locks] = await Promise.all([
    attachRoomReadiness(database, property, arrivals),
    listRoomLockRows(database, property.id, roomIds),
  ]);

  const alternativeRooms = arrivalsWithReadiness.flatMap((arrival) => {
    const { earliestApprovalTime, ...availability } = toRoomAvailability(arrival, property.timeZone);
    if (isRoomBlocked(arrival.readiness) || earliestApprovalTime === null) {
      return [];
    }
    const roomLocks = locks.filter((lock) => lock.spaceId === arrival.roomId);
    return { ...arrival.room, ...availability, earliestApprovalTime, roomLocks };
  });
  return sortBy(alternativeRooms, [(room) => room.readiness === "vacated"]);
}
