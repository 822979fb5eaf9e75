export const KEYCODE_LENGTH = 6;
export const MAX_ACTIVE_KEYCODES_PER_STAY = 3;

export function formatMaskedKeycode(last2: string): string {
  return `••••${last2}`;
}
