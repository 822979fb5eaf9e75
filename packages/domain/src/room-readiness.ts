export const ROOM_READINESS_VALUES = ["occupied", "reserved", "vacated", "ready"] as const;
export type RoomReadiness = (typeof ROOM_READINESS_VALUES)[number];

/** Whether the server refuses to approve the requested time. */
export function isRoomBlocked(readiness: RoomReadiness): boolean {
  return readiness === "occupied" || readiness === "reserved";
}
