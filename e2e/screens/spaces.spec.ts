import { createTestProperty } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("rooms and areas", async ({ page, demoAdmin }) => {
  await openApp(page, demoAdmin, "/spaces");
  await page.getByRole("tab", { name: "Common areas" }).click();
  await expect(page.getByRole("button", { name: "Sauna" })).toBeVisible();
  await captureScreen(page, "spaces-areas");

  await page.getByRole("tab", { name: "Rooms" }).click();
  await captureScreen(page, "spaces-rooms");

  await page.getByRole("button", { name: "Room 103" }).click();
  await expect(page.getByText("Ceiling light")).toBeVisible();
  await captureScreen(page, "space-detail");

  await getButton(page, "Delete room").click();
  await captureScreen(page, "space-deletion");

  await getButton(page, "Delete Room 103").click();
  await expect(getButton(page, "Keep it")).toBeVisible();
  await captureScreen(page, "space-deletion-blocked");
});

test("search, and a common area", async ({ page, demoAdmin }) => {
  await openApp(page, demoAdmin, "/spaces");
  await page.getByRole("searchbox").fill("ma");
  await captureScreen(page, "spaces-search");

  await page.getByRole("button", { name: "Main entrance" }).click();
  await expect(getButton(page, "Add device")).toBeVisible();
  await captureScreen(page, "space-area");

  await getButton(page, "Edit area").click();
  await expect(page.getByRole("switch")).toBeVisible();
  await captureScreen(page, "space-area-edit");
});

test("rooms setup", async ({ page, backend }) => {
  await openApp(page, (await createTestProperty(backend)).admin, "/spaces");
  await expect(getButton(page, "Add room")).toBeVisible();
  await captureScreen(page, "spaces-empty");

  await getButton(page, "Add room").click();
  await page.getByLabel("Number or name").fill("101-120");
  await captureScreen(page, "space-new");

  await getButton(page, "Add 20 rooms").click();
  await expect(getButton(page, "Next: add a lock")).toBeVisible();
  await captureScreen(page, "spaces-setup");

  await page.getByRole("button", { name: "Room 101" }).click();
  await expect(getButton(page, "Add device")).toBeVisible();
  await captureScreen(page, "space-without-devices");
});

test("rooms and areas request states", async ({ page, hotel }) => {
  await captureRequestStates(page, {
    name: "spaces",
    member: hotel.admin,
    screenPath: "/spaces",
    requestPath: "/spaces",
  });
});

test("room request states", async ({ page, hotel }) => {
  const path = `/spaces/${hotel.room.id}`;
  // The screen would otherwise start from the prefetched list.
  await page.route("**/spaces?*", () => undefined);
  await captureRequestStates(page, { name: "space", member: hotel.admin, screenPath: path, requestPath: path });
});
