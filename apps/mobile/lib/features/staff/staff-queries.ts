import type { DeletionRequest, PropertyMember } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, useApiQuery } from "@/lib/api";

/** For admins only. */
export function useMembers(): UseQueryResult<PropertyMember[]> {
  return useApiQuery(defineAllItemsQuery<PropertyMember>({ path: "/members", dependsOn: ["members"] }));
}

/** For admins only. Oldest first. */
export function useDeletionRequests(): UseQueryResult<DeletionRequest[]> {
  return useApiQuery(
    defineAllItemsQuery<DeletionRequest>({ path: "/deletion-requests", dependsOn: ["deletion_requests", "stays"] }),
  );
}
