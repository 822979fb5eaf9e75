import type { DashboardSummary } from "@innlatch/contracts";
import { sql, type RawBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/database";
import type { DB } from "../../database/generated-schema";
import { IS_ACTIVE_KEYCODE } from "../keycodes/keycode-repository";
import { selectStays, type StayRow } from "../stays/stay-repository";

export interface DashboardPeriod {
  now: Date;
  dayStart: Date;
  dayEnd: Date;
  /** A booked stay that should have started before this time is a no-show. */
  noShowBefore: Date;
}

export type StayGroup = "arrivalsWithoutKeycode" | "overdueDepartures" | "noShows";

export type DashboardCounts = Record<StayGroup, number> &
  Pick<
    DashboardSummary,
    | "roomCount"
    | "hasStay"
    | "arrivalCount"
    | "inHouseCount"
    | "departureCount"
    | "activeKeycodeCount"
    | "issuedTodayKeycodeCount"
    | "pendingEarlyRequestCount"
    | "alertCount"
  >;

function createArrivalCondition({ now, noShowBefore, dayEnd }: DashboardPeriod): RawBuilder<SqlBool> {
  return sql`status = 'booked' AND check_in_at >= ${noShowBefore} AND check_in_at < ${dayEnd} AND check_out_at > ${now}`;
}

function createGroupCondition(group: StayGroup, period: DashboardPeriod): RawBuilder<SqlBool> {
  switch (group) {
    case "arrivalsWithoutKeycode":
      return sql`${createArrivalCondition(period)}
        AND NOT EXISTS (SELECT FROM keycodes WHERE keycodes.stay_id = stays.id AND ${IS_ACTIVE_KEYCODE})`;
    case "overdueDepartures":
      return sql`status = 'in_house' AND check_out_at < ${period.now}`;
    case "noShows":
      return sql`status = 'booked' AND check_in_at <= ${period.now}
        AND (check_in_at < ${period.noShowBefore} OR check_out_at <= ${period.now})`;
  }
}

/** Each count reads an index range of current rows only, so past stays and keycodes add no cost. */
export function getDashboardCounts(
  database: Database,
  propertyId: string,
  period: DashboardPeriod,
): Promise<DashboardCounts> {
  const countRows = (table: keyof DB, condition: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(SELECT count(*)::int FROM ${sql.table(table)} WHERE property_id = ${propertyId} AND ${condition})`;
  const countGroup = (group: StayGroup): RawBuilder<number> => countRows("stays", createGroupCondition(group, period));

  return database
    .selectNoFrom([
      countRows("spaces", sql`kind = 'room' AND deleted_at IS NULL`).as("roomCount"),
      sql<boolean>`(SELECT max(check_out_at) FROM stays WHERE property_id = ${propertyId}) IS NOT NULL`.as("hasStay"),
      countRows("stays", createArrivalCondition(period)).as("arrivalCount"),
      countRows("stays", sql`status = 'in_house'`).as("inHouseCount"),
      countRows("stays", sql`status = 'in_house' AND check_out_at < ${period.dayEnd}`).as("departureCount"),
      countGroup("arrivalsWithoutKeycode").as("arrivalsWithoutKeycode"),
      countGroup("overdueDepartures").as("overdueDepartures"),
      countGroup("noShows").as("noShows"),
      countRows("keycodes", IS_ACTIVE_KEYCODE).as("activeKeycodeCount"),
      countRows("keycodes", sql`issued_at >= ${period.dayStart}`).as("issuedTodayKeycodeCount"),
      countRows("earlyRequests", sql`status = 'pending'`).as("pendingEarlyRequestCount"),
      countRows("alerts", sql`true`).as("alertCount"),
    ])
    .executeTakeFirstOrThrow();
}

/** The stays that are due first. */
export function listGroupStayRows(
  database: Database,
  propertyId: string,
  { group, period, rowCount }: { group: StayGroup; period: DashboardPeriod; rowCount: number },
): Promise<StayRow[]> {
  return selectStays(database, propertyId)
    .where(createGroupCondition(group, period))
    .orderBy(group === "overdueDepartures" ? "checkOutAt" : "checkInAt")
    .orderBy("spaces.name")
    .limit(rowCount)
    .execute();
}

export function findNextEarlyRequestRow(
  database: Database,
  propertyId: string,
): Promise<{ roomName: string; requestedTime: Date } | undefined> {
  return database
    .selectFrom("earlyRequests")
    .innerJoin("stays", "stays.id", "earlyRequests.stayId")
    .innerJoin("spaces", "spaces.id", "stays.roomId")
    .select(["spaces.name as roomName", "requestedTime"])
    .where("earlyRequests.propertyId", "=", propertyId)
    .where("earlyRequests.status", "=", sql.lit("pending"))
    .orderBy("requestedTime")
    .limit(1)
    .executeTakeFirst();
}
