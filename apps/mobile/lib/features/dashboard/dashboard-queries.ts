import type { DashboardSummary } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineQuery, useApiQuery, type QueryDefinition } from "@/lib/api";

/** No stream event announces a new day or a departure that has become overdue. */
const REFETCH_INTERVAL_MS = 60_000;

export function defineDashboardQuery(): QueryDefinition<DashboardSummary> {
  return defineQuery({
    path: "/dashboard",
    dependsOn: ["alerts", "devices", "early_requests", "energy", "keycodes", "property", "spaces", "stays"],
  });
}

export function useDashboardSummary(): UseQueryResult<DashboardSummary> {
  return useApiQuery({ ...defineDashboardQuery(), refetchInterval: REFETCH_INTERVAL_MS });
}
