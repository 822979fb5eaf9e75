import type { TimeZone } from "@innlatch/contracts";
import type { Option } from "@/lib/ui";

const MINUTES_PER_HOUR = 60;

/** "UTC", "UTC+5:30" or "UTC−8" */
function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return "UTC";
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  return `UTC${offsetMinutes > 0 ? "+" : "−"}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
}

/** "America/New_York" gives "New York". */
export function formatTimeZoneCity(timeZoneName: string): string {
  return timeZoneName.replace(/^.*\//, "").replaceAll("_", " ");
}

export function findTimeZone(timeZones: readonly TimeZone[], name: string): TimeZone | undefined {
  return timeZones.find((zone) => zone.name === name) ?? timeZones.find((zone) => zone.aliases.includes(name));
}

/** `origin`, then the zones of its country, then the others by their difference in UTC offset. */
function sortByProximity(timeZones: readonly TimeZone[], origin: TimeZone): TimeZone[] {
  const getDistance = (zone: TimeZone): number =>
    zone.countryCode === origin.countryCode ? -1 : Math.abs(zone.utcOffsetMinutes - origin.utcOffsetMinutes);
  const otherZones = timeZones.filter((zone) => zone !== origin);
  return [origin, ...otherZones.sort((first, second) => getDistance(first) - getDistance(second))];
}

/** The selected zone comes first, also when `selectedName` is one of its aliases. */
export function listTimeZoneOptions(timeZones: readonly TimeZone[], selectedName: string): Option[] {
  const selectedZone = findTimeZone(timeZones, selectedName);
  return (selectedZone ? sortByProximity(timeZones, selectedZone) : timeZones).map((zone) => ({
    value: zone === selectedZone ? selectedName : zone.name,
    label: `${formatTimeZoneCity(zone.name)} (${formatUtcOffset(zone.utcOffsetMinutes)})`,
    description: `${zone.commonName} (${zone.abbreviation})\n${zone.countryName} · ${zone.mainCities.join(", ")}`,
  }));
}
