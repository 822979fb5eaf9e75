import type { Grant, Keycode, Stay } from "@innlatch/contracts";
import { formatRoomName, hasStayEnded } from "@innlatch/domain";
import { countCalendarDays } from "@/lib/time";
import type { Notice } from "@/lib/ui";
import { hasKeycodeStarted, isKeycodeActive } from "./keycode-state";
import type { SyncContext } from "./lock-sync-text";

const ADVICE = "Give the guest a key or another room.";

/** Why an active keycode cannot reach the guest's own door. Undefined when it has, or is about to. */
export function findRoomDoorNotice({ keycode, isGatewayConnected, now }: SyncContext): Notice | undefined {
  const roomSyncs = isKeycodeActive(keycode, now)
    ? keycode.lockSyncs.filter(({ spaceKind }) => spaceKind === "room")
    : [];
  // An outage is likely to end before a code that starts on a later day is needed.
  const isNeededToday = countCalendarDays(now, keycode.validFrom) <= 0;
  for (const { spaceName, status, isDeviceOnline } of roomSyncs) {
    const problem = `This code won't open ${formatRoomName(spaceName)}`;
    if (status === "failed") {
      return { tone: "danger", message: `${problem}: the lock didn't accept it. ${ADVICE}` };
    }
    if (status === "suspended" && hasKeycodeStarted(keycode, now)) {
      return { tone: "warning", message: `${problem} until the previous guest is checked out.` };
    }
    if (isNeededToday && status === "pending" && !isGatewayConnected) {
      return { tone: "warning", message: `${problem} until the gateway is back online. Give the guest a key.` };
    }
    if (isNeededToday && (status === "pending" || status === "scheduled") && !isDeviceOnline) {
      return { tone: "warning", message: `${problem} until its lock is back online. ${ADVICE}` };
    }
  }
  return undefined;
}

/** Why a keycode that was issued for the stay's room is due on none of its locks. No lock sync reports this. */
export function findRoomAccessNotice(
  { spaceIds }: Pick<Keycode, "spaceIds">,
  { roomId, roomName, status }: Pick<Stay, "roomId" | "roomName" | "status">,
  grants: readonly Pick<Grant, "spaceId" | "spaceKind" | "deviceType" | "allowed">[],
): Notice | undefined {
  // After a room move, the grants can be refetched later than the stay.
  const areGrantsOutdated = grants.some(({ spaceId, spaceKind }) => spaceKind === "room" && spaceId !== roomId);
  if (!spaceIds.includes(roomId) || hasStayEnded(status) || areGrantsOutdated) {
    return undefined;
  }
  const problem = `This code won't open ${formatRoomName(roomName)}`;
  const lockGrants = grants.filter(({ spaceId, deviceType }) => spaceId === roomId && deviceType === "lock");
  if (lockGrants.length === 0) {
    return { tone: "warning", message: `${problem}: it has no lock. ${ADVICE}` };
  }
  // Grants apply from check-in.
  if (status === "in_house" && lockGrants.every(({ allowed }) => !allowed)) {
    return { tone: "warning", message: `${problem}: its door is switched off under Access.` };
  }
  return undefined;
}
