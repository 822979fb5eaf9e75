import type { Operation, OperationFilter } from "@innlatch/contracts";
import { addLocalTime, formatDateRange, parseLocalTime, toLocalDate } from "@/lib/time";
import type { HistoryLink } from "./history-navigation";

export const FILTER_NAMES = ["date", "space", "device", "user", "kind", "result", "stay"] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const FILTER_TITLES: Record<FilterName, string> = {
  date: "Date",
  space: "Room or area",
  device: "Device",
  user: "User",
  kind: "Kind",
  result: "Result",
  stay: "Stay",
};

export interface FilterSelection {
  params: OperationFilter;
  /** Absent for a selection that came from a link, which carries only the id. */
  label?: string;
}

export type FilterSelections = Partial<Record<FilterName, FilterSelection>>;

export function createLinkSelections({ actorId, deviceId, spaceId, stayId }: HistoryLink): FilterSelections {
  return {
    ...(actorId && { user: { params: { actorId } } }),
    ...(deviceId && { device: { params: { deviceId } } }),
    ...(spaceId && { space: { params: { spaceId } } }),
    ...(stayId && { stay: { params: { stayId } } }),
  };
}

export function listSelectedFilterNames(selections: FilterSelections): FilterName[] {
  return FILTER_NAMES.filter((name) => selections[name] !== undefined);
}

export function toOperationFilter(selections: FilterSelections): OperationFilter {
  return FILTER_NAMES.reduce<OperationFilter>((filter, name) => ({ ...filter, ...selections[name]?.params }), {});
}

/** Such a filter hides the gateway's outages, although they affect the room or the device. */
export function hasLocationFilter({ deviceId, spaceId }: OperationFilter): boolean {
  return deviceId !== undefined || spaceId !== undefined;
}

const EQUALITY_FIELDS = ["actorType", "actorId", "deviceId", "spaceId", "stayId", "result", "kind"] as const;

/** `filter.from` and `filter.to` must be local dates. */
export function matchesFilter(operation: Operation, filter: OperationFilter): boolean {
  const date = toLocalDate(operation.at);
  return (
    date >= (filter.from ?? date) &&
    date <= (filter.to ?? date) &&
    EQUALITY_FIELDS.every((field) => filter[field] === undefined || filter[field] === operation[field])
  );
}

/** A range that reaches today has no end, so it keeps receiving operations after midnight. */
export function listDatePresets(now: string): Required<FilterSelection>[] {
  const getPastDate = (dayCount: number): string => toLocalDate(addLocalTime(now, -dayCount, "day"));
  return [
    { label: "Today", params: { from: getPastDate(0) } },
    { label: "Yesterday", params: { from: getPastDate(1), to: getPastDate(1) } },
    { label: "Last 7 days", params: { from: getPastDate(6) } },
    { label: "Last 30 days", params: { from: getPastDate(29) } },
  ];
}

export function formatDateFilter({ from, to }: OperationFilter, now: string): string {
  const preset = listDatePresets(now).find(({ params }) => params.from === from && params.to === to);
  const rangeText = formatDateRange(from ?? now, to ?? now);
  const year = parseLocalTime(to ?? now).format("YYYY");
  return preset?.label ?? (now.startsWith(year) || rangeText.endsWith(year) ? rangeText : `${rangeText} ${year}`);
}
