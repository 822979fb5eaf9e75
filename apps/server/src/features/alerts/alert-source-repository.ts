import type { LockSyncError, LockSyncStatus } from "@innlatch/contracts";
import { LOW_BATTERY_PCT, type MessageChannel, type TemplateEvent } from "@innlatch/domain";
import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { LockSyncTarget } from "../../database/generated-schema";
import { IS_RESENDABLE_MESSAGE } from "../messages/message-repository";

export interface DeviceHealthRow {
  id: string;
  spaceId: string;
  batteryPct: number | null;
  isJammed: boolean;
  /** Null for a device that is online or has never been seen. */
  offlineSince: Date | null;
}

const IS_JAMMED = sql<boolean>`(device_reports.state @> '{"isJammed": true}')`;

/** The devices that are low on battery, offline or jammed, and those in `includedDeviceIds`. */
export function listUnhealthyDeviceRows(
  database: Database,
  propertyId: string,
  includedDeviceIds: readonly string[],
): Promise<DeviceHealthRow[]> {
  return database
    .selectFrom("deviceReports")
    .innerJoin("devices", "devices.gatewayDeviceId", "deviceReports.gatewayDeviceId")
    .select([
      "devices.id",
      "devices.spaceId",
      "batteryPct",
      IS_JAMMED.as("isJammed"),
      sql<Date | null>`CASE WHEN NOT online THEN last_seen_at END`.as("offlineSince"),
    ])
    .where("deviceReports.propertyId", "=", propertyId)
    .where("devices.propertyId", "=", propertyId)
    .where("devices.deletedAt", "is", null)
    .where(
      sql<SqlBool>`(
        battery_pct <= ${LOW_BATTERY_PCT} OR NOT online OR ${IS_JAMMED} OR ${isAnyOf("devices.id", includedDeviceIds)}
      )`,
    )
    .execute();
}

export interface UnsettledLockSyncRow {
  keycodeId: string;
  stayId: string;
  deviceId: string;
  target: LockSyncTarget;
  status: LockSyncStatus;
  error: LockSyncError | null;
  statusChangedAt: Date;
  validFrom: Date;
}

/** Ordered by validFrom. Deleted locks are omitted, because nothing waits for their confirmation. */
export function listUnsettledLockSyncRows(database: Database, propertyId: string): Promise<UnsettledLockSyncRow[]> {
  return database
    .selectFrom("lockSyncs")
    .innerJoin("keycodes", "keycodes.id", "lockSyncs.keycodeId")
    .innerJoin("devices", "devices.id", "lockSyncs.deviceId")
    .select(["keycodeId", "stayId", "deviceId", "keycodes.validFrom"])
    .select(["target", "lockSyncs.status", "error", "statusChangedAt"])
    .where("keycodes.propertyId", "=", propertyId)
    .where("keycodes.isInUse", "=", sql.lit(true))
    .where(sql<SqlBool>`lock_syncs.status IN ('pending', 'removing', 'failed', 'suspended')`)
    .where("devices.deletedAt", "is", null)
    .orderBy("keycodes.validFrom")
    .orderBy("keycodeId")
    .orderBy("deviceId")
    .execute();
}

export interface FailedMessageRow {
  id: string;
  stayId: string;
  event: TemplateEvent;
  channel: MessageChannel;
}

/** A guest who has opened a door with the keycode has received it some other way. */
const IS_KEYCODE_UNUSED = sql<SqlBool>`NOT EXISTS (
  SELECT FROM operations
  WHERE operations.property_id = stays.property_id AND operations.stay_id = stays.id
    AND operations.action = 'keypad_entry' AND operations.keycode_id = message_logs.keycode_id
)`;

/** The failed messages that have not been resent and that the guest still needs. */
export function listFailedMessageRows(database: Database, propertyId: string): Promise<FailedMessageRow[]> {
  // Starting from the open stays keeps the cost independent of how many messages have failed in the past.
  const belongsToOpenStay = sql<SqlBool>`message_logs.stay_id = ANY(ARRAY(
    SELECT id FROM stays WHERE property_id = ${propertyId} AND (status = 'booked' OR status = 'in_house')
  ))`;
  return database
    .selectFrom("messageLogs")
    .innerJoin("stays", "stays.id", "messageLogs.stayId")
    .innerJoin("templates", "templates.id", "messageLogs.templateId")
    .select(["messageLogs.id", "messageLogs.stayId", "messageLogs.channel", "templates.event"])
    .where(belongsToOpenStay)
    .where(IS_RESENDABLE_MESSAGE)
    .where(IS_KEYCODE_UNUSED)
    .execute();
}

export interface PendingEarlyRequestRow {
  id: string;
  stayId: string;
  roomId: string;
  checkInAt: Date;
  requestedAt: Date;
  requestedTime: Date;
}

export function listPendingEarlyRequestRows(database: Database, propertyId: string): Promise<PendingEarlyRequestRow[]> {
  return database
    .selectFrom("earlyRequests")
    .innerJoin("stays", "stays.id", "earlyRequests.stayId")
    .select(["earlyRequests.id", "stayId", "roomId", "checkInAt", "requestedAt", "requestedTime"])
    .where("earlyRequests.propertyId", "=", propertyId)
    .where("earlyRequests.status", "=", sql.lit("pending"))
    .execute();
}
