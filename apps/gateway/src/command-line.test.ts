import { expect, it } from "vitest";
import { parseInvocation } from "./command-line";

it.each([
  [[], "Expected exactly one command"],
  [["run"], "Expected exactly one command"],
  [["pair"], "pair requires --token"],
  [["pair", "--tokn", "abc"], "Unknown option '--tokn'"],
  [["start", "--token", "abc"], "apply only to pair"],
])("rejects %j with the usage text", (args, expectedMessage) => {
  expect(() => parseInvocation(args)).toThrow(new RegExp(`${expectedMessage}.*Usage:`, "s"));
});

it("returns help for --help after a command", () => {
  expect(parseInvocation(["pair", "--help"])).toEqual({ command: "help" });
});
