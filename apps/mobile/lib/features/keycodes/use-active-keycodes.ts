import type { Keycode } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { useHotelNow } from "@/lib/time";
import { defineKeycodesQuery } from "./keycode-queries";
import { isKeycodeActive } from "./keycode-state";

/** Empty until the keycodes load. */
export function useActiveKeycodes(stayId: string): Keycode[] {
  const now = useHotelNow();
  const { data: keycodes = [] } = useApiQuery(defineKeycodesQuery(stayId));
  return keycodes.filter((keycode) => isKeycodeActive(keycode, now));
}
