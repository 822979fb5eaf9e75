import type { DevBackend } from "@innlatch/dev/backend/dev-backend";
import type { TestMember } from "@innlatch/dev/testing";
import { expect, type Locator, type Page } from "@playwright/test";
import { openApp } from "../open-app";

const PREFETCHED_PATHS = ["/dashboard", "/alerts", "/stays", "/devices", "/operations"];

export function getOfflineBanner(page: Page): Locator {
  return page.getByRole("status").filter({ hasText: /Offline · last updated \d\d:\d\d/ });
}

export function readStoredCache(page: Page): Promise<string> {
  return page.evaluate<string>(`localStorage.getItem("innlatch.cache") ?? ""`);
}

/** Opens only the Dashboard, and resolves once every tab's list is stored. */
export async function openAppAndFillCache(page: Page, member: TestMember): Promise<void> {
  await openApp(page, member);
  for (const path of PREFETCHED_PATHS) {
    await expect.poll(() => readStoredCache(page)).toContain(`"${path}"`);
  }
  // Several lists share the path /devices.
  await expect.poll(() => readStoredCache(page)).toContain(`"filter":"all"`);
}

/** setOffline would also block the bundle, which a phone has installed. */
export async function restartInAirplaneMode(page: Page, backend: DevBackend): Promise<void> {
  await page.route(`${backend.url}/**`, (route) => route.abort("internetdisconnected"));
  await page.addInitScript(`Object.defineProperty(navigator, "onLine", { value: false })`);
  await page.reload();
}
