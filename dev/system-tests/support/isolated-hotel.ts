import { once } from "es-toolkit";
import { onTestFinished } from "vitest";
import { createTestHotel, startTestBackend, type TestBackendOptions, type TestHotel } from "../../testing";

/** A hotel on its own backend, which stops when the test finishes unless the test has stopped it. */
export async function startIsolatedHotel(options: TestBackendOptions = {}): Promise<TestHotel> {
  const backend = await startTestBackend(options);
  const stop = once(() => backend.stop());
  onTestFinished(stop);
  return createTestHotel({ ...backend, stop });
}
