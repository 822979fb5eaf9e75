import type { DashboardSummary } from "@innlatch/contracts";
import { formatCount } from "@/lib/text";
import { parseLocalTime } from "@/lib/time";

/** "Good morning" from 05:00, "Good afternoon" from 12:00 and "Good evening" from 18:00, in hotel time. */
export function formatTimeOfDayGreeting(now: string): string {
  const hour = parseLocalTime(now).hour();
  if (hour < 5 || hour >= 18) {
    return "Good evening";
  }
  return hour < 12 ? "Good morning" : "Good afternoon";
}

/** "94 of 96 devices online", or "96 devices online" when all are. Without the gateway their state is unknown. */
export function formatDeviceStatus(
  counts: Pick<DashboardSummary, "deviceCount" | "offlineDeviceCount">,
  isGatewayConnected: boolean,
): string {
  const { deviceCount, offlineDeviceCount } = counts;
  if (deviceCount === 0) {
    return "No devices yet";
  }
  const devices = formatCount(deviceCount, "device");
  if (!isGatewayConnected) {
    return devices;
  }
  return offlineDeviceCount === 0 ? `${devices} online` : `${deviceCount - offlineDeviceCount} of ${devices} online`;
}

/** "1,284.6" */
export function formatKwhValue(kwh: number, decimalCount = 1): string {
  return kwh.toLocaleString("en-GB", { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount });
}

/** A column is too narrow for "1,312.0", so a chart whose `maxKwh` has four digits shows whole numbers. */
export function formatBarLabel(kwh: number, maxKwh: number): string {
  return formatKwhValue(kwh, Math.round(maxKwh) < 1000 ? 1 : 0);
}

export function formatKwh(kwh: number): string {
  return `${formatKwhValue(kwh)} kWh`;
}
