import type { CommandBody, Device } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { Button, TileRow } from "@/lib/ui";
import { listToggleActions } from "./toggle-actions";
import type { DeviceCommand } from "./use-device-command";

const BUTTON_PROPS_BY_ACTION = {
  unlock: { label: "Unlock", icon: "lock-open-outline" },
  lock: { label: "Lock", icon: "lock-closed-outline" },
  turn_on: { label: "Turn on", icon: "power" },
  turn_off: { label: "Turn off", icon: "power" },
} as const;

interface CommandButtonsProps {
  device: Device;
  command: DeviceCommand;
  onPress?: (body: CommandBody) => void;
}

/** While a command is pending, its button shows a spinner and the other is disabled. */
export function CommandButtons({ device, command, onPress = command.send }: CommandButtonsProps): ReactElement {
  return (
    <TileRow gap="sm">
      {listToggleActions(device).map((action, index) => (
        <Button
          // The index keeps the button mounted when its action flips, so that a screen reader keeps its focus.
          key={index}
          {...BUTTON_PROPS_BY_ACTION[action]}
          isWrite
          isDisabled={command.isPending}
          isLoading={command.isPending && command.body?.action === action}
          onPress={() => onPress({ action })}
        />
      ))}
    </TileRow>
  );
}
