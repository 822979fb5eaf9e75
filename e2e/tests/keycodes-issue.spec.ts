import {
  createArrivingStay,
  createInHouseStay,
  createOverdueStay,
  createSpaceWithLock,
  createTestKeycode,
  createTestStay,
  disableTemplates,
  enterKeypadCode,
  fetchMessageLogs,
  setDeviceOnline,
  setGrant,
} from "@innlatch/dev/testing";
import { expect } from "../support/fixtures";
import {
  getKeycodeCard,
  openIssueScreen,
  pickStartHour,
  readIssuedCode,
  submitIssueForm,
} from "../support/keycode-actions";
import { test } from "../support/morning-fixtures";
import { openApp } from "../support/open-app";

const ENTRANCE = { name: "Main entrance", kind: "common", isDefaultKeycodeSpace: true } as const;

test("issues a keycode by SMS, shows it once and logs the message as sent", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Issue keycode" }).click();
  const code = await submitIssueForm(page);
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getKeycodeCard(page, code)).toContainText(`••••${code.slice(-2)}Active`);
  await expect(page.getByRole("group", { name: "Messages" })).toContainText(/Keycode · SMS.*Sent/);
  await expect(page.getByText(/^\d{3} \d{3}$/)).toHaveCount(0);
});

test("sends a code that opens the room and the default area in two taps from the Dashboard", async ({
  page,
  backend,
  hotel,
}) => {
  const entrance = await createSpaceWithLock(hotel, ENTRANCE);
  const stay = await createTestStay(hotel);
  await openApp(page, hotel.admin);

  await page.getByRole("button", { name: "1 arrival needs a keycode" }).click();
  const code = await submitIssueForm(page);

  await expect(page.getByRole("group", { name: "Delivery" })).toContainText(/Confirmed.*Confirmed.*Sent/);
  expect(backend.smsInbox.messages).toContainEqual({ to: stay.guestPhone, body: expect.stringContaining(code) });
  expect([enterKeypadCode(hotel, code), enterKeypadCode(hotel, code, entrance.lock)]).toEqual([true, true]);
});

test("issues a keycode with the chosen spaces, start and channel", async ({ page, hotel }) => {
  const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
  await openIssueScreen(page, hotel, await createArrivingStay(hotel, 1));

  await page.getByRole("checkbox", { name: "Room 101" }).click();
  await page.getByRole("checkbox", { name: "Gym" }).click();
  await pickStartHour(page, "13");
  await expect(page.getByText(/It works from .* 13:00 to/)).toBeVisible();
  await page.getByRole("radio", { name: "None" }).click();
  await submitIssueForm(page);

  expect((await hotel.client.get("/keycodes")).data.items).toMatchObject([
    { spaceIds: [gym.space.id], validFrom: expect.stringContaining("T13:00"), channels: [] },
  ]);
});

test("keeps the code out of the URL and the stored cache", async ({ page, hotel }) => {
  await openIssueScreen(page, hotel, await createTestStay(hotel));
  const readStorage = () => page.evaluate("JSON.stringify(localStorage)");

  const code = await submitIssueForm(page);

  await expect.poll(readStorage).toContain(new URL(page.url()).pathname);
  expect(`${page.url()} ${await readStorage()}`).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("blocks a fourth keycode", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await Promise.all([1, 2, 3].map(() => createTestKeycode(hotel, stay)));
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Issue keycode" }).click();

  await expect(page.getByText("This stay already has 3 active keycodes.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Issue and / })).toHaveCount(0);
});

test("offers Resend when the response with the code was lost", async ({ page, backend, hotel }) => {
  const stay = await createTestStay(hotel);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${backend.url}/keycodes`, dropResponse, { times: 1 });
  await openIssueScreen(page, hotel, stay);
  await page.getByRole("button", { name: "Issue and send" }).click();
  await expect(page.getByText("Check your connection and try again.")).toBeVisible();

  await page.getByRole("button", { name: "Issue and send" }).click();
  await page.getByRole("button", { name: "Resend" }).click();
  await page.getByRole("button", { name: "Send new code" }).click();

  const code = await readIssuedCode(page);
  expect((await hotel.client.get("/keycodes")).data.items).toMatchObject([
    { last2: code.slice(-2), revocationRequestedAt: null },
    { revocationRequestedAt: expect.any(String) },
  ]);
});

test("shows Pending sync until an offline lock returns", async ({ page, hotel }) => {
  await setDeviceOnline(hotel, hotel.lock, false);
  await openIssueScreen(page, hotel, await createTestStay(hotel));
  await submitIssueForm(page);
  const delivery = page.getByRole("group", { name: "Delivery" });
  await expect(delivery).toContainText("Lock is offlinePending sync");

  await setDeviceOnline(hotel, hotel.lock, true);

  await expect(delivery).toContainText("Opens nowConfirmed");
});

for (const [allowed, isDefaultKeycodeSpace, notice] of [
  [false, true, "Won't open Gym door"],
  [true, false, "Always opens Gym door"],
] as const) {
  test(`shows a door as the lock treats it when its grant is ${allowed ? "allowed" : "denied"}`, async ({
    page,
    hotel,
  }) => {
    const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common", isDefaultKeycodeSpace });
    const stay = await createInHouseStay(hotel);
    await setGrant(hotel, stay, gym.lock, allowed);

    await openIssueScreen(page, hotel, stay);

    await expect(page.getByRole("checkbox", { name: "Gym", checked: allowed, disabled: true })).toBeVisible();
    await expect(page.getByText(notice)).toBeVisible();
    const code = await submitIssueForm(page);
    await expect(page.getByText("Confirmed", { exact: true })).toHaveCount(allowed ? 2 : 1);
    expect(enterKeypadCode(hotel, code, gym.lock)).toBe(allowed);
  });
}

test("warns that the code is on hold while the room is occupied", async ({ page, hotel }) => {
  await createOverdueStay(hotel);
  await openIssueScreen(page, hotel, await createTestStay(hotel));
  await expect(page.getByText("Priya Nair is still in Room 101. This code won't open it")).toBeVisible();

  const code = await submitIssueForm(page);

  await expect(page.getByRole("group", { name: "Delivery" })).toContainText("On hold");
  expect(enterKeypadCode(hotel, code)).toBe(false);
});

test("warns that a disabled template sends nothing", async ({ page, hotel }) => {
  await disableTemplates(hotel, "keycode_issued");
  const stay = await createTestStay(hotel);
  await openIssueScreen(page, hotel, stay);
  await expect(page.getByText("The SMS template is switched off")).toBeVisible();

  await submitIssueForm(page);

  expect(await fetchMessageLogs(hotel, stay)).toEqual([]);
});
