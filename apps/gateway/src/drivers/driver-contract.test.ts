import { deviceReportSchema } from "@innlatch/contracts/gateway";
import { FakeDeviceDriver } from "@innlatch/dev/fake-gateway/fake-device-driver";
import { startMqttBroker } from "@innlatch/dev/simulators/mqtt-broker";
import { SimulatedShellyDevice } from "@innlatch/dev/simulators/shelly-device";
import { startZwaveNetwork } from "@innlatch/dev/simulators/zwave-network";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { createShellyDriver } from "./shelly/shelly-driver";
import { startDriverHarness } from "./testing/driver-harness";
import { LOCK_ID, startZwaveHarness } from "./testing/zwave-harness";

const CODE = "048213";
const TURN_ON = { action: "turn_on" };

let zwaveNetwork;

beforeAll(async () => {
  zwaveNetwork = await startZwaveNetwork(["userCredentialLock", "meteredPlug"]);
  return () => zwaveNetwork.stop();
});

// Each fixture starts with its switch off and, where it has a lock, with slots 1 and 2 empty.

function startFakeFixture() {
  const driver = new FakeDeviceDriver();
  driver.addDevice({ gatewayDeviceId: "socket", type: "socket" });
  driver.addDevice({ gatewayDeviceId: "lock", type: "lock" });
  driver.updateDevice("socket", { state: { isOn: false } });
  return {
    ...startDriverHarness(() => driver),
    switchId: "socket",
    lockId: "lock",
    powerOffSwitch: () => driver.updateDevice("socket", { online: false }),
    powerOnSwitch: () => driver.updateDevice("socket", { online: true }),
    readIsOn: () => driver.getDevice("socket").state.isOn,
    powerOffLock: () => driver.updateDevice("lock", { online: false }),
    enterCode: (code) => driver.enterKeypadCode("lock", code),
  };
}

async function startZwaveFixture() {
  const harness = await startZwaveHarness(zwaveNetwork);
  const switchId = "zwave-7e571000-3-switch";
  const lock = zwaveNetwork.getNode("userCredentialLock");
  const plug = zwaveNetwork.getNode("meteredPlug");
  await lock.driverNode.accessControl.deleteAllUsers();
  await harness.executeCommand(switchId, { action: "turn_off" });
  return {
    ...harness,
    switchId,
    lockId: LOCK_ID,
    async powerOffSwitch() {
      plug.powerOff();
      await plug.driverNode.ping();
    },
    powerOnSwitch: () => plug.reset(),
    readIsOn: async () => (await plug.driverNode.commandClasses["Binary Switch"].get()).currentValue,
    powerOffLock: () => lock.powerOff(),
    enterCode: (code) => lock.enterCode(code),
  };
}

async function startShellyFixture() {
  const broker = await startMqttBroker();
  onTestFinished(() => broker.stop());
  const plug = new SimulatedShellyDevice({ brokerUrl: broker.url, deviceId: "plug", relays: [{ output: false }] });
  await plug.powerOn();
  onTestFinished(() => plug.powerOff());
  const harness = startDriverHarness((logger) => createShellyDriver({ url: broker.url, logger }));
  await harness.waitForReport("plug:0", { online: true });
  return {
    ...harness,
    switchId: "plug:0",
    powerOffSwitch: () => plug.powerOff(),
    powerOnSwitch: () => plug.powerOn(),
    readIsOn: () => plug.relays[0].output,
  };
}

const LOCK_FIXTURES = [
  ["fake", startFakeFixture],
  ["Z-Wave", startZwaveFixture],
];

