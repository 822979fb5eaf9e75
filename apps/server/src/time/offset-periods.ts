import { DAY_MS } from "@innlatch/domain";
import { memoize } from "es-toolkit";
import { IANAZone } from "luxon";

const FIRST_INSTANT_MS = Date.UTC(2020, 0);
const FUTURE_DURATION_MS = 5 * 365 * DAY_MS;
/** No zone changes its offset and changes it back within this interval. */
const SCAN_INTERVAL_MS = 7 * DAY_MS;

export interface OffsetPeriod {
  startsAt: Date;
  /** Such as "+02:00". */
  offset: string;
}

/** Bisects for the first instant after `startMs` that has the offset of `endMs`. */
function findTransitionMs(zone: IANAZone, startMs: number, endMs: number): number {
  if (endMs - startMs === 1) {
    return endMs;
  }
  const middleMs = Math.floor((startMs + endMs) / 2);
  return zone.offset(middleMs) === zone.offset(endMs)
    ? findTransitionMs(zone, startMs, middleMs)
    : findTransitionMs(zone, middleMs, endMs);
}

function computeOffsetPeriods(timeZone: string): readonly OffsetPeriod[] {
  const zone = IANAZone.create(timeZone);
  const startTimesMs = [FIRST_INSTANT_MS];
  for (let timeMs = FIRST_INSTANT_MS; timeMs < Date.now() + FUTURE_DURATION_MS; timeMs += SCAN_INTERVAL_MS) {
    if (zone.offset(timeMs) !== zone.offset(timeMs + SCAN_INTERVAL_MS)) {
      startTimesMs.push(findTransitionMs(zone, timeMs, timeMs + SCAN_INTERVAL_MS));
    }
  }
  return startTimesMs.map((timeMs) => ({ startsAt: new Date(timeMs), offset: zone.formatOffset(timeMs, "short") }));
}

/**
 * The zone's UTC offsets from 2020 until five years ahead, in order. A query takes these instead of the zone's name,
 * which PostgreSQL's own time zone database may lack or define differently.
 */
export const listOffsetPeriods = memoize(computeOffsetPeriods);
