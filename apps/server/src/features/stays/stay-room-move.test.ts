import {
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  enterKeypadCode,
  fetchKeycode,
  fetchOperations,
  getInstantInHours,
  patchStay,
  setDeviceOnline,
  setGrant,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { it as baseTest } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";
import { listGrantRows } from "../grants/grant-repository";

const it = baseTest.extend("target", ({ hotel }) => createSpaceWithLock(hotel, { name: "102" }));

describe.for([
  ["booked", createTestStay],
  ["in_house", createInHouseStay],
])("moving a stay that is %s", ([, createStay]) => {
  it("moves the same digits from the previous lock to the new one", async ({ hotel, target }) => {
    const stay = await createStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await patchStay(hotel, stay, { roomId: target.space.id });

    await waitForLockSyncStatus(hotel, keycode, "removed", hotel.lock);
    await waitForLockSyncStatus(hotel, keycode, "confirmed", target.lock);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
    expect(enterKeypadCode(hotel, keycode.code, target.lock)).toBe(true);
  });

  it("frees the previous room", async ({ hotel, target }) => {
    const stay = await createStay(hotel);

    await patchStay(hotel, stay, { roomId: target.space.id });

    await expect(createInHouseStay(hotel)).resolves.toMatchObject({ roomName: "101" });
  });

  it("returns 409 stay_overlap with a later booking of the new room", async ({ hotel, target }) => {
    const stay = await createStay(hotel);
    const booking = await createTestStay(hotel, { roomId: target.space.id, checkInAt: getInstantInHours(24) });

    const response = await patchStay(hotel, stay, { roomId: target.space.id });

    expect(response.data).toMatchObject({ code: "stay_overlap", details: { stay: { id: booking.id } } });
  });

  it("accepts an extension that fits only the new room", async ({ hotel, target }) => {
    const stay = await createStay(hotel);
    const keycode = await createTestKeycode(hotel, stay);
    await createTestStay(hotel, { checkInAt: stay.checkOutAt, checkOutAt: getInstantInHours(96) });

    const { data } = await patchStay(hotel, stay, { roomId: target.space.id, checkOutAt: getInstantInHours(72) });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ spaceIds: [target.space.id], validTo: data.checkOutAt });
  });

  it("accepts a room that is free only for the shortened dates", async ({ hotel, target }) => {
    const stay = await createStay(hotel);
    const booking = await createTestStay(hotel, { roomId: target.space.id, checkInAt: getInstantInHours(24) });

    const response = await patchStay(hotel, stay, { roomId: target.space.id, checkOutAt: booking.checkInAt });

    expect(response).toMatchObject({ status: 200, data: { roomName: "102" } });
  });
});

describe("moving a booked stay", () => {
  it("suspends its keycode while an overdue guest is in the new room", async ({ hotel, target }) => {
    await createOverdueStay(hotel, { roomId: target.space.id });
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await patchStay(hotel, stay, { roomId: target.space.id });

    await waitForLockSyncStatus(hotel, keycode, "removed", hotel.lock);
    await waitForLockSyncStatus(hotel, keycode, "suspended", target.lock);
    expect(enterKeypadCode(hotel, keycode.code, target.lock)).toBe(false);
  });

  it("installs a suspended keycode on the lock of a free room", async ({ hotel, target }) => {
    await createOverdueStay(hotel);
    const stay = await createTestStay(hotel);
    const keycode = await createTestKeycode(hotel, stay);

    await patchStay(hotel, stay, { roomId: target.space.id });

    await waitForLockSyncStatus(hotel, keycode, "confirmed", target.lock);
    expect(enterKeypadCode(hotel, keycode.code, target.lock)).toBe(true);
  });

  it("does not add the new room to a keycode for common areas only", async ({ hotel, target }) => {
    const gym = await createTestSpace(hotel, { name: "Gym", kind: "common" });
    const stay = await createTestStay(hotel);
    const keycode = await createTestKeycode(hotel, stay, { spaceIds: [gym.id] });

    await patchStay(hotel, stay, { roomId: target.space.id });

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ spaceIds: [gym.id], lockSyncs: [] });
  });

  it("records both rooms in the history", async ({ hotel, target }) => {
    const stay = await createTestStay(hotel);

    await patchStay(hotel, stay, { roomId: target.space.id });

    expect(await fetchOperations(hotel, { action: "stay_change" })).toMatchObject([
      { spaceId: target.space.id, params: { changedFields: ["roomId"], previousSpaceId: hotel.room.id } },
    ]);
  });
});

