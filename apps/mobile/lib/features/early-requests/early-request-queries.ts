import type {
  AlternativeRoom,
  EarlyRequest,
  EarlyRequestCounts,
  EarlyRequestListQuery,
  EarlyRequestPage,
} from "@innlatch/contracts";
import {
  defineAllItemsQuery,
  definePagedQuery,
  defineQuery,
  useApiQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type QueryDependency,
} from "@/lib/api";

const ROOM_DEPENDENCIES: readonly QueryDependency[] = ["early_requests", "stays", "spaces", "devices"];
const REQUEST_DEPENDENCIES: readonly QueryDependency[] = [
  ...ROOM_DEPENDENCIES,
  "keycodes",
  "messages",
  "templates",
  "members",
];

export function defineEarlyRequestsQuery(
  params: Partial<EarlyRequestListQuery>,
): PagedQueryDefinition<EarlyRequestPage> {
  return definePagedQuery({ path: "/early-requests", params, dependsOn: REQUEST_DEPENDENCIES });
}

export function defineEarlyRequestQuery(requestId: string): QueryDefinition<EarlyRequest> {
  return defineQuery({ path: `/early-requests/${requestId}`, dependsOn: REQUEST_DEPENDENCIES, isPersisted: false });
}

export function defineAlternativeRoomsQuery(requestId: string): QueryDefinition<AlternativeRoom[]> {
  return defineAllItemsQuery({
    path: `/early-requests/${requestId}/alternative-rooms`,
    dependsOn: ROOM_DEPENDENCIES,
    isPersisted: false,
  });
}

/** Zero until the count has loaded. */
export function usePendingEarlyRequestCount(): number {
  const query = useApiQuery(
    defineQuery<EarlyRequestCounts>({ path: "/early-requests/counts", dependsOn: ["early_requests"] }),
  );
  return query.data?.pending ?? 0;
}
