import {
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestDevice,
  createTestKeycode,
  createTestStay,
  enterKeypadCode,
  fetchKeycode,
  fetchOperations,
  getImminentInstant,
  getInstantInHours,
  setDeviceOnline,
  setGatewayConnected,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("installation", () => {
  it("finishes the push operation when the lock confirms", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));

    expect(await fetchOperations(hotel, { action: "keycode_add" })).toMatchObject([
      { result: "done", actorId: hotel.admin.id, deviceId: hotel.lock.id, keycodeId: keycode.id },
    ]);
  });

  it("keeps a future code off the lock", async ({ hotel }) => {
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel, { checkInAt: getInstantInHours(4) }));

    await waitForLockSyncStatus(hotel, keycode, "scheduled");

    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("appends a system operation when a scheduled code is installed", async ({ hotel }) => {
    await createInstalledKeycode(hotel, await createTestStay(hotel), { validFrom: getImminentInstant() });

    expect(await fetchOperations(hotel, { action: "keycode_add" })).toMatchObject([
      { actorType: "system", result: "done", params: { cause: "schedule" } },
      { actorType: "member", result: "done" },
    ]);
  });

  it("installs a code on an offline lock when the lock returns", async ({ hotel }) => {
    await setDeviceOnline(hotel, hotel.lock, false);
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));
    expect(keycode.lockSyncs).toMatchObject([{ status: "pending", isDeviceOnline: false }]);

    await setDeviceOnline(hotel, hotel.lock, true);

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("installs a code that was issued while the gateway was offline", async ({ hotel }) => {
    await setGatewayConnected(hotel, false);
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));

    await setGatewayConnected(hotel, true);

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("installs existing codes on a newly added lock", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));

    const secondLock = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "lock" });

    await waitForLockSyncStatus(hotel, keycode, "confirmed", secondLock);
    expect(enterKeypadCode(hotel, keycode.code, secondLock)).toBe(true);
  });

  it("fails with no_free_slot when the lock is full", async ({ hotel }) => {
    hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { slotCount: 1 });
    const stay = await createTestStay(hotel);
    await createInstalledKeycode(hotel, stay);

    const keycode = await createTestKeycode(hotel, stay);

    await waitForLockSyncStatus(hotel, keycode, "failed");
    expect(await fetchOperations(hotel, { result: "failed" })).toMatchObject([{ error: "no_free_slot" }]);
  });

  it("appends a recovery operation when a refused code is later accepted", async ({ hotel }) => {
    hotel.gateway.driver.setMode("reject");
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));
    await waitForLockSyncStatus(hotel, keycode, "failed");

    hotel.gateway.driver.setMode("respond");

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(await fetchOperations(hotel, { action: "keycode_add" })).toMatchObject([
      { result: "done", params: { cause: "recovery" } },
      { result: "failed", error: "refused" },
    ]);
  });
});

describe("removal", () => {
  it("keeps a revoked keycode active until an offline lock confirms the removal", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    await setDeviceOnline(hotel, hotel.lock, false);

    const response = await hotel.client.delete(`/keycodes/${keycode.id}`);
    expect(response.data).toMatchObject({ status: "active", lockSyncs: [{ status: "removing" }] });

    await setDeviceOnline(hotel, hotel.lock, true);
    await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
  });

  it("fails an unfinished push as superseded when the keycode is revoked", async ({ hotel }) => {
    await setGatewayConnected(hotel, false);
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    expect(await fetchOperations(hotel, { action: "keycode_add" })).toMatchObject([{ error: "superseded" }]);
  });

  it("expires a keycode after validTo and records one timed removal", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel), {
      validTo: getImminentInstant(),
    });

    await expect
      .poll(() => fetchKeycode(hotel, keycode))
      .toMatchObject({ status: "expired", lockSyncs: [{ status: "removed" }] });

    expect(await fetchOperations(hotel, { action: "keycode_remove" })).toMatchObject([
      { actorType: "system", params: { cause: "expiry" } },
    ]);
  });
});

describe("an occupied room", () => {
  it("suspends the arriving guest's code on the room and not on common areas", async ({ hotel }) => {
    const entrance = await createSpaceWithLock(hotel, { name: "Entrance", kind: "common" });
    await createOverdueStay(hotel);
    const stay = await createTestStay(hotel);

    const keycode = await createTestKeycode(hotel, stay, { spaceIds: [stay.roomId, entrance.space.id] });

    const { lockSyncs } = await waitForLockSyncStatus(hotel, keycode, "confirmed", entrance.lock);
    expect(lockSyncs.map((lockSync) => lockSync.status)).toEqual(["suspended", "confirmed"]);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("releases the code when the occupant checks out", async ({ hotel }) => {
    const occupant = await createOverdueStay(hotel);
    const keycode = await createTestKeycode(hotel, await createTestStay(hotel));

    await hotel.client.post(`/stays/${occupant.id}/check-out`);

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("takes an installed code off the lock when another stay checks in", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));

    await createOverdueStay(hotel);

    await waitForLockSyncStatus(hotel, keycode, "suspended");
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });

  it("does not suspend the occupant's own code", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createInHouseStay(hotel));

    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });
});
