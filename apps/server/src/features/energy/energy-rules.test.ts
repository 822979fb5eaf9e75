import { DateTime } from "luxon";
import { describe, expect, it } from "vitest";
import { allocateConsumption } from "./energy-allocation";
import { summarizeEnergy } from "./energy-summary";
import { computeConsumptionKwh } from "./meter-consumption";

/** `localTime` is a day of June 2027 and a hotel time, such as "11T15:00". */
function getTime(localTime) {
  return DateTime.fromISO(`2027-06-${localTime}`, { zone: "Asia/Tokyo" });
}

function createDay(dayOfMonth, kwhActual, startTime = "00:00", endTime = "24:00") {
  const [meteredFrom, meteredTo] = [startTime, endTime].map((time) => getTime(`${dayOfMonth}T${time}`).toJSDate());
  return { date: `2027-06-${dayOfMonth}`, kwhActual, meteredFrom, meteredTo };
}

function createInterval(startTime, consumptionKwh, { hasOutage }) {
  return { startsAt: getTime(startTime).toJSDate(), consumptionKwh, hasOutage };
}

describe("computeConsumptionKwh", () => {
  it.each([
    ["an increase", 100, 102, 2],
    ["a reset", 100, 0.5, 0.5],
    ["a small decrease", 30, 29.9, 0],
    ["an impossible increase", 100, 4_294_967, null],
    ["the return from a spurious zero", 0, 900, null],
  ])("computes the consumption for %s from %d to %d kWh", (_, previousKwh, totalKwh, expectedKwh) => {
    const previous = { totalKwh: previousKwh, readAt: getTime("11T10:00").toJSDate() };

    expect(computeConsumptionKwh(previous, { totalKwh, readAt: getTime("11T10:01").toJSDate() })).toBe(expectedKwh);
  });
});

describe("allocateConsumption", () => {
  it("starts the metered period at the first value", () => {
    expect(allocateConsumption([], [], getTime("11T18:00"))).toEqual([createDay(11, 0, "18:00", "18:00")]);
  });

  it("joins consecutive days at the hotel's midnight", () => {
    const interval = createInterval("10T23:50", 1, { hasOutage: false });

    const days = allocateConsumption([createDay(10, 20, "00:00", "23:50")], [interval], getTime("11T00:10"));

    expect(days).toEqual([createDay(10, 20), createDay(11, 1, "00:00", "00:10")]);
  });

  it("counts all the consumption of an outage within one day", () => {
    const interval = createInterval("11T08:00", 4, { hasOutage: true });

    const days = allocateConsumption([createDay(11, 8, "00:00", "08:00")], [interval], getTime("11T12:00"));

    expect(days).toEqual([createDay(11, 12, "00:00", "12:00")]);
  });

  it("spreads one meter's outage over the days that other meters covered", () => {
    const interval = createInterval("10T18:00", 8, { hasOutage: true });

    const days = allocateConsumption(
      [createDay(10, 0), createDay(11, 0, "00:00", "01:59")],
      [interval],
      getTime("11T02:00"),
    );

    expect(days.map((day) => day.kwhActual)).toEqual([6, 2]);
  });

  it.each([
    ["11T06:00", 12],
    ["14T06:00", 84],
  ])("claims no saving for a gateway outage from 10T18:00 to %s", (endTime, consumptionKwh) => {
    const interval = createInterval("10T18:00", consumptionKwh, { hasOutage: true });

    const days = allocateConsumption([createDay(10, 18, "00:00", "18:00")], [interval], getTime(endTime));

    expect(summarizeEnergy(days, 24, getTime(endTime)).energySavedKwh).toBe(0);
  });
});

describe("summarizeEnergy", () => {
  it.each([
    ["ignores a day above the baseline", [createDay(15, 30), createDay(16, 20)], 24, 4],
    ["prorates today's baseline", [createDay(17, 5, "00:00", "12:00")], 24, 7],
    ["covers today and the six days before", [createDay(10, 0), createDay(11, 23)], 24, 1],
    ["rounds to one decimal", [createDay(16, 20.449)], 24, 3.6],
    ["returns null without a baseline", [createDay(16, 20)], null, null],
    ["returns null without readings", [], 24, null],
  ])("%s", (_, days, dailyBaselineKwh, expectedKwh) => {
    expect(summarizeEnergy(days, dailyBaselineKwh, getTime("17T12:00")).energySavedKwh).toBe(expectedKwh);
  });

  it("gives a 23-hour DST day its whole baseline", () => {
    const day = {
      date: "2027-03-28",
      kwhActual: 0,
      meteredFrom: new Date("2027-03-28T00:00Z"),
      meteredTo: new Date("2027-03-28T23:00Z"),
    };

    expect(summarizeEnergy([day], 24, DateTime.fromISO("2027-03-29", { zone: "Europe/London" })).energySavedKwh).toBe(
      24,
    );
  });
});
