import type { GatewayEvent } from "@innlatch/contracts/gateway";
import type { Transaction } from "../../database/database";
import { getEarliestDate } from "../../time/date-arithmetic";
import { applyCommandResult } from "../commands/command-results";
import { applyLockSyncReport } from "../lock-sync/lock-sync-reports";
import { applyAutomaticLock, applyDoorEvent } from "./door-events";
import { updateGateway, type GatewayRow } from "./gateway-repository";

function applyEvent(transaction: Transaction, propertyId: string, event: GatewayEvent): Promise<void> {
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

/** Applies each event exactly once: the last sequence commits with the events, and a repeat is skipped. */
export async function applyGatewayEvents(
  transaction: Transaction,
  gateway: GatewayRow,
  events: readonly GatewayEvent[],
): Promise<void> {
  let lastEventSequence = Number(gateway.lastEventSequence);
  for (const event of events) {
    if (event.sequence > lastEventSequence) {
      await applyEvent(transaction, gateway.propertyId, event);
      lastEventSequence = event.sequence;
    }
  }
  await updateGateway(transaction, gateway.id, { lastEventSequence, lastSeenAt: new Date() });
}
