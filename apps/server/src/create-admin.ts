import { parseArgs } from "node:util";
import { emailSchema, INVITATION_LIFETIME_DAYS, updateProfileBodySchema } from "@innlatch/contracts";
import type { Pool } from "pg";
import { pino } from "pino";
import { z } from "zod";
import { ConfigurationError, parseCreateAdminConfiguration } from "./configuration";
import { createDatabase, createPool } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { createAdminAccount } from "./features/auth/admin-account";
import { getPasswordPageUrl } from "./features/auth/password-service";

const USAGE = 'Usage: npm run create-admin -- --email ADDRESS [--name "FULL NAME"]';

const optionsSchema = updateProfileBodySchema.partial().extend({ email: emailSchema });

function getErrorText(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map((issue) => `--${String(issue.path[0])}: ${issue.message}`).join("\n");
  }
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorText).join(", ");
  }
  return error instanceof Error ? error.message : String(error);
}

function parseOptions(): z.infer<typeof optionsSchema> {
  try {
    return optionsSchema.parse(parseArgs({ options: { email: { type: "string" }, name: { type: "string" } } }).values);
  } catch (error) {
    throw new ConfigurationError(`${getErrorText(error)}\n${USAGE}`);
  }
}

async function verifyConnection(pool: Pool): Promise<void> {
  try {
    await pool.query("SELECT 1");
  } catch (error) {
    throw new ConfigurationError(`Cannot connect to the database in DATABASE_URL: ${getErrorText(error)}`);
  }
}

async function runCommand(): Promise<void> {
  const options = parseOptions();
  const { DATABASE_URL, PUBLIC_URL } = parseCreateAdminConfiguration(process.env);
  const logger = pino({ level: "warn" }, process.stderr);
  const pool = createPool(DATABASE_URL, logger);
  try {
    await verifyConnection(pool);
    await migrateDatabase(pool, logger);
    const token = await createAdminAccount(createDatabase(pool), options);
    console.log(`With the server running, open this link to set the password for ${options.email}.`);
    console.log(`It works once, for ${INVITATION_LIFETIME_DAYS} days. Run this command again for a new link.\n`);
    console.log(getPasswordPageUrl(PUBLIC_URL, token));
  } finally {
    await pool.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exitCode = 1;
}
