import { parseArgs } from "node:util";
import { emailSchema, INVITATION_LIFETIME_DAYS, updateProfileBodySchema } from "@innlatch/contracts";
import { pino } from "pino";
import { z } from "zod";
import { ConfigurationError, parseCreateAdminConfiguration } from "./configuration";
import { createDatabase, createPool } from "./database/database";
import { migrateDatabase } from "./database/migrate";
import { createAdminAccount } from "./features/auth/admin-account";
import { getPasswordPageUrl } from "./features/auth/password-service";
import { getErrorText, verifyDatabaseConnection } from "./startup-checks";

const USAGE = 'Usage: npm run create-admin -- --email ADDRESS [--name "FULL NAME"]';

const optionsSchema = updateProfileBodySchema.partial().extend({ email: emailSchema });

function getOptionErrorText(error: unknown): string {
  return error instanceof z.ZodError
    ? error.issues.map((issue) => `--${String(issue.path[0])}: ${issue.message}`).join("\n")
    : getErrorText(error);
}

function parseOptions(): z.infer<typeof optionsSchema> {
  try {
    return optionsSchema.parse(parseArgs({ options: { email: { type: "string" }, name: { type: "string" } } }).values);
  } catch (error) {
    throw new ConfigurationError(`${getOptionErrorText(error)}\n${USAGE}`);
  }
}

async function runCommand(): Promise<void> {
  const options = parseOptions();
  const { DATABASE_URL, PUBLIC_URL } = parseCreateAdminConfiguration(process.env);
  const logger = pino({ level: "warn" }, process.stderr);
  const pool = createPool(DATABASE_URL, logger);
  try {
    await verifyDatabaseConnection(pool);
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
