import { sql } from "kysely";
import type { Database } from "../../database/database";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";

interface PropertyUsage {
  /** Booked and in_house stays. */
  stayCount: number;
  keycodeCount: number;
  /** Revoked or expired keycodes whose removal an existing lock has not confirmed. */
  unremovedKeycodeCount: number;
}

const HAS_UNREMOVED_LOCK = sql`EXISTS (
  SELECT FROM lock_syncs JOIN devices ON devices.id = lock_syncs.device_id
  WHERE keycode_id = keycodes.id AND lock_syncs.status <> 'removed' AND devices.deleted_at IS NULL
)`;

export async function getPropertyUsage(database: Database, propertyId: string): Promise<PropertyUsage> {
  const stayUsage = await database
    .selectFrom("stays")
    .select(sql<number>`count(*)::integer`.as("stayCount"))
    .where("propertyId", "=", propertyId)
    .where("status", "in", ["booked", "in_house"])
    .executeTakeFirstOrThrow();
  const keycodeUsage = await database
    .selectFrom("keycodes")
    .select([
      sql<number>`count(*) FILTER (WHERE ${IS_ACTIVE_KEYCODE})::integer`.as("keycodeCount"),
      sql<number>`count(*) FILTER (WHERE NOT ${IS_ACTIVE_KEYCODE} AND ${HAS_UNREMOVED_LOCK})::integer`.as(
        "unremovedKeycodeCount",
      ),
    ])
    .where("propertyId", "=", propertyId)
    .where("isInUse", "=", true)
    .executeTakeFirstOrThrow();
  return { ...stayUsage, ...keycodeUsage };
}
