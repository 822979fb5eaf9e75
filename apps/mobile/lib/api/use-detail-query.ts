import type { UseQueryResult } from "@tanstack/react-query";
import { useEffectEvent, useLayoutEffect } from "react";
import { queryClient } from "./query-client";
import type { QueryDefinition } from "./query-definitions";
import { useApiQuery } from "./use-api-query";

/** Starts from the newer of the cached detail and `listCopy`, the same item in a cached list, and then refetches. */
export function useDetailQuery<Item>(
  definition: QueryDefinition<Item>,
  listCopy: { item: Item; updatedAt: number } | undefined,
): UseQueryResult<Item> {
  const { queryKey } = definition;
  // initialData is ignored when an earlier visit has cached the detail, however old that copy is.
  const replaceOlderDetail = useEffectEvent(() => {
    if (listCopy !== undefined && listCopy.updatedAt > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(queryKey, listCopy.item, { updatedAt: listCopy.updatedAt });
    }
  });
  useLayoutEffect(() => replaceOlderDetail(), []);

  return useApiQuery({
    ...definition,
    initialData: listCopy?.item,
    initialDataUpdatedAt: listCopy?.updatedAt,
    refetchOnMount: "always",
  });
}
