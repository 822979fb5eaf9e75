import {
  backdateOutages,
  createTestDevice,
  createTestMember,
  setDeviceOnline,
  setDeviceReading,
  setGatewayConnected,
  waitForAlerts,
} from "@innlatch/dev/testing";
import { MINUTE_MS } from "@innlatch/server/time/date-arithmetic";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

/** Resolves once the event stream is open. */
async function openLiveDashboard(page, member) {
  await Promise.all([page.waitForResponse("**/operations/stream", { timeout: 60_000 }), openApp(page, member)]);
}

function getBanner(page) {
  return page.getByRole("status", { name: "New alert" });
}

test("a lock at 15% raises a push alert and appears on the low-battery tile", async ({ page, hotel }) => {
  await openLiveDashboard(page, hotel.admin);

  await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);

  await expect(getBanner(page)).toContainText(/Low battery: Room 101 door.*Battery 15%/);
  await expect(page.getByRole("button", { name: "1 Low-battery lock" })).toBeVisible();
});

test("the banner opens the alert's device", async ({ page, hotel }) => {
  await openLiveDashboard(page, hotel.admin);
  hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);

  await getBanner(page).getByRole("button", { name: "Room 101 door is jammed" }).click();

  await expect(page.getByRole("heading", { name: "Room 101 door" })).toBeVisible();
});

test("lists an alert on the Dashboard when notification permission is denied", async ({ page, hotel }) => {
  await page.addInitScript(() => localStorage.setItem("innlatch.notificationPermission", "blocked"));
  await openLiveDashboard(page, hotel.admin);

  await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);

  await expect(page.getByRole("group", { name: "Needs attention" })).toContainText("Battery 15%");
});

test("turns notifications on from the Dashboard's prompt", async ({ page, hotel }) => {
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "Notify me" }).click();

  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page.getByText("On", { exact: true })).toBeVisible();
});

test("staff open the Gateway screen from its alert", async ({ page, hotel }) => {
  await setGatewayConnected(hotel, false);
  await backdateOutages(hotel, 5 * MINUTE_MS);
  await waitForAlerts(hotel, ["gateway_offline"]);
  await openApp(page, await createTestMember(hotel));

  await page.getByRole("button", { name: "Gateway is offline" }).click();

  await expect(page.getByRole("heading", { name: "Gateway", exact: true })).toBeVisible();
});

test("the alerts list opens the offline devices from their shared alert", async ({ page, hotel }) => {
  for (let index = 0; index < 6; index += 1) {
    await setDeviceOnline(hotel, await createTestDevice(hotel, { spaceId: hotel.room.id, type: "socket" }), false);
  }
  await backdateOutages(hotel, 5 * MINUTE_MS);
  await waitForAlerts(hotel, ["device_offline"]);
  await openApp(page, hotel.admin);
  await page.getByRole("button", { name: "Alerts, 1" }).click();

  await page.getByRole("button", { name: "6 devices are offline" }).click();

  await expect(page.getByRole("button", { name: /^Room 101 (socket|door),/ })).toHaveCount(6);
});
