import pg from "pg";
import { onTestFinished } from "vitest";
import type { DevBackend } from "../../backend/dev-backend";
import { dropDatabase } from "../../database/local-database";
import { createTemporaryDatabase } from "../../database/temporary-database";
import {
  createTestHotel,
  startBackendOnDatabase,
  waitUntil,
  type TestBackendOptions,
  type TestHotel,
  type TestProperty,
} from "../../testing";
import { createLogRecorder } from "./log-recorder";
import { TcpProxy } from "./tcp-servers";

interface ProxiedHotelOptions extends TestBackendOptions {
  /** PostgreSQL settings for the query of the database URL. */
  databaseSettings?: Record<string, string>;
}

/** A hotel on its own silent backend, which reaches its own database through `proxy`. Both last for one test. */
export async function startProxiedHotel({ databaseSettings = {}, ...options }: ProxiedHotelOptions = {}): Promise<{
  hotel: TestHotel;
  proxy: TcpProxy;
}> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await TcpProxy.start(host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.port}`;
  proxyUrl.search = new URLSearchParams(databaseSettings).toString();
  const backend = await startBackendOnDatabase(proxyUrl.href, {
    logger: createLogRecorder("error").logger,
    ...options,
  });
  onTestFinished(() => {
    proxy.setAvailable(true);
    return backend.stop();
  });
  return { hotel: await createTestHotel(backend), proxy };
}

/** A connection outside the backend's pool that lasts for one test. */
export async function connectClient({ databaseUrl }: DevBackend): Promise<pg.Client> {
  const client = new pg.Client(databaseUrl);
  // A test may make PostgreSQL end this session.
  client.on("error", () => void client.end());
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Affects only the database that `client` is connected to. */
export async function terminateOtherSessions(client: pg.Client): Promise<void> {
  await client.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'
  `);
}

export interface HeldLock {
  client: pg.Client;
  /** Resolves once `sessionCount` sessions of this database wait for a lock. */
  waitForBlockedSessions(sessionCount?: number): Promise<void>;
  commit(): Promise<void>;
}

/** Runs `statements` in a transaction that keeps their locks until `commit`. */
export async function holdLock(backend: DevBackend, statements: string): Promise<HeldLock> {
  const client = await connectClient(backend);
  await client.query(`BEGIN; ${statements}`);

  async function countBlockedSessions(): Promise<number> {
    await client.query("SELECT pg_stat_clear_snapshot()");
    const { rows } = await client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND wait_event <> 'advisory'",
    );
    return rows.length;
  }

  return {
    client,
    async waitForBlockedSessions(sessionCount = 1) {
      await waitUntil(countBlockedSessions, (blockedCount) => blockedCount >= sessionCount);
    },
    async commit() {
      await client.query("COMMIT");
      await client.end();
    },
  };
}

/** Blocks every write to the property. `statements` run in the same transaction. */
export function holdPropertyLock({ backend, property }: TestProperty, statements = ""): Promise<HeldLock> {
  return holdLock(backend, `SELECT FROM properties WHERE id = '${property.id}' FOR NO KEY UPDATE; ${statements}`);
}

/** Makes the database reject new rows of `table` that meet `condition`. Returns the function that ends the fault. */
export async function rejectRows(
  { context }: DevBackend,
  table: string,
  condition: string,
): Promise<() => Promise<void>> {
  async function acceptRows(): Promise<void> {
    await context.pool.query(`ALTER TABLE ${table} DROP CONSTRAINT IF EXISTS injected_fault`);
  }

  await context.pool.query(
    `ALTER TABLE ${table} ADD CONSTRAINT injected_fault CHECK ((${condition}) IS NOT TRUE) NOT VALID`,
  );
  onTestFinished(acceptRows);
  return acceptRows;
}
