import type { DeviceGuest, LockSyncStatus } from "@innlatch/contracts";
import { formatMaskedKeycode } from "@innlatch/domain";
import type { ReactElement } from "react";
import { openStay } from "@/lib/features/stays/stay-navigation";
import { MenuRow, RoomBadge, StatusPill } from "@/lib/ui";

const SYNC_PILLS: Partial<Record<LockSyncStatus, ReactElement>> = {
  pending: <StatusPill label="Pending sync" tone="warning" />,
  removing: <StatusPill label="Removing" tone="warning" />,
  failed: <StatusPill label="Not on lock" tone="danger" />,
};

export function DeviceGuestRow({ guest }: { guest: DeviceGuest }): ReactElement {
  const { stay, keycodes, grantedByName } = guest;
  const maskedKeycodes = keycodes.map((keycode) => formatMaskedKeycode(keycode.last2)).join(", ");
  const [subtitle = "Staying in this room", ...details] = [
    ...(keycodes.length === 0 ? [] : [`${keycodes.length === 1 ? "Keycode" : "Keycodes"} ${maskedKeycodes}`]),
    ...(grantedByName === null ? [] : [`Allowed by ${grantedByName}`]),
  ];

  return (
    <MenuRow
      leading={<RoomBadge name={stay.roomName} />}
      title={stay.guestName}
      subtitle={subtitle}
      details={details}
      trailing={keycodes.map((keycode) => SYNC_PILLS[keycode.lockSyncStatus]).find((pill) => pill !== undefined)}
      onPress={() => openStay(stay.id)}
    />
  );
}
