import {
  createArrivingStay,
  createInHouseStay,
  createTestDevice,
  createTestEarlyRequest,
  getGuestPageUrl,
  setGrant,
  type TestHotel,
} from "@innlatch/dev/testing";
import type { Page, Response } from "@playwright/test";
import { expect, test } from "../support/fixtures";
import { createAccessScene } from "../support/scenes/access";

const MAX_PAGE_BYTE_COUNT = 100_000;

test.use({ javaScriptEnabled: false });

async function openPageWithThermostat(page: Page, hotel: TestHotel) {
  const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  const stay = await createInHouseStay(hotel);
  await page.goto(getGuestPageUrl(stay));
  const getSetpoint = () => hotel.gateway.driver.getDevice(thermostat.gatewayDeviceId).state.temperatureC;
  return { stay, thermostat, getSetpoint };
}

test("a guest sets an allowed thermostat", async ({ page, hotel }) => {
  const { getSetpoint } = await openPageWithThermostat(page, hotel);

  await page.getByRole("button", { name: "Warmer" }).click();

  await expect(page.getByRole("group", { name: "Thermostat" }).getByRole("status")).toHaveText("Set to 22 °C");
  expect(getSetpoint()).toBe(22);
});

test("a guest cannot set a thermostat that was denied while the page was open", async ({ page, hotel }) => {
  const { stay, thermostat, getSetpoint } = await openPageWithThermostat(page, hotel);
  await setGrant(hotel, stay, thermostat, false);

  await page.getByRole("button", { name: "Warmer" }).click();

  await expect(page.getByRole("alert")).toContainText("That device isn't available to you");
  await expect(page.getByRole("group", { name: "Thermostat" })).toHaveCount(0);
  expect(getSetpoint()).toBe(21);
});

test("Retry sends a failed command again", async ({ page, hotel }) => {
  const { getSetpoint } = await openPageWithThermostat(page, hotel);
  hotel.gateway.driver.setMode("reject");
  await page.getByRole("button", { name: "Cooler" }).click();
  await expect(page.getByRole("alert")).toContainText("Couldn't set 20 °C");
  hotel.gateway.driver.setMode("respond");

  await page.getByRole("button", { name: "Retry" }).click();

  await expect.poll(getSetpoint).toBe(20);
});

test("a guest changes a pending request to another time", async ({ page, hotel }) => {
  const stay = await createArrivingStay(hotel, 2);
  await createTestEarlyRequest(hotel, stay, "10:00");
  await page.goto(getGuestPageUrl(stay));

  await page.getByRole("link", { name: "Change time" }).click();
  await page.getByRole("link", { name: "Another time" }).click();
  await page.getByLabel("Arrival time").selectOption({ label: "07:30" });
  await page.getByRole("button", { name: "Ask for this time" }).click();

  await expect(page.getByRole("region", { name: "Early check-in" })).toContainText("07:30");
});

test("the page and its assets are under 100 KB and come from one origin", async ({ page, hotel, backend }) => {
  const { stay } = await createAccessScene(hotel);
  const responses: Response[] = [];
  page.on("response", (response) => responses.push(response));

  await page.goto(getGuestPageUrl(stay), { waitUntil: "networkidle" });

  const bodies = await Promise.all(responses.map((response) => response.body()));
  expect(Buffer.concat(bodies).length).toBeLessThan(MAX_PAGE_BYTE_COUNT);
  expect(new Set(responses.map((response) => new URL(response.url()).origin))).toEqual(new Set([backend.url]));
});
