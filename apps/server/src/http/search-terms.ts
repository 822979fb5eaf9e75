import { splitHyphenatedWords } from "@innlatch/domain";

const MAX_SEARCH_TERM_COUNT = 6;

/** Splits a search into words. A leading "room" is dropped, because the app shows the room named "101" as "Room 101". */
export function parseSearchTerms(search = ""): string[] {
  return splitHyphenatedWords(search)
    .replace(/^room /i, "")
    .split(/[\s,]+/)
    .filter((term) => term !== "")
    .slice(0, MAX_SEARCH_TERM_COUNT);
}
