import { createInHouseStay, createTestDevice } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { getOperationRow } from "../support/actions/history";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

function getHardwareState(hotel, device) {
  return hotel.gateway.driver.getDevice(device.gatewayDeviceId).state;
}

test("unlocks a door from its tile", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/devices");

  await page.getByRole("button", { name: "Room 101 door, Locked" }).click();
  await getButton(page, "Unlock").click();

  await expect(page.getByText("Done. The door was unlocked.")).toBeVisible();
  expect(getHardwareState(hotel, hotel.lock).isLocked).toBe(false);
});

test("records the reason for unlocking an occupied room", async ({ page, hotel }) => {
  await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);

  await getButton(page, "Unlock").click();
  await page.getByRole("radio", { name: "Guest locked out" }).click();
  await getButton(page, "Unlock Room 101").click();

  await expect(getOperationRow(page, "Unlocked")).toContainText("guest locked out");
});

test("turns on a light", async ({ page, hotel }) => {
  const light = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "light" });
  await openApp(page, hotel.admin, `/devices/${light.id}`);

  await getButton(page, "Turn on").click();

  await expect(getButton(page, "Turn off")).toBeEnabled();
  expect(getHardwareState(hotel, light).isOn).toBe(true);
});

test("shows offline the list's state when it is newer than the cached detail", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/devices");
  await page.getByRole("button", { name: "Room 101 door, Locked" }).click();
  await getButton(page, "Back").click();
  hotel.gateway.driver.turnLockManually(hotel.lock.gatewayDeviceId, false);
  const unlockedTile = page.getByRole("button", { name: "Room 101 door, Unlocked" });
  await expect(unlockedTile).toBeVisible();
  await page.context().setOffline(true);

  await unlockedTile.click();

  await expect(page.getByRole("status").filter({ hasText: /^Unlocked$/ })).toBeVisible();
});

test("sets a thermostat", async ({ page, hotel }) => {
  const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  await openApp(page, hotel.admin, `/devices/${thermostat.id}`);

  await getButton(page, "Increase temperature").click();
  await getButton(page, "Set to 22 °C").click();

  await expect(page.getByText("Done. It was set to 22 °C.")).toBeVisible();
  expect(getHardwareState(hotel, thermostat).temperatureC).toBe(22);
});

test("chooses a temperature by dragging the dial's knob", async ({ page, hotel }) => {
  const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  await openApp(page, hotel.admin, `/devices/${thermostat.id}`);

  await page.getByTestId("thermostat-knob").dragTo(getButton(page, "Increase temperature"), { steps: 20 });

  await expect(getButton(page, "Set to 30 °C")).toBeVisible();
});

test("retries a refused command", async ({ page, hotel }) => {
  hotel.gateway.driver.setMode("reject");
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await getButton(page, "Unlock").click();
  await expect(page.getByRole("alert")).toContainText("Couldn't unlock. The lock refused.");
  hotel.gateway.driver.setMode("respond");

  await getButton(page, "Retry").click();

  await expect(page.getByText("Done. The door was unlocked.")).toBeVisible();
});

test("shows a command's result without the event stream", async ({ page, hotel }) => {
  await page.route("**/operations/stream", () => undefined);
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);

  await getButton(page, "Unlock").click();

  await expect(page.getByText("Done. The door was unlocked.")).toBeVisible();
});
