import { DateTime } from "luxon";
import { ValidationError } from "../http/errors";
import { getCachingZone } from "./caching-zone";

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:\d{2})$/;
const LOCAL_MINUTE_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function toHotelTime(instant: Date, timeZone: string): DateTime<true> {
  const hotelTime = DateTime.fromJSDate(instant, { zone: getCachingZone(timeZone) });
  if (!hotelTime.isValid) {
    throw new Error(`Cannot convert ${String(instant)} to timeZone ${timeZone}: ${hotelTime.invalidReason}`);
  }
  return hotelTime;
}

export function isSameHotelDay(first: Date, second: Date, timeZone: string): boolean {
  return toHotelTime(first, timeZone).toISODate() === toHotelTime(second, timeZone).toISODate();
}

/** ISO 8601 with the property's UTC offset. */
export function formatInstant(instant: Date, timeZone: string): string {
  return toHotelTime(instant, timeZone).toISO();
}

export function formatOptionalInstant(instant: Date | null, timeZone: string): string | null {
  return instant === null ? null : formatInstant(instant, timeZone);
}

/** `pattern` is a Luxon format. The default sorts as text. */
export function formatHotelTime(instant: Date, timeZone: string, pattern = "HH:mm"): string {
  return toHotelTime(instant, timeZone).toFormat(pattern, { locale: "en-US" });
}

/** User-facing text such as "Fri 11 Jun 15:00". */
export function formatDisplayTime(instant: Date, timeZone: string): string {
  return formatHotelTime(instant, timeZone, "ccc d LLL HH:mm");
}

interface InstantField {
  timeZone: string;
  /** The key in the 422 field map. */
  field: string;
  /** A local time that occurs twice resolves to the first occurrence for a start and the second for an end. */
  edge: "start" | "end";
}

/** Parses a value of instantInputSchema. */
export function parseInstant(text: string, { timeZone, field, edge }: InstantField): Date {
  const dateTime = DateTime.fromISO(text, { zone: timeZone });
  if (!dateTime.isValid || text.includes("T24")) {
    throw new ValidationError(`${field} (${text}) is not a valid date and time`, {
      [field]: "That date or time doesn't exist.",
    });
  }
  if (UTC_OFFSET_PATTERN.test(text)) {
    return dateTime.toJSDate();
  }

  // Luxon moves a skipped local time forward instead of rejecting it.
  if (!text.startsWith(dateTime.toFormat(LOCAL_MINUTE_FORMAT, { locale: "en-US" }))) {
    throw new ValidationError(`${field} (${text}) is skipped by a DST change in ${timeZone}`, {
      [field]: "The clocks go forward then, so that time doesn't exist. Choose another.",
    });
  }
  const occurrences = dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis());
  return new Date(edge === "start" ? Math.min(...occurrences) : Math.max(...occurrences));
}
