import { REJECTED_EMAIL_DOMAIN } from "@innlatch/dev/fakes/smtp-inbox";
import {
  createTestHotel,
  createTestKeycode,
  createTestStay,
  disableTemplates,
  fetchMessageLogs,
  patchStay,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it, startScopedBackend } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const JUNE_DATES = { checkInAt: "2047-06-14T15:00", checkOutAt: "2047-06-15T11:00" };

async function sendKeycode(hotel, channel, stayOverrides = {}) {
  const stay = await createTestStay(hotel, { ...JUNE_DATES, ...stayOverrides });
  const keycode = await createTestKeycode(hotel, stay, { channels: [channel] });
  return { stay, keycode, messageLogs: await waitForMessageResults(hotel, stay) };
}

describe("keycode messages", () => {
  it("sends the SMS with the code, hotel times and the guest link", async ({ backend, hotel }) => {
    const { stay, keycode } = await sendKeycode(hotel, "sms");

    expect(backend.smsInbox.messages.at(-1)).toEqual({
      to: "+447700900142",
      body:
        `Hi Elena Rossi, your code for Room 101 at Harbour House is ${keycode.code}. ` +
        `It works from Fri 14 Jun 15:00 to Sat 15 Jun 11:00.\n${stay.guestUrl}`,
    });
  });

  it("sends the e-mail over SMTP", async ({ backend, hotel }) => {
    const { keycode, messageLogs } = await sendKeycode(hotel, "email", { guestEmail: "elena@mail.example" });

    expect(messageLogs).toMatchObject([{ channel: "email", status: "sent" }]);
    expect(backend.emailInbox.messages.at(-1)).toMatchObject({
      to: "elena@mail.example",
      subject: "Your door code for Harbour House",
      body: expect.stringContaining(keycode.code),
    });
  });

  it("escapes the guest's name in the e-mail's HTML part", async ({ backend, hotel }) => {
    const { stay } = await sendKeycode(hotel, "email", { guestName: "<b>Elena</b>", guestEmail: "elena@mail.example" });

    const html = backend.emailInbox.messages.at(-1)?.html;
    expect(html).toContain("Dear &lt;b&gt;Elena&lt;/b&gt;,");
    expect(html).toContain(`href="${stay.guestUrl}"`);
  });

  it("logs a rejected address as failed", async ({ hotel }) => {
    const { messageLogs } = await sendKeycode(hotel, "email", { guestEmail: `elena@${REJECTED_EMAIL_DOMAIN}` });

    expect(messageLogs).toMatchObject([{ status: "failed", error: "rejected" }]);
  });

  it("logs an unavailable SMS gateway as failed", async ({ backend, hotel }) => {
    backend.smsInbox.failuresByRecipient.set("+447700900999", "unavailable");

    const { messageLogs } = await sendKeycode(hotel, "sms", { guestPhone: "+447700900999" });

    expect(messageLogs).toMatchObject([{ status: "failed", error: "unavailable" }]);
  });

  it("logs a channel that is not configured as failed", async () => {
    const backend = await startScopedBackend({ senders: { smsSender: null } });

    const { messageLogs } = await sendKeycode(await createTestHotel(backend), "sms");

    expect(messageLogs).toMatchObject([{ status: "failed", error: "not_configured" }]);
  });

  it("sends nothing when the template is disabled", async ({ hotel }) => {
    await disableTemplates(hotel, "keycode_issued");
    const stay = await createTestStay(hotel);

    await createTestKeycode(hotel, stay, { channels: ["sms"] });

    expect(await fetchMessageLogs(hotel, stay)).toEqual([]);
  });
});

describe("queued messages", () => {
  it("does not retry a phone number that was corrected in the meantime", async ({ backend, hotel }) => {
    const stay = await createTestStay(hotel, { ...JUNE_DATES, guestPhone: "+447700900998" });
    backend.smsInbox.failuresByRecipient.set(stay.guestPhone, "unavailable");
    await hotel.client.post(`/stays/${stay.id}/early-invitation`);

    await patchStay(hotel, stay, { guestPhone: "+447700900555" });

    expect(await waitForMessageResults(hotel, stay)).toMatchObject([{ status: "failed", error: "interrupted" }]);
  });
});
