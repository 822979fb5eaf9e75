import type { Account } from "@innlatch/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { refreshAccount } from "./session-api";

/** Keeps the session store's account, memberships and roles up to date while the calling component is mounted. */
export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ["account"],
    queryFn: refreshAccount,
    meta: { dependsOn: ["members", "property"], isPersisted: false },
    refetchOnMount: "always",
  });
}
