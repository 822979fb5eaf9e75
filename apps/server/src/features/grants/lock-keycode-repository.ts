import type { LockSyncError, LockSyncStatus } from "@innlatch/contracts";
import { sql } from "kysely";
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
export function listLockKeycodeRows(
  database: Database,
  filter: { stayId: string } | { deviceId: string },
): Promise<LockKeycodeRow[]> {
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
    .where((expressionBuilder) => expressionBuilder.and(filter))
    .where("lockSyncs.status", "!=", sql.lit("removed"))
    .orderBy("issuedAt")
    .execute();
}
