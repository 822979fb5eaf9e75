import { sql, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { selectStays, type StayRow } from "../stays/stay-repository";

/** For each arrival, the room's in_house stay and its last booked and last checked_out stay before `checkInAt`. */
export function listPrecedingStayRows(
  database: Database,
  propertyId: string,
  arrivals: readonly Pick<StayRow, "roomId" | "checkInAt">[],
): Promise<StayRow[]> {
  const roomIds = arrivals.map((arrival) => arrival.roomId);
  const checkInTimes = arrivals.map((arrival) => arrival.checkInAt);
  return selectStays(database, propertyId)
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
