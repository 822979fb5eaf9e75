import { RELOCK_DELAY_MS } from "@innlatch/domain";
import { expect, it, vi } from "vitest";
import { DriverError } from "../drivers/device-driver";
import { startTestGateway } from "../testing/test-gateway";
import { LOCK_ID } from "../testing/test-keycodes";

const ROOM_UNLOCK = { relockDelayMs: RELOCK_DELAY_MS };
const RELOCK_EVENT = { type: "automatic_lock", gatewayDeviceId: LOCK_ID, cause: "relock", error: null };

async function startRelockFixture() {
  const { server, gateway, driver } = await startTestGateway();

  /** Advances the clock and returns every `automatic_lock` event so far. */
  async function listRelocksAfter(durationMs) {
    await vi.advanceTimersByTimeAsync(durationMs);
    await gateway.drainEvents();
    return server.listPayloads("automatic_lock");
  }
  return { gateway, driver, listRelocksAfter };
}

it("locks the door exactly relockDelayMs after the unlock", async () => {
  const { gateway, driver, listRelocksAfter } = await startRelockFixture();

  await gateway.sendCommand(ROOM_UNLOCK);

  expect(await listRelocksAfter(RELOCK_DELAY_MS - 1)).toEqual([]);
  expect(await listRelocksAfter(1)).toEqual([RELOCK_EVENT]);
  expect(driver.getDevice(LOCK_ID).state.isLocked).toBe(true);
});

it("does not relock without relockDelayMs", async () => {
  const { gateway, listRelocksAfter } = await startRelockFixture();

  await gateway.sendCommand({ relockDelayMs: null });

  expect(await listRelocksAfter(RELOCK_DELAY_MS)).toEqual([]);
});

it("restarts the delay on a second unlock", async () => {
  const { gateway, listRelocksAfter } = await startRelockFixture();
  await gateway.sendCommand(ROOM_UNLOCK);
  vi.advanceTimersByTime(10_000);

  await gateway.sendCommand(ROOM_UNLOCK);

  expect(await listRelocksAfter(RELOCK_DELAY_MS - 1)).toEqual([]);
  expect(await listRelocksAfter(1)).toEqual([RELOCK_EVENT]);
});

it("runs a relock that became due while the gateway was stopped", async () => {
  const { gateway, listRelocksAfter } = await startRelockFixture();
  await gateway.sendCommand(ROOM_UNLOCK);
  await gateway.stop();
  vi.advanceTimersByTime(2 * RELOCK_DELAY_MS);

  await gateway.start();

  expect(await listRelocksAfter(1)).toEqual([RELOCK_EVENT]);
});

it("cancels the relock on an explicit lock", async () => {
  const { gateway, listRelocksAfter } = await startRelockFixture();
  await gateway.sendCommand(ROOM_UNLOCK);

  await gateway.sendCommand({ command: { action: "lock" } });

  expect(await listRelocksAfter(RELOCK_DELAY_MS)).toEqual([]);
});

it.each(["lock", "unlock"])("keeps the relock when a later %s is refused", async (action) => {
  const { gateway, driver, listRelocksAfter } = await startRelockFixture();
  await gateway.sendCommand(ROOM_UNLOCK);
  vi.spyOn(driver, "executeCommand").mockRejectedValueOnce(new DriverError("refused", "Refused"));

  await gateway.sendCommand({ ...ROOM_UNLOCK, command: { action } });

  expect(await listRelocksAfter(RELOCK_DELAY_MS)).toEqual([RELOCK_EVENT]);
});

it.each([
  ["timeout", false, [RELOCK_EVENT]],
  ["refused", false, [RELOCK_EVENT]],
  ["device_offline", false, [RELOCK_EVENT]],
  ["timeout", true, []],
])("after driver error %s, relocks only an open door (isLocked: %s)", async (errorCode, isLocked, expectedEvents) => {
  const { gateway, driver, listRelocksAfter } = await startRelockFixture();
  vi.spyOn(driver, "executeCommand").mockRejectedValueOnce(new DriverError(errorCode, "No confirmation"));
  await gateway.sendCommand(ROOM_UNLOCK);

  driver.updateDevice(LOCK_ID, { state: { isLocked } });

  expect(await listRelocksAfter(RELOCK_DELAY_MS)).toEqual(expectedEvents);
});

it("reports a failed relock and retries it when the lock returns", async () => {
  const { gateway, driver, listRelocksAfter } = await startRelockFixture();
  await gateway.sendCommand(ROOM_UNLOCK);
  driver.updateDevice(LOCK_ID, { online: false });
  await listRelocksAfter(RELOCK_DELAY_MS);

  driver.updateDevice(LOCK_ID, { online: true });

  expect(await listRelocksAfter(1)).toEqual([{ ...RELOCK_EVENT, error: "device_offline" }, RELOCK_EVENT]);
});
