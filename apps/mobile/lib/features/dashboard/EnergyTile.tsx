import type { DashboardSummary, EnergyReading } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useProperty } from "@/lib/session";
import { OPACITY, RADIUS, SPACING, useTheme } from "@/lib/theme";
import { Row } from "@/lib/ui";
import { formatKwhValue } from "./dashboard-text";
import { MetricTile } from "./MetricTile";

const SPARKLINE_SIZE = { height: 28, maxWidth: 62 };
const TILE_PROPS = { icon: "leaf-outline", tone: "success", filter: "uses_energy" } as const;

function SavingsSparkline({ readings }: { readings: EnergyReading[] }): ReactElement {
  const { colors } = useTheme();
  const maxKwh = Math.max(...readings.map((reading) => reading.kwhSaved ?? 0));
  return (
    <Row aria-hidden gap="xs" align="flex-end" isFlexible style={SPARKLINE_SIZE}>
      {readings.map(({ date, kwhSaved }, index) => (
        <View
          key={date}
          style={[
            styles.bar,
            index < readings.length - 1 && styles.pastBar,
            kwhSaved
              ? { height: (SPARKLINE_SIZE.height * kwhSaved) / maxKwh, backgroundColor: colors.success }
              : { backgroundColor: colors.outline },
          ]}
        />
      ))}
    </Row>
  );
}

export function EnergyTile({ summary }: { summary: DashboardSummary }): ReactElement {
  const { dailyBaselineKwh } = useProperty();
  if (summary.energySavedKwh === null) {
    const label = dailyBaselineKwh === null ? "No baseline set" : "No readings yet";
    return <MetricTile {...TILE_PROPS} value="–" unit="kWh" label={label} />;
  }
  return (
    <MetricTile
      {...TILE_PROPS}
      value={formatKwhValue(summary.energySavedKwh)}
      unit="kWh"
      label="Saved in 7 days"
      accessory={<SavingsSparkline readings={summary.energyReadings} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: SPACING.xs, borderRadius: RADIUS.pill },
  pastBar: { opacity: OPACITY.disabled },
});
