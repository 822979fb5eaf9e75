import type { ChangeStayBody, Stay } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { defineKeycodesQuery } from "@/lib/features/keycodes/keycode-queries";
import { isKeycodeActive } from "@/lib/features/keycodes/keycode-state";
import { useProperty } from "@/lib/session";
import { useHotelNow } from "@/lib/time";
import { getKeycodeEffect, type KeycodeEffect } from "./stay-changes";

/** One effect for each active keycode, or none while `changes` is empty. */
export function useKeycodeEffects(stay: Stay, changes: ChangeStayBody): KeycodeEffect[] {
  const now = useHotelNow();
  const { earlyWindowMinutes } = useProperty();
  const { data: keycodes = [] } = useApiQuery(defineKeycodesQuery(stay.id));
  if (Object.keys(changes).length === 0) {
    return [];
  }
  return keycodes
    .filter((keycode) => isKeycodeActive(keycode, now))
    .map((keycode) => getKeycodeEffect(keycode, { stay, changes, earlyWindowMinutes, now }));
}
