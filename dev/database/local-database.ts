import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

/** Debian's socket directory. Its peer authentication needs no password, unlike its TCP default. */
const SOCKET_DIRECTORY = "/var/run/postgresql";
const UNDEFINED_DATABASE_CODE = "3D000";

/** DATABASE_URL, or the local server as the operating system user. */
export function getDevDatabaseUrl(): string {
  const host = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? encodeURIComponent(SOCKET_DIRECTORY) : "localhost";
  return process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@${host}/innlatch_dev`;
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

export class DatabaseUnreachableError extends Error {
  constructor(cause: unknown) {
    const reason = cause instanceof Error && cause.message !== "" ? cause.message : "connection refused";
    super(
      `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL, ` +
        "for example postgres://user:password@localhost:5432/innlatch_dev.",
    );
  }
}

/** Runs `runStatements` on the `postgres` database of the server that `databaseUrl` names. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  runStatements: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createDatabaseUrl("postgres", databaseUrl));
  await client.connect().catch((error: unknown) => {
    throw new DatabaseUnreachableError(error);
  });
  try {
    return await runStatements(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) {
      throw new DatabaseUnreachableError(error);
    }
    await withMaintenanceClient(databaseUrl, (maintenanceClient) =>
      maintenanceClient.query(`CREATE DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`),
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
