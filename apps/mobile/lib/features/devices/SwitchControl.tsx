import type { ReactElement } from "react";
import { Button } from "@/lib/ui";
import { CommandNotice } from "./CommandNotice";
import { DeviceStateCard } from "./DeviceStateCard";
import type { DeviceControlProps } from "./DeviceStatusCaption";
import { useDeviceCommand } from "./use-device-command";

/** For a light, a socket or air conditioning. */
export function SwitchControl({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const command = useDeviceCommand(device.id);
  const { isOn } = device.state;
  return (
    <>
      <DeviceStateCard device={device} updatedAtMs={updatedAtMs} command={command}>
        <Button
          label={isOn ? "Turn off" : "Turn on"}
          icon="power"
          isWrite
          isLoading={command.isPending}
          onPress={() => command.send({ action: isOn ? "turn_off" : "turn_on" })}
        />
      </DeviceStateCard>
      <CommandNotice device={device} command={command} />
    </>
  );
}
