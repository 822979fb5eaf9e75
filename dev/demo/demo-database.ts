import pg from "pg";
import { getDatabaseName } from "../database/local-database";
import { StartupError } from "../startup-error";
import { DEMO_LOGINS } from "./demo-logins";

/** Any demo login counts, because each of them can be erased in the app. */
export async function hasDemoAccount(client: pg.Client | pg.Pool): Promise<boolean> {
  const emails = Object.values(DEMO_LOGINS).map((login) => login.email);
  const { rowCount } = await client.query("SELECT FROM users WHERE email = ANY($1) LIMIT 1", [emails]);
  return rowCount === 1;
}

async function hasProperty(client: pg.Client): Promise<boolean> {
  const { rowCount: tableCount } = await client.query("SELECT WHERE to_regclass('properties') IS NOT NULL");
  return tableCount === 1 && (await client.query("SELECT FROM properties LIMIT 1")).rowCount === 1;
}

/** Keeps a production DATABASE_URL from being dropped, or from getting the demo logins and fake gateways. */
export async function assertDemoDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    if ((await hasProperty(client)) && !(await hasDemoAccount(client))) {
      throw new StartupError(
        `The database ${getDatabaseName(databaseUrl)} has a property and no demo account, so it may be a real ` +
          "hotel's. Nothing was changed. Unset DATABASE_URL, or set it to another database.",
      );
    }
  } finally {
    await client.end();
  }
}
