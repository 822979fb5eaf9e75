import { sql, type RawBuilder, type SqlBool } from "kysely";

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
export function createSearchPattern(term: string): RawBuilder<string> {
  return sql<string>`('%' || regexp_replace(normalize_search_text(${term}), '([%_\\\\])', '\\\\\\1', 'g') || '%')`;
}

/** Whether `column` contains `term`, ignoring case and accents. */
export function containsSearchTerm(column: string, term: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`normalize_search_text(${sql.ref(column)}) LIKE ${createSearchPattern(term)}`;
}
