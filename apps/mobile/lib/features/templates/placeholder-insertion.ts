import { formatPlaceholder, tokenizeTemplate, type Placeholder, type TemplateToken } from "@innlatch/domain";

export interface TextSelection {
  start: number;
  end: number;
}

/** Text that ends with anything but whitespace, an opening mark or a URL separator. */
const NEEDS_TRAILING_SPACE_PATTERN = /[^\s(["'“‘„«/=#-]$/;
const STARTS_WITH_WORD_PATTERN = /^[\p{L}\p{N}{]/u;

function findEnclosingToken(text: string, index: number): TemplateToken | undefined {
  return tokenizeTemplate(text).find(
    ({ kind, startIndex, endIndex }) => kind !== "text" && startIndex < index && index < endIndex,
  );
}

/** Widens `selection` so that no placeholder is split. A cursor in or right after an invalid one selects it. */
function getReplacedRange(text: string, { start, end }: TextSelection): TextSelection {
  const endIndex = findEnclosingToken(text, end)?.endIndex ?? end;
  if (start !== end) {
    return { start: findEnclosingToken(text, start)?.startIndex ?? start, end: endIndex };
  }
  const invalidToken = tokenizeTemplate(text).find((token) => token.kind === "invalid" && token.endIndex === endIndex);
  return { start: invalidToken?.startIndex ?? endIndex, end: endIndex };
}

/** Replaces `selection` with `placeholder`, and separates it from adjacent words with spaces. */
export function insertPlaceholder(
  text: string,
  selection: TextSelection,
  placeholder: Placeholder,
): { text: string; cursorIndex: number } {
  const { start, end } = getReplacedRange(text, selection);
  const prefix = text.slice(0, start).replace(NEEDS_TRAILING_SPACE_PATTERN, "$& ") + formatPlaceholder(placeholder);
  const suffix = text.slice(end).replace(STARTS_WITH_WORD_PATTERN, " $&");
  return { text: prefix + suffix, cursorIndex: prefix.length };
}
