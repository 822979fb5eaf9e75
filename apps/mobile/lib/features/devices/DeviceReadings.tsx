import type { Device } from "@innlatch/contracts";
import { isBatteryLow, isSignalWeak } from "@innlatch/domain";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SPACING, type ColorName } from "@/lib/theme";
import { Card, Column, Row, Text } from "@/lib/ui";
import { DEVICE_TYPE_LABELS, formatSignalStrength } from "./device-appearance";

/** The widths of the longest words at normal text size. The readings wrap onto more lines before a word breaks. */
const MIN_READING_WIDTH = 80;
const MIN_TYPE_WIDTH = 100;

interface ReadingProps {
  label: string;
  value: string | null;
  color?: ColorName;
  minWidth?: number;
}

function Reading({ label, value, color, minWidth = MIN_READING_WIDTH }: ReadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column accessible gap="none" style={[styles.reading, { flexBasis: minWidth * fontScale }]}>
      <Text variant="bodyStrong" color={value === null ? "muted" : color} align="center">
        {value ?? "Unknown"}
      </Text>
      <Text variant="caption" color={color ?? "muted"} align="center">
        {label}
      </Text>
    </Column>
  );
}

function getSignalLabel({ online, rssiDbm }: Device): string {
  if (rssiDbm === null) {
    return "Signal";
  }
  if (!online) {
    return "Last signal";
  }
  return isSignalWeak(rssiDbm) ? "Weak signal" : "Good signal";
}

export function DeviceReadings({ device }: { device: Device }): ReactElement {
  const { type, batteryPct, rssiDbm, activeKeycodeCount } = device;
  const isLow = isBatteryLow(batteryPct);
  const isWeak = isSignalWeak(rssiDbm);
  return (
    <Card>
      <Row gap="none" align="flex-start" isWrapping style={styles.readings}>
        {type !== "lock" && <Reading label="Type" value={DEVICE_TYPE_LABELS[type]} minWidth={MIN_TYPE_WIDTH} />}
        {(type === "lock" || batteryPct !== null) && (
          <Reading
            label={isLow ? "Low battery" : "Battery"}
            value={batteryPct === null ? null : `${batteryPct}%`}
            color={isLow ? "danger" : undefined}
          />
        )}
        <Reading
          label={getSignalLabel(device)}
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

const styles = StyleSheet.create({
  readings: { rowGap: SPACING.gap, marginHorizontal: -SPACING.sm },
  reading: { flexGrow: 1 },
});
