import type { Device } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { InlineNotice } from "@/lib/ui";

const LOCK_MESSAGE =
  "Codes already on this lock work as long as it has power, but no change reaches it. Check its battery, or use the spare key.";
const DEVICE_MESSAGE = "This device is offline. Check its power and its connection.";

/** What to do about a device that the gateway has reported before and cannot reach now. */
export function DeviceOfflineNotice({ device }: { device: Device }): ReactElement | null {
  if (device.online || device.lastSeenAt === null) {
    return null;
  }
  return <InlineNotice tone="warning" message={device.type === "lock" ? LOCK_MESSAGE : DEVICE_MESSAGE} />;
}
