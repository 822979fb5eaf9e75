import { MAX_GATEWAY_BATCH_SIZE, type DeviceReport } from "@innlatch/contracts/gateway";
import { chunk, difference, isEqual, pick } from "es-toolkit";
import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { createSystemActor } from "../auth/actor";
import { recordEnergyConsumption } from "../energy/energy-recording";
import { recordOperations, type NewOperation } from "../operations/record-operation";
import {
  countDeviceReportRows,
  listDeviceReportRows,
  listStaleOnlineReportRows,
  upsertDeviceReportRows,
  type DeviceReportRow,
} from "./device-report-repository";
import { listDeviceRowsByGatewayId } from "./device-repository";

const MAX_REPORTED_DEVICE_COUNT = 10_000;
const BATTERY_RANGE_PCT = { min: 0, max: 100 };
const RSSI_RANGE_DBM = { min: -120, max: -1 };
const DISPLAYED_COLUMNS = ["online", "state", "batteryPct", "rssiDbm"] as const;

interface ReportChange {
  previous: DeviceReportRow | undefined;
  current: DeviceReportRow;
}

function normalizeReading(value: number | null, { min, max }: { min: number; max: number }): number | null {
  return value !== null && value >= min && value <= max ? Math.round(value) : null;
}

function toReportRow(propertyId: string, report: DeviceReport, previous: DeviceReportRow | undefined): DeviceReportRow {
  const now = new Date();
  return {
    // A leading spread would give each row its own hidden class, which grows the heap during a burst of reports.
    propertyId,
    ...report,
    batteryPct: normalizeReading(report.batteryPct, BATTERY_RANGE_PCT),
    rssiDbm: normalizeReading(report.rssiDbm, RSSI_RANGE_DBM),
    reportedAt: now,
    lastSeenAt: report.online || previous?.online ? now : (previous?.lastSeenAt ?? null),
  };
}

function isDisplayedChange({ previous, current }: ReportChange): boolean {
  return previous === undefined || !isEqual(pick(previous, DISPLAYED_COLUMNS), pick(current, DISPLAYED_COLUMNS));
}

async function recordDeviceOutages(
  transaction: Transaction,
  propertyId: string,
  changes: ReportChange[],
): Promise<void> {
  const operationsByGatewayDeviceId = new Map<string, NewOperation>();
  for (const { previous, current } of changes) {
    if (previous?.lastSeenAt && previous.online !== current.online) {
      const outageDurationMs = current.reportedAt.getTime() - previous.lastSeenAt.getTime();
      operationsByGatewayDeviceId.set(
        current.gatewayDeviceId,
        current.online ? { action: "device_online", params: { outageDurationMs } } : { action: "device_offline" },
      );
    }
  }
  if (operationsByGatewayDeviceId.size === 0) {
    return;
  }

  const devices = await listDeviceRowsByGatewayId(transaction, propertyId, [...operationsByGatewayDeviceId.keys()]);
  const operations = devices.flatMap((device) => {
    const operation = operationsByGatewayDeviceId.get(device.gatewayDeviceId);
    return operation === undefined ? [] : { ...operation, deviceId: device.id, spaceId: device.spaceId };
  });
  await recordOperations(transaction, createSystemActor(propertyId), operations);
}

/** Those of `newIds` that are beyond the property's limit. A device that an admin has added is exempt. */
async function listExcessDeviceIds(transaction: Transaction, propertyId: string, newIds: string[]): Promise<string[]> {
  if (newIds.length === 0) {
    return [];
  }
  const excessIds = newIds.slice(
    Math.max(0, MAX_REPORTED_DEVICE_COUNT - (await countDeviceReportRows(transaction, propertyId))),
  );
  if (excessIds.length === 0) {
    return [];
  }
  const devices = await listDeviceRowsByGatewayId(transaction, propertyId, excessIds);
  return difference(
    excessIds,
    devices.map((device) => device.gatewayDeviceId),
  );
}

export async function storeDeviceReports(
  transaction: Transaction,
  propertyId: string,
  reports: readonly DeviceReport[],
): Promise<void> {
  const latestReports = new Map(reports.map((report) => [report.gatewayDeviceId, report]));
  const previousRows = await listDeviceReportRows(transaction, propertyId, [...latestReports.keys()]);
  const previousRowsById = new Map(previousRows.map((row) => [row.gatewayDeviceId, row]));
  const newIds = [...latestReports.keys()].filter((id) => !previousRowsById.has(id));
  for (const id of await listExcessDeviceIds(transaction, propertyId, newIds)) {
    latestReports.delete(id);
  }
  if (latestReports.size === 0) {
    return;
  }

  const changes = [...latestReports.values()].map((report): ReportChange => {
    const previous = previousRowsById.get(report.gatewayDeviceId);
    return { previous, current: toReportRow(propertyId, report, previous) };
  });

  const currentRows = changes.map((change) => change.current);
  await upsertDeviceReportRows(transaction, currentRows);
  await recordDeviceOutages(transaction, propertyId, changes);
  await recordEnergyConsumption(transaction, propertyId, changes);
  if (changes.some(isDisplayedChange)) {
    await publishEntityChange(transaction, propertyId, ["devices"]);
  }
  if (changes.some(({ previous, current }) => previous?.online !== current.online)) {
    await publishEntityChange(transaction, propertyId, ["device_connections"]);
  }
}

/** A gateway reports every device when it connects, so a device with no report since `connectedAt` is unreachable. */
export async function markUnreportedDevicesOffline(
  transaction: Transaction,
  propertyId: string,
  connectedAt: Date,
): Promise<void> {
  const staleRows = await listStaleOnlineReportRows(transaction, propertyId, connectedAt);
  const offlineReports = staleRows.map((row) => ({ ...row, online: false }));
  for (const batch of chunk(offlineReports, MAX_GATEWAY_BATCH_SIZE)) {
    await storeDeviceReports(transaction, propertyId, batch);
  }
}
