import type { DeletionRequest } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, useApiQuery } from "@/lib/api";

/** For admins only. Oldest first. */
export function useDeletionRequests(): UseQueryResult<DeletionRequest[]> {
  return useApiQuery(
    defineAllItemsQuery<DeletionRequest>({ path: "/deletion-requests", dependsOn: ["deletion_requests", "stays"] }),
  );
}
