import type { ChangeStayBody, OverlappingStaysQuery, Stay } from "@innlatch/contracts";
import { useProperty } from "@/lib/session";
import { toLocalDateTime, useHotelNow } from "@/lib/time";
import { getKeycodeEffect, type KeycodeEffect } from "./stay-changes";
import { useActiveKeycodes } from "./use-active-keycodes";
import { useRoomAvailability } from "./use-room-availability";

interface ChangePreview {
  /** When the changed stay needs its room. An in_house stay needs it only from now. */
  interval: OverlappingStaysQuery;
  /** One for each active keycode. Empty without changes, and for changes that the server will refuse. */
  keycodeEffects: KeycodeEffect[];
}

/** Previews unsaved `changes` to the stay's dates or room. */
export function useChangePreview(stay: Stay, changes: ChangeStayBody): ChangePreview {
  const now = useHotelNow();
  const { earlyWindowMinutes } = useProperty();
  const keycodes = useActiveKeycodes(stay.id);
  const { roomId, checkInAt, checkOutAt } = { ...stay, ...changes };
  const interval = {
    checkInAt: stay.status === "in_house" ? undefined : checkInAt,
    checkOutAt,
    excludedStayId: stay.id,
  };
  const { rooms } = useRoomAvailability(interval);

  const hasOverlap = rooms.some(({ room, overlappingStay }) => room.id === roomId && overlappingStay !== undefined);
  if (Object.keys(changes).length === 0 || hasOverlap || toLocalDateTime(checkInAt) >= toLocalDateTime(checkOutAt)) {
    return { interval, keycodeEffects: [] };
  }
  const pendingChange = { stay, changes, earlyWindowMinutes, now };
  return { interval, keycodeEffects: keycodes.map((keycode) => getKeycodeEffect(keycode, pendingChange)) };
}
