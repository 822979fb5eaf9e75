import { describe, expect, it } from "vitest";
import { createRequiredTextSchema, emailSchema, optionalEmailSchema } from "./primitives";

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("createRequiredTextSchema", () => {
  const schema = createRequiredTextSchema(8, "Enter a name.");

  it("applies maxLength after collapsing whitespace", () => {
    expect(schema.parse("Zoë      Hart")).toBe("Zoë Hart");
  });

  it.each([
    ["\u00a0\u200e\u200d", "Enter a name."],
    ["Zoë\u0000", "Remove the hidden control characters."],
    ["Zoë Harte", "Use at most 8 characters."],
  ])("rejects %j with its cause", (text, expectedMessage) => {
    expect(getErrorMessage(schema, text)).toBe(expectedMessage);
  });
});

describe("emailSchema", () => {
  it.each([
    ["capitals and spaces", "\u00a0Jo-Ann.O'Neill@Mail.example\r\n"],
    ["direction marks", "\u202ajo-ann.o'neill@mail.example\u202c"],
    ["an en dash and a curly apostrophe", "jo–ann.o’neill@mail.example"],
    ["full-width characters", "Ｊｏ-ann.o'neill＠mail．example"],
  ])("returns the clean address for input with %s", (_description, text) => {
    expect(emailSchema.parse(text)).toBe("jo-ann.o'neill@mail.example");
  });

  it.each(["elena+hotel_2@guest.mail.example", "zoë@bücher.example"])("accepts %s", (text) => {
    expect(emailSchema.parse(text)).toBe(text);
  });

  it.each([
    "elena@mail",
    "elena @mail.example",
    "elena@mail.example.",
    "elena@mail.example?",
    "elena@mail.example😀",
    "“elena@mail.example”",
    "'elena@mail.example'",
    "Elena <elena@mail.example>",
    "elena@mail.example, marco@mail.example",
  ])("rejects %s", (text) => {
    expect(getErrorMessage(emailSchema, text)).toBe("Enter an e-mail address like name@example.com.");
  });
});

describe("optionalEmailSchema", () => {
  it("returns null for a field that has only invisible characters", () => {
    expect(optionalEmailSchema.parse("\u202a ")).toBeNull();
  });
});
