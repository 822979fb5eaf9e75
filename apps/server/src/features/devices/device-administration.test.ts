import {
  createInHouseStay,
  createInstalledKeycode,
  createTestDevice,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  enterKeypadCode,
  fetchGrant,
  fetchKeycode,
  fetchOperations,
  setDeviceOnline,
  setGrant,
  waitForLockSyncStatus,
  waitUntil,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

async function discoverDevice(hotel, type) {
  hotel.gateway.driver.addDevice({ gatewayDeviceId: "spare", type });
  return waitUntil(
    async () => (await hotel.client.get("/devices/discovered")).data.items,
    (devices) => devices.length > 0,
  );
}

function postDevice(hotel, gatewayDeviceId, type) {
  return hotel.client.post("/devices", { spaceId: hotel.room.id, gatewayDeviceId, type });
}

describe("GET /devices/discovered", () => {
  it("lists only the unassigned hardware", async ({ hotel }) => {
    expect(await discoverDevice(hotel, "light")).toMatchObject([{ gatewayDeviceId: "spare", type: "light" }]);
  });
});

describe("POST /devices", () => {
  it("accepts an id that the gateway has not reported", async ({ hotel }) => {
    const response = await postDevice(hotel, " unreported ", "thermostat");

    expect(response.data).toMatchObject({
      gatewayDeviceId: "unreported",
      name: "Thermostat",
      online: false,
      lastSeenAt: null,
    });
  });

  it("returns 409 device_id_in_use for an assigned id", async ({ hotel }) => {
    const response = await postDevice(hotel, hotel.lock.gatewayDeviceId, "lock");

    expect(response).toMatchObject({ status: 409, data: { code: "device_id_in_use" } });
  });

  it.for([
    ["socket", "ac", 201],
    ["socket", "lock", 422],
    ["lock", "light", 422],
  ])("answers a reported %s that is added as %s with %i", async ([reportedType, type, status], { hotel }) => {
    await discoverDevice(hotel, reportedType);

    expect((await postDevice(hotel, "spare", type)).status).toBe(status);
  });
});

describe("PATCH /devices/:id", () => {
  it.for([
    ["Balcony door", "Balcony door"],
    [" ", "Door"],
  ])("stores the name %j as %s", async ([name, expectedName], { hotel }) => {
    const lock = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "lock", name: "Side door" });

    expect((await hotel.client.patch(`/devices/${lock.id}`, { name })).data.name).toBe(expectedName);
  });

  it("records both spaces of a move", async ({ hotel }) => {
    const otherRoom = await createTestSpace(hotel, { name: "102" });

    await hotel.client.patch(`/devices/${hotel.lock.id}`, { spaceId: otherRoom.id });

    expect(await fetchOperations(hotel, { action: "device_update" })).toMatchObject([
      { spaceId: otherRoom.id, params: { previousSpaceId: hotel.room.id } },
    ]);
  });

  it("drops the grants of a device that moves", async ({ hotel }) => {
    const gym = await createTestSpace(hotel, { name: "Gym", kind: "common" });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, hotel.lock, true);

    await hotel.client.patch(`/devices/${hotel.lock.id}`, { spaceId: gym.id });

    expect(await fetchGrant(hotel, stay, hotel.lock)).toMatchObject({ allowed: false, grantAllowed: null });
  });

  it("replaces the codes on a lock that moves to another room", async ({ hotel }) => {
    const otherRoom = await createTestSpace(hotel, { name: "102" });
    const oldRoomKeycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    const newRoomKeycode = await createTestKeycode(hotel, await createTestStay(hotel, { roomId: otherRoom.id }));

    await hotel.client.patch(`/devices/${hotel.lock.id}`, { spaceId: otherRoom.id });

    await waitForLockSyncStatus(hotel, newRoomKeycode, "confirmed");
    expect(enterKeypadCode(hotel, oldRoomKeycode.code)).toBe(false);
    expect(enterKeypadCode(hotel, newRoomKeycode.code)).toBe(true);
  });
});

describe("DELETE /devices/:id", () => {
  it("ends the wait for an unreachable lock's confirmation", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.delete(`/keycodes/${keycode.id}`);

    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    expect(await fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked", lockSyncs: [] });
    expect(await fetchOperations(hotel, { action: "keycode_remove" })).toMatchObject([{ error: "device_deleted" }]);
  });

  it("clears a deleted lock's slots when it returns", async ({ hotel }) => {
    const { driver } = hotel.gateway;
    await createInstalledKeycode(hotel, await createTestStay(hotel));
    await setDeviceOnline(hotel, hotel.lock, false);
    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    driver.updateDevice(hotel.lock.gatewayDeviceId, { online: true });

    await expect.poll(() => driver.getDevice(hotel.lock.gatewayDeviceId).slots).toEqual({});
  });

  it("restores the same digits when the lock is added again", async ({ hotel }) => {
    const keycode = await createInstalledKeycode(hotel, await createTestStay(hotel));
    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    const lock = await createTestDevice(hotel, hotel.lock);

    await waitForLockSyncStatus(hotel, keycode, "confirmed", lock);
    expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
  });
});
