import type { Query } from "@tanstack/react-query";
import { queryClient, type QueryDependency } from "./query-client";

/** Collects the events of one server transaction into one refetch. */
const BATCH_DELAY_MS = 150;
const MIN_INTERVAL_MS = 2000;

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

/** Merges scheduled dependencies and invalidates their queries at most once per MIN_INTERVAL_MS. */
export function createInvalidationThrottle(): InvalidationThrottle {
  const pendingDependencies = new Set<QueryDependency>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlushMs = -Infinity;

  function flushDependencies(): void {
    timer = undefined;
    lastFlushMs = performance.now();
    void invalidateDependents([...pendingDependencies]);
    pendingDependencies.clear();
  }

  return {
    schedule(dependencies) {
      dependencies.forEach((dependency) => pendingDependencies.add(dependency));
      const delayMs = Math.max(BATCH_DELAY_MS, lastFlushMs + MIN_INTERVAL_MS - performance.now());
      timer ??= setTimeout(flushDependencies, delayMs);
    },
    cancel: () => clearTimeout(timer),
  };
}
