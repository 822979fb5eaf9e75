import type { EntityName } from "@innlatch/contracts";
import { chunk } from "es-toolkit";
import { sql } from "kysely";
import type { Database, Transaction } from "../database/database";

export const EVENT_CHANNEL = "innlatch_events";
/** Keeps each payload under NOTIFY's limit of 8,000 bytes. */
const MAX_IDS_PER_EVENT = 150;

type IdEventType = "operations_changed" | "commands_created" | "keycode_targets_changed" | "alerts_raised";

/** Delivered to every server process when the publishing transaction commits. */
export type PropertyEvent = { propertyId: string } & (
  { type: "entities_changed"; entities: EntityName[] } | { type: IdEventType; ids: string[] }
);

const batchesByTransaction = new WeakMap<Database, PropertyEvent[]>();

async function sendNotifications(database: Database, events: readonly PropertyEvent[]): Promise<void> {
  if (events.length > 0) {
    const payloads = events.map((event) => JSON.stringify(event));
    await sql`SELECT pg_notify(${EVENT_CHANNEL}, unnest(${payloads}::text[]))`.execute(database);
  }
}

/** Sends the events that `runStatements` publishes on `transaction` in one statement after it. */
export async function batchEvents<Result>(
  transaction: Transaction,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const events: PropertyEvent[] = [];
  batchesByTransaction.set(transaction, events);
  const result = await runStatements(transaction).finally(() => batchesByTransaction.delete(transaction));
  await sendNotifications(transaction, events);
  return result;
}

/** Merges the ids of events of one type, so that a subscriber loads them with one query. */
function addToBatch(batch: PropertyEvent[], event: PropertyEvent): void {
  const previous = batch.findLast(({ type, propertyId }) => type === event.type && propertyId === event.propertyId);
  if (previous && "ids" in previous && "ids" in event && previous.ids.length + event.ids.length <= MAX_IDS_PER_EVENT) {
    previous.ids.push(...event.ids);
  } else {
    batch.push(event);
  }
}

async function publishEvent(database: Database, event: PropertyEvent): Promise<void> {
  const batch = batchesByTransaction.get(database);
  if (batch === undefined) {
    await sendNotifications(database, [event]);
  } else {
    addToBatch(batch, event);
  }
}

/** Tells every open app of the property to refetch the queries that depend on `entities`. */
export function publishEntityChange(database: Database, propertyId: string, entities: EntityName[]): Promise<void> {
  return publishEvent(database, { type: "entities_changed", propertyId, entities });
}

/** Publishes nothing when `ids` is empty. */
export async function publishIds(
  database: Database,
  propertyId: string,
  type: IdEventType,
  ids: readonly string[],
): Promise<void> {
  for (const idBatch of chunk(ids, MAX_IDS_PER_EVENT)) {
    await publishEvent(database, { type, propertyId, ids: idBatch });
  }
}
