import {
  formatDateRange,
  formatDuration,
  formatElapsedTime,
  formatNightCount,
  formatRelativeDateTime,
  formatShortDateTime,
  formatTimeAgo,
} from "./format-time";
import { addLocalTime, toHotelInstant } from "./hotel-time";

// Just after midnight at the hotel, while the UTC date is still 10 June.
const NOW = "2027-06-11T00:30:00.000+02:00";

it.each([
  [120, "2027-06-11T00:30:00.000+02:00"],
  [0, "2027-06-10T22:30:00.000+00:00"],
  [345, "2027-06-11T04:15:00.000+05:45"],
  [-150, "2027-06-10T20:00:00.000-02:30"],
])("toHotelInstant applies an offset of %i minutes", (utcOffsetMinutes, expected) => {
  expect(toHotelInstant(Date.parse(NOW), utcOffsetMinutes)).toBe(expected);
});

it("addLocalTime keeps the time of day across a DST change", () => {
  expect(addLocalTime("2027-03-27T15:00:00.000+01:00", 1, "day")).toBe("2027-03-28T15:00");
});

it.each([
  ["2027-06-11T15:00:00.000+02:00", "Today, 15:00"],
  ["2027-06-10T23:59:00.000+02:00", "Yesterday, 23:59"],
  ["2027-06-12T00:00", "Tomorrow, 00:00"],
  ["2027-11-05T11:00:00.000+01:00", "Fri 5 Nov, 11:00"],
  ["2026-06-11T15:00:00.000+02:00", "Thu 11 June 2026, 15:00"],
])("formatRelativeDateTime formats %s as %s", (value, expected) => {
  expect(formatRelativeDateTime(value, NOW)).toBe(expected);
});

it.each([
  ["2027-06-11T15:00", "15:00"],
  ["2027-06-10T22:48", "yesterday 22:48"],
  ["2027-06-13T11:00", "Sun 11:00"],
  ["2027-06-18T11:00", "18 June, 11:00"],
])("formatShortDateTime formats %s as %s", (value, expected) => {
  expect(formatShortDateTime(value, NOW)).toBe(expected);
});

it.each([
  ["2027-06-10T09:00", "2027-06-10T18:00", "10 June"],
  ["2027-06-10", "2027-06-12", "10–12 June"],
  ["2027-06-30", "2027-07-02", "30 June – 2 July"],
  ["2026-12-30", "2027-01-02", "30 December 2026 – 2 January 2027"],
])("formatDateRange formats %s to %s as %s", (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

it.each([
  ["2027-03-27T18:00:00.000+01:00", "Day use"],
  ["2027-03-28T11:00:00.000+02:00", "1 night"],
  ["2027-03-30T11:00:00.000+02:00", "3 nights"],
])("formatNightCount formats a stay from 27 March to %s as %s", (checkOutAt, expected) => {
  expect(formatNightCount("2027-03-27T15:00:00.000+01:00", checkOutAt)).toBe(expected);
});

it.each([
  ["2027-06-11T00:30:40.000+02:00", "just now"],
  ["2027-06-11T00:05:00.000+02:00", "25 min ago"],
  ["2027-06-10T22:00:00.000+01:00", "1 h ago"],
  ["2027-06-08T00:00:00.000+02:00", "3 days ago"],
])("formatTimeAgo formats %s as %s", (instant, expected) => {
  expect(formatTimeAgo(instant, NOW)).toBe(expected);
});

it.each([
  [45, "45 min"],
  [240, "4 h"],
  [150, "2 h 30 min"],
])("formatDuration formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [12, "0.1 s"],
  [1240, "1.2 s"],
  [10_180, "10 s"],
  [9_000_000, "2 h 30 min"],
  [260_000_000, "3 days"],
])("formatElapsedTime formats %i ms as %s", (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});
