import type {
  OverlappingStaysQuery,
  Page,
  RoomDeparture,
  RoomDepartureQuery,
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
  useIsOnline,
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

export function defineRoomDepartureQuery(roomId: string, params: RoomDepartureQuery): QueryDefinition<RoomDeparture> {
  return defineQuery({ path: `/spaces/${roomId}/departure`, params, dependsOn: ["stays"], isPersisted: false });
}

/** A list row has no `guestUrl` or `formattedGuestPhone`. */
function toStayDetail(stay: Stay): StayDetail {
  return { ...stay, guestUrl: null, formattedGuestPhone: null };
}

/** Starts from the stay's row in a cached list. Offline, that row also replaces a detail that is older than it. */
export function useStay(stayId: string): UseQueryResult<StayDetail> {
  const isOnline = useIsOnline();
  const definition = defineStayQuery(stayId);
  const listCopy = findCachedListItem<Stay>("/stays", (stay) => stay.id === stayId);
  const detailUpdatedAt = queryClient.getQueryState(definition.queryKey)?.dataUpdatedAt ?? 0;
  const isDetailOutdated = !isOnline && listCopy !== undefined && listCopy.updatedAt > detailUpdatedAt;
  return useApiQuery({
    ...definition,
    placeholderData: listCopy && toStayDetail(listCopy.item),
    select: (stay) => (isDetailOutdated ? toStayDetail(listCopy.item) : stay),
  });
}

/** Stores the response of a write, so that Stay detail shows it before the refetch ends. */
export function cacheStay(stay: StayDetail): void {
  queryClient.setQueryData(defineStayQuery(stay.id).queryKey, stay);
}
