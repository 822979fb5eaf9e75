import type { Alert } from "@innlatch/contracts";
import type { SpaceKind } from "@innlatch/domain";
import { sql, type Expression, type Selectable, type SqlBool } from "kysely";
import { splitIntoInsertBatches } from "../../database/batches";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { Alerts } from "../../database/generated-schema";
import type { InstantCursor } from "../../http/pagination";

export type AlertRow = Selectable<Alerts>;
export type AlertContent = Omit<AlertRow, "id" | "propertyId" | "raisedAt">;
export type AlertCursor = InstantCursor & Pick<NamedAlertRow, "type" | "urgency">;
export type NamedAlertRow = AlertRow &
  Pick<Alert, "deviceName" | "deviceType" | "guestName" | "roomName" | "occupantName"> & {
    spaceName: string | null;
    spaceKind: SpaceKind | null;
    urgency: number;
  };

const OCCUPANT_NAME = sql<string | null>`(
  SELECT guest_name FROM stays AS occupants
  WHERE alerts.type = 'keycode_suspended' AND occupants.room_id = stays.room_id AND occupants.status = 'in_house'
)`;

/** Ranks the alerts of one type. It is higher for an emptier battery, and 0 for the other types. */
const URGENCY = sql<number>`coalesce(100 - (alerts.params ->> 'batteryPct')::integer, 0)`;

/** Most urgent first, then newest first. */
function queryNamedAlertRows(
  database: Database,
  propertyId: string,
  condition: Expression<SqlBool>,
  rowCount: number,
): Promise<NamedAlertRow[]> {
  return database
    .selectFrom("alerts")
    .leftJoin("devices", "devices.id", "alerts.deviceId")
    .leftJoin("spaces", "spaces.id", "devices.spaceId")
    .leftJoin("stays", "stays.id", "alerts.stayId")
    .selectAll("alerts")
    .select([
      "devices.name as deviceName",
      "devices.type as deviceType",
      "spaces.name as spaceName",
      "spaces.kind as spaceKind",
      "stays.guestName",
      sql<string | null>`(SELECT name FROM spaces AS rooms WHERE rooms.id = stays.room_id)`.as("roomName"),
      OCCUPANT_NAME.as("occupantName"),
      URGENCY.as("urgency"),
    ])
    .where("alerts.propertyId", "=", propertyId)
    .where(condition)
    .orderBy("alerts.type", "desc")
    .orderBy("urgency", "desc")
    .orderBy("alerts.raisedAt", "desc")
    .orderBy("alerts.id", "desc")
    .limit(rowCount)
    .execute();
}

export function listNamedAlertRows(
  database: Database,
  propertyId: string,
  { cursor, rowCount }: { cursor: AlertCursor | null; rowCount: number },
): Promise<NamedAlertRow[]> {
  const condition =
    cursor === null
      ? sql<SqlBool>`true`
      : sql<SqlBool>`(alerts.type, ${URGENCY}, alerts.raised_at, alerts.id)
          < (${cursor.type}, ${cursor.urgency}, ${cursor.instant}, ${cursor.id})`;
  return queryNamedAlertRows(database, propertyId, condition, rowCount);
}

export function listNamedAlertRowsById(
  database: Database,
  propertyId: string,
  alertIds: readonly string[],
): Promise<NamedAlertRow[]> {
  return queryNamedAlertRows(database, propertyId, isAnyOf("alerts.id", alertIds), alertIds.length);
}

export function listAlertRows(database: Database, propertyId: string): Promise<AlertRow[]> {
  return database.selectFrom("alerts").selectAll().where("propertyId", "=", propertyId).execute();
}

export async function insertAlerts(
  transaction: Transaction,
  propertyId: string,
  alerts: readonly AlertContent[],
): Promise<string[]> {
  const alertIds: string[] = [];
  for (const batch of splitIntoInsertBatches(alerts.map((alert) => ({ ...alert, propertyId })))) {
    const rows = await transaction.insertInto("alerts").values(batch).returning("id").execute();
    alertIds.push(...rows.map((row) => row.id));
  }
  return alertIds;
}

export async function updateAlertRow(transaction: Transaction, alertId: string, content: AlertContent): Promise<void> {
  await transaction.updateTable("alerts").set(content).where("id", "=", alertId).execute();
}

export async function deleteAlerts(transaction: Transaction, alertIds: readonly string[]): Promise<void> {
  await transaction.deleteFrom("alerts").where(isAnyOf("id", alertIds)).execute();
}
