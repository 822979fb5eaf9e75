import {
  createTestKeycode,
  createTestStay,
  fetchOperations,
  fetchTemplate,
  updateTestTemplate,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { MAX_SMS_LENGTH, renderSampleBody, validateTemplate } from "@innlatch/domain";
import { describe, expect } from "vitest";

async function sendKeycodeSms(hotel, stayOverrides = {}) {
  const stay = await createTestStay(hotel, stayOverrides);
  const { code } = await createTestKeycode(hotel, stay, { channels: ["sms"] });
  await waitForMessageResults(hotel, stay);
  return { stay, code, body: hotel.backend.smsInbox.messages.at(-1).body };
}

async function saveSmsAtLengthLimit(hotel, text) {
  const template = await fetchTemplate(hotel, "keycode_issued", "sms");
  const { length } = renderSampleBody(text, { ...template, propertyName: hotel.property.name });
  await updateTestTemplate(hotel, "keycode_issued", "sms", { body: "x".repeat(MAX_SMS_LENGTH - length) + text });
}

describe("GET /templates", () => {
  it("lists ten defaults that are valid with the longest property name", async ({ hotel }) => {
    const { items } = (await hotel.client.get("/templates")).data;

    expect(items).toHaveLength(10);
    expect(items.flatMap((item) => validateTemplate(item, { ...item, propertyName: "x".repeat(80) }))).toEqual([]);
  });

  it("addresses the guest by name in every default", async ({ hotel }) => {
    const { items } = (await hotel.client.get("/templates")).data;

    expect(items.filter(({ body }) => body.includes("{guest_name}"))).toHaveLength(10);
  });
});

describe("PATCH /templates/:id", () => {
  it("changes the text of the next message", async ({ hotel }) => {
    await updateTestTemplate(hotel, "keycode_issued", "sms", { body: "  Ciao {guest_name}:\r\n{code} " });

    const { stay, code, body } = await sendKeycodeSms(hotel);

    expect(body).toBe(`Ciao Elena Rossi:\n${code}\n${stay.guestUrl}`);
  });

  it.for([
    ["sms", { body: "{code} for {roomnumber}" }],
    ["sms", { body: "No keycode here" }],
    ["sms", { body: " " }],
    ["sms", { body: `{code}${"x".repeat(300)}` }],
    ["sms", { subject: "Hello" }],
    ["email", { subject: "{Property}" }],
    ["email", { subject: null }],
    ["email", { body: `{code}${"x".repeat(5000)}` }],
  ] as const)("returns 422 and keeps the %s template for invalid input %#", async ([channel, changes], { hotel }) => {
    const template = await fetchTemplate(hotel, "keycode_issued", channel);

    const response = await hotel.client.patch(`/templates/${template.id}`, changes);

    expect(response.status).toBe(422);
    expect(Object.keys(response.data.fields)).toEqual(Object.keys(changes));
    expect(await fetchTemplate(hotel, "keycode_issued", channel)).toEqual(template);
  });

  it("truncates a long name, not the code or the link, in an SMS saved at the limit", async ({ hotel }) => {
    await saveSmsAtLengthLimit(hotel, "{guest_name} {code}");

    const { stay, code, body } = await sendKeycodeSms(hotel, { guestName: "Maximiliana Featherstonehaugh" });

    expect(body).toHaveLength(MAX_SMS_LENGTH);
    expect(body).toContain(`Maximili... ${code}\n${stay.guestUrl}`);
  });

  it("disables a template that a longer property name has put over the limit", async ({ hotel }) => {
    await saveSmsAtLengthLimit(hotel, "{property} {code}");
    await hotel.client.patch(`/properties/${hotel.property.id}`, { name: "Harbour House Hotel and Spa" });

    expect(await updateTestTemplate(hotel, "keycode_issued", "sms", { enabled: false })).toMatchObject({
      enabled: false,
    });
  });

  it("resets a template with its defaultText", async ({ hotel }) => {
    const original = await fetchTemplate(hotel, "early_approved", "email");
    const { defaultText } = await updateTestTemplate(hotel, "early_approved", "email", { subject: "Hi", body: "Yes" });

    expect(await updateTestTemplate(hotel, "early_approved", "email", defaultText)).toEqual(original);
  });

  it("records one operation when the same change is sent twice", async ({ hotel }) => {
    await updateTestTemplate(hotel, "early_approved", "sms", { enabled: false });
    const { id } = await updateTestTemplate(hotel, "early_approved", "sms", { enabled: false });

    expect(await fetchOperations(hotel, { action: "template_update" })).toMatchObject([
      { params: { templateId: id, changedFields: ["enabled"] } },
    ]);
  });
});
