import type { ReactElement } from "react";
import { CommandButtons } from "./CommandButtons";
import { CommandNotice } from "./CommandNotice";
import { DeviceStateCard } from "./DeviceStateCard";
import type { DeviceControlProps } from "./DeviceStatusCaption";
import { useDeviceCommand } from "./use-device-command";

/** For a light, a socket or air conditioning. */
export function SwitchControl({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const command = useDeviceCommand(device.id);
  return (
    <>
      <DeviceStateCard device={device} updatedAtMs={updatedAtMs} command={command}>
        <CommandButtons device={device} command={command} />
      </DeviceStateCard>
      <CommandNotice device={device} command={command} />
    </>
  );
}
