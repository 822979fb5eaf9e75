import {
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestKeycode,
  createTestStay,
  enterKeypadCode,
  fetchOperations,
  fetchStay,
  getInstantInHours,
  setDeviceOnline,
  waitForLockSyncStatus,
  waitForOperations,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

describe("check-in", () => {
  it("returns 409 invalid_status for a stay that is already in house", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const response = await hotel.client.post(`/stays/${stay.id}/check-in`);

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });

  it("returns 409 room_occupied with the occupant", async ({ hotel }) => {
    const occupant = await createOverdueStay(hotel);
    const stay = await createTestStay(hotel);

    const response = await hotel.client.post(`/stays/${stay.id}/check-in`);

    expect(response.data).toMatchObject({ code: "room_occupied", details: { stay: { id: occupant.id } } });
  });

  it("starts the stay and its keycode now when the guest is early", async ({ hotel }) => {
    const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(4) });
    const keycode = await createTestKeycode(hotel, stay);

    const response = await hotel.client.post(`/stays/${stay.id}/check-in`);

    const { validFrom } = await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(validFrom).toBe(response.data.checkInAt);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("returns 409 stay_overlap when an early arrival would overlap another booking", async ({ hotel }) => {
    await createTestStay(hotel, { checkOutAt: getInstantInHours(3) });
    const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(4) });

    const response = await hotel.client.post(`/stays/${stay.id}/check-in`);

    expect(response).toMatchObject({ status: 409, data: { code: "stay_overlap" } });
  });
});

describe("keypad check-in", () => {
  it("checks the stay in without changing its dates", async ({ hotel }) => {
    const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(0.5) });
    const keycode = await createInstalledKeycode(hotel, stay, { validFrom: getInstantInHours(-0.1) });

    enterKeypadCode(hotel, keycode.code);

    await waitForOperations(hotel, { action: "keypad_entry" });
    expect(await fetchStay(hotel, stay)).toMatchObject({ status: "in_house", checkInAt: stay.checkInAt });
  });

  it("does not check in on a common area's lock", async ({ hotel }) => {
    const entrance = await createSpaceWithLock(hotel, { name: "Entrance", kind: "common" });
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, entrance.space.id] });

    enterKeypadCode(hotel, keycode.code, entrance.lock);

    await waitForOperations(hotel, { action: "keypad_entry" });
    expect(await fetchStay(hotel, stay)).toMatchObject({ status: "booked" });
  });

  it("does not check in with a revoked code that is still on the lock", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.delete(`/keycodes/${keycode.id}`);
    await waitForLockSyncStatus(hotel, keycode, "removing");

    enterKeypadCode(hotel, keycode.code);
    await setDeviceOnline(hotel, hotel.lock, true);

    await waitForOperations(hotel, { action: "keypad_entry" });
    expect(await fetchStay(hotel, stay)).toMatchObject({ status: "booked" });
  });
});

describe("check-out", () => {
  it("returns 409 invalid_status for a booked stay", async ({ hotel }) => {
    const stay = await createTestStay(hotel);

    const response = await hotel.client.post(`/stays/${stay.id}/check-out`);

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });

  it("frees the room when the guest leaves early", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const { data } = await hotel.client.post(`/stays/${stay.id}/check-out`);

    expect(Date.parse(data.checkOutAt)).toBeLessThanOrEqual(Date.now());
    await expect(createTestStay(hotel, { checkInAt: data.checkOutAt })).resolves.toMatchObject({ status: "booked" });
  });

  it("records a removal for each keycode on each lock", async ({ hotel }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.space.id] });
    await createInstalledKeycode(hotel, stay);

    await hotel.client.post(`/stays/${stay.id}/check-out`);

    const removals = await fetchOperations(hotel, { action: "keycode_remove" });
    expect(removals.map((operation) => operation.spaceName).sort()).toEqual(["101", "101", "Gym"]);
  });

  it.for(["check-out", "cancel"])("revokes the keycode on %s", async (transition, { hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await hotel.client.post(`/stays/${stay.id}/${transition}`);

    expect(await waitForLockSyncStatus(hotel, keycode, "removed")).toMatchObject({ status: "revoked" });
    expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  });
});
