import type { Query } from "@tanstack/react-query";
import { queryClient, type QueryDependency } from "./query-client";

/** Longer than the interval between a gateway's report batches, so that a burst causes one refetch. */
const DEBOUNCE_MS = 250;
const REFETCH_INTERVAL_MS = 2000;
/** Shorter, because staff wait at the desk for each lock to confirm a code. */
const KEYCODE_REFETCH_INTERVAL_MS = 500;

async function invalidateQuery(query: Query): Promise<void> {
  // A request in flight may predate the change. It is awaited, since cancelling it would starve a slow connection.
  if (query.state.fetchStatus === "fetching") {
    await Promise.allSettled([query.promise]);
  }
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query }, { cancelRefetch: false });
}

/** Refetches the visible queries that depend on any of `dependencies`, and marks the others stale. */
export async function invalidateDependents(dependencies: readonly QueryDependency[]): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ meta }) => dependencies.some((dependency) => meta?.dependsOn.includes(dependency)),
  });
  await Promise.all(queries.map(invalidateQuery));
}

interface InvalidationThrottle {
  schedule: (dependencies: readonly QueryDependency[]) => void;
  cancel: () => void;
}

/**
 * Merges scheduled dependencies and invalidates their queries when the events pause. The refetch interval is both the
 * minimum time between two invalidations and the maximum delay of one.
 */
export function createInvalidationThrottle(): InvalidationThrottle {
  const pendingDependencies = new Set<QueryDependency>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let firstPendingMs: number | undefined;
  let lastFlushMs = -Infinity;

  function flushDependencies(): void {
    firstPendingMs = undefined;
    lastFlushMs = performance.now();
    void invalidateDependents([...pendingDependencies]);
    pendingDependencies.clear();
  }

  return {
    schedule(dependencies) {
      dependencies.forEach((dependency) => pendingDependencies.add(dependency));
      const nowMs = performance.now();
      firstPendingMs ??= nowMs;
      const intervalMs = pendingDependencies.has("keycodes") ? KEYCODE_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS;
      const earliestFlushMs = Math.max(nowMs + DEBOUNCE_MS, lastFlushMs + intervalMs);
      clearTimeout(timer);
      timer = setTimeout(flushDependencies, Math.min(earliestFlushMs, firstPendingMs + intervalMs) - nowMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
