import { notifyManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { queryClient } from "./query-client";

function subscribeToCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function getOldestUpdateMs(): number | null {
  const queries = queryClient.getQueryCache().findAll({
    type: "active",
    // Only queries of server data have meta.
    predicate: ({ state, meta }) => meta !== undefined && state.dataUpdatedAt > 0,
  });
  return queries.length === 0 ? null : Math.min(...queries.map(({ state }) => state.dataUpdatedAt));
}

/** When the oldest data on the visible screen was fetched, in epoch milliseconds. */
export function useLastUpdatedAt(): number | null {
  return useSyncExternalStore(subscribeToCache, getOldestUpdateMs);
}
