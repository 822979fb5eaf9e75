import { expect, test } from "../support/fixtures";
import { signInThroughForm } from "../support/open-app";

test("opens the Dashboard for a user with one property", async ({ page, hotel }) => {
  await signInThroughForm(page, hotel.admin.email);

  await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});

test("shows an inline error and keeps the address after a wrong password", async ({ page, hotel }) => {
  await signInThroughForm(page, hotel.admin.email, "incorrect");

  await expect(page.getByRole("alert")).toContainText("That e-mail and password don't match.");
  await expect(page.getByLabel("E-mail")).toHaveValue(hotel.admin.email);
});
