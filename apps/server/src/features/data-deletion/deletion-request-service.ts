import type { DeletionRequest, Page, PageQuery } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { formatInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import {
  listDeletionRequestRows,
  listFlaggedOrInvitedMembers,
  listFlaggedStayRows,
} from "./deletion-request-repository";
import { eraseGuestData } from "./guest-deletion";
import { eraseMemberData } from "./member-deletion";

export async function listDeletionRequests(
  database: Database,
  property: PropertyRow,
  { cursor, limit }: PageQuery,
): Promise<Page<DeletionRequest>> {
  const rows = await listDeletionRequestRows(database, property.id, {
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  const subjectIds = rows.map((row) => row.id);
  const stays = await listFlaggedStayRows(database, property.id, subjectIds);
  const staysById = new Map(stays.map((stay) => [stay.id, toStayReference(stay, property.timeZone)]));
  return createPage(rows, limit, {
    toItem: (row) => ({
      ...row,
      requestedAt: formatInstant(row.requestedAt, property.timeZone),
      stay: staysById.get(row.id) ?? null,
    }),
    toCursor: (row) => ({ instant: row.requestedAt, id: row.id }),
  });
}

/** Completes the pending requests and erases the open invitations of a deleted property, which has no admin left. */
export async function completePendingErasures(transaction: Transaction, admin: Member): Promise<void> {
  for (const stay of await listFlaggedStayRows(transaction, admin.propertyId)) {
    await eraseGuestData(transaction, admin, stay);
  }
  for (const member of await listFlaggedOrInvitedMembers(transaction, admin.propertyId)) {
    await eraseMemberData(transaction, member);
  }
}
