import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createOccupyingStay,
  createSpaceWithLock,
  createTestEarlyRequest,
  createTestKeycode,
  createTestMember,
  createTestStay,
  enterKeypadCode,
  fetchKeycode,
  fetchMessageLogs,
  fetchOperations,
  fetchStay,
  getLocalTimeInDays,
  setDeviceReading,
} from "@innlatch/dev/testing";
import { fillFirstProperty, getAdminMenuRows } from "../support/actions/accounts";
import { getAlertBanner, openAppAndAwaitStream } from "../support/actions/alerts";
import { getButton, pickDate } from "../support/actions/controls";
import { getOperationRow } from "../support/actions/history";
import { getCodeDigits, getKeycodeCard, submitIssueForm } from "../support/actions/keycodes";
import { getOfflineBanner, openAppAndFillCache, restartInAirplaneMode } from "../support/actions/offline";
import { fillNewStay } from "../support/actions/stays";
import { openKeycodeTemplate } from "../support/actions/templates";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("1: shows 1 device and 0 keycodes after a new admin adds a property, a room and a lock", async ({
  page,
  backend,
}) => {
  await fillFirstProperty(page, backend);
  await page.getByRole("button", { name: "Create property" }).click();

  await page.getByRole("button", { name: "Add room", exact: true }).click();
  await page.getByLabel("Number or name").fill("101");
  await page.getByRole("button", { name: "Add room", exact: true }).click();
  await page.getByRole("button", { name: "Next: add a lock" }).click();
  await page.getByRole("textbox", { name: "Gateway device ID" }).fill("lock-101");
  await page.getByRole("button", { name: /^Room or area/ }).click();
  await page.getByRole("radio", { name: /^Room 101/ }).click();
  await page.getByRole("button", { name: "Add device", exact: true }).click();

  await expect(page.getByRole("button", { name: "1 device online" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^0 active Keycodes/ })).toBeVisible();
});

test("2: issues an active keycode by SMS, shows it once and logs the message as sent", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Issue keycode" }).click();
  const code = await submitIssueForm(page);
  const issuedKeycodeUrl = page.url();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getKeycodeCard(page, code)).toContainText(`••••${code.slice(-2)}Active`);
  await expect(page.getByRole("group", { name: "Messages" })).toContainText(/Keycode · SMS.*Sent/);
  await expect(getCodeDigits(page)).toHaveCount(0);
  await page.goto(issuedKeycodeUrl);
  await expect(page.getByRole("heading", { name: "Already issued" })).toBeVisible();
  await expect(getCodeDigits(page)).toHaveCount(0);
});

test("3: rejects 11–13 June when the room has a stay on 10–12 June, and links to that stay", async ({
  page,
  hotel,
}) => {
  const today = getLocalTimeInDays(hotel, 0, "00:00").slice(0, 10);
  const year = Number(today.slice(0, 4)) + (today.slice(5) < "06-01" ? 0 : 1);
  await createTestStay(hotel, { checkInAt: `${year}-06-10T14:00`, checkOutAt: `${year}-06-12T11:00` });
  await openApp(page, hotel.admin, "/stays/new");
  await fillNewStay(page);
  await pickDate(page, "Check-in", { from: today, to: `${year}-06-11` });
  await pickDate(page, "Check-out", { from: `${year}-06-12`, to: `${year}-06-13` });

  await getButton(page, "Create stay").click();

  await expect(page.getByRole("alert")).toContainText("Room 101 is booked for Elena Rossi, 10–12 June.");
  await expect(page.getByRole("textbox", { name: "Guest name" })).toHaveValue("Omar Haddad");
  await page.getByRole("alert").getByRole("button").click();
  await expect(page.getByRole("heading", { name: "Elena Rossi" })).toBeVisible();
  expect((await hotel.client.get("/stays")).data.items).toHaveLength(1);
});

