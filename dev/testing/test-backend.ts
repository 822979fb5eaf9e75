import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { startDevBackend, type DevBackend, type DevBackendOptions } from "../backend/dev-backend";
import { dropDatabase } from "../database/local-database";
import { createTemporaryDatabase } from "../database/temporary-database";

export type TestBackendOptions = Partial<
  Pick<DevBackendOptions, "logger" | "shouldPairGateways" | "spareDevices" | "rateLimits" | "senders">
>;

/** A backend with its own port on an existing database. LOG_LEVEL shows more of its log. */
export async function startBackendOnDatabase(
  databaseUrl: string,
  options: TestBackendOptions = {},
): Promise<DevBackend> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "innlatch-test-"));
  const backend = await startDevBackend({
    databaseUrl,
    dataDirectory,
    host: "127.0.0.1",
    port: 0,
    publicHost: "127.0.0.1",
    // Silent by default, because many tests cause a fault on purpose.
    logger: pino({ level: process.env.LOG_LEVEL ?? "silent" }),
    ...options,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

/** A backend with its own empty database, which `stop` deletes. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<DevBackend> {
  const backend = await startBackendOnDatabase(await createTemporaryDatabase(), options);
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await dropDatabase(backend.databaseUrl);
    },
  };
}
