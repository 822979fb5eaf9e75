import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createTestKeycode,
  enterKeypadCode,
  setDeviceOnline,
  setGrant,
  waitForLockSyncStatus,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { getKeycodeCard, readIssuedCode } from "../support/actions/keycodes";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

async function openStayWithKeycode(page, hotel) {
  const stay = await createInHouseStay(hotel, { guestEmail: "elena@mail.example" });
  const keycode = await createInstalledKeycode(hotel, stay, { channels: ["sms", "email"] });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  return { stay, keycode, card: getKeycodeCard(page, keycode.code) };
}

async function openStayWithFailedSms(page, hotel, sendMessage) {
  const { failuresByRecipient } = hotel.backend.smsInbox;
  const stay = await createArrivingStay(hotel, 2, { guestPhone: "+447700900871" });
  failuresByRecipient.set(stay.guestPhone, "rejected");
  await sendMessage(stay);
  await waitForMessageResults(hotel, stay);
  failuresByRecipient.delete(stay.guestPhone);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  return page.getByRole("group", { name: "Messages" });
}

test("resends on every channel of the old code", async ({ page, hotel }) => {
  const { card } = await openStayWithKeycode(page, hotel);

  await card.getByRole("button", { name: "Resend" }).click();
  await page.getByRole("button", { name: "Send new code" }).click();

  await expect(page.getByRole("group", { name: "Delivery" })).toContainText(/SMS.*Sent.*E-mail.*Sent/);
});

test("warns on the card, the sheet and the new code while the room's lock is denied", async ({ page, hotel }) => {
  const warning = "its door is switched off under Access";
  const { stay, card } = await openStayWithKeycode(page, hotel);

  await setGrant(hotel, stay, hotel.lock, false);

  await expect(card).toContainText(warning);
  await card.getByRole("button", { name: "Resend" }).click();
  await expect(page.getByRole("dialog")).toContainText(warning);
  await page.getByRole("button", { name: "Send new code" }).click();
  await expect(page.getByRole("main").filter({ hasText: "only see this code once" })).toContainText(warning);
});

test("replaces the old code on the lock with the resent one", async ({ page, hotel }) => {
  const { keycode, card } = await openStayWithKeycode(page, hotel);

  await card.getByRole("button", { name: "Resend" }).click();
  await page.getByRole("button", { name: "Send new code" }).click();

  const newCode = await readIssuedCode(page);
  await expect(page.getByRole("group", { name: "Delivery" })).toContainText("Confirmed");
  await waitForLockSyncStatus(hotel, keycode, "removed");
  expect([enterKeypadCode(hotel, keycode.code), enterKeypadCode(hotel, newCode)]).toEqual([false, true]);
});

test("shows Revoking until an offline lock confirms the removal", async ({ page, hotel }) => {
  const { card } = await openStayWithKeycode(page, hotel);
  await setDeviceOnline(hotel, hotel.lock, false);
  await card.getByRole("button", { name: "Revoke" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Revoke keycode" }).click();
  await expect(card).toContainText(/Revoking.*Room\s101 door · may still open, lock is offline/);

  await setDeviceOnline(hotel, hotel.lock, true);

  await expect(page.getByRole("group", { name: "Ended keycodes" })).toContainText("Revoked");
});

test("resends a failed message that has no keycode", async ({ page, hotel }) => {
  const messages = await openStayWithFailedSms(page, hotel, (stay) =>
    hotel.client.post(`/stays/${stay.id}/early-invitation`),
  );

  await messages.getByRole("button", { name: "Resend" }).click();
  await page.getByRole("button", { name: "Resend message" }).click();

  await expect(messages).toContainText(/Sent.*Failed: number rejected/);
  await expect(messages.getByRole("button", { name: "Resend" })).toHaveCount(0);
});

test("replaces the keycode of a failed message", async ({ page, backend, hotel }) => {
  const messages = await openStayWithFailedSms(page, hotel, (stay) =>
    createTestKeycode(hotel, stay, { channels: ["sms"] }),
  );

  await messages.getByRole("button", { name: "Resend" }).click();
  await page.getByRole("button", { name: "Send new code" }).click();

  const code = await readIssuedCode(page);
  await expect.poll(() => backend.smsInbox.messages.at(-1)?.body).toContain(code);
});
