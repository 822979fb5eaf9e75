import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createTestEarlyRequest,
  createTestKeycode,
  createTestMember,
  createTestProperty,
  createTestSpace,
  createTestStay,
  fetchOperations,
  fetchStay,
  getResponseData,
  listTablesContaining,
  sendEarlyDecision,
  verifyTestHistory,
  waitForMessageResults,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

async function createCancelledStay(hotel, overrides) {
  const stay = await createTestStay(hotel, overrides);
  return getResponseData(hotel.client.post(`/stays/${stay.id}/cancel`));
}

async function eraseGuest({ client }, stay) {
  await getResponseData(client.post(`/stays/${stay.id}/deletion-request`));
  return client.post(`/stays/${stay.id}/erase`);
}

describe("a guest's deletion request", () => {
  it("is listed for admins once after staff record it twice", async ({ hotel }) => {
    const { client } = await createTestMember(hotel);
    const stay = await createTestStay(hotel);

    await client.post(`/stays/${stay.id}/deletion-request`);
    await client.post(`/stays/${stay.id}/deletion-request`);

    const { data } = await hotel.client.get("/deletion-requests");
    expect(data.items).toMatchObject([{ name: stay.guestName, stay: { id: stay.id, status: "booked" } }]);
    expect(await fetchOperations(hotel, { action: "deletion_request" })).toHaveLength(1);
  });

  it("can be withdrawn by an admin", async ({ hotel }) => {
    const stay = await createTestStay(hotel);
    await hotel.client.post(`/stays/${stay.id}/deletion-request`);

    await hotel.client.delete(`/stays/${stay.id}/deletion-request`);

    expect((await hotel.client.get("/deletion-requests")).data.items).toEqual([]);
  });
});

describe("POST /stays/:id/erase", () => {
  it("leaves the guest's name, phone and e-mail in no table", async ({ backend, hotel }) => {
    const guest = { guestName: "Ottilie Brandvold", guestPhone: "+447700900863", guestEmail: "ob@guest.example" };
    const personalTexts = ["Ottilie", "Brandvold", "7700900863", guest.guestEmail];
    await createCancelledStay(hotel, guest);
    const stay = await createArrivingStay(hotel, 2, guest);
    await createTestKeycode(hotel, stay, { channels: ["sms", "email"] });
    const request = await createTestEarlyRequest(hotel, stay);
    await sendEarlyDecision(hotel, request, { status: "declined", reason: "Sorry Ottilie, we are full" });
    await waitForMessageResults(hotel, stay);
    await hotel.client.post(`/stays/${stay.id}/cancel`);
    const tablesBefore = await listTablesContaining(backend, personalTexts);

    await eraseGuest(hotel, stay);

    expect(tablesBefore).toEqual(["early_requests", "message_logs", "stays"]);
    expect(await listTablesContaining(backend, personalTexts)).toEqual([]);
  });

  it("keeps a history that verifies and reads Deleted guest", async ({ hotel }) => {
    const stay = await createInHouseStay(hotel);
    await createInstalledKeycode(hotel, stay);
    await hotel.client.post(`/stays/${stay.id}/check-out`);
    await verifyTestHistory(hotel);

    await eraseGuest(hotel, stay);

    expect(await verifyTestHistory(hotel)).toMatchObject({ isValid: true });
    expect(await fetchOperations(hotel, { action: "check_in" })).toMatchObject([{ guestName: "Deleted guest" }]);
  });

  it("sets the property's lastErasedAt to the latest erasure", async ({ hotel }) => {
    await eraseGuest(hotel, await createCancelledStay(hotel));

    const { data: stay } = await eraseGuest(hotel, await createCancelledStay(hotel));

    expect((await hotel.client.get(`/properties/${hotel.property.id}`)).data.lastErasedAt).toBe(stay.erasedAt);
  });

  it("leaves another property's lastErasedAt null", async ({ backend, hotel }) => {
    await eraseGuest(hotel, await createCancelledStay(hotel));

    expect((await createTestProperty(backend)).property.lastErasedAt).toBeNull();
  });

  it("invalidates the guest link", async ({ hotel }) => {
    const stay = await createCancelledStay(hotel);

    await eraseGuest(hotel, stay);

    expect((await hotel.client.get(stay.guestUrl)).status).toBe(404);
  });

  it.for([
    ["booked", createTestStay],
    ["in_house", createInHouseStay],
  ])("returns 409 invalid_status while the stay is %s", async ([, createStay], { hotel }) => {
    const response = await eraseGuest(hotel, await createStay(hotel));

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });

  it("returns 409 invalid_status without a request", async ({ hotel }) => {
    const stay = await createCancelledStay(hotel);

    const response = await hotel.client.post(`/stays/${stay.id}/erase`);

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });

  it.for([
    ["name", { guestPhone: "+447700900999" }],
    ["phone number", { guestName: "Marco Rossi" }],
  ])("keeps another guest who shares only the %s", async ([, overrides], { hotel }) => {
    const otherStay = await createCancelledStay(hotel, overrides);

    await eraseGuest(hotel, await createCancelledStay(hotel));

    expect(await fetchStay(hotel, otherStay)).toEqual(otherStay);
  });

  it("keeps the same guest's stay at another property", async ({ backend, hotel }) => {
    const otherProperty = await createTestProperty(backend);
    const room = await createTestSpace(otherProperty, { name: "1" });
    const otherStay = await createCancelledStay({ ...otherProperty, room });

    await eraseGuest(hotel, await createCancelledStay(hotel));

    expect(await fetchStay(otherProperty, otherStay)).toEqual(otherStay);
  });

  it("flags the same guest's upcoming stay instead of erasing it", async ({ hotel }) => {
    const pastStay = await createCancelledStay(hotel);
    const upcomingStay = await createTestStay(hotel);

    await eraseGuest(hotel, pastStay);

    expect(await fetchStay(hotel, upcomingStay)).toMatchObject({
      deletionRequestedAt: expect.any(String),
      erasedAt: null,
    });
  });
});
