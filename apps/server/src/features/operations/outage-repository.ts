import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/database";
import type { OperationCriteria } from "./operation-selection";

export interface OutageRow {
  startOperationId: string;
  endOperationId: string | null;
  /** Null for the gateway. */
  deviceName: string | null;
  startedAt: Date;
  endedAt: Date | null;
}

/** For a space, these are the devices that were there at the time, which may since have moved. */
function selectDeviceIds(propertyId: string, { deviceId, spaceId }: OperationCriteria): RawBuilder<string[]> {
  if (deviceId !== undefined || spaceId === undefined) {
    return sql`${deviceId === undefined ? [] : [deviceId]}::uuid[]`;
  }
  return sql`ARRAY(
    SELECT DISTINCT device_id FROM operations
    WHERE property_id = ${propertyId} AND space_id = ${spaceId} AND kind = 'outage'
  )`;
}

/**
 * The outages of the gateway, and of the device or the space's devices in `criteria`, that overlap its date range.
 * Newest first. Pairing another gateway or deleting the device also ends an outage.
 */
export async function listOutageRows(
  database: Database,
  propertyId: string,
  criteria: OperationCriteria,
): Promise<OutageRow[]> {
  const { from = "-infinity", to = "infinity", spaceId = null } = criteria;
  const { rows } = await sql<OutageRow>`
    SELECT start_operation_id, end_operation_id, devices.name AS device_name, started_at, ended_at
    FROM (
      SELECT action, device_id, space_id, id AS start_operation_id, at AS started_at,
        lead(id) OVER same_source AS end_operation_id, lead(at) OVER same_source AS ended_at
      FROM operations
      WHERE property_id = ${propertyId}
        AND coalesce(device_id, property_id) = ANY(${selectDeviceIds(propertyId, criteria)} || ${propertyId}::uuid)
        AND (kind = 'outage' OR action IN ('gateway_pair', 'device_delete'))
      WINDOW same_source AS (PARTITION BY coalesce(device_id, property_id) ORDER BY at, id)
    ) AS intervals
    LEFT JOIN devices ON devices.id = intervals.device_id
    WHERE action IN ('gateway_offline', 'device_offline')
      AND (intervals.space_id = ${spaceId}) IS NOT FALSE
      AND started_at <= ${to}
      AND coalesce(ended_at, now()) >= ${from}
    ORDER BY started_at DESC, start_operation_id DESC
  `.execute(database);
  return rows;
}
