import type { Device, Page } from "@innlatch/contracts";
import {
  createTestDevice,
  createTestProperty,
  getResponseData,
  insertEnergyHistory,
  setDeviceOnline,
  setDeviceReading,
  setGatewayConnected,
  type TestMember,
} from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

async function findDemoDevice({ client }: TestMember, search: string): Promise<Device | undefined> {
  const { items } = await getResponseData(client.get<Page<Device>>("/devices", { params: { search } }));
  return items[0];
}

async function openDemoDevice(page, demoAdmin, search) {
  const device = await findDemoDevice(demoAdmin, search);
  await openApp(page, demoAdmin, `/devices/${device.id}`);
  await expect(page.getByText("Recent operations")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

test("device list", async ({ page, demoAdmin }) => {
  await openApp(page, demoAdmin, "/devices");
  await expect(page.getByRole("heading", { name: "Room 101" })).toBeVisible();
  await captureScreen(page, "devices-all");

  await page.getByRole("radio", { name: "Weak Wi-Fi" }).click();
  await expect(page.getByRole("heading", { name: "Pool" })).toBeVisible();
  await captureScreen(page, "devices-weak-signal");

  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill("cellar");
  await expect(getButton(page, "Clear filters")).toBeVisible();
  await captureScreen(page, "devices-no-matches");

  await page.goto("/devices?filter=uses_energy");
  await expect(page.getByText("Used in 7 days")).toBeVisible();
  await captureScreen(page, "devices-energy");
});

test("energy chart of a large hotel", async ({ page, hotel }) => {
  await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  await insertEnergyHistory(hotel, [412.4, 388.2, 530.8, 460.1, 402.9, 377.5, 120.3]);
  await openApp(page, hotel.admin, "/devices?filter=uses_energy");
  await expect(page.getByText("530.8")).toBeVisible();
  await captureScreen(page, "devices-energy-no-baseline");

  await hotel.client.patch(`/properties/${hotel.property.id}`, { dailyBaselineKwh: 480 });
  await expect(getButton(page, "Set baseline")).toBeHidden();
  await captureScreen(page, "devices-energy-over-baseline");
});

test("device list without devices", async ({ page, backend }) => {
  await openApp(page, (await createTestProperty(backend)).admin, "/devices");
  await expect(getButton(page, "Add device")).toBeVisible();
  await captureScreen(page, "devices-empty");
});

test("device list request states", async ({ page, hotel }) => {
  await captureRequestStates(page, {
    name: "devices",
    member: hotel.admin,
    screenPath: "/devices",
    requestPath: "/devices",
  });
});

test("device detail request states", async ({ page, hotel }) => {
  const path = `/devices/${hotel.lock.id}`;
  // The screen would otherwise start from the prefetched list.
  await page.route("**/devices?*", () => undefined);
  await captureRequestStates(page, { name: "device", member: hotel.admin, screenPath: path, requestPath: path });
});

test("lock of an occupied room", async ({ page, demoAdmin }) => {
  await openDemoDevice(page, demoAdmin, "203 door");
  await captureScreen(page, "device-lock");

  await getButton(page, "Unlock").click();
  await page.getByRole("radio", { name: "Guest locked out" }).click();
  await captureScreen(page, "device-lock-reason");
});

test("offline socket and its menu", async ({ page, demoAdmin }) => {
  await openDemoDevice(page, demoAdmin, "charger");
  await captureScreen(page, "device-socket-offline");

  await getButton(page, "More actions").click();
  await captureScreen(page, "device-menu");

  await getButton(page, "Remove device").click();
  await expect(getButton(page, "Cancel")).toBeVisible();
  await captureScreen(page, "device-removal");
});

test("jammed and offline lock", async ({ page, hotel }) => {
  hotel.gateway.driver.jamLock(hotel.lock.gatewayDeviceId);
  await setDeviceReading(hotel, hotel.lock, "batteryPct", 8);
  await setDeviceReading(hotel, hotel.lock, "rssiDbm", -84);
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await expect(getButton(page, "Lock")).toBeVisible();
  await captureScreen(page, "device-lock-jammed");

  await setDeviceOnline(hotel, hotel.lock, false);
  await expect(page.getByText("use the spare key")).toBeVisible();
  await captureScreen(page, "device-lock-offline");

  await getButton(page, "More actions").click();
  await getButton(page, "Remove device").click();
  await expect(getButton(page, "Cancel")).toBeVisible();
  await captureScreen(page, "device-lock-removal");
});

test("device that the gateway has not reported", async ({ page, hotel }) => {
  // A connected fake gateway simulates every device that is added.
  await setGatewayConnected(hotel, false);
  const body = { gatewayDeviceId: "ac-9", type: "ac", spaceId: hotel.room.id };
  const device = await getResponseData(hotel.client.post<Device>("/devices", body));
  await openApp(page, hotel.admin, `/devices/${device.id}`);
  await expect(page.getByText("Not seen yet")).toBeVisible();
  await captureScreen(page, "device-not-seen");
});

test("thermostat with a failed command", async ({ page, hotel }) => {
  const thermostat = await createTestDevice(hotel, { spaceId: hotel.room.id, type: "thermostat" });
  hotel.gateway.driver.setMode("reject");
  await openApp(page, hotel.admin, `/devices/${thermostat.id}`);
  await getButton(page, "Increase temperature").click();
  await captureScreen(page, "device-thermostat");

  await getButton(page, "Set to 22 °C").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "device-thermostat-failed");
});

test("pending and done commands", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await getButton(page, "Unlock").click();
  await expect(page.getByText("Done. The door was unlocked.")).toBeVisible();
  await captureScreen(page, "device-lock-done");

  hotel.gateway.driver.setMode("timeout");
  await getButton(page, "Lock").click();
  await captureScreen(page, "device-lock-pending");
});

test("add and edit a device", async ({ page, demoAdmin }) => {
  await openApp(page, demoAdmin, "/devices/new");
  await expect(page.getByText("2 new devices found")).toBeVisible();
  await captureScreen(page, "device-new");

  await getButton(page, "Add device").click();
  await expect(page.getByRole("alert").first()).toBeVisible();
  await captureScreen(page, "device-new-invalid");

  await page.getByRole("button", { name: "Pick from the gateway" }).click();
  await captureScreen(page, "device-new-discovered");

  await page.goto(`/devices/${(await findDemoDevice(demoAdmin, "203 door")).id}/edit`);
  await expect(getButton(page, "Room or area: Room 203")).toBeVisible();
  await captureScreen(page, "device-edit");

  await getButton(page, "Room or area: Room 203").click();
  await expect(page.getByRole("radio", { name: "Room 101" })).toBeVisible();
  await captureScreen(page, "device-edit-spaces");

  await page.getByRole("radio", { name: "Room 101" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "device-edit-move");
});
