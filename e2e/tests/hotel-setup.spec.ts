import { generateKeyPairSync } from "node:crypto";
import { createTestStay, setDeviceOnline } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("adds a range of rooms", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/spaces");

  await getButton(page, "New room").click();
  await page.getByLabel("Number or name").fill("201-203");
  await getButton(page, "Add 3 rooms").click();

  await expect(page.getByRole("button", { name: /Room 20\d/ })).toHaveCount(3);
});

test("names the stay that blocks the deletion of a room", async ({ page, hotel }) => {
  await createTestStay(hotel);
  await openApp(page, hotel.admin, `/spaces/${hotel.room.id}`);

  await getButton(page, "Delete room").click();
  await getButton(page, "Delete Room 101").click();

  await expect(page.getByRole("dialog", { name: "Room 101 is still in use" })).toContainText("booked for Elena Rossi");
});

test("adds a device that the gateway discovered", async ({ page, hotel }) => {
  hotel.gateway.driver.addDevice({ gatewayDeviceId: "thermostat-7", type: "thermostat" });
  await openApp(page, hotel.admin, `/spaces/${hotel.room.id}`);

  await getButton(page, "Add device").click();
  await page.getByRole("button", { name: "Pick from the gateway" }).click();
  await page.getByRole("radio", { name: "thermostat-7" }).click();
  await getButton(page, "Add device").click();

  await expect(page.getByRole("button", { name: "Room 101 thermostat, Set to 21 °C" })).toBeVisible();
});

test("warns that codes may remain on an unreachable lock before removing it", async ({ page, hotel }) => {
  await setDeviceOnline(hotel, hotel.lock, false);
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);

  await getButton(page, "More actions").click();
  await getButton(page, "Remove device").click();

  await expect(page.getByRole("dialog", { name: "Remove Room 101 door?" })).toContainText("codes may remain on it");
});

test("replaces the gateway with the displayed pairing code", async ({ page, hotel }) => {
  const publicKey = generateKeyPairSync("ec", { namedCurve: "P-256" }).publicKey.export({ format: "jwk" });
  await openApp(page, hotel.admin, "/gateway");
  await page.getByRole("button", { name: "Replace gateway" }).click();
  await getButton(page, "Get a pairing code").click();
  const token = await page.getByText(/^([0-9A-F]{4}-?){5}$/).textContent();

  await hotel.client.post("/gateway/pair", { token, publicKey });

  await expect(page.getByText("Paired, but it hasn't connected yet.")).toBeVisible();
});
