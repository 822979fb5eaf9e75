import type { CommandBody } from "@innlatch/contracts";
import { useState, type ReactElement } from "react";
import { Column, Text } from "@/lib/ui";
import { RELOCK_NOTE } from "./command-text";
import { CommandButtons } from "./CommandButtons";
import { CommandNotice } from "./CommandNotice";
import { DeviceStateCard } from "./DeviceStateCard";
import type { DeviceControlProps } from "./DeviceStatusCaption";
import { listToggleActions } from "./toggle-actions";
import { UnlockReasonSheet } from "./UnlockReasonSheet";
import { useDeviceCommand } from "./use-device-command";

export function LockControl({ device, updatedAtMs }: DeviceControlProps): ReactElement {
  const command = useDeviceCommand(device.id);
  // A stay id rather than a flag, so that a sheet closed by a check-out does not reopen for the next occupant.
  const [reasonStayId, setReasonStayId] = useState<string | null>(null);
  const occupant = device.currentStay?.status === "in_house" ? device.currentStay : null;
  const canUnlock = listToggleActions(device).includes("unlock");
  // The gateway relocks only after a remote unlock, not after a keypad entry or a manual turn.
  const hasRelockNote = device.spaceKind === "room" && (canUnlock || command.body?.action === "unlock");

  function requestCommand(body: CommandBody): void {
    if (body.action === "unlock" && occupant !== null && body.params?.reason === undefined) {
      setReasonStayId(occupant.id);
    } else {
      command.send(body);
    }
  }

  return (
    <>
      <DeviceStateCard device={device} updatedAtMs={updatedAtMs} command={command}>
        <Column gap="sm">
          <CommandButtons device={device} command={command} onPress={requestCommand} />
          {hasRelockNote && (
            <Text variant="caption" color="muted" align="center">
              {RELOCK_NOTE}
            </Text>
          )}
        </Column>
      </DeviceStateCard>
      <CommandNotice device={device} command={command} onRetry={requestCommand} />
      {occupant && (
        <UnlockReasonSheet
          occupant={occupant}
          isOpen={reasonStayId === occupant.id}
          onClose={() => setReasonStayId(null)}
          onConfirm={(reason) => command.send({ action: "unlock", params: { reason } })}
        />
      )}
    </>
  );
}
