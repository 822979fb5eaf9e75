import type { Country, TimeZone } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, useApiQuery } from "@/lib/api";

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  return useApiQuery(defineAllItemsQuery<TimeZone>({ path: "/time-zones", dependsOn: [], isPersisted: false }));
}

export function useCountries(): UseQueryResult<Country[]> {
  return useApiQuery(defineAllItemsQuery<Country>({ path: "/countries", dependsOn: [] }));
}
