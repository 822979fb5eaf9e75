import { createTestMember } from "@innlatch/dev/testing";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { openApp } from "../support/open-app";

test("settings", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/settings");
  await expect(page.getByText("Open with Face ID")).toBeVisible();
  await captureScreen(page, "settings");
});

for (const { buttonName, name } of [
  { buttonName: "Request data deletion", name: "settings-deletion" },
  { buttonName: "Sign out", name: "settings-sign-out" },
]) {
  test(`confirmation of "${buttonName}"`, async ({ page, hotel }) => {
    await openApp(page, hotel.admin, "/settings");
    await page.getByRole("button", { name: buttonName }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await captureScreen(page, name);
  });
}

test("change password", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/settings/password");
  await expect(page.getByRole("button", { name: "Save password" })).toBeVisible();
  await captureScreen(page, "settings-password");
});

test("profile with a long e-mail address", async ({ page, hotel }) => {
  const member = await createTestMember(hotel, { email: "maximiliana.featherstonehaugh@harbourhouse.example" });
  await openApp(page, member, "/settings/profile");
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
  await captureScreen(page, "settings-profile");
});

test("app lock", async ({ page, hotel }) => {
  await openApp(page, hotel.admin, "/settings");
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Innlatch is locked" })).toBeVisible();
  await captureScreen(page, "settings-app-lock");
});
