import { FixedOffsetZone, IANAZone } from "luxon";
import { DAY_MS, MINUTE_MS } from "./date-arithmetic";
import { formatInstant } from "./hotel-time";

export type InstantFormatter = (instant: Date) => string;

function createDayFormatter(dayIndex: number, timeZone: string): InstantFormatter {
  const zone = IANAZone.create(timeZone);
  const offsetMinutes = zone.offset(dayIndex * DAY_MS);
  if (offsetMinutes !== zone.offset((dayIndex + 1) * DAY_MS)) {
    return (instant) => formatInstant(instant, timeZone);
  }
  const offsetText = FixedOffsetZone.instance(offsetMinutes).formatOffset(0, "short");
  return (instant) => new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1) + offsetText;
}

/** formatInstant for many values. Looking up a UTC offset is slow, so this does it once for each day without a change. */
export function createInstantFormatter(timeZone: string): InstantFormatter {
  const formattersByDay = new Map<number, InstantFormatter>();
  return (instant) => {
    const dayIndex = Math.floor(instant.getTime() / DAY_MS);
    let formatter = formattersByDay.get(dayIndex);
    if (formatter === undefined) {
      formatter = createDayFormatter(dayIndex, timeZone);
      formattersByDay.set(dayIndex, formatter);
    }
    return formatter(instant);
  };
}
