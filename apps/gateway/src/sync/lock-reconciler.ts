import type { SnapshotLock } from "@innlatch/contracts/gateway";
import PQueue from "p-queue";
import { describeDriverFailure } from "../devices/driver-failure";
import type { LockSlotDriver } from "../drivers/device-driver";
import type { GatewayContext } from "../gateway-context";
import { computeBackoffDelayMs, type BackoffPolicy } from "../time/backoff";
import type { ClockTimer } from "../time/server-clock";
import { LockSlots } from "./lock-slots";
import {
  computeSearchState,
  computeSyncState,
  findNextTransitionMs,
  hasCodeEnded,
  isInstallationDue,
  listUnsyncedKeycodeIds,
  type DesiredCode,
  type SyncFailure,
} from "./sync-state";
import { SyncStateReporter } from "./sync-state-reporter";
import { UnlocatedCodes } from "./unlocated-codes";

export const SYNC_RETRY_BACKOFF: BackoffPolicy = { initialDelayMs: 2_000, maxDelayMs: 120_000 };

interface OnlineLock {
  driver: LockSlotDriver;
  slotCount: number | null;
}

/** The serial loop that makes one lock's slots match the desired codes and the clock. It starts paused. */
export class LockReconciler {
  readonly slots: LockSlots;
  private readonly desiredCodes = new Map<string, DesiredCode>();
  private readonly unlocatedCodes: UnlocatedCodes;
  private readonly stateReporter: SyncStateReporter;
  private readonly passQueue = new PQueue({ concurrency: 1 });
  /** The failures of the current or last pass, by keycode id. */
  private readonly failures = new Map<string, SyncFailure>();
  private hasPassTimedOut = false;
  private failedPassCount = 0;
  private nextPassTimer: ClockTimer | undefined;
  private isPaused = true;

  constructor(
    private readonly context: GatewayContext,
    private readonly gatewayDeviceId: string,
  ) {
    this.slots = new LockSlots(context.journal, gatewayDeviceId);
    this.unlocatedCodes = new UnlocatedCodes(context.journal, gatewayDeviceId, this.slots);
    this.stateReporter = new SyncStateReporter(context, gatewayDeviceId);
  }

  setDesiredCode(
    desiredCode: DesiredCode,
    { slotIndex, unlocatedCodeSuffix }: Pick<SnapshotLock, "slotIndex" | "unlocatedCodeSuffix">,
  ): void {
    const { keycodeId } = desiredCode;
    this.desiredCodes.set(keycodeId, desiredCode);
    this.failures.delete(keycodeId);
    // Once this gateway has reported on a keycode, the server's slot index is only a possibly stale copy of its own.
    if (this.stateReporter.hasReportedState(keycodeId)) {
      return;
    }
    if (slotIndex !== null) {
      this.slots.adoptSlot(keycodeId, slotIndex);
    } else if (unlocatedCodeSuffix) {
      this.unlocatedCodes.suffixes.set(keycodeId, unlocatedCodeSuffix);
    }
  }

  /** The keycode's slot is still cleared, but without `lock_sync` events. */
  deleteDesiredCode(keycodeId: string): void {
    this.desiredCodes.delete(keycodeId);
    this.unlocatedCodes.suffixes.delete(keycodeId);
    this.stateReporter.deleteReportedState(keycodeId);
  }

  /** Resumes the loop, resets its backoff and starts a pass. */
  reconcileNow(): void {
    this.isPaused = false;
    this.failedPassCount = 0;
    // Deferred, so that a burst of reports is evaluated in its final state and the driver is not re-entered.
    queueMicrotask(() => this.enqueuePass());
  }

  /** Resolves when the driver call in flight, if any, has settled. */
  async pause(): Promise<void> {
    this.isPaused = true;
    this.nextPassTimer?.cancel();
    await this.passQueue.onIdle();
  }

  private enqueuePass(): void {
    if (this.isPaused) {
      return;
    }
    if (this.passQueue.pending > 0) {
      // States that need no driver call must not wait for a slow lock.
      this.reportStates();
    }
    if (this.passQueue.size === 0) {
      const { context, gatewayDeviceId } = this;
      this.passQueue
        .add(() => this.runPass())
        .catch((error: unknown) => context.logger.error({ err: error, gatewayDeviceId }, "Reconcile pass failed"));
    }
  }

  private async runPass(): Promise<void> {
    const startedAtMs = this.context.clock.getTimeMs();
    this.nextPassTimer?.cancel();
    this.failures.clear();
    this.hasPassTimedOut = false;
    try {
      this.reportStates();
      for (let step = this.findNextStep(); step !== null; step = this.findNextStep()) {
        await this.runStep(step.lock, step.keycodeId);
        this.reportStates([step.keycodeId]);
      }
      if (this.findOnlineLock() === null) {
        this.reportStates();
      }
    } finally {
      this.scheduleNextPass(startedAtMs);
    }
  }

