import type { RoomReadiness } from "@innlatch/domain";
import { groupBy, maxBy } from "es-toolkit";
import type { Database } from "../../database/database";
import type { PropertyRow } from "../properties/property-repository";
import type { StayRow } from "../stays/stay-repository";
import { listPrecedingStayRows } from "./preceding-stay-repository";
import { isOnArrivalDay } from "./request-times";

/** A stay that starts at `checkInAt` and would take `roomId` from `requestedTime` instead. */
export interface EarlyArrival {
  roomId: string;
  checkInAt: Date;
  requestedTime: Date;
}

type RoomStay = Pick<StayRow, "status" | "checkOutAt" | "endedAt">;

/** `precedingStay` causes `readiness`. For `ready`, it is the booked stay that leaves before the requested time. */
export type ReadinessResult<Stay = StayRow> =
  | { readiness: Exclude<RoomReadiness, "ready">; precedingStay: Stay }
  | { readiness: "ready"; precedingStay: Stay | null };

export function computeRoomReadiness<Stay extends RoomStay>(
  arrival: Omit<EarlyArrival, "roomId">,
  roomStays: readonly Stay[],
  { timeZone, now }: { timeZone: string; now: Date },
): ReadinessResult<Stay> {
  const findLastStay = (status: Stay["status"]): Stay | undefined =>
    maxBy(
      roomStays.filter((stay) => stay.status === status && stay.checkOutAt <= arrival.checkInAt),
      (stay) => stay.checkOutAt.getTime(),
    );
  const isArrivalDay = (time: Date | null): boolean => time !== null && isOnArrivalDay({ timeZone }, arrival, time);
  const inHouseStay = findLastStay("in_house");
  const bookedStay = findLastStay("booked");
  const checkedOutStay = findLastStay("checked_out");
  // A booked stay whose check-out has passed is a no-show, which does not displace the guest in the room.
  const upcomingStay = bookedStay !== undefined && bookedStay.checkOutAt > now ? bookedStay : null;

  if (inHouseStay !== undefined) {
    const hasStayBetween = upcomingStay !== null && upcomingStay.checkOutAt > inHouseStay.checkOutAt;
    const isInHouseOnArrivalDay = [now, inHouseStay.checkOutAt].some(isArrivalDay);
    if (!hasStayBetween || isInHouseOnArrivalDay) {
      return { readiness: "occupied", precedingStay: inHouseStay };
    }
  }
  if (bookedStay !== undefined && bookedStay.checkOutAt > arrival.requestedTime) {
    return { readiness: "reserved", precedingStay: bookedStay };
  }
  if (checkedOutStay !== undefined && upcomingStay === null) {
    // endedAt is later than checkOutAt when the guest left late or staff recorded the check-out late.
    if ([checkedOutStay.checkOutAt, checkedOutStay.endedAt].some(isArrivalDay)) {
      return { readiness: "vacated", precedingStay: checkedOutStay };
    }
  }
  return { readiness: "ready", precedingStay: upcomingStay };
}

/** Returns each of `arrivals` with its room's readiness, using one query. */
export async function attachRoomReadiness<Arrival extends EarlyArrival>(
  database: Database,
  { id, timeZone }: Pick<PropertyRow, "id" | "timeZone">,
  arrivals: readonly Arrival[],
): Promise<(Arrival & ReadinessResult)[]> {
  const staysByRoomId = groupBy(await listPrecedingStayRows(database, id, arrivals), (stay) => stay.roomId);
  const now = new Date();
  return arrivals.map((arrival) => ({
    ...arrival,
    ...computeRoomReadiness(arrival, staysByRoomId[arrival.roomId] ?? [], { timeZone, now }),
  }));
}

export async function getRoomReadiness(
  database: Database,
  { id, timeZone }: PropertyRow,
  arrival: EarlyArrival,
): Promise<ReadinessResult> {
  const roomStays = await listPrecedingStayRows(database, id, [arrival]);
  return computeRoomReadiness(arrival, roomStays, { timeZone, now: new Date() });
}
