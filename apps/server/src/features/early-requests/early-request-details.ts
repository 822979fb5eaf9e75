import type { EarlyRequest } from "@innlatch/contracts";
import type { MessageChannel } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { formatInstant, formatOptionalInstant } from "../../time/hotel-time";
import { listRoomLockRows } from "../devices/device-repository";
import { isTemplateDeliverable } from "../messages/message-service";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import { listStayRowsById, type StayRow } from "../stays/stay-repository";
import { listEventTemplateRows, type TemplateRow } from "../templates/template-repository";
import type { EarlyRequestRow } from "./early-request-repository";
import { listDecisionMessageRows, listRoomKeycodeRows } from "./request-detail-repository";
import { toRoomAvailability } from "./room-availability";
import { attachRoomReadiness } from "./room-readiness";

function listDeliverableChannels(templates: readonly TemplateRow[], stay: StayRow): MessageChannel[] {
  return templates.filter((template) => isTemplateDeliverable(template, stay)).map(({ channel }) => channel);
}

/** Adds the current state of each request's stay, room, keycode and messages, with a fixed number of queries. */
export async function loadEarlyRequestDetails(
  database: Database,
  property: PropertyRow,
  rows: readonly EarlyRequestRow[],
): Promise<EarlyRequest[]> {
  if (rows.length === 0) {
    return [];
  }
  const { timeZone } = property;
  const stayIds = rows.map((row) => row.stayId);
  const stays = await listStayRowsById(database, property.id, stayIds);
  const roomIds = stays.map((stay) => stay.roomId);
  const arrivals = rows.flatMap((row) =>
    stays
      .filter((stay) => stay.id === row.stayId)
      .map((stay) => ({ ...row, stay, roomId: stay.roomId, checkInAt: stay.checkInAt })),
  );
  const [requests, locks, keycodes, messages, approvalTemplates, declineTemplates] = await Promise.all([
    attachRoomReadiness(database, property, arrivals),
    listRoomLockRows(database, property.id, roomIds),
    listRoomKeycodeRows(database, stayIds),
    listDecisionMessageRows(database, stayIds),
    listEventTemplateRows(database, property.id, "early_approved"),
    listEventTemplateRows(database, property.id, "early_declined"),
  ]);

  return requests.map(({ stay, ...row }) => {
    const keycode = keycodes.find(({ stayId }) => stayId === stay.id);
    return {
      ...row,
      ...toRoomAvailability(row, timeZone),
      stay: toStayReference(stay, timeZone),
      requestedAt: formatInstant(row.requestedAt, timeZone),
      requestedTime: formatInstant(row.requestedTime, timeZone),
      approvedTime: formatOptionalInstant(row.approvedTime, timeZone),
      decidedAt: formatOptionalInstant(row.decidedAt, timeZone),
      roomLocks: locks.filter((lock) => lock.spaceId === stay.roomId),
      roomKeycode: keycode === undefined ? null : { ...keycode, validFrom: formatInstant(keycode.validFrom, timeZone) },
      approvalChannels: listDeliverableChannels(approvalTemplates, stay),
      declineChannels: listDeliverableChannels(declineTemplates, stay),
      decisionMessages: messages.filter((message) => message.earlyRequestId === row.id),
    };
  });
}
