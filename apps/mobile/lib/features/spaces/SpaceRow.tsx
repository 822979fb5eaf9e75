import type { Space } from "@innlatch/contracts";
import { formatSpaceName, getSpaceIconName } from "@innlatch/domain";
import type { ReactElement } from "react";
import type { Tone } from "@/lib/theme";
import { countCalendarDays, useHotelNow } from "@/lib/time";
import { ListRow, MenuRow, RoomBadge, StatusPill } from "@/lib/ui";
import { openSpace } from "./space-navigation";
import { formatDeviceSummary, formatOccupancy } from "./space-text";

export function getRoomStatus({ currentStay }: Space, now: string): { label: string; tone: Tone } {
  if (currentStay?.status === "in_house") {
    return { label: "Occupied", tone: "primary" };
  }
  const isArrivalDue = currentStay !== null && countCalendarDays(now, currentStay.checkInAt) <= 0;
  return isArrivalDue ? { label: "Arriving", tone: "warning" } : { label: "Free", tone: "success" };
}

export function SpaceRow({ space }: { space: Space }): ReactElement {
  const now = useHotelNow();
  const rowProps = {
    title: formatSpaceName(space),
    subtitle: space.currentStay ? formatOccupancy(space.currentStay, now) : formatDeviceSummary(space),
    onPress: () => openSpace(space.id),
  };
  if (space.kind === "room") {
    return (
      <ListRow
        {...rowProps}
        leading={<RoomBadge name={space.name} />}
        trailing={<StatusPill {...getRoomStatus(space, now)} />}
      />
    );
  }
  return (
    <MenuRow
      {...rowProps}
      icon={`${getSpaceIconName(space)}-outline`}
      trailing={space.isDefaultKeycodeSpace && <StatusPill label="Preselected" tone="primary" />}
    />
  );
}
