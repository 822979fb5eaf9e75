import { computeDeviceAccess } from "@innlatch/domain";
import { groupBy } from "es-toolkit";
import type { LockSyncTarget } from "../../database/generated-schema";
import type { GrantRow } from "../grants/grant-repository";
import type { SyncKeycode, SyncLock } from "./lock-sync-input-repository";
import type { LockSyncRow } from "./lock-sync-repository";

/** The desired state of one keycode on one lock, beside its stored state. */
export interface LockSyncChange {
  keycode: SyncKeycode;
  lock: Pick<SyncLock, "deviceId" | "gatewayDeviceId" | "spaceId">;
  target: LockSyncTarget;
  previous: LockSyncRow | undefined;
}

interface LockSyncInput {
  keycodes: SyncKeycode[];
  locks: SyncLock[];
  grants: GrantRow[];
  lockSyncs: LockSyncRow[];
}

function computeTarget(keycode: SyncKeycode, lock: SyncLock, stayGrants: GrantRow[]): LockSyncTarget {
  const { keycodeIds } = computeDeviceAccess({
    stay: { status: keycode.stayStatus, roomId: keycode.roomId },
    device: { type: "lock", spaceId: lock.spaceId, spaceKind: lock.spaceKind },
    grantAllowed: stayGrants.find((grant) => grant.deviceId === lock.deviceId)?.allowed ?? null,
    activeKeycodes: keycode.isActive ? [keycode] : [],
  });
  if (!keycodeIds.includes(keycode.id)) {
    return "absent";
  }
  return lock.spaceId === keycode.roomId && keycode.isRoomOccupiedByOtherStay ? "suspended" : "present";
}

function differsFromStoredState({ keycode, target, previous }: LockSyncChange): boolean {
  if (previous === undefined) {
    return target !== "absent";
  }
  const hasWindowChanged =
    previous.validFrom.getTime() !== keycode.validFrom.getTime() ||
    previous.validTo.getTime() !== keycode.validTo.getTime();
  return target !== previous.target || (target === "present" && hasWindowChanged);
}

/** Compares the locks that each keycode belongs on with the stored targets, and returns the differences. */
export function planLockSyncChanges({ keycodes, locks, grants, lockSyncs }: LockSyncInput): LockSyncChange[] {
  const commonLocks = locks.filter((lock) => lock.spaceKind === "common");
  const locksBySpaceId = groupBy(locks, (lock) => lock.spaceId);
  const grantsByStayId = groupBy(grants, (grant) => grant.stayId);
  const lockSyncsByKeycodeId = groupBy(lockSyncs, (lockSync) => lockSync.keycodeId);

  return keycodes.flatMap((keycode) => {
    const eligibleLocks = [...(locksBySpaceId[keycode.roomId] ?? []), ...commonLocks];
    const storedRows = lockSyncsByKeycodeId[keycode.id] ?? [];
    const eligibleLockChanges = eligibleLocks.map((lock): LockSyncChange => ({
      keycode,
      lock,
      target: computeTarget(keycode, lock, grantsByStayId[keycode.stayId] ?? []),
      previous: storedRows.find((row) => row.gatewayDeviceId === lock.gatewayDeviceId),
    }));
    // These locks were deleted or moved, or the stay has left their room.
    const formerLockChanges = storedRows
      .filter((row) => !eligibleLocks.some((lock) => lock.gatewayDeviceId === row.gatewayDeviceId))
      .map((row): LockSyncChange => ({ keycode, lock: row, target: "absent", previous: row }));
    return [...formerLockChanges, ...eligibleLockChanges].filter(differsFromStoredState);
  });
}
