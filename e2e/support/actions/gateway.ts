import { generateKeyPairSync } from "node:crypto";
import type { TestHotel } from "@innlatch/dev/testing";
import type { Page } from "@playwright/test";

/** Sends the pairing code on the screen as a new gateway would. That gateway never connects. */
export async function pairWithDisplayedToken(page: Page, hotel: TestHotel): Promise<void> {
  const publicKey = generateKeyPairSync("ec", { namedCurve: "P-256" }).publicKey.export({ format: "jwk" });
  const token = await page
    .getByText(/^([0-9A-F]{4}-?){5}$/)
    .first()
    .textContent();
  await hotel.client.post("/gateway/pair", { token, publicKey });
}
