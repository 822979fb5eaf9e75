import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { tokenizeTemplate } from "./template-tokens";
import { renderSampleBody, validateTemplate } from "./template-validation";
import { formatPlaceholder, MAX_SMS_LENGTH, PLACEHOLDERS, TEMPLATE_EVENTS } from "./templates";

const CONTEXT = {
  event: "checkout_reminder",
  channel: "sms",
  propertyName: "Harbour House",
  sampleGuestUrl: "https://innlatch.example/g/token",
} as const;

function validateSmsBody(body, overrides = {}) {
  return validateTemplate({ subject: null, body }, { ...CONTEXT, ...overrides });
}

describe("validateTemplate", () => {
  it.each(TEMPLATE_EVENTS)("accepts all seven placeholders in %s", (event) => {
    expect(validateSmsBody(PLACEHOLDERS.map(formatPlaceholder).join(""), { event })).toEqual([]);
  });

  it.each([
    ["{roomnumber}", "room"],
    ["{Room}", "room"],
    ["{ room }", "room"],
    ["{{room}}", "room"],
    ["${room}", "room"],
    ["｛room｝", "room"],
    ["{room", "room"],
    ["room}", "room"],
    ["{room]", "room"],
    ["(room}", "room"],
    ["[room]", "room"],
    ["%ROOM%", "room"],
    ["<guest name>", "guest_name"],
    ["{guestName}", "guest_name"],
    ["{guest-name}", "guest_name"],
    ["guest_name", "guest_name"],
    ["{room_code}", "code"],
    ["{hotel_name}", "property"],
    ["{check_in}", "valid_from"],
    ["{valid_until}", "valid_to"],
  ])("rejects %s and suggests {%s}", (text, suggestion) => {
    expect(validateSmsBody(`Hi, ${text} is at {property}.`)).toEqual([
      { field: "body", message: `${text} isn't a placeholder. Did you mean {${suggestion}}?` },
    ]);
  });

  it.each(["{wifi}", "{}", "{", "}", "{constructor}"])("rejects %s without a suggestion", (text) => {
    expect(validateSmsBody(`Hi ${text}`)).toEqual([
      { field: "body", message: `${text} isn't a placeholder. Pick one below.` },
    ]);
  });

  it.each([
    "Your room (code at reception) is valid from noon :)",
    "[Harbour House] 10% off <3",
    "https://hotel.example/?guest_name={guest_name}",
  ])("accepts the ordinary text %s", (body) => {
    expect(validateSmsBody(body)).toEqual([]);
  });

  it("rejects an unknown placeholder in the subject", () => {
    const errors = validateTemplate({ subject: "{wifi}", body: "Hello" }, { ...CONTEXT, channel: "email" });

    expect(errors).toMatchObject([{ field: "subject" }]);
  });

  it("requires {code} in the body of keycode_issued", () => {
    expect(validateSmsBody("Welcome", { event: "keycode_issued" })).toEqual([
      { field: "body", message: "Add {code}, or the guest won't get their keycode." },
    ]);
  });

  it.each([
    [0, []],
    [1, [{ field: "body", message: expect.stringContaining("Shorten this one by 1.") }]],
  ])("counts sample values and the link in an SMS that is %i over the limit", (excessLength, expectedErrors) => {
    const paddingLength = MAX_SMS_LENGTH - `Alex Morgan\n${CONTEXT.sampleGuestUrl}`.length + excessLength;

    expect(validateSmsBody(`{guest_name}${"x".repeat(paddingLength)}`)).toEqual(expectedErrors);
  });

  it("does not apply the SMS limit to an e-mail", () => {
    expect(validateTemplate({ subject: "Hello", body: "x".repeat(400) }, { ...CONTEXT, channel: "email" })).toEqual([]);
  });
});

describe("renderSampleBody", () => {
  it("masks {code} and empties {reason} outside their events", () => {
    expect(renderSampleBody("{code}{reason}", CONTEXT)).toBe(`****47\n${CONTEXT.sampleGuestUrl}`);
  });
});

describe("tokenizeTemplate", () => {
  it("returns tokens whose ranges cover the input", () => {
    const templates = fc.string({ unit: fc.constantFrom("{", "}", "[", "]", "room", "guest_name", " ", "\n", "😀") });

    fc.assert(
      fc.property(templates, (template) => {
        const slices = tokenizeTemplate(template).map(({ startIndex, endIndex }) =>
          template.slice(startIndex, endIndex),
        );
        expect(slices.join("")).toBe(template);
      }),
    );
  });
});
