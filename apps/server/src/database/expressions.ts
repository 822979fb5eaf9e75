import { sql, type RawBuilder, type SqlBool } from "kysely";

/** `column = ANY(values)`. Unlike IN, it accepts an empty array and uses one parameter. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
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
