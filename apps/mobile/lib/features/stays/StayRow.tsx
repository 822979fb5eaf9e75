import type { Stay } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { useHotelNow } from "@/lib/time";
import { ListRow, RoomBadge, StatusPill } from "@/lib/ui";
import { formatStaySubtitle, getStayPill } from "./stay-list-text";
import { openStay } from "./stay-navigation";

export function StayRow({ stay }: { stay: Stay }): ReactElement {
  const now = useHotelNow();
  return (
    <ListRow
      leading={<RoomBadge name={stay.roomName} />}
      title={stay.guestName}
      subtitle={formatStaySubtitle(stay, now)}
      trailing={<StatusPill {...getStayPill(stay, now)} />}
      onPress={() => openStay(stay.id)}
    />
  );
}
