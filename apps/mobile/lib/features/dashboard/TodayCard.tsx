import type { DashboardSummary } from "@innlatch/contracts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useProperty } from "@/lib/session";
import { MIN_TOUCH_SIZE, SPACING } from "@/lib/theme";
import { formatDate, toLocalDate, useHotelNow } from "@/lib/time";
import { Button, HeroCard, Row, StatusLine, StatusPill, Text, Touchable, useIsNarrow } from "@/lib/ui";
import { openNewStay } from "@/lib/features/stays/stay-navigation";
import { ArrivalKeycodesButton } from "./ArrivalKeycodesButton";
import { formatDeviceStatus } from "./dashboard-text";

interface StayCountProps {
  count: number;
  label: string;
  tab: "upcoming" | "in_house";
}

function StayCount({ count, label, tab }: StayCountProps): ReactElement {
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={() => router.navigate(`/stays?tab=${tab}`)}
      style={styles.count}
    >
      <Text variant="headline" color="onHero" isTabular>
        {count}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {label}
      </Text>
    </Touchable>
  );
}

function NextStep({ summary }: { summary: DashboardSummary }): ReactElement | null {
  if (summary.arrivalsWithoutKeycode.count > 0) {
    return <ArrivalKeycodesButton arrivals={summary.arrivalsWithoutKeycode} />;
  }
  if (summary.arrivalCount > 0) {
    return <StatusLine icon="checkmark-circle" iconColor="brass" color="onHero" label="Every arrival has a keycode" />;
  }
  if (summary.roomCount === 0) {
    return null;
  }
  return <Button variant="onHeroTonal" size="compact" icon="add" label="Add a stay" isWrite onPress={openNewStay} />;
}

export function TodayCard({ summary }: { summary: DashboardSummary }): ReactElement {
  const { isGatewayConnected } = useProperty();
  const isNarrow = useIsNarrow();
  // A cached summary can describe an earlier day.
  const isToday = toLocalDate(useHotelNow()) === summary.date;
  const deviceFilter = summary.offlineDeviceCount > 0 ? "offline" : "all";
  return (
    <HeroCard>
      <Row justify="space-between" isWrapping>
        <Text variant="overline" color="onHeroMuted">
          {isToday && !isNarrow && "Today · "}
          {formatDate(summary.date)}
        </Text>
        <Touchable onPress={() => router.navigate(`/devices?filter=${deviceFilter}`)} style={styles.deviceStatus}>
          <StatusPill tone="onHero" label={formatDeviceStatus(summary, isGatewayConnected)} />
        </Touchable>
      </Row>
      <Row align="flex-start" isWrapping>
        <StayCount count={summary.arrivalCount} label="Arriving" tab="upcoming" />
        <StayCount count={summary.inHouseCount} label="In house" tab="in_house" />
        <StayCount count={summary.departureCount} label="Leaving" tab="in_house" />
      </Row>
      <NextStep summary={summary} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  // The pill keeps its touch size without making the row taller.
  deviceStatus: {
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    marginVertical: -SPACING.sm - SPACING.xxs,
  },
});
