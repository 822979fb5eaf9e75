import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { selectStays, type StayRow } from "../stays/stay-repository";

export interface PrecedingStayRow extends StayRow {
  /** The room of the arrival. It differs from `roomId` when the stay has moved out of it. */
  arrivalRoomId: string;
  /** When the guest left that room, by a check-out, a cancellation or a move. */
  vacatedAt: Date | null;
}

// These two match the index operations_room_departures.
const DEPARTED_ROOM_ID = sql<string>`coalesce((params ->> 'previousSpaceId')::uuid, space_id)`;
const IS_ROOM_DEPARTURE = sql<SqlBool>`(action = 'stay_cancel' OR (action = 'stay_change' AND params ? 'previousSpaceId'))`;

const FOLLOWS_CHECK_IN = sql<SqlBool>`EXISTS (
  SELECT FROM operations AS earlier
  WHERE earlier.property_id = operations.property_id AND earlier.stay_id = operations.stay_id
    AND earlier.action = 'check_in' AND earlier.id < operations.id
)`;

/** For each arrival, the room's in_house stay and its last booked and last checked_out stay before `checkInAt`. */
export function listPrecedingStayRows(
  database: Database,
  propertyId: string,
  arrivals: readonly Pick<StayRow, "roomId" | "checkInAt">[],
): Promise<PrecedingStayRow[]> {
  const roomIds = arrivals.map((arrival) => arrival.roomId);
  const checkInTimes = arrivals.map((arrival) => arrival.checkInAt);
  return selectStays(database, propertyId)
    .select(["roomId as arrivalRoomId", "endedAt as vacatedAt"])
    .where(
      sql<SqlBool>`stays.id = ANY(ARRAY(
        SELECT preceding_stays.id
        FROM unnest(${roomIds}::uuid[], ${checkInTimes}::timestamptz[]) AS arrivals (arrival_room_id, arrival_at)
        CROSS JOIN LATERAL (
          (SELECT id FROM stays WHERE room_id = arrival_room_id AND status = 'in_house')
          UNION ALL (
            SELECT id FROM stays WHERE room_id = arrival_room_id AND status = 'booked' AND check_in_at < arrival_at
            ORDER BY check_in_at DESC LIMIT 1
          )
          UNION ALL (
            SELECT id FROM stays WHERE room_id = arrival_room_id AND status = 'checked_out' AND check_out_at <= arrival_at
            ORDER BY check_out_at DESC LIMIT 1
          )
        ) AS preceding_stays
      ))`,
    )
    .execute();
}

/** A row for each time since `startsAt` that an in_house stay was moved out of one of the rooms or cancelled in it. */
export function listMovedOrCancelledStayRows(
  database: Database,
  propertyId: string,
  { roomIds, startsAt }: { roomIds: readonly string[]; startsAt: Date },
): Promise<PrecedingStayRow[]> {
  return selectStays(database, propertyId)
    .innerJoin("operations", "operations.stayId", "stays.id")
    .select([DEPARTED_ROOM_ID.as("arrivalRoomId"), "operations.at as vacatedAt"])
    .where(IS_ROOM_DEPARTURE)
    .where(sql<SqlBool>`${DEPARTED_ROOM_ID} = ANY(${roomIds})`)
    .where("operations.at", ">=", startsAt)
    .where(FOLLOWS_CHECK_IN)
    .execute();
}
