import { describe, expect, it } from "vitest";
import { MAX_SMS_LENGTH, renderMessageBody } from "./templates";

const GUEST_URL = "https://innlatch.example/g/token";
const VALUES = {
  guest_name: "Elena Rossi",
  room: "Room 203",
  code: "004729",
  valid_from: "Fri 11 Jun 15:00",
  valid_to: "Sun 13 Jun 11:00",
  property: "Harbour House",
  reason: "",
};

describe("renderMessageBody", () => {
  it("substitutes a value that contains a placeholder once", () => {
    const body = renderMessageBody(
      { channel: "sms", body: "Hi {guest_name}" },
      { ...VALUES, guest_name: "{code} $&" },
      GUEST_URL,
    );

    expect(body).toBe(`Hi {code} $&\n${GUEST_URL}`);
  });

  it("truncates only the longest name or reason to fit an SMS", () => {
    const template = { channel: "sms", body: "{guest_name}: {reason} {code} {valid_to}" } as const;

    const body = renderMessageBody(template, { ...VALUES, reason: "x".repeat(400) }, GUEST_URL);

    expect(body).toHaveLength(MAX_SMS_LENGTH);
    expect(body).toMatch(/^Elena Rossi: x+\.\.\. 004729 Sun 13 Jun 11:00\nhttps:\/\/innlatch\.example\/g\/token$/);
  });

  it("does not truncate an e-mail", () => {
    const reason = "x".repeat(400);

    expect(renderMessageBody({ channel: "email", body: "{reason}" }, { ...VALUES, reason }, GUEST_URL)).toContain(
      reason,
    );
  });
});
