import path from "node:path";
import { getDatabaseName } from "../database/local-database";

/** The fake gateways' files belong to one database, because they hold its gateway secrets. */
export function getDevDataDirectory(databaseUrl: string): string {
  return path.join(
    import.meta.dirname,
    "../../.dev-data",
    `database-${encodeURIComponent(getDatabaseName(databaseUrl))}`,
  );
}
