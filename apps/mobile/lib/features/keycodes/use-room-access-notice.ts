import type { Keycode } from "@innlatch/contracts";
import { useApiQuery } from "@/lib/api";
import { defineGrantsQuery } from "@/lib/features/access/access-queries";
import { useStay } from "@/lib/features/stays/stay-queries";
import { useHotelNow } from "@/lib/time";
import type { Notice } from "@/lib/ui";
import { isKeycodeActive } from "./keycode-state";
import { findRoomAccessNotice } from "./room-door-notice";

export function useRoomAccessNotice(keycode: Keycode): Notice | undefined {
  const now = useHotelNow();
  const { data: stay } = useStay(keycode.stayId);
  const { data: grants } = useApiQuery(defineGrantsQuery(keycode.stayId));
  return stay && grants && isKeycodeActive(keycode, now) ? findRoomAccessNotice(keycode, stay, grants) : undefined;
}
