import type { Device } from "@innlatch/contracts";
import { isBatteryLow, isSignalWeak } from "@innlatch/domain";
import type { ReactElement } from "react";
import type { ColorName } from "@/lib/theme";
import { Card, Column, Row, Text } from "@/lib/ui";
import { DEVICE_TYPE_LABELS, formatSignalStrength } from "./device-appearance";

function Reading({ label, value, color }: { label: string; value: string | null; color?: ColorName }): ReactElement {
  return (
    <Column accessible gap="none" isFlexible>
      <Text variant="bodyStrong" color={value === null ? "muted" : color} align="center">
        {value ?? "Unknown"}
      </Text>
      <Text variant="caption" color={color ?? "muted"} align="center">
        {label}
      </Text>
    </Column>
  );
}

export function DeviceReadings({ device }: { device: Device }): ReactElement {
  const { type, online, batteryPct, rssiDbm, activeKeycodeCount } = device;
  const isLow = isBatteryLow(batteryPct);
  const isWeak = isSignalWeak(rssiDbm);
  const signalLabel = isWeak ? "Weak signal" : "Signal";
  return (
    <Card>
      <Row gap="none" align="flex-start">
        {type !== "lock" && <Reading label="Type" value={DEVICE_TYPE_LABELS[type]} />}
        {(type === "lock" || batteryPct !== null) && (
          <Reading
            label={isLow ? "Low battery" : "Battery"}
            value={batteryPct === null ? null : `${batteryPct}%`}
            color={isLow ? "danger" : undefined}
          />
        )}
        <Reading
          label={online ? signalLabel : "Last signal"}
          value={rssiDbm === null ? null : formatSignalStrength(rssiDbm)}
          color={isWeak ? "warning" : undefined}
        />
        {type === "lock" && (
          <Reading
            label={activeKeycodeCount === 1 ? "Active keycode" : "Active keycodes"}
            value={String(activeKeycodeCount)}
          />
        )}
      </Row>
    </Card>
  );
}
