import type { DeviceGuest } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { MenuRow, RoomBadge, StatusPill } from "@/lib/ui";
import { findGuestSyncPill } from "./guest-sync-pill";

export function DeviceGuestRow({ guest }: { guest: DeviceGuest }): ReactElement {
  const { stay, keycodes, grantedByName } = guest;
  const maskedKeycodes = keycodes.map((keycode) => formatMaskedKeycode(keycode.last2)).join(", ");
  const [subtitle = "Staying in this room", ...details] = [
    ...(keycodes.length === 0 ? [] : [`${keycodes.length === 1 ? "Keycode" : "Keycodes"} ${maskedKeycodes}`]),
    ...(grantedByName === null ? [] : [`Allowed by ${grantedByName}`]),
  ];
  const syncPill = findGuestSyncPill(keycodes.map((keycode) => keycode.lockSyncStatus));

  return (
    <MenuRow
      leading={<RoomBadge name={stay.roomName} />}
      title={stay.guestName}
      subtitle={subtitle}
      details={details}
      trailing={syncPill && <StatusPill {...syncPill} />}
      onPress={() => openStay(stay.id)}
    />
  );
}
