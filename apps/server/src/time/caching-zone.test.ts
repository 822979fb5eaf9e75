import { DAY_MS, MINUTE_MS } from "@innlatch/domain";
import { range } from "es-toolkit";
import { IANAZone } from "luxon";
import { expect, it } from "vitest";
import { getCachingZone } from "./caching-zone";

it.each([
  ["Europe/Warsaw", "2027-03-28T01:00Z"],
  ["America/Los_Angeles", "2027-11-07T09:00Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Asia/Jerusalem", "2027-03-26T00:00Z"],
])("has Luxon's offsets for %s around its transition at %s", (timeZone, transition) => {
  const transitionMs = Date.parse(transition);
  const timesMs = range(transitionMs - 2 * DAY_MS, transitionMs + 2 * DAY_MS, 30 * MINUTE_MS);

  const offsets = timesMs.map((timeMs) => getCachingZone(timeZone).offset(timeMs));

  expect(new Set(offsets).size).toBe(2);
  expect(offsets).toEqual(timesMs.map((timeMs) => IANAZone.create(timeZone).offset(timeMs)));
});
