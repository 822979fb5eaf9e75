import type { ChangeStayBody, OverlappingStaysQuery, Stay } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { defineGrantsQuery } from "@/lib/features/access/access-queries";
import { useActiveKeycodes } from "@/lib/features/keycodes/use-active-keycodes";
import { useProperty } from "@/lib/session";
import { toLocalDateTime, useHotelNow } from "@/lib/time";
import { getChangeConfirmation, type ChangeConfirmation } from "./change-confirmation";
import { getKeycodeEffect, type KeycodeEffect } from "./stay-changes";
import { useRoomAvailability } from "./use-room-availability";

interface ChangePreview {
  /** When the changed stay needs its room. An in_house stay needs it only from now. */
  interval: OverlappingStaysQuery;
  /** One for each active keycode. Empty without changes, and for changes that the server will refuse. */
  keycodeEffects: KeycodeEffect[];
  confirmation: ChangeConfirmation | null;
}

/** Previews unsaved `changes` to the stay's dates or room. */
export function useChangePreview(stay: Stay, changes: ChangeStayBody): ChangePreview {
  const now = useHotelNow();
  const { earlyWindowMinutes } = useProperty();
  const keycodes = useActiveKeycodes(stay.id);
  const { data: grants = [] } = useApiQuery(defineGrantsQuery(stay.id));
  const { roomId, checkInAt, checkOutAt } = { ...stay, ...changes };
  const interval = {
    checkInAt: stay.status === "in_house" ? undefined : checkInAt,
    checkOutAt,
    excludedStayId: stay.id,
  };
  const { rooms } = useRoomAvailability(interval);

  const hasOverlap = rooms.some(({ room, overlappingStay }) => room.id === roomId && overlappingStay !== undefined);
  if (Object.keys(changes).length === 0 || hasOverlap || toLocalDateTime(checkInAt) >= toLocalDateTime(checkOutAt)) {
    return { interval, keycodeEffects: [], confirmation: null };
  }
  const pendingChange = { stay, changes, earlyWindowMinutes, now };
  const keycodeEffects = keycodes.map((keycode) => getKeycodeEffect(keycode, pendingChange));
  const newRoomName = rooms.find(({ room }) => room.id === changes.roomId)?.room.name;
  return {
    interval,
    keycodeEffects,
    confirmation: getChangeConfirmation({ stay, newRoomName, keycodeEffects, grants }),
  };
}
