import type { DashboardSummary } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { TileRow, useIsNarrow } from "@/lib/ui";
import { EnergyTile } from "./EnergyTile";
import { MetricTile } from "./MetricTile";

export function MetricGrid({ summary }: { summary: DashboardSummary }): ReactElement {
  const { lowBatteryLockCount, weakSignalDeviceCount, issuedTodayKeycodeCount } = summary;
  const isNarrow = useIsNarrow();
  return (
    <>
      <TileRow>
        <MetricTile
          icon={lowBatteryLockCount > 0 ? "battery-dead-outline" : "battery-full-outline"}
          tone={lowBatteryLockCount > 0 ? "danger" : "neutral"}
          filter="low_battery"
          value={lowBatteryLockCount}
          label={lowBatteryLockCount === 1 ? "Low-battery lock" : "Low-battery locks"}
        />
        <MetricTile
          icon="keypad-outline"
          tone="primary"
          filter="has_keycodes"
          value={summary.activeKeycodeCount}
          unit="active"
          label={`Keycodes${isNarrow ? "\n" : " · "}${issuedTodayKeycodeCount} today`}
        />
      </TileRow>
      <TileRow>
        <EnergyTile summary={summary} />
        <MetricTile
          icon="wifi"
          tone={weakSignalDeviceCount > 0 ? "warning" : "neutral"}
          filter="weak_signal"
          value={weakSignalDeviceCount}
          label="Weak Wi-Fi"
        />
      </TileRow>
    </>
  );
}
