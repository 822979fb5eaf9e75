import type { Space } from "@innlatch/contracts";
import { formatSpaceName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useHotelNow } from "@/lib/time";
import { ListRow, MenuRow, RoomBadge, StatusPill } from "@/lib/ui";
import { getSpaceIcon } from "./space-icon";
import { openSpace } from "./space-navigation";
import { DEFAULT_KEYCODE_SPACE_NOTE, formatDeviceSummary, formatNextTransition, getOccupancyPill } from "./space-text";

export function SpaceRow({ space }: { space: Space }): ReactElement {
  const now = useHotelNow();
  const rowProps = {
    title: formatSpaceName(space),
    subtitle: space.currentStay?.guestName ?? formatDeviceSummary(space),
    onPress: () => openSpace(space.id),
  };
  if (space.kind === "room") {
    return (
      <ListRow
        {...rowProps}
        details={space.currentStay ? [formatNextTransition(space.currentStay, now)] : []}
        leading={<RoomBadge name={space.name} />}
        trailing={<StatusPill {...getOccupancyPill(space, now)} />}
      />
    );
  }
  return (
    <MenuRow
      {...rowProps}
      icon={getSpaceIcon(space)}
      details={space.isDefaultKeycodeSpace ? [DEFAULT_KEYCODE_SPACE_NOTE] : []}
    />
  );
}
