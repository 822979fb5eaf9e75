import type { OverlappingStaysQuery } from "@innlatch/contracts";
import { formatRoomName } from "@innlatch/domain";
import type { ReactElement } from "react";
import { usePagedQuery } from "@/lib/api";
import { countCalendarDays, formatTime, useHotelNow } from "@/lib/time";
import { InlineNotice } from "@/lib/ui";
import { isRoomFree } from "./room-availability";
import { defineStaysQuery } from "./stay-queries";
import { useRoomAvailability } from "./use-room-availability";

interface VacatedRoomNoticeProps {
  interval: OverlappingStaysQuery;
  roomId: string;
}

/** Warns when the selected room is needed today and a guest checked out of it today. */
export function VacatedRoomNotice({ interval, roomId }: VacatedRoomNoticeProps): ReactElement | null {
  const now = useHotelNow();
  const isToday = (time: string): boolean => countCalendarDays(now, time) === 0;
  const freeRoom = useRoomAvailability(interval)
    .rooms.filter(isRoomFree)
    .find(({ room }) => room.id === roomId)?.room;
  const isNeededToday = freeRoom !== undefined && isToday(interval.checkInAt ?? now);
  // The latest check-out comes first.
  const { data } = usePagedQuery({
    ...defineStaysQuery({ status: "checked_out", search: freeRoom?.name }),
    enabled: isNeededToday,
  });
  const endedAt = data?.items.find((stay) => stay.roomId === roomId)?.endedAt;

  if (!isNeededToday || !endedAt || !isToday(endedAt)) {
    return null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="bed-outline"
      message={`${formatRoomName(freeRoom.name)} was vacated at ${formatTime(endedAt)} and may need cleaning.`}
    />
  );
}
