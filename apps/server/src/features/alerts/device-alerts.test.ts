import {
  backdateOutages,
  createSpaceWithLock,
  createTestDevice,
  createTestKeycode,
  createTestMember,
  createTestProperty,
  createTestStay,
  fetchAlerts,
  openTestStream,
  setDeviceOnline,
  setDeviceReading,
  setGatewayConnected,
  waitForAlerts,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { MINUTE_MS } from "@innlatch/domain";
import { describe, expect, onTestFinished } from "vitest";
import { getPropertyRow } from "../properties/property-repository";
import { reconcileAlerts } from "./alert-reconciliation";

function listEmailSubjects(hotel, member = hotel.admin) {
  return hotel.backend.emailInbox.messages.filter(({ to }) => to === member.email).map(({ subject }) => subject);
}

async function raiseLowBatteryAlert(hotel, device = hotel.lock) {
  await setDeviceReading(hotel, device, "batteryPct", 15);
  const [alert] = await waitForAlerts(hotel, ["low_battery"]);
  return alert;
}

describe("low_battery", () => {
  it("is sent on the stream with the device's name and level", async ({ hotel }) => {
    const stream = await openTestStream(hotel);
    onTestFinished(() => stream.close());

    await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);

    await expect
      .poll(() => stream.events.find(({ type }) => type === "alert")?.data)
      .toMatchObject({
        type: "low_battery",
        deviceId: hotel.lock.id,
        deviceName: "Room 101 door",
        params: { batteryPct: 15 },
      });
  });

  it("keeps its id while the level rises to 25%", async ({ hotel }) => {
    const { id } = await raiseLowBatteryAlert(hotel);

    await setDeviceReading(hotel, hotel.lock, "batteryPct", 25);

    await expect.poll(() => fetchAlerts(hotel)).toMatchObject([{ id, params: { batteryPct: 25 } }]);
  });

  it("clears at 26%", async ({ hotel }) => {
    await raiseLowBatteryAlert(hotel);

    await setDeviceReading(hotel, hotel.lock, "batteryPct", 26);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });

  it("clears when the device is deleted", async ({ hotel }) => {
    await raiseLowBatteryAlert(hotel);

    await hotel.client.delete(`/devices/${hotel.lock.id}`);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });

  it("is raised once by concurrent reconciliations", async ({ backend, hotel }) => {
    const { database } = backend.context;
    const property = await getPropertyRow(database, hotel.property.id);
    await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);

    await Promise.all(Array.from({ length: 6 }, () => reconcileAlerts(database, property)));

    expect(await fetchAlerts(hotel)).toHaveLength(1);
  });
});

describe("outages", () => {
  it("raises device_offline at the five-minute deadline, without a further event", async ({ hotel }) => {
    await setDeviceOnline(hotel, hotel.lock, false);

    await backdateOutages(hotel, 5 * MINUTE_MS - 2000);

    const [alert] = await waitForAlerts(hotel, ["device_offline"]);
    expect(Date.parse(alert.raisedAt) - Date.parse(alert.referenceTime)).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  });

  it("clears gateway_offline when the gateway reconnects", async ({ hotel }) => {
    await setGatewayConnected(hotel, false);
    await backdateOutages(hotel, 5 * MINUTE_MS);
    await waitForAlerts(hotel, ["gateway_offline"]);

    await setGatewayConnected(hotel, true);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });
});

describe("lock_jammed", () => {
  it("clears when the bolt moves again", async ({ hotel }) => {
    hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);
    await waitForAlerts(hotel, ["lock_jammed"]);

    hotel.gateway.driver.turnLockManually(hotel.lock.gatewayDeviceId, true);

    await expect.poll(() => fetchAlerts(hotel)).toEqual([]);
  });
});

describe("alert e-mail", () => {
  it("is sent to every admin and not to staff", async ({ hotel }) => {
    const otherAdmin = await createTestMember(hotel, { role: "admin" });
    const staff = await createTestMember(hotel);

    await raiseLowBatteryAlert(hotel);

    const subjects = ["Low battery: Room 101 door · Harbour House"];
    await expect
      .poll(() => [hotel.admin, otherAdmin, staff].map((member) => listEmailSubjects(hotel, member)))
      .toEqual([subjects, subjects, []]);
  });

  it("covers a valid keycode that is not on its lock", async ({ hotel }) => {
    hotel.gateway.driver.updateDevice(hotel.lock.gatewayDeviceId, { slotCount: 1, slots: { 1: "907153" } });

    await createTestKeycode(hotel, await createTestStay(hotel));

    await expect.poll(() => listEmailSubjects(hotel)).toEqual(["Keycode not on Room 101 door · Harbour House"]);
  });

  it("covers a gateway outage but not a thermostat's battery", async ({ hotel }) => {
    await raiseLowBatteryAlert(hotel, await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" }));

    await setGatewayConnected(hotel, false);
    await backdateOutages(hotel, 5 * MINUTE_MS);

    await expect.poll(() => listEmailSubjects(hotel)).toEqual(["Gateway is offline · Harbour House"]);
  });
});

describe("GET /alerts", () => {
  it("pages from the most urgent alert", async ({ hotel }) => {
    const { lock } = await createSpaceWithLock(hotel, { name: "102" });
    hotel.gateway.driver.jamLock(lock.gatewayDeviceId);
    await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);
    await waitForAlerts(hotel, ["lock_jammed", "low_battery"]);
    const firstPage = await hotel.client.get("/alerts?limit=1");

    const secondPage = await hotel.client.get("/alerts", { params: { cursor: firstPage.data.nextCursor } });

    expect(secondPage.data).toMatchObject({ items: [{ type: "low_battery" }], nextCursor: null });
  });

  it("pages low batteries from the emptiest, whichever is newer", async ({ hotel }) => {
    const { lock } = await createSpaceWithLock(hotel, { name: "102" });
    await raiseLowBatteryAlert(hotel);
    await setDeviceReading(hotel, lock, "batteryPct", 19);
    await waitForAlerts(hotel, ["low_battery", "low_battery"]);

    const firstPage = await hotel.client.get("/alerts?limit=1");
    const secondPage = await hotel.client.get("/alerts", { params: { cursor: firstPage.data.nextCursor } });

    expect([...firstPage.data.items, ...secondPage.data.items].map(({ params }) => params.batteryPct)).toEqual([
      15, 19,
    ]);
  });

  it("omits the alerts of another property", async ({ backend, hotel }) => {
    await raiseLowBatteryAlert(hotel);

    expect(await fetchAlerts(await createTestProperty(backend))).toEqual([]);
  });
});
