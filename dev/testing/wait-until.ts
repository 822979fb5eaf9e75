import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 15;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Polls `getValue` until `isExpected` accepts its result, and returns that result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  isExpected: (value: Value) => boolean,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (isExpected(value)) {
      return value;
    }
    if (performance.now() > deadline) {
      throw new Error(`waitUntil timed out after ${timeoutMs} ms; the last value was ${JSON.stringify(value)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
