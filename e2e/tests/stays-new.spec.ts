import {
  createInHouseStay,
  createTestHotel,
  createTestProperty,
  createTestStay,
  enterKeypadCode,
  getLocalTimeInDays,
  getTimeZoneAtHour,
} from "@innlatch/dev/testing";
import { expect, test } from "../support/fixtures";
import { submitIssueForm } from "../support/keycode-actions";
import { openApp } from "../support/open-app";
import { pickDate } from "../support/pick-date";
import { fillNewStay, getButton } from "../support/stay-actions";
import { createSceneRooms } from "../support/stays-scene";

test("rejects 11–13 June when the room has a stay on 10–12 June, and links to that stay", async ({ page, hotel }) => {
  const today = getLocalTimeInDays(hotel, 0, "00:00").slice(0, 10);
  const year = Number(today.slice(0, 4)) + (today.slice(5) < "06-01" ? 0 : 1);
  await createTestStay(hotel, { checkInAt: `${year}-06-10T14:00`, checkOutAt: `${year}-06-12T11:00` });
  await openApp(page, hotel.admin, "/stays/new");
  await fillNewStay(page);
  await pickDate(page, "Check-in", { from: today, to: `${year}-06-11` });
  await pickDate(page, "Check-out", { from: `${year}-06-12`, to: `${year}-06-13` });

  await getButton(page, "Create stay").click();

  await expect(page.getByRole("alert")).toContainText("Room 101 is booked for Elena Rossi, 10–12 June.");
  await expect(page.getByRole("textbox", { name: "Guest name" })).toHaveValue("Omar Haddad");
  await page.getByRole("alert").getByRole("button").click();
  await expect(page.getByRole("heading", { name: "Elena Rossi" })).toBeVisible();
});

test("gives a walk-in after midnight a working code for a room that was just vacated", async ({ page, backend }) => {
  const hotel = await createTestHotel(backend, { timeZone: getTimeZoneAtHour(1) });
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

test("shows an impossible phone number under its field and keeps the input", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/stays/new");
  await fillNewStay(page, { guestPhone: "0770" });

  await getButton(page, "Create stay").click();

  await expect(page.getByRole("alert")).toContainText("That isn't a complete phone number.");
  await expect(page.getByRole("textbox", { name: "Phone" })).toHaveValue("0770");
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
