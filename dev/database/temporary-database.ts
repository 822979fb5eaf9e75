import { createHash, randomUUID } from "node:crypto";
import { createPool } from "@innlatch/server/database/database";
import { migrateDatabase, MIGRATION_SCRIPTS } from "@innlatch/server/database/migrate";
import type pg from "pg";
import { pino } from "pino";
import { createDatabaseIfMissing, createDatabaseUrl, getDevDatabaseUrl, withMaintenanceClient } from "./local-database";

const MIGRATIONS_DIGEST = createHash("sha256").update(JSON.stringify(MIGRATION_SCRIPTS)).digest("hex").slice(0, 12);
/** The name changes with the migrations, so an outdated template is never cloned. */
const TEMPLATE_NAME = `innlatch_template_${MIGRATIONS_DIGEST}`;

async function createTemplateIfMissing(client: pg.Client): Promise<void> {
  await client.query("SELECT pg_advisory_lock(hashtext($1))", [TEMPLATE_NAME]);
  const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [TEMPLATE_NAME]);
  if (rowCount === 0) {
    // The rename makes the template visible only after every migration has succeeded.
    const draftName = `${TEMPLATE_NAME}_draft`;
    await client.query(`DROP DATABASE IF EXISTS ${draftName}`);
    await client.query(`CREATE DATABASE ${draftName}`);
    const logger = pino({ level: "silent" });
    const pool = createPool(createDatabaseUrl(draftName), logger);
    await migrateDatabase(pool, logger).finally(() => pool.end());
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${TEMPLATE_NAME}`);
  }
  await client.query("SELECT pg_advisory_unlock(hashtext($1))", [TEMPLATE_NAME]);
}

function generateDatabaseName(): string {
  return `innlatch_test_${randomUUID().replaceAll("-", "")}`;
}

/** Creates a database without tables and returns its URL. The caller drops it with dropDatabase. */
export async function createUnmigratedDatabase(): Promise<string> {
  const databaseUrl = createDatabaseUrl(generateDatabaseName());
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Creates an empty, migrated database and returns its URL. The caller drops it with dropDatabase. */
export function createTemporaryDatabase(): Promise<string> {
  return withMaintenanceClient(getDevDatabaseUrl(), async (client) => {
    await createTemplateIfMissing(client);
    const databaseName = generateDatabaseName();
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${TEMPLATE_NAME}`);
    return createDatabaseUrl(databaseName);
  });
}
