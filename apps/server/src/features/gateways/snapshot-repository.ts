import type { SnapshotKeycode, SnapshotLock } from "@innlatch/contracts/gateway";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { IS_UNREVOKED_KEYCODE } from "../keycodes/keycode-repository";

const SNAPSHOT_LOCKS = sql<SnapshotLock[]>`(
  SELECT coalesce(json_agg(json_build_object(
    'gatewayDeviceId', gateway_device_id,
    'shouldInstall', target = 'present',
    'version', version,
    'slotIndex', slot_index,
    'unlocatedCodeSuffix', CASE WHEN is_slot_unknown THEN keycodes.last2 END
  )), '[]')
  FROM lock_syncs
  WHERE keycode_id = keycodes.id AND (target = 'present' OR lock_syncs.status = 'removing')
)`;

/** The desired state of `keycodeIds`, or of every keycode in use when it is null. One statement, so it is consistent. */
export async function listSnapshotKeycodes(
  database: Database,
  propertyId: string,
  keycodeIds: readonly string[] | null,
): Promise<SnapshotKeycode[]> {
  const rows = await database
    .selectFrom("keycodes")
    .select([
      "id",
      "validFrom",
      "validTo",
      "encryptedCode",
      IS_UNREVOKED_KEYCODE.as("isActive"),
      SNAPSHOT_LOCKS.as("locks"),
    ])
    .where("propertyId", "=", propertyId)
    .where(keycodeIds === null ? sql<SqlBool>`is_in_use` : isAnyOf("id", keycodeIds))
    .orderBy("issuedAt")
    .execute();
  return rows.map((row) => ({ ...row, validFrom: row.validFrom.toISOString(), validTo: row.validTo.toISOString() }));
}
