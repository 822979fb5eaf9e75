import type { GatewayMessage, KeycodeSnapshotMessage } from "@innlatch/contracts/gateway";
import PQueue from "p-queue";
import { z } from "zod";
import type { PrivateKey } from "../connection/credentials";
import type { GatewayContext } from "../gateway-context";
import type { JournalTable } from "../storage/journal";
import type { KeycodeStore, StoredKeycode } from "./keycode-store";
import { LockReconciler } from "./lock-reconciler";
import { computeSnapshotChanges, createSnapshotAck } from "./snapshot-changes";

export const INITIAL_SNAPSHOT_TIMEOUT_MS = 15_000;

/**
 * Locks are changed only while `running`. The gateway may have been replaced while it was off, so it stays in
 * `starting` until the server sends a snapshot or proves unreachable.
 */
type SynchronizerStatus = "starting" | "running" | "revoked" | "stopped";

/** Persists snapshots and distributes them to one reconciler for each lock. */
export class KeycodeSynchronizer {
  private readonly reconcilers = new Map<string, LockReconciler>();
  private readonly snapshotQueue = new PQueue({ concurrency: 1 });
  private readonly revokedGatewayIds: JournalTable<true>;
  private readonly initialSnapshotTimeout: NodeJS.Timeout;
  private status: SynchronizerStatus;

  constructor(
    private readonly context: GatewayContext,
    private readonly store: KeycodeStore,
    private readonly privateKey: PrivateKey,
  ) {
    this.revokedGatewayIds = context.journal.openTable("revokedGatewayIds", z.literal(true));
    this.status = this.revokedGatewayIds.rows.has(context.gatewayId) ? "revoked" : "starting";
    store.keycodes.forEach((keycode) => this.setDesiredCodes(keycode));
    context.devices.addReportListener(({ gatewayDeviceId, type, online, slotCount }, previousReport) => {
      if (type === "lock" && (online !== previousReport?.online || slotCount !== previousReport.slotCount)) {
        this.reconcileLocks([gatewayDeviceId]);
      }
    });
    this.initialSnapshotTimeout = setTimeout(() => this.startWithoutServer(), INITIAL_SNAPSHOT_TIMEOUT_MS);
  }

  /** Resolves with the `keycode_ack` once the snapshot is durable. */
  applySnapshot(snapshot: KeycodeSnapshotMessage): Promise<GatewayMessage> {
    return this.snapshotQueue.add(async () => {
      const changes = await computeSnapshotChanges(snapshot, this.store.keycodes, this.privateKey, this.context.logger);
      const changedLockIds = await this.applyChanges(changes);
      if (snapshot.isComplete && this.status !== "stopped") {
        this.revokedGatewayIds.delete(this.context.gatewayId);
        this.reconcileAllLocks();
      } else {
        this.reconcileLocks(new Set([...changedLockIds, ...snapshot.keycodes.flatMap(listLockIds)]));
      }
      return createSnapshotAck(snapshot, this.store.keycodes);
    });
  }

  findKeycodeId(gatewayDeviceId: string, slotIndex: number): string | null {
    return this.getReconciler(gatewayDeviceId).slots.findKeycodeId(slotIndex);
  }

  /** Runs the schedule from disk, unless the secret has been revoked. */
  startWithoutServer(): void {
    if (this.status === "starting") {
      this.reconcileAllLocks();
    }
  }

  /** A replacement now owns the slots. No lock is changed, also after a restart, until the next complete snapshot. */
  async handleRevocation(): Promise<void> {
    await this.snapshotQueue.add(async () => {
      this.status = "revoked";
      this.revokedGatewayIds.set(this.context.gatewayId, true);
      await Promise.all([this.pauseReconcilers(), this.context.journal.flush()]);
    });
  }

  async stop(): Promise<void> {
    this.status = "stopped";
    clearTimeout(this.initialSnapshotTimeout);
    await Promise.all([this.pauseReconcilers(), this.snapshotQueue.onIdle()]);
  }

  /** Returns the locks that the changed keycodes listed before the change. */
  private async applyChanges(changes: ReadonlyMap<string, StoredKeycode | null>): Promise<string[]> {
    const previousKeycodes = [...changes.keys()].flatMap((id) => this.store.keycodes.get(id) ?? []);
    await this.store.saveChanges(changes);
    for (const previousKeycode of previousKeycodes) {
      const lockIds = listLockIds(changes.get(previousKeycode.id) ?? { locks: [] });
      for (const lockId of listLockIds(previousKeycode).filter((id) => !lockIds.includes(id))) {
        this.getReconciler(lockId).deleteDesiredCode(previousKeycode.id);
      }
    }
    for (const keycode of changes.values()) {
      if (keycode !== null) {
        this.setDesiredCodes(keycode);
      }
    }
    return previousKeycodes.flatMap(listLockIds);
  }

  private setDesiredCodes({ id, isActive, validFrom, validTo, code, locks }: StoredKeycode): void {
    for (const { gatewayDeviceId, version, shouldInstall, ...snapshotSlot } of locks) {
      // A spread would give each object its own hidden class, which slows every scan of a busy lock's codes.
      const desiredCode = {
        keycodeId: id,
        code,
        version,
        shouldInstall: isActive && shouldInstall,
        validFromMs: Date.parse(validFrom),
        validToMs: Date.parse(validTo),
      };
      this.getReconciler(gatewayDeviceId).setDesiredCode(desiredCode, snapshotSlot);
    }
  }

  private reconcileAllLocks(): void {
    this.status = "running";
    this.reconcileLocks(this.reconcilers.keys());
  }

  private reconcileLocks(gatewayDeviceIds: Iterable<string>): void {
    const reconcilers = [...gatewayDeviceIds].map((gatewayDeviceId) => this.getReconciler(gatewayDeviceId));
    if (this.status === "running") {
      reconcilers.forEach((reconciler) => reconciler.reconcileNow());
    }
  }

  private async pauseReconcilers(): Promise<void> {
    await Promise.all([...this.reconcilers.values()].map((reconciler) => reconciler.pause()));
  }

  private getReconciler(gatewayDeviceId: string): LockReconciler {
    const reconciler = this.reconcilers.get(gatewayDeviceId) ?? new LockReconciler(this.context, gatewayDeviceId);
    this.reconcilers.set(gatewayDeviceId, reconciler);
    return reconciler;
  }
}

function listLockIds(keycode: Pick<StoredKeycode, "locks">): string[] {
  return keycode.locks.map((lock) => lock.gatewayDeviceId);
}
