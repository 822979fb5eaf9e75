import type { DevBackend } from "@innlatch/dev/backend/dev-backend";
import { DEMO_LOGINS } from "@innlatch/dev/demo/demo-logins";
import { seedDemoHotel } from "@innlatch/dev/demo/seed-demo-hotel";
import {
  createTestHotel,
  getTimeZoneAtHour,
  signInTestMember,
  signInTestUser,
  startTestBackend,
  type TestHotel,
  type TestMember,
} from "@innlatch/dev/testing";
import { test as baseTest, expect } from "@playwright/test";
import { startAppServer } from "./app-server";

export { expect };

interface TestFixtures {
  /** Defaults to a zone in which it is now between 09:00 and 10:00, so that no test depends on the time of day. */
  hotelTimeZone: string;
  hotel: TestHotel;
  /** The admin of the demo hotel. The worker's tests share that hotel, so they must not change it. */
  demoAdmin: TestMember;
}

/** Each worker has its own server and database. Each test has its own `hotel`, and fails on an uncaught page error. */
export const test = baseTest.extend<TestFixtures, { backend: DevBackend; appUrl: string }>({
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

  hotelTimeZone: [({}, use) => use(getTimeZoneAtHour(9)), { option: true }],

  hotel: async ({ backend, hotelTimeZone }, use) => {
    const hotel = await createTestHotel(backend, { timeZone: hotelTimeZone });
    await use(hotel);
    await backend.gateways.stopGateway(hotel.property.id);
  },

  demoAdmin: async ({ backend }, use) => {
    await seedDemoHotel(backend);
    const { members } = await signInTestUser(backend, DEMO_LOGINS.admin.email);
    await use(await signInTestMember(backend, DEMO_LOGINS.admin.email, members[0]?.propertyId ?? ""));
  },
});
