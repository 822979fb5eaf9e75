import { NEW_TEST_PASSWORD } from "@innlatch/dev/testing";
import type { Page } from "@playwright/test";

/** For the set-password and invitation web pages. */
export async function fillPasswordPage(
  page: Page,
  password = NEW_TEST_PASSWORD,
  confirmation = password,
): Promise<void> {
  await page.getByLabel("New password").fill(password);
  await page.getByLabel("Repeat password").fill(confirmation);
}

/** Presses the button `actionName`, then the button `confirmName` of the sheet that it opens. */
export async function confirmAction(page: Page, actionName: string | RegExp, confirmName = actionName): Promise<void> {
  await page.getByRole("button", { name: actionName }).click();
  await page.getByRole("dialog").getByRole("button", { name: confirmName }).click();
}
