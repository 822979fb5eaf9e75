import type { Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { getEarliestDate } from "../../time/date-arithmetic";
import { toHotelTime } from "../../time/hotel-time";
import type { DeviceReportRow } from "../devices/device-report-repository";
import { findGatewayRecoveryTime } from "../gateways/gateway-recovery-repository";
import { getPropertyRow } from "../properties/property-repository";
import { allocateConsumption, type MeterInterval } from "./energy-allocation";
import {
  listEnergyDayRows,
  listMeterRows,
  upsertEnergyDayRows,
  upsertMeterRows,
  type MeterRow,
} from "./energy-repository";
import { computeConsumptionKwh } from "./meter-consumption";

interface MeterReport {
  meter: MeterRow;
  wasOnline: boolean;
}

/** A meter's first value gives no interval, and neither does an impossible one. Each is the start of the next. */
async function listMeterIntervals(
  transaction: Transaction,
  propertyId: string,
  reports: MeterReport[],
): Promise<MeterInterval[]> {
  const reportsById = new Map(reports.map((report) => [report.meter.gatewayDeviceId, report]));
  const previousMeters = await listMeterRows(transaction, propertyId, [...reportsById.keys()]);
  const earliestReadAt = previousMeters.map((meter) => meter.readAt).reduce(getEarliestDate, new Date());
  const recoveredAt = await findGatewayRecoveryTime(transaction, propertyId, earliestReadAt);

  return previousMeters.flatMap((previous) => {
    const report = reportsById.get(previous.gatewayDeviceId);
    const consumptionKwh = report === undefined ? null : computeConsumptionKwh(previous, report.meter);
    const hasOutage = !report?.wasOnline || (recoveredAt !== null && recoveredAt > previous.readAt);
    return consumptionKwh === null ? [] : { startsAt: previous.readAt, consumptionKwh, hasOutage };
  });
}

async function addIntervalsToDays(
  transaction: Transaction,
  propertyId: string,
  intervals: MeterInterval[],
  readAt: Date,
): Promise<void> {
  const { timeZone } = await getPropertyRow(transaction, propertyId);
  const now = toHotelTime(readAt, timeZone);
  const outageStarts = intervals.filter((interval) => interval.hasOutage).map((interval) => interval.startsAt);
  const earliestStart = outageStarts.reduce(getEarliestDate, now.minus({ days: 1 }).toJSDate());
  const days = await listEnergyDayRows(transaction, propertyId, toHotelTime(earliestStart, timeZone).toISODate());
  await upsertEnergyDayRows(transaction, propertyId, allocateConsumption(days, intervals, now));

  // A large hotel reports meters constantly, so phones are told to refetch once a minute at most.
  const minuteStart = now.startOf("minute").toJSDate();
  if (days.every((day) => day.meteredTo < minuteStart)) {
    await publishEntityChange(transaction, propertyId, ["energy"]);
  }
}

/** Adds the cumulative meter values in a batch of device reports to the property's energy readings. */
export async function recordEnergyConsumption(
  transaction: Transaction,
  propertyId: string,
  changes: readonly { previous: DeviceReportRow | undefined; current: DeviceReportRow }[],
): Promise<void> {
  const readAt = new Date();
  // The report of an offline device repeats its last known value.
  const reports = changes.flatMap(({ previous, current: { gatewayDeviceId, online, energyKwh } }) =>
    online && energyKwh !== null && energyKwh >= 0
      ? { meter: { gatewayDeviceId, totalKwh: energyKwh, readAt }, wasOnline: previous?.online === true }
      : [],
  );
  if (reports.length === 0) {
    return;
  }
  const intervals = await listMeterIntervals(transaction, propertyId, reports);
  await addIntervalsToDays(transaction, propertyId, intervals, readAt);
  const meters = reports.map((report) => report.meter);
  await upsertMeterRows(transaction, propertyId, meters);
}
