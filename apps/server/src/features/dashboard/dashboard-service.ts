import type { DashboardSummary, StayPreview } from "@innlatch/contracts";
import { NIGHT_END_HOUR } from "@innlatch/domain";
import type { DateTime } from "luxon";
import type { Database } from "../../database/database";
import { formatInstant, toHotelTime } from "../../time/hotel-time";
import { listAlerts } from "../alerts/alert-service";
import { countDevicesByFilter } from "../devices/device-repository";
import { getEnergySummary } from "../energy/energy-summary";
import type { PropertyRow } from "../properties/property-repository";
import { toStayReference } from "../stays/room-occupancy";
import {
  findNextEarlyRequestRow,
  getDashboardCounts,
  listGroupStayRows,
  type DashboardPeriod,
  type StayGroup,
} from "./dashboard-repository";

const MAX_ALERT_COUNT = 4;
const MAX_STAY_COUNTS: Record<StayGroup, number> = { arrivalsWithoutKeycode: 25, overdueDepartures: 2, noShows: 2 };

function createPeriod(now: DateTime): DashboardPeriod {
  return {
    now: now.toJSDate(),
    dayStart: now.startOf("day").toJSDate(),
    dayEnd: now.plus({ days: 1 }).startOf("day").toJSDate(),
    noShowBefore: now
      .minus({ days: now.hour < NIGHT_END_HOUR ? 1 : 0 })
      .startOf("day")
      .toJSDate(),
  };
}

export async function getDashboardSummary(database: Database, property: PropertyRow): Promise<DashboardSummary> {
  const { id: propertyId, timeZone } = property;
  const now = toHotelTime(new Date(), timeZone);
  const period = createPeriod(now);
  const [counts, deviceCounts, energySummary] = await Promise.all([
    getDashboardCounts(database, propertyId, period),
    countDevicesByFilter(database, propertyId),
    getEnergySummary(database, property, now),
  ]);

  async function getStayPreview(group: StayGroup): Promise<StayPreview> {
    const count = counts[group];
    const rowCount = MAX_STAY_COUNTS[group];
    const stays = count === 0 ? [] : await listGroupStayRows(database, propertyId, { group, period, rowCount });
    return { count, items: stays.map((stay) => toStayReference(stay, timeZone)) };
  }

  const [arrivalsWithoutKeycode, overdueDepartures, noShows, earlyRequest, alertPage] = await Promise.all([
    getStayPreview("arrivalsWithoutKeycode"),
    getStayPreview("overdueDepartures"),
    getStayPreview("noShows"),
    counts.pendingEarlyRequestCount === 0 ? undefined : findNextEarlyRequestRow(database, propertyId),
    counts.alertCount === 0 ? undefined : listAlerts(database, property, { limit: MAX_ALERT_COUNT }),
  ]);

  return {
    ...counts,
    ...energySummary,
    date: now.toISODate(),
    arrivalsWithoutKeycode,
    overdueDepartures,
    noShows,
    nextEarlyRequest: earlyRequest
      ? { ...earlyRequest, requestedTime: formatInstant(earlyRequest.requestedTime, timeZone) }
      : null,
    deviceCount: deviceCounts.all,
    offlineDeviceCount: deviceCounts.offline,
    lowBatteryLockCount: deviceCounts.low_battery,
    weakSignalDeviceCount: deviceCounts.weak_signal,
    alerts: alertPage?.items ?? [],
  };
}
