import {
  backdateOutages,
  createArrivingStay,
  createInstalledKeycode,
  createOccupyingStay,
  createOverdueStay,
  createTestEarlyRequest,
  createTestKeycode,
  createTestProperty,
  getInstantInHours,
  getTimeZoneAtHour,
  insertEnergyHistory,
  setDeviceOnline,
  setDeviceReading,
  setGatewayConnected,
  waitForAlerts,
} from "@innlatch/dev/testing";
import { MINUTE_MS } from "@innlatch/domain";
import { getAlertBanner } from "../support/actions/alerts";
import { scrollToHeading } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { addRoom } from "../support/scenes/rooms";
import { LONG_GUEST_NAME } from "../support/scenes/stays";

async function addArrivals(hotel) {
  const lowBatteryRoom = await addRoom(hotel, "108");
  const stay = await createArrivingStay(lowBatteryRoom, 0, {
    guestName: "Tomasz Wójcik",
    guestEmail: "tomasz@rejected.example",
  });
  await createTestKeycode(hotel, stay, { channels: ["email"] });
  await setDeviceReading(hotel, lowBatteryRoom.lock, "batteryPct", 15);
  await createTestEarlyRequest(hotel, await createArrivingStay(await addRoom(hotel, "204"), 0), "11:00");
  await createArrivingStay(await addRoom(hotel, "301"), 0, { guestName: LONG_GUEST_NAME });
  await createArrivingStay(await addRoom(hotel, "112"), -1, { guestName: "Kenji Mori" });
}

async function addDepartures(hotel) {
  const occupiedRoom = await addRoom(hotel, "110");
  await createOverdueStay(occupiedRoom);
  await createTestKeycode(
    hotel,
    await createArrivingStay(occupiedRoom, 0, { guestName: LONG_GUEST_NAME, checkInAt: getInstantInHours(0.5) }),
  );
  const keycode = await createInstalledKeycode(
    hotel,
    await createOccupyingStay(hotel, 0, { guestName: "Elena Rossi" }),
  );
  await setDeviceReading(hotel, hotel.lock, "rssiDbm", -82);
  await setDeviceOnline(hotel, hotel.lock, false);
  await hotel.client.delete(`/keycodes/${keycode.id}`);
}

test("busy morning", async ({ page, hotel }) => {
  await addArrivals(hotel);
  await addDepartures(hotel);
  await hotel.client.patch(`/properties/${hotel.property.id}`, { dailyBaselineKwh: 60 });
  await insertEnergyHistory(hotel, [47.2, 42.8, 66.4, 39.1, 44.6, 41.3, 13.9]);
  await backdateOutages(hotel, 25 * MINUTE_MS);
  await waitForAlerts(hotel, [
    "keycode_not_removed",
    "low_battery",
    "keycode_suspended",
    "message_failed",
    "device_offline",
    "early_request",
  ]);

  await openApp(page, hotel.admin);
  const arrivalsButton = page.getByRole("button", { name: "2 arrivals need a keycode" });
  await expect(arrivalsButton).toBeVisible();
  await captureScreen(page, "dashboard-busy");

  await scrollToHeading(page, "Needs attention");
  await captureScreen(page, "dashboard-busy-attention");
  await page.getByRole("group", { name: "Energy" }).evaluate((card) => card.scrollIntoView());
  await captureScreen(page, "dashboard-busy-energy");

  await arrivalsButton.click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "dashboard-arrivals-sheet");

  await page.goto("/alerts");
  await expect(page.getByRole("heading", { name: "Urgent" })).toBeVisible();
  await captureScreen(page, "alerts-list");
});

test("new property", async ({ page, backend }) => {
  const { admin } = await createTestProperty(backend, { timeZone: getTimeZoneAtHour(15) });
  await openApp(page, admin);
  await expect(page.getByRole("heading", { name: "Finish setting up" })).toBeVisible();
  await captureScreen(page, "dashboard-new-property");

  await page.getByRole("button", { name: "Alerts" }).click();
  await expect(page.getByRole("heading", { name: "All clear" })).toBeVisible();
  await captureScreen(page, "alerts-empty");
});

test("gateway outage", async ({ page, hotel }) => {
  await createTestKeycode(hotel, await createArrivingStay(hotel, 0));
  await insertEnergyHistory(hotel, [1312, 1480, 640]);
  await openApp(page, hotel.admin);
  await page.getByRole("group", { name: "Energy" }).evaluate((card) => card.scrollIntoView());
  await captureScreen(page, "dashboard-no-baseline");

  await page.getByText("Every arrival has a keycode").scrollIntoViewIfNeeded();
  await setGatewayConnected(hotel, false);
  await expect(page.getByText(/^Gateway offline/)).toBeVisible();
  await captureScreen(page, "dashboard-gateway-offline");

  // The captures take longer than the banner's timer.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => (delayMs > 5000 ? 0 : startTimer(callback, delayMs));
  });
  await backdateOutages(hotel, 5 * MINUTE_MS);
  await expect(getAlertBanner(page)).toBeVisible();
  await captureScreen(page, "alerts-banner");
});

test("dashboard request states", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 0);
  await captureRequestStates(page, {
    name: "dashboard",
    member: hotel.admin,
    screenPath: "/",
    requestPath: "/dashboard",
  });
});

test("alerts request states", async ({ page, hotel }) => {
  hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);
  await waitForAlerts(hotel, ["lock_jammed"]);
  await captureRequestStates(page, {
    name: "alerts",
    member: hotel.admin,
    screenPath: "/alerts",
    requestPath: "/alerts",
  });
});
