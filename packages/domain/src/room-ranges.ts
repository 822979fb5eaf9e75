import { getSpaceNameKey } from "./spaces";
import { foldFullWidth, normalizeLine } from "./text-normalization";

const MAX_ROOMS_PER_RANGE = 200;

/** "101-120", "A1 to A10" or "Cabin 1–8". */
const RANGE_PATTERN = /^(\D*)(\d{1,6})\s*(?:[-~\u2010-\u2015\u2212\u301c]|to)\s*(?:\1)?(\d{1,6})$/i;
/** "101 102 103", which is how a spreadsheet column is pasted into one line. */
const SPACED_NUMBERS_PATTERN = /^\d{2,}( \d{2,})+$/;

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

/** Returns `text` as the only item unless every item ends with a number. */
function splitRoomList(text: string): string[] {
  const items = text
    .split(SPACED_NUMBERS_PATTERN.test(text) ? " " : /[,;\u3001]/)
    .map((item) => item.trim())
    .filter((item) => item !== "");
  return items.length > 0 && items.every((item) => /\d$/.test(item)) ? items : [text];
}

/** Expands a room name, a range, or a list of numbered ones. `problem` is user-facing text. */
export function expandRoomNames(text: string): RoomNamesResult {
  const results = splitRoomList(foldFullWidth(normalizeLine(text))).map(expandRange);
  const allNames = results.flatMap((result) => result.names ?? []);
  const keys = allNames.map(getSpaceNameKey);
  const names = allNames.filter((name, index) => keys.indexOf(getSpaceNameKey(name)) === index);
  return results.find((result) => result.problem) ?? (names.length > MAX_ROOMS_PER_RANGE ? TOO_MANY_ROOMS : { names });
}
