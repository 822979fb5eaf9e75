import type { Device, DeviceListQuery, DevicePage, DiscoveredDevice } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import {
  defineAllItemsQuery,
  definePagedQuery,
  defineQuery,
  findCachedListItem,
  useApiQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type QueryDependency,
} from "@/lib/api";

/** Large enough that the first page, which is the one kept for offline use, holds a small hotel. */
const DEVICE_PAGE_SIZE = 120;

/** What adding, changing or deleting a device or a space can alter. */
export const DEVICE_WRITE_DEPENDENCIES: readonly QueryDependency[] = [
  "devices",
  "spaces",
  "keycodes",
  "grants",
  "operations",
];

export function defineDevicesQuery(params: Partial<DeviceListQuery>): PagedQueryDefinition<DevicePage> {
  return definePagedQuery({
    path: "/devices",
    params: { limit: DEVICE_PAGE_SIZE, ...params },
    dependsOn: ["devices", "stays", "keycodes"],
    isPersisted: !params.search,
  });
}

export function defineDiscoveredDevicesQuery(): QueryDefinition<DiscoveredDevice[]> {
  return defineAllItemsQuery({ path: "/devices/discovered", dependsOn: ["devices"], isPersisted: false });
}

/** Starts from the device's tile in a cached list. */
export function useDevice(deviceId: string): UseQueryResult<Device> {
  const cached = findCachedListItem<Device>("/devices", (device) => device.id === deviceId);
  return useApiQuery({
    ...defineQuery<Device>({ path: `/devices/${deviceId}`, dependsOn: ["devices", "stays", "keycodes"] }),
    initialData: cached?.item,
    initialDataUpdatedAt: cached?.updatedAt,
    refetchOnMount: "always",
  });
}
