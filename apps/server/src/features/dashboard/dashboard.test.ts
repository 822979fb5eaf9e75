import {
  createArrivingStay,
  createOccupyingStay,
  createOverdueStay,
  createTestDevice,
  createTestEarlyRequest,
  createTestHotel,
  createTestKeycode,
  createTestProperty,
  createTestSpace,
  createTestStay,
  fetchDashboard,
  getTimeZoneAtHour,
  setDeviceReading,
  setGatewayConnected,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function createHotelAtHour(backend, hour) {
  return createTestHotel(backend, { timeZone: getTimeZoneAtHour(hour) });
}

describe("GET /dashboard", () => {
  it("counts nothing of another property", async ({ backend, hotel }) => {
    await createTestKeycode(hotel, await createTestStay(hotel));

    const summary = await fetchDashboard(await createTestProperty(backend));

    expect(summary).toMatchObject({
      roomCount: 0,
      deviceCount: 0,
      activeKeycodeCount: 0,
      hasStay: false,
      energySavedKwh: null,
    });
  });

  it("counts the arrivals and departures of the hotel's day", async ({ backend }) => {
    const hotel = await createHotelAtHour(backend, 8);
    const otherRoomOwner = { ...hotel, room: await createTestSpace(hotel, { name: "102" }) };
    await createOccupyingStay(hotel, 0);
    await createArrivingStay(hotel, 0);
    await createOccupyingStay(otherRoomOwner, 1);
    await createArrivingStay(otherRoomOwner, 1);

    expect(await fetchDashboard(hotel)).toMatchObject({ arrivalCount: 1, inHouseCount: 2, departureCount: 1 });
  });

  it("does not list an arrival that has a keycode", async ({ hotel }) => {
    await createTestKeycode(hotel, await createTestStay(hotel));

    expect(await fetchDashboard(hotel)).toMatchObject({
      activeKeycodeCount: 1,
      arrivalsWithoutKeycode: { count: 0, items: [] },
    });
  });

  it("treats a keycode as issued but not active while it is being revoked", async ({ backend }) => {
    const hotel = await createHotelAtHour(backend, 8);
    const keycode = await createTestKeycode(hotel, await createArrivingStay(hotel, 0));
    await setGatewayConnected(hotel, false);

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    expect(await fetchDashboard(hotel)).toMatchObject({
      activeKeycodeCount: 0,
      issuedTodayKeycodeCount: 1,
      arrivalsWithoutKeycode: { count: 1, items: [{ id: keycode.stayId }] },
    });
  });

  it("counts a keycode from before the hotel's midnight as active but not as issued today", async ({ backend }) => {
    const hotel = await createHotelAtHour(backend, 1);
    const { id } = await createTestKeycode(hotel, await createTestStay(hotel));

    await backend.context.pool.query("UPDATE keycodes SET issued_at = now() - interval '3 hours' WHERE id = $1", [id]);

    expect(await fetchDashboard(hotel)).toMatchObject({ activeKeycodeCount: 1, issuedTodayKeycodeCount: 0 });
  });

  it("does not count a thermostat as a low-battery lock", async ({ hotel }) => {
    const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });

    await setDeviceReading(hotel, thermostat, "batteryPct", 10);

    expect(await fetchDashboard(hotel)).toMatchObject({ deviceCount: 2, lowBatteryLockCount: 0 });
  });

  it("flags an overdue departure", async ({ hotel }) => {
    const { id } = await createOverdueStay(hotel);

    expect(await fetchDashboard(hotel)).toMatchObject({
      overdueDepartures: { count: 1, items: [{ id, status: "in_house" }] },
    });
  });

  it.for([
    { hour: 1, arrivalCount: 1, noShowCount: 0 },
    { hour: 6, arrivalCount: 0, noShowCount: 1 },
  ])(
    "at hour $hour counts $noShowCount no-shows for yesterday's arrival",
    async ({ hour, arrivalCount, noShowCount }, { backend }) => {
      const hotel = await createHotelAtHour(backend, hour);
      await createArrivingStay(hotel, -1);

      expect(await fetchDashboard(hotel)).toMatchObject({ arrivalCount, noShows: { count: noShowCount } });
    },
  );

  it("returns the pending early request with the earliest time", async ({ hotel }) => {
    await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 5));
    const { requestedTime } = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 1));

    expect(await fetchDashboard(hotel)).toMatchObject({
      pendingEarlyRequestCount: 2,
      nextEarlyRequest: { roomName: "101", requestedTime },
    });
  });

  it.for([
    { count: "lowBatteryLockCount", filter: "low_battery", field: "batteryPct", values: [0, 20, 21, null] },
    { count: "weakSignalDeviceCount", filter: "weak_signal", field: "rssiDbm", values: [-90, -76, -75, null] },
  ])("has a $count equal to the length of the $filter list", async ({ count, filter, field, values }, { hotel }) => {
    for (const value of values) {
      await setDeviceReading(
        hotel,
        await createTestDevice(hotel, { spaceId: hotel.room.id, type: "lock" }),
        field,
        value,
      );
    }

    const summary = await fetchDashboard(hotel);
    const { data: page } = await hotel.client.get("/devices", { params: { filter } });

    expect([summary[count], page.items.length]).toEqual([2, 2]);
  });
});
