import type { Device } from "@innlatch/contracts";
import { formatDeviceName, isBatteryLow, isSignalWeak } from "@innlatch/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TYPOGRAPHY, type ColorName } from "@/lib/theme";
import { formatTimeAgo, useHotelNow } from "@/lib/time";
import { Card, Column, Icon, IconBadge, Row, SkeletonShape, Text, useIsNarrow, type IconName } from "@/lib/ui";
import { formatSignalStrength, getDeviceAppearance } from "./device-appearance";
import { openDevice } from "./device-navigation";

interface Reading {
  icon: IconName;
  label: string;
  color: ColorName;
}

function listReadings({ online, lastSeenAt, batteryPct, rssiDbm }: Device, now: string): Reading[] {
  const readings: Reading[] = [];
  const isLow = isBatteryLow(batteryPct);
  const isWeak = isSignalWeak(rssiDbm);
  // An offline device keeps a bad reading, which is the likely cause and the reason that a filter lists it.
  if (batteryPct !== null && (online || isLow)) {
    readings.push({
      icon: isLow ? "battery-dead-outline" : "battery-full",
      label: `${batteryPct}%`,
      color: isLow ? "danger" : "muted",
    });
  }
  if (rssiDbm !== null && (online || isWeak)) {
    const label = formatSignalStrength(rssiDbm) + (isWeak ? " · weak" : "");
    readings.push({ icon: "wifi", label, color: isWeak ? "warning" : "muted" });
  }
  if (!online && lastSeenAt !== null) {
    const label = `Seen ${formatTimeAgo(lastSeenAt, now)}`;
    readings.push({ icon: "time-outline", label, color: "muted" });
  }
  return readings;
}

export function DeviceTile({ device, isFullWidth }: { device: Device; isFullWidth?: boolean }): ReactElement {
  const isStacked = useIsNarrow() && !isFullWidth;
  const readings = listReadings(device, useHotelNow());
  const { label, icon, tone } = getDeviceAppearance(device);
  // Voice control requires the visible text, in order, inside the name.
  const visibleTexts = [formatDeviceName(device), label, ...readings.map((reading) => reading.label)];
  const accessibleName = visibleTexts.join(", ") + (isBatteryLow(device.batteryPct) ? ", low battery" : "");

  return (
    <Card variant="tile" gap="sm" label={accessibleName} onPress={() => openDevice(device.id)} style={styles.tile}>
      <View style={isStacked ? styles.stackedSummary : styles.summary}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{device.name}</Text>
          <Text variant="caption" color={tone === "danger" ? "danger" : "muted"}>
            {label}
          </Text>
        </View>
      </View>
      {readings.length > 0 && (
        <View style={styles.readings}>
          {readings.map((reading) => (
            <Row key={reading.icon} gap="xs">
              <Icon name={reading.icon} size="xs" color={reading.color} />
              <Text variant="caption" color={reading.color}>
                {reading.label}
              </Text>
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

export function DeviceTileSkeleton(): ReactElement {
  const isStacked = useIsNarrow();
  return (
    <Card variant="tile" gap="sm">
      <View style={isStacked ? styles.stackedSummary : styles.summary}>
        <SkeletonShape shape="badge" />
        <Column gap="none" justify="space-around" style={styles.textsSkeleton}>
          <SkeletonShape />
          <SkeletonShape width="65%" />
        </Column>
      </View>
      <Column justify="center" style={styles.readingsSkeleton}>
        <SkeletonShape width="70%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: "space-between", paddingRight: SPACING.xs },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm + SPACING.xxs },
  stackedSummary: { alignItems: "flex-start", gap: SPACING.sm },
  texts: { flexShrink: 1, maxWidth: "100%" },
  readings: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  textsSkeleton: { width: "55%", height: TYPOGRAPHY.bodyStrong.lineHeight + TYPOGRAPHY.caption.lineHeight },
  readingsSkeleton: { height: TYPOGRAPHY.caption.lineHeight },
});
