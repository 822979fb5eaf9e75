import type { DashboardSummary } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useIsAdmin, useProperty } from "@/lib/session";
import { Card, EmptyState, InlineNotice, QueryContent, Row, SkeletonShape, StatusPill } from "@/lib/ui";
import { useDashboardSummary } from "./dashboard-queries";
import { formatKwhValue, formatKwh } from "./dashboard-text";
import { EnergyChart } from "./EnergyChart";
import { Metric } from "./MetricTile";

const BASELINE_ACTION = { label: "Set baseline", isWrite: true, onPress: () => router.push("/property") };

export function hasEnergyReadings({ energyReadings }: DashboardSummary): boolean {
  return energyReadings.some((reading) => reading.kwhActual !== null);
}

function EnergySummary({ summary }: { summary: DashboardSummary }): ReactElement {
  const { energyReadings, energySavedKwh } = summary;
  const hasBaseline = useProperty().dailyBaselineKwh !== null;
  const action = useIsAdmin() && !hasBaseline ? BASELINE_ACTION : undefined;
  if (!hasEnergyReadings(summary)) {
    return (
      <EmptyState
        isCompact
        icon="leaf-outline"
        title="No energy readings yet"
        message="The chart starts when a light, socket or air conditioner reports its meter."
        action={action}
      />
    );
  }

  const usedKwh = energyReadings.reduce((totalKwh, reading) => totalKwh + (reading.kwhActual ?? 0), 0);
  return (
    <Card label="Energy" gap="card">
      <Row justify="space-between" align="flex-start" isWrapping>
        <Metric value={formatKwhValue(usedKwh)} unit="kWh" label="Used in 7 days" />
        {energySavedKwh !== null && (
          <StatusPill tone={energySavedKwh > 0 ? "success" : "neutral"} label={`${formatKwh(energySavedKwh)} saved`} />
        )}
      </Row>
      <EnergyChart readings={energyReadings} />
      {!hasBaseline && <InlineNotice message="Savings need a daily baseline." action={action} />}
    </Card>
  );
}

/** The last seven days' consumption against the baseline. It shares the Dashboard's request and cache. */
export function EnergyChartCard(): ReactElement {
  return (
    <QueryContent query={useDashboardSummary()} skeleton={<SkeletonShape shape="hero" />} isCompact>
      {(summary) => <EnergySummary summary={summary} />}
    </QueryContent>
  );
}
