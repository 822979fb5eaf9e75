import { queryClient } from "@/lib/api";
import { defineAlertsQuery } from "@/lib/features/alerts/alert-queries";
import { defineDashboardQuery } from "@/lib/features/dashboard/dashboard-queries";
import { defineDevicesQuery } from "@/lib/features/devices/device-queries";
import { defineEarlyRequestsQuery } from "@/lib/features/early-requests/early-request-queries";
import { defineOperationsQuery, defineVerificationQuery } from "@/lib/features/history/operation-queries";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { defineStaysQuery } from "@/lib/features/stays/stay-queries";

/** The lists that show who is staying where. A failure stays in its query, for its screen to show. */
export function prefetchGuestLists(): void {
  void Promise.allSettled([
    queryClient.query(defineDashboardQuery()),
    queryClient.infiniteQuery(defineAlertsQuery()),
    queryClient.infiniteQuery(defineStaysQuery({ status: "booked" })),
    queryClient.infiniteQuery(defineStaysQuery({ status: "in_house" })),
    queryClient.infiniteQuery(defineStaysQuery({ status: "past" })),
    queryClient.infiniteQuery(defineDevicesQuery({ filter: "all" })),
    queryClient.infiniteQuery(defineDevicesQuery({ filter: "low_battery" })),
    queryClient.infiniteQuery(defineDevicesQuery({ filter: "weak_signal" })),
    queryClient.infiniteQuery(defineEarlyRequestsQuery({ status: "pending" })),
    queryClient.query(defineSpacesQuery()),
  ]);
}

/** Makes every tab show at once and work offline. */
export function prefetchTabs(): void {
  prefetchGuestLists();
  void Promise.allSettled([
    queryClient.infiniteQuery(defineOperationsQuery()),
    queryClient.query(defineVerificationQuery()),
  ]);
}
