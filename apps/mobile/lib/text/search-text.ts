/** Phone keyboards replace straight apostrophes with curly ones. */
const APOSTROPHE_PATTERN = /['‘’]/g;

function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(APOSTROPHE_PATTERN, "")
    .toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring case, accents and apostrophes. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Whether `text` is the whole of `name`, ignoring case, accents, apostrophes and spaces. */
export function matchesName(text: string, name: string): boolean {
  return normalizeSearchText(text).replace(/\s/g, "") === normalizeSearchText(name).replace(/\s/g, "");
}
