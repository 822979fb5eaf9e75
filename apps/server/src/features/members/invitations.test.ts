import { DEMO_PASSWORD } from "@innlatch/dev/demo/demo-logins";
import { REJECTED_EMAIL_DOMAIN } from "@innlatch/dev/fakes/smtp-inbox";
import {
  createTestInvitation,
  createTestProperty,
  createTestUser,
  fetchAccountPage,
  fetchMembers,
  inviteTestMember,
  listTablesContaining,
  NEW_TEST_PASSWORD,
  signInTestUser,
  submitAccountForm,
  waitForAccountLink,
} from "@innlatch/dev/testing";
import { it, startScopedBackend } from "@innlatch/dev/testing/api-test";
import { DAY_MS } from "@innlatch/domain";
import { describe, expect, onTestFinished, vi } from "vitest";
import { DeliveryError } from "../../integrations/delivery-error";

async function createPropertyWithMailer(mailer) {
  const backend = await startScopedBackend({ senders: { mailer }, shouldPairGateways: false });
  return createTestProperty(backend);
}

describe("POST /members", () => {
  it("returns 409 member_exists for a member's address in another case", async ({ hotel }) => {
    const email = ` ${hotel.admin.email.toUpperCase()} `;

    const response = await hotel.client.post("/members", { email, name: "Maya", role: "staff" });

    expect(response).toMatchObject({ status: 409, data: { code: "member_exists" } });
  });

  it("returns 409 member_exists for an address that is already invited", async ({ hotel }) => {
    const response = await hotel.client.post("/members", await inviteTestMember(hotel));

    expect(response).toMatchObject({ status: 409, data: { code: "member_exists" } });
  });

  it("reveals nothing about an existing account", async ({ backend, hotel }) => {
    const user = await createTestUser(backend, { name: "Private Name" });

    const member = await inviteTestMember(hotel, { email: user.email, name: "Typed Name" });

    expect(member).toMatchObject({ userId: null, name: "Typed Name", joinedAt: null, invitation: { status: "sent" } });
  });

  it("shows the admin that the mail server rejected the address", async ({ hotel }) => {
    const member = await inviteTestMember(hotel, { email: `sofia@${REJECTED_EMAIL_DOMAIN}` });

    expect(member.invitation).toMatchObject({ status: "failed", error: "rejected" });
  });

  it("shows the admin that e-mail is not configured", async () => {
    const member = await inviteTestMember(await createPropertyWithMailer(null));

    expect(member.invitation).toMatchObject({ status: "failed", error: "not_configured" });
  });

  it("retries while the mail server is unavailable", async () => {
    const send = vi.fn().mockRejectedValueOnce(new DeliveryError("unavailable", "Simulated outage"));

    const member = await inviteTestMember(await createPropertyWithMailer({ send }));

    expect(member.invitation.status).toBe("sent");
    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe("the invitation page", () => {
  it("creates an account with the invited role", async ({ hotel }) => {
    const { email, url } = await createTestInvitation(hotel, { role: "admin" });

    await submitAccountForm(url);

    const { data } = await hotel.client.post("/auth/login", { email, password: NEW_TEST_PASSWORD });
    expect(data.members).toMatchObject([{ propertyId: hotel.property.id, role: "admin", name: "Sofia Marchetti" }]);
  });

  it("does not accept on GET", async ({ backend, hotel }) => {
    const { email } = await createTestUser(backend);
    const { url } = await createTestInvitation(hotel, { email });

    await fetchAccountPage(url);

    expect((await signInTestUser(backend, email)).members).toEqual([]);
  });

  it("adds an existing account and ignores a submitted password", async ({ backend, hotel }) => {
    const { email } = await createTestUser(backend);
    const { url } = await createTestInvitation(hotel, { email });

    await submitAccountForm(url, NEW_TEST_PASSWORD);

    const { data } = await hotel.client.post("/auth/login", { email, password: DEMO_PASSWORD });
    expect(data.members).toMatchObject([{ propertyId: hotel.property.id }]);
  });

  it("does not accept an invitation token on the set-password page", async ({ backend, hotel }) => {
    const { url } = await createTestInvitation(hotel, { email: (await createTestUser(backend)).email });

    const response = await submitAccountForm(url.replace("/invitation/", "/set-password/"));

    expect(response.status).toBe(404);
  });

  it("accepts one of two concurrent submissions", async ({ hotel }) => {
    const { url } = await createTestInvitation(hotel);

    const responses = await Promise.all([submitAccountForm(url), submitAccountForm(url)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it.for([
    [6.9, 200],
    [7.1, 404],
  ])("answers a link that is %d days old with %i", async ([dayCount, expectedStatus], { hotel }) => {
    const { url } = await createTestInvitation(hotel);

    vi.setSystemTime(Date.now() + dayCount * DAY_MS);
    onTestFinished(() => vi.useRealTimers());

    expect((await fetchAccountPage(url)).status).toBe(expectedStatus);
  });

  it("returns 404 while the member is deactivated", async ({ hotel }) => {
    const { id, url } = await createTestInvitation(hotel);

    await hotel.client.patch(`/members/${id}`, { active: false });

    expect((await submitAccountForm(url)).status).toBe(404);
  });

  it("escapes markup in the member's name", async ({ hotel }) => {
    const { url } = await createTestInvitation(hotel, { name: "<b>Sofia</b>" });

    expect((await fetchAccountPage(url)).data).toContain("&lt;b&gt;Sofia&lt;/b&gt;");
  });
});

describe("POST /members/:id/resend", () => {
  it("sends a new link and invalidates the earlier one", async ({ backend, hotel }) => {
    const { id, email, url } = await createTestInvitation(hotel);

    await hotel.client.post(`/members/${id}/resend`);

    expect((await fetchAccountPage(await waitForAccountLink(backend, email, 1))).status).toBe(200);
    expect((await fetchAccountPage(url)).status).toBe(404);
  });
});

describe("DELETE /members/:id", () => {
  it("invalidates the link and erases the name and address", async ({ backend, hotel }) => {
    const { id, email, url } = await createTestInvitation(hotel, { name: "Thandiwe Mokoena" });

    await hotel.client.delete(`/members/${id}`);

    expect((await fetchAccountPage(url)).status).toBe(404);
    expect(await fetchMembers(hotel)).toMatchObject([{ id: hotel.admin.id }]);
    expect(await listTablesContaining(backend, ["Mokoena", email])).toEqual([]);
  });

  it("returns 409 invalid_status for a member who has joined", async ({ hotel }) => {
    const response = await hotel.client.delete(`/members/${hotel.admin.id}`);

    expect(response).toMatchObject({ status: 409, data: { code: "invalid_status" } });
  });
});
