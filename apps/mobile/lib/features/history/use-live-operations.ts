import type { Operation, OperationFilter, Page } from "@innlatch/contracts";
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { queryClient, usePagedQuery, useIsOnline, useStreamEvent } from "@/lib/api";
import { matchesFilter } from "./history-filters";
import { defineOperationsQuery } from "./operation-queries";

type OperationPages = InfiniteData<Page<Operation>>;

interface LiveOperations {
  query: UseInfiniteQueryResult<Page<Operation>>;
  /** The number of matching operations that arrived since the list left the top. */
  newCount: number;
  setIsAtTop: (isAtTop: boolean) => void;
}

function replaceCachedOperation(queryKey: QueryKey, operation: Operation): void {
  const replaceInPage = (page: Page<Operation>): Page<Operation> => ({
    ...page,
    items: page.items.map((item) => (item.id === operation.id ? operation : item)),
  });
  queryClient.setQueryData<OperationPages>(
    queryKey,
    (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
  );
}

/** A refetch requests every loaded page, so this keeps each later one to a single request. */
function keepFirstPage(queryKey: QueryKey): void {
  queryClient.setQueryData<OperationPages>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

/**
 * The history for `filter`. At the top of the list, new operations appear by themselves. Further down they are only
 * counted, so that no row moves under the reader, while a pending row still changes to its result.
 */
export function useLiveOperations(filter: OperationFilter): LiveOperations {
  const isOnline = useIsOnline();
  const [isLive, setIsLive] = useState(true);
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const definition = defineOperationsQuery(filter);
  const { queryKey } = definition;
  // A disabled query ignores invalidation but still loads further pages. staleTime makes it refetch when enabled.
  const query = usePagedQuery({ ...definition, enabled: isLive, staleTime: 0 });

  useStreamEvent((event) => {
    if (isLive || event.type !== "operation") {
      return;
    }
    const operation = event.data;
    if (query.data?.items.some(({ id }) => id === operation.id)) {
      replaceCachedOperation(queryKey, operation);
    } else if (matchesFilter(operation, filter)) {
      setNewIds((ids) => new Set(ids).add(operation.id));
    }
  });

  function setIsAtTop(isAtTop: boolean): void {
    if (isAtTop === isLive) {
      return;
    }
    setIsLive(isAtTop);
    setNewIds(new Set());
    if (isAtTop && isOnline) {
      keepFirstPage(queryKey);
    }
  }

  return { query, newCount: newIds.size, setIsAtTop };
}
