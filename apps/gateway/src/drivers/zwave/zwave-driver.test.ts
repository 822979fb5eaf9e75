import { startZwaveNetwork } from "@innlatch/dev/simulators/zwave-network";
import { ACCESS_CONTROL_EVENTS, ZWAVE_NODE_PROFILES } from "@innlatch/dev/simulators/zwave-node-profiles";
import { BatteryCCReport, BinarySwitchCCReport, DoorLockCCOperationSet, MeterCCReport } from "@zwave-js/cc";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { LOCK_ID, startZwaveHarness } from "../testing/zwave-harness";

const PLUG_ID = "zwave-7e571000-7-switch";
const CODE = "048213";

let network;
let lock;

beforeAll(async () => {
  network = await startZwaveNetwork(Object.keys(ZWAVE_NODE_PROFILES));
  lock = network.getNode("userCodeLock");
  return () => network.stop();
});

describe("discovery", () => {
  it("reports one device for each function of each node", async () => {
    const { reports } = await startZwaveHarness(network);

    await expect
      .poll(() => Object.fromEntries(reports.map((report) => [report.gatewayDeviceId, report.type])))
      .toEqual({
        "zwave-7e571000-2-lock": "lock",
        "zwave-7e571000-3-lock": "lock",
        "zwave-7e571000-4-lock": "lock",
        "zwave-7e571000-5-lock": "lock",
        "zwave-7e571000-6-dimmer": "light",
        "zwave-7e571000-7-switch": "socket",
        "zwave-7e571000-8.1-switch": "light",
        "zwave-7e571000-8.2-switch": "light",
        "zwave-7e571000-9-thermostat": "thermostat",
        "zwave-7e571000-10-thermostat": "thermostat",
        "zwave-7e571000-11-ac": "ac",
        "zwave-7e571000-11-thermostat": "thermostat",
      });
  });

  it.each([
    ["a User Code lock's battery and slots", "2-lock", { batteryPct: 80, slotCount: 30, rssiDbm: null }],
    ["a User Credential lock's slots", "4-lock", { slotCount: 10 }],
    ["no slots for a lock without a keypad", "5-lock", { slotCount: 0 }],
    ["a plug's meter and no battery", "7-switch", { energyKwh: 12.5, batteryPct: null, slotCount: null }],
    ["a thermostat's temperatures", "9-thermostat", { state: { temperatureC: 20, ambientTemperatureC: 19.4 } }],
    ["a cooling setpoint of 77 °F as 25 °C", "11-thermostat", { state: { temperatureC: 25 } }],
  ])("reports %s", async (_description, idSuffix, expectedReport) => {
    const harness = await startZwaveHarness(network);

    await harness.waitForReport(`zwave-7e571000-${idSuffix}`, expectedReport);
  });

  it("reports a node as offline until its new interview completes", async () => {
    const { reports } = await startZwaveHarness(network);

    await network.getNode("dimmer").driverNode.refreshInfo();

    await expect
      .poll(() => reports.filter((report) => report.gatewayDeviceId.endsWith("dimmer")).map((report) => report.online))
      .toEqual([true, false, true]);
  });

  it("corrects an optimistic lock state that Z-Wave JS cached before the driver connected", async () => {
    await lock.driverNode.commandClasses["Door Lock"].set(0);
    lock.ignoreCommands((command) => command instanceof DoorLockCCOperationSet);
    await lock.driverNode.setValue({ commandClass: 98, property: "targetMode" }, 255);
    expect(lock.driverNode.getValue({ commandClass: 98, property: "currentMode" })).toBe(255);
    lock.driverNode.cancelScheduledPoll({ commandClass: 98, endpoint: 0, property: "currentMode" });

    const harness = await startZwaveHarness(network);

    await harness.waitForReport(LOCK_ID, { state: { isLocked: false } });
  });
});

describe("unsolicited reports", () => {
  it("reports a plug that was switched on at the wall", async () => {
    const harness = await startZwaveHarness(network);

    await network.getNode("meteredPlug").sendReport(new BinarySwitchCCReport({ nodeId: 1, currentValue: true }));

    await harness.waitForReport(PLUG_ID, { state: { isOn: true } });
  });

  it("reports a new meter reading", async () => {
    const harness = await startZwaveHarness(network);
    const meterReport = new MeterCCReport({ nodeId: 1, type: 1, rateType: 1, scale: 0, value: 13.25, deltaTime: 0 });

    await network.getNode("meteredPlug").sendReport(meterReport);

    await harness.waitForReport(PLUG_ID, { energyKwh: 13.25 });
  });

  it.each([
    ["low", 20],
    [15, 15],
  ])("reports battery level %s as %i percent", async (level, batteryPct) => {
    const harness = await startZwaveHarness(network);

    await lock.sendReport(new BatteryCCReport({ nodeId: 1, level: 80 }));
    await lock.sendReport(new BatteryCCReport({ nodeId: 1, level }));

    await harness.waitForReport(LOCK_ID, { batteryPct });
  });
});

