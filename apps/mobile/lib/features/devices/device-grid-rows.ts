import type { Device } from "@innlatch/contracts";

export interface DeviceGridRow {
  first: Device;
  second?: Device;
  isFirstOfSpace: boolean;
}

/** Pairs `devices`, which are ordered by space, so that each space starts a new row. */
export function createDeviceGridRows(devices: readonly Device[]): DeviceGridRow[] {
  const rows: DeviceGridRow[] = [];
  for (const device of devices) {
    const lastRow = rows.at(-1);
    const isFirstOfSpace = lastRow?.first.spaceId !== device.spaceId;
    if (lastRow === undefined || isFirstOfSpace || lastRow.second !== undefined) {
      rows.push({ first: device, isFirstOfSpace });
    } else {
      lastRow.second = device;
    }
  }
  return rows;
}
