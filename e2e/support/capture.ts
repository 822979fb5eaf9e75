import path from "node:path";
import type { SignInResponse } from "@innlatch/contracts";
import { expect, type Page, type Route } from "@playwright/test";
import axe from "axe-core";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./browser-options";
import { openApp } from "./open-app";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const COLOR_SCHEMES = ["dark", "light"] as const;
const VIEWPORTS = [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT];
const THEME_CHANGE_TIMEOUT_MS = 3000;

type ColorScheme = (typeof COLOR_SCHEMES)[number];

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"],
  resultTypes: ["violations"],
  // Browser tabs and keyboard scrolling do not exist on a phone.
  rules: { "document-title": { enabled: false }, "scrollable-region-focusable": { enabled: false } },
};

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

/** Repeats the screenshot until two in a row are equal, so that layout after a resize has finished. */
async function saveStableScreenshot(page: Page, fileName: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    const image = await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: "disabled" });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** The scheme of the background color that the app sets on the body. Null for a web page or an e-mail. */
async function getAppColorScheme(page: Page): Promise<ColorScheme | null> {
  const isApp = (await page.locator("#root").count()) > 0;
  const redChannel = /\d+/.exec(await page.evaluate<string>("document.body.style.backgroundColor"));
  if (!isApp || redChannel === null) {
    return null;
  }
  return Number(redChannel[0]) < 128 ? "dark" : "light";
}

/** Retries, because Chromium drops a media query's change event when a render reads the query first. */
async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const otherScheme = colorScheme === "dark" ? "light" : "dark";
  await expect(async () => {
    await page.emulateMedia({ colorScheme: otherScheme });
    await page.evaluate("new Promise(requestAnimationFrame)");
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => getAppColorScheme(page), { timeout: THEME_CHANGE_TIMEOUT_MS }).not.toBe(otherScheme);
  }).toPass();
}

/** Saves the page as screenshots/<scheme>-<width>/<name>.png and checks it with axe in both color schemes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveStableScreenshot(page, `${colorScheme}-${viewport.width}/${name}.png`);
    }
    expect.soft(await listAccessibilityViolations(page), `axe violations on ${name} (${colorScheme})`).toEqual([]);
  }
}

interface RequestStateOptions {
  name: string;
  member: { session: SignInResponse };
  screenPath: string;
  /** The path of the API request that the screen's content depends on. */
  requestPath: string;
}

/** Captures a screen while its request is unanswered, after the request fails, and offline with cached data. */
export async function captureRequestStates(page: Page, options: RequestStateOptions): Promise<void> {
  const { name, member, screenPath, requestPath } = options;
  const heldRoutes: Route[] = [];
  let isHolding = true;
  const failRoute = (route: Route): Promise<void> =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "Simulated failure" } });
  await page.route(
    (url) => url.pathname === requestPath,
    async (route, request) => {
      if (request.isNavigationRequest()) {
        await route.continue();
      } else if (isHolding) {
        heldRoutes.push(route);
      } else {
        await failRoute(route);
      }
    },
  );
  // The captures take longer than the app's request timeout, which would end the loading state.
  await page.addInitScript(`Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} })`);

  await openApp(page, member, screenPath);
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await expect(page.getByRole("heading").first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  isHolding = false;
  await Promise.all(heldRoutes.map(failRoute));
  const retryButton = page.getByRole("button", { name: "Retry" }).first();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-failed`);

  await page.unrouteAll();
  await Promise.all([page.waitForResponse((response) => response.url().includes(requestPath)), retryButton.click()]);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · /).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
