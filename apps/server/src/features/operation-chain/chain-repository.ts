import { sql, type SqlBool } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { ChainEntry, ChainHead, ChainLink } from "./chain-signature";

export const CHAIN_BATCH_SIZE = 1000;

/** The signed text of the operation `operation_id`, or null when it is gone. No session setting affects it. */
const OPERATION_CONTENT = sql<string | null>`(
  SELECT ROW(
    property_id, actor_type, actor_id, action, params, device_id, space_id, stay_id, keycode_id, result, error,
    round(extract(epoch FROM at), 3), round(extract(epoch FROM finished_at), 3),
    round(extract(epoch FROM expires_at), 3), idempotency_key_hash
  )::text
  FROM operations WHERE id = operation_id
)`.as("content");

export type StoredChainEntry = ChainEntry & { content: string | null };

/** Serializes access to the chain's end. It is separate from the property lock, so signing never delays a request. */
export async function lockChain(transaction: Transaction, propertyId: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('operation_chain'), hashtext(${propertyId}))`.execute(transaction);
}

export function findChainHead(transaction: Transaction, propertyId: string): Promise<ChainHead | undefined> {
  return transaction.selectFrom("chainHeads").selectAll().where("propertyId", "=", propertyId).executeTakeFirst();
}

export function findNewestChainEntry(transaction: Transaction, propertyId: string): Promise<ChainLink | undefined> {
  return transaction
    .selectFrom("chainEntries")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
}

export async function listPropertyIdsWithUnsignedOperations(database: Database): Promise<string[]> {
  const rows = await database.selectFrom("unsignedOperations").select("propertyId").distinct().execute();
  return rows.map((row) => row.propertyId);
}

export function listUnsignedOperations(
  transaction: Transaction,
  propertyId: string,
): Promise<{ operationId: string; content: string | null }[]> {
  return transaction
    .selectFrom("unsignedOperations")
    .select(["operationId", OPERATION_CONTENT])
    .where("propertyId", "=", propertyId)
    .orderBy("operationId")
    .limit(CHAIN_BATCH_SIZE)
    .execute();
}

/** Stores `entries`, which are in id order, and `head`, and removes their operations from the signing queue. */
export async function appendChainEntries(
  transaction: Transaction,
  propertyId: string,
  entries: readonly ChainEntry[],
  head: ChainHead,
): Promise<void> {
  const operationIds = entries.map((entry) => entry.operationId);
  await sql`
    INSERT INTO chain_entries (property_id, sequence, operation_id, previous_operation_id, signature)
    SELECT ${propertyId}, * FROM unnest(
      ${entries.map((entry) => entry.sequence)}::integer[],
      ${operationIds}::bigint[],
      ${entries.map((entry) => entry.previousOperationId)}::bigint[],
      ${entries.map((entry) => entry.signature)}::bytea[]
    )
  `.execute(transaction);
  await transaction
    .insertInto("chainHeads")
    .values({ propertyId, ...head })
    .onConflict((conflict) => conflict.column("propertyId").doUpdateSet(head))
    .execute();
  await transaction
    .deleteFrom("unsignedOperations")
    .where("propertyId", "=", propertyId)
    // The queue's statistics usually describe an empty table. Without a range, each batch would scan a whole backlog.
    .where(sql<SqlBool>`operation_id BETWEEN ${operationIds[0]} AND ${operationIds.at(-1)}`)
    .where(isAnyOf("operationId", operationIds))
    .execute();
}

/** Queues finished operations that were written with the triggers off. Reads the property's whole history. */
export async function enqueueMissedOperations(database: Database, propertyId: string): Promise<number> {
  // Unlike NOT EXISTS, EXCEPT cannot be planned as a nested loop when the statistics are out of date.
  const { numAffectedRows } = await sql`
    INSERT INTO unsigned_operations (property_id, operation_id)
    SELECT ${propertyId}, id FROM (
      SELECT id FROM operations WHERE property_id = ${propertyId} AND result <> 'pending'
      EXCEPT (
        SELECT operation_id FROM chain_entries WHERE property_id = ${propertyId}
        UNION ALL
        SELECT operation_id FROM unsigned_operations WHERE property_id = ${propertyId}
      )
    ) AS missed_operations
    ON CONFLICT DO NOTHING
  `.execute(database);
  return Number(numAffectedRows);
}

/** The entries among the CHAIN_BATCH_SIZE sequence numbers after `afterSequence`, up to `lastSequence`. */
export function listChainEntries(
  database: Database,
  propertyId: string,
  { afterSequence, lastSequence }: { afterSequence: number; lastSequence: number },
): Promise<StoredChainEntry[]> {
  return database
    .selectFrom("chainEntries")
    .select(["sequence", "operationId", "previousOperationId", "signature", OPERATION_CONTENT])
    .where("propertyId", "=", propertyId)
    .where("sequence", ">", afterSequence)
    .where("sequence", "<=", Math.min(afterSequence + CHAIN_BATCH_SIZE, lastSequence))
    .orderBy("sequence")
    .execute();
}
