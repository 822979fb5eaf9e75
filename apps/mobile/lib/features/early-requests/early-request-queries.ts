import type { EarlyRequestCounts } from "@innlatch/contracts";
import { defineQuery, useApiQuery } from "@/lib/api";

/** Zero until the count has loaded. */
export function usePendingEarlyRequestCount(): number {
  const query = useApiQuery(
    defineQuery<EarlyRequestCounts>({ path: "/early-requests/counts", dependsOn: ["early_requests"] }),
  );
  return query.data?.pending ?? 0;
}
