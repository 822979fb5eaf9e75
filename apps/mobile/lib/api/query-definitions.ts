import { MAX_PAGE_SIZE, type Page } from "@innlatch/contracts";
import type { InfiniteData, QueryFunction, QueryFunctionContext, QueryKey, QueryMeta } from "@tanstack/react-query";
import { useSessionStore } from "@/lib/session/session-store";
import { apiClient, PROPERTY_ID_HEADER } from "./client";
import { queryClient, type QueryDependency } from "./query-client";

interface QueryRequest {
  path: string;
  params?: object;
  /** The query is invalidated when the stream or a mutation reports a change to one of these. */
  dependsOn: readonly QueryDependency[];
  /** Whether the result is stored on the phone for offline use. Defaults to true. */
  isPersisted?: boolean;
}

export type PageCursor = string | null;

export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
  meta: QueryMeta;
}

export interface PagedQueryDefinition<PageData> {
  queryKey: QueryKey;
  queryFn: (context: QueryFunctionContext<QueryKey, PageCursor>) => Promise<PageData>;
  meta: QueryMeta;
  initialPageParam: PageCursor;
  getNextPageParam: (page: PageData) => PageCursor;
}

interface BoundRequest {
  options: { queryKey: QueryKey; meta: QueryMeta };
  fetchData: <Data>(signal: AbortSignal, pageParams?: object) => Promise<Data>;
}

/** Binds the key and the header to the current property, so that a late retry cannot mix two properties' data. */
function bindRequest(shape: "single" | "paged" | "all", request: QueryRequest): BoundRequest {
  const { path, params = {}, dependsOn, isPersisted = true } = request;
  const { propertyId } = useSessionStore.getState();
  const headers = { [PROPERTY_ID_HEADER]: propertyId ?? false };
  return {
    options: { queryKey: [propertyId, path, shape, params], meta: { dependsOn, isPersisted } },
    async fetchData<Data>(signal: AbortSignal, pageParams?: object): Promise<Data> {
      const response = await apiClient.get<Data>(path, { params: { ...params, ...pageParams }, headers, signal });
      return response.data;
    },
  };
}

/** Defines one GET request. Pass the result to useApiQuery or queryClient.query. */
export function defineQuery<Data>(request: QueryRequest): QueryDefinition<Data> {
  const { options, fetchData } = bindRequest("single", request);
  return { ...options, queryFn: ({ signal }) => fetchData<Data>(signal) };
}

/** Defines a list that loads page by page. Pass the result to usePagedQuery or queryClient.infiniteQuery. */
export function definePagedQuery<PageData extends Page<unknown>>(
  request: QueryRequest,
): PagedQueryDefinition<PageData> {
  const { options, fetchData } = bindRequest("paged", request);
  return {
    ...options,
    queryFn: ({ signal, pageParam }) => fetchData<PageData>(signal, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Defines a bounded list, such as rooms or staff, that loads all its pages into one array. */
export function defineAllItemsQuery<Item>(request: QueryRequest): QueryDefinition<Item[]> {
  const { options, fetchData } = bindRequest("all", request);
  return {
    ...options,
    async queryFn({ signal }) {
      const items: Item[] = [];
      let cursor: PageCursor = null;
      do {
        const page: Page<Item> = await fetchData(signal, { cursor, limit: MAX_PAGE_SIZE });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return items;
    },
  };
}

/** Finds the newest cached copy of an item in the paged lists of `path`, from which a detail screen can start. */
export function findCachedListItem<Item>(
  path: string,
  predicate: (item: Item) => boolean,
): { item: Item; updatedAt: number } | undefined {
  const { propertyId } = useSessionStore.getState();
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [propertyId, path, "paged"] })
    .flatMap(([queryKey, data]) => {
      const item = data?.pages.flatMap((page) => page.items).find(predicate);
      return item === undefined ? [] : [{ item, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 }];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
