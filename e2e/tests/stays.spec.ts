import { createArrivingStay, createInHouseStay, patchStay } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("leads to the tab on which a search has its only match", async ({ page, hotel }) => {
  await createInHouseStay(hotel, { guestName: "Tomasz Wójcik" });
  await createArrivingStay(hotel, 5);
  await openApp(page, hotel.admin, "/stays");

  await page.getByRole("searchbox").fill("wojcik");
  await getButton(page, "Show In house").click();

  await expect(page.getByRole("tab", { name: "In house 1", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /Tomasz Wójcik/ })).toBeVisible();
});

test("opens a stay from the prefetched list while offline, with its writes disabled", async ({ page, hotel }) => {
  await createInHouseStay(hotel);
  const prefetch = page.waitForResponse(/\/stays\?status=in_house/);
  await openApp(page, hotel.admin, "/stays");
  await (await prefetch).finished();
  await page.context().setOffline(true);

  await page.getByRole("tab", { name: "In house" }).click();
  await page.getByRole("button", { name: /Elena Rossi/ }).click();

  await expect(page.getByRole("heading", { name: "Elena Rossi" })).toBeVisible();
  await expect(getButton(page, "Check out")).toBeDisabled();
});

test("clears the search when a Dashboard count opens the list", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 0);
  await openApp(page, hotel.admin, "/stays");
  await page.getByRole("searchbox").fill("zeller");
  await expect(getButton(page, "Clear filters")).toBeVisible();

  await page.getByRole("tab", { name: "Dashboard" }).click();
  await getButton(page, "1 Arriving").click();

  await expect(page.getByRole("searchbox")).toHaveValue("");
});

test("keeps the search while one of its stays is open", async ({ page, hotel }) => {
  await createArrivingStay(hotel, 0);
  await openApp(page, hotel.admin, "/stays");
  await page.getByRole("searchbox").pressSequentially("ines");

  await page.getByRole("button", { name: /Ines Carvalho/ }).click();
  await getButton(page, "Back").click();

  await expect(page.getByRole("searchbox")).toHaveValue("ines");
});

test("leads from an in-house stay's menu to its door", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, `/stays/${stay.id}`);

  await getButton(page, "More actions").click();
  await page.getByRole("button", { name: "Go to the door" }).click();

  await expect(page).toHaveURL(`/devices/${hotel.lock.id}`);
});

test("shows a stay's newer list row instead of its older detail while offline", async ({ page, hotel }) => {
  const stay = await createInHouseStay(hotel);
  await openApp(page, hotel.admin, "/stays?tab=in_house");
  await page.getByRole("button", { name: /Elena Rossi/ }).click();
  await expect(page.getByText("+44 7700 900142")).toBeVisible();
  await getButton(page, "Back").click();
  await patchStay(hotel, stay, { guestName: "Elena Bianchi" });
  const stayRow = page.getByRole("button", { name: /Elena Bianchi/ });
  await expect(stayRow).toBeVisible();
  await page.context().setOffline(true);

  await stayRow.click();

  await expect(page.getByRole("heading", { name: "Elena Bianchi" })).toBeVisible();
});
