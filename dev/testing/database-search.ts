import { escapeRegExp } from "es-toolkit";
import type { DevBackend } from "../backend/dev-backend";

/** Searches every row of every table, including the job queue, for the regular expression `pattern`, ignoring case. */
export async function listTablesMatching({ context }: DevBackend, pattern: string): Promise<string[]> {
  const { rows: tables } = await context.pool.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name
  `);
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const query = `SELECT FROM ${name} AS table_row WHERE table_row::text ~* $1 LIMIT 1`;
    const { rowCount } = await context.pool.query(query, [pattern]);
    if (rowCount === 1) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

/** listTablesMatching for any of the literal `texts`. */
export function listTablesContaining(backend: DevBackend, texts: readonly string[]): Promise<string[]> {
  return listTablesMatching(backend, texts.map(escapeRegExp).join("|"));
}
