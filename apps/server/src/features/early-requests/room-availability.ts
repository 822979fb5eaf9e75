import type { RoomAvailability } from "@innlatch/contracts";
import { getLatestDate } from "../../time/date-arithmetic";
import { formatOptionalInstant } from "../../time/hotel-time";
import { toStayReference } from "../stays/room-occupancy";
import { getRoomReleaseTime, type EarlyArrival, type ReadinessResult } from "./room-readiness";

/** The first time from `requestedTime` on at which the room is free. Null if there is none before `checkInAt`. */
export function getEarliestApprovalTime(arrival: EarlyArrival & ReadinessResult): Date | null {
  const { readiness, precedingStay, requestedTime, checkInAt } = arrival;
  const freeAt =
    precedingStay === null ? requestedTime : getLatestDate(getRoomReleaseTime(precedingStay), requestedTime);
  return readiness !== "occupied" && freeAt < checkInAt ? freeAt : null;
}

export function toRoomAvailability(arrival: EarlyArrival & ReadinessResult, timeZone: string): RoomAvailability {
  const { readiness, precedingStay } = arrival;
  return {
    readiness,
    precedingStay: precedingStay && {
      ...toStayReference(precedingStay, timeZone),
      endedAt: formatOptionalInstant(precedingStay.vacatedAt, timeZone),
    },
    earliestApprovalTime: formatOptionalInstant(getEarliestApprovalTime(arrival), timeZone),
  };
}
