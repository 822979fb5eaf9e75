import type { CreatePropertyBody, Property } from "@innlatch/contracts";
import { HOUR_MS } from "@innlatch/domain";
import { toHotelTime } from "@innlatch/server/time/hotel-time";

/** Covers a few requests and a lock sync on a loaded machine. */
const IMMINENT_DELAY_MS = 6000;

/** An ISO instant. Negative and fractional values are allowed. */
export function getInstantInHours(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** An ISO instant that a test can wait for. Fake timers would not advance the database's clock. */
export function getImminentInstant(): string {
  return new Date(Date.now() + IMMINENT_DELAY_MS).toISOString();
}

/** A fixed-offset zone in which it is now between `hour`:00 and `hour`:59, for tests that depend on the time of day. */
export function getTimeZoneAtHour(hour: number): CreatePropertyBody["timeZone"] {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // Etc zones have the opposite sign to their UTC offset.
  return offsetHours > 0 ? `Etc/GMT-${offsetHours}` : `Etc/GMT+${Math.abs(offsetHours)}`;
}

/** The hotel's local date-time at `timeOfDay` ("10:00"), `dayCount` days from today. */
export function getLocalTimeInDays({ property }: { property: Property }, dayCount: number, timeOfDay: string): string {
  return `${toHotelTime(new Date(), property.timeZone).plus({ days: dayCount }).toISODate()}T${timeOfDay}`;
}
