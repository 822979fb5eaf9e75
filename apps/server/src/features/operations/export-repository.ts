import { sql } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import { joinNames, type DescribedOperationQuery } from "./operation-repository";
import {
  limitToNewest,
  selectMatchingOperations,
  selectOperationRange,
  selectOperationsById,
  type OperationCriteria,
  type OperationQuery,
  type OperationRange,
} from "./operation-selection";

export interface ExportSelection {
  propertyId: string;
  criteria: OperationCriteria;
  /** Included whether or not they match `criteria`. */
  additionalIds: readonly string[];
}

export function selectExportBatch(
  database: Database,
  { propertyId, criteria, additionalIds }: ExportSelection,
  range: OperationRange,
): DescribedOperationQuery {
  const matches = selectOperationRange(database, propertyId, criteria, range);
  if (additionalIds.length === 0) {
    return joinNames(database, matches);
  }
  const additions = selectOperationsById(database, propertyId, additionalIds, range.cursor);
  const union = additions.union(({ parens }) => parens(matches));
  return joinNames(database, limitToNewest(union, range.rowCount));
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
