import { expect, it } from "vitest";
import { formatDeviceName } from "./devices";

it.each([
  ["Door", "203", "room", "Room 203 door"],
  ["Ceiling light", "Garden suite", "room", "Garden suite ceiling light"],
  ["TV socket", "203", "room", "Room 203 TV socket"],
  ["Light 2", "2", "room", "Room 2 light 2"],
  ["Door", "Gym", "common", "Gym door"],
  ["Gym door", "Gym", "common", "Gym door"],
  ["Main entrance", "Main entrance", "common", "Main entrance"],
] as const)("formatDeviceName formats %s in %s (%s) as %s", (name, spaceName, spaceKind, expected) => {
  expect(formatDeviceName({ name, spaceName, spaceKind })).toBe(expected);
});
