import { router } from "expo-router";

export function openDevice(deviceId: string): void {
  router.push(`/devices/${deviceId}`);
}

export function openNewDevice(spaceId?: string): void {
  router.push({ pathname: "/devices/new", params: { spaceId } });
}
