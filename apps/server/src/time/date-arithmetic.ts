export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

export function getEarliestDate(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getLatestDate(first: Date, second: Date): Date {
  return first > second ? first : second;
}
