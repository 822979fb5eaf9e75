import type { EarlyRequest } from "@innlatch/contracts";
import {
  createArrivingStay,
  createOccupyingStay,
  createPrecedingStay,
  createTestEarlyRequest,
  createTestKeycode,
  disableTemplates,
  getLocalTimeInDays,
  sendEarlyDecision,
  setDeviceOnline,
  submitGuestForm,
  type TestHotel,
} from "@innlatch/dev/testing";
import type { Page } from "@playwright/test";
import { getAlertBanner } from "../support/actions/alerts";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { addRoom } from "../support/scenes/rooms";
import { LONG_GUEST_NAME } from "../support/scenes/stays";

async function createRequestWithKeycode(hotel: TestHotel, guestName: string, timeOfDay: string): Promise<EarlyRequest> {
  const stay = await createArrivingStay(hotel, 0, { guestName });
  await createTestKeycode(hotel, stay);
  return createTestEarlyRequest(hotel, stay, timeOfDay);
}

async function vacateRoom(hotel: TestHotel): Promise<void> {
  const stay = await createOccupyingStay(hotel, 0, { guestName: "Kenji Mori" });
  await hotel.client.post(`/stays/${stay.id}/check-out`);
}

async function captureSheet(page: Page, title: string, name: string): Promise<void> {
  await expect(page.getByRole("dialog", { name: title })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await captureScreen(page, name);
}

test("request states", async ({ page, hotel }) => {
  await createRequestWithKeycode(hotel, "Ines Carvalho", "11:00");
  const path = "/early-requests";
  await captureRequestStates(page, { name: "early", member: hotel.admin, screenPath: path, requestPath: path });
});

test("pending requests and an approval", async ({ page, hotel }) => {
  const vacatedRoom = await addRoom(hotel, "204");
  await vacateRoom(vacatedRoom);
  const stay = await createArrivingStay(vacatedRoom, 0);
  await createTestKeycode(hotel, stay);
  await submitGuestForm(stay, "early-request", { requestedTime: getLocalTimeInDays(hotel, 0, "11:00") });
  await createOccupyingStay(hotel, 0);
  await createRequestWithKeycode(hotel, "Noah Berger", "12:30");
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByRole("tab", { name: "Pending 2" })).toBeVisible();
  await captureScreen(page, "early-pending");

  await page.getByRole("button", { name: "Approve 11:00" }).click();
  await expect(page.getByText("Guest told by SMS")).toBeVisible();
  await captureSheet(page, "Early check-in approved", "early-approval-result");
});

test("an occupied room and a move", async ({ page, hotel }) => {
  await createOccupyingStay(hotel, 0);
  await createRequestWithKeycode(hotel, "Noah Berger", "10:30");
  await vacateRoom(await addRoom(hotel, "105"));
  await addRoom(hotel, "210");
  await addRoom(hotel, "302");
  await openApp(page, hotel.admin, "/early-requests");
  await page.getByRole("button", { name: "Approve 10:30" }).click();
  await captureSheet(page, "Can't approve 10:30 yet", "early-refusal");

  await page.getByRole("button", { name: "Move to a free room" }).click();
  await captureSheet(page, "Move to a free room", "early-move");
  await page.getByRole("radio", { name: "Room 210" }).click();
  await captureSheet(page, "Move to Room 210?", "early-move-confirmation");
});

test("a reserved room with warnings", async ({ page, hotel }) => {
  await createPrecedingStay(hotel, 3);
  await createTestEarlyRequest(hotel, await createArrivingStay(hotel, 3, { guestName: LONG_GUEST_NAME }), "08:30");
  await setDeviceOnline(hotel, hotel.lock, false);
  await disableTemplates(hotel, "early_approved");
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByText("Reserved")).toBeVisible();
  await captureScreen(page, "early-warnings");

  await page.getByRole("button", { name: "Other options" }).click();
  await captureSheet(page, "Other options", "early-options");
  await page.getByRole("button", { name: "Approve a later time" }).click();
  await captureSheet(page, "Approve a later time", "early-later-time");
  await page.getByRole("button", { name: "Approve 11:00" }).click();
  await captureSheet(page, "Early check-in approved", "early-approval-without-keycode");
});

