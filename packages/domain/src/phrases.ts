/** Makes a phrase that is worded for the middle of a sentence fit the start of one. */
export function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}
