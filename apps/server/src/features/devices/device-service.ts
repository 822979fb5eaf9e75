import {
  deviceSchema,
  type Device,
  type DeviceListQuery,
  type DevicePage,
  type DiscoveredDevice,
  type Page,
  type PageQuery,
  type StayReference,
} from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { createOffsetPage, createPage, parseCursor } from "../../http/pagination";
import { parseSearchTerms } from "../../http/search-terms";
import { formatOptionalInstant } from "../../time/hotel-time";
import type { PropertyRow } from "../properties/property-repository";
import { getSpaceRow } from "../spaces/space-repository";
import { spaceCursorSchema } from "../spaces/space-service";
import { getCurrentStaysByRoom } from "../stays/room-occupancy";
import { listUnassignedReportRows } from "./device-report-repository";
import { countDevicesByFilter, getDeviceRow, listDeviceRows, type DeviceRow } from "./device-repository";

const deviceCursorSchema = deviceSchema
  .pick({ spaceKind: true, type: true, id: true })
  .extend({ spaceName: spaceCursorSchema.shape.name });

function toDevice(row: DeviceRow, currentStays: Map<string, StayReference>, timeZone: string): Device {
  return {
    ...row,
    lastSeenAt: formatOptionalInstant(row.lastSeenAt, timeZone),
    currentStay: currentStays.get(row.spaceId) ?? null,
  };
}

export async function getDevice(database: Database, property: PropertyRow, deviceId: string): Promise<Device> {
  const row = await getDeviceRow(database, property.id, deviceId);
  return toDevice(row, await getCurrentStaysByRoom(database, property, [row.spaceId]), property.timeZone);
}

export async function listDevices(
  database: Database,
  property: PropertyRow,
  { filter, spaceId, search, cursor, limit }: DeviceListQuery,
): Promise<DevicePage> {
  const space = spaceId === undefined ? undefined : await getSpaceRow(database, property.id, spaceId);
  const [rows, counts] = await Promise.all([
    listDeviceRows(database, property.id, {
      filter,
      spaceId: space?.id,
      searchTerms: parseSearchTerms(search),
      cursor: parseCursor(cursor, deviceCursorSchema),
      rowCount: limit + 1,
    }),
    countDevicesByFilter(database, property.id),
  ]);
  const spaceIds = rows.map((row) => row.spaceId);
  const currentStays = await getCurrentStaysByRoom(database, property, spaceIds);
  const page = createPage(rows, limit, {
    toItem: (row) => toDevice(row, currentStays, property.timeZone),
    toCursor: ({ spaceKind, spaceName, type, id }) => ({ spaceKind, spaceName, type, id }),
  });
  return { ...page, counts };
}

export async function listDiscoveredDevices(
  database: Database,
  propertyId: string,
  query: PageQuery,
): Promise<Page<DiscoveredDevice>> {
  return createOffsetPage(await listUnassignedReportRows(database, propertyId), query);
}
