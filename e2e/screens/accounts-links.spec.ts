import { createTestInvitation, NEW_TEST_PASSWORD, requestPasswordLink } from "@innlatch/dev/testing";
import { fillPasswordPage } from "../support/actions/accounts";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("forgot password", async ({ page }) => {
  await page.goto("/forgot-password?email=maya@harbourhouse.example");
  await expect(page.getByRole("button", { name: "Send reset link" })).toBeVisible();
  await captureScreen(page, "account-forgot");

  await page.getByRole("button", { name: "Send reset link" }).click();
  await expect(page.getByText("Check your inbox")).toBeVisible();
  await captureScreen(page, "account-forgot-sent");
});

test("reset page", async ({ page, backend, hotel }) => {
  await page.goto(await requestPasswordLink(backend, hotel.admin.email));
  await fillPasswordPage(page, NEW_TEST_PASSWORD, "something else");
  await page.getByRole("button", { name: "Save password" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "account-reset-error");
});

test("invitation e-mail and pages", async ({ page, backend, hotel }) => {
  const { email, url } = await createTestInvitation(hotel);
  await page.setContent(backend.emailInbox.messages.find(({ to }) => to === email).html);
  await captureScreen(page, "account-invitation-email");

  await page.goto(url);
  await captureScreen(page, "account-invitation");

  await fillPasswordPage(page);
  await page.getByRole("button", { name: "Accept invitation" }).click();
  await expect(page.getByRole("link", { name: "Open Innlatch" })).toBeVisible();
  await captureScreen(page, "account-invitation-accepted");

  await page.goto(url);
  await captureScreen(page, "account-invitation-used");
});
