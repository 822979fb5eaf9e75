/** "Gym", "Gym and Pool" or "Gym, Pool and Sauna". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(" and ")].join(", ");
}
