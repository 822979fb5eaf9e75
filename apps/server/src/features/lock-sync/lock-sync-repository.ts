import type { LockSync } from "@innlatch/contracts";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from "kysely";
import { splitIntoInsertBatches } from "../../database/batches";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, LockSyncs } from "../../database/generated-schema";

export type LockSyncRow = Selectable<LockSyncs> & { spaceId: string; stayId: string; deviceDeletedAt: Date | null };

interface LockSyncKey {
  keycodeId: string;
  gatewayDeviceId: string;
}

function selectLockSyncs(
  database: Database,
  propertyId: string,
): SelectQueryBuilder<DB, "lockSyncs" | "devices" | "keycodes", LockSyncRow> {
  return database
    .selectFrom("lockSyncs")
    .innerJoin("devices", "devices.id", "lockSyncs.deviceId")
    .innerJoin("keycodes", "keycodes.id", "lockSyncs.keycodeId")
    .selectAll("lockSyncs")
    .select(["devices.spaceId", "devices.deletedAt as deviceDeletedAt", "keycodes.stayId"])
    .where("keycodes.propertyId", "=", propertyId);
}

export function listLockSyncRows(
  database: Database,
  propertyId: string,
  keycodeIds: readonly string[],
): Promise<LockSyncRow[]> {
  return selectLockSyncs(database, propertyId).where(isAnyOf("keycodeId", keycodeIds)).execute();
}

export function findLockSyncRow(
  database: Database,
  propertyId: string,
  key: LockSyncKey,
): Promise<LockSyncRow | undefined> {
  return selectLockSyncs(database, propertyId)
    .where("keycodeId", "=", key.keycodeId)
    .where("lockSyncs.gatewayDeviceId", "=", key.gatewayDeviceId)
    .executeTakeFirst();
}

/** The sync states of the enclosing query's `keycodes` row, room first. Deleted locks are omitted. */
export const KEYCODE_LOCK_SYNCS = sql<LockSync[]>`to_json(ARRAY(
  SELECT json_build_object(
    'deviceId', devices.id,
    'deviceName', devices.name,
    'spaceId', spaces.id,
    'spaceName', spaces.name,
    'spaceKind', spaces.kind,
    'status', lock_syncs.status,
    'error', lock_syncs.error,
    'isDeviceOnline', (
      SELECT online FROM device_reports
      WHERE (property_id, gateway_device_id) = (devices.property_id, devices.gateway_device_id)
    ) IS TRUE
  )
  FROM lock_syncs
  JOIN devices ON devices.id = lock_syncs.device_id
  JOIN spaces ON spaces.id = devices.space_id
  WHERE lock_syncs.keycode_id = keycodes.id AND devices.deleted_at IS NULL
  ORDER BY spaces.kind, spaces.is_default_keycode_space DESC, spaces.name, devices.name
))`;

/** Keeps `slotIndex` and `isInstalled`, which only the gateway's reports change. */
export async function upsertLockSyncs(transaction: Transaction, rows: readonly Insertable<LockSyncs>[]): Promise<void> {
  for (const batch of splitIntoInsertBatches(rows)) {
    await transaction
      .insertInto("lockSyncs")
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(["keycodeId", "gatewayDeviceId"]).doUpdateSet({
          deviceId: sql`excluded.device_id`,
          target: sql`excluded.target`,
          validFrom: sql`excluded.valid_from`,
          validTo: sql`excluded.valid_to`,
          version: sql`excluded.version`,
          status: sql`excluded.status`,
          error: null,
          statusChangedAt: sql`excluded.status_changed_at`,
          pendingOperationId: sql`excluded.pending_operation_id`,
        }),
      )
      .execute();
  }
}

export async function updateLockSync(
  transaction: Transaction,
  key: LockSyncKey,
  changes: Updateable<LockSyncs>,
): Promise<void> {
  await transaction
    .updateTable("lockSyncs")
    .set(changes)
    .where("keycodeId", "=", key.keycodeId)
    .where("gatewayDeviceId", "=", key.gatewayDeviceId)
    .execute();
}

export async function listPendingLockOperationIds(database: Database, deviceIds: readonly string[]): Promise<string[]> {
  const rows = await database
    .selectFrom("lockSyncs")
    .select("pendingOperationId")
    .where(isAnyOf("deviceId", deviceIds))
    .where("status", "!=", sql.lit("removed"))
    .execute();
  return rows.flatMap((row) => row.pendingOperationId ?? []);
}

/**
 * Marks each code that the property's previous gateway may have written without reporting the slot.
 * Its successor confirms the removal of such a code only after it has searched the lock.
 */
export async function markUnknownSlots(transaction: Transaction, propertyId: string): Promise<void> {
  await transaction
    .updateTable("lockSyncs")
    .from("keycodes")
    .set({
      isSlotUnknown: sql`slot_index IS NULL
        AND lock_syncs.status NOT IN ('removed', 'suspended')
        AND (lock_syncs.status <> 'scheduled' OR lock_syncs.valid_from <= statement_timestamp())`,
    })
    .whereRef("keycodes.id", "=", "lockSyncs.keycodeId")
    .where("keycodes.propertyId", "=", propertyId)
    .where(sql<SqlBool>`keycodes.is_in_use`)
    .execute();
}

/**
 * Moves the unconfirmed removals of a deleted lock to the device that now has its hardware id.
 * The revocations that the deletion completed wait for the lock again.
 */
export async function reassignLockSyncs(
  transaction: Transaction,
  propertyId: string,
  gatewayDeviceId: string,
  deviceId: string,
): Promise<void> {
  const rows = await transaction
    .updateTable("lockSyncs")
    .from("devices")
    .set({ deviceId })
    .whereRef("devices.id", "=", "lockSyncs.deviceId")
    .where("devices.propertyId", "=", propertyId)
    .where("devices.gatewayDeviceId", "=", gatewayDeviceId)
    .where("lockSyncs.status", "!=", sql.lit("removed"))
    .returning("lockSyncs.keycodeId")
    .execute();
  const keycodeIds = rows.map((row) => row.keycodeId);
  await transaction
    .updateTable("keycodes")
    .set({ status: "active" })
    .where(isAnyOf("id", keycodeIds))
    .where("status", "=", "revoked")
    .execute();
}

const UNREMOVED_LOCKS = sql`
  SELECT FROM lock_syncs JOIN devices ON devices.id = lock_syncs.device_id
  WHERE lock_syncs.keycode_id = keycodes.id AND lock_syncs.status <> 'removed'`;

/**
 * Completes the revocation of each keycode that every existing lock has removed.
 * The digits stay reserved until deleted locks have removed it too. Returns the updated keycodes.
 */
export function finalizeEndedKeycodes(
  transaction: Transaction,
  keycodeIds: readonly string[],
): Promise<{ id: string }[]> {
  return transaction
    .updateTable("keycodes")
    .set({
      status: sql`CASE WHEN revocation_requested_at IS NULL THEN status ELSE 'revoked' END`,
      isInUse: sql`EXISTS (${UNREMOVED_LOCKS})`,
    })
    .where(isAnyOf("id", keycodeIds))
    .where("isInUse", "=", true)
    .where(sql<SqlBool>`(status = 'expired' OR revocation_requested_at IS NOT NULL)`)
    .where(sql<SqlBool>`NOT EXISTS (${UNREMOVED_LOCKS} AND devices.deleted_at IS NULL)`)
    .returning("id")
    .execute();
}
