import type { Device, DeviceListQuery, DevicePage, DiscoveredDevice } from "@innlatch/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import {
  defineAllItemsQuery,
  definePagedQuery,
  defineQuery,
  findCachedListItem,
  useDetailQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type QueryDependency,
} from "@/lib/api";

/** Large enough that the first page, which is the one kept for offline use, holds a small hotel. */
const DEVICE_PAGE_SIZE = 120;

const DEVICE_READ_DEPENDENCIES: readonly QueryDependency[] = ["devices", "stays", "keycodes"];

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
    dependsOn: DEVICE_READ_DEPENDENCIES,
    isPersisted: !params.search,
  });
}

export function defineDiscoveredDevicesQuery(): QueryDefinition<DiscoveredDevice[]> {
  return defineAllItemsQuery({ path: "/devices/discovered", dependsOn: ["devices"], isPersisted: false });
}

/** Starts from the device's tile in a cached list. */
export function useDevice(deviceId: string): UseQueryResult<Device> {
  return useDetailQuery(
    defineQuery<Device>({ path: `/devices/${deviceId}`, dependsOn: DEVICE_READ_DEPENDENCIES }),
    findCachedListItem<Device>("/devices", (device) => device.id === deviceId),
  );
}
