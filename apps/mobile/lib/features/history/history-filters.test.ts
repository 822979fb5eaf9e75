import { formatDateFilter, matchesFilter } from "./history-filters";

const NOW = "2027-06-11T00:30:00.000+02:00";

it.each([
  [{}, true],
  [{ from: "2027-06-11", result: "failed" }, true],
  [{ to: "2027-06-10" }, false],
  [{ result: "done" }, false],
  [{ deviceId: "device-1" }, false],
])("matches a failure just after the hotel's midnight against %j as %s", (filter, isExpectedMatch) => {
  expect(matchesFilter({ at: NOW, result: "failed", deviceId: null }, filter)).toBe(isExpectedMatch);
});

it.each([
  [{ from: "2027-06-11" }, "Today"],
  [{ from: "2027-06-05" }, "Last 7 days"],
  [{ from: "2027-06-10", to: "2027-06-10" }, "Yesterday"],
  [{ from: "2027-06-10" }, "10–11 June"],
  [{ from: "2027-05-30", to: "2027-06-02" }, "30 May – 2 June"],
  [{ from: "2026-05-30", to: "2026-06-02" }, "30 May – 2 June 2026"],
])("labels the date filter %j as %s", (filter, expectedLabel) => {
  expect(formatDateFilter(filter, NOW)).toBe(expectedLabel);
});
