import { createShellyDriver } from "@innlatch/gateway/drivers/shelly/shelly-driver";
import { LOCK_ID } from "@innlatch/gateway/drivers/testing/zwave-harness";
import { createZwaveDriver } from "@innlatch/gateway/drivers/zwave/zwave-driver";
import { pairGateway, startGateway } from "@innlatch/gateway/gateway";
import { createTemporaryDirectory } from "@innlatch/gateway/testing/test-environment";
import { beforeAll, beforeEach, expect, it, onTestFinished } from "vitest";
import { startMqttBroker } from "../simulators/mqtt-broker";
import { SimulatedShellyDevice } from "../simulators/shelly-device";
import { startZwaveNetwork } from "../simulators/zwave-network";
import {
  createInHouseStay,
  createInstalledKeycode,
  createTestDevice,
  createTestKeycode,
  createTestProperty,
  createTestSpace,
  fetchDevice,
  fetchKeycode,
  fetchOperations,
  getResponseData,
  startTestBackend,
  waitForLockSyncStatus,
  waitForOperationResult,
} from "../testing";
import { createPairingToken } from "./support/gateway-controls";
import { createLogRecorder } from "./support/log-recorder";

/** Innlatch never issues repeated digits, so this cannot equal a guest's code. */
const MASTER_CODE = "999999";

let backend;
let network;
let broker;
let mockLock;
let hotel;
let gatewayLogLines;

beforeAll(async () => {
  [backend, network, broker] = await Promise.all([
    startTestBackend({ shouldPairGateways: false }),
    startZwaveNetwork(["userCodeLock"]),
    startMqttBroker(),
  ]);
  mockLock = network.getNode("userCodeLock");
  return () => Promise.all([backend.stop(), network.stop(), broker.stop()]);
});

beforeEach(async () => {
  for (const slotIndex of [1, 2]) {
    await mockLock.driverNode.accessControl.deleteUser(slotIndex);
  }
  const property = await createTestProperty(backend);
  await startGatewayWithRealDrivers(property);
  const room = await createTestSpace(property, { name: "101" });
  const lock = await createTestDevice(property, { spaceId: room.id, type: "lock", gatewayDeviceId: LOCK_ID });
  hotel = { ...property, room, lock };
});

async function startGatewayWithRealDrivers(property) {
  const dataDirectory = await createTemporaryDirectory();
  await pairGateway({ serverUrl: backend.url, token: await createPairingToken(property), dataDirectory });

  const { logger, logLines } = createLogRecorder("trace");
  gatewayLogLines = logLines;
  const drivers = [
    createZwaveDriver({ url: network.url, logger, timings: { reconnectDelayMs: 20 } }),
    createShellyDriver({ url: broker.url, logger }),
  ];
  const gateway = await startGateway({ dataDirectory, drivers, logger });
  onTestFinished(() => gateway.stop());
}

async function checkOutAndWaitForRevocation(stay, keycode) {
  await getResponseData(hotel.client.post(`/stays/${stay.id}/check-out`));
  await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
}

async function executeCommand(device, action) {
  const operation = await getResponseData(hotel.client.post(`/devices/${device.id}/commands`, { action }));
  return waitForOperationResult(hotel, operation);
}

it("writes a keycode issued through the API to the lock's first slot", async () => {
  const stay = await createInHouseStay(hotel);

  const { code } = await createInstalledKeycode(hotel, stay);

  expect(await mockLock.readCodes()).toEqual({ 1: code });
});

it("lists a keypad entry in the operations history under its keycode", async () => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);

  await mockLock.enterCode(keycode.code);

  await expect
    .poll(() => fetchOperations(hotel, { action: "keypad_entry" }))
    .toMatchObject([{ actorType: "guest", stayId: stay.id, keycodeId: keycode.id, deviceId: hotel.lock.id }]);
});

it("clears the guest's slot at check-out and keeps the master code", async () => {
  await mockLock.programCode(1, MASTER_CODE);
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  expect(await mockLock.readCodes()).toEqual({ 1: MASTER_CODE, 2: keycode.code });

  await checkOutAndWaitForRevocation(stay, keycode);

  expect(await mockLock.readCodes()).toEqual({ 1: MASTER_CODE });
});

it("installs a keycode issued during a Z-Wave JS outage once its server is back", async () => {
  const stay = await createInHouseStay(hotel);
  await network.stopServer();
  const keycode = await createTestKeycode(hotel, stay);
  await expect.poll(() => fetchDevice(hotel, hotel.lock)).toMatchObject({ online: false });

  await network.startServer();

  await waitForLockSyncStatus(hotel, keycode, "confirmed");
  expect(await mockLock.readCodes()).toEqual({ 1: keycode.code });
});

it("logs no plain code from issue to removal", async () => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  await mockLock.enterCode(keycode.code);

  await checkOutAndWaitForRevocation(stay, keycode);

  expect(gatewayLogLines.join()).toContain(keycode.id);
  expect(gatewayLogLines.join()).not.toMatch(new RegExp(`\\b${keycode.code}\\b`));
});

it("routes commands to the Z-Wave and Shelly drivers of one gateway", async () => {
  const plug = new SimulatedShellyDevice({ brokerUrl: broker.url, deviceId: "plug", relays: [{ output: false }] });
  await plug.powerOn();
  onTestFinished(() => plug.powerOff());
  const socket = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "socket", gatewayDeviceId: "plug:0" });

  const operations = await Promise.all([executeCommand(hotel.lock, "lock"), executeCommand(socket, "turn_on")]);

  expect(operations).toMatchObject([{ result: "done" }, { result: "done" }]);
  expect(await fetchDevice(hotel, hotel.lock)).toMatchObject({ state: { isLocked: true }, batteryPct: 80 });
  expect(await fetchDevice(hotel, socket)).toMatchObject({ state: { isOn: true }, rssiDbm: -58 });
});
