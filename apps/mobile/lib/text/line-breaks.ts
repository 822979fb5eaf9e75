const NO_BREAK_SPACE = "\u00a0";
const NO_BREAK_HYPHEN = "\u2011";
/** Inter has no glyph for its successor, U+2060. */
const ZERO_WIDTH_NO_BREAK_SPACE = "\ufeff";
const ZERO_WIDTH_SPACE = "\u200b";

/** The longest e-mail address that fits in a list row on a 320-point screen. */
const MAX_UNBROKEN_EMAIL_LENGTH = 24;

const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  [/\b(check)-(in|out)\b/gi, `$1${NO_BREAK_HYPHEN}$2`],
  [/\b(room|floor|mon|tue|wed|thu|fri|sat|sun|yesterday|tomorrow) (?=\d)/gi, `$1${NO_BREAK_SPACE}`],
  [/(\d) (?=Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)/g, `$1${NO_BREAK_SPACE}`],
  [/(\d) (?=(?:°C|kWh|dBm|h|min|s)\b)/g, `$1${NO_BREAK_SPACE}`],
  [/(\d–)(?=\d)/g, `$1${ZERO_WIDTH_NO_BREAK_SPACE}`],
];

function insertEmailBreaks(word: string): string {
  const isLongEmail = word.length > MAX_UNBROKEN_EMAIL_LENGTH && word.includes("@");
  return isLongEmail ? word.replace(/[.@](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`) : word;
}

/**
 * Keeps "check-in", "Room 101", "Sat 9 Jan", "8–10 January" and "21 °C" on one line, and lets a long e-mail address
 * wrap between its parts. The result is for display only.
 */
export function applyLineBreakRules(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/\S+/g, insertEmailBreaks),
  );
}
