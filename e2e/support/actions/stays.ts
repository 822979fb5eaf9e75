import type { Page } from "@playwright/test";

/** Fills the required fields of New stay, for Room 101. */
export async function fillNewStay(page: Page, { guestPhone = "07700 900271" } = {}): Promise<void> {
  await page.getByRole("textbox", { name: "Guest name" }).fill("Omar Haddad");
  await page.getByRole("textbox", { name: "Phone" }).fill(guestPhone);
  await page.getByRole("radio", { name: "Room 101" }).click();
}
