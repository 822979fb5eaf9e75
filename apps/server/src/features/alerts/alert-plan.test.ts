import { MINUTE_MS } from "@innlatch/domain";
import { describe, expect, it } from "vitest";
import { addMilliseconds } from "../../time/date-arithmetic";
import { hasAlertChanges, planAlertChanges } from "./alert-plan";

const NOW = new Date("2027-06-11T10:00:00Z");

function getTimeInMinutes(minuteCount) {
  return addMilliseconds(NOW, minuteCount * MINUTE_MS);
}

function createPlan(overrides) {
  const emptyLists = {
    openAlerts: [],
    devices: [],
    currentStays: [],
    lockSyncs: [],
    failedMessages: [],
    earlyRequests: [],
  };
  const gateway = { connectionId: "connection", lastSeenAt: NOW };
  return planAlertChanges(
    { propertyId: "property", gateway, gatewayRecoveredAt: null, ...emptyLists, ...overrides },
    NOW,
  );
}

function createOpenAlerts(overrides) {
  return createPlan(overrides).raisedAlerts.map((content, index) => ({ ...content, id: `alert-${index}` }));
}

function createOfflineGateway(minuteCount) {
  return { connectionId: null, lastSeenAt: getTimeInMinutes(-minuteCount) };
}

function createDevice(overrides) {
  return { id: "lock", spaceId: "room", batteryPct: 90, isJammed: false, offlineSince: null, ...overrides };
}

function createOfflineDevices(deviceCount) {
  return Array.from({ length: deviceCount }, (_, index) =>
    createDevice({ id: `device-${index}`, offlineSince: getTimeInMinutes(-10) }),
  );
}

function createLockSync(overrides = {}) {
  const ids = { keycodeId: "keycode", stayId: "stay", deviceId: "lock" };
  const startTime = getTimeInMinutes(-30);
  return {
    ...ids,
    target: "present",
    status: "pending",
    error: null,
    statusChangedAt: startTime,
    validFrom: startTime,
    ...overrides,
  };
}

describe("planAlertChanges", () => {
  it.each([
    [20, 1],
    [0, 1],
    [21, 0],
    [null, 0],
  ])("for a battery level of %s raises %i alerts", (batteryPct, alertCount) => {
    expect(createPlan({ devices: [createDevice({ batteryPct })] }).raisedAlerts).toHaveLength(alertCount);
  });

  it("keeps low_battery open when the level becomes unknown", () => {
    const openAlerts = createOpenAlerts({ devices: [createDevice({ batteryPct: 5 })] });

    expect(createPlan({ openAlerts, devices: [createDevice({ batteryPct: null })] }).clearedAlertIds).toEqual([]);
  });

  it.each([
    ["an offline gateway", { gateway: createOfflineGateway(4) }, 1],
    ["an offline device", { devices: [createDevice({ offlineSince: getTimeInMinutes(-2) })] }, 3],
    ["a pending keycode that is valid", { lockSyncs: [createLockSync({ statusChangedAt: NOW })] }, 5],
    ["a pending keycode that starts later", { lockSyncs: [createLockSync({ validFrom: getTimeInMinutes(90) })] }, 95],
    ["a removal", { lockSyncs: [createLockSync({ target: "absent", status: "removing", statusChangedAt: NOW })] }, 5],
    [
      "a suspended keycode",
      { lockSyncs: [createLockSync({ target: "suspended", status: "suspended", validFrom: getTimeInMinutes(90) })] },
      30,
    ],
  ])("schedules the alert for %s instead of raising it early", (_, state, minuteCount) => {
    expect(createPlan(state)).toMatchObject({ raisedAlerts: [], nextDueAt: getTimeInMinutes(minuteCount) });
  });

  it("raises one alert for all the keycodes that are missing from one lock", () => {
    const lockSyncs = [createLockSync(), createLockSync({ keycodeId: "keycode-2", stayId: "stay-2" })];

    expect(createPlan({ lockSyncs }).raisedAlerts).toMatchObject([{ subjectId: "lock", affectedCount: 2 }]);
  });

  it("raises one alert for a keycode whose digits are missing for all its locks", () => {
    const lockSyncs = ["lock", "entrance"].map((deviceId) =>
      createLockSync({ deviceId, status: "failed", error: "code_missing" }),
    );

    expect(createPlan({ lockSyncs }).raisedAlerts).toMatchObject([{ subjectId: "stay", affectedCount: 1 }]);
  });

  it("merges more than five offline devices into one alert", () => {
    expect(createPlan({ devices: createOfflineDevices(6) }).raisedAlerts).toMatchObject([
      { deviceId: null, affectedCount: 6 },
    ]);
  });

  it("raises only gateway_offline during a gateway outage", () => {
    const state = {
      gateway: createOfflineGateway(10),
      devices: createOfflineDevices(2),
      lockSyncs: [createLockSync()],
    };

    expect(createPlan(state).raisedAlerts).toMatchObject([{ type: "gateway_offline", affectedCount: 1 }]);
  });

  it("leaves open alerts unchanged during a short gateway outage", () => {
    const state = { devices: createOfflineDevices(2), lockSyncs: [createLockSync()] };

    const plan = createPlan({ ...state, openAlerts: createOpenAlerts(state), gateway: createOfflineGateway(1) });

    expect(hasAlertChanges(plan)).toBe(false);
  });

  it("gives a recovered gateway five minutes to sync its backlog", () => {
    const plan = createPlan({ gatewayRecoveredAt: getTimeInMinutes(-1), lockSyncs: [createLockSync()] });

    expect(plan).toMatchObject({ raisedAlerts: [], nextDueAt: getTimeInMinutes(4) });
  });

  it("raises nothing for a new property without a gateway", () => {
    expect(createPlan({ gateway: undefined })).toMatchObject({ raisedAlerts: [], nextDueAt: null });
  });

  it("raises gateway_offline when keycodes wait for an unpaired gateway", () => {
    const plan = createPlan({ gateway: undefined, lockSyncs: [createLockSync()] });

    expect(plan.raisedAlerts).toMatchObject([{ type: "gateway_offline" }]);
  });
});
