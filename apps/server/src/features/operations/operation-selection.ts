import { actorTypeSchema, operationKindSchema, operationResultSchema, type OperationFilter } from "@innlatch/contracts";
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Operations } from "../../database/generated-schema";

/** `from` and `to` are inclusive. */
export type OperationCriteria = Omit<OperationFilter, "from" | "to"> & { from?: Date; to?: Date };

export interface OperationCursor {
  at: Date;
  id: string;
}

export interface OperationRange {
  /** The range starts after this operation. */
  cursor: OperationCursor | null;
  rowCount: number;
}

export type OperationQuery = SelectQueryBuilder<DB, "operations", Selectable<Operations>>;

/** Returns only the lower of the two bounds. Given both, the index scan may start at the higher one. */
function createUpperBound(to: Date | undefined, cursor: OperationCursor | null): RawBuilder<SqlBool> {
  if (cursor !== null && (to === undefined || cursor.at <= to)) {
    return sql`(at, id) < (${cursor.at}, ${cursor.id})`;
  }
  return to === undefined ? sql`true` : sql`at <= ${to}`;
}

export function selectMatchingOperations(
  database: Database,
  propertyId: string,
  { from, to, ...columnValues }: OperationCriteria,
  cursor: OperationCursor | null = null,
): OperationQuery {
  const query = database
    .selectFrom("operations")
    .selectAll()
    .where((expressionBuilder) => expressionBuilder.and({ ...columnValues, propertyId }))
    .where(createUpperBound(to, cursor));
  return from === undefined ? query : query.where("at", ">=", from);
}

export function selectOperationsById(
  database: Database,
  propertyId: string,
  operationIds: readonly string[],
  cursor: OperationCursor | null = null,
): OperationQuery {
  return selectMatchingOperations(database, propertyId, {}, cursor).where(isAnyOf("id", operationIds));
}

export function limitToNewest(query: OperationQuery, rowCount: number): OperationQuery {
  return query.orderBy("at", "desc").orderBy("id", "desc").limit(rowCount);
}

/**
 * Two common values can have no operation in common, and one filter's index would then be read to its end. Kind, result
 * and actor type have few values, so this reads the newest entries of a compound index for each combination of them.
 */
function selectCompoundRange(
  database: Database,
  propertyId: string,
  { kind, result, actorType, ...otherCriteria }: OperationCriteria,
  { cursor, rowCount }: OperationRange,
): OperationQuery {
  const newestMatches = limitToNewest(selectMatchingOperations(database, propertyId, otherCriteria, cursor), rowCount)
    .where(sql<SqlBool>`(kind, result, actor_type) = (each_kind, each_result, each_actor_type)`)
    .clearSelect()
    .select(["id", "at"]);
  return database.selectFrom("operations").selectAll().where(sql<SqlBool>`id = ANY(ARRAY(
    SELECT id
    FROM unnest(${kind ? [kind] : operationKindSchema.options}::operation_kind[]) AS each_kind,
      unnest(${result ? [result] : operationResultSchema.options}::operation_result[]) AS each_result,
      unnest(${actorType ? [actorType] : actorTypeSchema.options}::actor_type[]) AS each_actor_type,
      LATERAL ${newestMatches} AS matches
    ORDER BY at DESC, id DESC
    LIMIT ${rowCount}
  ))`);
}

/** The newest `range.rowCount` matching operations after `range.cursor`. */
export function selectOperationRange(
  database: Database,
  propertyId: string,
  criteria: OperationCriteria,
  range: OperationRange,
): OperationQuery {
  const { from, to, ...columnValues } = criteria;
  // A stay has few operations, so its own index serves every combination.
  const isCompound = Object.values(columnValues).filter(Boolean).length > 1 && criteria.stayId === undefined;
  const query = isCompound
    ? selectCompoundRange(database, propertyId, criteria, range)
    : selectMatchingOperations(database, propertyId, criteria, range.cursor);
  return limitToNewest(query, range.rowCount);
}
