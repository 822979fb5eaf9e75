import type { LockSyncStatus, MessageLog } from "@innlatch/contracts";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";

interface RoomKeycodeRow {
  stayId: string;
  last2: string;
  validFrom: Date;
  syncStatuses: LockSyncStatus[];
}

/** For each stay, the active keycode that lists its room and starts first. */
export function listRoomKeycodeRows(database: Database, stayIds: readonly string[]): Promise<RoomKeycodeRow[]> {
  return database
    .selectFrom("keycodes")
    .innerJoin("stays", "stays.id", "keycodes.stayId")
    .distinctOn("keycodes.stayId")
    .select([
      "keycodes.stayId",
      "keycodes.last2",
      "keycodes.validFrom",
      sql<LockSyncStatus[]>`ARRAY(
        SELECT lock_syncs.status::text FROM lock_syncs JOIN devices ON devices.id = lock_syncs.device_id
        WHERE lock_syncs.keycode_id = keycodes.id AND devices.space_id = stays.room_id AND devices.deleted_at IS NULL
      )`.as("syncStatuses"),
    ])
    .where(isAnyOf("keycodes.stayId", stayIds))
    .where(IS_ACTIVE_KEYCODE)
    .where(sql<SqlBool>`stays.room_id = ANY(keycodes.space_ids)`)
    .orderBy("keycodes.stayId")
    .orderBy("keycodes.validFrom")
    .orderBy("keycodes.issuedAt", "desc")
    .execute();
}

type DecisionMessageRow = Pick<MessageLog, "channel" | "status"> & { earlyRequestId: string | null };

/** For each request of the stays, the latest message on each channel. */
export function listDecisionMessageRows(database: Database, stayIds: readonly string[]): Promise<DecisionMessageRow[]> {
  return database
    .selectFrom("messageLogs")
    .distinctOn(["earlyRequestId", "channel"])
    .select(["earlyRequestId", "channel", "status"])
    .where(isAnyOf("stayId", stayIds))
    .where("earlyRequestId", "is not", null)
    .orderBy("earlyRequestId")
    .orderBy("channel")
    .orderBy("at", "desc")
    .execute();
}