test("requested times that have passed", async ({ page, hotel }) => {
  await createOccupyingStay(hotel, 0, { checkOutAt: getLocalTimeInDays(hotel, 0, "07:30") });
  await createRequestWithKeycode(hotel, "Noah Berger", "09:00");
  const vacatedRoom = await addRoom(hotel, "204");
  await vacateRoom(vacatedRoom);
  await createRequestWithKeycode(vacatedRoom, "Ines Carvalho", "08:30");
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByText("overdue since 07:30")).toBeVisible();
  await captureScreen(page, "early-time-passed");
});

test("recording and declining a request", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 1);
  await createArrivingStay(await addRoom(hotel, "301"), 2, { guestName: LONG_GUEST_NAME });
  await openApp(page, hotel.admin, "/early-requests");
  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  await captureScreen(page, "early-empty");

  await page.getByRole("button", { name: "Record a request" }).first().click();
  await captureSheet(page, "Who is asking?", "early-record-guest");
  await page.getByRole("radio", { name: "Ines Carvalho" }).click();
  await page.getByRole("radio", { name: "10:30" }).click();
  await captureSheet(page, "Record a request", "early-record-time");
  await page.getByRole("button", { name: "Record request for 10:30" }).click();
  await page.getByRole("button", { name: "Decline" }).click();
  await page.getByRole("radio", { name: "Fully booked" }).click();
  await captureSheet(page, "Decline 10:30?", "early-decline");
});

test("decided requests", async ({ page, hotel }) => {
  const { room } = await addRoom(hotel, "212");
  await sendEarlyDecision(hotel, await createRequestWithKeycode(hotel, "Noah Berger", "10:30"), { roomId: room.id });
  const request = await createTestEarlyRequest(
    hotel,
    await createArrivingStay(hotel, 1, { guestName: LONG_GUEST_NAME }),
  );
  await sendEarlyDecision(hotel, request, { approvedTime: getLocalTimeInDays(hotel, 1, "12:00") });
  const { stayId } = await createRequestWithKeycode(await addRoom(hotel, "108"), "Tomasz Wójcik", "12:00");
  await hotel.client.patch(`/stays/${stayId}`, { checkInAt: getLocalTimeInDays(hotel, 1, "14:00") });
  const declinedRequest = await createRequestWithKeycode(await addRoom(hotel, "301"), "Amara Okafor", "10:00");
  await sendEarlyDecision(hotel, declinedRequest, { status: "declined", reason: "Room being cleaned" });
  await openApp(page, hotel.admin, "/early-requests");

  await page.getByRole("tab", { name: "Approved" }).click();
  await expect(page.getByText("Moved from Room 101")).toBeVisible();
  await captureScreen(page, "early-approved");
  await page.getByRole("tab", { name: "Declined" }).click();
  await expect(page.getByText("Room being cleaned")).toBeVisible();
  await captureScreen(page, "early-declined");
});

test("the section of Stay detail", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1, { guestEmail: "ines@mail.example" });
  await openApp(page, hotel.admin, `/stays/${stay.id}`);
  const invitationButton = page.getByRole("button", { name: "Send early check-in link" });
  await expect(invitationButton).toBeVisible();
  await captureScreen(page, "early-stay");

  await invitationButton.click();
  await captureSheet(page, "Send early check-in link?", "early-invitation");
  await page.getByRole("button", { name: "Send link" }).click();
  await submitGuestForm(stay, "early-request", { requestedTime: getLocalTimeInDays(hotel, 1, "10:00") });
  await expect(page.getByText("Needs an answer")).toBeVisible();
  await getAlertBanner(page).getByRole("button", { name: "Dismiss" }).click();
  await captureScreen(page, "early-stay-pending");

  await page.getByRole("button", { name: "Other options" }).click();
  await page.getByRole("button", { name: "Change the request" }).click();
  await captureSheet(page, "Change the request", "early-change-time");
});

test("decided requests on Stay detail", async ({ page, hotel }) => {
  const request = await createRequestWithKeycode(hotel, "Ines Carvalho", "10:30");
  await sendEarlyDecision(hotel, request, { status: "declined", reason: "Room being cleaned" });
  await openApp(page, hotel.admin, `/stays/${request.stayId}`);
  await expect(page.getByText("Room being cleaned").first()).toBeVisible();
  await captureScreen(page, "early-stay-declined");

  await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, request.stay, "12:00"));
  await expect(page.getByText("opens the door from 12:00")).toBeVisible();
  await captureScreen(page, "early-stay-approved");
});
