import {
  createInHouseStay,
  createSpaceWithLock,
  createTestDevice,
  fetchDevice,
  waitUntil,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

/** The state change marks the report, so that the test can wait for it. */
function reportReadings(hotel, readings) {
  hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { ...readings, state: { isLocked: false } });
  return waitUntil(
    () => fetchDevice(hotel, hotel.lock),
    (device) => !device.state.isLocked,
  );
}

async function fetchDevicePage(hotel, params) {
  return (await hotel.client.get("/devices", { params })).data;
}

describe("GET /devices", () => {
  it.for([
    ["low_battery", { batteryPct: 20 }, 1],
    ["low_battery", { batteryPct: 21 }, 0],
    ["low_battery", { batteryPct: null }, 0],
    ["weak_signal", { rssiDbm: -76 }, 1],
    ["weak_signal", { rssiDbm: -75 }, 0],
  ])("under the filter %s with %j lists and counts %i", async ([filter, readings, expectedCount], { hotel }) => {
    await reportReadings(hotel, readings);

    const { items, counts } = await fetchDevicePage(hotel, { filter });

    expect(items).toHaveLength(expectedCount);
    expect(counts[filter]).toBe(expectedCount);
  });

  it("shows impossible readings as null", async ({ hotel }) => {
    expect(await reportReadings(hotel, { batteryPct: -5, rssiDbm: -300 })).toMatchObject({
      batteryPct: null,
      rssiDbm: null,
    });
  });

  it("matches each search term in the device's or the space's name", async ({ hotel }) => {
    await createSpaceWithLock(hotel, { name: "102" });
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });

    expect((await fetchDevicePage(hotel, { search: "room 101 DOOR" })).items).toMatchObject([{ id: hotel.lock.id }]);
  });

  it.for(["zoe", "oneill"])("matches %j to the name of the guest who is in the room", async (search, { hotel }) => {
    await createSpaceWithLock(hotel, { name: "102" });
    await createInHouseStay(hotel, { guestName: "Zoë O'Neill" });

    expect((await fetchDevicePage(hotel, { search })).items).toMatchObject([{ id: hotel.lock.id }]);
  });

  it("pages by space and then by type", async ({ hotel }) => {
    await createSpaceWithLock(hotel, { name: "99" });
    await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
    const { nextCursor } = await fetchDevicePage(hotel, { limit: 1 });

    expect((await fetchDevicePage(hotel, { cursor: nextCursor })).items).toMatchObject([
      { spaceName: "101", type: "lock" },
      { spaceName: "101", type: "light" },
    ]);
  });
});
