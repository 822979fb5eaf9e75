import type { LaunchOptions } from "@playwright/test";
import which from "which";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (executablePath === null) {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.");
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
