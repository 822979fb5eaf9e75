import { onTestFinished, test, type TestAPI } from "vitest";
import type { DevBackend } from "../backend/dev-backend";
import { startTestBackend, type TestBackendOptions } from "./test-backend";
import { createTestHotel, type TestHotel } from "./test-hotel";

interface ApiFixtures {
  backend: DevBackend;
  hotel: TestHotel;
}

/**
 * Vitest's `it` with two fixtures: one `backend` for each test file and a new `hotel` for each test.
 * Pass `options` instead of calling `it.override`, which would also affect the worker's later test files.
 */
export function createApiTest(options: TestBackendOptions = {}): TestAPI<ApiFixtures> {
  return test.extend<ApiFixtures>({
    backend: [
      async ({}, provideFixture) => {
        const backend = await startTestBackend(options);
        await provideFixture(backend);
        await backend.stop();
      },
      { scope: "file" },
    ],
    hotel: async ({ backend }, provideFixture) => {
      const hotel = await createTestHotel(backend);
      await provideFixture(hotel);
      await backend.gateways.stopGateway(hotel.property.id);
    },
  });
}

export const it = createApiTest();

/** A backend with its own options, which stops when the current test finishes. */
export async function startScopedBackend(options: TestBackendOptions): Promise<DevBackend> {
  const backend = await startTestBackend(options);
  onTestFinished(() => backend.stop());
  return backend;
}
