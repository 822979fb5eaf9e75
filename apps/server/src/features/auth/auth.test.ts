import { DEMO_PASSWORD } from "@innlatch/dev/demo/demo-logins";
import {
  addTestMembership,
  createApiClient,
  createTestMember,
  createTestProperty,
  createTestUser,
} from "@innlatch/dev/testing";
import { it, startScopedBackend } from "@innlatch/dev/testing/api-test";
import { SignJWT } from "jose";
import { describe, expect } from "vitest";
import { SESSION_CLEANUP_JOB } from "./session-cleanup-job";

function postLogin(backend, email, password = DEMO_PASSWORD) {
  return createApiClient(backend.url).post("/auth/login", { email, password });
}

function postRefresh(backend, refreshToken) {
  return createApiClient(backend.url).post("/auth/refresh", { refreshToken });
}

function deactivateMemberRow(backend, member) {
  return backend.context.database.updateTable("members").set({ active: false }).where("id", "=", member.id).execute();
}

function backdateSessions({ backend, admin }, dayCount) {
  const statement = "UPDATE sessions SET expires_at = expires_at - $1 * interval '1 day' WHERE user_id = $2";
  return backend.context.pool.query(statement, [dayCount, admin.session.user.id]);
}

describe("POST /auth/login", () => {
  it("returns both tokens and the member list", async ({ backend, hotel }) => {
    const response = await postLogin(backend, hotel.admin.email);

    expect(response.data).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      members: [{ propertyId: hotel.property.id, propertyName: "Harbour House", role: "admin" }],
    });
  });

  it("ignores the case and surrounding spaces of the e-mail address", async ({ backend, hotel }) => {
    const response = await postLogin(backend, ` ${hotel.admin.email.toUpperCase()} `);

    expect(response.status).toBe(200);
  });

  it("accepts a stored address that is not valid for a new account", async ({ backend }) => {
    const user = await createTestUser(backend, { email: "o´neill@example.com", canCreateProperty: true });

    const response = await postLogin(backend, user.email);

    expect(response.status).toBe(200);
  });

  // A pattern whose domain labels could contain dots would backtrack quadratically on a long address.
  it("returns 422 for an address with an empty domain label", async ({ backend }) => {
    const response = await postLogin(backend, "maya@example..com");

    expect(response.status).toBe(422);
  });

  it("returns the same 401 for a wrong password and for an unknown address", async ({ backend, hotel }) => {
    const wrongPassword = await postLogin(backend, hotel.admin.email, "incorrect");
    const unknownAddress = await postLogin(backend, "unknown@innlatch.example");

    expect(wrongPassword).toMatchObject({ status: 401, data: { code: "invalid_credentials" } });
    expect(unknownAddress.data).toEqual(wrongPassword.data);
  });

  it("returns 401 deactivated when the user is deactivated at every property", async ({ backend, hotel }) => {
    const member = await createTestMember(hotel);
    await deactivateMemberRow(backend, member);

    expect(await postLogin(backend, member.email)).toMatchObject({ status: 401, data: { code: "deactivated" } });
  });

  it("throttles one account without blocking another on the same IP address", async () => {
    const backend = await startScopedBackend({ rateLimits: { signInPerAccount: 2, signInPerIpAddress: 3 } });
    await postLogin(backend, "first@innlatch.example");
    await postLogin(backend, "first@innlatch.example");

    const throttled = await postLogin(backend, "first@innlatch.example");
    const otherAccount = await postLogin(backend, "second@innlatch.example");

    expect(throttled).toMatchObject({ status: 429, data: { code: "rate_limited" } });
    expect(otherAccount.status).toBe(401);
  });
});

