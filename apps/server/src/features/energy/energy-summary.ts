import type { DashboardSummary, EnergyReading } from "@innlatch/contracts";
import { clamp, range, round, sum } from "es-toolkit";
import type { DateTime } from "luxon";
import type { Database } from "../../database/database";
import type { PropertyRow } from "../properties/property-repository";
import { listEnergyDayRows, type EnergyDayRow } from "./energy-repository";

const PRECEDING_DAY_COUNT = 6;

type EnergySummary = Pick<DashboardSummary, "energyReadings" | "energySavedKwh">;

function createReading(dayStart: DateTime<true>, days: EnergyDayRow[], dailyBaselineKwh: number | null): EnergyReading {
  const date = dayStart.toISODate();
  const day = days.find((candidate) => candidate.date === date);
  if (day === undefined || dailyBaselineKwh === null) {
    return { date, kwhActual: day?.kwhActual ?? null, kwhBaseline: null, kwhSaved: null };
  }
  const dayDurationMs = dayStart.plus({ days: 1 }).toMillis() - dayStart.toMillis();
  const meteredFraction = clamp((day.meteredTo.getTime() - day.meteredFrom.getTime()) / dayDurationMs, 0, 1);
  const kwhBaseline = dailyBaselineKwh * meteredFraction;
  return { date, kwhActual: day.kwhActual, kwhBaseline, kwhSaved: Math.max(0, kwhBaseline - day.kwhActual) };
}

export function summarizeEnergy(
  days: EnergyDayRow[],
  dailyBaselineKwh: number | null,
  now: DateTime<true>,
): EnergySummary {
  const energyReadings = range(-PRECEDING_DAY_COUNT, 1).map((dayOffset) =>
    createReading(now.plus({ days: dayOffset }).startOf("day"), days, dailyBaselineKwh),
  );
  const savings = energyReadings.flatMap((reading) => reading.kwhSaved ?? []);
  return { energyReadings, energySavedKwh: savings.length === 0 ? null : round(sum(savings), 1) };
}

/** `now` must be in the property's time zone. */
export async function getEnergySummary(
  database: Database,
  property: PropertyRow,
  now: DateTime<true>,
): Promise<EnergySummary> {
  const days = await listEnergyDayRows(database, property.id, now.minus({ days: PRECEDING_DAY_COUNT }).toISODate());
  return summarizeEnergy(days, property.dailyBaselineKwh, now);
}
