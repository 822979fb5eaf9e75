import type { EarlyRequestStatus } from "@innlatch/contracts";
import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { DB, EarlyRequests } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import type { InstantCursor } from "../../http/pagination";

export type EarlyRequestRow = Selectable<EarlyRequests> & {
  recordedByName: string | null;
  decidedByName: string | null;
  previousRoomName: string | null;
};

function selectEarlyRequests(database: Database): SelectQueryBuilder<DB, "earlyRequests", EarlyRequestRow> {
  return database
    .selectFrom("earlyRequests")
    .selectAll()
    .select([
      sql<string | null>`(SELECT name FROM members WHERE members.id = recorded_by)`.as("recordedByName"),
      sql<string | null>`(SELECT name FROM members WHERE members.id = decided_by)`.as("decidedByName"),
      sql<string | null>`(SELECT name FROM spaces WHERE spaces.id = previous_room_id)`.as("previousRoomName"),
    ]);
}

export function getEarlyRequestRow(
  database: Database,
  propertyId: string,
  requestId: string,
): Promise<EarlyRequestRow> {
  return selectEarlyRequests(database)
    .where("propertyId", "=", propertyId)
    .where("id", "=", requestId)
    .executeTakeFirstOrThrow(() => new NotFoundError("EarlyRequest", requestId));
}

/** A pending request is always the latest of its stay. */
export function findLatestEarlyRequestRow(database: Database, stayId: string): Promise<EarlyRequestRow | undefined> {
  return selectEarlyRequests(database)
    .where("stayId", "=", stayId)
    .orderBy("requestedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

export function findPendingEarlyRequestRow(database: Database, stayId: string): Promise<EarlyRequestRow | undefined> {
  return selectEarlyRequests(database)
    .where("stayId", "=", stayId)
    .where("status", "=", sql.lit("pending"))
    .executeTakeFirst();
}

const LIST_ORDERS = {
  all: { sortColumn: "requestedAt", direction: "desc" },
  pending: { sortColumn: "requestedTime", direction: "asc" },
  approved: { sortColumn: "decidedAt", direction: "desc" },
  declined: { sortColumn: "decidedAt", direction: "desc" },
} as const;

interface EarlyRequestListOptions {
  status?: EarlyRequestStatus;
  stayId?: string;
  cursor: InstantCursor | null;
  rowCount: number;
}

export function listEarlyRequestRows(
  database: Database,
  propertyId: string,
  { status, stayId, cursor, rowCount }: EarlyRequestListOptions,
): Promise<(EarlyRequestRow & { sortInstant: Date })[]> {
  const { sortColumn, direction } = LIST_ORDERS[status ?? "all"];
  const sortInstant = sql.ref<Date>(sortColumn);
  let query = selectEarlyRequests(database).select(sortInstant.as("sortInstant")).where("propertyId", "=", propertyId);
  if (status !== undefined) {
    query = query.where("status", "=", sql.lit(status));
  }
  if (stayId !== undefined) {
    query = query.where("stayId", "=", stayId);
  }
  if (cursor !== null) {
    const operator = direction === "asc" ? ">" : "<";
    query = query.where(sql`(${sortInstant}, id)`, operator, sql`(${cursor.instant}, ${cursor.id})`);
  }
  return query.orderBy(sortColumn, direction).orderBy("id", direction).limit(rowCount).execute();
}

export async function countPendingEarlyRequests(database: Database, propertyId: string): Promise<number> {
  const { requestCount } = await database
    .selectFrom("earlyRequests")
    .select(sql<number>`count(*)::int`.as("requestCount"))
    .where("propertyId", "=", propertyId)
    .where("status", "=", sql.lit("pending"))
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** Inserts a pending request, or overwrites the one that the stay already has. */
export function upsertPendingEarlyRequest(
  transaction: Transaction,
  request: Insertable<EarlyRequests>,
): Promise<{ id: string }> {
  return transaction
    .insertInto("earlyRequests")
    .values(request)
    .onConflict((conflict) => conflict.column("stayId").where("status", "=", sql.lit("pending")).doUpdateSet(request))
    .returning("id")
    .executeTakeFirstOrThrow();
}

export async function saveEarlyRequestDecision(
  transaction: Transaction,
  requestId: string,
  decision: Updateable<EarlyRequests> & { status: "approved" | "declined" },
): Promise<void> {
  await transaction
    .updateTable("earlyRequests")
    .set({ ...decision, decidedAt: new Date() })
    .where("id", "=", requestId)
    .execute();
}
