import { HOUR_MS } from "@innlatch/domain";
import { describe, expect, it, vi } from "vitest";
import { DriverError } from "../drivers/device-driver";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";
import {
  CODE,
  createTestKeycode,
  LOCK_ID,
  MASTER_CODE,
  OTHER_CODE,
  reviseKeycode,
  revokeKeycode,
} from "../testing/test-keycodes";
import { SYNC_RETRY_BACKOFF } from "./lock-reconciler";

const LOCK_FAULTS = [
  { fault: "is offline", online: false, mode: "respond", status: "pending", error: null },
  { fault: "is silent", online: true, mode: "timeout", status: "pending", error: null },
  { fault: "refuses", online: true, mode: "reject", status: "failed", error: "refused" },
];

function setLockCondition(driver, { online = true, mode = "respond" } = {}) {
  driver.setMode(mode);
  driver.updateDevice(LOCK_ID, { online });
}

it("reports an installation and a removal with one event each", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);

  await gateway.sendSnapshot([revokeKeycode(keycode)], { isComplete: false });

  await gateway.waitForSyncStatus(keycode, "removed");
  expect(gateway.listSyncEvents(keycode)).toMatchObject([
    { version: 1, status: "confirmed", slotIndex: 1 },
    { version: 2, status: "removed", slotIndex: null },
  ]);
});

it("installs the same digits again after a suspension", async () => {
  const { server, gateway } = await startTestGateway();
  const keycode = await createTestKeycode(server);
  const suspendedKeycode = reviseKeycode(keycode, { shouldInstall: false });
  await gateway.installKeycodes(keycode);
  await gateway.sendSnapshot([suspendedKeycode]);
  await gateway.waitForSyncStatus(keycode, "removed");

  await gateway.installKeycodes(reviseKeycode(suspendedKeycode, { shouldInstall: true }));

  expect(gateway.getSlots()).toEqual({ 1: CODE });
});

it("never overwrites or clears a slot that it did not write", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.setSlotCode(LOCK_ID, 1, MASTER_CODE);
  const keycode = await createTestKeycode(server);
  await gateway.installKeycodes(keycode);

  await gateway.sendSnapshot([revokeKeycode(keycode)]);

  await gateway.waitForSyncStatus(keycode, "removed");
  expect(gateway.getSlots()).toEqual({ 1: MASTER_CODE });
});

it("removes before it adds", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.updateDevice(LOCK_ID, { slotCount: 1 });
  const previousKeycode = await createTestKeycode(server);
  const keycode = await createTestKeycode(server, { code: OTHER_CODE });
  await gateway.installKeycodes(previousKeycode);

  await gateway.sendSnapshot([keycode, revokeKeycode(previousKeycode)]);

  expect(await waitUntil(() => gateway.listSyncEvents(keycode)[0])).toMatchObject({ status: "confirmed" });
});

it("fails with no_free_slot and recovers when a slot is released", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.updateDevice(LOCK_ID, { slotCount: 1 });
  const expiringKeycode = await createTestKeycode(server, { endsInMs: 500 });
  const keycode = await createTestKeycode(server, { code: OTHER_CODE });
  await gateway.sendSnapshot([expiringKeycode, keycode]);
  await gateway.waitForSyncStatus(keycode, "failed");

  await vi.advanceTimersByTimeAsync(500);

  await gateway.waitForSyncStatus(keycode, "confirmed");
  expect(gateway.listSyncEvents(keycode)).toMatchObject([{ error: "no_free_slot", slotIndex: null }, { slotIndex: 1 }]);
});

it("is pending until the lock is first reported", async () => {
  const { server, gateway, driver } = await startTestGateway();
  const keycode = await createTestKeycode(server, { lockIds: ["lock-102"] });
  await gateway.sendSnapshot([keycode]);
  await gateway.waitForSyncStatus(keycode, "pending");

  driver.addDevice({ gatewayDeviceId: "lock-102", type: "lock" });

  await gateway.waitForSyncStatus(keycode, "confirmed");
  expect(gateway.getSlots("lock-102")).toEqual({ 1: CODE });
});

