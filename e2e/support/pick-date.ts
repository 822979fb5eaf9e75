import { expect, type Page } from "@playwright/test";

const MONTH_FORMAT = new Intl.DateTimeFormat("en-GB", { month: "long", year: "numeric", timeZone: "UTC" });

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
