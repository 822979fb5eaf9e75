import type { TestProperty } from "@innlatch/dev/testing";
import { expect, type Locator, type Page } from "@playwright/test";
import { openApp } from "../open-app";

export async function openIssueScreen(page: Page, hotel: TestProperty, stay: { id: string }): Promise<void> {
  await openApp(page, hotel.admin, `/keycodes/new?stayId=${stay.id}`);
}

/** Changes the hour of a keycode that starts at 14:00. */
export async function pickStartHour(page: Page, hour: string): Promise<void> {
  await page.getByRole("button", { name: /^From:/ }).click();
  await page.getByRole("tab", { name: "14:00" }).click();
  await page.getByRole("radio", { name: `Hour ${hour}` }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

/** The six digits on the shown-once screen. */
export function getCodeDigits(page: Page): Locator {
  return page.getByText(/^\d{3} \d{3}$/);
}

export async function readIssuedCode(page: Page): Promise<string> {
  const digits = getCodeDigits(page);
  await expect(digits).toBeVisible();
  return (await digits.innerText()).replace(" ", "");
}

/** Presses the Issue keycode screen's main button and returns the code. */
export async function submitIssueForm(page: Page): Promise<string> {
  await page.getByRole("button", { name: /^Issue and / }).click();
  return readIssuedCode(page);
}

export function getKeycodeCard(page: Page, code: string): Locator {
  return page.getByRole("group", { name: `Keycode ending in ${code.slice(-2)}` });
}
