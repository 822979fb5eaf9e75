import type { OverlappingStaysQuery } from "@innlatch/contracts";
import type { ReactElement } from "react";
import { formatBookingMessage, formatOccupantMessage, getErrorDetails, getErrorMessage } from "@/lib/api";
import { ErrorNotice, InlineNotice } from "@/lib/ui";
import { openStay } from "./stay-navigation";
import { useRoomAvailability } from "./use-room-availability";

interface RoomConflictNoticeProps {
  interval: OverlappingStaysQuery;
  roomId: string;
  /** The error of the last save. */
  error: Error | null;
}

/** Names and links to the stay that holds the selected room: a warning before a save, an error after its refusal. */
export function RoomConflictNotice({ interval, roomId, error }: RoomConflictNoticeProps): ReactElement | null {
  const { rooms } = useRoomAvailability(interval);
  const { stay: conflictingStay } = getErrorDetails(error);
  if (conflictingStay !== undefined) {
    return <ErrorNotice message={getErrorMessage(error)} onPress={() => openStay(conflictingStay.id)} />;
  }

  const availability = rooms.find(({ room }) => room.id === roomId);
  const stay = availability?.overlappingStay ?? availability?.occupant;
  if (stay === undefined) {
    return null;
  }
  const message = availability?.overlappingStay ? formatBookingMessage(stay) : formatOccupantMessage(stay);
  return <InlineNotice tone="warning" message={message} onPress={() => openStay(stay.id)} />;
}
