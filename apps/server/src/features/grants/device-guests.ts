import type { DeviceGuest, DeviceGuestPage, PageQuery } from "@innlatch/contracts";
import { computeDeviceAccess } from "@innlatch/domain";
import { groupBy, keyBy } from "es-toolkit";
import type { Database } from "../../database/database";
import { createOffsetPage } from "../../http/pagination";
import { getDeviceRow } from "../devices/device-repository";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import { findInHouseStayRow, listStayRowsById } from "../stays/stay-repository";
import { listNamedGrantRows } from "./grant-repository";
import { listCurrentLockKeycodeRows } from "./lock-keycode-repository";

/** The guests who can use the device now, ordered by room. A guest stays listed until the lock confirms a removal. */
export async function listDeviceGuests(
  database: Database,
  property: PropertyRow,
  deviceId: string,
  pageQuery: PageQuery,
): Promise<DeviceGuestPage> {
  const device = await getDeviceRow(database, property.id, deviceId);
  const [occupant, grants, lockKeycodes] = await Promise.all([
    findInHouseStayRow(database, property.id, device.spaceId),
    listNamedGrantRows(database, { deviceId }),
    listCurrentLockKeycodeRows(database, deviceId),
  ]);
  const grantsByStayId = keyBy(grants, (grant) => grant.stayId);
  const keycodesByStayId = groupBy(lockKeycodes, (keycode) => keycode.stayId);
  const candidateStays = await listStayRowsById(database, property.id, [
    ...(occupant === undefined ? [] : [occupant.id]),
    ...Object.keys(grantsByStayId),
    ...Object.keys(keycodesByStayId),
  ]);

  const guests = candidateStays.flatMap((stay): DeviceGuest | [] => {
    const grant = grantsByStayId[stay.id];
    const keycodes = keycodesByStayId[stay.id] ?? [];
    const access = computeDeviceAccess({ stay, device, grantAllowed: grant?.allowed ?? null, activeKeycodes: [] });
    if (!access.isOperable && keycodes.length === 0) {
      return [];
    }
    const isGrantInEffect = grant?.allowed === true && stay.status === "in_house" && device.spaceKind === "common";
    return {
      stay: toStayReference(stay, property.timeZone),
      grantedByName: isGrantInEffect ? grant.updatedByName : null,
      keycodes: keycodes.map(({ keycodeId, last2, status }) => ({ id: keycodeId, last2, lockSyncStatus: status })),
    };
  });
  return { ...createOffsetPage(guests, pageQuery), totalCount: guests.length };
}
