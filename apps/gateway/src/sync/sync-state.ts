import { lockSyncErrorSchema, lockSyncStatusSchema, type LockSyncError } from "@innlatch/contracts";
import { z } from "zod";

/** The desired state of one keycode on one lock. */
export interface DesiredCode {
  keycodeId: string;
  version: number;
  shouldInstall: boolean;
  validFromMs: number;
  validToMs: number;
  code: string | null;
}

/** A slot that Innlatch owns. Unless `isConfirmed`, it is unknown whether the slot holds the code. */
export const slotRecordSchema = z.object({ slotIndex: z.int(), isConfirmed: z.boolean() });
export type SlotRecord = z.infer<typeof slotRecordSchema>;

export const syncStateSchema = z.object({
  status: lockSyncStatusSchema.exclude(["suspended"]),
  error: lockSyncErrorSchema.nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

/** Why the lock does not match the desired state. */
export type SyncFailure = Exclude<LockSyncError, "code_missing"> | "unreachable";

export function isInstallationDue(desiredCode: DesiredCode | undefined, nowMs: number): boolean {
  return desiredCode?.shouldInstall === true && desiredCode.validFromMs <= nowMs && nowMs < desiredCode.validToMs;
}

/** Neither due nor scheduled. */
export function hasCodeEnded(desiredCode: DesiredCode, nowMs: number): boolean {
  return !desiredCode.shouldInstall || nowMs >= desiredCode.validToMs;
}

/** Lists the keycodes that need a driver call, removals first. */
export function listUnsyncedKeycodeIds(
  desiredCodes: ReadonlyMap<string, DesiredCode>,
  slots: ReadonlyMap<string, SlotRecord>,
  nowMs: number,
): string[] {
  const keycodeIds = [...slots.keys()].filter((keycodeId) => !isInstallationDue(desiredCodes.get(keycodeId), nowMs));
  for (const [keycodeId, desiredCode] of desiredCodes) {
    const slot = slots.get(keycodeId);
    const isActionable = slot === undefined ? desiredCode.code !== null : !slot.isConfirmed;
    if (isActionable && isInstallationDue(desiredCode, nowMs)) {
      keycodeIds.push(keycodeId);
    }
  }
  return keycodeIds;
}

/** Returns the earliest validFrom or validTo after `afterMs`, or Infinity. */
export function findNextTransitionMs(desiredCodes: Iterable<DesiredCode>, afterMs: number): number {
  let transitionMs = Infinity;
  for (const { shouldInstall, validFromMs, validToMs } of desiredCodes) {
    if (shouldInstall && validToMs > afterMs) {
      transitionMs = Math.min(transitionMs, validFromMs > afterMs ? validFromMs : validToMs);
    }
  }
  return transitionMs;
}

/** Returns null while a write or removal is imminent or in flight, since reporting it would cost the server a commit. */
export function computeSyncState(
  desiredCode: DesiredCode,
  slot: SlotRecord | undefined,
  failure: SyncFailure | undefined,
  nowMs: number,
): SyncState | null {
  const isDue = isInstallationDue(desiredCode, nowMs);
  if (slot === undefined) {
    if (hasCodeEnded(desiredCode, nowMs)) {
      return { status: "removed", error: null };
    }
    if (desiredCode.code === null) {
      return { status: "failed", error: "code_missing" };
    }
    if (!isDue) {
      return { status: "scheduled", error: null };
    }
  } else if (isDue && slot.isConfirmed) {
    return { status: "confirmed", error: null };
  }

  if (failure === undefined) {
    return null;
  }
  if (!isDue) {
    return { status: "removing", error: null };
  }
  return failure === "unreachable" ? { status: "pending", error: null } : { status: "failed", error: failure };
}

/** The state of an ended code that may be in an unknown slot. Null while the search is in progress. */
export function computeSearchState(failure: SyncFailure | undefined): SyncState | null {
  if (failure === undefined) {
    return null;
  }
  return { status: "removing", error: failure === "slot_unknown" ? failure : null };
}
