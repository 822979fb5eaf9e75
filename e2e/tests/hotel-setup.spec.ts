import { createTestSpace, createTestStay, setDeviceOnline } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { pairWithDisplayedToken } from "../support/actions/gateway";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { createSceneRooms } from "../support/scenes/rooms";

test("adds a range of rooms", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/spaces");

  await getButton(page, "New room").click();
  await page.getByLabel("Number or name").fill("201-203");
  await getButton(page, "Add 3 rooms").click();

  await expect(page.getByRole("button", { name: /Room 20\d/ })).toHaveCount(3);
});

test("finds a common area by a search from the Rooms tab", async ({ page, hotel }) => {
  await createSceneRooms(hotel);
  await createTestSpace(hotel, { name: "Gym", kind: "common" });
  await openApp(page, hotel.admin, "/spaces");

  await page.getByRole("searchbox").fill("gym");

  await expect(page.getByRole("button", { name: /^Gym/ })).toBeVisible();
});

test("lists a renamed room under its new name", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/spaces");
  await page.getByRole("button", { name: "Room 101" }).click();
  await getButton(page, "Edit room").click();

  await page.getByLabel("Number or name").fill("Garden Suite");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();

  await expect(page.getByRole("button", { name: /Garden Suite 1 device/ })).toBeVisible();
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

test("proposes the next room and device id after Save and add another", async ({ page, hotel }) => {
  await createSceneRooms(hotel);
  await openApp(page, hotel.admin, "/devices/new");
  await page.getByLabel("Gateway device ID").fill("lock-102");
  await page.getByRole("button", { name: /^Room or area/ }).click();
  await page.getByRole("radio", { name: "Room 102" }).click();

  await getButton(page, "Save and add another").click();

  await expect(getButton(page, "Room or area: Room 103")).toBeVisible();
  await expect(page.getByLabel("Gateway device ID")).toHaveValue("lock-103");
});

test("moves a device to another space", async ({ page, hotel }) => {
  await createTestSpace(hotel, { name: "Gym", kind: "common" });
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await getButton(page, "More actions").click();
  await getButton(page, "Rename or move").click();

  await getButton(page, "Room or area: Room 101").click();
  await page.getByRole("radio", { name: "Gym" }).click();
  await getButton(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Gym door" })).toBeVisible();
});

test("warns that codes may remain on an unreachable lock before removing it", async ({ page, hotel }) => {
  await setDeviceOnline(hotel, hotel.lock, false);
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);

  await getButton(page, "More actions").click();
  await getButton(page, "Remove device").click();

  await expect(page.getByRole("dialog", { name: "Remove Room 101 door?" })).toContainText("codes may remain on it");
});

test("replaces the gateway with the displayed pairing code", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/gateway");
  await page.getByRole("button", { name: "Replace gateway" }).click();
  await getButton(page, "Get a pairing code").click();

  await pairWithDisplayedToken(page, hotel);

  await expect(page.getByText("Paired, but it hasn't connected yet.")).toBeVisible();
});
