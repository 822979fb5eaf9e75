import {
  addTestMembership,
  createTestKeycode,
  createTestProperty,
  createTestStay,
  createTestUser,
  signInTestUser,
} from "@innlatch/dev/testing";
import { closeSheet } from "../support/actions/controls";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

// The default is a fixed-offset zone, which the time zone picker does not list.
test.use({ hotelTimeZone: "Europe/London" });

test("create property", async ({ page, backend }) => {
  const user = await createTestUser(backend, { canCreateProperty: true });
  await openApp(page, { session: await signInTestUser(backend, user.email) });
  await expect(page.getByText("Welcome to Innlatch")).toBeVisible();
  await captureScreen(page, "property-welcome");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "property-account-deletion");
  await closeSheet(page);

  await page.getByRole("button", { name: "Set up your property" }).click();
  await page.getByLabel("Property name").fill("Harbour House");
  await expect(page.getByText("United States (+1)")).toBeVisible();
  await captureScreen(page, "property-create");

  await page.getByRole("button", { name: /^Time zone/ }).click();
  await expect(page.getByRole("radio").first()).toBeVisible();
  await captureScreen(page, "property-time-zone");

  await page.getByRole("searchbox").fill("eastern");
  await captureScreen(page, "property-time-zone-search");
});

test("setup checklist and property picker", async ({ page, backend, hotel }) => {
  await addTestMembership(await createTestProperty(backend, { name: "The Old Mill" }), hotel.admin.session.user);
  await openApp(page, hotel.admin);
  await expect(page.getByText("3 of 4 done")).toBeVisible();
  await captureScreen(page, "property-checklist");

  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Switch property", exact: true }).click();
  await expect(page.getByText("The Old Mill")).toBeVisible();
  await captureScreen(page, "property-picker");
});

test("property settings", async ({ page, hotel }) => {
  await createTestKeycode(hotel, await createTestStay(hotel));
  await hotel.client.patch(`/properties/${hotel.property.id}`, { earlyWindowMinutes: 90, dailyBaselineKwh: 84.5 });
  await openApp(page, hotel.admin, "/property");
  await expect(page.getByText("United Kingdom (+44)")).toBeVisible();
  await captureScreen(page, "property-settings");

  await page.getByRole("button", { name: "Delete property" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "property-settings-rules");

  await page.getByRole("button", { name: "Delete property" }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("Harbour House");
  await page.getByRole("dialog").getByRole("button", { name: "Delete property" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "property-delete-refused");
});

test("front desk phone", async ({ page, hotel }) => {
  await hotel.client.patch(`/properties/${hotel.property.id}`, { frontDeskPhone: "020 7946 0123" });
  await openApp(page, hotel.admin, "/property");
  await page.getByRole("button", { name: /^Early window/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "property-front-desk-phone");

  await page.getByLabel(/^Front desk phone/).fill("020 79");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("That isn't a complete phone number.");
  await captureScreen(page, "property-front-desk-phone-invalid");
});
