import {
  createInHouseStay,
  createInstalledKeycode,
  createSpaceWithLock,
  createTestDevice,
  createTestMember,
  enterKeypadCode,
  getInstantInHours,
  insertTestOperations,
  tamperWithHistory,
  verifyTestHistory,
} from "@innlatch/dev/testing";
import { MINUTE_MS } from "@innlatch/domain";
import { closeSheet, scrollToHeading } from "../support/actions/controls";
import { chooseHistoryFilter, getOperationRow, openHistoryFilter } from "../support/actions/history";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { LONG_GUEST_NAME } from "../support/scenes/stays";

/** A night and a morning in Room 203. */
async function createRoomHistory(hotel, guestName = "Elena Rossi") {
  const { space: room, lock } = await createSpaceWithLock(hotel, { name: "203" });
  const gym = await createSpaceWithLock(hotel, { name: "Gym", kind: "common" });
  const thermostat = await createTestDevice(hotel, { spaceId: room.id, type: "thermostat" });
  const staff = await createTestMember(hotel);
  const stay = await createInHouseStay(hotel, { roomId: room.id, guestName, checkInAt: getInstantInHours(-18) });
  const keycode = await createInstalledKeycode(hotel, stay);
  const door = { deviceId: lock.id, spaceId: room.id };
  const heating = { deviceId: thermostat.id, spaceId: room.id, stayId: stay.id };
  const credential = { stayId: stay.id, keycodeId: keycode.id };
  const sentAt = new Date();

  await insertTestOperations(
    hotel,
    [
      { action: "keypad_entry", ...door, ...credential, at: getInstantInHours(-15.2) },
      { action: "set_temperature", ...heating, params: { temperatureC: 22 }, at: getInstantInHours(-2) },
      { action: "keypad_entry", ...door, ...credential, at: sentAt },
    ],
    { type: "guest", id: stay.id },
  );
  const [unlockId] = await insertTestOperations(
    hotel,
    [
      {
        action: "unlock",
        ...door,
        stayId: stay.id,
        params: { reason: "guest_locked_out" },
        at: getInstantInHours(-10.3),
      },
      {
        action: "keycode_add",
        deviceId: gym.lock.id,
        spaceId: gym.space.id,
        ...credential,
        isPending: true,
        at: sentAt,
      },
      {
        action: "set_temperature",
        ...heating,
        params: { temperatureC: 24 },
        error: "timeout",
        at: sentAt,
        finishedAt: new Date(sentAt.getTime() + 10_000),
      },
    ],
    { type: "member", id: staff.id },
  );
  await insertTestOperations(hotel, [
    { action: "wrong_code", ...door, error: "refused", at: getInstantInHours(-10.4) },
    { action: "lock", ...door, params: { cause: "relock" }, at: getInstantInHours(-10.29) },
    { action: "gateway_offline", at: getInstantInHours(-7.7) },
    { action: "gateway_online", params: { outageDurationMs: 42 * MINUTE_MS }, at: getInstantInHours(-7) },
    { action: "manual_unlock", ...door, at: getInstantInHours(-1.6) },
  ]);
  await verifyTestHistory(hotel);
  return { room, lock, stay, keycode, unlockId };
}

test("history and its details", async ({ page, hotel }) => {
  await createRoomHistory(hotel);
  await openApp(page, hotel.admin, "/history");
  await expect(page.getByRole("button", { name: /^History verified/ })).toBeVisible();
  await expect(getOperationRow(page, "24 °C")).toBeVisible();
  await captureScreen(page, "history");

  for (const [title, name] of [
    ["24 °C", "history-detail-failed"],
    ["opened with", "history-detail-keypad"],
    ["History verified", "history-verified"],
  ]) {
    await getOperationRow(page, title).first().click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, name);
    await closeSheet(page);
  }

  await getOperationRow(page, "24 °C").hover();
  await page.mouse.wheel(0, 900);
  await expect(getOperationRow(page, "Gateway went offline")).toBeInViewport();
  enterKeypadCode(hotel, "111111");
  await expect(page.getByRole("button", { name: "1 new" })).toBeVisible();
  await captureScreen(page, "history-new");
});

