import { runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import type { Pool } from "pg";
import type { Logger } from "pino";
import { createWorkerLogger } from "../jobs/worker-logger";
import { createDatabase } from "./database";
import { ACCOUNTS_MIGRATION } from "./migrations/001-accounts";
import { DEVICES_MIGRATION } from "./migrations/002-devices";
import { STAYS_MIGRATION } from "./migrations/003-stays";
import { EARLY_REQUESTS_MIGRATION } from "./migrations/004-early-requests";
import { OPERATIONS_MIGRATION } from "./migrations/005-operations";
import { KEYCODES_MIGRATION } from "./migrations/006-keycodes";
import { MESSAGES_MIGRATION } from "./migrations/007-messages";
import { OPERATION_CHAIN_MIGRATION } from "./migrations/008-operation-chain";
import { ALERTS_MIGRATION } from "./migrations/009-alerts";
import { ENERGY_MIGRATION } from "./migrations/010-energy";
import { ROOM_DEPARTURES_MIGRATION } from "./migrations/011-room-departures";
import { SEARCH_PUNCTUATION_MIGRATION } from "./migrations/012-search-punctuation";
import { FRONT_DESK_PHONE_MIGRATION } from "./migrations/013-front-desk-phone";
import { EMAIL_FOLDING_MIGRATION } from "./migrations/014-email-folding";

/** Applied in key order. A released migration is never edited. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  "001-accounts": ACCOUNTS_MIGRATION,
  "002-devices": DEVICES_MIGRATION,
  "003-stays": STAYS_MIGRATION,
  "004-early-requests": EARLY_REQUESTS_MIGRATION,
  "005-operations": OPERATIONS_MIGRATION,
  "006-keycodes": KEYCODES_MIGRATION,
  "007-messages": MESSAGES_MIGRATION,
  "008-operation-chain": OPERATION_CHAIN_MIGRATION,
  "009-alerts": ALERTS_MIGRATION,
  "010-energy": ENERGY_MIGRATION,
  "011-room-departures": ROOM_DEPARTURES_MIGRATION,
  "012-search-punctuation": SEARCH_PUNCTUATION_MIGRATION,
  "013-front-desk-phone": FRONT_DESK_PHONE_MIGRATION,
  "014-email-folding": EMAIL_FOLDING_MIGRATION,
};

/** A migration, and the wait for another process's migration, may take any time. */
const DISABLE_TIMEOUTS = "SET LOCAL lock_timeout = 0; SET LOCAL statement_timeout = 0;";

function createMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(DISABLE_TIMEOUTS + script).execute(database);
    },
  };
}

/** Applies the pending `scripts` and the job queue's migrations. Concurrent calls serialize on an advisory lock. */
export async function migrateDatabase(pool: Pool, logger: Logger, scripts = MIGRATION_SCRIPTS): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  const lockClient = await pool.connect();
  try {
    await lockClient.query(`${DISABLE_TIMEOUTS} SELECT pg_advisory_lock(hashtext('innlatch_migrations'))`);
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error !== undefined) {
      throw new Error(`Migration ${results.at(-1)?.migrationName ?? "setup"} failed`, { cause: error });
    }
    for (const { migrationName } of results) {
      logger.info({ migrationName }, "Applied migration");
    }
  } finally {
    // Destroying the connection releases the advisory lock.
    lockClient.release(true);
  }
}