describe.each(LOCK_FAULTS)("when the lock $fault", ({ status, error, ...condition }) => {
  it(`is ${status} until the lock recovers`, async () => {
    const { server, gateway, driver } = await startTestGateway();
    const keycode = await createTestKeycode(server);
    setLockCondition(driver, condition);
    await gateway.sendSnapshot([keycode]);
    await gateway.waitForSyncStatus(keycode, status);

    setLockCondition(driver);

    await gateway.waitForSyncStatus(keycode, "confirmed");
    expect(gateway.listSyncEvents(keycode)).toMatchObject([{ error, slotIndex: null }, { slotIndex: 1 }]);
  });

  it("is removing, with its slot, until the lock recovers", async () => {
    const { server, gateway, driver } = await startTestGateway();
    const keycode = await createTestKeycode(server);
    await gateway.installKeycodes(keycode);
    setLockCondition(driver, condition);
    await gateway.sendSnapshot([revokeKeycode(keycode)]);
    await gateway.waitForSyncStatus(keycode, "removing");

    setLockCondition(driver);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect(gateway.listSyncEvents(keycode).map((event) => event.slotIndex)).toEqual([1, 1, null]);
  });

  it("reports a code that it never wrote as removed immediately", async () => {
    const { server, gateway, driver } = await startTestGateway();
    const keycode = await createTestKeycode(server);
    setLockCondition(driver, condition);
    await gateway.sendSnapshot([keycode]);
    await gateway.waitForSyncStatus(keycode, status);

    await gateway.sendSnapshot([revokeKeycode(keycode)]);

    expect(await gateway.waitForSyncStatus(keycode, "removed")).toMatchObject({ version: 2 });
  });
});

it.each(["timeout", "refused"])("clears a slot whose write succeeded but reported %s", async (errorCode) => {
  const { server, gateway, driver } = await startTestGateway();
  vi.spyOn(driver.lockSlots, "writeSlot").mockImplementation(async (lockId, slotIndex, code) => {
    driver.setSlotCode(lockId, slotIndex, code);
    throw new DriverError(errorCode, "The confirmation was lost");
  });
  const keycode = await createTestKeycode(server);
  await gateway.sendSnapshot([keycode]);
  await waitUntil(() => gateway.listSyncEvents(keycode)[0]?.slotIndex === 1);

  await gateway.sendSnapshot([revokeKeycode(keycode)]);

  await gateway.waitForSyncStatus(keycode, "removed");
  expect(gateway.getSlots()).toEqual({});
});

it("installs other codes after the lock refuses one", async () => {
  const { server, gateway, driver } = await startTestGateway();
  driver.setSlotCode(LOCK_ID, 1, MASTER_CODE);
  const keycode = await createTestKeycode(server);

  await gateway.sendSnapshot([await createTestKeycode(server, { code: MASTER_CODE }), keycode]);

  expect(await gateway.waitForSyncStatus(keycode, "confirmed")).toMatchObject({ slotIndex: 2 });
});

describe("while a write is in flight", () => {
  const WRITE_DURATION_MS = 5_000;

  async function startSlowWrite() {
    const { server, gateway, driver } = await startTestGateway();
    const writeSlot = vi.spyOn(driver.lockSlots, "writeSlot").mockImplementationOnce(async (...slotArguments) => {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
      driver.setSlotCode(...slotArguments);
    });
    const keycode = await createTestKeycode(server);
    await gateway.sendSnapshot([keycode]);
    await waitUntil(() => writeSlot.mock.calls.length > 0);
    return { server, gateway, keycode };
  }

  it("serializes a revocation after the write", async () => {
    const { gateway, keycode } = await startSlowWrite();

    await gateway.sendSnapshot([revokeKeycode(keycode)]);
    await gateway.drainEvents();
    await vi.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    await gateway.waitForSyncStatus(keycode, "removed");
    expect(gateway.getSlots()).toEqual({});
  });

  it("reports a future keycode as scheduled without waiting", async () => {
    const { server, gateway, keycode } = await startSlowWrite();

    await gateway.sendSnapshot([keycode, await createTestKeycode(server, { code: OTHER_CODE, startsInMs: HOUR_MS })]);
    await vi.advanceTimersByTimeAsync(WRITE_DURATION_MS);

    await gateway.drainEvents();
    expect(server.listPayloads("lock_sync").map((event) => event.status)).toEqual(["scheduled", "confirmed"]);
  });
});

describe("after a failure", () => {
  async function startFailingSync() {
    const { server, gateway, driver } = await startTestGateway();
    const isSlotOccupied = vi.spyOn(driver.lockSlots, "isSlotOccupied");
    isSlotOccupied.mockRejectedValue(new DriverError("timeout", "No answer"));
    const keycode = await createTestKeycode(server);
    await gateway.sendSnapshot([keycode]);
    await gateway.waitForSyncStatus(keycode, "pending");
    return { gateway, keycode, isSlotOccupied };
  }

  it("retries with exponential backoff", async () => {
    const { isSlotOccupied } = await startFailingSync();

    await vi.advanceTimersByTimeAsync((1 + 2 + 4) * SYNC_RETRY_BACKOFF.initialDelayMs);

    expect(isSlotOccupied).toHaveBeenCalledTimes(4);
  });

  it("retries immediately on a new snapshot", async () => {
    const { gateway, keycode, isSlotOccupied } = await startFailingSync();
    isSlotOccupied.mockRestore();

    await gateway.sendSnapshot([keycode], { isComplete: false });

    expect(await gateway.waitForSyncStatus(keycode, "confirmed")).toMatchObject({ slotIndex: 1 });
  });
});
