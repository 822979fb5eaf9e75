import type { EntityName } from "@innlatch/contracts";
import { QueryClient } from "@tanstack/react-query";
import { isConnectivityError } from "./api-error";
import { CACHE_MAX_AGE_MS } from "./query-persistence";

export type QueryDependency = EntityName | "operations";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { dependsOn: readonly QueryDependency[]; isPersisted: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failureCount, error) => isConnectivityError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // The default networkMode would queue a write while offline. gcTime 0 drops results, which can hold a keycode.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
