import { DAY_MS } from "@innlatch/domain";
import { z } from "zod";
import type { Journal, JournalTable } from "../storage/journal";

const CHECKPOINT_KEY = "checkpoint";
const CHECKPOINT_INTERVAL_MS = 60_000;
/** A smaller difference between two clocks is treated as measurement error. */
const CLOCK_TOLERANCE_MS = 1_000;
const MAX_PLAUSIBLE_DOWNTIME_MS = 30 * DAY_MS;
/** setTimeout fires immediately for a longer delay, which is about 25 days. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** `systemOffsetMs` is server time minus system time. */
const checkpointSchema = z.object({ serverTimeMs: z.number(), systemOffsetMs: z.number() });
type Checkpoint = z.infer<typeof checkpointSchema>;

export interface ClockTimer {
  cancel(): void;
}

interface ScheduledCallback {
  dueAtMs: number;
  callback: () => void;
  timeout?: NodeJS.Timeout;
}

/** The server's time, advanced by the monotonic clock so that a wrong or stepped system clock does not affect it. */
export class ServerClock {
  private readonly checkpoints: JournalTable<Checkpoint>;
  private readonly scheduledCallbacks = new Set<ScheduledCallback>();
  private readonly checkpointInterval: NodeJS.Timeout;
  /** Server time at `performance.now() === 0`. */
  private serverOriginMs: number;
  private systemOriginMs = getSystemOriginMs();
  private isSynchronized = false;

  constructor(journal: Journal) {
    this.checkpoints = journal.openTable("clock", checkpointSchema);
    this.serverOriginMs = estimateServerTimeMs(this.checkpoints.rows.get(CHECKPOINT_KEY)) - performance.now();
    this.checkpointInterval = setInterval(() => {
      this.followSystemClockStep();
      this.saveCheckpoint();
    }, CHECKPOINT_INTERVAL_MS).unref();
  }

  getTimeMs(): number {
    return Math.ceil(this.serverOriginMs + performance.now());
  }

  /**
   * The server read its clock during the round trip, so its time is now within `roundTripMs` after `serverTimeMs`.
   * An estimate outside that interval moves to its end: a delayed reply must not make an expired command look valid.
   */
  synchronize(serverTimeMs: number, roundTripMs: number): void {
    const estimateMs = this.getTimeMs();
    const latestTimeMs = Math.ceil(serverTimeMs + roundTripMs);
    this.isSynchronized = true;
    if (estimateMs < serverTimeMs || estimateMs > latestTimeMs) {
      this.setTime(latestTimeMs);
    }
  }

  /** Calls `callback` asynchronously once server time reaches `dueAtMs`, also if the clock is corrected meanwhile. */
  scheduleAt(dueAtMs: number, callback: () => void): ClockTimer {
    const scheduled: ScheduledCallback = { dueAtMs, callback };
    this.scheduledCallbacks.add(scheduled);
    this.resetTimeout(scheduled);
    return {
      cancel: () => {
        clearTimeout(scheduled.timeout);
        this.scheduledCallbacks.delete(scheduled);
      },
    };
  }

  stop(): void {
    clearInterval(this.checkpointInterval);
    this.saveCheckpoint();
  }

  private setTime(serverTimeMs: number): void {
    this.serverOriginMs = serverTimeMs - performance.now();
    this.scheduledCallbacks.forEach((scheduled) => this.resetTimeout(scheduled));
    this.saveCheckpoint();
  }

  private resetTimeout(scheduled: ScheduledCallback): void {
    clearTimeout(scheduled.timeout);
    const delayMs = Math.min(MAX_TIMEOUT_MS, Math.max(0, scheduled.dueAtMs - this.getTimeMs()));
    scheduled.timeout = setTimeout(() => {
      if (this.getTimeMs() < scheduled.dueAtMs) {
        this.resetTimeout(scheduled);
        return;
      }
      this.scheduledCallbacks.delete(scheduled);
      scheduled.callback();
    }, delayMs);
  }

  /** Until the server answers, a system clock that NTP has just set is more accurate than the estimate from disk. */
  private followSystemClockStep(): void {
    const previousOriginMs = this.systemOriginMs;
    this.systemOriginMs = getSystemOriginMs();
    if (!this.isSynchronized && Math.abs(this.systemOriginMs - previousOriginMs) > CLOCK_TOLERANCE_MS) {
      this.setTime(Date.now());
    }
  }

  private saveCheckpoint(): void {
    const serverTimeMs = this.getTimeMs();
    const offsetMs = serverTimeMs - Date.now();
    const systemOffsetMs = Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
    this.checkpoints.set(CHECKPOINT_KEY, { serverTimeMs, systemOffsetMs });
  }
}

function getSystemOriginMs(): number {
  return Date.now() - performance.now();
}

/**
 * Prefers the saved offset, then the bare system clock (NTP corrected it during the downtime).
 * The result is never before the checkpoint, because a machine without a real-time clock boots in the past.
 */
function estimateServerTimeMs(checkpoint: Checkpoint | undefined): number {
  const systemTimeMs = Date.now();
  if (checkpoint === undefined) {
    return systemTimeMs;
  }
  const offsetTimeMs = systemTimeMs + checkpoint.systemOffsetMs;
  const plausibleTimeMs = [offsetTimeMs, systemTimeMs].find((timeMs) => {
    const downtimeMs = timeMs - checkpoint.serverTimeMs;
    return downtimeMs >= -CLOCK_TOLERANCE_MS && downtimeMs <= MAX_PLAUSIBLE_DOWNTIME_MS;
  });
  return Math.max(plausibleTimeMs ?? offsetTimeMs, checkpoint.serverTimeMs);
}
