import type { Device } from "@innlatch/contracts";
import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestDevice,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  setDeviceOnline,
  setGrant,
  waitForLockSyncStatus,
  type TestHotel,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

async function fetchDeviceGuests(hotel: TestHotel, device: Device) {
  return (await hotel.client.get(`/devices/${device.id}/guests`)).data.items;
}

describe("GET /devices/:id/guests", () => {
  it("names the keycode and the member who allowed a common lock", async ({ hotel }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, gym.lock, true);
    const { last2 } = await createInstalledKeycode(hotel, stay);

    expect(await fetchDeviceGuests(hotel, gym.lock)).toMatchObject([
      { stay: { id: stay.id }, grantedByName: "Maya Chen", keycodes: [{ last2, lockSyncStatus: "confirmed" }] },
    ]);
  });

  it("pages a lock's guests in room order, with their total", async ({ hotel }) => {
    const entrance = await createSpaceWithLock(hotel, { name: "Entrance", kind: "common" });
    for (const name of ["10", "2", "9"]) {
      const room = await createTestSpace(hotel, { name });
      const stay = await createTestStay(hotel, { roomId: room.id });
      await createTestKeycode(hotel, stay, { spaceIds: [entrance.space.id] });
    }
    const path = `/devices/${entrance.lock.id}/guests`;

    const { data: firstPage } = await hotel.client.get(path, { params: { limit: 2 } });
    const { data: secondPage } = await hotel.client.get(path, { params: { limit: 2, cursor: firstPage.nextCursor } });

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ stay: { roomName: "2" } }, { stay: { roomName: "9" } }], totalCount: 3 },
      { items: [{ stay: { roomName: "10" } }], totalCount: 3, nextCursor: null },
    ]);
  });

  it("omits a keycode that starts later", async ({ hotel }) => {
    await createTestKeycode(hotel, await createArrivingStay(hotel, 2));

    expect(await fetchDeviceGuests(hotel, hotel.lock)).toEqual([]);
  });

  it("omits a keycode that is suspended", async ({ hotel }) => {
    await createOverdueStay(hotel);
    await createTestKeycode(hotel, await createTestStay(hotel));

    expect(await fetchDeviceGuests(hotel, hotel.lock)).toEqual([]);
  });

  it("lists a departed guest until the lock confirms the removal", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay);
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.post(`/stays/${stay.id}/check-out`);
    expect(await fetchDeviceGuests(hotel, hotel.lock)).toMatchObject([{ keycodes: [{ lockSyncStatus: "removing" }] }]);

    await setDeviceOnline(hotel, hotel.lock, true);
    await waitForLockSyncStatus(hotel, keycode, "removed");

    expect(await fetchDeviceGuests(hotel, hotel.lock)).toEqual([]);
  });

  it("lists the occupant for a room's light", async ({ hotel }) => {
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    const stay = await createInHouseStay(hotel);

    expect(await fetchDeviceGuests(hotel, light)).toMatchObject([
      { stay: { id: stay.id }, grantedByName: null, keycodes: [] },
    ]);
  });

  it("omits an occupant who is denied the light", async ({ hotel }) => {
    const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    await setGrant(hotel, await createInHouseStay(hotel), light, false);

    expect(await fetchDeviceGuests(hotel, light)).toEqual([]);
  });
});
