import { describe, expect, it } from "vitest";
import { formatPhoneNumber, normalizePhoneNumber } from "./phone-numbers";

describe("formatPhoneNumber", () => {
  it.each(["+44 7700 900142", "+1 202 555 0142"])("groups the digits as %s", (expectedText) => {
    expect(formatPhoneNumber(expectedText.replaceAll(" ", ""))).toBe(expectedText);
  });
});

describe("normalizePhoneNumber", () => {
  it.each([
    "+447700900142",
    "+44 7700 900142",
    "+44 (0)7700-900-142",
    "0044 7700 900142",
    "(+44) 7700 900142",
    "07700 900142",
    "(07700) 900.142",
    "+44 7700–900142",
    "tel:+447700900142",
  ])("converts %s to E.164", (text) => {
    expect(normalizePhoneNumber(text, "GB")).toBe("+447700900142");
  });

  it("accepts the 00 prefix in a country that dials 011", () => {
    expect(normalizePhoneNumber("0044 7700 900142", "US")).toBe("+447700900142");
  });

  it.each(["12", "call me", "+44 77"])("rejects %s", (text) => {
    expect(() => normalizePhoneNumber(text, "GB")).toThrow("not a possible number");
  });

  it("asks for the country code when the property has none", () => {
    expect(() => normalizePhoneNumber("07700 900142", null)).toThrow(
      expect.objectContaining({ extras: { fields: { guestPhone: expect.stringContaining("country code") } } }),
    );
  });
});
