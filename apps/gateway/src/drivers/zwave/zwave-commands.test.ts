import { startZwaveNetwork } from "@innlatch/dev/simulators/zwave-network";
import { DoorLockCCOperationGet, DoorLockCCOperationReport, DoorLockCCOperationSet, DoorLockMode } from "@zwave-js/cc";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { LOCK_ID, startZwaveHarness } from "../testing/zwave-harness";

const PLUG_ID = "zwave-7e571000-3-switch";
const DIMMER_ID = "zwave-7e571000-4-dimmer";
const RELAY_IDS = ["zwave-7e571000-5.1-switch", "zwave-7e571000-5.2-switch"];
const THERMOSTAT_ID = "zwave-7e571000-6-thermostat";
const AC_ID = "zwave-7e571000-7-ac";
const AC_THERMOSTAT_ID = "zwave-7e571000-7-thermostat";
const SLEEPING_THERMOSTAT_ID = "zwave-7e571000-8-thermostat";

const UNLOCK = { action: "unlock" };
const TURN_ON = { action: "turn_on" };
const TURN_OFF = { action: "turn_off" };

let network;
let lock;
let harness;

beforeAll(async () => {
  network = await startZwaveNetwork([
    "userCodeLock",
    "meteredPlug",
    "dimmer",
    "dualRelay",
    "thermostat",
    "fahrenheitAirConditioner",
    "sleepingThermostat",
  ]);
  lock = network.getNode("userCodeLock");
  return () => network.stop();
});

beforeEach(async () => {
  harness = await startZwaveHarness(network);
  await harness.executeCommand(LOCK_ID, { action: "lock" });
  lock.reset();
});

function isLockOperation(command) {
  return command instanceof DoorLockCCOperationSet;
}

/** Occupies the radio with a command to an unreachable node, and resolves with that command's error. */
function occupyRadio() {
  network.getNode("meteredPlug").powerOff();
  return harness.executeCommand(PLUG_ID, TURN_ON).catch((error) => error);
}

describe("device types", () => {
  it.each([
    [DIMMER_ID, true],
    [DIMMER_ID, false],
    [AC_ID, true],
    [AC_ID, false],
  ])("switches %s to isOn %s", async (gatewayDeviceId, isOn) => {
    await harness.executeCommand(gatewayDeviceId, isOn ? TURN_OFF : TURN_ON);

    await harness.executeCommand(gatewayDeviceId, isOn ? TURN_ON : TURN_OFF);

    expect(harness.getLastReport(gatewayDeviceId).state).toEqual({ isOn });
  });

  it("switches only the addressed endpoint of a dual relay", async () => {
    await harness.executeCommand(RELAY_IDS[1], TURN_ON);

    expect(RELAY_IDS.map((id) => harness.getLastReport(id).state.isOn)).toEqual([false, true]);
    expect(network.getNode("dualRelay").receivedCommands[0]).toMatchObject({ endpointIndex: 2, targetValue: true });
  });

  it("sets a Celsius heating setpoint", async () => {
    await harness.executeCommand(THERMOSTAT_ID, { action: "set_temperature", temperatureC: 22.5 });

    expect(network.getNode("thermostat").receivedCommands[0]).toMatchObject({ setpointType: 1, value: 22.5, scale: 0 });
    expect(harness.getLastReport(THERMOSTAT_ID).state.temperatureC).toBe(22.5);
  });

  it("sends 22 °C to a Fahrenheit air conditioner as a cooling setpoint of 72 °F", async () => {
    await harness.executeCommand(AC_THERMOSTAT_ID, { action: "set_temperature", temperatureC: 22 });

    const [command] = network.getNode("fahrenheitAirConditioner").receivedCommands;
    expect(command).toMatchObject({ setpointType: 2, value: 72, scale: 1 });
    expect(harness.getLastReport(AC_THERMOSTAT_ID).state.temperatureC).toBe(22);
  });

  it("turns an air conditioner on in the mode that it had before it was turned off", async () => {
    const modeApi = network.getNode("fahrenheitAirConditioner").driverNode.commandClasses["Thermostat Mode"];
    const heatMode = 1;
    await modeApi.set(heatMode);
    await modeApi.get();
    await harness.waitForReport(AC_ID, { state: { isOn: true } });

    await harness.executeCommand(AC_ID, TURN_OFF);
    await harness.executeCommand(AC_ID, TURN_ON);

    expect(await modeApi.get()).toMatchObject({ mode: heatMode });
  });

  it("refuses a command for a sleeping node instead of queuing it until the next wake-up", async () => {
    const result = harness.executeCommand(SLEEPING_THERMOSTAT_ID, { action: "set_temperature", temperatureC: 21 });

    await expect(result).rejects.toMatchObject({ code: "refused" });
  });
});

