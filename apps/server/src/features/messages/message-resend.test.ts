import {
  createArrivingStay,
  createTestEarlyRequest,
  createTestKeycode,
  disableTemplates,
  fetchMessageLogs,
  patchStay,
  sendEarlyDecision,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const REJECTED_PHONE = "+447700900999";
const INVALID_STATUS_RESPONSE = { status: 409, data: { code: "invalid_status" } };

function createUnreachableStay(hotel) {
  hotel.backend.smsInbox.failuresByRecipient.set(REJECTED_PHONE, "rejected");
  return createArrivingStay(hotel, 2, { guestPhone: REJECTED_PHONE });
}

async function createFailedDeclineMessage(hotel) {
  const stay = await createUnreachableStay(hotel);
  const request = await createTestEarlyRequest(hotel, stay, "10:00");
  await sendEarlyDecision(hotel, request, { status: "declined", reason: "Fully booked" });
  const [message] = await waitForMessageResults(hotel, stay);
  return { stay, resendPath: `/messages/${message?.id}/resend` };
}

describe("POST /messages/:id/resend", () => {
  it("sends the same message to the corrected phone number", async ({ backend, hotel }) => {
    const { stay, resendPath } = await createFailedDeclineMessage(hotel);
    await patchStay(hotel, stay, { guestPhone: "+447700900555" });

    const response = await hotel.client.post(resendPath);

    expect(response.status).toBe(201);
    expect(await waitForMessageResults(hotel, stay)).toMatchObject([
      { status: "sent" },
      { status: "failed", isResendable: false },
    ]);
    expect(backend.smsInbox.messages).toContainEqual({
      to: "+447700900555",
      body: expect.stringContaining("Fully booked"),
    });
  });

  it("accepts one of two simultaneous requests", async ({ hotel }) => {
    const { resendPath } = await createFailedDeclineMessage(hotel);

    const responses = await Promise.all([hotel.client.post(resendPath), hotel.client.post(resendPath)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("returns 409 invalid_status after the stay is cancelled", async ({ hotel }) => {
    const { stay, resendPath } = await createFailedDeclineMessage(hotel);
    await hotel.client.post(`/stays/${stay.id}/cancel`);

    expect(await hotel.client.post(resendPath)).toMatchObject(INVALID_STATUS_RESPONSE);
  });

  it("returns 409 invalid_status for a decision that a new request has superseded", async ({ hotel }) => {
    const { stay, resendPath } = await createFailedDeclineMessage(hotel);
    await createTestEarlyRequest(hotel, stay, "12:00");

    expect(await hotel.client.post(resendPath)).toMatchObject(INVALID_STATUS_RESPONSE);
  });

  it("returns 409 template_disabled when the template is disabled", async ({ hotel }) => {
    const { resendPath } = await createFailedDeclineMessage(hotel);
    await disableTemplates(hotel, "early_declined");

    expect(await hotel.client.post(resendPath)).toMatchObject({ status: 409, data: { code: "template_disabled" } });
  });

  it("returns 409 invalid_status for a message that carried a keycode", async ({ hotel }) => {
    const stay = await createUnreachableStay(hotel);
    await createTestKeycode(hotel, stay, { channels: ["sms"] });
    const [message] = await waitForMessageResults(hotel, stay);

    expect(await hotel.client.post(`/messages/${message?.id}/resend`)).toMatchObject(INVALID_STATUS_RESPONSE);
  });
});

describe("MessageLog.isResendable", () => {
  it("is true for a failed keycode message until the keycode is revoked", async ({ hotel }) => {
    const stay = await createUnreachableStay(hotel);
    const keycode = await createTestKeycode(hotel, stay, { channels: ["sms"] });
    expect(await waitForMessageResults(hotel, stay)).toMatchObject([{ isResendable: true }]);

    await hotel.client.delete(`/keycodes/${keycode.id}`);

    expect(await fetchMessageLogs(hotel, stay)).toMatchObject([{ isResendable: false }]);
  });
});
