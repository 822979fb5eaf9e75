import type { RoomDeparture, RoomDepartureQuery } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { getLatestDate } from "../../time/date-arithmetic";
import { formatOptionalInstant } from "../../time/hotel-time";
import { getRoomReadiness } from "../early-requests/room-readiness";
import type { PropertyRow } from "../properties/property-repository";
import { parseCheckInAt } from "../stays/stay-validation";
import { getSpaceRow } from "./space-repository";

export async function getRoomDeparture(
  database: Database,
  property: PropertyRow,
  roomId: string,
  { checkInAt }: RoomDepartureQuery,
): Promise<RoomDeparture> {
  const room = await getSpaceRow(database, property.id, roomId);
  const now = new Date();
  // A guest whose checkInAt has passed arrives now at the earliest, so a departure since then counts.
  const arrivalAt = checkInAt === undefined ? now : getLatestDate(parseCheckInAt(checkInAt, property.timeZone), now);
  const { readiness, vacatedAt } = await getRoomReadiness(database, property, {
    roomId: room.id,
    checkInAt: arrivalAt,
    requestedTime: arrivalAt,
    requestedAt: now,
  });
  return { vacatedAt: readiness === "vacated" ? formatOptionalInstant(vacatedAt, property.timeZone) : null };
}
