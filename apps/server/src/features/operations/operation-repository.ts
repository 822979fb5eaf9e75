import type { Operation, OperationActor, OperationError } from "@innlatch/contracts";
import { sql, type Insertable, type RawBuilder } from "kysely";
import { splitIntoInsertBatches } from "../../database/batches";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { Operations } from "../../database/generated-schema";
import {
  selectOperationRange,
  selectOperationsById,
  type OperationCriteria,
  type OperationQuery,
  type OperationRange,
} from "./operation-selection";

export type OperationRow = Omit<Operation, "at" | "finishedAt"> & { at: Date; finishedAt: Date | null };

function selectParamName(
  table: "members" | "spaces",
  param: "memberId" | "previousSpaceId",
): RawBuilder<string | null> {
  const id = sql`(operations.params ->> ${sql.lit(param)})::uuid`;
  return sql`CASE WHEN ${id} IS NOT NULL THEN (SELECT name FROM ${sql.table(table)} WHERE id = ${id}) END`;
}

/** Joins after `query` has applied its limit, so the cost depends on the page size alone. Newest first. */
function queryOperationRows(database: Database, query: OperationQuery): Promise<OperationRow[]> {
  return database
    .selectFrom(query.as("operations"))
    .leftJoin("members", "members.id", "operations.actorId")
    .leftJoin("devices", "devices.id", "operations.deviceId")
    .leftJoin("spaces", "spaces.id", "operations.spaceId")
    .leftJoin("stays", "stays.id", "operations.stayId")
    .leftJoin("keycodes", "keycodes.id", "operations.keycodeId")
    .selectAll("operations")
    .select([
      sql<string | null>`CASE actor_type WHEN 'guest' THEN stays.guest_name ELSE members.name END`.as("actorName"),
      selectParamName("members", "memberId").as("memberName"),
      selectParamName("spaces", "previousSpaceId").as("previousSpaceName"),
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
  range: OperationRange,
): Promise<OperationRow[]> {
  return queryOperationRows(database, selectOperationRange(database, propertyId, criteria, range));
}

export function listOperationRowsById(
  database: Database,
  propertyId: string,
  operationIds: readonly string[],
): Promise<OperationRow[]> {
  return queryOperationRows(database, selectOperationsById(database, propertyId, operationIds));
}

/** Active members first. Someone who never accepted their invitation has no operations. */
export function listActorRows(database: Database, propertyId: string): Promise<OperationActor[]> {
  return database
    .selectFrom("members")
    .select(["id", "name", "role", "active"])
    .where("propertyId", "=", propertyId)
    .where("joinedAt", "is not", null)
    .orderBy("active", "desc")
    .orderBy("name", (order) => order.collate("natural_order"))
    .execute();
}

/** Includes soft-deleted rows, because their history remains. */
export async function belongsToProperty(
  database: Database,
  propertyId: string,
  table: "members" | "stays" | "devices" | "spaces",
  id: string,
): Promise<boolean> {
  const row = await database
    .selectFrom(table)
    .select("id")
    .where("id", "=", id)
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns the ids in the order of `operations`. */
export async function insertOperations(
  transaction: Transaction,
  operations: readonly Insertable<Operations>[],
): Promise<string[]> {
  const operationIds: string[] = [];
  for (const batch of splitIntoInsertBatches(operations)) {
    const rows = await transaction.insertInto("operations").values(batch).returning("id").execute();
    operationIds.push(...rows.map((row) => row.id));
  }
  return operationIds;
}

/** Returns those of `operationIds` that were pending. */
export async function markOperationsFinished(
  transaction: Transaction,
  propertyId: string,
  operationIds: readonly string[],
  error: OperationError | null,
): Promise<string[]> {
  const rows = await transaction
    .updateTable("operations")
    .set({ result: error === null ? "done" : "failed", error, finishedAt: new Date() })
    .where(isAnyOf("id", operationIds))
    .where("propertyId", "=", propertyId)
    .where("result", "=", "pending")
    .returning("id")
    .execute();
  return rows.map((row) => row.id);
}
