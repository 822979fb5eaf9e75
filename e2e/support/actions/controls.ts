import { expect, type Locator, type Page } from "@playwright/test";

const MONTH_FORMAT = new Intl.DateTimeFormat("en-GB", { month: "long", year: "numeric", timeZone: "UTC" });

export function getButton(parent: Page | Locator, name: string): Locator {
  return parent.getByRole("button", { name, exact: true });
}

/** Presses the button `actionName`, then the button `confirmName` of the sheet that it opens. */
export async function confirmAction(page: Page, actionName: string | RegExp, confirmName = actionName): Promise<void> {
  await page.getByRole("button", { name: actionName }).click();
  await page.getByRole("dialog").getByRole("button", { name: confirmName }).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading: { scrollIntoView: () => void }) => heading.scrollIntoView());
}

/** Opens the DateTimeField `label`, which shows the local date `from`, and picks the later local date `to`. */
export async function pickDate(page: Page, label: string, { from, to }: { from: string; to: string }): Promise<void> {
  const date = new Date(to);
  const sheet = page.getByRole("dialog", { name: label });
  await page.getByRole("button", { name: `${label}: ` }).click();

  const month = new Date(from);
  month.setUTCMonth(month.getUTCMonth() + 1, 1);
  for (; month <= date; month.setUTCMonth(month.getUTCMonth() + 1)) {
    await sheet.getByRole("button", { name: "Next" }).click();
    await expect(sheet.getByText(MONTH_FORMAT.format(month))).toBeInViewport();
  }
  await sheet
    .getByTestId(`react-native-paper-dates-day-${date.getUTCFullYear()}-${date.getUTCMonth()}-${date.getUTCDate()}`)
    .click();
  await sheet.getByRole("button", { name: "Done" }).click();
  await expect(sheet).toBeHidden();
}
