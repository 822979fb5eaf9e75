import { queryClient } from "@/lib/api";
import { defineAlertsQuery } from "@/lib/features/alerts/alert-queries";
import { defineDashboardQuery } from "@/lib/features/dashboard/dashboard-queries";
import { defineDevicesQuery } from "@/lib/features/devices/device-queries";
import { defineEarlyRequestsQuery } from "@/lib/features/early-requests/early-request-queries";
import { defineOperationsQuery, defineVerificationQuery } from "@/lib/features/history/operation-queries";
import { defineSpacesQuery } from "@/lib/features/spaces/space-queries";
import { defineStaysQuery } from "@/lib/features/stays/stay-queries";

/** Each runs when a property opens, so that every tab shows at once and is available offline. */
export const TAB_PREFETCHES: (() => Promise<void>)[] = [
  () => queryClient.prefetchQuery(defineDashboardQuery()),
  () => queryClient.prefetchInfiniteQuery(defineAlertsQuery()),
  () => queryClient.prefetchInfiniteQuery(defineStaysQuery({ status: "booked" })),
  () => queryClient.prefetchInfiniteQuery(defineStaysQuery({ status: "in_house" })),
  () => queryClient.prefetchInfiniteQuery(defineStaysQuery({ status: "past" })),
  () => queryClient.prefetchInfiniteQuery(defineDevicesQuery({ filter: "all" })),
  () => queryClient.prefetchInfiniteQuery(defineDevicesQuery({ filter: "low_battery" })),
  () => queryClient.prefetchInfiniteQuery(defineDevicesQuery({ filter: "weak_signal" })),
  () => queryClient.prefetchInfiniteQuery(defineEarlyRequestsQuery({ status: "pending" })),
  () => queryClient.prefetchQuery(defineSpacesQuery()),
  () => queryClient.prefetchInfiniteQuery(defineOperationsQuery()),
  () => queryClient.prefetchQuery(defineVerificationQuery()),
];
