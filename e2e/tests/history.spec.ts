import { readFile } from "node:fs/promises";
import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestMember,
  enterKeypadCode,
  getInstantInHours,
  insertTestOperations,
  setGatewayConnected,
  tamperWithHistory,
  verifyTestHistory,
} from "@innlatch/dev/testing";
import { parse } from "csv-parse/sync";
import { chooseHistoryFilter, getOperationRow } from "../support/actions/history";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("shows each opening of a room's door with its credential or reason", async ({ page, hotel }) => {
  const { space, lock } = await createSpaceWithLock(hotel, { name: "203" });
  const keycode = await createInstalledKeycode(hotel, await createInHouseStay(hotel, { roomId: space.id }));
  enterKeypadCode(hotel, keycode.code, lock);
  await hotel.client.post(`/devices/${lock.id}/commands`, { action: "unlock", params: { reason: "housekeeping" } });
  await openApp(page, hotel.admin, "/history");

  await chooseHistoryFilter(page, "Device", "Room 203 door");

  await expect(getOperationRow(page, `Opened with ••••${keycode.last2}`)).toContainText("Elena Rossi's keycode");
  await expect(getOperationRow(page, "Unlocked")).toContainText("Maya Chen · housekeeping");
  await expect(getOperationRow(page, `Added ••••${keycode.last2}`)).toContainText("for Elena Rossi");
  await expect(getOperationRow(page, "Device added")).toHaveCount(1);
});

test("warns in a room's history that the gateway was offline", async ({ page, hotel }) => {
  await setGatewayConnected(hotel, false);
  await setGatewayConnected(hotel, true);
  await openApp(page, hotel.admin, `/operations?spaceId=${hotel.room.id}`);

  await page.getByRole("button", { name: "Possible gaps: gateway offline once" }).click();

  await expect(page.getByRole("dialog").getByText("Gateway offline")).toBeVisible();
});

test("offers the remote unlocks that the Door events filter omits", async ({ page, hotel }) => {
  await insertTestOperations(hotel, [{ action: "unlock", deviceId: hotel.lock.id, spaceId: hotel.room.id }]);
  await openApp(page, hotel.admin, `/operations?spaceId=${hotel.room.id}`);
  await chooseHistoryFilter(page, "Kind", "Door events");

  await page.getByRole("button", { name: "Show all" }).click();

  await expect(getOperationRow(page, "Room 101 unlocked")).toBeVisible();
});

test("lets staff filter by a colleague", async ({ page, hotel }) => {
  const staff = await createTestMember(hotel);
  await staff.client.post(`/devices/${hotel.lock.id}/commands`, { action: "unlock" });
  await openApp(page, staff, "/history");
  await expect(getOperationRow(page, "Room 101 unlocked")).toBeVisible();

  await chooseHistoryFilter(page, "User", "Maya Chen");

  await expect(getOperationRow(page, "Room 101 added")).toBeVisible();
  await expect(getOperationRow(page, "Room 101 unlocked")).toHaveCount(0);
});

test("opens the stay from an operation, where the timeline lists it", async ({ page, hotel }) => {
  await createInHouseStay(hotel);
  await openApp(page, hotel.admin, "/history");

  await getOperationRow(page, "Elena Rossi checked in").click();
  await page.getByRole("button", { name: "Go to the stay" }).click();

  await expect(page.getByRole("group", { name: "Timeline" })).toContainText("Elena Rossi checked in to Room 101");
});

test("adds a new operation while the list is at the top", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/history");
  await expect(getOperationRow(page, "Room 101 added")).toBeVisible();

  enterKeypadCode(hotel, "111111");

  await expect(getOperationRow(page, "Wrong code at Room 101")).toBeVisible();
});

test("holds a new operation back while the reader is on a later page", async ({ page, hotel }) => {
  const createOperation = (_, index) => ({
    action: index === 60 ? "manual_unlock" : "manual_lock",
    deviceId: hotel.lock.id,
    spaceId: hotel.room.id,
    at: getInstantInHours(-1 - index),
  });
  await insertTestOperations(hotel, Array.from({ length: 90 }, createOperation));
  await openApp(page, hotel.admin, "/history");
  const laterRow = getOperationRow(page, "unlocked by hand");
  await getOperationRow(page, "Room 101 added").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(laterRow).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await laterRow.hover();
  const position = await laterRow.boundingBox();

  enterKeypadCode(hotel, "111111");

  await expect(page.getByRole("button", { name: "1 new" })).toBeVisible();
  expect(await laterRow.boundingBox()).toEqual(position);
  await page.getByRole("button", { name: "1 new" }).click();
  await expect(getOperationRow(page, "Wrong code")).toBeInViewport();
});

test("names an altered record when an admin verifies the history", async ({ page, hotel }) => {
  const [id] = await insertTestOperations(hotel, [
    { action: "unlock", deviceId: hotel.lock.id, spaceId: hotel.room.id },
  ]);
  await verifyTestHistory(hotel);
  await tamperWithHistory(hotel, `UPDATE operations SET action = 'lock' WHERE id = ${id}`);
  await openApp(page, hotel.admin, "/history");

  await page.getByRole("button", { name: /^History verified/ }).click();
  await page.getByRole("button", { name: "Verify now" }).click();

  const sheet = page.getByRole("dialog", { name: "A record was altered" });
  await expect(sheet).toContainText("Room 101 locked");
  await expect(sheet).toContainText(`number ${id}`);
});

async function exportCsvRecords(page) {
  await page.getByRole("button", { name: "Export", exact: true }).click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Export and share" }).click(),
  ]);
  return parse(await readFile(await download.path()), { bom: true, columns: true });
}

test("exports the current filter as a file", async ({ page, hotel }) => {
  await createInHouseStay(hotel, { guestName: 'Wójcik, Tomasz "Tom"' });
  await openApp(page, hotel.admin, "/history");
  await chooseHistoryFilter(page, "Kind", "Stays");

  expect(await exportCsvRecords(page)).toMatchObject([
    { Action: "check_in", Guest: 'Wójcik, Tomasz "Tom"' },
    { Action: "stay_create" },
  ]);
});

test("keeps the export sheet open with a message when the download fails", async ({ page, hotel }) => {
  await page.route("**/operations.csv*", (route) => route.abort());
  await openApp(page, hotel.admin, "/history");

  await page.getByRole("button", { name: "Export", exact: true }).click();
  await page.getByRole("button", { name: "Export and share" }).click();

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("The file didn't download.");
});
