import { expect, it } from "vitest";
import { getSpaceIconName } from "./icons";

it.each([
  ["Garden suite", "room", "bed"],
  ["Fitness room", "common", "barbell"],
  ["Rooftop pool", "common", "water"],
  ["Co-working space", "common", "business"],
] as const)("getSpaceIconName maps %s (%s) to %s", (name, kind, expected) => {
  expect(getSpaceIconName({ name, kind })).toBe(expected);
});
