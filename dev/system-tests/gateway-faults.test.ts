import { DAY_MS } from "@innlatch/domain";
import { describe, expect, vi } from "vitest";
import {
  backdateOutages,
  createInstalledKeycode,
  createTestDevice,
  createTestKeycode,
  createTestStay,
  fetchKeycode,
  fetchOperations,
  getInstantInHours,
  setDeviceOnline,
  setGatewayConnected,
  waitForAlerts,
  waitForLockSyncStatus,
  waitForOperationResult,
} from "../testing";
import { it } from "../testing/api-test";
import { listLockCodes, replaceGateway } from "./support/gateway-controls";
import { startGatewayProcess } from "./support/gateway-process";

// Several tests start a gateway process, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

describe("SIGKILL of the gateway during a slot write", () => {
  async function interruptWrite(hotel, writeBreakpoint) {
    const gatewayProcess = await startGatewayProcess(hotel, { writeBreakpoint });
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));
    await gatewayProcess.waitForBreakpoint();
    await gatewayProcess.kill();
    return { gatewayProcess, keycode };
  }

  it.for(["before", "after"])(
    "%s the lock stores the code ends with the code in one slot",
    async (breakpoint, { hotel }) => {
      const { gatewayProcess, keycode } = await interruptWrite(hotel, breakpoint);

      const restartedHotel = await gatewayProcess.restart();

      await waitForLockSyncStatus(hotel, keycode, "confirmed");
      expect(listLockCodes(restartedHotel)).toEqual([keycode.code]);
    },
  );

  it("does not leave a code on the lock that is revoked before the restart", async ({ hotel }) => {
    const { gatewayProcess, keycode } = await interruptWrite(hotel, "after");
    await hotel.client.delete(`/keycodes/${keycode.id}`);

    const restartedHotel = await gatewayProcess.restart();

    await waitForLockSyncStatus(hotel, keycode, "removed");
    expect(listLockCodes(restartedHotel)).toEqual([]);
  });
});

describe.for([3, -3])("a gateway whose clock is off by %i days", (dayCount) => {
  it("installs the code that is valid now and no other", async ({ hotel }) => {
    await startGatewayProcess(hotel, { clockOffsetMs: dayCount * DAY_MS });
    const stay = await createTestStay(hotel, { checkOutAt: getInstantInHours(120) });

    const currentKeycode = await createTestKeycode(hotel, stay, { validTo: getInstantInHours(24) });
    const futureKeycode = await createTestKeycode(hotel, stay, { validFrom: getInstantInHours(48) });

    await expect
      .poll(() => fetchKeycode(hotel, currentKeycode))
      .toMatchObject({ lockSyncs: [{ status: "confirmed" }] });
    await expect.poll(() => fetchKeycode(hotel, futureKeycode)).toMatchObject({ lockSyncs: [{ status: "scheduled" }] });
  });
});

it("executes a command on a gateway whose clock is past the command's expiry", async ({ hotel }) => {
  await startGatewayProcess(hotel, { clockOffsetMs: DAY_MS });

  const { data: operation } = await hotel.client.post(`/devices/${hotel.lock.id}/commands`, { action: "unlock" });

  expect(await waitForOperationResult(hotel, operation)).toMatchObject({ result: "done" });
});

describe("a gateway that lost its disk", () => {
  it("keeps an installed code until it is revoked", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await replaceGateway(hotel);
    const newKeycode = await createInstalledKeycode(hotel, stay);
    const codesBeforeRevocation = listLockCodes(hotel);

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await waitForLockSyncStatus(hotel, keycode, "removed");
    expect(codesBeforeRevocation).toEqual([keycode.code, newKeycode.code]);
    expect(listLockCodes(hotel)).toEqual([newKeycode.code]);
  });

  it("raises an alert for a scheduled code whose digits are lost", async ({ hotel }) => {
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel, { checkInAt: getInstantInHours(0.5) }));
    await waitForLockSyncStatus(hotel, keycode, "scheduled");

    await replaceGateway(hotel);

    expect(await waitForAlerts(hotel, ["keycode_not_installed"])).toMatchObject([
      { params: { cause: "code_missing" } },
    ]);
  });
});

