import type { LockSyncError, LockSyncStatus } from "@innlatch/contracts";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";

/** A keycode that a lock holds, may still hold or is due to hold. */
export interface LockKeycodeRow {
  keycodeId: string;
  last2: string;
  stayId: string;
  deviceId: string;
  status: LockSyncStatus;
  error: LockSyncError | null;
  isInstalled: boolean;
  validFrom: Date;
}

/** Oldest keycode first. */
function queryLockKeycodeRows(database: Database, condition: Expression<SqlBool>): Promise<LockKeycodeRow[]> {
  return database
    .selectFrom("lockSyncs")
    .innerJoin("keycodes", "keycodes.id", "lockSyncs.keycodeId")
    .select([
      "keycodeId",
      "last2",
      "stayId",
      "deviceId",
      "lockSyncs.status",
      "error",
      "isInstalled",
      "lockSyncs.validFrom",
    ])
    .where(condition)
    .where("lockSyncs.status", "!=", sql.lit("removed"))
    .orderBy("issuedAt")
    .execute();
}

export function listStayLockKeycodeRows(database: Database, stayId: string): Promise<LockKeycodeRow[]> {
  return queryLockKeycodeRows(database, sql`stay_id = ${stayId}`);
}

/** Whether the keycode may open the lock now. An offline gateway installs a scheduled one without reporting it. */
function mayOpenLock(deviceId: string): Expression<SqlBool> {
  const isDue = sql`lock_syncs.status <> 'suspended' AND lock_syncs.valid_from <= ${new Date()}`;
  return sql`lock_syncs.device_id = ${deviceId} AND lock_syncs.status <> 'removed' AND (is_installed OR (${isDue}))`;
}

/** The keycodes of `stayIds` that may open the lock now. */
export function listCurrentLockKeycodeRows(
  database: Database,
  deviceId: string,
  stayIds: readonly string[],
): Promise<LockKeycodeRow[]> {
  return queryLockKeycodeRows(database, sql`${mayOpenLock(deviceId)} AND ${isAnyOf("stayId", stayIds)}`);
}

/** The stays with a keycode that may open the lock now, ordered by room. */
export async function listCurrentLockStayIds(database: Database, deviceId: string): Promise<string[]> {
  const stayIds = sql`SELECT (SELECT stay_id FROM keycodes WHERE id = keycode_id) FROM lock_syncs WHERE ${mayOpenLock(deviceId)}`;
  const rows = await database
    .selectFrom("stays")
    .select("id")
    .where(sql<SqlBool>`id = ANY(ARRAY(${stayIds}))`)
    .orderBy(sql`(SELECT name FROM spaces WHERE id = room_id)`)
    .orderBy("checkInAt")
    .execute();
  return rows.map((row) => row.id);
}
