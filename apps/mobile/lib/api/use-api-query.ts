import type { Page } from "@innlatch/contracts";
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { PageCursor } from "./query-definitions";

/** useQuery for a screen: while the screen is not visible it sends no request, and it catches up on focus. */
export function useApiQuery<Data, Selection = Data>(
  options: UseQueryOptions<Data, Error, Selection>,
): UseQueryResult<Selection> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

function mergePages<PageData extends Page<unknown>>({ pages }: InfiniteData<PageData, PageCursor>): PageData {
  return pages.reduce((merged, page) => ({
    ...merged,
    items: [...merged.items, ...page.items],
    nextCursor: page.nextCursor,
  }));
}

/** useApiQuery for a paged list. `data` is the first page, with the `items` of all loaded pages. */
export function usePagedQuery<PageData extends Page<unknown>>(
  options: UseInfiniteQueryOptions<PageData, Error, PageData, QueryKey, PageCursor>,
): UseInfiniteQueryResult<PageData> {
  return useInfiniteQuery({ ...options, select: mergePages<PageData>, subscribed: useIsFocused() });
}
