import type { StayWarnings } from "@innlatch/contracts";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";
import { IS_CURRENT_RECIPIENT } from "./stay-list-repository";
import { selectStays, type StayRow } from "./stay-repository";

/** The first booked stay of the room that has a suspended keycode. */
export function findWaitingStayRow(database: Database, stay: StayRow): Promise<StayRow | undefined> {
  return selectStays(database, stay.propertyId)
    .where("roomId", "=", stay.roomId)
    .where("status", "=", sql.lit("booked"))
    .where(
      sql<SqlBool>`EXISTS (
        SELECT FROM keycodes JOIN lock_syncs ON lock_syncs.keycode_id = keycodes.id
        WHERE keycodes.stay_id = stays.id AND lock_syncs.target = 'suspended'
      )`,
    )
    .orderBy("checkInAt")
    .limit(1)
    .executeTakeFirst();
}

export function listResidualKeycodes(database: Database, roomId: string): Promise<StayWarnings["residualKeycodes"]> {
  return database
    .selectFrom("devices")
    .innerJoin("lockSyncs", "lockSyncs.deviceId", "devices.id")
    .innerJoin("keycodes", "keycodes.id", "lockSyncs.keycodeId")
    .innerJoin("stays", "stays.id", "keycodes.stayId")
    .select(["keycodes.id", "keycodes.last2", "keycodes.stayId", "stays.guestName"])
    .distinct()
    .where("devices.spaceId", "=", roomId)
    .where("devices.deletedAt", "is", null)
    .where("lockSyncs.target", "=", "absent")
    .where("lockSyncs.status", "=", sql.lit("removing"))
    .orderBy("keycodes.id")
    .execute();
}

export async function listMisdirectedKeycodeIds(database: Database, stayId: string): Promise<string[]> {
  const keycodes = await database
    .selectFrom("stays")
    .innerJoin("messageLogs", "messageLogs.stayId", "stays.id")
    .innerJoin("keycodes", "keycodes.id", "messageLogs.keycodeId")
    .select("keycodes.id")
    .distinct()
    .where("stays.id", "=", stayId)
    .where(sql<SqlBool>`${IS_ACTIVE_KEYCODE} AND NOT ${IS_CURRENT_RECIPIENT}`)
    .execute();
  return keycodes.map((keycode) => keycode.id);
}

export function listOfflineLocks(database: Database, stay: StayRow): Promise<StayWarnings["offlineLocks"]> {
  const mayHoldKeycode = sql<boolean>`devices.id = ANY(ARRAY(
    SELECT device_id FROM lock_syncs JOIN keycodes ON keycodes.id = lock_syncs.keycode_id
    WHERE keycodes.stay_id = ${stay.id} AND lock_syncs.slot_index IS NOT NULL
  ))`;
  return database
    .selectFrom("devices")
    .innerJoin("spaces", "spaces.id", "devices.spaceId")
    .leftJoin("deviceReports", (join) =>
      join
        .onRef("deviceReports.propertyId", "=", "devices.propertyId")
        .onRef("deviceReports.gatewayDeviceId", "=", "devices.gatewayDeviceId"),
    )
    .select(["devices.name", "devices.spaceId", "spaces.name as spaceName", "spaces.kind as spaceKind"])
    .select(mayHoldKeycode.as("mayHoldKeycode"))
    .where(sql<SqlBool>`(devices.space_id = ${stay.roomId} OR ${mayHoldKeycode})`)
    .where("devices.type", "=", "lock")
    .where("deviceReports.online", "is not", true)
    .where("devices.deletedAt", "is", null)
    .orderBy("spaces.kind")
    .orderBy("spaces.name")
    .execute();
}
