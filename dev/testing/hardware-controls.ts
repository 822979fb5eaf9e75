import type { Device, Property } from "@innlatch/contracts";
import { getResponseData } from "./api-client";
import { fetchDevice } from "./queries";
import type { TestHotel } from "./test-hotel";
import { waitUntil } from "./wait-until";

/** Types `code` on the simulated keypad and returns whether the lock accepted it. */
export function enterKeypadCode(hotel: TestHotel, code: string, lock: Device = hotel.lock): boolean {
  return hotel.gateway.driver.enterKeypadCode(lock.gatewayDeviceId, code);
}

/** Resolves once the server shows the change. */
export async function setDeviceOnline(hotel: TestHotel, device: Device, online: boolean): Promise<void> {
  hotel.gateway.driver.updateDevice(device.gatewayDeviceId, { online });
  await waitUntil(
    () => fetchDevice(hotel, device),
    (reportedDevice) => reportedDevice.online === online,
  );
}

/** Resolves once the server shows the reading. */
export async function setDeviceReading(
  hotel: TestHotel,
  device: Device,
  field: "batteryPct" | "rssiDbm",
  value: number | null,
): Promise<void> {
  hotel.gateway.driver.updateDevice(device.gatewayDeviceId, { [field]: value });
  await waitUntil(
    () => fetchDevice(hotel, device),
    (reportedDevice) => reportedDevice[field] === value,
  );
}

/** Resolves once the server shows the change. */
export async function setGatewayConnected(hotel: TestHotel, isConnected: boolean): Promise<void> {
  hotel.gateway.setConnected(isConnected);
  await waitUntil(
    () => getResponseData(hotel.client.get<Property>(`/properties/${hotel.property.id}`)),
    (property) => property.isGatewayConnected === isConnected,
  );
}
