import { startMqttBroker } from "@innlatch/dev/simulators/mqtt-broker";
import { SimulatedShellyDevice } from "@innlatch/dev/simulators/shelly-device";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { startDriverHarness } from "../testing/driver-harness";
import { createShellyDriver } from "./shelly-driver";

const DEVICE_ID = "shellyplus1pm-a8032abe54dc";
const SWITCH_ID = `${DEVICE_ID}:0`;
const PASSWORD = "s3cret p@ss:/#";
const TURN_ON = { action: "turn_on" };

let broker;

beforeEach(async () => {
  broker = await startMqttBroker({ password: PASSWORD });
  onTestFinished(() => broker.stop());
});

async function startTestDevice(options = {}) {
  const relays = [{ output: false, energyWh: 1500 }];
  const device = new SimulatedShellyDevice({ brokerUrl: broker.url, deviceId: DEVICE_ID, relays, ...options });
  await device.powerOn();
  onTestFinished(() => device.powerOff());
  return device;
}

function startTestDriver(timings = {}) {
  return startDriverHarness((logger) =>
    createShellyDriver({ url: broker.url, logger, timings: { reconnectDelayMs: 20, ...timings } }),
  );
}

async function startOnlineDevice(timings) {
  const device = await startTestDevice();
  const harness = startTestDriver(timings);
  await harness.waitForReport(SWITCH_ID, { online: true });
  return { device, harness };
}

async function startBrokerAgain(password = PASSWORD) {
  broker = await startMqttBroker({ port: broker.port, password });
}

describe("discovery", () => {
  it("reports a metered relay with its RSSI and its energy in kWh", async () => {
    const { harness } = await startOnlineDevice();

    expect(harness.reports).toEqual([
      {
        gatewayDeviceId: SWITCH_ID,
        type: "socket",
        online: true,
        state: { isOn: false },
        batteryPct: null,
        rssiDbm: -58,
        energyKwh: 1.5,
        slotCount: null,
      },
    ]);
  });

  it("reports a relay without a meter that connects after the driver", async () => {
    const harness = startTestDriver();
    await expect.poll(() => harness.logLines).toEqual([expect.stringContaining("Connected to the MQTT broker")]);

    await startTestDevice({ relays: [{ output: true }] });

    await harness.waitForReport(SWITCH_ID, { type: "light", state: { isOn: true }, energyKwh: null });
  });

  it("finds a device whose online message was not retained", async () => {
    await startTestDevice({ shouldRetainOnline: false });

    await startTestDriver().waitForReport(SWITCH_ID, { online: true });
  });

  it.each(["room-101", "hotel/101", "hotel/101/light"])("finds a device with topic prefix %s", async (topicPrefix) => {
    await startTestDevice({ topicPrefix });

    await startTestDriver().waitForReport(`${topicPrefix}:0`, { online: true });
  });
});

describe("status", () => {
  it.each([
    ["a wall switch", { output: true }, { state: { isOn: true }, energyKwh: 1.5 }],
    ["a meter tick", { energyWh: 1750 }, { state: { isOn: false }, energyKwh: 1.75 }],
    ["a meter reset", { energyWh: 0 }, { state: { isOn: false }, energyKwh: 0 }],
  ])("overlays the notification of %s on the known state", async (_description, change, expectedReport) => {
    const { device, harness } = await startOnlineDevice();

    device.updateRelay(0, change);

    await harness.waitForReport(SWITCH_ID, { ...expectedReport, rssiDbm: -58 });
  });

  it.each([
    [-82, -82],
    [0, null],
  ])("polls an RSSI of %i and reports %s", async (rssiDbm, expectedRssiDbm) => {
    const { device, harness } = await startOnlineDevice({ statusPollIntervalMs: 20 });

    device.rssiDbm = rssiDbm;

    await harness.waitForReport(SWITCH_ID, { rssiDbm: expectedRssiDbm });
  });

  it.each([
    "{",
    "null",
    '{"method":"NotifyEvent","params":{"events":[]}}',
    '{"method":"NotifyStatus","params":{"switch:0":{"output":"on"},"wifi":null}}',
    '{"method":"NotifyStatus","params":{"switch:0":{"id":0,"errors":null,"aenergy":null}}}',
  ])("keeps the state after the notification %s", async (payload) => {
    const { device, harness } = await startOnlineDevice();

    await device.publishText("events/rpc", payload);
    device.updateRelay(0, { energyWh: 2000 });

    await harness.waitForReport(SWITCH_ID, { energyKwh: 2, state: { isOn: false }, rssiDbm: -58 });
    expect(harness.reports).toHaveLength(2);
  });

  it("reports a connected device as offline while it does not answer polls", async () => {
    const { device, harness } = await startOnlineDevice({ statusPollIntervalMs: 20, requestTimeoutMs: 500 });

    device.mode = "timeout";
    await harness.waitForReport(SWITCH_ID, { online: false });

    device.mode = "respond";
    await harness.waitForReport(SWITCH_ID, { online: true });
  });
});