describe("a revoked code whose slot the previous gateway never reported", () => {
  const UNKNOWN_SLOT_STATE = { status: "active", lockSyncs: [{ status: "removing", error: "slot_unknown" }] };

  /** The gateway receives a keycode for an offline lock, and then loses its connection. */
  async function createUnconfirmedKeycode(hotel) {
    await setDeviceOnline(hotel, hotel.lock, false);
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));
    const query = "SELECT FROM keycodes WHERE id = $1 AND encrypted_code IS NULL";
    await expect.poll(() => hotel.backend.context.pool.query(query, [keycode.id])).toMatchObject({ rowCount: 1 });
    await setGatewayConnected(hotel, false);
    return keycode;
  }

  /** The disconnected gateway writes the code to slot 1 before it is replaced. */
  async function revokeUnreportedKeycode(hotel) {
    const keycode = await createUnconfirmedKeycode(hotel);
    hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { online: true });
    await expect.poll(() => listLockCodes(hotel)).toEqual([keycode.code]);
    const { gateway } = await replaceGateway(hotel);
    await hotel.client.delete(`/keycodes/${keycode.id}`);
    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject(UNKNOWN_SLOT_STATE);
    return { keycode, gateway };
  }

  it("raises an alert while the lock accepts it", async ({ hotel }) => {
    const { keycode } = await revokeUnreportedKeycode(hotel);

    await backdateOutages(hotel, DAY_MS);

    expect(await waitForAlerts(hotel, ["keycode_not_removed"])).toMatchObject([{ params: { cause: "slot_unknown" } }]);
    expect(listLockCodes(hotel)).toEqual([keycode.code]);
  });

  it("is not reported as removed after a restart", async ({ hotel }) => {
    const { keycode, gateway } = await revokeUnreportedKeycode(hotel);

    await gateway.restart();
    await createInstalledKeycode(hotel, { id: keycode.stayId, roomId: hotel.room.id });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject(UNKNOWN_SLOT_STATE);
  });

  it("becomes revoked once it is deleted at the lock", async ({ hotel }) => {
    const { keycode, gateway } = await revokeUnreportedKeycode(hotel);

    gateway.driver.setSlotCode(hotel.lock.gatewayDeviceId, 1, null);

    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
  });

  it("becomes revoked when it was never written, although the lock has a master code", async ({ hotel }) => {
    const keycode = await createUnconfirmedKeycode(hotel);
    const masterCode = keycode.last2 === "11" ? "222222" : "111111";
    hotel.gateway.driver.setSlotCode(hotel.lock.gatewayDeviceId, 1, masterCode);
    await replaceGateway(hotel);
    await setDeviceOnline(hotel, hotel.lock, true);

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
    expect(listLockCodes(hotel)).toEqual([masterCode]);
  });

  it("is not reported as removed while the lock masks the code of another slot", async ({ hotel }) => {
    const keycode = await createUnconfirmedKeycode(hotel);
    const { gateway } = await replaceGateway(hotel);
    vi.spyOn(gateway.driver.lockSlots, "readCodeSuffix").mockImplementation(async (_id, slotIndex) =>
      slotIndex === 30 ? "" : null,
    );
    await setDeviceOnline(hotel, hotel.lock, true);

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject(UNKNOWN_SLOT_STATE);
  });
});

describe("deleting a lock", () => {
  const ABANDONED_REMOVALS = [{ result: "failed", error: "device_deleted" }];

  it("ends the pending removal of a revoked code that the online lock refuses", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    const clearSlot = vi.spyOn(hotel.gateway.driver.lockSlots, "clearSlot");
    hotel.gateway.driver.setMode("reject");
    await hotel.client.delete(`/keycodes/${keycode.id}`);
    // By the retry, the gateway has sent its only report of the refusal.
    await expect.poll(() => clearSlot.mock.calls.length).toBeGreaterThan(1);

    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    expect(await fetchOperations(hotel, { action: "keycode_remove" })).toMatchObject(ABANDONED_REMOVALS);
  });

  it("ends the removal of an active code when the online lock does not answer", async ({ hotel }) => {
    await createInstalledKeycode(hotel, await createTestStay(hotel));
    hotel.gateway.driver.setMode("timeout");

    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    await expect.poll(() => fetchOperations(hotel, { action: "keycode_remove" })).toMatchObject(ABANDONED_REMOVALS);
  });

  it("and adding it again shows a code that it still holds as not yet revoked", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    hotel.gateway.driver.setMode("reject");
    await hotel.client.delete(`/keycodes/${keycode.id}`);
    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    await createTestDevice(hotel, {
      spaceId: hotel.room.id,
      type: "lock",
      gatewayDeviceId: hotel.lock.gatewayDeviceId,
    });
    const keycodeWhileHeld = await fetchKeycode(hotel, keycode);
    hotel.gateway.driver.setMode("respond");

    expect(keycodeWhileHeld).toMatchObject({ status: "active", lockSyncs: [{ status: "removing" }] });
    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
  });
});
