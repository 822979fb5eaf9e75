import type { DeviceType } from "./devices";
import type { SpaceKind } from "./spaces";
import { hasStayEnded, type StayStatus } from "./stays";

export interface DeviceAccessInput {
  stay: { status: StayStatus; roomId: string };
  device: { type: DeviceType; spaceId: string; spaceKind: SpaceKind };
  /** `AccessGrant.allowed` for this stay and device, or null when there is no grant. */
  grantAllowed: boolean | null;
  activeKeycodes: readonly { id: string; spaceIds: readonly string[] }[];
}

export interface DeviceAccess {
  /** The value of the switch in the Access section. On a booked stay it is the value that applies from check-in. */
  allowed: boolean;
  /** Whether the guest page may send the device a command now. Always false for a lock. */
  isOperable: boolean;
  /** The keycodes that belong on the lock now. Always empty for other device types. */
  keycodeIds: string[];
}

/** The only access rule: the Access section, the guest page and the lock synchronization all call it. */
export function computeDeviceAccess({ stay, device, grantAllowed, activeKeycodes }: DeviceAccessInput): DeviceAccess {
  const isInStayRoom = device.spaceId === stay.roomId;
  const isInOtherRoom = device.spaceKind === "room" && !isInStayRoom;
  if (isInOtherRoom || hasStayEnded(stay.status)) {
    return { allowed: false, isOperable: false, keycodeIds: [] };
  }

  const isInHouse = stay.status === "in_house";
  if (device.type !== "lock") {
    const allowed = grantAllowed ?? isInStayRoom;
    return { allowed, isOperable: allowed && isInHouse, keycodeIds: [] };
  }

  const listingKeycodes = activeKeycodes.filter((keycode) => keycode.spaceIds.includes(device.spaceId));
  let openingKeycodes: DeviceAccessInput["activeKeycodes"] = listingKeycodes;
  if (isInHouse && grantAllowed === false) {
    openingKeycodes = [];
  } else if (isInHouse && grantAllowed === true && !isInStayRoom) {
    openingKeycodes = activeKeycodes;
  }
  return {
    allowed: grantAllowed ?? (isInStayRoom || listingKeycodes.length > 0),
    isOperable: false,
    keycodeIds: openingKeycodes.map((keycode) => keycode.id),
  };
}