describe("moving an in_house stay", () => {
  it("releases the suspended keycode of the previous room's next guest", async ({ hotel, target }) => {
    const stay = await createOverdueStay(hotel);
    const nextKeycode = await createTestKeycode(hotel, await createTestStay(hotel));

    await patchStay(hotel, stay, { roomId: target.space.id });

    await waitForLockSyncStatus(hotel, nextKeycode, "confirmed");
    expect(enterKeypadCode(hotel, nextKeycode.code)).toBe(true);
  });

  it("suspends the keycode of the new room's next guest", async ({ hotel, target }) => {
    const stay = await createOverdueStay(hotel);
    const nextKeycode = await createInstalledKeycode(hotel, await createTestStay(hotel, { roomId: target.space.id }));

    await patchStay(hotel, stay, { roomId: target.space.id });

    await waitForLockSyncStatus(hotel, nextKeycode, "suspended");
    expect(enterKeypadCode(hotel, nextKeycode.code, target.lock)).toBe(false);
  });

  it("returns 409 room_occupied while an overdue guest is in the new room", async ({ hotel, target }) => {
    const occupant = await createOverdueStay(hotel, { roomId: target.space.id });
    const stay = await createInHouseStay(hotel);

    const response = await patchStay(hotel, stay, { roomId: target.space.id });

    expect(response.data).toMatchObject({ code: "room_occupied", details: { stay: { id: occupant.id } } });
  });

  it("checks overlaps from roomChangedAt, for the move and for a later extension", async ({ hotel, target }) => {
    const departedStay = await createInHouseStay(hotel, { roomId: target.space.id });
    await hotel.client.post(`/stays/${departedStay.id}/check-out`);
    const stay = await createInHouseStay(hotel);

    await patchStay(hotel, stay, { roomId: target.space.id });
    const response = await patchStay(hotel, stay, { checkOutAt: getInstantInHours(72) });

    expect(response.data).toMatchObject({
      roomName: "102",
      checkInAt: stay.checkInAt,
      roomChangedAt: expect.any(String),
    });
  });

  it("drops the grants of the previous room and keeps those of common areas", async ({ hotel, target }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, hotel.lock, false);
    await setGrant(hotel, stay, gym.lock, true);

    await patchStay(hotel, stay, { roomId: target.space.id });

    expect(await listGrantRows(hotel.backend.context.database, [stay.id])).toMatchObject([{ deviceId: gym.lock.id }]);
  });

  it("leaves the code untouched on a common area's lock", async ({ hotel, target }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.space.id] });

    await patchStay(hotel, stay, { roomId: target.space.id });

    const operations = await fetchOperations(hotel, { deviceId: gym.lock.id, kind: "keycode" });
    expect(operations).toMatchObject([{ action: "keycode_add", result: "done" }]);
  });

  it("keeps the code on the first lock when the guest moves back before it came online", async ({ hotel, target }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, hotel.lock, false);
    await patchStay(hotel, stay, { roomId: target.space.id });

    await patchStay(hotel, stay, { roomId: hotel.room.id });
    await setDeviceOnline(hotel, hotel.lock, true);

    await waitForLockSyncStatus(hotel, keycode, "confirmed", hotel.lock);
    await waitForLockSyncStatus(hotel, keycode, "removed", target.lock);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("lets one of two simultaneous moves into a room succeed", async ({ hotel, target }) => {
    const otherRoom = await createTestSpace(hotel, { name: "103" });
    const stays = [await createInHouseStay(hotel), await createInHouseStay(hotel, { roomId: otherRoom.id })];

    const responses = await Promise.all(stays.map((stay) => patchStay(hotel, stay, { roomId: target.space.id })));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
