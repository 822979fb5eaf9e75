import type { Space } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, defineQuery, queryClient, useDetailQuery, type QueryDefinition } from "@/lib/api";

/** Rooms, then common areas, each in natural name order. */
export function defineSpacesQuery(): QueryDefinition<Space[]> {
  return defineAllItemsQuery({ path: "/spaces", dependsOn: ["spaces", "stays"] });
}

/** Starts from the space's row in the cached list. */
export function useSpace(spaceId: string): UseQueryResult<Space> {
  const listState = queryClient.getQueryState<Space[]>(defineSpacesQuery().queryKey);
  const item = listState?.data?.find(({ id }) => id === spaceId);
  return useDetailQuery(
    defineQuery<Space>({ path: `/spaces/${spaceId}`, dependsOn: ["spaces", "stays"] }),
    listState && item && { item, updatedAt: listState.dataUpdatedAt },
  );
}
