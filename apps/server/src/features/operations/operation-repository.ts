import type { Operation, OperationFilter, OperationKind } from "@innlatch/contracts";
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Operations } from "../../database/generated-schema";

export type OperationRow = Omit<Operation, "at" | "finishedAt"> & { at: Date; finishedAt: Date | null };

/** `from` and `to` are inclusive. */
export type OperationCriteria = Omit<OperationFilter, "from" | "to"> & { from?: Date; to?: Date };

type OperationQuery = SelectQueryBuilder<DB, "operations", Selectable<Operations>>;

const OPERATION_KIND = sql<OperationKind>`get_operation_kind(operations.action)`;

function selectOperations(database: Database, propertyId: string, criteria: OperationCriteria = {}): OperationQuery {
  const { from, to, kind, ...columnValues } = criteria;
  let query = database
    .selectFrom("operations")
    .selectAll()
    .where((expressionBuilder) => expressionBuilder.and({ ...columnValues, propertyId }));
  if (from !== undefined) {
    query = query.where("at", ">=", from);
  }
  if (to !== undefined) {
    query = query.where("at", "<=", to);
  }
  if (kind !== undefined) {
    query = query.where(OPERATION_KIND, "=", kind);
  }
  return query;
}

/** Joins after `query` has applied its limit, so the cost depends on the page size alone. */
function joinNames(database: Database, query: OperationQuery): Promise<OperationRow[]> {
  return database
    .selectFrom(query.as("operations"))
    .leftJoin("members as actors", "actors.id", "operations.actorId")
    .leftJoin("members", (join) => join.on("members.id", "=", sql<string>`(operations.params ->> 'memberId')::uuid`))
    .leftJoin("devices", "devices.id", "operations.deviceId")
    .leftJoin("spaces", "spaces.id", "operations.spaceId")
    .leftJoin("stays", "stays.id", "operations.stayId")
    .leftJoin("keycodes", "keycodes.id", "operations.keycodeId")
    .selectAll("operations")
    .select([
      sql<string | null>`CASE operations.actor_type WHEN 'guest' THEN stays.guest_name ELSE actors.name END`.as(
        "actorName",
      ),
      "members.name as memberName",
      "devices.name as deviceName",
      "devices.type as deviceType",
      "spaces.name as spaceName",
      "spaces.kind as spaceKind",
      "stays.guestName",
      "keycodes.last2 as keycodeLast2",
    ])
    .orderBy("operations.at", "desc")
    .orderBy("operations.id", "desc")
    .execute();
}

export function listOperationRows(
  database: Database,
  propertyId: string,
  criteria: OperationCriteria,
  { cursor, rowCount }: { cursor: { at: string; id: string } | null; rowCount: number },
): Promise<OperationRow[]> {
  let query = selectOperations(database, propertyId, criteria);
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(at, id) < (${cursor.at}, ${cursor.id})`);
  }
  return joinNames(database, query.orderBy("at", "desc").orderBy("id", "desc").limit(rowCount));
}

export function listOperationRowsById(
  database: Database,
  propertyId: string,
  operationIds: readonly string[],
): Promise<OperationRow[]> {
  return joinNames(database, selectOperations(database, propertyId).where(isAnyOf("id", operationIds)));
}
