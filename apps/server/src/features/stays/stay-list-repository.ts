import type { StayKeycodeStatus, StayListQuery, StayPage } from "@innlatch/contracts";
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import { containsSearchTerm, isAnyOf } from "../../database/expressions";
import type { DB } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";
import type { InstantCursor } from "../../http/pagination";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";
import { selectStays, type StayRow } from "./stay-repository";

export type StaySummaryRow = StayRow & { keycodeStatus: StayKeycodeStatus; pendingEarlyRequestTime: Date | null };

/** False for a message that went to a phone number or address that has since been corrected. */
export const IS_CURRENT_RECIPIENT = sql<boolean>`(message_logs.recipient IN (stays.guest_phone, stays.guest_email) IS TRUE)`;

const KEYCODE_STATUS = sql<StayKeycodeStatus>`(
  SELECT CASE
    WHEN bool_or(${IS_ACTIVE_KEYCODE} AND lock_syncs.status = 'failed') THEN 'failed'
    WHEN bool_or(${IS_ACTIVE_KEYCODE} AND lock_syncs.status = 'pending') THEN 'pending'
    WHEN bool_or(${IS_ACTIVE_KEYCODE} AND message_logs.status = 'sent' AND ${IS_CURRENT_RECIPIENT}) THEN 'sent'
    WHEN bool_or(${IS_ACTIVE_KEYCODE}) THEN 'issued'
    WHEN bool_or(keycodes.status <> 'revoked' AND lock_syncs.status = 'removing') THEN 'removing'
    ELSE 'none'
  END
  FROM keycodes
  LEFT JOIN lock_syncs ON lock_syncs.keycode_id = keycodes.id
  LEFT JOIN message_logs ON message_logs.stay_id = stays.id AND message_logs.keycode_id = keycodes.id
  WHERE keycodes.stay_id = stays.id AND keycodes.is_in_use
)`;

const PENDING_EARLY_REQUEST_TIME = sql<Date | null>`(
  SELECT requested_time FROM early_requests WHERE stay_id = stays.id AND early_requests.status = 'pending'
)`;

interface ListDefinition {
  condition: RawBuilder<SqlBool>;
  sortColumn: "checkInAt" | "checkOutAt" | "endedAt";
  direction: "asc" | "desc";
}

const LIST_DEFINITIONS: Record<NonNullable<StayListQuery["status"]> | "all", ListDefinition> = {
  all: { condition: sql`true`, sortColumn: "checkOutAt", direction: "desc" },
  booked: { condition: sql`status = 'booked'`, sortColumn: "checkInAt", direction: "asc" },
  in_house: { condition: sql`status = 'in_house'`, sortColumn: "checkOutAt", direction: "asc" },
  checked_out: { condition: sql`status = 'checked_out'`, sortColumn: "endedAt", direction: "desc" },
  cancelled: { condition: sql`status = 'cancelled'`, sortColumn: "endedAt", direction: "desc" },
  past: { condition: sql`status IN ('checked_out', 'cancelled')`, sortColumn: "endedAt", direction: "desc" },
};

function selectStaySummaries(
  database: Database,
  propertyId: string,
): SelectQueryBuilder<DB, "stays" | "spaces", StaySummaryRow> {
  return selectStays(database, propertyId).select([
    KEYCODE_STATUS.as("keycodeStatus"),
    PENDING_EARLY_REQUEST_TIME.as("pendingEarlyRequestTime"),
  ]);
}

export function getStaySummaryRow(database: Database, propertyId: string, stayId: string): Promise<StaySummaryRow> {
  return selectStaySummaries(database, propertyId)
    .where("stays.id", "=", stayId)
    .executeTakeFirstOrThrow(() => new NotFoundError("Stay", stayId));
}

interface StaySearch {
  terms: string[];
  phoneDigits: string | null;
}

/** The rooms are read first. With a subquery, the planner expects ten of them and scans every stay for a rare term. */
async function createTermCondition(database: Database, propertyId: string, term: string): Promise<RawBuilder<SqlBool>> {
  const rooms = await database
    .selectFrom("spaces")
    .select("id")
    .where("propertyId", "=", propertyId)
    .where(containsSearchTerm("searchName", term))
    .execute();
  const roomIds = rooms.map((room) => room.id);
  return sql`(${containsSearchTerm("guestSearchName", term)} OR ${isAnyOf("roomId", roomIds)})`;
}

/** Matches the phone number, or every term in either the guest's name or the room's name. */
async function createSearchCondition(
  database: Database,
  propertyId: string,
  { terms, phoneDigits }: StaySearch,
): Promise<RawBuilder<SqlBool>> {
  const termConditions = await Promise.all(terms.map((term) => createTermCondition(database, propertyId, term)));
  const phoneCondition = phoneDigits === null ? sql`false` : sql`guest_phone LIKE ${`%${phoneDigits}%`}`;
  return sql`(${phoneCondition} OR ${sql.join(termConditions, sql` AND `)})`;
}

interface StayListOptions {
  status: StayListQuery["status"];
  search: StaySearch;
  cursor: InstantCursor | null;
  rowCount: number;
}

export async function listStaySummaryRows(
  database: Database,
  propertyId: string,
  { status, search, cursor, rowCount }: StayListOptions,
): Promise<(StaySummaryRow & { sortInstant: Date })[]> {
  const { condition, sortColumn, direction } = LIST_DEFINITIONS[status ?? "all"];
  const sortInstant = sql.ref<Date>(sortColumn);
  let query = selectStaySummaries(database, propertyId).select(sortInstant.as("sortInstant")).where(condition);
  if (search.terms.length > 0) {
    query = query.where(await createSearchCondition(database, propertyId, search));
  }
  if (cursor !== null) {
    const operator = direction === "asc" ? ">" : "<";
    // The name is looked up so that it does not appear in the cursor, which is part of a URL.
    const cursorName = sql`(SELECT guest_search_name FROM stays WHERE property_id = ${propertyId} AND id = ${cursor.id})`;
    query = query.where(
      sql`(${sortInstant}, guest_search_name, stays.id)`,
      operator,
      sql`(${cursor.instant}, ${cursorName}, ${cursor.id})`,
    );
  }
  // Most of a day's stays share the standard time, so the name decides their order.
  return query
    .orderBy(sortColumn, direction)
    .orderBy("guestSearchName", direction)
    .orderBy("stays.id", direction)
    .limit(rowCount)
    .execute();
}

export function countOpenStays(database: Database, propertyId: string): Promise<StayPage["counts"]> {
  const countStays = ({ condition }: ListDefinition): RawBuilder<number> =>
    sql`(SELECT count(*)::int FROM stays WHERE property_id = ${propertyId} AND ${condition})`;
  return database
    .selectNoFrom([
      countStays(LIST_DEFINITIONS.booked).as("booked"),
      countStays(LIST_DEFINITIONS.in_house).as("inHouse"),
    ])
    .executeTakeFirstOrThrow();
}
