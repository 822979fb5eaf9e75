import {
  createInHouseStay,
  createInstalledKeycode,
  createTestKeycode,
  createTestMember,
  createTestSpace,
  createTestStay,
  fetchKeycode,
  fetchOperations,
  fetchStay,
  fetchStayWarnings,
  getInstantInHours,
  patchStay,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

const CORRECTED_PHONE = "+447700900999";

async function createMessagedStay(hotel, channel) {
  const stay = await createTestStay(hotel, { guestEmail: "elena@mail.example" });
  const keycode = await createTestKeycode(hotel, stay, { channels: [channel] });
  await waitForMessageResults(hotel, stay);
  return { stay, keycode };
}

describe("guest details", () => {
  it("lets staff change one field and keeps the others", async ({ hotel }) => {
    const stay = await createTestStay(hotel, { guestEmail: "elena@mail.example" });

    const response = await patchStay(await createTestMember(hotel), stay, { guestName: " Elena  Rossi-Marsh " });

    expect(response.data).toEqual({ ...stay, guestName: "Elena Rossi-Marsh" });
  });

  it.for(["", null])("removes the e-mail address for the value %j", async (guestEmail, { hotel }) => {
    const stay = await createTestStay(hotel, { guestEmail: "elena@mail.example" });

    const response = await patchStay(hotel, stay, { guestEmail });

    expect(response.data.guestEmail).toBeNull();
  });

  it("records the names of the changed fields and not their values", async ({ hotel }) => {
    const stay = await createTestStay(hotel);

    await patchStay(hotel, stay, { guestName: "Omar Haddad", guestPhone: CORRECTED_PHONE });

    const [{ params }] = await fetchOperations(hotel, { action: "stay_change" });
    expect(params.changedFields).toEqual(["guestName", "guestPhone"]);
    expect(JSON.stringify(params)).not.toMatch(/Omar|7700900/);
  });

  it("records nothing when every value is unchanged", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);

    const response = await patchStay(hotel, stay, { ...stay, guestPhone: "07700 900142" });

    expect(response.data).toEqual(stay);
    expect(await fetchOperations(hotel, { action: "stay_change" })).toEqual([]);
  });
});

describe("a corrected phone number or address", () => {
  it.for([
    ["sms", { guestPhone: CORRECTED_PHONE }],
    ["email", { guestEmail: "e.rossi@mail.example" }],
    ["email", { guestEmail: null }],
  ])("resets the link and flags the keycode sent by %s after %j", async ([channel, changes], { hotel }) => {
    const { stay, keycode } = await createMessagedStay(hotel, channel);

    const { data } = await patchStay(hotel, stay, changes);

    expect(data.guestUrl).not.toBe(stay.guestUrl);
    expect(data.keycodeStatus).not.toBe("sent");
    expect(await fetchStayWarnings(hotel, stay)).toMatchObject({ misdirectedKeycodeIds: [keycode.id] });
  });

  it.for([{ guestEmail: "e.rossi@mail.example" }, { guestPhone: "07700 900142" }, { guestName: "Elena Marsh" }])(
    "keeps the link that was sent by SMS after %j",
    async (changes, { hotel }) => {
      const { stay } = await createMessagedStay(hotel, "sms");

      const { data } = await patchStay(hotel, stay, changes);

      expect(data.guestUrl).toBe(stay.guestUrl);
      expect(await fetchStayWarnings(hotel, stay)).toMatchObject({ misdirectedKeycodeIds: [] });
    },
  );

  it("serves the guest page at the new link only", async ({ hotel }) => {
    const { stay } = await createMessagedStay(hotel, "sms");

    const { data } = await patchStay(hotel, stay, { guestPhone: CORRECTED_PHONE });

    expect(await hotel.client.get(new URL(stay.guestUrl).pathname)).toMatchObject({ status: 404 });
    expect(await hotel.client.get(new URL(data.guestUrl).pathname)).toMatchObject({ status: 200 });
  });

  it("clears the flag once the keycode is resent to the corrected number", async ({ hotel }) => {
    const { stay, keycode } = await createMessagedStay(hotel, "sms");
    await patchStay(hotel, stay, { guestPhone: CORRECTED_PHONE });

    await hotel.client.post(`/keycodes/${keycode.id}/resend`, { channels: ["sms"] });

    const [message] = await waitForMessageResults(hotel, stay);
    expect(message).toMatchObject({ to: CORRECTED_PHONE, status: "sent" });
    expect(await fetchStayWarnings(hotel, stay)).toMatchObject({ misdirectedKeycodeIds: [] });
  });
});

describe("a refused change", () => {
  it("names the conflicting stay and alters nothing", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    const keycode = await createInstalledKeycode(hotel, stay, { channels: ["sms"] });
    await waitForMessageResults(hotel, stay);
    const nextStay = await createTestStay(hotel, { checkInAt: stay.checkOutAt, checkOutAt: getInstantInHours(96) });
    const fetchState = () =>
      Promise.all([fetchStay(hotel, stay), fetchKeycode(hotel, keycode), fetchOperations(hotel, { stayId: stay.id })]);
    const initialState = await fetchState();

    const response = await patchStay(hotel, stay, { guestPhone: CORRECTED_PHONE, checkOutAt: getInstantInHours(72) });

    expect(response).toMatchObject({
      status: 409,
      data: { code: "stay_overlap", details: { stay: { id: nextStay.id } } },
    });
    expect(await fetchState()).toEqual(initialState);
  });

  it.for([
    ["guestName", " "],
    ["guestPhone", "123"],
    ["guestEmail", "elena@"],
    ["checkOutAt", getInstantInHours(-24)],
    ["checkInAt", getInstantInHours(24)],
  ])("returns 422 for an invalid %s of an in_house stay", async ([field, value], { hotel }) => {
    const stay = await createInHouseStay(hotel);

    const response = await patchStay(hotel, stay, { [field]: value });

    expect(response.status).toBe(422);
    expect(Object.keys(response.data.fields)).toEqual([field]);
  });

  it("returns 422 when roomId is a common area", async ({ hotel }) => {
    const gym = await createTestSpace(hotel, { name: "Gym", kind: "common" });

    const response = await patchStay(hotel, await createTestStay(hotel), { roomId: gym.id });

    expect(response).toMatchObject({ status: 422, data: { fields: { roomId: expect.any(String) } } });
  });

  it.for(["check-out", "cancel"])("returns 409 invalid_status after %s", async (transition, { hotel }) => {
    const stay = await createInHouseStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/${transition}`);

    const response = await patchStay(hotel, stay, { checkOutAt: getInstantInHours(72) });

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});
