import { createArrivingStay, fetchOperations, setGatewayConnected } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { getOfflineBanner, openAppAndFillCache, readStoredCache } from "../support/actions/offline";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

function getIssueButton(page) {
  return page.getByRole("button", { name: "1 arrival needs a keycode" });
}

function setVisibilityState(page, value) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", { value: visibilityState, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);
}

test("sends nothing on reconnect that was pressed offline", async ({ page, hotel }) => {
  const requestMethods = new Set();
  page.on("request", (request) => requestMethods.add(request.method()));
  await openApp(page, hotel.admin, `/devices/${hotel.lock.id}`);
  await expect(getButton(page, "Unlock")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await getButton(page, "Unlock").click({ force: true });
  await hotel.client.patch(`/devices/${hotel.lock.id}`, { name: "Front door" });

  await page.context().setOffline(false);

  // react-query resumes paused mutations before it refetches, so a replayed command would precede the new name.
  await expect(page.getByRole("heading", { name: "Room 101 front door" })).toBeVisible();
  expect([...requestMethods]).toEqual(["GET"]);
  expect(await fetchOperations(hotel, { action: "unlock" })).toEqual([]);
});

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
