export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

export function getEarliestDate(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getLatestDate(first: Date, second: Date): Date {
  return first > second ? first : second;
}
