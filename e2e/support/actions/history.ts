import { expect, type Locator, type Page } from "@playwright/test";

export function getOperationRow(page: Page, title: string): Locator {
  return page.getByRole("main").getByRole("button", { name: title });
}

/** Returns the filter's sheet. */
export async function openHistoryFilter(page: Page, filterTitle: string): Promise<Locator> {
  await page
    .getByRole("group", { name: "Filters" })
    .getByRole("button", { name: new RegExp(`^${filterTitle}`) })
    .click();
  return page.getByRole("dialog", { name: filterTitle });
}

export async function chooseHistoryFilter(page: Page, filterTitle: string, optionLabel: string): Promise<void> {
  const sheet = await openHistoryFilter(page, filterTitle);
  await sheet.getByRole("radio", { name: optionLabel }).click();
  await expect(page.getByRole("dialog", { name: filterTitle, exact: true })).toBeHidden();
}
