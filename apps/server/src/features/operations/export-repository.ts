import { sql } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import {
  limitToNewest,
  selectMatchingOperations,
  selectOperationRange,
  selectOperationsById,
  type OperationCriteria,
  type OperationCursor,
  type OperationQuery,
  type OperationRange,
} from "./operation-selection";

export interface ExportSelection {
  propertyId: string;
  criteria: OperationCriteria;
  /** Included whether or not they match `criteria`. */
  additionalIds: readonly string[];
}

function selectExportRange(
  database: Database,
  { propertyId, criteria, additionalIds }: ExportSelection,
  range: OperationRange,
): OperationQuery {
  const matches = selectOperationRange(database, propertyId, criteria, range);
  if (additionalIds.length === 0) {
    return matches;
  }
  const additions = selectOperationsById(database, propertyId, additionalIds, range.cursor);
  const union = additions.union(({ parens }) => parens(matches));
  return limitToNewest(union, range.rowCount);
}

/** The ids in `range`, newest first, and the cursor of the next range. */
export async function listExportIds(
  database: Database,
  selection: ExportSelection,
  range: OperationRange,
): Promise<{ ids: string[]; nextCursor: OperationCursor | null }> {
  const { ids, oldestAt } = await database
    .selectFrom(selectExportRange(database, selection, range).as("operations"))
    .select(sql<string[]>`coalesce(json_agg(id::text ORDER BY at DESC, id DESC), '[]')`.as("ids"))
    .select(sql<Date>`min(at)`.as("oldestAt"))
    .executeTakeFirstOrThrow();
  const lastId = ids[range.rowCount - 1];
  return { ids, nextCursor: lastId === undefined ? null : { at: oldestAt, id: lastId } };
}

async function countRows(query: OperationQuery): Promise<number> {
  const { count } = await query
    .clearSelect()
    .select(sql<number>`count(*)::integer`.as("count"))
    .executeTakeFirstOrThrow();
  return count;
}

export async function countExportRows(database: Database, selection: ExportSelection): Promise<number> {
  const { propertyId, criteria, additionalIds } = selection;
  const matches = selectMatchingOperations(database, propertyId, criteria);
  const duplicateCount = await countRows(matches.where(isAnyOf("id", additionalIds)));
  return (await countRows(matches)) + additionalIds.length - duplicateCount;
}
