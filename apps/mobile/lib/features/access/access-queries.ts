import type { DeviceGuestPage, Grant } from "@innlatch/contracts";
import { defineAllItemsQuery, definePagedQuery, type PagedQueryDefinition, type QueryDefinition } from "@/lib/api";

export function defineGrantsQuery(stayId: string): QueryDefinition<Grant[]> {
  return defineAllItemsQuery({
    path: "/grants",
    params: { stayId },
    dependsOn: ["grants", "keycodes", "stays", "device_connections", "spaces", "operations"],
  });
}

export function defineDeviceGuestsQuery(deviceId: string): PagedQueryDefinition<DeviceGuestPage> {
  return definePagedQuery({
    path: `/devices/${deviceId}/guests`,
    dependsOn: ["grants", "keycodes", "stays", "members"],
  });
}
