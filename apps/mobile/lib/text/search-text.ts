import { foldPunctuation, splitHyphenatedWords } from "@innlatch/domain";

/** Hyphens, apostrophes and the accents that people type as apostrophes, as in the server's search. */
const IGNORED_PUNCTUATION_PATTERN = /[-'´`]/g;

function normalizeSearchText(text: string): string {
  return foldPunctuation(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(IGNORED_PUNCTUATION_PATTERN, "")
    .toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring case, accents, apostrophes and hyphens. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(splitHyphenatedWords(search))
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Whether `text` is the whole of `name`, ignoring case, accents, apostrophes, hyphens and spaces. */
export function matchesName(text: string, name: string): boolean {
  return normalizeSearchText(text).replace(/\s/g, "") === normalizeSearchText(name).replace(/\s/g, "");
}
