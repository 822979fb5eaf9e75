import type { RoomReadiness } from "@innlatch/domain";
import { groupBy, maxBy } from "es-toolkit";
import type { Database } from "../../database/database";
import { getEarliestDate } from "../../time/date-arithmetic";
import { toHotelTime } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import {
  listMovedOrCancelledStayRows,
  listPrecedingStayRows,
  type PrecedingStayRow,
} from "./preceding-stay-repository";
import { isOnArrivalDay } from "./request-times";

/** A stay that starts at `checkInAt` and would take `roomId` from `requestedTime` instead. */
export interface EarlyArrival {
  roomId: string;
  checkInAt: Date;
  requestedAt: Date;
  requestedTime: Date;
}

type RoomStay = Pick<PrecedingStayRow, "status" | "checkOutAt" | "vacatedAt">;

export interface ReadinessResult<Stay = PrecedingStayRow> {
  readiness: RoomReadiness;
  /** The stay that causes `readiness`. For `ready`, the booked stay that leaves before the requested time, if any. */
  precedingStay: Stay | null;
  /** When the last guest before the arrival left, on whichever day. Null while a guest is in the room or due in it. */
  vacatedAt: Date | null;
}

/** The end of the stay's claim on the room. It precedes `vacatedAt` when the departure was late or recorded late. */
export function getRoomReleaseTime({ checkOutAt, vacatedAt }: RoomStay): Date {
  return vacatedAt === null ? checkOutAt : getEarliestDate(checkOutAt, vacatedAt);
}

export function computeRoomReadiness<Stay extends RoomStay>(
  arrival: Pick<EarlyArrival, "checkInAt" | "requestedTime">,
  roomStays: readonly Stay[],
  { timeZone, now }: { timeZone: string; now: Date },
): ReadinessResult<Stay> {
  const earlierStays = roomStays.filter((stay) => getRoomReleaseTime(stay) <= arrival.checkInAt);
  const findLastStay = (isMatch: (stay: Stay) => boolean): Stay | undefined =>
    maxBy(earlierStays.filter(isMatch), (stay) => (stay.vacatedAt ?? stay.checkOutAt).getTime());
  const isArrivalDay = (time: Date): boolean => isOnArrivalDay({ timeZone }, arrival, time);
  const inHouseStay = findLastStay((stay) => stay.status === "in_house" && stay.vacatedAt === null);
  const bookedStay = findLastStay((stay) => stay.status === "booked");
  const departedStay = findLastStay((stay) => stay.vacatedAt !== null);
  // A booked stay whose check-out has passed is a no-show, which does not displace the guest in the room.
  const upcomingStay = bookedStay !== undefined && bookedStay.checkOutAt > now ? bookedStay : null;

  if (inHouseStay !== undefined) {
    const hasStayBetween = upcomingStay !== null && upcomingStay.checkOutAt > inHouseStay.checkOutAt;
    const isInHouseOnArrivalDay = [now, inHouseStay.checkOutAt].some(isArrivalDay);
    if (!hasStayBetween || isInHouseOnArrivalDay) {
      return { readiness: "occupied", precedingStay: inHouseStay, vacatedAt: null };
    }
  }
  if (bookedStay !== undefined && bookedStay.checkOutAt > arrival.requestedTime) {
    return { readiness: "reserved", precedingStay: bookedStay, vacatedAt: null };
  }
  if (upcomingStay !== null || !departedStay?.vacatedAt) {
    return { readiness: "ready", precedingStay: upcomingStay, vacatedAt: null };
  }
  const { vacatedAt } = departedStay;
  return [getRoomReleaseTime(departedStay), vacatedAt].some(isArrivalDay)
    ? { readiness: "vacated", precedingStay: departedStay, vacatedAt }
    : { readiness: "ready", precedingStay: null, vacatedAt };
}

async function loadRoomStays(
  database: Database,
  { id: propertyId, timeZone }: PropertyRow,
  arrivals: readonly EarlyArrival[],
): Promise<PrecedingStayRow[]> {
  const roomIds = arrivals.map((arrival) => arrival.roomId);
  // A departure matters if it is on the arrival day or has unblocked the request.
  const startsAt = arrivals
    .flatMap(({ checkInAt, requestedAt }) => [toHotelTime(checkInAt, timeZone).startOf("day").toJSDate(), requestedAt])
    .reduce(getEarliestDate, new Date());
  return [
    ...(await listPrecedingStayRows(database, propertyId, arrivals)),
    ...(await listMovedOrCancelledStayRows(database, propertyId, { roomIds, startsAt })),
  ];
}

/** Returns each of `arrivals` with its room's readiness, using a fixed number of queries. */
export async function attachRoomReadiness<Arrival extends EarlyArrival>(
  database: Database,
  property: PropertyRow,
  arrivals: readonly Arrival[],
): Promise<(Arrival & ReadinessResult)[]> {
  const staysByRoomId = groupBy(await loadRoomStays(database, property, arrivals), (stay) => stay.arrivalRoomId);
  const clock = { timeZone: property.timeZone, now: new Date() };
  return arrivals.map((arrival) => ({
    ...arrival,
    ...computeRoomReadiness(arrival, staysByRoomId[arrival.roomId] ?? [], clock),
  }));
}

export async function getRoomReadiness(
  database: Database,
  property: PropertyRow,
  arrival: EarlyArrival,
): Promise<ReadinessResult> {
  const roomStays = await loadRoomStays(database, property, [arrival]);
  return computeRoomReadiness(arrival, roomStays, { timeZone: property.timeZone, now: new Date() });
}
