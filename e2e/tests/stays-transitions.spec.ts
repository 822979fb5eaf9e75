import {
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createTestKeycode,
  createTestStay,
  enterKeypadCode,
  getInstantInHours,
  setDeviceOnline,
  waitForLockSyncStatus,
} from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("warns before check-out that an offline lock delays the removal", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await createInstalledKeycode(hotel, stay);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(getButton(page, "Check out")).toBeVisible();
  await setDeviceOnline(hotel, hotel.lock, false);

  await getButton(page, "Check out").click();

  await expect(page.getByRole("dialog")).toContainText("Room 101 door is offline");
});

test("asks before an early check-in and then starts the keycode", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(4) });
  const keycode = await createTestKeycode(hotel, stay);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "Check in").click();
  await getButton(page.getByRole("dialog", { name: "Check in early?" }), "Check in now").click();

  await expect(getButton(page, "Check out")).toBeVisible();
  await waitForLockSyncStatus(hotel, keycode, "confirmed");
  expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
});

test("checks in with one press when the stay started this minute", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(0) });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "Check in").click();

  await expect(getButton(page, "Check out")).toBeVisible();
});

test("links to the occupant when check-in is refused", async ({ page, hotel }) => {
  await createOverdueStay(hotel);
  const stay = await createTestStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "Check in").click();
  await getButton(page.getByRole("dialog", { name: "Room 101 isn't free" }), "Open their stay").click();

  await expect(page.getByRole("heading", { name: "Priya Nair" })).toBeVisible();
});

test("cancels a stay from its menu", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Cancel stay" }).click();
  await getButton(page.getByRole("dialog", { name: "Cancel this stay?" }), "Cancel stay").click();

  await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
});

test("closes the check-out confirmation after a concurrent check-out", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await getButton(page, "Check out").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await hotel.client.post(`/stays/${stay.id}/check-out`);

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("closes the check-in confirmation after a concurrent check-in", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel, { checkInAt: getInstantInHours(4) });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await getButton(page, "Check in").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await hotel.client.post(`/stays/${stay.id}/check-in`);

  await expect(page.getByRole("dialog")).toBeHidden();
});
