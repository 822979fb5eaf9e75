import {
  createArrivingStay,
  createSpaceWithLock,
  createTestStay,
  enterKeypadCode,
  getLocalTimeInDays,
} from "@innlatch/dev/testing";
import { confirmAction } from "../support/actions/controls";
import { openIssueScreen, pickStartHour, readIssuedCode, submitIssueForm } from "../support/actions/keycodes";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

const ENTRANCE = { name: "Main entrance", kind: "common", isDefaultKeycodeSpace: true } as const;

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

test("keeps the stay's exact start when the picker is confirmed without a change", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel, { checkInAt: `${getLocalTimeInDays(hotel, 0, "08:41")}:27` });
  await openIssueScreen(page, hotel, stay);

  await confirmAction(page, /^From:/, "Done");
  await submitIssueForm(page);

  expect((await hotel.client.get("/keycodes")).data.items).toMatchObject([{ validFrom: stay.checkInAt }]);
});
