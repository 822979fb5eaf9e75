import path from "node:path";
import { HOUR_MS } from "@innlatch/domain";
import { createTemporaryDirectory, useFakeClock } from "@innlatch/gateway/testing/test-environment";
import { expect, it, onTestFinished, vi } from "vitest";
import { FakeDeviceDriver } from "./fake-device-driver";

function startTestDriver(options) {
  const driver = new FakeDeviceDriver(options);
  const doorEvents = [];
  driver.addDevice({ gatewayDeviceId: "lock", type: "lock" });
  driver.start({ onDeviceReport: vi.fn(), onDoorEvent: (event) => doorEvents.push(event) });
  onTestFinished(() => driver.stop());
  return { driver, doorEvents };
}

it("keeps an existing device when it is added again", () => {
  const { driver } = startTestDriver();
  driver.updateDevice("lock", { batteryPct: 15 });

  driver.addDevice({ gatewayDeviceId: "lock", type: "lock", batteryPct: 100 });

  expect(driver.getDevice("lock").batteryPct).toBe(15);
});

it("accepts a stored code while the lock is offline", () => {
  const { driver } = startTestDriver();
  driver.updateDevice("lock", { online: false, slots: { 3: "048291" } });

  expect(driver.enterKeypadCode("lock", "048291")).toBe(true);
});

it("delivers an offline lock's events only when it returns", () => {
  const { driver, doorEvents } = startTestDriver();
  driver.updateDevice("lock", { online: false });
  driver.turnLockManually("lock", false);
  const offlineEventCount = doorEvents.length;

  driver.updateDevice("lock", { online: true });

  expect(offlineEventCount).toBe(0);
  expect(doorEvents).toEqual([{ gatewayDeviceId: "lock", action: "manual_unlock", slotIndex: null }]);
});

it("refuses commands while the lock is jammed", async () => {
  const { driver } = startTestDriver();
  driver.jamLock("lock");

  const result = driver.executeCommand("lock", { action: "unlock" }, new AbortController().signal);

  await expect(result).rejects.toMatchObject({ code: "refused" });
});

it.each([
  [true, 0.9],
  [false, 0],
])("meters an hour of air conditioning with isOn %s as %d kWh", (isOn, expectedKwh) => {
  useFakeClock();
  const { driver } = startTestDriver();
  driver.addDevice({ gatewayDeviceId: "ac", type: "ac", state: { isOn } });

  vi.advanceTimersByTime(HOUR_MS);

  expect(driver.getDevice("ac").energyKwh).toBeCloseTo(expectedKwh);
});

it("restores the slots from hardwareFile", async () => {
  const hardwareFile = path.join(await createTemporaryDirectory(), "hardware.jsonl");
  const { driver } = startTestDriver({ hardwareFile });

  await driver.lockSlots.writeSlot("lock", 2, "048291");

  expect(new FakeDeviceDriver({ hardwareFile }).getDevice("lock").slots).toEqual({ 2: "048291" });
});
