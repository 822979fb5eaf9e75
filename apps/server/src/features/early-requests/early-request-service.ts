import type {
  CreateEarlyRequestBody,
  EarlyRequest,
  EarlyRequestCounts,
  EarlyRequestListQuery,
  EarlyRequestPage,
} from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { NotFoundError } from "../../http/errors";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import type { Member } from "../auth/actor";
import type { PropertyRow } from "../properties/property-repository";
import { getStayRow } from "../stays/stay-repository";
import { loadEarlyRequestDetails } from "./early-request-details";
import { countPendingEarlyRequests, getEarlyRequestRow, listEarlyRequestRows } from "./early-request-repository";
import { submitEarlyRequest } from "./early-request-submission";
import { parseRequestedTime } from "./request-times";

export async function getEarlyRequest(
  database: Database,
  property: PropertyRow,
  requestId: string,
): Promise<EarlyRequest> {
  const row = await getEarlyRequestRow(database, property.id, requestId);
  const [request] = await loadEarlyRequestDetails(database, property, [row]);
  if (request === undefined) {
    throw new NotFoundError("Stay", row.stayId);
  }
  return request;
}

/** Pending requests are ordered by requested time; the others are newest first. */
export async function listEarlyRequests(
  database: Database,
  property: PropertyRow,
  { status, stayId, cursor, limit }: EarlyRequestListQuery,
): Promise<EarlyRequestPage> {
  const stay = stayId === undefined ? undefined : await getStayRow(database, property.id, stayId);
  const rows = await listEarlyRequestRows(database, property.id, {
    status,
    stayId: stay?.id,
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  const { items, nextCursor } = createPage(rows, limit, {
    toItem: (row) => row,
    toCursor: (row) => ({ instant: row.sortInstant, id: row.id }),
  });
  return { items: await loadEarlyRequestDetails(database, property, items), nextCursor };
}

export async function getEarlyRequestCounts(database: Database, propertyId: string): Promise<EarlyRequestCounts> {
  return { pending: await countPendingEarlyRequests(database, propertyId) };
}

export async function recordEarlyRequest(
  database: Database,
  member: Member,
  body: CreateEarlyRequestBody,
): Promise<EarlyRequest> {
  const { property } = member;
  const requestedTime = parseRequestedTime(body.requestedTime, property.timeZone);
  const requestId = await runPropertyTransaction(database, property.id, async (transaction) => {
    const stay = await getStayRow(transaction, property.id, body.stayId);
    return submitEarlyRequest(transaction, member, property, stay, requestedTime);
  });
  return getEarlyRequest(database, property, requestId);
}
