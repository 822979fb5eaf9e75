import { formatHotelTime } from "../../time/hotel-time";

/** A name that starts with a title or an initial, or that is written "Rossi, Elena". */
const FORMAL_NAME_PATTERN = /^(mr|mrs|ms|mx|miss|dr|prof|sir|the|family|\p{L})[. ]|,/iu;

/** The given name, or the whole name when its first word is not one. */
export function getGreetingName(guestName: string): string {
  return FORMAL_NAME_PATTERN.test(guestName) ? guestName : guestName.replace(/ .*/, "");
}

/** "Sun 13 June, 11:00", with no-break spaces inside the date. */
export function formatHotelDateTime(instant: Date, timeZone: string): string {
  return formatHotelTime(instant, timeZone, "ccc\u00a0d\u00a0LLLL, HH:mm");
}
