import { NIGHT_END_HOUR } from "@innlatch/domain";
import dayjs, { type Dayjs } from "dayjs";
import updateLocale from "dayjs/plugin/updateLocale";
import utc from "dayjs/plugin/utc";

// A time value is an ISO 8601 string whose date and time are hotel time: an instant from the server
// ("2027-06-11T15:00:00.000+02:00"), a local date-time ("2027-06-11T15:00") or a local date ("2027-06-11").

dayjs.extend(utc);
dayjs.extend(updateLocale);
// Only the long month names are abbreviated.
dayjs.updateLocale("en", {
  monthsShort: ["Jan", "Feb", "March", "April", "May", "June", "July", "Aug", "Sept", "Oct", "Nov", "Dec"],
});

const LOCAL_PART_LENGTH = "YYYY-MM-DDTHH:mm:ss".length;
const LOCAL_DATE_TIME_FORMAT = "YYYY-MM-DDTHH:mm";

/** Reads the local part of `value` in UTC mode, so that the phone's time zone never affects it. */
export function parseLocalTime(value: string): Dayjs {
  return dayjs.utc(value.slice(0, LOCAL_PART_LENGTH));
}

/** Converts epoch milliseconds to an instant in the server's output format. */
export function toHotelInstant(epochMs: number, utcOffsetMinutes: number): string {
  const localPart = dayjs.utc(epochMs).add(utcOffsetMinutes, "minute").format("YYYY-MM-DDTHH:mm:ss.SSS");
  const offset = dayjs.utc(0).add(Math.abs(utcOffsetMinutes), "minute").format("HH:mm");
  return `${localPart}${utcOffsetMinutes < 0 ? "-" : "+"}${offset}`;
}

/** "2027-06-11" */
export function toLocalDate(value: string): string {
  return parseLocalTime(value).format("YYYY-MM-DD");
}

/** "2027-06-11T15:00", which the server reads as hotel time. */
export function toLocalDateTime(value: string): string {
  return parseLocalTime(value).format(LOCAL_DATE_TIME_FORMAT);
}

/** Returns the local date-time at `timeOfDay` ("15:00") on the day of `value`. */
export function combineDateAndTime(value: string, timeOfDay: string): string {
  return `${toLocalDate(value)}T${timeOfDay}`;
}

/** Adds wall-clock time and returns a local date-time. */
export function addLocalTime(value: string, amount: number, unit: "minute" | "hour" | "day"): string {
  return parseLocalTime(value).add(amount, unit).format(LOCAL_DATE_TIME_FORMAT);
}

/** Counts the midnights from `start` to `end`. Negative when `end` is earlier. */
export function countCalendarDays(start: string, end: string): number {
  return parseLocalTime(end).startOf("day").diff(parseLocalTime(start).startOf("day"), "day");
}

/** The local date of the night that an arrival at `value` is for. Before NIGHT_END_HOUR, that is the previous day. */
export function getArrivalNightDate(value: string): string {
  return toLocalDate(addLocalTime(value, -NIGHT_END_HOUR, "hour"));
}

export function countNights(checkInAt: string, checkOutAt: string): number {
  return countCalendarDays(getArrivalNightDate(checkInAt), checkOutAt);
}

/** Counts elapsed minutes. Both values must be instants with an offset. */
export function countElapsedMinutes(startInstant: string, endInstant: string): number {
  return dayjs.utc(Date.parse(endInstant)).diff(Date.parse(startInstant), "minute");
}

/** Both values must be instants with an offset. */
export function isBefore(firstInstant: string, secondInstant: string): boolean {
  return Date.parse(firstInstant) < Date.parse(secondInstant);
}
