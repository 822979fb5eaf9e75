import type { LockSyncStatus, OperationAction, OperationCause } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { publishEntityChange, publishIds } from "../../events/property-events";
import type { Actor } from "../auth/actor";
import { listGrantRows } from "../grants/grant-repository";
import { finishOperations, recordOperations, type NewOperation } from "../operations/record-operation";
import { listSyncKeycodes, listSyncLocks, type SyncKeycode } from "./lock-sync-input-repository";
import { planLockSyncChanges, type LockSyncChange } from "./lock-sync-plan";
import { finalizeEndedKeycodes, listLockSyncRows, upsertLockSyncs } from "./lock-sync-repository";

/** The status until the gateway reports on the change. */
function getInitialStatus({ target, previous }: LockSyncChange): LockSyncStatus {
  if (target === "present") {
    return "pending";
  }
  const mayHoldCode = previous !== undefined && previous.status !== "removed" && previous.status !== "suspended";
  if (mayHoldCode) {
    return "removing";
  }
  return target === "suspended" ? "suspended" : "removed";
}

function getAction({ target, previous }: LockSyncChange): OperationAction {
  switch (target) {
    case "present":
      return previous?.target === "present" ? "keycode_update" : "keycode_add";
    case "suspended":
      return "keycode_suspend";
    case "absent":
      return "keycode_remove";
  }
}

function toOperation(change: LockSyncChange, cause: OperationCause): NewOperation {
  const { keycode, lock } = change;
  const status = getInitialStatus(change);
  return {
    action: getAction(change),
    params: { cause, startsAt: keycode.validFrom.toISOString(), endsAt: keycode.validTo.toISOString() },
    deviceId: lock.deviceId,
    spaceId: lock.spaceId,
    stayId: keycode.stayId,
    keycodeId: keycode.id,
    isPending: status === "pending" || status === "removing",
  };
}

function hasExpired(keycode: SyncKeycode): boolean {
  return !keycode.isActive && keycode.revocationRequestedAt === null;
}

async function applyChanges(
  transaction: Transaction,
  actor: Actor,
  changes: LockSyncChange[],
  cause: OperationCause,
): Promise<void> {
  const supersededOperationIds = changes.flatMap((change) => change.previous?.pendingOperationId ?? []);
  await finishOperations(transaction, actor.propertyId, supersededOperationIds, "superseded");

  // The removal of an expired keycode is recorded when the gateway reports it, with the gateway's time.
  const recordedChanges = changes.filter((change) => !hasExpired(change.keycode));
  const operations = recordedChanges.map((change) => toOperation(change, cause));
  const operationIds = await recordOperations(transaction, actor, operations);
  const pendingOperationIds = new Map(
    recordedChanges.map((change, index) => [change, operations[index]?.isPending ? operationIds[index] : null]),
  );

  const rows = changes.map((change) => {
    const { keycode, lock, target, previous } = change;
    const status = getInitialStatus(change);
    return {
      keycodeId: keycode.id,
      gatewayDeviceId: lock.gatewayDeviceId,
      deviceId: lock.deviceId,
      target,
      validFrom: keycode.validFrom,
      validTo: keycode.validTo,
      version: (previous?.version ?? 0) + 1,
      status,
      statusChangedAt: previous?.status === status ? previous.statusChangedAt : new Date(),
      pendingOperationId: pendingOperationIds.get(change) ?? null,
    };
  });
  await upsertLockSyncs(transaction, rows);
}

async function syncKeycodes(
  transaction: Transaction,
  actor: Actor,
  roomIds: readonly string[] | null,
  cause: OperationCause,
): Promise<void> {
  const { propertyId } = actor;
  const keycodes = await listSyncKeycodes(transaction, propertyId, roomIds);
  if (keycodes.length === 0) {
    return;
  }
  const keycodeIds = keycodes.map((keycode) => keycode.id);
  const keycodeRoomIds = keycodes.map((keycode) => keycode.roomId);
  const stayIds = keycodes.map((keycode) => keycode.stayId);
  const changes = planLockSyncChanges({
    keycodes,
    locks: await listSyncLocks(transaction, propertyId, keycodeRoomIds),
    grants: await listGrantRows(transaction, stayIds),
    lockSyncs: await listLockSyncRows(transaction, propertyId, keycodeIds),
  });
  await applyChanges(transaction, actor, changes, cause);

  const endedKeycodeIds = keycodes.filter((keycode) => !keycode.isActive).map((keycode) => keycode.id);
  if (endedKeycodeIds.length > 0) {
    await finalizeEndedKeycodes(transaction, endedKeycodeIds);
  }
  const changedKeycodeIds = new Set([...changes.map((change) => change.keycode.id), ...endedKeycodeIds]);
  if (changedKeycodeIds.size > 0) {
    await publishIds(transaction, propertyId, "keycode_targets_changed", [...changedKeycodeIds]);
    await publishEntityChange(transaction, propertyId, ["keycodes"]);
  }
}

/**
 * Recomputes which locks hold the keycodes of every stay in `roomIds`, records an Operation for each difference and
 * notifies the gateway. Call it after any change to those stays or to their keycodes or grants.
 */
export function syncRoomKeycodes(
  transaction: Transaction,
  actor: Actor,
  roomIds: readonly string[],
  cause: OperationCause,
): Promise<void> {
  return syncKeycodes(transaction, actor, roomIds, cause);
}

/** syncRoomKeycodes for every room. Call it after adding, moving or deleting a lock. */
export function syncPropertyKeycodes(transaction: Transaction, actor: Actor, cause: OperationCause): Promise<void> {
  return syncKeycodes(transaction, actor, null, cause);
}