test("history filters", async ({ page, hotel }) => {
  test.slow();
  await createRoomHistory(hotel, LONG_GUEST_NAME);
  await openApp(page, hotel.admin, "/history");
  for (const title of ["Date", "Room or area", "Device", "User", "Kind", "Result", "Stay"]) {
    const sheet = await openHistoryFilter(page, title);
    await expect(sheet.getByRole("radio").first()).toBeVisible();
    await captureScreen(page, `history-filter-${title.split(" ")[0].toLowerCase()}`);
    await closeSheet(page);
  }

  await chooseHistoryFilter(page, "Date", "Choose dates");
  await expect(page.getByText("Tap the first day")).toBeVisible();
  await captureScreen(page, "history-filter-calendar");
  await closeSheet(page);

  await chooseHistoryFilter(page, "Date", "Yesterday");
  await chooseHistoryFilter(page, "Result", "Pending");
  await expect(page.getByText("No matches")).toBeVisible();
  await captureScreen(page, "history-no-matches");
});

test("a door's history, its gaps and its export", async ({ page, hotel }) => {
  const { lock } = await createRoomHistory(hotel);
  await openApp(page, hotel.admin, `/operations?deviceId=${lock.id}`);
  await chooseHistoryFilter(page, "Date", "Last 7 days");
  await expect(getOperationRow(page, "Wrong code")).toBeVisible();
  await captureScreen(page, "history-door");

  await page.getByRole("button", { name: /^Possible gaps/ }).click();
  await captureScreen(page, "history-gaps");
  await closeSheet(page);

  await page.getByRole("button", { name: "Export", exact: true }).click();
  await expect(page.getByText(/^\d+ records$/)).toBeVisible();
  await captureScreen(page, "history-export");

  const heldRoutes = [];
  await page.route("**/operations.csv*", (route) => heldRoutes.push(route));
  await page.getByRole("button", { name: "Export and share" }).click();
  await captureScreen(page, "history-export-progress");
  await heldRoutes[0].abort();
  await expect(page.getByText("The file didn't download.")).toBeVisible();
  await captureScreen(page, "history-export-failed");
});

test("door events, and a delayed keycode removal", async ({ page, hotel }) => {
  const { room, lock, stay, keycode } = await createRoomHistory(hotel);
  const subject = { deviceId: lock.id, spaceId: room.id, stayId: stay.id, keycodeId: keycode.id };
  await insertTestOperations(hotel, [
    { action: "keycode_remove", ...subject, at: getInstantInHours(-0.7), finishedAt: new Date() },
  ]);
  await openApp(page, hotel.admin, `/operations?deviceId=${lock.id}`);
  await expect(getOperationRow(page, "Removed")).toBeVisible();
  await captureScreen(page, "history-delayed");

  await getOperationRow(page, "Removed").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "history-delayed-sheet");
  await closeSheet(page);

  await chooseHistoryFilter(page, "Kind", "Door events");
  await expect(getOperationRow(page, "Wrong code")).toBeVisible();
  await captureScreen(page, "history-door-events");
});

for (const [violation, statement] of [
  ["altered", "UPDATE operations SET action = 'lock'"],
  ["removed", "DELETE FROM operations"],
]) {
  test(`history with a record that was ${violation}`, async ({ page, hotel }) => {
    const { unlockId } = await createRoomHistory(hotel, LONG_GUEST_NAME);
    await tamperWithHistory(hotel, `${statement} WHERE id = ${unlockId}`);
    await verifyTestHistory(hotel);
    await openApp(page, hotel.admin, "/history");
    await expect(getOperationRow(page, "24 °C")).toBeVisible();
    await captureScreen(page, `history-${violation}`);

    await page.getByRole("button", { name: `A record was ${violation}` }).click();
    await expect(page.getByRole("dialog").getByRole("group")).toBeVisible();
    await captureScreen(page, `history-${violation}-sheet`);
  });
}

test("history sections of a stay and a device", async ({ page, hotel }) => {
  const { stay, lock } = await createRoomHistory(hotel);
  for (const [path, title, name] of [
    [`/stays/${stay.id}`, "Timeline", "history-timeline"],
    [`/devices/${lock.id}`, "Recent operations", "history-recent"],
  ]) {
    await openApp(page, hotel.admin, path);
    await expect(page.getByRole("group", { name: title })).toBeVisible();
    await scrollToHeading(page, title);
    await captureScreen(page, name);
  }
});

test("empty history", async ({ page, hotel }) => {
  await page.route(
    (url) => url.pathname === "/operations",
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openApp(page, hotel.admin, "/history");
  await expect(page.getByText("No history yet")).toBeVisible();
  await captureScreen(page, "history-empty");
});

test("history request states", async ({ page, hotel }) => {
  await createRoomHistory(hotel);
  await captureRequestStates(page, {
    name: "history",
    member: hotel.admin,
    screenPath: "/history",
    requestPath: "/operations",
  });
});
