import { formatPlaceholder, PLACEHOLDERS, type Placeholder } from "./templates";

export interface TemplateToken {
  /** `invalid` is text that was meant as a placeholder but would reach the guest unexpanded. */
  kind: "text" | "placeholder" | "invalid";
  text: string;
  startIndex: number;
  endIndex: number;
}

const LOOSE_NAMES = PLACEHOLDERS.map((name) => name.replace("_", "[ _-]?")).join("|");
const UNDERSCORED_NAMES = PLACEHOLDERS.filter((name) => name.includes("_")).join("|");

const PLACEHOLDER_LIKE_PATTERNS = [
  // {room}, {roomnumber}, {{room}}, ${room}, and full-width braces.
  /\$?[{｛]+[^{}｛｝\n]{0,40}[}｝]+/.source,
  // {room and {room]
  /[{｛]+\w{0,40}[\])]?/.source,
  // room} and (room}
  /[[(]?\w{0,40}[}｝]+/.source,
  // [room], <guest name> and %code%
  `[[<%]{1,2} ?(?:${LOOSE_NAMES}) ?[\\]>%]{1,2}`,
  // guest_name, except as the name of a URL parameter.
  `\\b(?:${UNDERSCORED_NAMES})\\b(?!=)`,
];
const TOKEN_SEPARATOR_PATTERN = new RegExp(`(${PLACEHOLDER_LIKE_PATTERNS.join("|")})`, "i");

/** The first match wins, so "room code" suggests `code` and "hotel name" suggests `property`. */
const SUGGESTION_PATTERNS: readonly [Placeholder, RegExp][] = [
  ["code", /code|^pin$|^key$/],
  ["room", /room/],
  ["property", /property|hotel/],
  ["guest_name", /guest|name/],
  ["valid_from", /from|start|checkin|arriv/],
  ["valid_to", /validto|^to$|until|^end|expir|checkout|depart/],
  ["reason", /reason/],
];

function getPlaceholderKind(text: string): TemplateToken["kind"] {
  return PLACEHOLDERS.some((placeholder) => formatPlaceholder(placeholder) === text) ? "placeholder" : "invalid";
}

/** Splits `template` into consecutive, non-empty tokens. */
export function tokenizeTemplate(template: string): TemplateToken[] {
  let endIndex = 0;
  return template
    .split(TOKEN_SEPARATOR_PATTERN)
    .map((text, index): TemplateToken => {
      const startIndex = endIndex;
      endIndex += text.length;
      // split puts the captured separators at the odd indexes.
      return { kind: index % 2 === 0 ? "text" : getPlaceholderKind(text), text, startIndex, endIndex };
    })
    .filter((token) => token.text !== "");
}

export function findInvalidToken(template: string): TemplateToken | undefined {
  return tokenizeTemplate(template).find((token) => token.kind === "invalid");
}

/** The placeholder that an invalid token most likely stands for. */
export function suggestPlaceholder(token: TemplateToken): Placeholder | undefined {
  const letters = token.text.toLowerCase().replace(/[^a-z]/g, "");
  return SUGGESTION_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
}
