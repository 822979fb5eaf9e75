import type { LockSyncError, LockSyncStatus } from "@innlatch/contracts";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Database } from "../../database/database";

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

/** The keycodes that may open the lock now. An offline gateway installs a scheduled one without reporting it. */
export function listCurrentLockKeycodeRows(database: Database, deviceId: string): Promise<LockKeycodeRow[]> {
  const isDue = sql`lock_syncs.status <> 'suspended' AND lock_syncs.valid_from <= ${new Date()}`;
  return queryLockKeycodeRows(database, sql`device_id = ${deviceId} AND (is_installed OR (${isDue}))`);
}
