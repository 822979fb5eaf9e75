import { computeDeviceAccess, type DeviceAccess } from "@innlatch/domain";
import { sql } from "kysely";
import type { Database } from "../../database/database";
import { queryDeviceRows, type DeviceRow } from "../devices/device-repository";
import { listActiveKeycodeRows } from "../keycodes/keycode-repository";
import type { StayRow } from "../stays/stay-repository";
import { listNamedGrantRows, type NamedGrantRow } from "./grant-repository";
import { listLockKeycodeRows, type LockKeycodeRow } from "./lock-keycode-repository";

export interface StayDeviceAccess extends DeviceAccess {
  device: DeviceRow;
  grant: NamedGrantRow | undefined;
  lockKeycodes: LockKeycodeRow[];
}

/** The stay's access to each device of its room and of the common areas, room first. */
export async function listStayDeviceAccess(database: Database, stay: StayRow): Promise<StayDeviceAccess[]> {
  const devices = await queryDeviceRows(database, stay.propertyId, [
    sql`(spaces.kind = 'common' OR spaces.id = ${stay.roomId})`,
  ]);
  const grants = await listNamedGrantRows(database, { stayId: stay.id });
  const activeKeycodes = await listActiveKeycodeRows(database, stay);
  const lockKeycodes = await listLockKeycodeRows(database, { stayId: stay.id });

  return devices.map((device) => {
    const grant = grants.find(({ deviceId }) => deviceId === device.id);
    return {
      ...computeDeviceAccess({ stay, device, grantAllowed: grant?.allowed ?? null, activeKeycodes }),
      device,
      grant,
      lockKeycodes: lockKeycodes.filter(({ deviceId }) => deviceId === device.id),
    };
  });
}
