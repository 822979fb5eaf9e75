import { createTestKeycode, setDeviceOnline } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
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
});
