import { mapKeys, memoize, snakeCase } from "es-toolkit";
import { sql, type RawBuilder, type Selectable, type SqlBool } from "kysely";
import type { DB } from "./generated-schema";

/** PostgreSQL assumes ten elements in an array parameter, and so would plan the statement anew for each shorter one. */
const MAX_SEPARATE_PARAMETER_COUNT = 4;

/** Whether `column` equals one of `values`, which may be empty or very long. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  if (values.length > 0 && values.length <= MAX_SEPARATE_PARAMETER_COUNT) {
    return sql<SqlBool>`${sql.ref(column)} IN (${sql.join(values)})`;
  }
  return sql<SqlBool>`${sql.ref(column)} = ANY(${values})`;
}

/** A LIKE pattern that matches normalized text containing `term`, with wildcards in `term` escaped. */
function createSearchPattern(term: string): RawBuilder<string> {
  return sql<string>`('%' || regexp_replace(normalize_search_text(${term}), '([%_\\\\])', '\\\\\\1', 'g') || '%')`;
}

/** Whether `column`, which holds normalize_search_text of a name, contains `term`, ignoring case and accents. */
export function containsSearchTerm(column: string, term: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} LIKE ${createSearchPattern(term)}`;
}

const getColumnName = memoize(snakeCase);

/** Complete rows of `table` as the source of an insert. One parameter is much cheaper than one for each value. */
export function selectJsonRows<Table extends keyof DB>(
  table: Table,
  rows: readonly Selectable<DB[Table]>[],
): RawBuilder<unknown> {
  const records = rows.map((row) => mapKeys(row, (_value, key) => getColumnName(key)));
  return sql`SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`;
}
