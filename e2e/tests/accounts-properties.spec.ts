import {
  addTestMembership,
  createTestMember,
  createTestProperty,
  createTestStay,
  getGuestPageUrl,
} from "@innlatch/dev/testing";
import { fillFirstProperty } from "../support/actions/accounts";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

// The default is a fixed-offset zone, which the time zone picker does not list.
test.use({ hotelTimeZone: "Europe/London" });

test("creates a property in the phone's time zone and opens Rooms setup", async ({ page, backend }) => {
  await fillFirstProperty(page, backend);
  await expect(page.getByRole("button", { name: /^Time zone: Los Angeles/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Country: United States (+1)" })).toBeVisible();

  await page.getByRole("button", { name: "Create property" }).click();

  await expect(page.getByRole("heading", { name: "No rooms yet" })).toBeVisible();
});

test("saves property settings", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/property");
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByRole("searchbox").fill("mumbai");
  await page.getByRole("radio", { name: /^Kolkata/ }).click();
  await page.getByRole("button", { name: "Increase lowest temperature" }).click();
  await page.getByLabel(/^Daily baseline/).fill("84,5");

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Property saved")).toBeVisible();
  expect((await hotel.client.get(`/properties/${hotel.property.id}`)).data).toMatchObject({
    timeZone: "Asia/Kolkata",
    countryCode: "IN",
    guestMinTemperatureC: 17,
    dailyBaselineKwh: 84.5,
  });
});

for (const { search, expectedCity } of [
  { search: "eastern", expectedCity: "New York" },
  { search: "pacific time", expectedCity: "Los Angeles" },
  { search: "central european", expectedCity: "Amsterdam" },
  { search: "CET", expectedCity: "Amsterdam" },
]) {
  test(`lists ${expectedCity} for the time zone search "${search}"`, async ({ page, backend }) => {
    await fillFirstProperty(page, backend);
    await page.getByRole("button", { name: /^Time zone/ }).click();

    await page.getByRole("searchbox").fill(search);

    await expect(page.getByRole("radio", { name: `${expectedCity} (UTC` })).toBeVisible();
  });
}

test("shows a saved front desk phone on the guest page", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/property");
  await page.getByLabel(/^Front desk phone/).fill("(020) 7946-0123");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Property saved")).toBeVisible();

  await page.goto(getGuestPageUrl(await createTestStay(hotel)));

  await expect(page.getByRole("link", { name: "Call the front desk" })).toHaveAttribute("href", "tel:+442079460123");
});

test("removes the front desk phone when its field is emptied", async ({ page, hotel }) => {
  await hotel.client.patch(`/properties/${hotel.property.id}`, { frontDeskPhone: "020 7946 0123" });
  await openApp(page, hotel.admin, "/property");
  await expect(page.getByLabel(/^Front desk phone/)).toHaveValue("+44 20 7946 0123");

  await page.getByLabel(/^Front desk phone/).clear();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Property saved")).toBeVisible();
  expect((await hotel.client.get(`/properties/${hotel.property.id}`)).data).toMatchObject({ frontDeskPhone: null });
});

test("shows none of the previous property's data after a switch", async ({ page, backend, hotel }) => {
  const stay = await createTestStay(hotel);
  const otherProperty = await createTestProperty(backend, { name: "The Old Mill" });
  await openApp(page, await addTestMembership(otherProperty, hotel.admin.session.user), "/stays");
  await expect(page.getByText(stay.guestName)).toBeVisible();
  // Unanswered requests leave only cached data on the screen.
  await page.route(`${backend.url}/stays?*`, () => undefined);

  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Switch property", exact: true }).click();
  await page.getByRole("button", { name: /^The Old Mill/ }).click();
  await page.getByRole("tab", { name: "Stays" }).click();

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText(stay.guestName)).toHaveCount(0);
});

test("returns to the current property when the picker is closed", async ({ page, backend, hotel }) => {
  const otherProperty = await createTestProperty(backend, { name: "The Old Mill" });
  await openApp(page, await addTestMembership(otherProperty, hotel.admin.session.user), "/more");
  await page.getByRole("button", { name: "Switch property", exact: true }).click();

  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("button", { name: "Harbour House, change property" })).toBeVisible();
});

test("deletes a property after its name is typed, even with unsaved settings", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/property");
  await page.getByRole("button", { name: "Increase lowest temperature" }).click();
  await page.getByRole("button", { name: "Delete property" }).click();
  const confirmButton = page.getByRole("dialog").getByRole("button", { name: "Delete property" });
  await expect(confirmButton).toBeDisabled();

  await page.getByRole("dialog").getByRole("textbox").fill("harbour house ");
  await confirmButton.click();

  await expect(page.getByText("Welcome to Innlatch")).toBeVisible();
});

test("closes a property that another admin deletes", async ({ page, hotel }) => {
  await openApp(page, await createTestMember(hotel), "/more");
  await expect(page.getByText("1 room")).toBeVisible();

  await hotel.client.delete(`/properties/${hotel.property.id}`);

  await expect(page.getByText("You no longer have access to Harbour House.")).toBeVisible();
});
