import {
  backdateOutages,
  createTestDevice,
  setDeviceOnline,
  setDeviceReading,
  waitForAlerts,
} from "@innlatch/dev/testing";
import { MINUTE_MS } from "@innlatch/domain";
import { getAlertBanner, openAppAndAwaitStream } from "../support/actions/alerts";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("the banner opens the alert's device", async ({ page, hotel }) => {
  await openAppAndAwaitStream(page, hotel.admin);
  hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);

  await getAlertBanner(page).getByRole("button", { name: "Room 101 door is jammed" }).click();

  await expect(page.getByRole("heading", { name: "Room 101 door" })).toBeVisible();
});

test("the banner does not overlap the screen's title", async ({ page, hotel }) => {
  await openAppAndAwaitStream(page, hotel.admin);

  hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);

  const bannerBox = await getAlertBanner(page).boundingBox();
  const titleBox = await page.getByRole("heading", { name: "Good morning" }).boundingBox();
  expect(bannerBox.y).toBeGreaterThanOrEqual(titleBox.y + titleBox.height);
});

test("lists an alert on the Dashboard when notification permission is denied", async ({ page, hotel }) => {
  await page.addInitScript(() => localStorage.setItem("innlatch.notificationPermission", "blocked"));
  await openAppAndAwaitStream(page, hotel.admin);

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
