import type {
  OverlappingStaysQuery,
  Page,
  Stay,
  StayDetail,
  StayListQuery,
  StayPage,
  StayReference,
  StayWarnings,
} from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import {
  definePagedQuery,
  defineQuery,
  findCachedListItem,
  queryClient,
  useApiQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type QueryDependency,
} from "@/lib/api";

/** What a check-in, check-out, cancellation or change can alter. */
export const STAY_WRITE_DEPENDENCIES: readonly QueryDependency[] = [
  "stays",
  "keycodes",
  "grants",
  "early_requests",
  "operations",
];

export function defineStaysQuery(params: Partial<StayListQuery>): PagedQueryDefinition<StayPage> {
  return definePagedQuery({
    path: "/stays",
    params,
    dependsOn: ["stays", "keycodes", "messages", "early_requests"],
    isPersisted: !params.search,
  });
}

function defineStayQuery(stayId: string): QueryDefinition<StayDetail> {
  return defineQuery({ path: `/stays/${stayId}`, dependsOn: ["stays", "keycodes", "early_requests"] });
}

export function defineStayWarningsQuery(stayId: string): QueryDefinition<StayWarnings> {
  return defineQuery({ path: `/stays/${stayId}/warnings`, dependsOn: ["stays", "keycodes"] });
}

export function defineOverlappingStaysQuery(params: OverlappingStaysQuery): QueryDefinition<Page<StayReference>> {
  return defineQuery({ path: "/stays/overlapping", params, dependsOn: ["stays"], isPersisted: false });
}

/** Starts from the stay's row in a cached list, which has no `guestUrl` or `formattedGuestPhone`. */
export function useStay(stayId: string): UseQueryResult<StayDetail> {
  const cached = findCachedListItem<Stay>("/stays", (stay) => stay.id === stayId);
  return useApiQuery({
    ...defineStayQuery(stayId),
    placeholderData: cached && { ...cached.item, guestUrl: null, formattedGuestPhone: null },
  });
}

/** Stores the response of a write, so that Stay detail shows it before the refetch ends. */
export function cacheStay(stay: StayDetail): void {
  queryClient.setQueryData(defineStayQuery(stay.id).queryKey, stay);
}
