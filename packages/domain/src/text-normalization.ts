/** Soft hyphens and zero-width and bidirectional marks, which contact apps and web pages add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A zero-width joiner or non-joiner has an effect only in emoji and in scripts such as Persian. */
const STRAY_JOINER_PATTERN = /(^|[\s!-~])(?:\u200c|\u200d)+/g;
/** What remains of an emoji that a length limit has cut in half. */
const LONE_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff](?![\udc00-\udfff])/g;
/** Word processors copy a manual line break as a vertical tab or a line separator. */
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const FULL_WIDTH_ASCII_PATTERN = /[\uff01-\uff5e]/g;

/** Removes the differences that a reader cannot see. Visible characters and line breaks are kept. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(STRAY_JOINER_PATTERN, "$1")
    .replace(LONE_HIGH_SURROGATE_PATTERN, "")
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(/[^\S\n]/g, " ")
    .normalize("NFC")
    .trim();
}

/** normalizeText, with each run of whitespace collapsed to one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, " ");
}

/** Converts the full-width letters, digits and punctuation of East Asian keyboards to ASCII. */
export function foldFullWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII_PATTERN, (character) => character.normalize("NFKC"));
}

/** Converts curly quotes and dashes, which phone keyboards substitute while the user types, to ASCII. */
export function foldPunctuation(text: string): string {
  return text
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, "-");
}

/** "Anne-Marie" gives "Anne Marie". A room name such as "A-1" is unchanged. */
export function splitHyphenatedWords(text: string): string {
  return text.replace(/(\p{L})\p{Pd}(?=\p{L})/gu, "$1 ");
}