describe("commands", () => {
  it("switches only the addressed channel of a multi-channel device", async () => {
    const device = await startTestDevice({ relays: [{ output: false }, { output: false }] });
    const harness = startTestDriver();
    await harness.waitForReport(`${DEVICE_ID}:1`, { online: true });

    await harness.executeCommand(`${DEVICE_ID}:1`, TURN_ON);

    expect(device.relays).toEqual([{ output: false }, { output: true }]);
    expect([0, 1].map((channel) => harness.getLastReport(`${DEVICE_ID}:${channel}`).state.isOn)).toEqual([false, true]);
  });

  it.each([
    ["reject", "refused", "error -109"],
    ["overload", "refused", "has output false after turn_on"],
    ["timeout", "timeout", "no response within 1000 ms"],
  ])("rejects a command for a device in %s mode with %s", async (mode, code, messagePart) => {
    const { device, harness } = await startOnlineDevice({ requestTimeoutMs: 1000, statusPollIntervalMs: 2000 });
    device.mode = mode;

    const result = harness.executeCommand(SWITCH_ID, TURN_ON);

    await expect(result).rejects.toMatchObject({ code, message: expect.stringContaining(messagePart) });
    expect(harness.getLastReport(SWITCH_ID).state).toEqual({ isOn: false });
  });
});

describe("broker outage", () => {
  it("rejects a command during the outage and does not deliver it after reconnecting", async () => {
    const { device, harness } = await startOnlineDevice();
    await broker.stop();
    await harness.waitForReport(SWITCH_ID, { online: false });

    await expect(harness.executeCommand(SWITCH_ID, TURN_ON)).rejects.toMatchObject({ code: "device_offline" });
    await startBrokerAgain();
    await device.powerOn();

    await harness.waitForReport(SWITCH_ID, { online: true });
    expect(device.receivedRequests.map((request) => request.method)).not.toContain("Switch.Set");
  });

  it("rejects a command in flight and does not repeat it after reconnecting", async () => {
    const { device, harness } = await startOnlineDevice();
    device.mode = "timeout";
    const result = harness.executeCommand(SWITCH_ID, TURN_ON).catch((error) => error);

    await broker.stop();
    expect(await result).toMatchObject({ code: "timeout" });
    await startBrokerAgain();
    device.mode = "respond";
    await device.powerOn();

    await harness.waitForReport(SWITCH_ID, { online: true });
    expect(device.relays[0].output).toBe(false);
  });

  async function restartBrokerWithOtherPassword(harness) {
    await broker.stop();
    await startBrokerAgain("another password");
    await expect.poll(() => harness.logLines.join()).toContain("Not authorized");
  }

  it("logs a refused password without the credentials", async () => {
    const { harness } = await startOnlineDevice();

    await restartBrokerWithOtherPassword(harness);

    expect(harness.logLines.join()).not.toMatch(/s3cret|mqtt:\/\//);
  });

  it("connects once the broker accepts a password that it had refused", async () => {
    const { device, harness } = await startOnlineDevice();
    await restartBrokerWithOtherPassword(harness);

    await broker.stop();
    await startBrokerAgain();
    await device.powerOn();

    await harness.waitForReport(SWITCH_ID, { online: true });
  });
});
