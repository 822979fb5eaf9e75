import { COMMAND_TIMEOUT_MS } from "@innlatch/domain";
import { z } from "zod";
import type { GatewayContext } from "../gateway-context";
import type { JournalTable } from "../storage/journal";
import type { ClockTimer } from "../time/server-clock";
import { executeDeviceCommand } from "./execute-device-command";

const relockSchema = z.object({
  dueAtMs: z.number(),
  cause: z.enum(["relock", "late_unlock"]),
  /** Skipped if the lock reports that it is locked. Set when the unlock is unconfirmed or an attempt has failed. */
  isConditional: z.boolean(),
});
type Relock = z.infer<typeof relockSchema>;

/** Persists and runs at most one automatic lock command for each lock. A failed one is retried when the lock returns. */
export class RelockScheduler {
  private readonly relocks: JournalTable<Relock>;
  private readonly timers = new Map<string, ClockTimer>();
  private readonly runningAttempts = new Map<Relock, Promise<void>>();
  private isStopped = false;

  constructor(private readonly context: GatewayContext) {
    this.relocks = context.journal.openTable("relocks", relockSchema);
    // After a restart, a stored relock's timer starts with the first report of its lock.
    context.devices.addReportListener(({ gatewayDeviceId, online, state }, previousReport) => {
      if (online !== previousReport?.online || (state.isLocked === true && previousReport.state.isLocked !== true)) {
        this.resetTimer(gatewayDeviceId);
      }
    });
  }

  findRelock(gatewayDeviceId: string): Relock | undefined {
    return this.relocks.rows.get(gatewayDeviceId);
  }

  scheduleRelock(gatewayDeviceId: string, relock: Relock): void {
    this.relocks.set(gatewayDeviceId, relock);
    this.resetTimer(gatewayDeviceId);
  }

  cancelRelock(gatewayDeviceId: string): void {
    this.relocks.delete(gatewayDeviceId);
    this.resetTimer(gatewayDeviceId);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.timers.forEach((timer) => timer.cancel());
    await Promise.all(this.runningAttempts.values());
  }

  private resetTimer(gatewayDeviceId: string): void {
    this.timers.get(gatewayDeviceId)?.cancel();
    const relock = this.findRelock(gatewayDeviceId);
    if (relock !== undefined && !this.isStopped) {
      const timer = this.context.clock.scheduleAt(relock.dueAtMs, () => this.startAttempt(gatewayDeviceId, relock));
      this.timers.set(gatewayDeviceId, timer);
    }
  }

  private startAttempt(gatewayDeviceId: string, relock: Relock): void {
    // The device report that an attempt causes resets the timer, which must not start a second attempt.
    if (this.runningAttempts.has(relock) || this.findRelock(gatewayDeviceId) !== relock) {
      return;
    }
    const attempt = this.attemptRelock(gatewayDeviceId, relock)
      .catch((error: unknown) => this.context.logger.error({ err: error, gatewayDeviceId }, "Relock failed"))
      .finally(() => this.runningAttempts.delete(relock));
    this.runningAttempts.set(relock, attempt);
  }

  private async attemptRelock(gatewayDeviceId: string, relock: Relock): Promise<void> {
    const { clock, devices, outbox, logger } = this.context;
    if (relock.isConditional) {
      const report = devices.findDevice(gatewayDeviceId)?.report;
      if (!report?.online) {
        return;
      }
      if (report.state.isLocked === true) {
        this.relocks.delete(gatewayDeviceId);
        return;
      }
    }

    const expiresAtMs = clock.getTimeMs() + COMMAND_TIMEOUT_MS;
    const error = await executeDeviceCommand(this.context, {
      gatewayDeviceId,
      command: { action: "lock" },
      expiresAtMs,
    });
    outbox.appendEvent({ type: "automatic_lock", gatewayDeviceId, cause: relock.cause, error });
    logger.info({ gatewayDeviceId, cause: relock.cause, error }, "Automatic lock finished");

    // A command that finished during the attempt has replaced or cancelled the relock.
    if (this.findRelock(gatewayDeviceId) !== relock) {
      return;
    }
    if (error === null) {
      this.relocks.delete(gatewayDeviceId);
    } else {
      this.relocks.set(gatewayDeviceId, { ...relock, isConditional: true });
    }
  }
}
