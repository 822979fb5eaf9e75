import type { TestProperty } from "@innlatch/dev/testing";
import type { Locator, Page } from "@playwright/test";
import { openApp } from "../open-app";

export function getKeycodeTemplateRow(page: Page, channelLabel = "SMS"): Locator {
  return page.getByRole("group", { name: "Keycode issued" }).getByRole("button", { name: channelLabel });
}

/** Returns the editor's body field. */
export async function openKeycodeTemplate(page: Page, hotel: TestProperty, channelLabel = "SMS"): Promise<Locator> {
  await openApp(page, hotel.admin, "/templates");
  await getKeycodeTemplateRow(page, channelLabel).click();
  return page.getByRole("textbox", { name: "Message" });
}
