import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from "./e2e/support/browser-options";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-GB",
    // Differs from the test hotel's zone, so a screen that shows the phone's time fails.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "tests", testDir: "e2e/tests" },
    {
      name: "screens",
      testDir: "e2e/screens",
      timeout: 240_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
