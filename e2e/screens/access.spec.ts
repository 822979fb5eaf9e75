import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  createTestKeycode,
  createTestSpace,
  createTestStay,
  enterKeypadCode,
  setDeviceOnline,
  setGrant,
  submitGuestCommand,
} from "@innlatch/dev/testing";
import { scrollToHeading } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { createAccessScene } from "../support/scenes/access";
import { LONG_GUEST_NAME } from "../support/scenes/stays";

test("access of an in-house stay", async ({ page, hotel }) => {
  const { stay, code, devices } = await createAccessScene(hotel);
  enterKeypadCode(hotel, code, devices.entranceLock);
  await submitGuestCommand(stay, devices.light, { action: "turn_on" });
  await setDeviceOnline(hotel, devices.gymLock, false);
  await setGrant(hotel, stay, devices.gymLock, false);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByRole("switch", { name: "Sauna" })).toBeVisible();
  await scrollToHeading(page, "Access");
  await captureScreen(page, "access");

  await page.getByRole("button", { name: /Sauna/ }).click();
  await page.getByRole("switch", { name: "Sauna door" }).click();
  await expect(page.getByRole("group", { name: "Sauna door" })).toContainText("Opens with the keycode");
  await scrollToHeading(page, "Shared amenities");
  await captureScreen(page, "access-expanded");

  await page.route("**/grants", (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "Simulated failure" } }),
  );
  await page.getByRole("switch", { name: "Door", exact: true }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "access-door-confirmation");

  await page.getByRole("button", { name: "Switch off" }).click();
  await expect(page.getByText("Couldn't switch this off")).toBeVisible();
  await scrollToHeading(page, "Access");
  await captureScreen(page, "access-change-failed");

  await page.getByRole("button", { name: /Reset link/ }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "access-link-reset");
});

test("access of a booked stay", async ({ page, hotel }) => {
  const light = await createTestDevice(hotel, {
    spaceId: hotel.room.id,
    type: "light",
    name: "Reading lamp beside the bay window seat",
  });
  const pool = await createSpaceWithLock(hotel, { name: "Rooftop pool", kind: "common" });
  const stay = await createArrivingStay(hotel, 1);
  await createTestKeycode(hotel, stay);
  await setGrant(hotel, stay, pool.lock, true);
  await setGrant(hotel, stay, light, false);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByRole("switch", { name: "Rooftop pool" })).toBeVisible();
  await scrollToHeading(page, "Access");
  await captureScreen(page, "access-booked");
});

test("access of an ended stay", async ({ page, hotel }) => {
  const { stay, devices } = await createAccessScene(hotel);
  await setDeviceOnline(hotel, devices.gymLock, false);
  await hotel.client.post(`/stays/${stay.id}/check-out`);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("Access is ending")).toBeVisible();
  await scrollToHeading(page, "Access");
  await captureScreen(page, "access-ended");
});

test("access without devices", async ({ page, hotel }) => {
  const room = await createTestSpace(hotel, { name: "102" });
  const stay = await createTestStay({ ...hotel, room });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("No devices yet")).toBeVisible();
  await scrollToHeading(page, "Access");
  await captureScreen(page, "access-empty");
});

test("access request states", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await captureRequestStates(page, {
    name: "access",
    member: hotel.admin,
    screenPath: `/stays/${stay.id}`,
    requestPath: "/grants",
  });
});

test("who has access", async ({ page, hotel }) => {
  const { stay, devices } = await createAccessScene(hotel);
  const guestNames = [LONG_GUEST_NAME, "Kenji Mori", "Amara Okafor", "Tomasz Wójcik"];
  for (const [index, guestName] of guestNames.entries()) {
    const room = await createTestSpace(hotel, { name: `20${index + 1}` });
    const otherStay = await createInHouseStay({ ...hotel, room }, { guestName });
    if (index === 1) {
      await setGrant(hotel, otherStay, devices.gymLock, true);
    }
    await createInstalledKeycode(hotel, otherStay, { spaceIds: [devices.gymLock.spaceId] });
  }
  await setDeviceOnline(hotel, devices.gymLock, false);
  await setGrant(hotel, stay, devices.gymLock, false);
  await openApp(page, hotel.admin, `/devices/${devices.gymLock.id}`);
  await expect(page.getByText("Kenji Mori", { exact: true })).toBeVisible();
  await scrollToHeading(page, "Who has access");
  await captureScreen(page, "access-device-guests");

  await page.getByRole("button", { name: "See all guests with access" }).click();
  await expect(page.getByText("Tomasz Wójcik", { exact: true })).toBeVisible();
  await captureScreen(page, "access-device-guests-all");
});
