import type { DashboardSummary } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { openPropertyPicker, useMembership, useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import {
  IconButton,
  QueryContent,
  ScrollContent,
  SectionHeader,
  SkeletonCard,
  SkeletonRows,
  SkeletonShape,
  TabScreen,
  TileRow,
  useIsNarrow,
} from "@/lib/ui";
import { NotificationPromptCard } from "@/lib/features/alerts/NotificationPromptCard";
import { SetupChecklist } from "@/lib/features/properties/SetupChecklist";
import { AttentionSection } from "./AttentionSection";
import { useDashboardSummary } from "./dashboard-queries";
import { formatTimeOfDayGreeting } from "./dashboard-text";
import { EarlyRequestsRow } from "./EarlyRequestsRow";
import { EnergyChartCard, hasEnergyReadings } from "./EnergyChartCard";
import { MetricGrid } from "./MetricGrid";
import { TodayCard } from "./TodayCard";
import { WelcomeCard } from "./WelcomeCard";

const TILE_ROW_SKELETON = (
  <TileRow>
    <SkeletonCard variant="tile" />
    <SkeletonCard variant="tile" />
  </TileRow>
);

const SKELETON = (
  <>
    <SkeletonShape shape="hero" />
    {TILE_ROW_SKELETON}
    {TILE_ROW_SKELETON}
    <SkeletonRows rowCount={2} hasHeader />
  </>
);

function DashboardContent({ summary }: { summary: DashboardSummary }): ReactElement {
  const { roomCount, deviceCount, hasStay } = summary;
  const isGatewayPaired = useProperty().gatewayId !== null;
  return (
    <>
      {roomCount + deviceCount === 0 ? <WelcomeCard /> : <TodayCard summary={summary} />}
      <SetupChecklist
        roomCount={roomCount}
        deviceCount={deviceCount}
        isGatewayPaired={isGatewayPaired}
        hasStay={hasStay}
      />
      <EarlyRequestsRow summary={summary} />
      <MetricGrid summary={summary} />
      <AttentionSection summary={summary} />
      {deviceCount > 0 && <NotificationPromptCard />}
      {hasEnergyReadings(summary) && (
        <>
          <SectionHeader title="Energy" />
          <EnergyChartCard />
        </>
      )}
    </>
  );
}

export function PropertyDashboardScreen(): ReactElement {
  const query = useDashboardSummary();
  const { name: propertyName } = useProperty();
  const [firstName = ""] = useMembership().name.split(" ");
  const greeting = formatTimeOfDayGreeting(useHotelNow());
  const isNarrow = useIsNarrow();
  return (
    <TabScreen
      title={isNarrow ? greeting : `${greeting}, ${firstName}`}
      caption={{ label: propertyName, accessibleName: `${propertyName}, change property`, onPress: openPropertyPicker }}
      actions={
        <IconButton
          icon="notifications-outline"
          variant="surface"
          label="Alerts"
          badgeCount={query.data?.alertCount}
          onPress={() => router.push("/alerts")}
        />
      }
    >
      <ScrollContent isRefreshable>
        <QueryContent query={query} skeleton={SKELETON}>
          {(summary) => <DashboardContent summary={summary} />}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
