import { describe, expect, it } from "vitest";
import { foldFullWidth, normalizeLine, normalizeText } from "./text-normalization";

describe("normalizeLine", () => {
  it.each([
    ["stray spaces", "  Zoë   Hart "],
    ["non-breaking spaces", "\u00a0Zoë\u202fHart\u3000"],
    ["direction marks", "\u202a\u061cZoë \u200eHart\u202c"],
    ["a soft hyphen", "Zoë Ha\u00adrt"],
    ["stray joiners", "\u200cZoë Hart\u200d"],
    ["a decomposed accent", "Zoe\u0308 Hart"],
    ["a tab and CRLF", "Zoë\tHart\r\n"],
    ["half an emoji", "Zoë Hart \ud83d"],
  ])("returns the clean text for input with %s", (_description, text) => {
    expect(normalizeLine(text)).toBe("Zoë Hart");
  });

  it.each(["O’Neill – “VIP”", "👩\u200d👧 ❤\ufe0f", "علی\u200cرضا", "Suite ½"])("keeps %s unchanged", (text) => {
    expect(normalizeLine(text)).toBe(text);
  });
});

describe("normalizeText", () => {
  it.each(["\r\n", "\r", "\v", "\u2028"])("converts the line break %j to a line feed", (lineBreak) => {
    expect(normalizeText(`Hello${lineBreak}${lineBreak}Goodbye`)).toBe("Hello\n\nGoodbye");
  });

  it("converts a non-breaking space to a space", () => {
    expect(normalizeText("Your\u00a0code")).toBe("Your code");
  });
});

describe("foldFullWidth", () => {
  it("converts only the full-width forms of ASCII", () => {
    expect(foldFullWidth("Ａ１０１ ½ 桜")).toBe("A101 ½ 桜");
  });
});
