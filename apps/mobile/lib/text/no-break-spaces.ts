const NO_BREAK_SPACE = "\u00a0";

/** Each pattern captures the text before a space at which a line must not break. */
const PHRASE_PATTERNS = [
  /\b(room|floor|mon|tue|wed|thu|fri|sat|sun|yesterday|tomorrow) (?=\d)/gi,
  /(\d) (?=Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)/g,
  /(\d) (?=(?:°C|kWh|dBm|h|min|s)\b)/g,
];

/** Keeps phrases such as "Room 101", "Sat 9 Jan" and "21 °C" on one line. The result is for display only. */
export function insertNoBreakSpaces(text: string): string {
  return PHRASE_PATTERNS.reduce((result, pattern) => result.replace(pattern, `$1${NO_BREAK_SPACE}`), text);
}
