import type { DevBackend } from "@innlatch/dev/backend/dev-backend";
import { DEMO_PASSWORD } from "@innlatch/dev/demo/demo-logins";
import { createTestUser, NEW_TEST_PASSWORD } from "@innlatch/dev/testing";
import type { Locator, Page } from "@playwright/test";

export async function signInThroughForm(page: Page, email: string, password = DEMO_PASSWORD): Promise<void> {
  await page.goto("/");
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Signs in as a new admin who has no property, and fills the name on Create property. */
export async function fillFirstProperty(page: Page, backend: DevBackend): Promise<void> {
  const user = await createTestUser(backend, { canCreateProperty: true });
  await signInThroughForm(page, user.email);
  await page.getByRole("button", { name: "Set up your property" }).click();
  await page.getByLabel("Property name").fill("Pacific Inn");
}

/** For the set-password and invitation web pages. */
export async function fillPasswordPage(
  page: Page,
  password = NEW_TEST_PASSWORD,
  confirmation = password,
): Promise<void> {
  await page.getByLabel("New password").fill(password);
  await page.getByLabel("Repeat password").fill(confirmation);
}

/** The rows of More that only an admin has. */
export function getAdminMenuRows(page: Page): Locator {
  return page.getByRole("button", { name: /^(Staff|Templates|Property|Gateway)/ });
}
