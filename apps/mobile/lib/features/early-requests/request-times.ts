import type { EarlyRequest } from "@innlatch/contracts";
import { isRoomBlocked } from "@innlatch/domain";
import { addLocalTime, combineDateAndTime, formatTime, toLocalDate, toLocalDateTime } from "@/lib/time";

const OPTION_STEP_MINUTES = 30;
const STEP_COUNT_PER_DAY = 48;
const MAX_OPTION_COUNT = 12;

/** The time that Approve sends: the requested time, or the preceding guest's check-out if that happened later. */
export function getDefaultApprovalTime({ readiness, requestedTime, earliestApprovalTime }: EarlyRequest): string {
  return isRoomBlocked(readiness) ? requestedTime : (earliestApprovalTime ?? requestedTime);
}

/** The half hours of the arrival day before `checkInAt`, as local date-times. */
function listHalfHours(checkInAt: string): string[] {
  return Array.from({ length: STEP_COUNT_PER_DAY }, (_, index) =>
    addLocalTime(toLocalDate(checkInAt), index * OPTION_STEP_MINUTES, "minute"),
  ).filter((time) => time < toLocalDateTime(checkInAt));
}

/** The future times of day ("10:30") that are suggested when staff record a request. */
export function listRequestTimeOptions(checkInAt: string, standardCheckIn: string, now: string): string[] {
  return listHalfHours(checkInAt)
    .filter((time) => time > toLocalDateTime(now) && time < combineDateAndTime(checkInAt, standardCheckIn))
    .slice(-MAX_OPTION_COUNT)
    .map(formatTime);
}

/** The times of day after the requested one at which the room is free: a booking's end, then future half hours. */
export function listLaterTimeOptions({ readiness, earliestApprovalTime, stay }: EarlyRequest, now: string): string[] {
  if (earliestApprovalTime === null) {
    return [];
  }
  const halfHours = listHalfHours(stay.checkInAt).filter(
    (time) => time > toLocalDateTime(earliestApprovalTime) && time > toLocalDateTime(now),
  );
  const times = readiness === "reserved" ? [earliestApprovalTime, ...halfHours] : halfHours;
  return times.slice(0, MAX_OPTION_COUNT).map(formatTime);
}
