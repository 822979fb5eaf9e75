import {
  createArrivingStay,
  createOverdueStay,
  createTestDevice,
  createTestMember,
  createTestSpace,
  createTestStay,
  enterKeypadCode,
  insertEnergyHistory,
  setDeviceReading,
} from "@innlatch/dev/testing";
import { submitIssueForm } from "../support/actions/keycodes";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

for (const { tileName, field, values } of [
  { tileName: "2 Low-battery locks", field: "batteryPct", values: [5, 20, 21] },
  { tileName: "2 Weak Wi-Fi", field: "rssiDbm", values: [-90, -76, -75] },
]) {
  test(`opens a list of 2 devices from the tile "${tileName}"`, async ({ page, hotel }) => {
    for (const value of values) {
      const lock = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "lock" });
      await setDeviceReading(hotel, lock, field, value);
    }
    await openApp(page, hotel.admin, "/devices");
    await expect(page.getByRole("button", { name: /^Room 101 door,/ })).toHaveCount(4);
    await page.getByRole("tab", { name: "Dashboard" }).click();

    await page.getByRole("button", { name: tileName }).click();

    await expect(page.getByRole("heading", { name: "Devices" })).toBeVisible();
    await expect(page.getByRole("button", { name: /^Room 101 door,/ })).toHaveCount(2);
  });
}

test("opens the energy chart from the energy tile", async ({ page, hotel }) => {
  await hotel.client.patch(`/properties/${hotel.property.id}`, { dailyBaselineKwh: 60 });
  await insertEnergyHistory(hotel, [47.5, 50, 70]);
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "22.5 kWh Saved in 7 days" }).click();

  await expect(page.getByRole("heading", { name: "Devices", exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "47.5 kWh used, baseline 60.0 kWh" })).toBeVisible();
});

test("issues a working code to one of several arrivals in three taps", async ({ page, hotel }) => {
  await createTestStay(hotel, { guestName: "Amara Okafor" });
  await createArrivingStay({ ...hotel, room: await createTestSpace(hotel, { name: "102" }) }, 0);
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "2 arrivals need a keycode" }).click();
  await page.getByRole("button", { name: "Amara Okafor" }).click();
  const code = await submitIssueForm(page);

  await expect.poll(() => enterKeypadCode(hotel, code)).toBe(true);
});

test("opens the stay of an overdue departure", async ({ page, hotel }) => {
  const stay = await createOverdueStay(hotel);
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "Overdue departure: Room 101" }).click();

  await expect(page.getByRole("heading", { name: stay.guestName })).toBeVisible();
});

test("shows a keycode issued on another phone without a refresh", async ({ page, browser, hotel }) => {
  await createArrivingStay(hotel, 0);
  const secondPage = await browser.newPage();
  await openApp(secondPage, await createTestMember(hotel));
  await expect(secondPage.getByRole("button", { name: /^0 active Keycodes/ })).toBeVisible();
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "1 arrival needs a keycode" }).click();
  await submitIssueForm(page);

  await expect(secondPage.getByRole("button", { name: /^1 active Keycodes/ })).toBeVisible();
  await secondPage.close();
});
