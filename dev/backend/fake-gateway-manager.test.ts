import { expect } from "vitest";
import { replaceGateway } from "../system-tests/support/gateway-controls";
import { createInstalledKeycode, createTestProperty, createTestStay, enterKeypadCode } from "../testing";
import { it, startScopedBackend } from "../testing/api-test";

it("pairs again at its next start after another gateway has replaced it", async ({ backend, hotel }) => {
  await replaceGateway(hotel);
  await backend.gateways.stopGateway(hotel.property.id);

  const { gateway } = await backend.gateways.syncProperty(hotel.property.id);

  const { code } = await createInstalledKeycode(hotel, await createTestStay(hotel));
  expect(enterKeypadCode({ ...hotel, gateway }, code)).toBe(true);
});

it("reports the spare devices to a new property", async () => {
  const spareDevices = [{ gatewayDeviceId: "lock-spare-1", type: "lock" }];

  const { client } = await createTestProperty(await startScopedBackend({ spareDevices }));

  await expect.poll(async () => (await client.get("/devices/discovered")).data.items).toMatchObject(spareDevices);
});
