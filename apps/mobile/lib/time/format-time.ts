import { formatCount } from "@/lib/text";
import { DAY_MS, MINUTE_MS } from "@innlatch/domain";
import { countCalendarDays, countElapsedMinutes, countNights, parseLocalTime } from "./hotel-time";

const SECOND_MS = 1000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
const DAY_NAME_BY_OFFSET: Partial<Record<number, string>> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

function getRelativeDayName(value: string, now: string): string | undefined {
  return DAY_NAME_BY_OFFSET[countCalendarDays(now, value)];
}

/** "15:00" */
export function formatTime(value: string): string {
  return parseLocalTime(value).format("HH:mm");
}

/** "Fri 11 June" or "Wed 22 Sept" */
export function formatDate(value: string): string {
  return parseLocalTime(value).format("ddd D MMM");
}

/** "Fri 11 June, 15:00" */
export function formatDateTime(value: string): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "Today", "Tomorrow", "Yesterday", "Fri 11 June", or "Fri 11 June 2021" in another year. */
export function formatDayHeading(value: string, now: string): string {
  const year = parseLocalTime(value).year();
  const date = year === parseLocalTime(now).year() ? formatDate(value) : `${formatDate(value)} ${year}`;
  return getRelativeDayName(value, now) ?? date;
}

/** "Today, 15:00" or "Fri 11 June, 15:00" */
export function formatRelativeDateTime(value: string, now: string): string {
  return `${formatDayHeading(value, now)}, ${formatTime(value)}`;
}

/** The shortest clear form, for use inside a sentence: "15:00", "yesterday 22:48", "Sun 11:00" or "3 June, 11:00". */
export function formatShortDateTime(value: string, now: string): string {
  const dayCount = Math.abs(countCalendarDays(now, value));
  if (dayCount === 0) {
    return formatTime(value);
  }
  const localTime = parseLocalTime(value);
  if (dayCount < DAYS_PER_WEEK) {
    return `${getRelativeDayName(value, now)?.toLowerCase() ?? localTime.format("ddd")} ${formatTime(value)}`;
  }
  return localTime.format(localTime.isSame(parseLocalTime(now), "year") ? "D MMM, HH:mm" : "D MMM YYYY, HH:mm");
}

/** "08:02" today, "Thu 23:14" within a week, and otherwise "3 June" or "3 June 2026". */
export function formatCompactTime(instant: string, now: string): string {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) {
    return formatTime(instant);
  }
  const localTime = parseLocalTime(instant);
  if (dayCount < DAYS_PER_WEEK) {
    return localTime.format("ddd HH:mm");
  }
  return localTime.format(localTime.isSame(parseLocalTime(now), "year") ? "D MMM" : "D MMM YYYY");
}

/** "10 June", "10–12 June", "30 June – 2 July" or "30 December 2026 – 2 January 2027" */
export function formatDateRange(startValue: string, endValue: string): string {
  const start = parseLocalTime(startValue);
  const end = parseLocalTime(endValue);
  if (start.isSame(end, "day")) {
    return end.format("D MMMM");
  }
  if (start.isSame(end, "month")) {
    return `${start.format("D")}–${end.format("D MMMM")}`;
  }
  const format = start.isSame(end, "year") ? "D MMMM" : "D MMMM YYYY";
  return `${start.format(format)} – ${end.format(format)}`;
}

/** "1 night", "3 nights", or "Day use" when the stay includes no night. */
export function formatNightCount(checkInAt: string, checkOutAt: string): string {
  const nightCount = countNights(checkInAt, checkOutAt);
  return nightCount === 0 ? "Day use" : formatCount(nightCount, "night");
}

/** "45 min", "4 h" or "2 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "0.4 s", "42 s", "2 h 30 min" or "3 days" */
export function formatElapsedTime(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    const seconds = Math.max(durationMs / SECOND_MS, 0.1);
    return `${Number(seconds.toPrecision(seconds < 1 ? 1 : 2))} s`;
  }
  return durationMs < 2 * DAY_MS
    ? formatDuration(Math.round(durationMs / MINUTE_MS))
    : formatCount(Math.round(durationMs / DAY_MS), "day");
}

/** "just now", "25 min ago", "1 h ago" or "3 days ago" */
export function formatTimeAgo(instant: string, now: string): string {
  const minutes = countElapsedMinutes(instant, now);
  if (minutes < 1) {
    return "just now";
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  }
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), "day")} ago`;
}
