import { describe, expect, it } from "vitest";
import { generateCode, hashCode } from "./keycode-digits";

describe("generateCode", () => {
  it("keeps leading zeros", () => {
    expect(generateCode(() => 4729)).toBe("004729");
  });

  it.each([0, 111111, 12345, 123456, 567890, 654321])("regenerates the guessable value %i", (guessableValue) => {
    const randomValues = [guessableValue, 482916];

    expect(generateCode(() => randomValues.shift())).toBe("482916");
  });
});

describe("hashCode", () => {
  it("depends on the secret", () => {
    expect(hashCode("482916", "property", "first secret")).not.toBe(hashCode("482916", "property", "second secret"));
  });
});
