import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { DB } from "./generated-schema";
import { createPreparingPool } from "./prepared-statements";

/** Two of these are held permanently, by the event bus and the job queue. */
const MAX_CONNECTION_COUNT = 14;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** In milliseconds. A query parameter of the same name in the database URL overrides each. */
const SESSION_TIMEOUTS = {
  // Below the app's request timeout, so that the app gets the 503.
  lock_timeout: 8000,
  // Releases the locks of a server process that has stalled or lost its network.
  idle_in_transaction_session_timeout: 15_000,
  statement_timeout: 120_000,
};

/** A Transaction is assignable to Database. Functions that must run inside a transaction take Transaction. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // By default pg parses a date as midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (value) => value);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...SESSION_TIMEOUTS,
    types,
  });
  // An error event without a listener would crash the process. The pool replaces the connection.
  pool.on("error", (error) => logger.debug({ message: error.message }, "Removed a failed idle database connection"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ message: error.message }, "Database connection failed"));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
