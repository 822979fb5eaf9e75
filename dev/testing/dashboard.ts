import type { Alert, DashboardSummary, Page } from "@innlatch/contracts";
import type { AlertType } from "@innlatch/domain";
import { runPropertyTransaction } from "@innlatch/server/database/property-transaction";
import { publishEntityChange } from "@innlatch/server/events/property-events";
import { upsertEnergyDayRows } from "@innlatch/server/features/energy/energy-repository";
import { getEarliestDate } from "@innlatch/server/time/date-arithmetic";
import { toHotelTime } from "@innlatch/server/time/hotel-time";
import { sql } from "kysely";
import { getResponseData } from "./api-client";
import type { ClientOwner } from "./queries";
import type { TestProperty } from "./test-hotel";
import { waitUntil } from "./wait-until";

type PropertyOwner = Pick<TestProperty, "backend" | "property">;

export function fetchDashboard({ client }: ClientOwner): Promise<DashboardSummary> {
  return getResponseData(client.get<DashboardSummary>("/dashboard"));
}

export async function fetchAlerts({ client }: ClientOwner): Promise<Alert[]> {
  const page = await getResponseData(client.get<Page<Alert>>("/alerts"));
  return page.items;
}

/** Waits until the open alerts have exactly `types`, most urgent first. */
export function waitForAlerts(owner: ClientOwner, types: AlertType[]): Promise<Alert[]> {
  return waitUntil(
    () => fetchAlerts(owner),
    (alerts) => alerts.map((alert) => alert.type).join() === types.join(),
  );
}

/** Moves the start of each current outage and of each keycode's sync state `durationMs` into the past. */
export async function backdateOutages({ backend, property }: PropertyOwner, durationMs: number): Promise<void> {
  const duration = sql`${durationMs} * interval '1 millisecond'`;
  const statement = sql`
    WITH gateway_update AS (
      UPDATE gateways SET last_seen_at = last_seen_at - ${duration}
      WHERE property_id = ${property.id} AND connection_id IS NULL
    ), device_update AS (
      UPDATE device_reports SET last_seen_at = last_seen_at - ${duration}
      WHERE property_id = ${property.id} AND NOT online
    )
    UPDATE lock_syncs SET status_changed_at = status_changed_at - ${duration}
    WHERE keycode_id IN (SELECT id FROM keycodes WHERE property_id = ${property.id})
  `;
  // The property lock keeps a concurrent gateway report from restoring the times that it has already read.
  await runPropertyTransaction(backend.context.database, property.id, async (transaction) => {
    await statement.execute(transaction);
    await publishEntityChange(transaction, property.id, ["devices"]);
  });
}

/** Stores one fully metered day for each of `dailyKwh`. The last value is today's. */
export function insertEnergyHistory({ backend, property }: PropertyOwner, dailyKwh: number[]): Promise<void> {
  const now = toHotelTime(new Date(), property.timeZone);
  const days = dailyKwh.map((kwhActual, index) => {
    const dayStart = now.minus({ days: dailyKwh.length - 1 - index }).startOf("day");
    const meteredTo = getEarliestDate(dayStart.plus({ days: 1 }).toJSDate(), now.toJSDate());
    return { date: dayStart.toISODate(), kwhActual, meteredFrom: dayStart.toJSDate(), meteredTo };
  });
  return upsertEnergyDayRows(backend.context.database, property.id, days);
}
