import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsOnline } from "@/lib/api";
import { useProperty } from "@/lib/session";
import { Card, Column, IconHalo, Text } from "@/lib/ui";
import { getCommandTexts } from "./command-text";
import { getDeviceAppearance } from "./device-appearance";
import { DeviceStatusCaption, type DeviceControlProps } from "./DeviceStatusCaption";
import { PendingRing } from "./PendingRing";
import type { DeviceCommand } from "./use-device-command";

interface DeviceStateCardProps extends DeviceControlProps {
  command: DeviceCommand;
  /** The controls. */
  children: ReactNode;
}

/** The large state of a lock or a switch. It is grey while that state may be out of date. */
export function DeviceStateCard({ device, updatedAtMs, command, children }: DeviceStateCardProps): ReactElement {
  const isOnline = useIsOnline();
  const { isGatewayConnected } = useProperty();
  const { label, icon, tone } = getDeviceAppearance(device);
  const isCurrent = isOnline && isGatewayConnected && device.online;

  return (
    <Card gap="card">
      <Column align="center">
        <View>
          <IconHalo icon={icon} tone={isCurrent ? tone : "neutral"} />
          {command.isPending && <PendingRing />}
        </View>
        <Column gap="none">
          <Text role="status" accessibilityLiveRegion="polite" variant="title" align="center">
            {command.isPending && command.body ? getCommandTexts(command.body).pending : label}
          </Text>
          <DeviceStatusCaption device={device} updatedAtMs={updatedAtMs} />
        </Column>
      </Column>
      {children}
    </Card>
  );
}
