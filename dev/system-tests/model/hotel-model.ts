// The access rules, restated without any code of the server or the gateway. Times are in milliseconds.

export const EARLY_WINDOW_MS = 3_600_000;

export interface ModelInterval {
  start: number;
  end: number;
}

interface ModelKeycode extends ModelInterval {
  id: string;
  code: string;
  listsRoom: boolean;
  commonSpaceIds: string[];
}

/** A booked or in_house stay. The model deletes ended stays and revoked keycodes. */
export interface ModelStay extends ModelInterval {
  id: string;
  roomId: string;
  isInHouse: boolean;
  keycodes: ModelKeycode[];
  /** By space id. Each space has one lock. */
  grants: Map<string, boolean>;
}

export function advanceArrival(stay: ModelStay, start: number): void {
  for (const keycode of stay.keycodes) {
    if (start < keycode.start && keycode.start <= stay.start) {
      keycode.start = start;
    }
  }
  stay.start = start;
}

export function checkIn(stay: ModelStay, now: number): void {
  advanceArrival(stay, Math.min(stay.start, now));
  stay.isInHouse = true;
}

export function changeDates(stay: ModelStay, { start, end }: ModelInterval, now: number): void {
  for (const keycode of stay.keycodes) {
    keycode.start = keycode.start === stay.start ? start : Math.max(keycode.start, start - EARLY_WINDOW_MS);
    keycode.end = keycode.end === stay.end ? end : Math.min(keycode.end, end);
  }
  stay.keycodes = stay.keycodes.filter((keycode) => keycode.end > keycode.start && keycode.end > now);
  Object.assign(stay, { start, end });
}

export function moveToRoom(stay: ModelStay, roomId: string): void {
  if (roomId !== stay.roomId) {
    stay.grants.delete(stay.roomId);
    stay.roomId = roomId;
  }
}

function opensSpace(stays: ModelStay[], stay: ModelStay, keycode: ModelKeycode, spaceId: string): boolean {
  const grant = stay.isInHouse ? stay.grants.get(spaceId) : undefined;
  if (spaceId !== stay.roomId) {
    return grant ?? keycode.commonSpaceIds.includes(spaceId);
  }
  const isOccupiedByOther = stays.some((other) => other !== stay && other.isInHouse && other.roomId === spaceId);
  return keycode.listsRoom && grant !== false && !isOccupiedByOther;
}

/** The codes that the lock of `spaceId` must accept at `now`. */
export function listExpectedCodes(stays: ModelStay[], spaceId: string, now: number): string[] {
  return stays.flatMap((stay) =>
    stay.keycodes
      .filter((keycode) => keycode.start <= now && now < keycode.end && opensSpace(stays, stay, keycode, spaceId))
      .map((keycode) => keycode.code),
  );
}
