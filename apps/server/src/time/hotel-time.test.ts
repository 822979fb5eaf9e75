import { describe, expect, it } from "vitest";
import { formatDisplayTime, formatInstant, parseInstant } from "./hotel-time";

const START_FIELD = { timeZone: "Europe/Berlin", field: "checkInAt", edge: "start" } as const;

describe("parseInstant", () => {
  it.each([
    ["2027-06-10T14:00", "2027-06-10T12:00:00.000Z"],
    ["2027-01-10T14:00", "2027-01-10T13:00:00.000Z"],
    ["2027-06-10T14:00:00-04:00", "2027-06-10T18:00:00.000Z"],
    ["2027-06-10T14:00Z", "2027-06-10T14:00:00.000Z"],
  ])("parses %s as %s", (text, expected) => {
    expect(parseInstant(text, START_FIELD).toISOString()).toBe(expected);
  });

  it.each([
    ["start", "2027-10-31T00:30:00.000Z"],
    ["end", "2027-10-31T01:30:00.000Z"],
  ] as const)("resolves a repeated local time at the %s edge to %s", (edge, expected) => {
    expect(parseInstant("2027-10-31T02:30", { ...START_FIELD, edge }).toISOString()).toBe(expected);
  });

  it("rejects a local time that a DST change skips", () => {
    expect(() => parseInstant("2027-03-28T02:30", START_FIELD)).toThrow("skipped by a DST change");
  });

  it.each(["2027-02-30T14:00", "2027-06-10T24:00", "2027-13-01T14:00Z"])("rejects %s", (text) => {
    expect(() => parseInstant(text, START_FIELD)).toThrow("is not a valid date and time");
  });
});

describe("formatting", () => {
  const instant = new Date("2027-06-11T13:00:00Z");

  it("formats an instant with the property's offset", () => {
    expect(formatInstant(instant, "Europe/Berlin")).toBe("2027-06-11T15:00:00.000+02:00");
  });

  it("formats a display time in hotel time", () => {
    expect(formatDisplayTime(instant, "Europe/Berlin")).toBe("Fri 11 Jun 15:00");
  });
});
