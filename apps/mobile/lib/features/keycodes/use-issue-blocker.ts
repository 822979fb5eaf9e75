import type { KeycodeOptions } from "@innlatch/contracts";
import { hasStayEnded, MAX_ACTIVE_KEYCODES_PER_STAY } from "@innlatch/domain";
import { router } from "expo-router";
import { openChangeStay } from "@/lib/features/stays/stay-navigation";
import { isPastCheckOut } from "@/lib/features/stays/stay-state";
import { useIsAdmin, useProperty } from "@/lib/session";
import { formatDateTime, useHotelNow } from "@/lib/time";
import type { ButtonAction, IconName } from "@/lib/ui";

interface IssueBlocker {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Why the stay can have no new keycode, and the way forward. Null when it can have one. */
export function useIssueBlocker({ stay, activeKeycodeCount }: KeycodeOptions): IssueBlocker | null {
  const { gatewayId } = useProperty();
  const isAdmin = useIsAdmin();
  const now = useHotelNow();

  if (hasStayEnded(stay.status)) {
    return {
      icon: "exit-outline",
      title: "This stay has ended",
      message: "Only booked and in-house stays can have a keycode.",
    };
  }
  if (gatewayId === null) {
    return {
      icon: "git-network-outline",
      title: "No gateway yet",
      message: `${isAdmin ? "Pair" : "Ask an admin to pair"} one first: keycodes reach the locks through the hotel's gateway.`,
      action: isAdmin ? { label: "Pair gateway", onPress: () => router.replace("/gateway") } : undefined,
    };
  }
  if (isPastCheckOut(stay, now)) {
    return {
      icon: "time-outline",
      title: "Check-out time has passed",
      message: `A keycode can't last beyond check-out, which was ${formatDateTime(stay.checkOutAt)}.`,
      action: { label: "Extend stay", icon: "calendar-outline", isWrite: true, onPress: () => openChangeStay(stay.id) },
    };
  }
  if (activeKeycodeCount >= MAX_ACTIVE_KEYCODES_PER_STAY) {
    return {
      icon: "key-outline",
      title: "Keycode limit reached",
      message: `This stay already has ${MAX_ACTIVE_KEYCODES_PER_STAY} active keycodes. Revoke or resend one of them.`,
      action: { label: "See keycodes", onPress: () => router.dismissTo(`/stays/${stay.id}`) },
    };
  }
  return null;
}
