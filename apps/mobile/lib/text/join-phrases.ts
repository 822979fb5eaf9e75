/** "Maya Chen · 08:15". Omits empty and absent phrases. */
export function joinPhrases(phrases: readonly (string | null | undefined | false)[]): string {
  return phrases.filter(Boolean).join(" · ");
}
