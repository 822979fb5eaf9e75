import { foldFullWidth, foldPunctuation } from "./text-normalization";

export const SPACE_KINDS = ["room", "common"] as const;
export type SpaceKind = (typeof SPACE_KINDS)[number];

/** Also valid as a PostgreSQL regular expression, which the CSV export relies on. */
export const ROOM_NUMBER_PATTERN = /^[a-z]?-?\d\S*$/i;

/** Returns "Room 101" for a room named by number, and any other name ("Garden suite", "Gym") unchanged. */
export function formatSpaceName(space: { name: string; kind: SpaceKind }): string {
  return space.kind === "room" ? formatRoomName(space.name) : space.name;
}

export function formatRoomName(roomName: string): string {
  return ROOM_NUMBER_PATTERN.test(roomName) ? `Room ${roomName}` : roomName;
}

/** Two names with the same key count as one name in a property. "101" and "Room 101" are displayed alike. */
export function getSpaceNameKey(name: string): string {
  return formatRoomName(foldPunctuation(foldFullWidth(name))).toLowerCase();
}

export function formatFloorName(floor: number): string {
  return floor === 0 ? "Ground floor" : `Floor ${floor}`;
}