  /** Evaluated again after each step, so a revocation overtakes the remaining installations. */
  private findNextStep(): { lock: OnlineLock; keycodeId: string } | null {
    const lock = this.findOnlineLock();
    if (lock === null || this.isPaused) {
      return null;
    }
    const keycodeIds = listUnsyncedKeycodeIds(this.desiredCodes, this.slots.records, this.context.clock.getTimeMs());
    const searchedIds = [...this.unlocatedCodes.suffixes.rows.keys()].filter((id) => this.needsSearch(id));
    const keycodeId = [...keycodeIds, ...searchedIds].find((id) => !this.failures.has(id));
    return keycodeId === undefined ? null : { lock, keycodeId };
  }

  private async runStep(lock: OnlineLock, keycodeId: string): Promise<void> {
    const slot = this.slots.records.get(keycodeId);
    const code = this.desiredCodes.get(keycodeId)?.code ?? null;
    try {
      if (slot !== undefined && !this.isDue(keycodeId)) {
        await this.slots.clearCode(lock.driver, keycodeId, slot.slotIndex);
      } else if (this.needsSearch(keycodeId)) {
        await this.searchCode(lock, keycodeId);
      } else if (code !== null) {
        await this.installCode(lock, keycodeId, code);
      } else if (slot !== undefined) {
        await this.slots.verifyCode(lock.driver, keycodeId, slot.slotIndex);
      }
    } catch (exception) {
      const failure = describeDriverFailure(exception);
      this.context.logger.warn({ gatewayDeviceId: this.gatewayDeviceId, keycodeId, ...failure }, "Slot update failed");
      // A refusal concerns one code. Any other failure would repeat for every code, so it ends the pass.
      this.hasPassTimedOut = failure.error !== "refused";
      this.failures.set(keycodeId, this.hasPassTimedOut ? "unreachable" : "refused");
    }
  }

  private async installCode({ driver, slotCount }: OnlineLock, keycodeId: string, code: string): Promise<void> {
    const slotIndex =
      this.slots.records.get(keycodeId)?.slotIndex ?? (await this.slots.findFreeSlotIndex(driver, slotCount ?? 0));
    if (slotIndex === null) {
      this.failures.set(keycodeId, slotCount === null ? "unreachable" : "no_free_slot");
    } else if (this.isDue(keycodeId) && !this.isPaused) {
      await this.slots.writeCode(driver, keycodeId, slotIndex, code);
    }
  }

  private async searchCode({ driver, slotCount }: OnlineLock, keycodeId: string): Promise<void> {
    if (slotCount === null) {
      this.failures.set(keycodeId, "unreachable");
      return;
    }
    const slotIndex = await this.unlocatedCodes.searchNextSlot(driver, slotCount, keycodeId);
    if (slotIndex !== null) {
      const { context, gatewayDeviceId } = this;
      context.logger.warn(
        { gatewayDeviceId, keycodeId, slotIndex },
        "Slot may hold an ended code; delete it at the lock",
      );
      this.failures.set(keycodeId, "slot_unknown");
    }
  }

  private scheduleNextPass(passStartedAtMs: number): void {
    const { clock } = this.context;
    // A clock correction during the pass can move the time back before a transition.
    let dueAtMs = findNextTransitionMs(this.desiredCodes.values(), Math.min(passStartedAtMs, clock.getTimeMs()));
    this.failedPassCount = this.failures.size > 0 || this.hasPassTimedOut ? this.failedPassCount + 1 : 0;
    if (this.failedPassCount > 0) {
      dueAtMs = Math.min(dueAtMs, clock.getTimeMs() + computeBackoffDelayMs(SYNC_RETRY_BACKOFF, this.failedPassCount));
    }
    if (dueAtMs !== Infinity && !this.isPaused) {
      this.nextPassTimer = clock.scheduleAt(dueAtMs, () => this.enqueuePass());
    }
  }

  private reportStates(keycodeIds: Iterable<string> = this.desiredCodes.keys()): void {
    const nowMs = this.context.clock.getTimeMs();
    const lockFailure = this.findOnlineLock() === null ? "unreachable" : undefined;
    for (const keycodeId of keycodeIds) {
      const desiredCode = this.desiredCodes.get(keycodeId);
      if (desiredCode === undefined) {
        continue;
      }
      const slot = this.slots.records.get(keycodeId);
      const failure = this.failures.get(keycodeId) ?? lockFailure;
      const state = this.needsSearch(keycodeId)
        ? computeSearchState(failure)
        : computeSyncState(desiredCode, slot, failure, nowMs);
      if (state) {
        this.stateReporter.reportState(desiredCode, state, slot?.slotIndex ?? null);
      }
    }
  }

  private findOnlineLock(): OnlineLock | null {
    const device = this.context.devices.findDevice(this.gatewayDeviceId);
    if (this.hasPassTimedOut || device?.report.type !== "lock" || !device.report.online) {
      return null;
    }
    return device.driver.lockSlots && { driver: device.driver.lockSlots, slotCount: device.report.slotCount };
  }

  private needsSearch(keycodeId: string): boolean {
    const desiredCode = this.desiredCodes.get(keycodeId);
    const isUnlocated = this.unlocatedCodes.suffixes.rows.has(keycodeId);
    return isUnlocated && desiredCode !== undefined && hasCodeEnded(desiredCode, this.context.clock.getTimeMs());
  }

  private isDue(keycodeId: string): boolean {
    return isInstallationDue(this.desiredCodes.get(keycodeId), this.context.clock.getTimeMs());
  }
}
