import {
  createTestKeycode,
  createTestStay,
  disableTemplates,
  getInstantInHours,
  updateTestTemplate,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function fetchKeycodePreviews(hotel, stay, window = {}) {
  return hotel.client.get(`/stays/${stay.id}/message-previews`, { params: { event: "keycode_issued", ...window } });
}

describe("GET /stays/:id/message-previews", () => {
  it("equals the sent SMS except for the digits", async ({ backend, hotel }) => {
    const stay = await createTestStay(hotel);
    const window = { validTo: getInstantInHours(5) };

    const { data } = await fetchKeycodePreviews(hotel, stay, window);

    const { code } = await createTestKeycode(hotel, stay, { channels: ["sms"], ...window });
    await waitForMessageResults(hotel, stay);
    expect(data.items[0].body.replace("••••••", code)).toBe(backend.smsInbox.messages.at(-1)?.body);
  });

  it("shows the last two digits for {code} in another event", async ({ hotel }) => {
    await updateTestTemplate(hotel, "early_invitation", "sms", { body: "Code {code}" });
    const stay = await createTestStay(hotel);
    const { last2 } = await createTestKeycode(hotel, stay);

    const { data } = await hotel.client.get(`/stays/${stay.id}/message-previews?event=early_invitation`);

    expect(data.items[0].body).toBe(`Code ****${last2}\n${stay.guestUrl}`);
  });

  it("reports why each channel is unavailable", async ({ hotel }) => {
    await disableTemplates(hotel, "keycode_issued");

    const { data } = await fetchKeycodePreviews(hotel, await createTestStay(hotel));

    expect(data.items).toMatchObject([
      { channel: "sms", availability: "template_disabled" },
      { channel: "email", availability: "no_recipient" },
    ]);
  });

  it("returns 422 for a window that ends after checkOutAt", async ({ hotel }) => {
    const response = await fetchKeycodePreviews(hotel, await createTestStay(hotel), { validTo: getInstantInHours(99) });

    expect(response).toMatchObject({
      status: 422,
      data: { fields: { validTo: expect.stringContaining("check-out") } },
    });
  });
});
