import type { Property } from "@innlatch/contracts";
import {
  addLocalTime,
  combineDateAndTime,
  countNights,
  formatTime,
  getArrivalNightDate,
  toLocalDate,
  toLocalDateTime,
} from "@/lib/time";

/** Local date-times, which sort in time order as strings. */
export interface StayDates {
  checkInAt: string;
  checkOutAt: string;
}

function computeCheckOutAt(checkInAt: string, nightCount: number, timeOfDay: string): string {
  const checkOutAt = addLocalTime(combineDateAndTime(getArrivalNightDate(checkInAt), timeOfDay), nightCount, "day");
  return checkOutAt > checkInAt ? checkOutAt : addLocalTime(checkOutAt, 1, "day");
}

/** One night, tonight. From the standard check-in time until the night ends, the stay starts now. */
export function getDefaultStayDates(now: string, property: Pick<Property, "standardCheckIn" | "checkOut">): StayDates {
  const localNow = toLocalDateTime(now);
  const standardCheckInAt = combineDateAndTime(getArrivalNightDate(now), property.standardCheckIn);
  const checkInAt = localNow < standardCheckInAt ? standardCheckInAt : localNow;
  return { checkInAt, checkOutAt: computeCheckOutAt(checkInAt, 1, property.checkOut) };
}

interface CheckInMoveOptions {
  /** Replaces the time of day when only the day was picked. Set while check-in still has a walk-in's time. */
  defaultTimeOfDay?: string;
  /** A check-out that someone chose moves only when check-in passes it. */
  isCheckOutChosen: boolean;
}

/** Sets check-in to `pickedValue`. Check-out follows it and keeps the number of nights. */
export function moveCheckIn(
  dates: StayDates,
  pickedValue: string,
  { defaultTimeOfDay, isCheckOutChosen }: CheckInMoveOptions,
): StayDates {
  const isOnlyDayPicked =
    toLocalDate(pickedValue) !== toLocalDate(dates.checkInAt) &&
    formatTime(pickedValue) === formatTime(dates.checkInAt);
  const checkInAt =
    isOnlyDayPicked && defaultTimeOfDay !== undefined ? combineDateAndTime(pickedValue, defaultTimeOfDay) : pickedValue;
  if (isCheckOutChosen && checkInAt < dates.checkOutAt) {
    return { checkInAt, checkOutAt: dates.checkOutAt };
  }
  const nightCount = Math.max(0, countNights(dates.checkInAt, dates.checkOutAt));
  return { checkInAt, checkOutAt: computeCheckOutAt(checkInAt, nightCount, formatTime(dates.checkOutAt)) };
}
