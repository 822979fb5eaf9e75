import {
  createArrivingStay,
  createOverdueStay,
  createTestDevice,
  createTestMember,
  createTestSpace,
  createTestStay,
  createTestUser,
  enterKeypadCode,
  insertEnergyHistory,
  setDeviceReading,
} from "@innlatch/dev/testing";
import { expect } from "../support/fixtures";
import { submitIssueForm } from "../support/keycode-actions";
import { test } from "../support/morning-fixtures";
import { openApp, signInThroughForm } from "../support/open-app";

function getButton(page, name) {
  return page.getByRole("button", { name });
}

async function createProperty(page) {
  await getButton(page, "Set up your property").click();
  await page.getByLabel("Property name").fill("Pacific Inn");
  await getButton(page, "Create property").click();
}

async function addRoom(page, name) {
  await getButton(page, "Add room").click();
  await page.getByLabel("Number or name").fill(name);
  await getButton(page, "Add room").click();
}

async function addLock(page) {
  await getButton(page, "Next: add a lock").click();
  await page.getByLabel("Gateway device ID").fill("lock-101");
  await getButton(page, /^Room or area/).click();
  await page.getByRole("radio", { name: "Room 101" }).click();
  await getButton(page, "Add device").click();
}

test("shows 1 device and 0 keycodes after a new admin adds a property, a room and a lock", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend, { canCreateProperty: true });
  await signInThroughForm(page, user.email);

  await createProperty(page);
  await addRoom(page, "101");
  await addLock(page);

  await expect(getButton(page, /^1 device online$/)).toBeVisible();
  await expect(getButton(page, /^0 active Keycodes/)).toBeVisible();
});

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
    await expect(getButton(page, /^Room 101 door,/)).toHaveCount(4);
    await page.getByRole("tab", { name: "Dashboard" }).click();

    await getButton(page, tileName).click();

    await expect(page.getByRole("heading", { name: "Devices" })).toBeVisible();
    await expect(getButton(page, /^Room 101 door,/)).toHaveCount(2);
  });
}

test("opens the energy chart from the energy tile", async ({ page, hotel }) => {
  await hotel.client.patch(`/properties/${hotel.property.id}`, { dailyBaselineKwh: 60 });
  await insertEnergyHistory(hotel, [47.5, 50, 70]);
  await openApp(page, hotel.admin);

  await getButton(page, "22.5 kWh Saved in 7 days").click();

  await expect(page.getByRole("heading", { name: "Devices", exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "47.5 kWh used, baseline 60.0 kWh" })).toBeVisible();
});

test("issues a working code to one of several arrivals in three taps", async ({ page, hotel }) => {
  await createTestStay(hotel, { guestName: "Amara Okafor" });
  await createArrivingStay({ ...hotel, room: await createTestSpace(hotel, { name: "102" }) }, 0);
  await openApp(page, hotel.admin);

  await getButton(page, "2 arrivals need a keycode").click();
  await getButton(page, "Amara Okafor").click();
  const code = await submitIssueForm(page);

  await expect.poll(() => enterKeypadCode(hotel, code)).toBe(true);
});

test("opens the stay of an overdue departure", async ({ page, hotel }) => {
  const stay = await createOverdueStay(hotel);
  await openApp(page, hotel.admin);

  await getButton(page, "Overdue departure · Room 101").click();

  await expect(page.getByRole("heading", { name: stay.guestName })).toBeVisible();
});

test("shows a keycode issued on another phone without a refresh", async ({ page, browser, hotel }) => {
  await createArrivingStay(hotel, 0);
  const secondPage = await browser.newPage();
  await openApp(secondPage, await createTestMember(hotel));
  await expect(getButton(secondPage, /^0 active Keycodes/)).toBeVisible();
  await openApp(page, hotel.admin);

  await getButton(page, "1 arrival needs a keycode").click();
  await submitIssueForm(page);

  await expect(getButton(secondPage, /^1 active Keycodes/)).toBeVisible();
  await secondPage.close();
});