test("4: blocks a fourth keycode while the stay has 3 active ones", async ({ page, hotel }) => {
  const stay = await createTestStay(hotel);
  await Promise.all([1, 2, 3].map(() => createTestKeycode(hotel, stay)));
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Issue keycode" }).click();

  await expect(page.getByText("This stay already has 3 active keycodes.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Issue and / })).toHaveCount(0);
});

test("5: revokes both keycodes on check-out, with an operation for each lock", async ({ page, hotel }) => {
  const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
  const stay = await createInHouseStay(hotel);
  const keycodes = [
    await createInstalledKeycode(hotel, stay, { spaceIds: [stay.roomId, gym.space.id] }),
    await createInstalledKeycode(hotel, stay),
  ];
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "Check out").click();
  await getButton(page.getByRole("dialog"), "Check out").click();

  await expect(page.getByText("Revoked", { exact: true })).toHaveCount(2);
  expect(keycodes.map(({ code }) => enterKeypadCode(hotel, code))).toEqual([false, false]);
  const removals = await fetchOperations(hotel, { action: "keycode_remove", result: "done" });
  expect(removals.map((operation) => operation.spaceName).sort()).toEqual(["101", "101", "Gym"]);
});

test("6: moves checkInAt and validFrom from 14:00 to an approved 10:00 and logs the message", async ({
  page,
  hotel,
}) => {
  const stay = await createArrivingStay(hotel, 1);
  const keycode = await createTestKeycode(hotel, stay);
  await createTestEarlyRequest(hotel, stay, "10:00");
  const expectedTime = stay.checkInAt.replace("T14:00", "T10:00");
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Approve 10:00" }).click();

  const sheet = page.getByRole("dialog", { name: "Early check-in approved" });
  await expect(sheet).toContainText(`Code ••••${keycode.last2} opens the door from tomorrow 10:00`);
  await expect(sheet).toContainText("Guest told by SMS");
  expect(await fetchStay(hotel, stay)).toMatchObject({ checkInAt: expectedTime });
  expect(await fetchKeycode(hotel, keycode)).toMatchObject({ validFrom: expectedTime });
  expect(await fetchMessageLogs(hotel, stay)).toMatchObject([{ event: "early_approved", status: "sent" }]);
});

test("7: refuses an early check-in and names the guest while the preceding stay is in_house", async ({
  page,
  hotel,
}) => {
  await createOccupyingStay(hotel, 1);
  const stay = await createArrivingStay(hotel, 1);
  const { requestedTime } = await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Approve 10:00" }).click();

  const sheet = page.getByRole("dialog", { name: "Can't approve 10:00 yet" });
  await expect(sheet.getByRole("alert")).toContainText("Priya Nair is still in Room 101, due out tomorrow 11:00.");
  expect(await fetchStay(hotel, stay)).toMatchObject({
    checkInAt: stay.checkInAt,
    pendingEarlyRequestTime: requestedTime,
  });
});

test("8: shows an unanswered unlock as failed after 10 seconds, also in the history", async ({ page, hotel }) => {
  hotel.gateway.driver.setMode("timeout");
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);

  await getButton(page, "Unlock").click();

  await expect(page.getByText("Unlocking…")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("The lock didn't answer in 10 seconds.", { timeout: 25_000 });
  await page.goto("/history");
  await expect(getOperationRow(page, "Unlock Room 101")).toContainText("Failed");
  const [{ at, finishedAt }] = await fetchOperations(hotel, { action: "unlock", result: "failed" });
  expect(Math.round((Date.parse(finishedAt) - Date.parse(at)) / 1000)).toBeGreaterThanOrEqual(10);
});

test("9: raises a push alert for a lock at 15% and counts it on the low-battery tile", async ({ page, hotel }) => {
  await openAppAndAwaitStream(page, hotel.admin);

  await setDeviceReading(hotel, hotel.lock, "batteryPct", 15);

  await expect(getAlertBanner(page)).toContainText(/Low battery: Room\s101 door.*Battery 15%/);
  await expect(page.getByRole("button", { name: "1 Low-battery lock" })).toBeVisible();
});

test("10: does not save a template body that contains {roomnumber}", async ({ page, hotel }) => {
  const bodyField = await openKeycodeTemplate(page, hotel);

  await bodyField.fill("Your code for {roomnumber} is {code}.");

  await expect(page.getByRole("alert")).toContainText("{roomnumber} isn't a placeholder.");
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("11: hides the Staff and Templates screens from staff", async ({ page, hotel }) => {
  await openApp(page, await createTestMember(hotel, { role: "staff" }), "/more");

  await expect(page.getByRole("button", { name: /^Settings/ })).toBeVisible();
  await expect(getAdminMenuRows(page)).toHaveCount(0);
  for (const path of ["/staff", "/templates"]) {
    await page.goto(path);
    await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
    await expect(page).toHaveURL(({ pathname }) => pathname === "/");
  }
});

test("12: loads every list from the cache and disables Unlock in airplane mode", async ({ page, backend, hotel }) => {
  const stay = await createArrivingStay(hotel, 0);
  await openAppAndFillCache(page, hotel.admin);

  await restartInAirplaneMode(page, backend);

  const buttonNamesByTab = {
    Dashboard: "1 Arriving",
    Stays: stay.guestName,
    Devices: /^Room 101 door,/,
    History: /Room 101 door.*Maya Chen/,
  };
  for (const [tabName, buttonName] of Object.entries(buttonNamesByTab)) {
    await page.getByRole("tab", { name: tabName }).click();
    await expect(page.getByRole("button", { name: buttonName })).toBeVisible();
    await expect(getOfflineBanner(page)).toBeVisible();
  }
  await page.getByRole("tab", { name: "Devices" }).click();
  await page.getByRole("button", { name: buttonNamesByTab.Devices }).click();
  await expect(getButton(page, "Unlock")).toBeDisabled();
});
