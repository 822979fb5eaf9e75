import { deviceFilterSchema, type Device, type DeviceFilter, type DeviceState } from "@innlatch/contracts";
import { LOW_BATTERY_PCT, WEAK_SIGNAL_DBM } from "@innlatch/domain";
import { sql, type Expression, type Insertable, type RawBuilder, type SqlBool, type Updateable } from "kysely";
import type { Database } from "../../database/database";
import { containsSearchTerm, isAnyOf } from "../../database/expressions";
import type { Devices } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";

export type DeviceRow = Omit<Device, "lastSeenAt" | "currentStay"> & { lastSeenAt: Date | null };
type DeviceCursor = Pick<DeviceRow, "spaceKind" | "spaceName" | "type" | "id">;

const ACTIVE_LOCK_SYNCS = sql`
  lock_syncs WHERE lock_syncs.device_id = devices.id AND target = 'present' AND lock_syncs.status <> 'removed'`;

/** The lists and their counts share these conditions, so a count always equals the length of its list. */
const FILTER_CONDITIONS: Record<DeviceFilter, RawBuilder<SqlBool>> = {
  all: sql`true`,
  low_battery: sql`devices.type = 'lock' AND device_reports.battery_pct <= ${LOW_BATTERY_PCT}`,
  weak_signal: sql`device_reports.rssi_dbm < ${WEAK_SIGNAL_DBM}`,
  offline: sql`device_reports.online IS NOT TRUE`,
  has_keycodes: sql`devices.type = 'lock' AND EXISTS (SELECT FROM ${ACTIVE_LOCK_SYNCS})`,
  uses_energy: sql`devices.type <> 'lock'`,
};

function selectDevicesWithReports(database: Database, propertyId: string) {
  return database
    .selectFrom("devices")
    .leftJoin("deviceReports", (join) =>
      join
        .onRef("deviceReports.propertyId", "=", "devices.propertyId")
        .onRef("deviceReports.gatewayDeviceId", "=", "devices.gatewayDeviceId"),
    )
    .where("devices.propertyId", "=", propertyId)
    .where("devices.deletedAt", "is", null);
}

/** The devices that meet every condition, ordered by space and then by type. */
export function queryDeviceRows(
  database: Database,
  propertyId: string,
  conditions: readonly Expression<SqlBool>[],
  rowCount: number | null = null,
): Promise<DeviceRow[]> {
  return selectDevicesWithReports(database, propertyId)
    .innerJoin("spaces", "spaces.id", "devices.spaceId")
    .selectAll("devices")
    .select([
      "spaces.name as spaceName",
      "spaces.kind as spaceKind",
      "deviceReports.batteryPct",
      "deviceReports.rssiDbm",
      "deviceReports.lastSeenAt",
      sql<boolean>`device_reports.online IS TRUE`.as("online"),
      sql<DeviceState>`coalesce(device_reports.state, '{}')`.as("state"),
      sql<number>`(SELECT count(*)::int FROM ${ACTIVE_LOCK_SYNCS})`.as("activeKeycodeCount"),
    ])
    .where("spaces.propertyId", "=", propertyId)
    .where((expressionBuilder) => expressionBuilder.and(conditions))
    .orderBy("spaces.kind")
    .orderBy("spaces.name")
    .orderBy("devices.type")
    .orderBy("devices.id")
    .$if(rowCount !== null, (query) => query.limit(rowCount))
    .execute();
}

export async function getDeviceRow(database: Database, propertyId: string, deviceId: string): Promise<DeviceRow> {
  const [row] = await queryDeviceRows(database, propertyId, [sql`devices.id = ${deviceId}`]);
  if (row === undefined) {
    throw new NotFoundError("Device", deviceId);
  }
  return row;
}

export function listDeviceRowsById(
  database: Database,
  propertyId: string,
  deviceIds: readonly string[],
): Promise<DeviceRow[]> {
  return queryDeviceRows(database, propertyId, [isAnyOf("devices.id", deviceIds)]);
}

