import type { OverlappingStaysQuery, Space, StayReference } from "@innlatch/contracts";
import { toLocalDateTime } from "@/lib/time";

const MAX_SUGGESTED_ROOM_COUNT = 10;

type SpaceSummary = Pick<Space, "id" | "name" | "kind" | "capacity" | "currentStay">;

export interface RoomAvailability {
  room: SpaceSummary;
  /** The stay whose dates overlap the interval. The server refuses the room because of it. */
  overlappingStay: StayReference | undefined;
  /** The guest who is in the room, when the interval has already started. An overdue guest has no overlapping dates. */
  occupant: StayReference | undefined;
}

export function listRoomAvailabilities(
  spaces: readonly SpaceSummary[],
  overlappingStays: readonly StayReference[],
  { checkInAt, excludedStayId }: OverlappingStaysQuery,
  now: string,
): RoomAvailability[] {
  const staysByRoomId = new Map(overlappingStays.map((stay) => [stay.roomId, stay]));
  const hasStarted = toLocalDateTime(checkInAt ?? now) <= toLocalDateTime(now);
  return spaces
    .filter((space) => space.kind === "room")
    .map((room) => {
      const { currentStay } = room;
      const isOccupied = hasStarted && currentStay?.status === "in_house" && currentStay.id !== excludedStayId;
      return { room, overlappingStay: staysByRoomId.get(room.id), occupant: isOccupied ? currentStay : undefined };
    });
}

export function isRoomFree({ overlappingStay, occupant }: RoomAvailability): boolean {
  return overlappingStay === undefined && occupant === undefined;
}

/** The rooms that get a chip, in name order: all if they fit, or else `pinnedRoomIds` and the first free rooms. */
export function listSuggestedRooms(
  rooms: readonly RoomAvailability[],
  pinnedRoomIds: readonly string[],
): RoomAvailability[] {
  if (rooms.length <= MAX_SUGGESTED_ROOM_COUNT) {
    return [...rooms];
  }
  const pinnedRooms = rooms.filter(({ room }) => pinnedRoomIds.includes(room.id));
  const rankedRooms = new Set([...pinnedRooms, ...rooms.filter(isRoomFree)]);
  const suggestedRooms = [...rankedRooms].slice(0, MAX_SUGGESTED_ROOM_COUNT);
  return rooms.filter((room) => suggestedRooms.includes(room));
}
