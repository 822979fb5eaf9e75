import type { StayWarnings } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "./room-occupancy";
import { findInHouseStayRow, getStayRow } from "./stay-repository";
import {
  findWaitingStayRow,
  listMisdirectedKeycodeIds,
  listOfflineLocks,
  listResidualKeycodes,
} from "./stay-warning-repository";

export async function getStayWarnings(
  database: Database,
  property: PropertyRow,
  stayId: string,
): Promise<StayWarnings> {
  const stay = await getStayRow(database, property.id, stayId);
  const [occupant, waitingStay, residualKeycodes, misdirectedKeycodeIds, offlineLocks] = await Promise.all([
    stay.status === "booked" ? findInHouseStayRow(database, property.id, stay.roomId) : undefined,
    stay.status === "in_house" ? findWaitingStayRow(database, stay) : undefined,
    listResidualKeycodes(database, stay.roomId),
    listMisdirectedKeycodeIds(database, stay.id),
    listOfflineLocks(database, stay),
  ]);
  return {
    occupant: occupant === undefined ? null : toStayReference(occupant, property.timeZone),
    waitingStay: waitingStay === undefined ? null : toStayReference(waitingStay, property.timeZone),
    residualKeycodes,
    misdirectedKeycodeIds,
    offlineLocks,
  };
}
