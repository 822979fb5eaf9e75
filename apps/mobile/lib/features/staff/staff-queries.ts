import type { PropertyMember } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { defineAllItemsQuery, useApiQuery } from "@/lib/api";

/** For admins only. */
export function useMembers(): UseQueryResult<PropertyMember[]> {
  return useApiQuery(defineAllItemsQuery<PropertyMember>({ path: "/members", dependsOn: ["members"] }));
}
