import { z } from "zod";
import type { GatewayContext } from "../gateway-context";
import type { JournalTable } from "../storage/journal";
import { syncStateSchema, type DesiredCode, type SyncState } from "./sync-state";

/** `gatewayId` makes a newly paired gateway repeat every state once. */
const reportedStateSchema = syncStateSchema.extend({
  gatewayId: z.string(),
  version: z.int(),
  slotIndex: z.int().nullable(),
});

/** Emits the `lock_sync` events of one lock, omitting a state that equals the keycode's last one, across restarts. */
export class SyncStateReporter {
  private readonly reportedStates: JournalTable<z.infer<typeof reportedStateSchema>>;

  constructor(
    private readonly context: GatewayContext,
    private readonly gatewayDeviceId: string,
  ) {
    this.reportedStates = context.journal.openTable(`reportedStates/${gatewayDeviceId}`, reportedStateSchema);
  }

  hasReportedState(keycodeId: string): boolean {
    return this.reportedStates.rows.has(keycodeId);
  }

  deleteReportedState(keycodeId: string): void {
    this.reportedStates.delete(keycodeId);
  }

  reportState({ keycodeId, version }: DesiredCode, { status, error }: SyncState, slotIndex: number | null): void {
    const { gatewayId, outbox, logger } = this.context;
    const previousState = this.reportedStates.rows.get(keycodeId);
    // Compared by field because this runs for every keycode of the lock on each pass, where isDeepStrictEqual is slow.
    const isUnchanged =
      previousState?.version === version &&
      previousState.status === status &&
      previousState.error === error &&
      previousState.slotIndex === slotIndex &&
      previousState.gatewayId === gatewayId;
    if (isUnchanged) {
      return;
    }
    const payload = { keycodeId, gatewayDeviceId: this.gatewayDeviceId, version, status, error, slotIndex };
    // The event is journaled first: a crash between the two writes repeats it instead of losing it.
    outbox.appendEvent({ type: "lock_sync", ...payload });
    this.reportedStates.set(keycodeId, { gatewayId, version, status, error, slotIndex });
    logger.info(payload, "Lock sync state changed");
  }
}
