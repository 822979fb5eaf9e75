import { createSpaceWithLock, insertTestOperations, setDeviceOnline, setGatewayConnected } from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { expect } from "vitest";

async function fetchOutages({ client }, params = {}) {
  return (await client.get("/operations/outages", { params })).data;
}

it("lists a gateway outage for a room, with no end while it lasts", async ({ hotel }) => {
  await setGatewayConnected(hotel, false);

  expect(await fetchOutages(hotel, { spaceId: hotel.room.id })).toMatchObject({
    items: [{ deviceName: null, endedAt: null }],
    gatewayOutageCount: 1,
    deviceOutageCount: 0,
  });
});

it.for([
  ["2025-06-09", 0],
  ["2025-06-10", 1],
  ["2025-06-11", 1],
  ["2025-06-12", 1],
  ["2025-06-13", 0],
])("counts an outage from 10 to 12 June on %s as %i", async ([date, expectedCount], { hotel }) => {
  await insertTestOperations(hotel, [
    { action: "gateway_offline", at: "2025-06-10T12:00Z" },
    { action: "gateway_online", at: "2025-06-12T12:00Z" },
  ]);

  const { items } = await fetchOutages(hotel, { deviceId: hotel.lock.id, from: date, to: date });

  expect(items).toHaveLength(expectedCount);
});

it("ends an outage when another gateway is paired", async ({ hotel }) => {
  await insertTestOperations(hotel, [
    { action: "gateway_offline", at: "2025-06-10T12:00Z" },
    { action: "gateway_pair", at: "2025-06-12T12:00Z" },
  ]);

  expect((await fetchOutages(hotel)).items).toMatchObject([{ endedAt: "2025-06-12T13:00:00.000+01:00" }]);
});

it("lists the outages of a room's own devices only", async ({ hotel }) => {
  const otherRoom = await createSpaceWithLock(hotel, { name: "102" });
  await setDeviceOnline(hotel, otherRoom.lock, false);
  await setDeviceOnline(hotel, hotel.lock, false);
  await setDeviceOnline(hotel, hotel.lock, true);

  const { items } = await fetchOutages(hotel, { spaceId: hotel.room.id });

  expect(items).toMatchObject([{ deviceName: "Door", endedAt: expect.any(String) }]);
});
