import { signInThroughForm } from "../support/actions/accounts";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("sign in", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(page, "sign-in");
});

test("sign in with a wrong password", async ({ page }) => {
  await signInThroughForm(page, "maya@harbourhouse.example", "incorrect");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-error");
});

test("unknown route", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/unknown");
  await expect(page.getByRole("heading").first()).toBeVisible();
  await captureScreen(page, "not-found");
});
