import type { DashboardSummary } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { formatCount } from "@/lib/text";
import { formatShortDateTime, useHotelNow } from "@/lib/time";
import { MenuRow, RowGroup } from "@/lib/ui";

export function EarlyRequestsRow({ summary }: { summary: DashboardSummary }): ReactElement | null {
  const { pendingEarlyRequestCount: count, nextEarlyRequest: request } = summary;
  const now = useHotelNow();
  if (request === null) {
    return null;
  }
  const description = `${formatRoomName(request.roomName)} for ${formatShortDateTime(request.requestedTime, now)}`;
  return (
    <RowGroup>
      <MenuRow
        icon="alarm-outline"
        tone="warning"
        title={formatCount(count, "early check-in request")}
        subtitle={count === 1 ? description : `Next: ${description}`}
        onPress={() => router.push("/early-requests")}
      />
    </RowGroup>
  );
}
