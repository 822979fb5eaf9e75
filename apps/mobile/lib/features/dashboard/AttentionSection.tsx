import type { DashboardSummary } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useProperty } from "@/lib/session";
import { formatCount } from "@/lib/text";
import { formatShortDateTime, useHotelNow } from "@/lib/time";
import { ListRow, MenuRow, RowGroup, SectionHeader } from "@/lib/ui";
import { AlertRow } from "@/lib/features/alerts/AlertRow";
import { openStay } from "@/lib/features/stays/stay-navigation";

const STAY_FLAGS = [
  {
    group: "overdueDepartures",
    label: "Overdue departure",
    icon: "time-outline",
    dueField: "checkOutAt",
    tab: "in_house",
  },
  { group: "noShows", label: "No-show", icon: "person-remove-outline", dueField: "checkInAt", tab: "upcoming" },
] as const;

function renderFlaggedStays(summary: DashboardSummary, now: string): ReactElement[] {
  return STAY_FLAGS.flatMap(({ group, label, icon, dueField, tab }) => {
    const { count, items } = summary[group];
    if (count > items.length) {
      const roomNames = items.map((stay) => formatRoomName(stay.roomName)).join(", ");
      return (
        <MenuRow
          key={group}
          icon={icon}
          tone="warning"
          title={formatCount(count, label.toLowerCase())}
          subtitle={`${roomNames} and ${count - items.length} more`}
          onPress={() => router.navigate(`/stays?tab=${tab}`)}
        />
      );
    }
    return items.map((stay) => (
      <MenuRow
        key={stay.id}
        icon={icon}
        tone="warning"
        title={`${label}: ${formatRoomName(stay.roomName)}`}
        subtitle={`${stay.guestName} · due ${formatShortDateTime(stay[dueField], now)}`}
        onPress={() => openStay(stay.id)}
      />
    ));
  });
}

export function AttentionSection({ summary }: { summary: DashboardSummary }): ReactElement | null {
  const now = useHotelNow();
  const { isGatewayConnected } = useProperty();
  // Early requests have their own row above the tiles.
  const alerts = summary.alerts.filter((alert) => alert.type !== "early_request");
  const rows = [
    ...alerts.map((alert) => <AlertRow key={alert.id} alert={alert} />),
    ...renderFlaggedStays(summary, now),
  ];
  // An outage raises no alert for its first five minutes, and is not "all clear" meanwhile.
  const isOperational = summary.hasStay && isGatewayConnected && summary.offlineDeviceCount === 0;
  if (rows.length === 0 && !isOperational) {
    return null;
  }

  const action = { label: "See all", accessibleName: "See all alerts", onPress: () => router.push("/alerts") };
  return (
    <>
      <SectionHeader title="Needs attention" action={summary.alertCount > 0 ? action : undefined} />
      <RowGroup label="Needs attention">
        {rows.length > 0 ? (
          rows
        ) : (
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title="All clear"
            subtitle="No alerts or overdue stays"
          />
        )}
      </RowGroup>
    </>
  );
}
