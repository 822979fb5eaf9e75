import { idSchema } from "@innlatch/contracts";
import { gatewayEventSchema, type GatewayEvent } from "@innlatch/contracts/gateway";
import { z } from "zod";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { enqueueJob, type Job } from "../../jobs/job";
import { getEarliestDate } from "../../time/date-arithmetic";
import { applyCommandResult } from "../commands/command-results";
import { applyLockSyncReport } from "../lock-sync/lock-sync-reports";
import { applyAutomaticLock, applyDoorEvent } from "./door-events";

export function applyEvent(transaction: Transaction, propertyId: string, event: GatewayEvent): Promise<void> {
  // A gateway with a fast clock must not write history in the future.
  const occurredAt = getEarliestDate(new Date(event.occurredAt), new Date());
  const payload = { ...event.payload, occurredAt };
  switch (payload.type) {
    case "command_result":
      return applyCommandResult(transaction, propertyId, payload);
    case "automatic_lock":
      return applyAutomaticLock(transaction, propertyId, payload);
    case "door_event":
      return applyDoorEvent(transaction, propertyId, payload);
    case "lock_sync":
      return applyLockSyncReport(transaction, propertyId, payload);
  }
}

export const GATEWAY_EVENT_RETRY_JOB: Job<{ propertyId: string; event: GatewayEvent }> = {
  name: "retry_gateway_event",
  payloadSchema: z.object({ propertyId: idSchema, event: gatewayEventSchema }),
  // About four days. After that the job, and with it the event, stays in the queue as permanently failed.
  maxAttempts: 25,
  run: ({ database }, { propertyId, event }) =>
    runPropertyTransaction(database, propertyId, (transaction) => applyEvent(transaction, propertyId, event)),
};

/** Moves an event that failed to the job queue, except a sync state, which would overwrite a newer one. */
export async function deferEvent(transaction: Transaction, propertyId: string, event: GatewayEvent): Promise<void> {
  if (event.payload.type !== "lock_sync") {
    await enqueueJob(transaction, GATEWAY_EVENT_RETRY_JOB, { propertyId, event });
  }
}
