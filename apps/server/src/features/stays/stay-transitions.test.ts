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
  getResponseData,
  setDeviceOnline,
  waitForLockSyncStatus,
  waitForOperations,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const TRANSITIONS_BY_STATUS = {
  booked: [],
  in_house: ["check-in"],
  checked_out: ["check-in", "check-out"],
  cancelled: ["cancel"],
};

async function createStayWithStatus(hotel, status) {
  const stay = await createTestStay(hotel);
  for (const transition of TRANSITIONS_BY_STATUS[status]) {
    await getResponseData(hotel.client.post(`/stays/${stay.id}/${transition}`));
  }
  return stay;
}

describe("status transitions", () => {
  it.for([
    ["check-in", "booked", "check_in"],
    ["cancel", "booked", "stay_cancel"],
    ["check-out", "in_house", "check_out"],
    ["cancel", "in_house", "stay_cancel"],
  ])("records %s of a stay that is %s as %s", async ([transition, status, action], { hotel }) => {
    const stay = await createStayWithStatus(hotel, status);

    await hotel.client.post(`/stays/${stay.id}/${transition}`);

    expect(await fetchOperations(hotel, { action })).toMatchObject([
      { actorId: hotel.admin.id, stayId: stay.id, spaceId: stay.roomId },
    ]);
  });

  it.for([
    ["check-out", "booked"],
    ["check-in", "in_house"],
    ["check-in", "checked_out"],
    ["check-out", "checked_out"],
    ["cancel", "checked_out"],
    ["check-in", "cancelled"],
    ["check-out", "cancelled"],
    ["cancel", "cancelled"],
  ])("returns 409 invalid_status for %s of a stay that is %s", async ([transition, status], { hotel }) => {
    const stay = await createStayWithStatus(hotel, status);

    const response = await hotel.client.post(`/stays/${stay.id}/${transition}`);

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});

describe("check-in", () => {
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

  it("does not check in while another stay is in the room", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    // The offline lock keeps the code that the other stay's check-in suspends.
    await setDeviceOnline(hotel, hotel.lock, false);
    await createOverdueStay(hotel);

    enterKeypadCode(hotel, keycode.code);
    await setDeviceOnline(hotel, hotel.lock, true);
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
  it("keeps checkOutAt when the guest leaves late", async ({ hotel }) => {
    const stay = await createOverdueStay(hotel);

    const { data } = await hotel.client.post(`/stays/${stay.id}/check-out`);

    expect(data).toMatchObject({ status: "checked_out", checkOutAt: stay.checkOutAt });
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
