import {
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createSpaceWithLock,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  fetchStayWarnings,
  getInstantInHours,
  patchStay,
  setDeviceOnline,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

async function createKeycodeOnOfflineLock(hotel) {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  const nextStay = await createTestStay(hotel, { checkInAt: stay.checkOutAt, checkOutAt: getInstantInHours(96) });
  await setDeviceOnline(hotel, hotel.lock, false);
  return { stay, keycode, nextStay };
}

describe("GET /stays/:id/warnings", () => {
  it("is empty for a stay with an installed keycode and an online lock", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay);

    expect(await fetchStayWarnings(hotel, stay)).toEqual({
      occupant: null,
      waitingStay: null,
      residualKeycodes: [],
      misdirectedKeycodeIds: [],
      offlineLocks: [],
    });
  });

  it("links occupant and waitingStay when a keycode is suspended", async ({ hotel }) => {
    const occupant = await createOverdueStay(hotel);
    const waitingStay = await createTestStay(hotel);
    await createTestKeycode(hotel, waitingStay);

    expect(await fetchStayWarnings(hotel, waitingStay)).toMatchObject({ occupant: { id: occupant.id } });
    expect(await fetchStayWarnings(hotel, occupant)).toMatchObject({ waitingStay: { id: waitingStay.id } });
  });

  it("lists a departed guest's keycode until the lock confirms its removal", async ({ hotel }) => {
    const { stay, keycode, nextStay } = await createKeycodeOnOfflineLock(hotel);

    await hotel.client.post(`/stays/${stay.id}/check-out`);
    const offlineWarnings = await fetchStayWarnings(hotel, nextStay);
    await setDeviceOnline(hotel, hotel.lock, true);
    await waitForLockSyncStatus(hotel, keycode, "removed");

    expect(offlineWarnings.residualKeycodes).toMatchObject([{ last2: keycode.last2, guestName: "Elena Rossi" }]);
    expect(await fetchStayWarnings(hotel, nextStay)).toMatchObject({ residualKeycodes: [] });
  });

  it("lists the keycode of a guest who moved to another room", async ({ hotel }) => {
    const { stay, keycode, nextStay } = await createKeycodeOnOfflineLock(hotel);

    await patchStay(hotel, stay, { roomId: (await createTestSpace(hotel, { name: "102" })).id });

    expect(await fetchStayWarnings(hotel, nextStay)).toMatchObject({ residualKeycodes: [{ id: keycode.id }] });
  });

  it("lists only the offline locks that are in the room or hold a keycode", async ({ hotel }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
    const pool = await createSpaceWithLock(hotel, { name: "Pool", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay, { spaceIds: [gym.space.id] });

    await Promise.all([hotel.lock, gym.lock, pool.lock].map((lock) => setDeviceOnline(hotel, lock, false)));

    expect((await fetchStayWarnings(hotel, stay)).offlineLocks).toMatchObject([
      { spaceName: "101", mayHoldKeycode: false },
      { spaceName: "Gym", mayHoldKeycode: true },
    ]);
  });
});
