import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

/**
 * The first two preload the address bar in a second renderer for each test, which costs as much CPU as the app.
 * This flag replaces Playwright's own, so the list repeats its entries that stop background work.
 */
const DISABLED_CHROMIUM_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (executablePath === null) {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.");
  }
  return {
    executablePath,
    args: ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`],
  };
}
