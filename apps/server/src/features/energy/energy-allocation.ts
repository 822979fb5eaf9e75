import { sumBy } from "es-toolkit";
import type { DateTime } from "luxon";
import type { EnergyDayRow } from "./energy-repository";

/** What one meter counted from its previous value, at `startsAt`, until now. */
export interface MeterInterval {
  startsAt: Date;
  consumptionKwh: number;
  /** Whether the meter or the gateway was offline in between, so that the time of the consumption is unknown. */
  hasOutage: boolean;
}

/** Extends today's metered period to `now`. It joins yesterday's at midnight unless an outage lies between them. */
function extendMeteredPeriods(days: EnergyDayRow[], intervals: MeterInterval[], now: DateTime<true>): EnergyDayRow[] {
  const date = now.toISODate();
  const meteredTo = now.toJSDate();
  if (days.some((day) => day.date === date)) {
    return days.map((day) => (day.date === date ? { ...day, meteredTo } : day));
  }
  if (intervals.every((interval) => interval.hasOutage)) {
    return [...days, { date, kwhActual: 0, meteredFrom: meteredTo, meteredTo }];
  }
  const midnight = now.startOf("day").toJSDate();
  const previousDate = now.minus({ days: 1 }).toISODate();
  return [
    ...days.map((day) => (day.date === previousDate ? { ...day, meteredTo: midnight } : day)),
    { date, kwhActual: 0, meteredFrom: midnight, meteredTo },
  ];
}

function computeDayShare(interval: MeterInterval, day: EnergyDayRow, now: DateTime<true>): number {
  const startMs = interval.startsAt.getTime();
  // A reachable meter reports each change promptly, so its consumption is recent however old its previous value is.
  if (!interval.hasOutage || startMs >= now.toMillis()) {
    return day.date === now.toISODate() ? 1 : 0;
  }
  const overlapMs = day.meteredTo.getTime() - Math.max(startMs, day.meteredFrom.getTime());
  return Math.max(0, overlapMs) / (now.toMillis() - startMs);
}

/**
 * Adds `intervals` to the hotel days in the zone of `now`. Consumption during an outage is spread evenly over it, and
 * each day takes the part inside its metered period. Unmetered time thus has neither consumption nor baseline.
 */
export function allocateConsumption(
  days: EnergyDayRow[],
  intervals: MeterInterval[],
  now: DateTime<true>,
): EnergyDayRow[] {
  return extendMeteredPeriods(days, intervals, now).map((day) => {
    const addedKwh = sumBy(intervals, (interval) => interval.consumptionKwh * computeDayShare(interval, day, now));
    return { ...day, kwhActual: day.kwhActual + addedKwh };
  });
}