export function listDeviceRowsByGatewayId(
  database: Database,
  propertyId: string,
  gatewayDeviceIds: readonly string[],
): Promise<DeviceRow[]> {
  return queryDeviceRows(database, propertyId, [isAnyOf("devices.gatewayDeviceId", gatewayDeviceIds)]);
}

export function listSpaceDeviceRows(database: Database, propertyId: string, spaceId: string): Promise<DeviceRow[]> {
  return queryDeviceRows(database, propertyId, [sql`devices.space_id = ${spaceId}`]);
}

/** The devices of the room and of every common area. */
export function listGrantableDeviceRows(database: Database, propertyId: string, roomId: string): Promise<DeviceRow[]> {
  return queryDeviceRows(database, propertyId, [sql`(spaces.kind = 'common' OR spaces.id = ${roomId})`]);
}

export function listRoomLockRows(
  database: Database,
  propertyId: string,
  roomIds: readonly string[],
): Promise<DeviceRow[]> {
  return queryDeviceRows(database, propertyId, [sql`devices.type = 'lock'`, isAnyOf("devices.spaceId", roomIds)]);
}

interface DeviceListOptions {
  filter: DeviceFilter;
  spaceId?: string;
  searchTerms: string[];
  cursor: DeviceCursor | null;
  rowCount: number;
}

export function listDeviceRows(
  database: Database,
  propertyId: string,
  { filter, spaceId, searchTerms, cursor, rowCount }: DeviceListOptions,
): Promise<DeviceRow[]> {
  const conditions = [FILTER_CONDITIONS[filter]];
  if (spaceId !== undefined) {
    conditions.push(sql`devices.space_id = ${spaceId}`);
  }
  // Each condition refers to devices only. As a join filter, it can be evaluated for every pair of space and device.
  for (const term of searchTerms) {
    conditions.push(sql`(
      ${containsSearchTerm("devices.searchName", term)}
      OR devices.space_id IN (
        SELECT id FROM spaces WHERE property_id = ${propertyId} AND ${containsSearchTerm("spaces.searchName", term)}
        UNION ALL
        SELECT room_id FROM stays
        WHERE property_id = ${propertyId} AND status = 'in_house' AND ${containsSearchTerm("stays.guestSearchName", term)}
      )
    )`);
  }
  if (cursor !== null) {
    conditions.push(sql`
      (spaces.kind, spaces.name, devices.type, devices.id)
        > (${cursor.spaceKind}, ${cursor.spaceName}, ${cursor.type}, ${cursor.id})`);
  }
  return queryDeviceRows(database, propertyId, conditions, rowCount);
}

export async function countDevicesByFilter(
  database: Database,
  propertyId: string,
): Promise<Record<DeviceFilter, number>> {
  const entries = deviceFilterSchema.options.map(
    (filter) => sql`${sql.lit(filter)}, count(*) FILTER (WHERE ${FILTER_CONDITIONS[filter]})`,
  );
  const { counts } = await selectDevicesWithReports(database, propertyId)
    .select(sql<Record<DeviceFilter, number>>`json_build_object(${sql.join(entries)})`.as("counts"))
    .executeTakeFirstOrThrow();
  return counts;
}

/** The device that the hardware id was assigned to at `at`. */
export function findDeviceByGatewayId(
  database: Database,
  propertyId: string,
  gatewayDeviceId: string,
  at: Date,
): Promise<{ id: string; spaceId: string } | undefined> {
  return database
    .selectFrom("devices")
    .select(["id", "spaceId"])
    .where("propertyId", "=", propertyId)
    .where("gatewayDeviceId", "=", gatewayDeviceId)
    .where(sql<SqlBool>`(deleted_at IS NULL OR deleted_at > ${at})`)
    .orderBy("deletedAt")
    .executeTakeFirst();
}

export function insertDevice(database: Database, device: Insertable<Devices>): Promise<{ id: string }> {
  return database.insertInto("devices").values(device).returning("id").executeTakeFirstOrThrow();
}

export async function updateDeviceRows(
  database: Database,
  deviceIds: readonly string[],
  changes: Updateable<Devices>,
): Promise<void> {
  await database.updateTable("devices").set(changes).where(isAnyOf("id", deviceIds)).execute();
}
