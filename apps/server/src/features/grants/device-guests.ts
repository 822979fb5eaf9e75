import type { DeviceGuest, DeviceGuestPage, PageQuery } from "@innlatch/contracts";
import { computeDeviceAccess } from "@innlatch/domain";
import { groupBy, keyBy } from "es-toolkit";
import type { Database } from "../../database/database";
import { createOffsetPage } from "../../http/pagination";
import { getDeviceRow, type DeviceRow } from "../devices/device-repository";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import { findInHouseStayRow, listStayRowsById } from "../stays/stay-repository";
import { listNamedGrantRows, type NamedGrantRow } from "./grant-repository";
import { listCurrentLockKeycodeRows, listCurrentLockStayIds } from "./lock-keycode-repository";

/** The stays whose guest page can operate the device now, ordered by room. */
async function listOperatorStayIds(
  database: Database,
  propertyId: string,
  device: DeviceRow,
  grantsByStayId: Record<string, NamedGrantRow>,
): Promise<string[]> {
  const occupant = await findInHouseStayRow(database, propertyId, device.spaceId);
  const candidateIds = Object.keys(grantsByStayId).concat(occupant?.id ?? []);
  const candidates = await listStayRowsById(database, propertyId, candidateIds);
  return candidates
    .filter((stay) => {
      const grantAllowed = grantsByStayId[stay.id]?.allowed ?? null;
      return computeDeviceAccess({ stay, device, grantAllowed, activeKeycodes: [] }).isOperable;
    })
    .map((stay) => stay.id);
}

/** The guests who can use the device now, ordered by room. A guest stays listed until the lock confirms a removal. */
export async function listDeviceGuests(
  database: Database,
  property: PropertyRow,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<DeviceGuestPage> {
  const device = await getDeviceRow(database, property.id, deviceId);
  const grantsByStayId = keyBy(await listNamedGrantRows(database, { deviceId }), (grant) => grant.stayId);
  const stayIds =
    device.type === "lock"
      ? await listCurrentLockStayIds(database, deviceId)
      : await listOperatorStayIds(database, property.id, device, grantsByStayId);

  const page = createOffsetPage(stayIds, pageQuery);
  const stays = await listStayRowsById(database, property.id, page.items);
  const lockKeycodes = await listCurrentLockKeycodeRows(database, deviceId, page.items);
  const keycodesByStayId = groupBy(lockKeycodes, (keycode) => keycode.stayId);

  const items = stays.map((stay): DeviceGuest => {
    const grant = grantsByStayId[stay.id];
    const keycodes = keycodesByStayId[stay.id] ?? [];
    const isGrantInEffect = grant?.allowed === true && stay.status === "in_house" && device.spaceKind === "common";
    return {
      stay: toStayReference(stay, property.timeZone),
      grantedByName: isGrantInEffect ? grant.updatedByName : null,
      keycodes: keycodes.map(({ keycodeId, last2, status }) => ({ id: keycodeId, last2, lockSyncStatus: status })),
    };
  });
  return { items, nextCursor: page.nextCursor, totalCount: stayIds.length };
}