describe("POST /auth/refresh", () => {
  it("returns an access token that authenticates", async ({ backend, hotel }) => {
    const { data } = await postRefresh(backend, hotel.admin.session.refreshToken);

    const response = await createApiClient(backend.url, { accessToken: data.accessToken }).get("/me");

    expect(response.data.user.email).toBe(hotel.admin.email);
  });

  it("accepts a token again while its successor is unused", async ({ backend, hotel }) => {
    await postRefresh(backend, hotel.admin.session.refreshToken);

    const response = await postRefresh(backend, hotel.admin.session.refreshToken);

    expect(response.status).toBe(200);
  });

  it.for([
    [29, 200],
    [31, 401],
  ])("answers a token that was idle for %i days with %i", async ([dayCount, expectedStatus], { backend, hotel }) => {
    await backdateSessions(hotel, dayCount);

    expect((await postRefresh(backend, hotel.admin.session.refreshToken)).status).toBe(expectedStatus);
  });

  it("restarts the idle timeout", async ({ backend, hotel }) => {
    await backdateSessions(hotel, 29);
    const { data } = await postRefresh(backend, hotel.admin.session.refreshToken);
    await backdateSessions(hotel, 29);

    expect((await postRefresh(backend, data.refreshToken)).status).toBe(200);
  });

  it("rejects a token once its successor has been used", async ({ backend, hotel }) => {
    const successor = await postRefresh(backend, hotel.admin.session.refreshToken);
    await postRefresh(backend, successor.data.refreshToken);

    const response = await postRefresh(backend, hotel.admin.session.refreshToken);

    expect(response).toMatchObject({ status: 401, data: { code: "invalid_token" } });
  });
});

describe("POST /auth/logout", () => {
  it("invalidates both tokens", async ({ backend, hotel }) => {
    const { refreshToken } = hotel.admin.session;

    await hotel.client.post("/auth/logout", { refreshToken });

    expect((await postRefresh(backend, refreshToken)).status).toBe(401);
    expect((await hotel.client.get("/stays")).status).toBe(401);
  });
});

describe("SESSION_CLEANUP_JOB", () => {
  it.for([
    [29, 1],
    [31, 0],
  ])("after %i idle days leaves %i sessions", async ([dayCount, expectedCount], { backend, hotel }) => {
    const admin = await createTestMember(hotel, { role: "admin" });
    await backdateSessions({ backend, admin }, dayCount);

    await SESSION_CLEANUP_JOB.run(backend.context);

    const { rowCount } = await backend.context.pool.query("SELECT FROM sessions WHERE user_id = $1", [
      admin.session.user.id,
    ]);
    expect(rowCount).toBe(expectedCount);
  });
});

describe("access control", () => {
  it("returns 401 token_expired for an expired access token", async ({ backend }) => {
    const accessToken = await new SignJWT()
      .setProtectedHeader({ alg: "HS256" })
      .setExpirationTime("1 minute ago")
      .sign(Buffer.from(backend.context.settings.secrets.accessToken));

    const response = await createApiClient(backend.url, { accessToken }).get("/me");

    expect(response).toMatchObject({ status: 401, data: { code: "token_expired" } });
  });

  it("returns 401 deactivated on a deactivated member's next request", async ({ backend, hotel }) => {
    const member = await createTestMember(hotel);
    await deactivateMemberRow(backend, member);

    const response = await member.client.get("/stays");

    expect(response).toMatchObject({ status: 401, data: { code: "deactivated" } });
  });

  it("keeps a user's other property after a deactivation", async ({ backend, hotel }) => {
    const member = await createTestMember(hotel);
    const { property } = await createTestProperty(backend);
    await addTestMembership({ backend, property }, member.session.user);
    await deactivateMemberRow(backend, member);

    const response = await member.client.get("/me");

    expect(response.data.members).toMatchObject([{ propertyId: property.id }]);
  });

  it("returns 404 for a property of which the user is not a member", async ({ backend, hotel }) => {
    const { property } = await createTestProperty(backend);

    const response = await hotel.client.get("/stays", { headers: { "X-Property-Id": property.id } });

    expect(response).toMatchObject({ status: 404, data: { code: "not_found" } });
  });

  it("returns 403 when staff create a property", async ({ hotel }) => {
    const member = await createTestMember(hotel);

    const response = await member.client.post("/properties", hotel.property);

    expect(response).toMatchObject({ status: 403, data: { code: "forbidden" } });
  });
});
