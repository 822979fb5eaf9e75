import type { LockSyncStatus, OperationCause, OperationError } from "@innlatch/contracts";
import type { GatewayEventPayload } from "@innlatch/contracts/gateway";
import type { Transaction } from "../../database/database";
import { publishEntityChange, publishIds } from "../../events/property-events";
import { createSystemActor } from "../auth/actor";
import { finishOperations, recordOperation, type NewOperation } from "../operations/record-operation";
import { finalizeEndedKeycodes, findLockSyncRow, updateLockSync, type LockSyncRow } from "./lock-sync-repository";

type LockSyncReport = Extract<GatewayEventPayload, { type: "lock_sync" }> & { occurredAt: Date };

/** The gateway does not know why a code is kept off a lock, so the target decides between suspended and removed. */
function getReportedStatus(row: LockSyncRow, report: LockSyncReport): LockSyncStatus {
  if (row.target === "present") {
    return report.status;
  }
  if (report.status !== "removed") {
    return "removing";
  }
  return row.target === "suspended" ? "suspended" : "removed";
}

/** How the report finishes the row's pending operation, or null when the operation stays pending. */
function getOperationOutcome(row: LockSyncRow, report: LockSyncReport): { error: OperationError | null } | null {
  switch (report.status) {
    case "pending":
    case "removing":
      return row.deviceDeletedAt === null ? null : { error: "device_deleted" };
    case "failed":
      return { error: report.error ?? "refused" };
    case "scheduled":
    case "confirmed":
      return row.target === "present" ? { error: null } : null;
    case "removed":
      // With target present, the window ended before the code reached the lock.
      return { error: row.target === "present" ? "superseded" : null };
  }
}

function isInstalledAfter(row: LockSyncRow, report: LockSyncReport): boolean {
  return report.status === "confirmed" || (row.isInstalled && report.slotIndex !== null);
}

/** The system operation for a change on the lock that no pending operation describes. */
function createUnrequestedOperation(row: LockSyncRow, report: LockSyncReport): NewOperation | null {
  const isInstalled = isInstalledAfter(row, report);
  const isNewFailure = report.status === "failed" && report.error !== row.error;
  if (isInstalled === row.isInstalled && !isNewFailure) {
    return null;
  }

  let cause: OperationCause = "schedule";
  if (row.error !== null && !isNewFailure) {
    cause = "recovery";
  } else if (report.status === "removed" && (row.target === "present" || row.validTo <= new Date())) {
    cause = "expiry";
  }
  const isAddition = isNewFailure ? row.target === "present" : isInstalled;
  const { deviceId, spaceId, stayId, keycodeId } = row;
  return {
    action: isAddition ? "keycode_add" : "keycode_remove",
    params: { cause },
    error: isNewFailure ? report.error : null,
    at: report.occurredAt,
    deviceId,
    spaceId,
    stayId,
    keycodeId,
  };
}

/** A report on an outdated version still updates the slot and the history, but not the status. */
export async function applyLockSyncReport(
  transaction: Transaction,
  propertyId: string,
  report: LockSyncReport,
): Promise<void> {
  const row = await findLockSyncRow(transaction, propertyId, report);
  if (row === undefined) {
    return;
  }
  const isCurrent = report.version === row.version;
  const outcome = isCurrent ? getOperationOutcome(row, report) : null;
  if (outcome !== null && row.pendingOperationId !== null) {
    await finishOperations(transaction, propertyId, [row.pendingOperationId], outcome.error);
  } else {
    const operation = createUnrequestedOperation(row, report);
    if (operation !== null) {
      await recordOperation(transaction, createSystemActor(propertyId), operation);
    }
  }

  const status = isCurrent ? getReportedStatus(row, report) : row.status;
  await updateLockSync(transaction, row, {
    slotIndex: report.slotIndex,
    isInstalled: isInstalledAfter(row, report),
    status,
    error: isCurrent ? report.error : row.error,
    statusChangedAt: status === row.status ? row.statusChangedAt : report.occurredAt,
    pendingOperationId: outcome === null ? row.pendingOperationId : null,
  });
  if (status === "removed") {
    const finalizedKeycodes = await finalizeEndedKeycodes(transaction, [row.keycodeId]);
    const finalizedIds = finalizedKeycodes.map((keycode) => keycode.id);
    await publishIds(transaction, propertyId, "keycode_targets_changed", finalizedIds);
  }
  await publishEntityChange(transaction, propertyId, ["keycodes"]);
}
