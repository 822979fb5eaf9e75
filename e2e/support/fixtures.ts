import type { DevBackend } from "@innlatch/dev/backend/dev-backend";
import { createTestHotel, startTestBackend, type TestHotel } from "@innlatch/dev/testing";
import { test as baseTest, expect } from "@playwright/test";
import { startAppServer } from "./app-server";

export { expect };

/** Each worker has its own server and database. Each test has its own `hotel`, and fails on an uncaught page error. */
export const test = baseTest.extend<{ hotel: TestHotel }, { backend: DevBackend; appUrl: string }>({
  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  // E2E_APP_URL selects a running Expo server instead of the exported bundle.
  appUrl: [
    async ({}, use) => {
      const appServer = await startAppServer();
      await use(process.env.E2E_APP_URL ?? appServer.url);
      appServer.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ appUrl }, use) => use(appUrl),

  storageState: ({ appUrl, backend }, use) =>
    use({
      cookies: [],
      origins: [{ origin: appUrl, localStorage: [{ name: "innlatch.apiUrl", value: backend.url }] }],
    }),

  context: async ({ context }, use) => {
    const uncaughtErrors: Error[] = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },

  hotel: async ({ backend }, use) => {
    const hotel = await createTestHotel(backend);
    await use(hotel);
    await backend.gateways.stopGateway(hotel.property.id);
  },
});
