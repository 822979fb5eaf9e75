import { sql } from "kysely";
import type { Database } from "../../database/database";

/** Moves the next reconciliation of each property forward to `dueAt`, unless it is already due sooner. */
export async function scheduleReconciliations(
  database: Database,
  propertyIds: readonly string[],
  dueAt: Date,
): Promise<void> {
  // Every process locks the rows in id order, which prevents deadlocks.
  await sql`
    INSERT INTO alert_reconciliations (property_id, due_at)
    SELECT id, ${dueAt} FROM unnest(${propertyIds}::uuid[]) AS id ORDER BY id
    ON CONFLICT (property_id) DO UPDATE SET due_at = excluded.due_at
    WHERE alert_reconciliations.due_at > excluded.due_at
  `.execute(database);
}

/** Returns the ids of due properties, which no other process claims before `leaseEndsAt` unless they change again. */
export async function claimDueReconciliations(
  database: Database,
  { leaseEndsAt, rowCount }: { leaseEndsAt: Date; rowCount: number },
): Promise<string[]> {
  const duePropertyIds = database
    .selectFrom("alertReconciliations")
    .select("propertyId")
    .where("dueAt", "<=", new Date())
    .orderBy("dueAt")
    .limit(rowCount)
    .forUpdate()
    .skipLocked();
  const rows = await database
    .updateTable("alertReconciliations")
    .set({ dueAt: leaseEndsAt })
    .where("propertyId", "=", sql<string>`ANY(ARRAY${duePropertyIds})`)
    .returning("propertyId")
    .execute();
  return rows.map((row) => row.propertyId);
}

/** Replaces the lease with `dueAt`. A reconciliation that was scheduled during the lease is kept instead. */
export async function releaseReconciliation(
  database: Database,
  propertyId: string,
  { leaseEndsAt, dueAt }: { leaseEndsAt: Date; dueAt: Date },
): Promise<void> {
  await database
    .updateTable("alertReconciliations")
    .set({ dueAt })
    .where("propertyId", "=", propertyId)
    .where("dueAt", "=", leaseEndsAt)
    .execute();
}

export async function deleteReconciliation(database: Database, propertyId: string): Promise<void> {
  await database.deleteFrom("alertReconciliations").where("propertyId", "=", propertyId).execute();
}
