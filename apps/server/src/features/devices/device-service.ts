import {
  createSpaceBodySchema,
  deviceSchema,
  type CreateDeviceBody,
  type Device,
  type DeviceListQuery,
  type DevicePage,
  type StayReference,
} from "@innlatch/contracts";
import { DEFAULT_DEVICE_NAMES } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { createPage, parseCursor } from "../../http/pagination";
import { parseSearchTerms } from "../../http/search-terms";
import { formatOptionalInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import { reassignLockSyncs } from "../lock-sync/lock-sync-repository";
import { syncPropertyKeycodes } from "../lock-sync/lock-sync-service";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { getSpaceRow } from "../spaces/space-repository";
import { getCurrentStaysByRoom } from "../stays/room-occupancy";
import { countDevicesByFilter, getDeviceRow, insertDevice, listDeviceRows, type DeviceRow } from "./device-repository";

const deviceCursorSchema = deviceSchema
  .pick({ spaceKind: true, type: true, id: true })
  .extend({ spaceName: createSpaceBodySchema.shape.name });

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
  const [rows, counts] = await Promise.all([
    listDeviceRows(database, property.id, {
      filter,
      spaceId,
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

export function createDevice(
  database: Database,
  member: Member,
  { name = "", ...body }: CreateDeviceBody,
): Promise<Device> {
  return runPropertyTransaction(database, member.propertyId, async (transaction) => {
    const space = await getSpaceRow(transaction, member.propertyId, body.spaceId);
    const { id } = await insertDevice(transaction, {
      ...body,
      propertyId: member.propertyId,
      name: name === "" ? DEFAULT_DEVICE_NAMES[body.type] : name,
    });
    await recordOperation(transaction, member, { action: "device_create", deviceId: id, spaceId: space.id });
    if (body.type === "lock") {
      await reassignLockSyncs(transaction, member.propertyId, body.gatewayDeviceId, id);
      await syncPropertyKeycodes(transaction, member, "device_change");
    }
    await publishEntityChange(transaction, member.propertyId, ["devices", "spaces", "grants"]);
    return getDevice(transaction, member.property, id);
  });
}
