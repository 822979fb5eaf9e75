import {
  addTestMembership,
  createInstalledKeycode,
  createTestInvitation,
  createTestMember,
  createTestProperty,
  createTestStay,
  fetchOperations,
  getResponseData,
  listTablesContaining,
  requestPasswordLink,
  signInTestMember,
  submitAccountForm,
  verifyTestHistory,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";

function requestDeletion({ client }) {
  return getResponseData(client.post("/me/deletion-request"));
}

function eraseMember({ client }, member) {
  return client.post(`/members/${member.id}/erase`);
}

async function createMemberOfTwoProperties(hotel, name) {
  const member = await createTestMember(hotel, { name });
  const otherProperty = await createTestProperty(hotel.backend);
  return { member, otherProperty, otherMember: await addTestMembership(otherProperty, member.session.user) };
}

describe("a member's deletion request", () => {
  it("flags the account and is listed at each of its properties", async ({ hotel }) => {
    const { member, otherProperty, otherMember } = await createMemberOfTwoProperties(hotel, "Daniel Reyes");

    const { user } = await requestDeletion(member);

    expect(user.hasDeletionRequest).toBe(true);
    expect((await hotel.client.get("/deletion-requests")).data.items).toMatchObject([{ id: member.id, stay: null }]);
    expect((await otherProperty.client.get("/deletion-requests")).data.items).toMatchObject([{ id: otherMember.id }]);
  });

  it("cannot be confirmed after it is withdrawn", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    await requestDeletion(member);

    await member.client.delete("/me/deletion-request");

    expect(await eraseMember(hotel, member)).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});

describe("POST /members/:id/erase", () => {
  it("leaves the member's name and e-mail in no table", async ({ backend, hotel }) => {
    const { email, url } = await createTestInvitation(hotel, { name: "Leocadia Wojnarowska" });
    const personalTexts = ["Leocadia", "Wojnarowska", email];
    await submitAccountForm(url);
    const member = await signInTestMember(backend, email, hotel.property.id);
    await createInstalledKeycode(member, await createTestStay(hotel));
    await requestPasswordLink(backend, email);
    await requestDeletion(member);
    const tablesBefore = await listTablesContaining(backend, personalTexts);

    await eraseMember(hotel, member);

    expect(tablesBefore).toEqual(["members", "users"]);
    expect(await listTablesContaining(backend, personalTexts)).toEqual([]);
    expect((await member.client.get("/stays")).status).toBe(401);
  });

  it("keeps a history that verifies and reads Deleted user", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    await createInstalledKeycode(member, await createTestStay(hotel));
    await requestDeletion(member);
    await verifyTestHistory(hotel);

    await eraseMember(hotel, member);

    expect(await verifyTestHistory(hotel)).toMatchObject({ isValid: true });
    expect(await fetchOperations(hotel, { action: "keycode_issue" })).toMatchObject([{ actorName: "Deleted user" }]);
  });

  it("sets the property's lastErasedAt", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    await requestDeletion(member);

    await eraseMember(hotel, member);

    const { data: property } = await hotel.client.get(`/properties/${hotel.property.id}`);
    expect([hotel.property.lastErasedAt, property.lastErasedAt]).toEqual([null, expect.any(String)]);
  });

  it("keeps the account and its membership of another property", async ({ hotel }) => {
    const { member, otherMember } = await createMemberOfTwoProperties(hotel, "Daniel Reyes");
    await requestDeletion(member);

    await eraseMember(hotel, member);

    expect((await member.client.get("/me")).data.members).toMatchObject([{ id: otherMember.id, name: "Daniel Reyes" }]);
  });

  it("deletes the account when two properties erase concurrently", async ({ backend, hotel }) => {
    const { member, otherProperty, otherMember } = await createMemberOfTwoProperties(hotel, "Anselm Quigley");
    await requestDeletion(member);

    await Promise.all([eraseMember(hotel, member), eraseMember(otherProperty, otherMember)]);

    expect(await listTablesContaining(backend, ["Quigley", member.email])).toEqual([]);
  });

  it("erases a deactivated member without a request", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    await hotel.client.patch(`/members/${member.id}`, { active: false });

    expect((await eraseMember(hotel, member)).data).toMatchObject({ name: "Deleted user", email: null });
  });

  it("returns 409 last_admin for the only admin", async ({ hotel }) => {
    await requestDeletion(hotel.admin);

    expect(await eraseMember(hotel, hotel.admin)).toMatchObject({ status: 409, data: { code: "last_admin" } });
  });
});

describe("DELETE /me", () => {
  it("erases a user whose only property was deleted", async ({ backend, hotel }) => {
    const member = await createTestMember(hotel, { name: "Perpetua Lindgren" });
    await hotel.client.delete(`/properties/${hotel.property.id}`);

    await member.client.delete("/me");

    expect(await listTablesContaining(backend, ["Lindgren", member.email])).toEqual([]);
  });

  it("returns 409 invalid_status for a user with a property", async ({ hotel }) => {
    expect(await hotel.client.delete("/me")).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});
