import { computeDeviceAccess, type DeviceAccess } from "@innlatch/domain";
import { keyBy, sortBy } from "es-toolkit";
import type { Database } from "../../database/database";
import { listGrantableDeviceRows, type DeviceRow } from "../devices/device-repository";
import { listActiveKeycodeRows } from "../keycodes/keycode-repository";
import { listSpaceRowsById } from "../spaces/space-repository";
import type { StayRow } from "../stays/stay-repository";
import { listNamedGrantRows, type NamedGrantRow } from "./grant-repository";
import { listStayLockKeycodeRows, type LockKeycodeRow } from "./lock-keycode-repository";

export interface StayDeviceAccess extends DeviceAccess {
  device: DeviceRow;
  floor: number | null;
  grant: NamedGrantRow | undefined;
  lockKeycodes: LockKeycodeRow[];
}

/** The stay's access to each device of its room and of the common areas. The room is first, then the entrances. */
export async function listStayDeviceAccess(database: Database, stay: StayRow): Promise<StayDeviceAccess[]> {
  const devices = await listGrantableDeviceRows(database, stay.propertyId, stay.roomId);
  const spaceIds = devices.map((device) => device.spaceId);
  const spacesById = keyBy(await listSpaceRowsById(database, stay.propertyId, spaceIds), (space) => space.id);
  const grants = await listNamedGrantRows(database, { stayId: stay.id });
  const activeKeycodes = await listActiveKeycodeRows(database, stay);
  const lockKeycodes = await listStayLockKeycodeRows(database, stay.id);

  const accessList = devices.map((device) => {
    const grant = grants.find(({ deviceId }) => deviceId === device.id);
    return {
      ...computeDeviceAccess({ stay, device, grantAllowed: grant?.allowed ?? null, activeKeycodes }),
      device,
      floor: spacesById[device.spaceId]?.floor ?? null,
      grant,
      lockKeycodes: lockKeycodes.filter(({ deviceId }) => deviceId === device.id),
    };
  });
  return sortBy(accessList, [
    ({ device }) => device.spaceKind !== "room",
    ({ device }) => !spacesById[device.spaceId]?.isDefaultKeycodeSpace,
  ]);
}
