import { DAY_MS } from "@innlatch/domain";
import { memoize } from "es-toolkit";
import { IANAZone } from "luxon";

/** Luxon asks Intl for the offset of every instant, which takes most of the time of formatting a list. */
class CachingZone extends IANAZone {
  private readonly getDayStartOffset = memoize((dayIndex: number) => super.offset(dayIndex * DAY_MS));

  override offset(timeMs: number): number {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    const offset = this.getDayStartOffset(dayIndex);
    const hasTransition = offset !== this.getDayStartOffset(dayIndex + 1);
    return hasTransition ? super.offset(timeMs) : offset;
  }
}

export const getCachingZone = memoize((timeZone: string): IANAZone => new CachingZone(timeZone));
