import {
  createInHouseStay,
  createTestProperty,
  enterKeypadCode,
  getLocalTimeInDays,
  getTimeZoneAtHour,
} from "@innlatch/dev/testing";
import { getButton } from "../support/actions/controls";
import { submitIssueForm } from "../support/actions/keycodes";
import { fillNewStay } from "../support/actions/stays";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";
import { createSceneRooms } from "../support/scenes/rooms";

test.describe("between 01:00 and 02:00 hotel time", () => {
  test.use({ hotelTimeZone: ({}, use) => use(getTimeZoneAtHour(1)) });

  test("gives a walk-in after midnight a working code for a room that was just vacated", async ({ page, hotel }) => {
    const departingStay = await createInHouseStay(hotel);
    await openApp(page, hotel.admin, "/stays");
    await getButton(page, "New stay").click();
    await fillNewStay(page);
    await hotel.client.post(`/stays/${departingStay.id}/check-out`);

    await getButton(page, "Create stay").click();
    await getButton(page, "Continue to keycode").click();
    const code = await submitIssueForm(page);

    await expect.poll(() => enterKeypadCode(hotel, code)).toBe(true);
    const { data } = await hotel.client.get("/stays", { params: { search: "Omar" } });
    expect(data.items[0].checkOutAt).toContain(getLocalTimeInDays(hotel, 0, "11:00"));
  });
});

test("shows an impossible phone number under its field and keeps the input", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/stays/new");
  await fillNewStay(page, { guestPhone: "0770" });

  await getButton(page, "Create stay").click();

  await expect(page.getByRole("alert")).toContainText("That isn't a complete phone number.");
  await expect(page.getByRole("textbox", { name: "Phone" })).toHaveValue("0770");
});

test("explains a check-out before check-in without a save", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/stays/new");
  await getButton(page, "Arriving now").click();
  await getButton(page, "Remove 1 night").click();

  await page.getByRole("button", { name: "Check-out: " }).click();
  await page.getByRole("tab", { name: "11:00" }).click();
  await page.getByRole("radio", { name: "Hour 07" }).click();
  await getButton(page, "Done").click();

  await expect(page.getByRole("alert")).toContainText("Check-out must be after check-in.");
});

test("warns that a room vacated today may need cleaning", async ({ page, hotel }) => {
  const departedStay = await createInHouseStay(hotel);
  await hotel.client.post(`/stays/${departedStay.id}/check-out`);
  await openApp(page, hotel.admin, "/stays/new");

  await page.getByRole("radio", { name: "Room 101" }).click();

  await expect(page.getByText(/was vacated at \d\d:\d\d and may need cleaning/)).toBeVisible();
});

test("opens a searchable sheet of 500 rooms when only the room is missing", async ({ page, hotel }) => {
  await createSceneRooms(hotel, { floorCount: 10, roomsPerFloor: 50 });
  await openApp(page, hotel.admin, "/stays/new");
  await page.getByRole("textbox", { name: "Guest name" }).fill("Omar Haddad");
  await page.getByRole("textbox", { name: "Phone" }).fill("07700 900271");

  await getButton(page, "Create stay").click();
  await page.getByRole("dialog").getByRole("searchbox").fill("647");
  await page.getByRole("dialog").getByRole("radio", { name: "Room 647" }).click();

  await expect(page.getByRole("group", { name: "Room" }).getByRole("radio", { name: "Room 647" })).toBeChecked();
});

test("leads from New stay to Add room in a property without rooms", async ({ page, backend }) => {
  const { admin } = await createTestProperty(backend);
  await openApp(page, admin, "/stays/new");

  await getButton(page, "Add room").click();

  await expect(page).toHaveURL(/\/spaces\/new/);
});
