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
    "[+44] 7700 900142",
    "'+447700900142",
    "+0044 7700 900142",
    "+44 7700 900142,",
    "０７７００ ９００１４２",
  ])("converts %s to E.164", (text) => {
    expect(normalizePhoneNumber(text, "GB", "guestPhone")).toBe("+447700900142");
  });

  it.each([
    ["0044 7700 900142", "US"],
    ["＋４４ ７７００ ９００１４２", "US"],
    ["٠٠٤٤٧٧٠٠٩٠٠١٤٢", "US"],
    ["011 44 7700 900142", "US"],
    ["0011 44 7700 900142", "AU"],
  ])("reads the international prefix of %s at a property in %s", (text, countryCode) => {
    expect(normalizePhoneNumber(text, countryCode, "guestPhone")).toBe("+447700900142");
  });

  it.each([
    ["0011 65 9123 4567", "AU", "+6591234567"],
    ["001 65 9123 4567", "KR", "+6591234567"],
    ["001 65 9123 4567", "HK", "+6591234567"],
    ["001 65 9123 4567", "TH", "+6591234567"],
    ["001 212 555 0123", "KR", "+12125550123"],
    ["0086 138 0013 8000", "KR", "+8613800138000"],
  ])("reads the ambiguous %s at a property in %s as %s", (text, countryCode, expectedNumber) => {
    expect(normalizePhoneNumber(text, countryCode, "guestPhone")).toBe(expectedNumber);
  });

  it.each([
    ["0081 90 1234 5678", "KR", "two different numbers"],
    ["0091 91234 56789", "HK", "two different numbers"],
    ["0044 7700 90", "US", "isn't a complete phone number"],
    ["0044 7700 9001", "JP", "a digit too many or too few"],
    ["12", "GB", "isn't a complete phone number"],
    ["+44 77", "GB", "isn't a complete phone number"],
    ["+44 7700 90014222", "GB", "too many digits"],
    ["07700 900142 / 07700 900143", "GB", "too many digits"],
    ["+44 7700 9001", "GB", "a digit too many or too few"],
    ["Mobile: 07700 900142", "GB", "without letters or symbols"],
    ["📞 07700 900142", "GB", "without letters or symbols"],
    ["+44 77OO 900142", "GB", "without letters or symbols"],
    ["+999 7700 900142", "GB", "country code"],
    ["07700 900142", null, "country code"],
  ])("rejects %s for countryCode %s with its cause", (text, countryCode, expectedText) => {
    expect(() => normalizePhoneNumber(text, countryCode, "guestPhone")).toThrow(
      expect.objectContaining({ extras: { fields: { guestPhone: expect.stringContaining(expectedText) } } }),
    );
  });
});
