import { MAX_GATEWAY_BATCH_SIZE } from "@innlatch/contracts/gateway";
import { expect, it, vi } from "vitest";
import { startTestGateway } from "../testing/test-gateway";
import { LOCK_ID } from "../testing/test-keycodes";
import { REPORT_COALESCING_MS } from "./device-reporter";

/** Returns the `device_states` batches after the initial one. */
async function listLaterBatches(server, gateway) {
  await gateway.drainEvents();
  const [, ...messages] = server.listMessages("device_states");
  return messages.map((message) => message.devices);
}

it("reports every device on each connection, in batches", async () => {
  const { server, gateway, driver } = await startTestGateway();
  await gateway.disconnect();
  for (let index = 0; index < MAX_GATEWAY_BATCH_SIZE; index += 1) {
    driver.addDevice({ gatewayDeviceId: `light-${index}`, type: "light" });
  }

  await gateway.reconnect();

  expect((await listLaterBatches(server, gateway)).map((batch) => batch.length)).toEqual([MAX_GATEWAY_BATCH_SIZE, 1]);
});

it("reports a new device without the coalescing delay", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const device = { gatewayDeviceId: "ac-101", type: "ac", state: { isOn: true }, rssiDbm: -80, energyKwh: 1.5 };

  driver.addDevice(device);

  const expectedReport = { ...device, online: true, batteryPct: null, slotCount: null };
  expect(await listLaterBatches(server, gateway)).toEqual([[expectedReport]]);
});

it("coalesces changes into the latest state", async () => {
  const { server, gateway, driver } = await startTestGateway();

  driver.updateDevice(LOCK_ID, { batteryPct: 50 });
  driver.updateDevice(LOCK_ID, { batteryPct: 15 });
  vi.advanceTimersByTime(REPORT_COALESCING_MS);

  expect(await listLaterBatches(server, gateway)).toMatchObject([[{ batteryPct: 15 }]]);
});

it.each([
  ["unchanged", {}],
  ["invalid", { batteryPct: NaN }],
])("omits an %s report", async (_description, patch) => {
  const { server, gateway, driver } = await startTestGateway();

  driver.updateDevice(LOCK_ID, patch);
  vi.advanceTimersByTime(REPORT_COALESCING_MS);

  expect(await listLaterBatches(server, gateway)).toEqual([]);
});