describe("confirmation", () => {
  it("rejects with refused and never reports the optimistic state when the bolt does not move", async () => {
    lock.ignoreCommands(isLockOperation);
    const previousReportCount = harness.reports.length;

    await expect(harness.executeCommand(LOCK_ID, UNLOCK)).rejects.toMatchObject({ code: "refused" });

    expect(harness.reports.slice(previousReportCount)).toEqual([]);
  });

  it("keeps polling while the bolt is still moving", async () => {
    let remainingPollCount = 3;
    const handles = [false, false, false, false];
    const movingReport = new DoorLockCCOperationReport({
      nodeId: 1,
      currentMode: 254,
      insideHandlesCanOpenDoor: handles,
      outsideHandlesCanOpenDoor: handles,
    });
    lock.injectFault({
      handleCC: (_controller, _node, command) =>
        command instanceof DoorLockCCOperationGet && remainingPollCount-- > 0
          ? { action: "sendCC", cc: movingReport }
          : undefined,
    });

    await harness.executeCommand(LOCK_ID, UNLOCK);

    expect(harness.getLastReport(LOCK_ID).state.isLocked).toBe(false);
  });

  it("reports an unknown state after an unanswered unlock, until the lock answers again", async () => {
    lock.ignoreCommands((command) => command instanceof DoorLockCCOperationGet);

    await expect(harness.executeCommand(LOCK_ID, UNLOCK)).rejects.toMatchObject({ code: "timeout" });
    expect(harness.getLastReport(LOCK_ID).state.isLocked).toBeUndefined();

    lock.reset();
    await harness.waitForReport(LOCK_ID, { state: { isLocked: false } });
  });
});

describe("radio queue", () => {
  it("never transmits an unlock that expires behind an unreachable node", async () => {
    const expiryController = new AbortController();
    const blockingResult = occupyRadio();
    const unlockResult = harness.executeCommand(LOCK_ID, UNLOCK, expiryController.signal);
    await expect.poll(() => network.getNode("meteredPlug").receivedCommands, { interval: 5 }).not.toEqual([]);

    expiryController.abort();

    await expect(unlockResult).rejects.toMatchObject({ code: "timeout" });
    await blockingResult;
    await harness.executeCommand(DIMMER_ID, TURN_OFF);
    expect(lock.receivedCommands.filter(isLockOperation)).toEqual([]);
  });

  it("transmits an unlock before commands and slot queries that were queued earlier", async () => {
    const receivedCommands = [];
    for (const node of [lock, network.getNode("dimmer")]) {
      node.injectFault({ handleCC: (_controller, _node, command) => void receivedCommands.push(command) });
    }

    await Promise.all([
      harness.executeCommand(PLUG_ID, TURN_ON),
      harness.driver.lockSlots.isSlotOccupied(LOCK_ID, 1),
      harness.executeCommand(DIMMER_ID, TURN_OFF),
      harness.executeCommand(LOCK_ID, UNLOCK),
    ]);

    expect(receivedCommands[0]).toBeInstanceOf(DoorLockCCOperationSet);
  });

  it("keeps an unlock behind an earlier lock command for the same door", async () => {
    await Promise.all([
      harness.executeCommand(PLUG_ID, TURN_ON),
      harness.executeCommand(LOCK_ID, { action: "lock" }),
      harness.executeCommand(LOCK_ID, UNLOCK),
    ]);

    expect(lock.receivedCommands.filter(isLockOperation).map((command) => command.mode)).toEqual([255, 0]);
  });

  it("resolves an unlock that expires after its transmission, so that the gateway can lock again", async () => {
    const expiryController = new AbortController();
    lock.injectFault({ handleCC: () => expiryController.abort() });

    await harness.executeCommand(LOCK_ID, UNLOCK, expiryController.signal);

    expect(expiryController.signal.aborted).toBe(true);
    expect(harness.getLastReport(LOCK_ID).state.isLocked).toBe(false);
  });
});

describe("dead nodes", () => {
  it("reports the state of a revived lock whose unlocking was never reported", async () => {
    await lock.driverNode.commandClasses["Door Lock"].set(DoorLockMode.Unsecured);
    lock.powerOff();
    await lock.driverNode.ping();
    await harness.waitForReport(LOCK_ID, { online: false, state: { isLocked: true } });

    lock.reset();

    await harness.waitForReport(LOCK_ID, { online: true, state: { isLocked: false } });
  });

  it("revives a node that has power again while another stays dead", async () => {
    await occupyRadio();
    lock.powerOff();
    await expect(harness.executeCommand(LOCK_ID, UNLOCK)).rejects.toMatchObject({ code: "device_offline" });
    await harness.waitForReport(LOCK_ID, { online: false });

    network.getNode("meteredPlug").reset();

    await harness.waitForReport(PLUG_ID, { online: true });
    expect(harness.getLastReport(LOCK_ID).online).toBe(false);
  });
});
