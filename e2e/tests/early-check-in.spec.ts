import {
  createArrivingStay,
  createOccupyingStay,
  createPrecedingStay,
  createSpaceWithLock,
  createTestEarlyRequest,
  disableTemplates,
  fetchMessageLogs,
  fetchStay,
  sendEarlyDecision,
} from "@innlatch/dev/testing";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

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

test("leads to Issue keycode after approving a stay that has none", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await page.getByRole("button", { name: "Approve 10:00" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Issue keycode" }).click();

  await expect(page.getByRole("heading", { name: "Issue keycode" })).toBeVisible();
});

test("warns before an approval whose template is disabled", async ({ page, hotel }) => {
  await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 1));
  await disableTemplates(hotel, "early_approved");

  await openApp(page, hotel.admin, "/early-requests");

  await expect(page.getByText("The approval message is switched off")).toBeVisible();
});

test("reports that an approval whose template is disabled sent nothing", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await disableTemplates(hotel, "early_approved");
  await openApp(page, hotel.admin, "/early-requests");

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

test("closes a request's sheet when a colleague decides the request", async ({ page, hotel }) => {
  const request = await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 1));
  await openApp(page, hotel.admin, "/early-requests");
  await page.getByRole("button", { name: "Other options" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await sendEarlyDecision(hotel, request);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("This request has just been approved.")).toBeVisible();
});
