import { sql, type NotNull, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { InstantCursor } from "../../http/pagination";
import { selectStays, type StayRow } from "../stays/stay-repository";

export interface DeletionRequestRow {
  /** A member id or a stay id. */
  id: string;
  name: string;
  requestedAt: Date;
}

const HAS_PENDING_REQUEST = sql<SqlBool>`(deletion_requested_at IS NOT NULL AND erased_at IS NULL)`;

/** The pending requests of members and guests, oldest first. */
export function listDeletionRequestRows(
  database: Database,
  propertyId: string,
  { cursor, rowCount }: { cursor: InstantCursor | null; rowCount: number },
): Promise<DeletionRequestRow[]> {
  const memberRequests = database
    .selectFrom("members")
    .select(["id", "name", "deletionRequestedAt as requestedAt"])
    .where("propertyId", "=", propertyId)
    .where(HAS_PENDING_REQUEST);
  const guestRequests = database
    .selectFrom("stays")
    .select(["id", "guestName as name", "deletionRequestedAt as requestedAt"])
    .where("propertyId", "=", propertyId)
    .where(HAS_PENDING_REQUEST);
  let query = database.selectFrom(memberRequests.unionAll(guestRequests).as("requests")).selectAll();
  if (cursor !== null) {
    query = query.where(sql<SqlBool>`(requested_at, id) > (${cursor.instant}, ${cursor.id})`);
  }
  return query.orderBy("requestedAt").orderBy("id").limit(rowCount).$narrowType<{ requestedAt: NotNull }>().execute();
}

/** The stays with a pending request, optionally limited to `stayIds`. */
export function listFlaggedStayRows(
  database: Database,
  propertyId: string,
  stayIds?: readonly string[],
): Promise<StayRow[]> {
  const query = selectStays(database, propertyId).where(HAS_PENDING_REQUEST);
  return (stayIds === undefined ? query : query.where(isAnyOf("stays.id", stayIds))).execute();
}

/** The members with a pending request or an open invitation. */
export function listFlaggedOrInvitedMembers(
  database: Database,
  propertyId: string,
): Promise<{ id: string; userId: string | null }[]> {
  return database
    .selectFrom("members")
    .select(["id", "userId"])
    .where("propertyId", "=", propertyId)
    .where(sql<SqlBool>`(${HAS_PENDING_REQUEST} OR invited_email IS NOT NULL)`)
    .orderBy("userId")
    .execute();
}
