import { describe, expect, it } from "vitest";
import { formatInstant } from "../../time/hotel-time";
import { listRequestableTimes } from "./request-times";

function listTimesOfDay(checkInAt: string, now: string, standardCheckIn = "14:00") {
  const property = { timeZone: "Europe/Berlin", standardCheckIn };
  return listRequestableTimes(property, { checkInAt: new Date(checkInAt) }, new Date(now)).map((time) =>
    formatInstant(time, property.timeZone).slice(11, 16),
  );
}

describe("listRequestableTimes", () => {
  it("lists only the half hours after now", () => {
    expect(listTimesOfDay("2027-06-11T14:00+02:00", "2027-06-11T12:30+02:00")).toEqual(["13:00", "13:30"]);
  });

  it("ends before standardCheckIn when checkInAt is later", () => {
    expect(listTimesOfDay("2027-06-11T20:00+02:00", "2027-06-01T12:00Z").at(-1)).toBe("13:30");
  });

  it("ends before checkInAt when standardCheckIn is later", () => {
    expect(listTimesOfDay("2027-06-11T11:00+02:00", "2027-06-01T12:00Z").at(-1)).toBe("10:30");
  });

  it("is empty after checkInAt", () => {
    expect(listTimesOfDay("2027-06-11T14:00+02:00", "2027-06-11T15:00+02:00")).toEqual([]);
  });

  it("omits the local times that a DST change skips", () => {
    const times = listTimesOfDay("2027-03-28T14:00+02:00", "2027-03-28T01:00+01:00", "04:00");

    expect(times).toEqual(["01:30", "03:00", "03:30"]);
  });

  it("lists the local times that a DST change repeats once", () => {
    const times = listTimesOfDay("2027-10-31T14:00+01:00", "2027-10-31T01:00+02:00", "04:00");

    expect(times).toEqual(["01:30", "02:00", "02:30", "03:00", "03:30"]);
  });
});
