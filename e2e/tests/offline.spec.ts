import { createArrivingStay, fetchOperations, setGatewayConnected } from "@innlatch/dev/testing";
import { expect } from "../support/fixtures";
import { test } from "../support/morning-fixtures";
import { openApp } from "../support/open-app";

const PREFETCHED_PATHS = ["/dashboard", "/alerts", "/stays", "/devices", "/operations"];

function getOfflineBanner(page) {
  return page.getByRole("status").filter({ hasText: /Offline · last updated \d\d:\d\d/ });
}

function getIssueButton(page) {
  return page.getByRole("button", { name: "1 arrival needs a keycode" });
}

function getUnlockButton(page) {
  return page.getByRole("button", { name: "Unlock", exact: true });
}

function readStoredCache(page) {
  return page.evaluate(() => localStorage.getItem("innlatch.cache") ?? "");
}

/** Opens only the Dashboard, and resolves once every tab's list is stored. */
async function openAppAndFillCache(page, member) {
  await openApp(page, member);
  for (const path of PREFETCHED_PATHS) {
    await expect.poll(() => readStoredCache(page)).toContain(`"${path}"`);
  }
}

/** setOffline would also block the bundle, which a phone has installed. */
async function restartInAirplaneMode(page, backend) {
  await page.route(`${backend.url}/**`, (route) => route.abort("internetdisconnected"));
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.reload();
}

function setVisibilityState(page, value) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);
}

test("loads every tab from the cache after a cold start in airplane mode", async ({ page, backend, hotel }) => {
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
});

test("disables Unlock on a cached lock in airplane mode", async ({ page, hotel }) => {
  await openAppAndFillCache(page, hotel.admin);
  await page.context().setOffline(true);

  await page.getByRole("tab", { name: "Devices" }).click();
  await page.getByRole("button", { name: /^Room 101 door,/ }).click();

  await expect(getUnlockButton(page)).toBeDisabled();
});

test("sends nothing on reconnect that was pressed offline", async ({ page, hotel }) => {
  const requestMethods = new Set();
  page.on("request", (request) => requestMethods.add(request.method()));
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await expect(getUnlockButton(page)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await getUnlockButton(page).click({ force: true });
  await hotel.client.patch(`/devices/${hotel.lock.id}`, { name: "Front door" });

  await page.context().setOffline(false);

  // react-query resumes paused mutations before it refetches, so a replayed command would precede the new name.
  await expect(page.getByRole("heading", { name: "Room 101 front door" })).toBeVisible();
  expect([...requestMethods]).toEqual(["GET"]);
  expect(await fetchOperations(hotel, { action: "unlock" })).toEqual([]);
});

for (const [failure, handleRoute] of [
  ["an unreachable server", (route) => route.abort("connectionrefused")],
  ["a timeout", () => undefined],
]) {
  test(`treats ${failure} as offline until the server answers`, async ({ page, backend, hotel }) => {
    await createArrivingStay(hotel, 0);
    await openAppAndFillCache(page, hotel.admin);
    await page.route(`${backend.url}/**`, handleRoute);
    await page.reload();
    await expect(getIssueButton(page)).toBeDisabled({ timeout: 30_000 });

    await page.unrouteAll();

    await expect(getIssueButton(page)).toBeEnabled();
  });
}

test("updates the stored lists of hidden tabs on a return to the foreground", async ({ page, hotel }) => {
  await openAppAndFillCache(page, hotel.admin);
  const stay = await createArrivingStay(hotel, 0);
  await expect(getIssueButton(page)).toBeVisible();

  await setVisibilityState(page, "hidden");
  await setVisibilityState(page, "visible");

  await expect.poll(() => readStoredCache(page)).toContain(stay.guestPhone);
});

test("keeps writes enabled under the gateway-offline banner", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 0);
  await openApp(page, hotel.admin);

  await setGatewayConnected(hotel, false);

  await expect(page.getByText(/^Gateway offline · /)).toBeVisible();
  await expect(getIssueButton(page)).toBeEnabled();
});
