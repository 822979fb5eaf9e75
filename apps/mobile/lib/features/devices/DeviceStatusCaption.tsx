import type { Device } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useIsOnline } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { formatShortDateTime, formatTimeAgo, toHotelInstant, useHotelNow } from "@/lib/time";
import { Text } from "@/lib/ui";
import { getStateAppearance } from "./device-appearance";

export interface DeviceControlProps {
  device: Device;
  /** When the app last received `device`. */
  updatedAtMs: number;
}

/** Says how current the displayed state is: the phone, the gateway or the device itself can be offline. */
export function DeviceStatusCaption({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const isOnline = useIsOnline();
  const { isGatewayConnected, utcOffsetMinutes } = useProperty();
  const now = useHotelNow();

  function getCaption(): string {
    if (!isOnline) {
      return `As of ${formatShortDateTime(toHotelInstant(updatedAtMs, utcOffsetMinutes), now)} · reconnect to operate`;
    }
    if (device.lastSeenAt === null) {
      return "The gateway hasn't reported this device";
    }
    if (!isGatewayConnected) {
      return "Last known state · the gateway is offline";
    }
    if (!device.online) {
      return `${getStateAppearance(device).label} when last seen, ${formatTimeAgo(device.lastSeenAt, now)}`;
    }
    return device.currentStay?.status === "in_house"
      ? `Online · ${device.currentStay.guestName} is in house`
      : "Online";
  }

  return (
    <Text variant="caption" color="muted" align="center">
      {getCaption()}
    </Text>
  );
}
