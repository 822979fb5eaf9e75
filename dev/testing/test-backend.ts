import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { pino } from "pino";
import { startDevBackend, type DevBackend, type DevBackendOptions } from "../backend/dev-backend";
import { dropDatabase } from "../database/local-database";
import { createTemporaryDatabase } from "../database/temporary-database";

export type TestBackendOptions = Partial<
  Pick<DevBackendOptions, "logger" | "shouldPairGateways" | "rateLimits" | "senders">
>;

/** A backend with its own port and empty database. `stop` deletes its data. LOG_LEVEL shows more of its log. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<DevBackend> {
  const databaseUrl = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "innlatch-test-"));
  const host = "127.0.0.1";
  const port = await getPort({ host });
  const backend = await startDevBackend({
    databaseUrl,
    dataDirectory,
    host,
    port,
    publicUrl: `http://${host}:${port}`,
    logger: pino({ level: process.env.LOG_LEVEL ?? "error" }),
    ...options,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true });
    },
  };
}
