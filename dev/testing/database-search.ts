import type { DevBackend } from "../backend/dev-backend";

/** Searches every row of every table, including the job queue, for any of `texts`, ignoring case. */
export async function listTablesContaining({ context }: DevBackend, texts: readonly string[]): Promise<string[]> {
  const { rows: tables } = await context.pool.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name
  `);
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await context.pool.query(
      `SELECT FROM ${name} AS table_row, unnest($1::text[]) AS search_text
       WHERE strpos(lower(table_row::text), lower(search_text)) > 0 LIMIT 1`,
      [texts],
    );
    if (rowCount === 1) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}