describe("door events", () => {
  it.each([
    ["keypadUnlock", [7], "keypad_entry", 7],
    ["keypadUnlock", [], "keypad_entry", null],
    ["userCodeUnlock", [1, 4], "keypad_entry", 260],
    ["credentialUnlock", [0, 3, 1, 1, 0, 3], "keypad_entry", 3],
    ["invalidCredential", [], "wrong_code", null],
    ["manualUnlock", [], "manual_unlock", null],
    ["manualLock", [], "manual_lock", null],
    ["jam", [], "jam", null],
  ])("maps %s with parameters %j to %s in slot %s", async (eventName, parameterBytes, action, slotIndex) => {
    const { doorEvents } = await startZwaveHarness(network);

    await lock.sendAccessControlEvent(ACCESS_CONTROL_EVENTS[eventName], parameterBytes);

    await expect.poll(() => doorEvents).toEqual([{ gatewayDeviceId: LOCK_ID, action, slotIndex }]);
  });

  it("emits no door event for a remote unlock", async () => {
    const { doorEvents } = await startZwaveHarness(network);

    await lock.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.remoteUnlock);
    await lock.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.manualLock);

    await expect.poll(() => doorEvents).toMatchObject([{ action: "manual_lock" }]);
  });

  describe("when a jammed lock locks without reporting the jam's end", () => {
    async function jamAndLock() {
      const harness = await startZwaveHarness(network);
      await harness.executeCommand(LOCK_ID, { action: "unlock" });
      await lock.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.jam);
      await harness.waitForReport(LOCK_ID, { state: { isJammed: true } });
      await harness.executeCommand(LOCK_ID, { action: "lock" });
      return harness;
    }

    it("clears the jam", async () => {
      const harness = await jamAndLock();

      expect(harness.getLastReport(LOCK_ID).state).toEqual({ isLocked: true, isJammed: false });
    });

    it("does not restore the jam from Z-Wave JS's cache on the next connection", async () => {
      await jamAndLock();

      const harness = await startZwaveHarness(network);

      expect(harness.getLastReport(LOCK_ID).state.isJammed).toBe(false);
    });
  });

  it("keeps a code that is in the state dump and in events out of logs, reports and door events", async () => {
    await lock.programCode(4, CODE);
    const { driver, doorEvents, reports, logLines } = await startZwaveHarness(network);
    const userCodeReportBytes = [0x63, 0x03, 4, 1, ...Buffer.from(CODE)];

    await driver.lockSlots.writeSlot(LOCK_ID, 4, CODE);
    await lock.sendAccessControlEvent(ACCESS_CONTROL_EVENTS.keypadUnlock, userCodeReportBytes);

    await expect.poll(() => doorEvents).toMatchObject([{ action: "keypad_entry", slotIndex: 4 }]);
    expect(JSON.stringify([doorEvents, reports, logLines])).not.toMatch(new RegExp(`\\b${CODE}\\b`));
  });
});

describe("server outage", () => {
  async function startHarnessAndStopServer() {
    const harness = await startZwaveHarness(network);
    await network.stopServer();
    onTestFinished(() => network.startServer());
    await harness.waitForReport(LOCK_ID, { online: false });
    return harness;
  }

  it("reports devices as offline with their last known values", async () => {
    const { getLastReport } = await startHarnessAndStopServer();

    expect([LOCK_ID, PLUG_ID].map(getLastReport)).toMatchObject([{ online: false, slotCount: 30 }, { online: false }]);
  });

  it("rejects a command with device_offline", async () => {
    const { executeCommand } = await startHarnessAndStopServer();

    await expect(executeCommand(LOCK_ID, { action: "unlock" })).rejects.toMatchObject({ code: "device_offline" });
  });

  it("reconnects and reports what changed during the outage", async () => {
    const harness = await startZwaveHarness(network);
    await network.stopServer();
    await lock.sendReport(new BatteryCCReport({ nodeId: 1, level: 42 }));

    await network.startServer();

    await harness.waitForReport(LOCK_ID, { online: true, batteryPct: 42, slotCount: 30 });
  });
});
