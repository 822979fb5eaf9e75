import { DAY_MS } from "@innlatch/domain";
import { upsertEnergyDayRows } from "@innlatch/server/features/energy/energy-repository";
import { getEarliestDate } from "@innlatch/server/time/date-arithmetic";
import { toHotelTime } from "@innlatch/server/time/hotel-time";
import { getDemoTime, type DemoProperty } from "./demo-hotel";

/** A full day's consumption, from today backwards. */
const DAILY_CONSUMPTION_KWH = [74.5, 80.2, 84.9, 78.6, 88.1, 82.4, 86.7];

export async function seedEnergy({ context, property }: DemoProperty): Promise<void> {
  const days = DAILY_CONSUMPTION_KWH.map((fullDayKwh, daysAgo) => {
    const meteredFrom = getDemoTime(-daysAgo, "00:00");
    const meteredTo = getEarliestDate(getDemoTime(1 - daysAgo, "00:00"), new Date());
    const kwhActual = (fullDayKwh * (meteredTo.getTime() - meteredFrom.getTime())) / DAY_MS;
    return { date: toHotelTime(meteredFrom, property.timeZone).toISODate(), kwhActual, meteredFrom, meteredTo };
  });
  await upsertEnergyDayRows(context.database, property.id, days);
}
