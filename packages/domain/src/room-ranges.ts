const MAX_ROOMS_PER_RANGE = 200;

/** "101-120", "A1 to A10" or "Cabin 1–8". */
const RANGE_PATTERN = /^(\D*)(\d{1,6})\s*(?:[-\u2010-\u2015\u2212]|to)\s*(?:\1)?(\d{1,6})$/i;

export type RoomNamesResult = { names: string[]; problem?: undefined } | { names?: undefined; problem: string };

const TOO_MANY_ROOMS: RoomNamesResult = { problem: `Add at most ${MAX_ROOMS_PER_RANGE} rooms at a time.` };

function expandRange(text: string): RoomNamesResult {
  const [match, prefix = "", first = "", last = ""] = RANGE_PATTERN.exec(text) ?? [];
  // In "2-05" the hyphen separates a floor from a door number.
  const isCompoundName = last.startsWith("0") && last.length !== first.length;
  if (match === undefined || isCompoundName) {
    return { names: [text] };
  }
  const roomCount = Number(last) - Number(first) + 1;
  if (roomCount < 1) {
    return { problem: `Put the lower number first, like ${last}–${first}.` };
  }
  if (roomCount > MAX_ROOMS_PER_RANGE) {
    return TOO_MANY_ROOMS;
  }
  const numbers = Array.from({ length: roomCount }, (_value, index) => Number(first) + index);
  return { names: numbers.map((roomNumber) => prefix + String(roomNumber).padStart(first.length, "0")) };
}

/** Expands a room name, a range, or a comma-separated list of numbered ones. `problem` is user-facing text. */
export function expandRoomNames(text: string): RoomNamesResult {
  const listItems = text
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter((item) => item !== "");
  const isList = listItems.length > 0 && listItems.every((item) => /\d$/.test(item));
  const results = (isList ? listItems : [text.trim()]).map(expandRange);
  const names = [...new Set(results.flatMap((result) => result.names ?? []))];
  return results.find((result) => result.problem) ?? (names.length > MAX_ROOMS_PER_RANGE ? TOO_MANY_ROOMS : { names });
}
