import type { FakeDeviceDriver } from "../fake-gateway/fake-device-driver";
import { addMinutes, type DemoHotel, type DemoProperty, type DemoSpace } from "./demo-hotel";
import { HARDWARE_OVERRIDES, SPACE_DEFINITIONS, UNASSIGNED_HARDWARE } from "./demo-spaces";

export async function seedSpaces({ context: { database }, property }: DemoProperty): Promise<DemoSpace[]> {
  const spaces: DemoSpace[] = [];
  for (const { devices, ...columns } of SPACE_DEFINITIONS) {
    const space = await database
      .insertInto("spaces")
      .values({ ...columns, propertyId: property.id })
      .returningAll()
      .executeTakeFirstOrThrow();
    const deviceRows = devices.map(([type, name]) => ({
      propertyId: property.id,
      spaceId: space.id,
      gatewayDeviceId: `${type}-${space.name.toLowerCase().replaceAll(" ", "-")}`,
      type,
      name,
    }));
    spaces.push({
      ...space,
      devices: await database.insertInto("devices").values(deviceRows).returningAll().execute(),
    });
  }
  return spaces;
}

export async function seedHardware(
  { context: { database }, property, spaces }: DemoHotel,
  driver: FakeDeviceDriver,
): Promise<void> {
  for (const [index, { gatewayDeviceId, type }] of spaces.flatMap((space) => space.devices).entries()) {
    const overrides = HARDWARE_OVERRIDES[gatewayDeviceId];
    driver.addDevice({
      gatewayDeviceId,
      type,
      batteryPct: type === "lock" ? 98 - ((index * 7) % 45) : null,
      rssiDbm: -46 - ((index * 5) % 24),
      ...overrides,
    });
    if (overrides?.online === false) {
      const lastSeenAt = addMinutes(new Date(), -42);
      await database
        .insertInto("deviceReports")
        .values({
          propertyId: property.id,
          gatewayDeviceId,
          type,
          online: false,
          state: {},
          reportedAt: lastSeenAt,
          lastSeenAt,
        })
        .execute();
    }
  }
  for (const device of UNASSIGNED_HARDWARE) {
    driver.addDevice(device);
  }
}
