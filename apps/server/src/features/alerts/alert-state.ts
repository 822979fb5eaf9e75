import type { Database } from "../../database/database";
import { addMilliseconds } from "../../time/date-arithmetic";
import { attachRoomReadiness } from "../early-requests/room-readiness";
import { findGatewayRecoveryTime } from "../gateways/gateway-recovery-repository";
import { findGatewayByProperty } from "../gateways/gateway-repository";
import type { PropertyRow } from "../properties/property-repository";
import { listCurrentStayRows } from "../stays/stay-repository";
import { SYNC_GRACE_PERIOD_MS, type AlertState } from "./alert-conditions";
import { listAlertRows } from "./alert-repository";
import {
  listFailedMessageRows,
  listPendingEarlyRequestRows,
  listUnhealthyDeviceRows,
  listUnsettledLockSyncRows,
} from "./alert-source-repository";

async function loadEarlyRequests(database: Database, property: PropertyRow): Promise<AlertState["earlyRequests"]> {
  const rows = await listPendingEarlyRequestRows(database, property.id);
  const requests = rows.length === 0 ? [] : await attachRoomReadiness(database, property, rows);
  return requests.map(({ vacatedAt, ...request }) => ({
    ...request,
    isRoomNewlyVacated: vacatedAt !== null && vacatedAt > request.requestedAt,
  }));
}

/** Reads only the rows that can cause an alert, so that a healthy property returns almost none. */
export async function loadAlertState(database: Database, property: PropertyRow, now: Date): Promise<AlertState> {
  const openAlerts = await listAlertRows(database, property.id);
  const lowBatteryDeviceIds = openAlerts.filter(({ type }) => type === "low_battery").map((alert) => alert.subjectId);
  const devices = await listUnhealthyDeviceRows(database, property.id, lowBatteryDeviceIds);
  const lockSyncs = await listUnsettledLockSyncRows(database, property.id);
  const spaceIds = devices.map((device) => device.spaceId);
  const gracePeriodStart = addMilliseconds(now, -SYNC_GRACE_PERIOD_MS);
  const isHardwareHealthy = devices.length === 0 && lockSyncs.length === 0;

  return {
    propertyId: property.id,
    openAlerts,
    devices,
    lockSyncs,
    currentStays: devices.length === 0 ? [] : await listCurrentStayRows(database, property.id, spaceIds),
    gateway: await findGatewayByProperty(database, property.id),
    gatewayRecoveredAt: isHardwareHealthy
      ? null
      : await findGatewayRecoveryTime(database, property.id, gracePeriodStart),
    failedMessages: await listFailedMessageRows(database, property.id),
    earlyRequests: await loadEarlyRequests(database, property),
  };
}
