import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { StartupError } from "../startup-error";

/** Debian's socket directory. Its peer authentication needs no password, unlike its TCP default. */
const SOCKET_DIRECTORY = "/var/run/postgresql";
const UNDEFINED_DATABASE_CODE = "3D000";
const EXAMPLE_URL = "postgres://user:password@localhost:5432/innlatch_dev";

/** DATABASE_URL, or the local server as the operating system user. */
export function getDevDatabaseUrl(): string {
  const host = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? encodeURIComponent(SOCKET_DIRECTORY) : "localhost";
  const databaseUrl =
    process.env.DATABASE_URL?.trim() || `postgres://${encodeURIComponent(userInfo().username)}@${host}/innlatch_dev`;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new StartupError(`DATABASE_URL must be a URL such as ${EXAMPLE_URL}.`);
  }
  return databaseUrl;
}

/** The URL of another database on the same server. */
export function createDatabaseUrl(databaseName: string, serverUrl = getDevDatabaseUrl()): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function createConnectionError(cause: unknown): StartupError {
  const reason = cause instanceof Error && cause.message !== "" ? cause.message : "connection refused";
  return new StartupError(
    `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL, for example ${EXAMPLE_URL}.`,
  );
}

/** Runs `runStatements` on the `postgres` database of the server that `databaseUrl` names. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  runStatements: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createDatabaseUrl("postgres", databaseUrl));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(error);
  });
  try {
    return await runStatements(client);
  } finally {
    await client.end();
  }
}

export async function isExistingDatabase(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.end();
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE) {
      return false;
    }
    throw createConnectionError(error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!(await isExistingDatabase(databaseUrl))) {
    await withMaintenanceClient(databaseUrl, (client) =>
      client.query(`CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`),
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
