import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  createTestHotel,
  createTestMember,
  createTestStay,
  enterKeypadCode,
  fetchGrant,
  fetchGrants,
  fetchOperations,
  setDeviceOnline,
  setGrant,
  submitGuestCommand,
  waitForLockSyncStatus,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function createGym(hotel: TestHotel) {
  return createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
}

describe("GET /grants", () => {
  it("lists the devices of the room and of common areas with their default access", async ({ hotel }) => {
    const gym = await createGym(hotel);
    await createSpaceWithLock(hotel, { name: "102" });
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });

    expect(await fetchGrants(hotel, await createInHouseStay(hotel))).toMatchObject([
      { deviceId: hotel.lock.id, allowed: true, grantAllowed: null },
      { deviceId: light.id, allowed: true, grantAllowed: null },
      { deviceId: gym.lock.id, allowed: false, grantAllowed: null },
    ]);
  });

  it("pages with cursor and limit", async ({ hotel }) => {
    const gym = await createGym(hotel);
    const params = { stayId: (await createTestStay(hotel)).id, limit: 1 };

    const firstPage = await hotel.client.get("/grants", { params });
    const secondPage = await hotel.client.get("/grants", { params: { ...params, cursor: firstPage.data.nextCursor } });

    expect(secondPage.data).toMatchObject({ items: [{ deviceId: gym.lock.id }], nextCursor: null });
  });

  it("sets lastUsedAt after a keypad entry", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const { code } = await createInstalledKeycode(hotel, stay);

    enterKeypadCode(hotel, code);

    await expect.poll(() => fetchGrant(hotel, stay, hotel.lock)).toMatchObject({ lastUsedAt: expect.any(String) });
  });

  it("does not count a refused attempt as a use", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    await submitGuestCommand(stay, hotel.lock, { action: "unlock" });

    expect(await fetchGrant(hotel, stay, hotel.lock)).toMatchObject({ lastUsedAt: null });
  });

  it("reports the cause when a lock has no free slot", async ({ hotel }) => {
    const gym = await createGym(hotel);
    hotel.gateway.driver.updateDevice(gym.lock.gatewayDeviceId, { slotCount: 0 });
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);

    await setGrant(hotel, stay, gym.lock, true);
    await waitForLockSyncStatus(hotel, keycode, "failed", gym.lock);

    expect(await fetchGrant(hotel, stay, gym.lock)).toMatchObject({
      lockSyncStatus: "failed",
      lockSyncError: "no_free_slot",
    });
  });

  it.for(["check-out", "cancel"])("allows nothing and has no stored grant after %s", async (transition, { hotel }) => {
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, hotel.lock, true);

    await hotel.client.post(`/stays/${stay.id}/${transition}`);

    expect(await fetchGrants(hotel, stay)).toMatchObject([{ allowed: false, grantAllowed: null }]);
  });
});

