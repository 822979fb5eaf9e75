import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { getLatestDate } from "../../time/date-arithmetic";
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
  const union = additions.union((expressionBuilder) => expressionBuilder.parens(matches));
  return limitToNewest(database.selectFrom(union.as("operations")).selectAll(), range.rowCount);
}

/** The operations after `after`, up to and including `last`. Null is the respective end of the export. */
export interface ExportBatch {
  after: OperationCursor | null;
  last: OperationCursor | null;
}

/** The last operation of `range`, or null when fewer than `range.rowCount` are left. */
export async function findBatchEnd(
  database: Database,
  selection: ExportSelection,
  range: OperationRange,
): Promise<OperationCursor | null> {
  const row = await selectExportRange(database, selection, range)
    .clearSelect()
    .select(["at", "id"])
    .offset(range.rowCount - 1)
    .limit(1)
    .executeTakeFirst();
  return row ?? null;
}

/** Bounded by cursors and not by a count, so a late event inside the batch cannot push another operation out of it. */
export function selectExportBatch(
  database: Database,
  selection: ExportSelection,
  { after, last }: ExportBatch,
): OperationQuery {
  const { criteria } = selection;
  // `from` also bounds the index scans inside a compound range.
  const from = last === null ? criteria.from : getLatestDate(last.at, criteria.from ?? last.at);
  const query = selectExportRange(
    database,
    { ...selection, criteria: { ...criteria, from } },
    { cursor: after, rowCount: Number.MAX_SAFE_INTEGER },
  );
  return last === null ? query : query.where(sql<SqlBool>`(at, id) >= (${last.at}, ${last.id})`);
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
