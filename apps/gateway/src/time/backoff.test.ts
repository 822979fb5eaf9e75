import { expect, it } from "vitest";
import { computeBackoffDelayMs } from "./backoff";

it.each([
  [1, 500],
  [3, 2_000],
  [5_000, 15_000],
])("after %i failures returns between half and all of %i ms", (failureCount, expectedMaxMs) => {
  const delayMs = computeBackoffDelayMs({ initialDelayMs: 500, maxDelayMs: 15_000 }, failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(expectedMaxMs / 2);
  expect(delayMs).toBeLessThanOrEqual(expectedMaxMs);
});
