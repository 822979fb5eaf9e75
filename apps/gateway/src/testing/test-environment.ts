import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished, vi } from "vitest";

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 2;
const setRealTimeout = setTimeout;

/** Replaces the clocks and timers for the current test. Sockets and files stay real. */
export function useFakeClock(): void {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "Date", "performance"] });
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

/** Resolves with the first truthy result. Unlike `vi.waitUntil`, it does not advance fake timers. */
export async function waitUntil<Value>(getValue: () => Value | false | undefined): Promise<Value> {
  const deadlineMs = vi.getRealSystemTime() + WAIT_TIMEOUT_MS;
  while (vi.getRealSystemTime() < deadlineMs) {
    const value = getValue();
    if (value) {
      return value;
    }
    await new Promise((resolve) => setRealTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Condition was not met within ${WAIT_TIMEOUT_MS} ms: ${String(getValue)}`);
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), "innlatch-gateway-"));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function listFilePaths(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}