describe("PATCH /grants", () => {
  it("removes the code from a denied lock only", async ({ hotel }) => {
    const gym = await createGym(hotel);
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.space.id] });

    await setGrant(hotel, stay, gym.lock, false);
    await waitForLockSyncStatus(hotel, keycode, "removed", gym.lock);

    expect(enterKeypadCode(hotel, keycode.code, gym.lock)).toBe(false);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });

  it("adds every active keycode to an allowed common lock", async ({ hotel }) => {
    const gym = await createGym(hotel);
    const stay = await createInHouseStay(hotel);
    const keycodes = [await createInstalledKeycode(hotel, stay), await createInstalledKeycode(hotel, stay)];

    await setGrant(hotel, stay, gym.lock, true);
    await Promise.all(keycodes.map((keycode) => waitForLockSyncStatus(hotel, keycode, "confirmed", gym.lock)));

    expect(keycodes.map(({ code }) => enterKeypadCode(hotel, code, gym.lock))).toEqual([true, true]);
  });

  it("reports removing while an offline lock still accepts the code", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const { code } = await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, hotel.lock, false);

    await setGrant(hotel, stay, hotel.lock, false);

    expect(await fetchGrant(hotel, stay, hotel.lock)).toMatchObject({ allowed: false, lockSyncStatus: "removing" });
    expect(enterKeypadCode(hotel, code)).toBe(true);
  });

  it("leaves the locks of a booked stay unchanged", async ({ hotel }) => {
    const gym = await createGym(hotel);
    const stay = await createTestStay(hotel);
    await createInstalledKeycode(hotel, stay);

    await setGrant(hotel, stay, gym.lock, true);

    expect(await fetchGrant(hotel, stay, gym.lock)).toMatchObject({ allowed: true, lockSyncStatus: null });
  });

  it("applies a prepared grant when the first keypad entry checks the stay in", async ({ hotel }) => {
    const gym = await createGym(hotel);
    const stay = await createTestStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setGrant(hotel, stay, gym.lock, true);

    enterKeypadCode(hotel, keycode.code);
    await waitForLockSyncStatus(hotel, keycode, "confirmed", gym.lock);

    expect(enterKeypadCode(hotel, keycode.code, gym.lock)).toBe(true);
  });

  it("attributes the grant and its operation to the member", async ({ hotel }) => {
    const staff = await createTestMember(hotel, { name: "Daniel Reyes" });
    const stay = await createInHouseStay(hotel);

    const response = await staff.client.patch("/grants", {
      stayId: stay.id,
      deviceIds: [hotel.lock.id],
      allowed: false,
    });

    expect(response.data.items).toMatchObject([{ allowed: false, updatedBy: staff.id, updatedByName: "Daniel Reyes" }]);
    expect(await fetchOperations(hotel, { kind: "access" })).toMatchObject([
      { action: "access_deny", actorId: staff.id, deviceId: hotel.lock.id, stayId: stay.id, result: "done" },
    ]);
  });

  it("records one operation for two identical requests", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    await Promise.all([setGrant(hotel, stay, hotel.lock, false), setGrant(hotel, stay, hotel.lock, false)]);

    expect(await fetchOperations(hotel, { kind: "access" })).toHaveLength(1);
  });

  it.for([true, false])(
    "returns 422 and changes nothing for another room's device with allowed %s",
    async (allowed, { hotel }) => {
      const otherRoom = await createSpaceWithLock(hotel, { name: "102" });
      const stay = await createInHouseStay(hotel);

      const response = await hotel.client.patch("/grants", {
        stayId: stay.id,
        deviceIds: [hotel.lock.id, otherRoom.lock.id],
        allowed,
      });

      expect(response).toMatchObject({ status: 422, data: { fields: { deviceIds: expect.any(String) } } });
      expect(await fetchGrants(hotel, stay)).toMatchObject([{ grantAllowed: null }]);
    },
  );

  it("returns 409 invalid_status for an ended stay", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/cancel`);

    const response = await hotel.client.patch("/grants", {
      stayId: stay.id,
      deviceIds: [hotel.lock.id],
      allowed: true,
    });

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});

it("returns 404 for the stay or the device of another property", async ({ hotel, backend }) => {
  const otherHotel = await createTestHotel(backend);
  const [stay, otherStay] = [await createTestStay(hotel), await createTestStay(otherHotel)];

  const responses = await Promise.all([
    hotel.client.get("/grants", { params: { stayId: otherStay.id } }),
    hotel.client.patch("/grants", { stayId: otherStay.id, deviceIds: [hotel.lock.id], allowed: true }),
    hotel.client.patch("/grants", { stayId: stay.id, deviceIds: [otherHotel.lock.id], allowed: true }),
    hotel.client.get(`/devices/${otherHotel.lock.id}/guests`),
    hotel.client.post(`/stays/${otherStay.id}/guest-link/reset`),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404, 404]);
});
