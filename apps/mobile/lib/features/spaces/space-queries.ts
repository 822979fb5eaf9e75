import type { Space } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, defineQuery, queryClient, useApiQuery, type QueryDefinition } from "@/lib/api";

/** Rooms, then common areas, each in natural name order. */
export function defineSpacesQuery(): QueryDefinition<Space[]> {
  return defineAllItemsQuery({ path: "/spaces", dependsOn: ["spaces", "stays"] });
}

/** Starts from the space's row in the cached list. */
export function useSpace(spaceId: string): UseQueryResult<Space> {
  return useApiQuery({
    ...defineQuery<Space>({ path: `/spaces/${spaceId}`, dependsOn: ["spaces", "stays"] }),
    placeholderData: queryClient.getQueryData<Space[]>(defineSpacesQuery().queryKey)?.find(({ id }) => id === spaceId),
  });
}
