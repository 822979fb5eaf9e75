import type { Keycode } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { defineKeycodesQuery } from "@/lib/features/keycodes/keycode-queries";
import { isKeycodeActive } from "@/lib/features/keycodes/keycode-state";
import { useHotelNow } from "@/lib/time";

/** Empty until the keycodes load. */
export function useActiveKeycodes(stayId: string): Keycode[] {
  const now = useHotelNow();
  const { data: keycodes = [] } = useApiQuery(defineKeycodesQuery(stayId));
  return keycodes.filter((keycode) => isKeycodeActive(keycode, now));
}
