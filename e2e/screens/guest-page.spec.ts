import {
  createArrivingStay,
  createInHouseStay,
  createOverdueStay,
  createTestDevice,
  createTestEarlyRequest,
  createTestKeycode,
  getGuestPageUrl,
  sendEarlyDecision,
  setDeviceOnline,
  setGatewayConnected,
  setGrant,
  startTestBackend,
  submitGuestCommand,
} from "@innlatch/dev/testing";
import type { Page } from "@playwright/test";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { createAccessScene } from "../support/scenes/access";

/** Keeps the page of a pending command from reloading during its capture. A redirect's target cannot be routed. */
async function disableCommandRefresh(page: Page): Promise<void> {
  await page.route("**/commands", async (route) => {
    const response = await route.fetch();
    const { refresh, ...headers } = response.headers();
    await route.fulfill({ response, headers });
  });
}

test.beforeEach(async ({ hotel }) => {
  await hotel.client.patch(`/properties/${hotel.property.id}`, { frontDeskPhone: "020 7946 0123" });
});

test("guest page before arrival", async ({ page, hotel }) => {
  await page.goto(getGuestPageUrl(await createArrivingStay(hotel, 3)));
  await page.getByRole("radio", { name: "11:00" }).check();
  await captureScreen(page, "guest-arrival");

  await page.getByRole("button", { name: "Ask for 11:00" }).click();
  await captureScreen(page, "guest-arrival-pending");

  await page.getByRole("link", { name: "Change time" }).click();
  await page.getByRole("link", { name: "Another time" }).click();
  await captureScreen(page, "guest-arrival-all-times");
});

test("guest page with an approved request", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 1);
  await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay));
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-arrival-approved");
});

test("guest page with a declined request", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 9, { guestName: "Dr Maximiliane Featherstonehaugh-Okonkwo" });
  const reason = "The room won't be clean until 14:00. You're welcome to leave your bags with us.";
  await sendEarlyDecision(hotel, await createTestEarlyRequest(hotel, stay), { status: "declined", reason });
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-arrival-declined");
});

test("guest page in house", async ({ page, hotel }) => {
  const { stay, devices } = await createAccessScene(hotel);
  await submitGuestCommand(stay, devices.light, { action: "turn_on" });
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-in-house");

  await setGrant(hotel, stay, devices.heater, true);
  await page.getByRole("button", { name: "Warmer" }).click();
  await expect(page.getByText("Set to 22 °C")).toBeVisible();
  await captureScreen(page, "guest-in-house-done");

  hotel.gateway.driver.setMode("timeout");
  await disableCommandRefresh(page);
  await page.getByRole("switch", { name: "Bedside socket" }).click();
  await expect(page.getByText("Turning on…")).toBeVisible();
  await captureScreen(page, "guest-in-house-pending");
});

test("guest page after failed commands", async ({ page, hotel }) => {
  const { stay, devices } = await createAccessScene(hotel);
  await page.goto(getGuestPageUrl(stay));
  await setDeviceOnline(hotel, devices.light, false);
  await page.getByRole("switch", { name: "Ceiling light" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "guest-in-house-failed");

  await setGrant(hotel, stay, devices.thermostat, false);
  await page.getByRole("button", { name: "Warmer" }).click();
  await captureScreen(page, "guest-in-house-refused");
});

test("guest page while the room's lock lacks the code", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await setDeviceOnline(hotel, hotel.lock, false);
  await createTestKeycode(hotel, stay);
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-in-house-lock-offline");
});

test("guest page past check-out with the gateway offline", async ({ page, hotel }) => {
  await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  const stay = await createOverdueStay(hotel);
  await setGatewayConnected(hotel, false);
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-in-house-overdue");
});

test("guest page after the stay", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await hotel.client.post(`/stays/${stay.id}/check-out`);
  await page.goto(getGuestPageUrl(stay));
  await captureScreen(page, "guest-ended");

  await page.getByRole("link", { name: "Request data deletion" }).click();
  await captureScreen(page, "guest-ended-confirmation");

  await page.getByRole("button", { name: "Delete my data" }).click();
  await captureScreen(page, "guest-ended-requested");
});

test("guest page errors", async ({ page }) => {
  const limitedBackend = await startTestBackend({ rateLimits: { perGuestLink: 1 } });
  try {
    await page.goto(`${limitedBackend.url}/g/unknown`);
    await captureScreen(page, "guest-error-invalid-link");

    await page.reload();
    await captureScreen(page, "guest-error-rate-limit");
  } finally {
    await page.close();
    await limitedBackend.stop();
  }
});
