import type { TestMember } from "@innlatch/dev/testing";
import type { Locator, Page } from "@playwright/test";
import { openApp } from "../open-app";

/** Opens the Dashboard, and resolves once the event stream that delivers alerts is open. */
export async function openAppAndAwaitStream(page: Page, member: TestMember): Promise<void> {
  await Promise.all([page.waitForResponse("**/operations/stream", { timeout: 60_000 }), openApp(page, member)]);
}

export function getAlertBanner(page: Page): Locator {
  return page.getByRole("status", { name: "New alert" });
}
