import { sql, type Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf, selectJsonRows } from "../../database/expressions";
import type { EnergyMeters, EnergyReadings } from "../../database/generated-schema";

export type MeterRow = Omit<Selectable<EnergyMeters>, "propertyId">;
export type EnergyDayRow = Omit<Selectable<EnergyReadings>, "propertyId">;

export function listMeterRows(
  database: Database,
  propertyId: string,
  gatewayDeviceIds: readonly string[],
): Promise<MeterRow[]> {
  return database
    .selectFrom("energyMeters")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where(isAnyOf("gatewayDeviceId", gatewayDeviceIds))
    .execute();
}

export async function upsertMeterRows(
  transaction: Transaction,
  propertyId: string,
  meters: readonly MeterRow[],
): Promise<void> {
  const rows = meters.map((meter) => ({ ...meter, propertyId }));
  await transaction
    .insertInto("energyMeters")
    .expression(selectJsonRows("energyMeters", rows))
    .onConflict((conflict) =>
      conflict
        .columns(["propertyId", "gatewayDeviceId"])
        .doUpdateSet({ totalKwh: sql`excluded.total_kwh`, readAt: sql`excluded.read_at` }),
    )
    .execute();
}

export function listEnergyDayRows(database: Database, propertyId: string, firstDate: string): Promise<EnergyDayRow[]> {
  return database
    .selectFrom("energyReadings")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("date", ">=", firstDate)
    .execute();
}

export async function upsertEnergyDayRows(
  database: Database,
  propertyId: string,
  days: readonly EnergyDayRow[],
): Promise<void> {
  await database
    .insertInto("energyReadings")
    .values(days.map((day) => ({ ...day, propertyId })))
    .onConflict((conflict) =>
      conflict.columns(["propertyId", "date"]).doUpdateSet({
        kwhActual: sql`excluded.kwh_actual`,
        meteredFrom: sql`excluded.metered_from`,
        meteredTo: sql`excluded.metered_to`,
      }),
    )
    .execute();
}
