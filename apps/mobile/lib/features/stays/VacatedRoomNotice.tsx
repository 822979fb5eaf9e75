import type { OverlappingStaysQuery } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { useApiQuery } from "@/lib/api";
import { formatTime, toLocalDateTime, useHotelNow } from "@/lib/time";
import { InlineNotice } from "@/lib/ui";
import { isRoomFree } from "./room-availability";
import { defineRoomDepartureQuery } from "./stay-queries";
import { useRoomAvailability } from "./use-room-availability";

interface VacatedRoomNoticeProps {
  interval: OverlappingStaysQuery;
  roomId: string;
}

/** Warns when the selected room is free and its last guest left on the day of the arrival. */
export function VacatedRoomNotice({ interval, roomId }: VacatedRoomNoticeProps): ReactElement | null {
  const now = useHotelNow();
  const freeRoom = useRoomAvailability(interval)
    .rooms.filter(isRoomFree)
    .find(({ room }) => room.id === roomId)?.room;
  const isRoomNeeded = freeRoom !== undefined && toLocalDateTime(interval.checkOutAt) > toLocalDateTime(now);
  const { data } = useApiQuery({
    ...defineRoomDepartureQuery(roomId, { checkInAt: interval.checkInAt }),
    enabled: isRoomNeeded,
  });

  if (!isRoomNeeded || !data?.vacatedAt) {
    return null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="bed-outline"
      message={`${formatRoomName(freeRoom.name)} was vacated at ${formatTime(data.vacatedAt)} and may need cleaning.`}
    />
  );
}
