import {
  addTestMembership,
  createTestMember,
  createTestProperty,
  fetchOperations,
  inviteTestMember,
  openTestStream,
} from "@innlatch/dev/testing";
import { it } from "@innlatch/dev/testing/api-test";
import { describe, expect } from "vitest";
import { listActiveAdmins } from "./member-repository";

describe("GET /members", () => {
  it("continues from nextCursor", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    const { data: firstPage } = await hotel.client.get("/members", { params: { limit: 1 } });

    const { data } = await hotel.client.get("/members", { params: { limit: 1, cursor: firstPage.nextCursor } });

    expect(data).toMatchObject({ items: [{ id: member.id, email: member.email }], nextCursor: null });
  });
});

describe("PATCH /members/:id", () => {
  it("applies a new role to the member's next request", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    const responseAsStaff = await member.client.get("/members");

    await hotel.client.patch(`/members/${member.id}`, { role: "admin" });

    expect([responseAsStaff.status, (await member.client.get("/members")).status]).toEqual([403, 200]);
  });

  it("closes a deactivated member's stream and refuses their next request", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    const stream = await openTestStream(member);

    await hotel.client.patch(`/members/${member.id}`, { active: false });

    await expect.poll(() => stream.isClosed).toBe(true);
    expect(await member.client.get("/stays")).toMatchObject({ status: 401, data: { code: "deactivated" } });
  });

  it("restores access on reactivation", async ({ hotel }) => {
    const member = await createTestMember(hotel);
    await hotel.client.patch(`/members/${member.id}`, { active: false });

    await hotel.client.patch(`/members/${member.id}`, { active: true });

    expect((await member.client.get("/stays")).status).toBe(200);
  });

  it("records each change once, with ids only", async ({ hotel }) => {
    const { id: memberId } = await createTestMember(hotel);

    await hotel.client.patch(`/members/${memberId}`, { role: "admin", active: false });
    await hotel.client.patch(`/members/${memberId}`, { role: "admin", active: false });

    const operations = (await fetchOperations(hotel)).filter(({ params }) => params.memberId === memberId);
    expect(operations.map(({ action, params }) => [action, params])).toEqual([
      ["member_deactivate", { memberId }],
      ["member_role_change", { memberId, role: "admin" }],
    ]);
  });

  it.for([{ role: "staff" }, { active: false }])(
    "returns 409 last_admin for %j while the other admin is only invited",
    async (body, { hotel }) => {
      await inviteTestMember(hotel, { role: "admin" });

      const response = await hotel.client.patch(`/members/${hotel.admin.id}`, body);

      expect(response).toMatchObject({ status: 409, data: { code: "last_admin" } });
    },
  );

  it("keeps one admin when the last two deactivate each other", async ({ backend, hotel }) => {
    const otherAdmin = await createTestMember(hotel, { role: "admin" });

    await Promise.all([
      hotel.client.patch(`/members/${otherAdmin.id}`, { active: false }),
      otherAdmin.client.patch(`/members/${hotel.admin.id}`, { active: false }),
    ]);

    expect(await listActiveAdmins(backend.context.database, hotel.property.id)).toHaveLength(1);
  });
});

describe("PATCH /me", () => {
  it("changes the name at each of the user's properties", async ({ backend, hotel }) => {
    await addTestMembership(await createTestProperty(backend), hotel.admin.session.user);

    const { data } = await hotel.client.patch("/me", { name: "  Maya   Okafor " });

    const expected = { name: "Maya Okafor" };
    expect(data).toMatchObject({ user: expected, members: [expected, expected] });
  });
});
