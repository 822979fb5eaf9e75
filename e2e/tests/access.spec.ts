import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  enterKeypadCode,
  fetchGrants,
  fetchGuestPage,
  setDeviceOnline,
  setGrant,
  waitForLockSyncStatus,
  type TestHotel,
} from "@innlatch/dev/testing";
import { confirmAction } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

async function createStayWithGymCode(hotel: TestHotel) {
  const { space: gym, lock: gymLock } = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.id] });
  return { stay, keycode, gymLock };
}

test("switching the gym off makes its keypad refuse the code", async ({ page, hotel }) => {
  const { stay, keycode, gymLock } = await createStayWithGymCode(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("switch", { name: "Gym" }).click();

  await expect(page.getByRole("group", { name: "Gym" })).toContainText("Access off · Maya Chen");
  await waitForLockSyncStatus(hotel, keycode, "removed", gymLock);
  expect(enterKeypadCode(hotel, keycode.code, gymLock)).toBe(false);
});

test("switching the gym on restores the same digits", async ({ page, hotel }) => {
  const { stay, keycode, gymLock } = await createStayWithGymCode(hotel);
  await setGrant(hotel, stay, gymLock, false);
  await waitForLockSyncStatus(hotel, keycode, "removed", gymLock);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("switch", { name: "Gym" }).click();

  await expect(page.getByRole("group", { name: "Gym" })).toContainText("Opens with the keycode");
  expect(enterKeypadCode(hotel, keycode.code, gymLock)).toBe(true);
});

test("an offline lock reads Pending sync until it reconnects", async ({ page, hotel }) => {
  const { stay, keycode, gymLock } = await createStayWithGymCode(hotel);
  await setDeviceOnline(hotel, gymLock, false);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  const gymRow = page.getByRole("group", { name: "Gym" });
  await gymRow.getByRole("switch").click();
  await expect(gymRow).toContainText("Pending sync · lock is offline");

  await setDeviceOnline(hotel, gymLock, true);

  await expect(gymRow).not.toContainText("Pending sync");
  expect(enterKeypadCode(hotel, keycode.code, gymLock)).toBe(false);
});

test("a failed change restores the switch and shows the cause", async ({ page, hotel }) => {
  const { stay } = await createStayWithGymCode(hotel);
  await page.route("**/grants", (route) => route.abort());
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  const gymRow = page.getByRole("group", { name: "Gym" });

  await gymRow.getByRole("switch").click();

  await expect(gymRow.getByRole("alert")).toContainText("Couldn't switch this off. Can't reach Innlatch.");
  await expect(gymRow.getByRole("switch")).toBeChecked();
});

test("switching off the room's door requires a confirmation", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await page.getByRole("switch", { name: "Door" }).click();
  await expect(page.getByRole("dialog")).toContainText("Elena Rossi's keycodes will stop opening");
  expect(await fetchGrants(hotel, stay)).toMatchObject([{ allowed: true }]);

  await page.getByRole("button", { name: "Switch off" }).click();

  await expect.poll(() => fetchGrants(hotel, stay)).toMatchObject([{ allowed: false }]);
});

test("an expanded amenity sets one device", async ({ page, hotel }) => {
  const { space: sauna } = await createSpaceWithLock(hotel, { name: "Sauna", kind: "common" });
  await createTestDevice(hotel, { spaceId: sauna.id, type: "socket", name: "Heater" });
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: /Sauna/, expanded: false }).click();
  await page.getByRole("switch", { name: "Sauna heater" }).click();

  await expect(page.getByRole("group", { name: "Sauna", exact: true })).toContainText("Heater only");
});

test("Allow all allows every shared amenity", async ({ page, hotel }) => {
  await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
  await createSpaceWithLock(hotel, { name: "Sauna", kind: "common" });
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Allow all: Shared amenities" }).click();

  await expect(page.getByText("3 of 3 allowed")).toBeVisible();
});

test("Share link shares the stay's guest link", async ({ page, context, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: /Share link/ }).click();

  await expect.poll(() => page.evaluate("navigator.clipboard.readText()")).toBe(stay.guestUrl);
});

test("Reset link invalidates the previous link", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await confirmAction(page, "Reset link");

  await expect.poll(async () => (await fetchGuestPage(stay)).status).toBe(404);
});

test("Device detail names the guest and the keycode that open a lock", async ({ page, hotel }) => {
  const { keycode, gymLock } = await createStayWithGymCode(hotel);

  await openApp(page, hotel.admin, `/devices/${gymLock.id}`);

  const guestRow = page.getByRole("group", { name: "Who has access" }).getByRole("button", { name: /Elena Rossi/ });
  await expect(guestRow).toContainText(`Keycode ••••${keycode.last2}`);
});
