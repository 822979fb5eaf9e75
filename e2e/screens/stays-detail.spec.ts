import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createOverdueStay,
  createTestKeycode,
  fetchKeycode,
  getImminentInstant,
  getInstantInHours,
  setDeviceOnline,
} from "@innlatch/dev/testing";
import { closeSheet, getButton } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { createSceneRooms } from "../support/scenes/rooms";
import { createInHouseSceneStay, createSceneStay, LONG_GUEST_NAME } from "../support/scenes/stays";

function createNextStay(hotel) {
  return createSceneStay(hotel, { guestName: "Noah Berger", roomName: "101", days: [2, 4] });
}

test("in-house stay and its check-out", async ({ page, hotel }) => {
  const stay = await createInHouseSceneStay(hotel);
  await createTestKeycode(hotel, await createNextStay(hotel));
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("Thermostat").first()).toBeVisible();
  await captureScreen(page, "stay-in-house");

  await getButton(page, "More actions").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "stay-in-house-menu");
  await closeSheet(page);

  await setDeviceOnline(hotel, hotel.lock, false);
  await getButton(page, "Check out").click();
  await expect(page.getByRole("dialog")).toContainText("is offline");
  await captureScreen(page, "stay-check-out");

  await getButton(page.getByRole("dialog"), "Check out").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "stay-checked-out");
});

test("no-show and its cancellation", async ({ page, hotel }) => {
  const stay = await createSceneStay(hotel, { guestName: LONG_GUEST_NAME, roomName: "101", days: [-1, 3] });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("No-show since")).toBeVisible();
  await captureScreen(page, "stay-no-show");

  await getButton(page, "More actions").click();
  await captureScreen(page, "stay-menu");

  await page.getByRole("button", { name: "Cancel stay" }).click();
  await expect(getButton(page, "Keep stay")).toBeVisible();
  await captureScreen(page, "stay-cancel");
});

test("check-in prompts", async ({ page, hotel }) => {
  const occupant = await createInHouseSceneStay(hotel);
  const stay = await createNextStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await getButton(page, "Check in").click();
  await expect(getButton(page, "Open their stay")).toBeVisible();
  await captureScreen(page, "stay-check-in-refused");

  await getButton(page, "Dismiss").click();
  await setDeviceOnline(hotel, hotel.lock, false);
  await hotel.client.post(`/stays/${occupant.id}/check-out`);
  await getButton(page, "Check in").click();
  await expect(getButton(page, "Check in now")).toBeVisible();
  await captureScreen(page, "stay-check-in-early");
});

test("stay with a corrected phone number", async ({ page, hotel }) => {
  const stay = await createInHouseSceneStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await getButton(page, "Change stay").click();
  await page.getByRole("textbox", { name: "Phone" }).fill("07700 900999");
  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Send new code")).toBeVisible();
  await captureScreen(page, "stay-change-resend");

  await getButton(page, "Cancel").click();
  await expect(page.getByText("Resend to replace it")).toBeVisible();
  await captureScreen(page, "stay-corrected-phone");
});

test("stay detail states", async ({ page, hotel }) => {
  const path = `/stays/${(await createInHouseSceneStay(hotel)).id}`;
  // Stay detail would otherwise start from the prefetched list.
  await page.route(/\/stays\?/, (route) => route.fulfill({ status: 500 }));
  await captureRequestStates(page, { name: "stay", member: hotel.admin, screenPath: path, requestPath: path });
});

test("change stay", async ({ page, hotel }) => {
  await createSceneRooms(hotel);
  const stay = await createInHouseSceneStay(hotel);
  await createNextStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}/change`);
  await expect(getButton(page, "All 24 rooms")).toBeVisible();
  await captureScreen(page, "stay-change");

  await getButton(page, "Add 1 night").click();
  await expect(page.getByText("is booked for Noah Berger")).toBeVisible();
  await captureScreen(page, "stay-change-conflict");

  await page.getByRole("radio", { name: "Room 104" }).click();
  await expect(page.getByText("open the new room")).toBeVisible();
  await captureScreen(page, "stay-change-move");

  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Save and move")).toBeVisible();
  await captureScreen(page, "stay-change-move-confirmation");
});

test("change that revokes a keycode, and change of an ended stay", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await createTestKeycode(hotel, stay, { validFrom: getInstantInHours(30) });
  await openApp(page, hotel.admin, `/stays/${stay.id}/change`);
  await getButton(page, "Remove 1 night").click();
  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Save and revoke")).toBeVisible();
  await captureScreen(page, "stay-change-revocation");

  await hotel.client.post(`/stays/${stay.id}/cancel`);
  await expect(page.getByText("This stay has ended")).toBeVisible();
  await captureScreen(page, "stay-change-ended");
});

test("overdue stay and the arrival that waits for its room", async ({ page, hotel }) => {
  await createOverdueStay(hotel);
  const stay = await createArrivingStay(hotel, 0);
  await createTestKeycode(hotel, stay);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByText("on hold, room is still occupied")).toBeVisible();
  await captureScreen(page, "stay-room-occupied");

  await page.getByRole("button", { name: "Priya Nair is still in" }).click();
  await expect(page.getByText("Check the guest out or extend the stay")).toBeVisible();
  await captureScreen(page, "stay-overdue");
});

test("stay with an expired keycode", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay, { validTo: getImminentInstant() });
  await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "expired" });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await expect(page.getByRole("group", { name: "Ended keycodes" })).toBeVisible();
  await captureScreen(page, "stay-expired-keycode");
});

test("stay that is first opened offline", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 1);
  await openApp(page, hotel.admin, "/stays");
  const stayRow = page.getByRole("button", { name: /Ines Carvalho/ });
  await expect(stayRow).toBeVisible();
  await page.context().setOffline(true);
  await stayRow.click();
  await expect(getButton(page, "Check in")).toBeDisabled();
  await captureScreen(page, "stay-offline-uncached");
});
