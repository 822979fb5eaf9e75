import { createTestEarlyRequest, createTestKeycode, createTestProperty, setDeviceOnline } from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { fillNewStay } from "../support/actions/stays";
import { captureRequestStates, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { createSceneRooms } from "../support/scenes/rooms";
import { createSceneStay, LONG_GUEST_NAME } from "../support/scenes/stays";

async function createListedStays(hotel) {
  const addStay = (guestName, roomName, days, ...transitions) =>
    createSceneStay(hotel, { guestName, roomName, days, transitions });
  const sendKeycode = (stay) => createTestKeycode(hotel, stay, { channels: ["sms"] });
  await createSceneRooms(hotel);
  await setDeviceOnline(hotel, hotel.lock, false);
  await createTestEarlyRequest(hotel, await addStay("Ines Carvalho", "204", [0, 3]), "11:00");
  await sendKeycode(await addStay("Tomasz Wójcik", "108", [0, 2]));
  await addStay("Amara Okafor", "301", [0, 1]);
  await sendKeycode(await addStay("Kenji Mori", "101", [0, 4]));
  await sendKeycode(await addStay(LONG_GUEST_NAME, "105", [1, 3]));
  await addStay("Lucía Ferrer", "302", [-1, 1]);
  await addStay("Priya Nair", "102", [-3, -1], "check-in");
  await sendKeycode(await addStay("Noah Berger", "103", [-2, 0], "check-in"));
  await sendKeycode(await addStay("Sofia Lind", "206", [-1, 0], "check-in"));
  await createTestKeycode(hotel, await addStay("Elena Rossi", "203", [-1, 2], "check-in"));
  await addStay("Hugo Martin", "201", [-3, 0], "check-in", "check-out");
  await addStay("Aiko Tanaka", "202", [20, 27], "cancel");
}

test("stay lists", async ({ page, hotel }) => {
  await createListedStays(hotel);
  await openApp(page, hotel.admin, "/stays");
  await expect(page.getByText("Kenji Mori")).toBeVisible();
  await captureScreen(page, "stays-upcoming");

  await page.getByRole("tab", { name: "In house" }).click();
  await expect(page.getByText("Noah Berger")).toBeVisible();
  await captureScreen(page, "stays-in-house");

  await page.getByRole("tab", { name: "Past" }).click();
  await expect(page.getByText("Hugo Martin")).toBeVisible();
  await captureScreen(page, "stays-past");

  await page.getByRole("searchbox").fill("rossi");
  await expect(getButton(page, "Show In house")).toBeVisible();
  await captureScreen(page, "stays-other-tab");

  await page.getByRole("searchbox").fill("zeller");
  await expect(getButton(page, "Clear filters")).toBeVisible();
  await captureScreen(page, "stays-no-matches");
});

test("stay list states", async ({ page, hotel }) => {
  await createSceneStay(hotel, { guestName: "Amara Okafor", roomName: "101", days: [0, 1] });
  await captureRequestStates(page, { name: "stays", member: hotel.admin, screenPath: "/stays", requestPath: "/stays" });
});

test("no stays and no rooms", async ({ page, backend }) => {
  const { admin } = await createTestProperty(backend);
  await openApp(page, admin, "/stays");
  await expect(getButton(page, "Add stay")).toBeVisible();
  await captureScreen(page, "stays-empty");

  await getButton(page, "Add stay").click();
  await expect(getButton(page, "Add room")).toBeVisible();
  await captureScreen(page, "stays-new-no-rooms");
});

test("new stay", async ({ page, hotel }) => {
  await createSceneRooms(hotel);
  await createSceneStay(hotel, {
    guestName: "Hugo Martin",
    roomName: "102",
    days: [-2, 0],
    transitions: ["check-in", "check-out"],
  });
  await openApp(page, hotel.admin, "/stays/new");
  await getButton(page, "Create stay").click();
  await expect(page.getByText("Choose a room.")).toBeVisible();
  await captureScreen(page, "stays-new-invalid");

  await fillNewStay(page);
  await captureScreen(page, "stays-new");

  await createSceneStay(hotel, { guestName: "Freya Lindqvist", roomName: "101", days: [0, 2] });
  await getButton(page, "Create stay").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "stays-new-overlap");

  await getButton(page, "All 24 rooms").click();
  await expect(page.getByRole("dialog")).toContainText("Freya Lindqvist");
  await captureScreen(page, "stays-new-rooms");

  await page.getByRole("dialog").getByRole("radio", { name: "Room 102" }).click();
  await expect(page.getByText("may need cleaning")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "stays-new-vacated");

  await page.getByRole("button", { name: "Check-out: " }).click();
  await page.getByRole("tab", { name: "11:00" }).click();
  await captureScreen(page, "stays-new-time");
  await getButton(page, "Done").click();

  await getButton(page, "Create stay").click();
  await expect(getButton(page, "Continue to keycode")).toBeVisible();
  await captureScreen(page, "stays-created");
});
