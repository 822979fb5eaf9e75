import { expect, it } from "vitest";
import { getGreetingName } from "./guest-text";

it.each([
  ["Elena Rossi", "Elena"],
  ["Drew Miller", "Drew"],
  ["Dr Elena Rossi", "Dr Elena Rossi"],
  ["E. Rossi", "E. Rossi"],
  ["Rossi, Elena", "Rossi, Elena"],
])("getGreetingName(%j) returns %j", (guestName, expected) => {
  expect(getGreetingName(guestName)).toBe(expected);
});
