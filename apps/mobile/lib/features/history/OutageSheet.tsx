import type { Outage, OutageSummary } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatCount } from "@/lib/text";
import { formatElapsedTime, useHotelNow } from "@/lib/time";
import { BottomSheet, ListRow, RowGroup, StatusPill, Text, type SheetProps } from "@/lib/ui";
import { formatOutageInterval } from "./outage-text";

function OutageRow({ outage, now }: { outage: Outage; now: string }): ReactElement {
  const { deviceName, startedAt, endedAt } = outage;
  return (
    <ListRow
      icon={deviceName === null ? "git-network-outline" : "cloud-offline-outline"}
      tone="warning"
      title={`${deviceName ?? "Gateway"} offline`}
      subtitle={formatOutageInterval(outage, now)}
      trailing={
        endedAt === null ? (
          <StatusPill label="Ongoing" tone="warning" />
        ) : (
          formatElapsedTime(Date.parse(endedAt) - Date.parse(startedAt))
        )
      }
    />
  );
}

interface OutageSheetProps extends Omit<SheetProps, "title"> {
  summary: OutageSummary;
}

export function OutageSheet({ summary, ...sheetProps }: OutageSheetProps): ReactElement {
  const now = useHotelNow();
  const unlistedCount = summary.gatewayOutageCount + summary.deviceOutageCount - summary.items.length;
  return (
    <BottomSheet {...sheetProps} title="Possible gaps">
      <Text color="muted">
        A gateway that only loses its connection sends the door events afterwards. If it lost power, or the lock itself
        was offline, openings from that time may be missing.
      </Text>
      <RowGroup label="Outages">
        {summary.items.map((outage) => (
          <OutageRow key={outage.startOperationId} outage={outage} now={now} />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text variant="caption" color="muted">
          And {formatCount(unlistedCount, "earlier outage")}. Choose a shorter date range to see more.
        </Text>
      )}
    </BottomSheet>
  );
}
