import {
  createArrivingStay,
  createOccupyingStay,
  createPrecedingStay,
  createSpaceWithLock,
  createTestEarlyRequest,
  createTestKeycode,
  disableTemplates,
  enterKeypadCode,
  fetchKeycode,
  fetchMessageLogs,
  fetchStay,
} from "@innlatch/dev/testing";
import { expect } from "../support/fixtures";
import { test } from "../support/morning-fixtures";
import { openApp } from "../support/open-app";

test("approving 10:00 moves checkInAt and validFrom and logs the approval message", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  const keycode = await createTestKeycode(hotel, stay);
  const { requestedTime } = await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Approve 10:00" }).click();

  const sheet = page.getByRole("dialog", { name: "Early check-in approved" });
  await expect(sheet).toContainText(`Code ••••${keycode.last2} opens the door from tomorrow 10:00`);
  await expect(sheet).toContainText("Guest told by SMS");
  expect(await fetchStay(hotel, stay)).toMatchObject({ checkInAt: requestedTime });
  expect(await fetchKeycode(hotel, keycode)).toMatchObject({ validFrom: requestedTime });
  expect(await fetchMessageLogs(hotel, stay)).toMatchObject([{ event: "early_approved", status: "sent" }]);
});

test("refuses an approval and names the guest while the preceding stay is in_house", async ({ page, hotel }) => {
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

test("moves the guest to a free room after a refusal", async ({ page, hotel }) => {
  await createOccupyingStay(hotel, 1);
  const stay = await createArrivingStay(hotel, 1);
  const { requestedTime } = await createTestEarlyRequest(hotel, stay, "10:00");
  await createSpaceWithLock(hotel, { name: "102" });
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Approve 10:00" }).click();
  await page.getByRole("button", { name: "Move to a free room" }).click();
  await page.getByRole("radio", { name: "Room 102" }).click();
  await page.getByRole("button", { name: "Move and approve" }).click();

  await expect(page.getByRole("dialog", { name: "Early check-in approved" })).toContainText("has Room 102");
  expect(await fetchStay(hotel, stay)).toMatchObject({ roomName: "102", checkInAt: requestedTime });
});

test("offers the end of the preceding booking as a later time", async ({ page, hotel }) => {
  const { checkOutAt } = await createPrecedingStay(hotel, 1);
  const stay = await createArrivingStay(hotel, 1);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Approve 10:00" }).click();
  await page.getByRole("button", { name: "Approve a later time" }).click();
  await page.getByRole("button", { name: "Approve 11:00" }).click();

  await expect(page.getByRole("dialog", { name: "Early check-in approved" })).toBeVisible();
  expect(await fetchStay(hotel, stay)).toMatchObject({ checkInAt: checkOutAt });
});

test("installs the code at once when the room is vacated after the requested time", async ({ page, hotel }) => {
  const precedingStay = await createOccupyingStay(hotel, 0);
  const stay = await createArrivingStay(hotel, 0);
  const keycode = await createTestKeycode(hotel, stay);
  await createTestEarlyRequest(hotel, stay, "08:30");
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByText("Occupied", { exact: true })).toBeVisible();

  await hotel.client.post(`/stays/${precedingStay.id}/check-out`);
  await expect(page.getByText(/^Vacated \d/)).toBeVisible();
  await page.getByRole("button", { name: "Approve now" }).click();

  await expect(page.getByText("opens the door now")).toBeVisible();
  expect(enterKeypadCode(hotel, keycode.code)).toBe(true);
});

test("leads to Issue keycode after approving a stay that has none", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Approve 10:00" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Issue keycode" }).click();

  await expect(page.getByRole("heading", { name: "Issue keycode" })).toBeVisible();
});

test("warns before an approval whose template is disabled, and sends nothing", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await disableTemplates(hotel, "early_approved");
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByText("The approval message is switched off")).toBeVisible();

  await page.getByRole("button", { name: "Approve 10:00" }).click();

  await expect(page.getByRole("dialog", { name: "Early check-in approved" })).toContainText("the guest wasn't told");
  expect(await fetchMessageLogs(hotel, stay)).toEqual([]);
});

test("records a request for a time that is not suggested", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 1);
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("button", { name: "Record a request" }).first().click();
  await page.getByRole("radio", { name: "Ines Carvalho" }).click();
  await page.getByRole("button", { name: "Another time" }).click();
  await page.getByRole("radio", { name: "Hour 06" }).click();
  await page.getByRole("radio", { name: "Minute 45" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Record request for 06:45" }).click();

  await expect(page.getByRole("group", { name: "Early check-in for Ines Carvalho" })).toContainText(
    "tomorrow · 7 h 15 min early",
  );
  await expect(page.getByRole("tab", { name: "Pending 1" })).toBeVisible();
});
