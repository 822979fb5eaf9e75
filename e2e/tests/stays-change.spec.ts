import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestKeycode,
  createTestStay,
  enterKeypadCode,
  fetchKeycode,
  fetchMessageLogs,
  fetchStay,
  getInstantInHours,
  getLocalTimeInDays,
  patchStay,
  waitForLockSyncStatus,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { confirmAction, getButton } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

async function openChangeStay(page, hotel, stay) {
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  await getButton(page, "Change stay").click();
}

async function saveChanges(page) {
  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Change stay")).toBeVisible();
}

test("extends a stay with the same digits on the lock", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  await openChangeStay(page, hotel, stay);

  await getButton(page, "Add 1 night").click();
  await saveChanges(page);

  const { validTo } = await waitForLockSyncStatus(hotel, keycode, "confirmed");
  expect(Date.parse(validTo)).toBeGreaterThan(Date.parse(stay.checkOutAt));
  expect(await fetchStay(hotel, stay)).toMatchObject({ checkOutAt: validTo });
  expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
});

test("moves the same digits to the new room's lock", async ({ page, hotel }) => {
  const target = await createSpaceWithLock(hotel, { name: "102" });
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  await openChangeStay(page, hotel, stay);

  await page.getByRole("radio", { name: "Room 102" }).click();
  await confirmAction(page, "Save changes", "Save and move");

  await waitForLockSyncStatus(hotel, keycode, "removed", hotel.lock);
  await waitForLockSyncStatus(hotel, keycode, "confirmed", target.lock);
  expect(enterKeypadCode(hotel, keycode.code)).toBe(false);
  expect(enterKeypadCode(hotel, keycode.code, target.lock)).toBe(true);
});

test("applies a concurrent extension to the form and keeps the edited fields", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openChangeStay(page, hotel, stay);
  await page.getByRole("textbox", { name: "Guest name" }).fill("Elena Bianchi");

  await patchStay(hotel, stay, { checkOutAt: getLocalTimeInDays(hotel, 5, "12:34") });
  await expect(page.getByRole("button", { name: /^Check-out: .*12:34/ })).toBeVisible();
  await expect(getButton(page, "Save changes")).toBeEnabled();
  await getButton(page, "Add 1 hour").click();
  await saveChanges(page);

  expect(await fetchStay(hotel, stay)).toMatchObject({
    guestName: "Elena Bianchi",
    checkOutAt: expect.stringContaining(getLocalTimeInDays(hotel, 5, "13:34")),
  });
});

test("keeps an extension that is saved while the move's confirmation is open", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  const target = await createSpaceWithLock(hotel, { name: "102" });
  await openChangeStay(page, hotel, stay);
  await page.getByRole("radio", { name: "Room 102" }).click();
  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Save and move")).toBeVisible();

  await patchStay(hotel, stay, { checkOutAt: getLocalTimeInDays(hotel, 5, "12:34") });
  await expect(page.getByText("12:34").first()).toBeAttached();
  await getButton(page, "Save and move").click();

  await expect
    .poll(() => fetchStay(hotel, stay))
    .toMatchObject({ roomId: target.space.id, checkOutAt: expect.stringContaining("T12:34") });
});

test("keeps Save disabled when a picker is confirmed without a change", async ({ page, hotel }) => {
  await openChangeStay(page, hotel, await createInHouseStay(hotel));

  await page.getByRole("button", { name: "Check-out: " }).click();
  await getButton(page, "Done").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, "Save changes")).toBeDisabled();
});

test("asks before a shortening that revokes a keycode", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createTestKeycode(hotel, stay, { validFrom: getInstantInHours(30) });
  await openChangeStay(page, hotel, stay);

  await getButton(page, "Remove 1 night").click();
  await getButton(page, "Save changes").click();
  await getButton(page, "Save and revoke").click();

  await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "revoked" });
});

test("leads to Resend after a messaged phone number is corrected", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await createTestKeycode(hotel, stay, { channels: ["sms"] });
  await waitForMessageResults(hotel, stay);
  await openChangeStay(page, hotel, stay);

  await page.getByRole("textbox", { name: "Phone" }).fill("07700 900999");
  await getButton(page, "Save changes").click();
  await getButton(page, "Send new code").click();
  await getButton(page, "Done").click();

  await expect(getButton(page, "Change stay")).toBeVisible();
  await expect
    .poll(async () => (await fetchMessageLogs(hotel, stay))[0])
    .toMatchObject({ to: "+447700900999", status: "sent" });
});

test("counts the keycodes that were sent to a replaced phone number", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await createTestKeycode(hotel, stay, { channels: ["sms"] });
  await createTestKeycode(hotel, stay, { channels: ["sms"] });
  await openChangeStay(page, hotel, stay);

  await page.getByRole("textbox", { name: "Phone" }).fill("07700 900999");
  await getButton(page, "Save changes").click();

  await expect(page.getByRole("dialog")).toContainText("2 codes went to the old number");
});

test("leads to Issue keycode after a stay with an expired code is extended", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  const keycode = await createInstalledKeycode(hotel, stay);
  await patchStay(hotel, stay, { checkOutAt: getInstantInHours(3 / 3600) });
  await expect.poll(() => fetchKeycode(hotel, keycode)).toMatchObject({ status: "expired" });
  await openChangeStay(page, hotel, stay);

  await getButton(page, "Add 1 night").click();
  await saveChanges(page);
  await page.getByRole("button", { name: "Issue a new one for the rest of the stay" }).click();

  await expect(page.getByRole("heading", { name: "Issue keycode" })).toBeVisible();
});
