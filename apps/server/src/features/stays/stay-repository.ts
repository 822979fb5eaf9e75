import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { DB, Stays } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";

export type StayRow = Selectable<Stays> & { roomName: string; roomFloor: number | null };

export function selectStays(
  database: Database,
  propertyId: string,
): SelectQueryBuilder<DB, "stays" | "spaces", StayRow> {
  return database
    .selectFrom("stays")
    .innerJoin("spaces", "spaces.id", "stays.roomId")
    .selectAll("stays")
    .select(["spaces.name as roomName", "spaces.floor as roomFloor"])
    .where("stays.propertyId", "=", propertyId);
}

export function getStayRow(database: Database, propertyId: string, stayId: string): Promise<StayRow> {
  return selectStays(database, propertyId)
    .where("stays.id", "=", stayId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Stay", stayId));
}

/** Ordered by room name. */
export function listStayRowsById(
  database: Database,
  propertyId: string,
  stayIds: readonly string[],
): Promise<StayRow[]> {
  return selectStays(database, propertyId)
    .where(isAnyOf("stays.id", stayIds))
    .orderBy("spaces.name")
    .orderBy("checkInAt")
    .execute();
}

export function findInHouseStayRow(
  database: Database,
  propertyId: string,
  roomId: string,
): Promise<StayRow | undefined> {
  return selectStays(database, propertyId)
    .where("roomId", "=", roomId)
    .where("status", "=", sql.lit("in_house"))
    .executeTakeFirst();
}

/** The room's in_house stay, or else its first booked stay. */
export function findOpenStayRow(database: Database, propertyId: string, roomId: string): Promise<StayRow | undefined> {
  return selectStays(database, propertyId)
    .where("roomId", "=", roomId)
    .where(sql<SqlBool>`status IN ('booked', 'in_house')`)
    .orderBy("status", "desc")
    .orderBy("checkInAt")
    .limit(1)
    .executeTakeFirst();
}

/** For each room, the in_house stay, or else the next booked stay that has not passed its check-out time. */
export function listCurrentStayRows(
  database: Database,
  propertyId: string,
  roomIds: readonly string[],
): Promise<StayRow[]> {
  const currentStayIds = database
    .selectFrom("spaces as rooms")
    .select(
      sql<string>`(
        SELECT id FROM stays
        WHERE room_id = rooms.id AND status IN ('booked', 'in_house') AND (status = 'in_house' OR check_out_at > now())
        ORDER BY status DESC, check_in_at
        LIMIT 1
      )`.as("id"),
    )
    .where(isAnyOf("rooms.id", roomIds));
  return selectStays(database, propertyId)
    .where(sql<SqlBool>`stays.id = ANY(ARRAY${currentStayIds})`)
    .execute();
}

export interface RoomInterval {
  /** Omit to search every room. */
  roomId?: string;
  startsAt: Date;
  endsAt: Date;
  excludedStayId?: string;
}

/** The first overlapping stay of each room. Intervals are half-open, so back-to-back stays do not overlap. */
export function listOverlappingStayRows(
  database: Database,
  propertyId: string,
  { roomId, startsAt, endsAt, excludedStayId }: RoomInterval,
): Promise<StayRow[]> {
  // The remaining interval of an overdue stay starts after it ends. It is treated as empty.
  if (startsAt >= endsAt) {
    return Promise.resolve([]);
  }
  let query = selectStays(database, propertyId)
    .where("status", "!=", sql.lit("cancelled"))
    // Two comparisons instead of &&, because the GiST index is slow for a search of every room.
    .where("checkOutAt", ">", startsAt)
    .where(sql<SqlBool>`lower(room_interval) < ${endsAt}`);
  if (roomId !== undefined) {
    query = query.where("roomId", "=", roomId);
  }
  if (excludedStayId !== undefined) {
    query = query.where("stays.id", "!=", excludedStayId);
  }
  return query.distinctOn("roomId").orderBy("roomId").orderBy("checkOutAt").execute();
}

export function insertStay(transaction: Transaction, stay: Insertable<Stays>): Promise<{ id: string }> {
  return transaction.insertInto("stays").values(stay).returning("id").executeTakeFirstOrThrow();
}

export async function updateStayRow(
  transaction: Transaction,
  stayId: string,
  changes: Updateable<Stays>,
): Promise<void> {
  await transaction.updateTable("stays").set(changes).where("id", "=", stayId).execute();
}
