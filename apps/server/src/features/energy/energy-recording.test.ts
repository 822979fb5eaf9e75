import {
  backdateOutages,
  createTestDevice,
  createTestHotel,
  fetchDashboard,
  getTimeZoneAtHour,
  setDeviceReading,
  setGatewayConnected,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { DAY_MS } from "@innlatch/domain";
import { sql } from "kysely";
import { describe, expect } from "vitest";

const METER_ID = "air-conditioner";

/** A hotel at noon with an air conditioner whose meter first reports 500 kWh. */
async function createMeteredHotel(backend) {
  const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(12) });
  hotel.gateway.driver.addDevice({ gatewayDeviceId: METER_ID, type: "ac", energyKwh: 500 });
  const meter = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "ac", gatewayDeviceId: METER_ID });
  await hotel.client.patch(`/properties/${hotel.property.id}`, { dailyBaselineKwh: 24 });
  return { ...hotel, meter };
}

/** The API does not expose meter values, so a changed RSSI in the same report shows that it has been stored. */
async function reportMeterValue(hotel, energyKwh) {
  const { driver } = hotel.gateway;
  driver.updateDevice(METER_ID, { energyKwh });
  await setDeviceReading(hotel, hotel.meter, "rssiDbm", driver.getDevice(METER_ID).rssiDbm - 1);
}

async function fetchTodayKwh(hotel) {
  const { energyReadings } = await fetchDashboard(hotel);
  return energyReadings.at(-1).kwhActual;
}

async function moveReadingsToYesterday({ backend, property }) {
  await sql`
    WITH meter_update AS (
      UPDATE energy_meters SET read_at = read_at - interval '24 hours' WHERE property_id = ${property.id}
    )
    UPDATE energy_readings
    SET date = date - 1, metered_from = metered_from - interval '24 hours', metered_to = metered_to - interval '24 hours'
    WHERE property_id = ${property.id}
  `.execute(backend.context.database);
}

describe("energy recording", () => {
  it.for([
    ["the first value as no consumption", [], 0],
    ["the increases", [501, 503], 3],
    ["both sides of a reset", [502, 0, 1], 3],
    ["nothing for a negative value", [-5, 501], 1],
    ["nothing for a spike", [1e12, 500, 501], 1],
    ["across a report without a value", [null, 502], 2],
  ])("counts %s", async ([, meterValues, expectedKwh], { backend }) => {
    const hotel = await createMeteredHotel(backend);

    for (const energyKwh of meterValues) {
      await reportMeterValue(hotel, energyKwh);
    }

    expect(await fetchTodayKwh(hotel)).toBe(expectedKwh);
  });

  it("claims no saving for a gateway outage since yesterday", async ({ backend }) => {
    const hotel = await createMeteredHotel(backend);
    await setGatewayConnected(hotel, false);
    await backdateOutages(hotel, DAY_MS);
    await moveReadingsToYesterday(hotel);

    await setGatewayConnected(hotel, true);

    await expect.poll(() => fetchTodayKwh(hotel)).toBe(0);
    expect(await fetchDashboard(hotel)).toMatchObject({ energySavedKwh: 0 });
  });

  it("counts the saving of a device that was reachable and switched off since yesterday", async ({ backend }) => {
    const hotel = await createMeteredHotel(backend);
    await moveReadingsToYesterday(hotel);

    await reportMeterValue(hotel, 501);

    expect(await fetchDashboard(hotel)).toMatchObject({ energySavedKwh: 23 });
  });
});
