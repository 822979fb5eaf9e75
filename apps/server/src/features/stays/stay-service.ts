import type { CreateStayBody, Stay, StayDetail, StayListQuery, StayPage } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { parseSearchTerms } from "../../http/search-terms";
import type { ServerContext } from "../../server-context";
import { formatOptionalInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import { generateGuestLinkColumns, getGuestUrl } from "../guest-link/guest-link";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { formatPhoneNumber, getPhoneSearchDigits, normalizePhoneNumber } from "./phone-numbers";
import { assertNoOverlap, toStayReference } from "./room-occupancy";
import { countOpenStays, getStaySummaryRow, listStaySummaryRows, type StaySummaryRow } from "./stay-list-repository";
import { insertStay } from "./stay-repository";
import { parseCheckInAt, parseCheckOutAt, validateRoomId, validateStayDates } from "./stay-validation";

function toStay(row: StaySummaryRow, timeZone: string): Stay {
  return {
    ...toStayReference(row, timeZone),
    propertyId: row.propertyId,
    roomFloor: row.roomFloor,
    guestPhone: row.guestPhone,
    guestEmail: row.guestEmail,
    keycodeStatus: row.keycodeStatus,
    roomChangedAt: formatOptionalInstant(row.roomChangedAt, timeZone),
    endedAt: formatOptionalInstant(row.endedAt, timeZone),
    pendingEarlyRequestTime: formatOptionalInstant(row.pendingEarlyRequestTime, timeZone),
    deletionRequestedAt: formatOptionalInstant(row.deletionRequestedAt, timeZone),
    erasedAt: formatOptionalInstant(row.erasedAt, timeZone),
  };
}

export async function getStayDetail(
  { database, settings }: ServerContext,
  property: PropertyRow,
  stayId: string,
): Promise<StayDetail> {
  const row = await getStaySummaryRow(database, property.id, stayId);
  return {
    ...toStay(row, property.timeZone),
    guestUrl: getGuestUrl(row, settings),
    formattedGuestPhone: formatPhoneNumber(row.guestPhone),
  };
}

export async function listStays(
  database: Database,
  property: PropertyRow,
  { status, search, cursor, limit }: StayListQuery,
): Promise<StayPage> {
  const [rows, counts] = await Promise.all([
    listStaySummaryRows(database, property.id, {
      status,
      search: { terms: parseSearchTerms(search), phoneDigits: getPhoneSearchDigits(search) },
      cursor: parseCursor(cursor, instantCursorSchema),
      rowCount: limit + 1,
    }),
    countOpenStays(database, property.id),
  ]);
  const page = createPage(rows, limit, {
    toItem: (row) => toStay(row, property.timeZone),
    toCursor: (row) => ({ instant: row.sortInstant, id: row.id }),
  });
  return { ...page, counts };
}

export async function createStay(context: ServerContext, member: Member, body: CreateStayBody): Promise<StayDetail> {
  const { property } = member;
  const guestPhone = normalizePhoneNumber(body.guestPhone, property.countryCode, "guestPhone");
  const checkInAt = parseCheckInAt(body.checkInAt, property.timeZone);
  const checkOutAt = parseCheckOutAt(body.checkOutAt, property.timeZone);
  validateStayDates(checkInAt, checkOutAt);

  const stayId = await runPropertyTransaction(context.database, property.id, async (transaction) => {
    await validateRoomId(transaction, property.id, body.roomId);
    await assertNoOverlap(transaction, property, { roomId: body.roomId, startsAt: checkInAt, endsAt: checkOutAt });
    const { id } = await insertStay(transaction, {
      ...body,
      ...generateGuestLinkColumns(context.settings),
      propertyId: property.id,
      guestPhone,
      checkInAt,
      checkOutAt,
    });
    await recordOperation(transaction, member, {
      action: "stay_create",
      stayId: id,
      spaceId: body.roomId,
      params: { startsAt: checkInAt.toISOString(), endsAt: checkOutAt.toISOString() },
    });
    await publishEntityChange(transaction, property.id, ["stays"]);
    return id;
  });
  return getStayDetail(context, property, stayId);
}