describe.each([...LOCK_FIXTURES, ["Shelly", startShellyFixture]])("%s driver", (_name, startFixture) => {
  it("emits reports that the gateway protocol accepts", async () => {
    const { reports } = await startFixture();

    expect(deviceReportSchema.array().min(1).parse(reports)).toEqual(reports);
  });

  it("reports the new state before a command resolves", async () => {
    const { executeCommand, getLastReport, readIsOn, switchId } = await startFixture();

    await executeCommand(switchId, TURN_ON);

    expect(getLastReport(switchId).state).toEqual({ isOn: true });
    expect(await readIsOn()).toBe(true);
  });

  it("resolves a command that the device already satisfies", async () => {
    const { executeCommand, switchId } = await startFixture();

    await expect(executeCommand(switchId, { action: "turn_off" })).resolves.toBeUndefined();
  });

  it("rejects an expired command with timeout and does not execute it", async () => {
    const { executeCommand, readIsOn, switchId } = await startFixture();

    await expect(executeCommand(switchId, TURN_ON, AbortSignal.abort())).rejects.toMatchObject({ code: "timeout" });

    expect(await readIsOn()).toBe(false);
  });

  it("rejects an action that the device lacks with refused", async () => {
    const { executeCommand, switchId } = await startFixture();

    await expect(executeCommand(switchId, { action: "unlock" })).rejects.toMatchObject({ code: "refused" });
  });

  it("rejects an unknown gatewayDeviceId with unknown_device", async () => {
    const { executeCommand } = await startFixture();

    await expect(executeCommand("missing", TURN_ON)).rejects.toMatchObject({ code: "unknown_device" });
  });

  it("rejects a command for a device without power with device_offline", async () => {
    const { executeCommand, waitForReport, powerOffSwitch, switchId } = await startFixture();

    await powerOffSwitch();
    await waitForReport(switchId, { online: false });

    await expect(executeCommand(switchId, TURN_ON)).rejects.toMatchObject({ code: "device_offline" });
  });

  it("reports a device as online once it has power again", async () => {
    const { waitForReport, powerOffSwitch, powerOnSwitch, switchId } = await startFixture();
    await powerOffSwitch();
    await waitForReport(switchId, { online: false });

    await powerOnSwitch();

    await waitForReport(switchId, { online: true, state: { isOn: false } });
  });

  it("emits no report when it stops", async () => {
    const { driver, reports } = await startFixture();
    const reportCount = reports.length;

    await driver.stop();

    expect(reports).toHaveLength(reportCount);
  });
});

describe.each(LOCK_FIXTURES)("%s driver's locks", (_name, startFixture) => {
  it.each([
    ["lock", true],
    ["unlock", false],
  ])("reports the state after %s", async (action, isLocked) => {
    const { executeCommand, getLastReport, lockId } = await startFixture();

    await executeCommand(lockId, { action });

    expect(getLastReport(lockId).state).toMatchObject({ isLocked });
  });

  it("emits keypad_entry with the slot of a written code", async () => {
    const { driver, doorEvents, enterCode, lockId } = await startFixture();
    await driver.lockSlots.writeSlot(lockId, 2, CODE);

    await enterCode(CODE);

    await expect.poll(() => doorEvents).toEqual([{ gatewayDeviceId: lockId, action: "keypad_entry", slotIndex: 2 }]);
  });

  it("emits wrong_code for a cleared code", async () => {
    const { driver, doorEvents, enterCode, lockId } = await startFixture();
    await driver.lockSlots.writeSlot(lockId, 2, CODE);
    await driver.lockSlots.clearSlot(lockId, 2);

    await enterCode(CODE);

    await expect.poll(() => doorEvents).toEqual([{ gatewayDeviceId: lockId, action: "wrong_code", slotIndex: null }]);
  });

  it("accepts a repeated write", async () => {
    const { driver, lockId } = await startFixture();
    await driver.lockSlots.writeSlot(lockId, 2, CODE);

    await driver.lockSlots.writeSlot(lockId, 2, CODE);

    expect(await driver.lockSlots.isSlotOccupied(lockId, 2)).toBe(true);
  });

  it("clears an empty slot", async () => {
    const { driver, lockId } = await startFixture();

    await driver.lockSlots.clearSlot(lockId, 2);

    expect(await driver.lockSlots.isSlotOccupied(lockId, 2)).toBe(false);
  });

  it("refuses a duplicate code and leaves the slot free", async () => {
    const { driver, lockId } = await startFixture();
    await driver.lockSlots.writeSlot(lockId, 1, CODE);

    await expect(driver.lockSlots.writeSlot(lockId, 2, CODE)).rejects.toMatchObject({ code: "refused" });

    expect(await driver.lockSlots.isSlotOccupied(lockId, 2)).toBe(false);
  });

  it("refuses a slotIndex above slotCount", async () => {
    const { driver, getLastReport, lockId } = await startFixture();

    const result = driver.lockSlots.writeSlot(lockId, getLastReport(lockId).slotCount + 1, CODE);

    await expect(result).rejects.toMatchObject({ code: "refused" });
  });

  it("rejects a removal from a lock without power with device_offline", async () => {
    const { driver, powerOffLock, lockId } = await startFixture();
    await powerOffLock();

    await expect(driver.lockSlots.clearSlot(lockId, 2)).rejects.toMatchObject({ code: "device_offline" });
  });
});
