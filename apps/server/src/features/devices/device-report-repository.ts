import { sql, type Selectable } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf, selectJsonRows } from "../../database/expressions";
import type { DeviceReports } from "../../database/generated-schema";

export type DeviceReportRow = Selectable<DeviceReports>;

export function listDeviceReportRows(
  database: Database,
  propertyId: string,
  gatewayDeviceIds: readonly string[],
): Promise<DeviceReportRow[]> {
  return database
    .selectFrom("deviceReports")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where(isAnyOf("gatewayDeviceId", gatewayDeviceIds))
    .execute();
}

export async function countDeviceReportRows(database: Database, propertyId: string): Promise<number> {
  const { rowCount } = await database
    .selectFrom("deviceReports")
    .select(sql<number>`count(*)::integer`.as("rowCount"))
    .where("propertyId", "=", propertyId)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export function listStaleOnlineReportRows(
  database: Database,
  propertyId: string,
  reportedBefore: Date,
): Promise<DeviceReportRow[]> {
  return database
    .selectFrom("deviceReports")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("online", "=", true)
    .where("reportedAt", "<", reportedBefore)
    .execute();
}

export function listUnassignedReportRows(database: Database, propertyId: string): Promise<DeviceReportRow[]> {
  const assignedIds = database
    .selectFrom("devices")
    .select("gatewayDeviceId")
    .where("propertyId", "=", propertyId)
    .where("deletedAt", "is", null);
  return database
    .selectFrom("deviceReports")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("gatewayDeviceId", "not in", assignedIds)
    .orderBy("online", "desc")
    .orderBy(sql`gateway_device_id COLLATE natural_order`)
    .execute();
}

export async function upsertDeviceReportRows(database: Database, rows: readonly DeviceReportRow[]): Promise<void> {
  await database
    .insertInto("deviceReports")
    .expression(selectJsonRows("deviceReports", rows))
    .onConflict((conflict) =>
      conflict.columns(["propertyId", "gatewayDeviceId"]).doUpdateSet({
        type: sql`excluded.type`,
        online: sql`excluded.online`,
        state: sql`excluded.state`,
        batteryPct: sql`excluded.battery_pct`,
        rssiDbm: sql`excluded.rssi_dbm`,
        energyKwh: sql`excluded.energy_kwh`,
        slotCount: sql`excluded.slot_count`,
        reportedAt: sql`excluded.reported_at`,
        lastSeenAt: sql`excluded.last_seen_at`,
      }),
    )
    .execute();
}
