import { createTestAccount, OTHER_MEMBERSHIP, TEST_MEMBERSHIP } from "@/testing/fixtures";
import { createErrorResponse } from "@/testing/stub-server";
import { createSignedInSession } from "@/testing/test-session";
import { selectProperty, signOut, useSessionStore } from "@/lib/session";
import { apiClient } from "./client";

const NEW_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

async function createExpiredSession() {
  const session = await createSignedInSession();
  session.server.setHandler("POST /auth/refresh", () => ({ body: NEW_TOKENS }));
  session.server.setHandler("GET /stays", ({ headers }) =>
    headers.authorization === "Bearer access-2" ? { body: { items: [] } } : createErrorResponse(401, "token_expired"),
  );
  return session;
}

it("sends the access token and the property id", async () => {
  const { server } = await createSignedInSession();
  server.setHandler("GET /stays", () => ({ body: {} }));

  await apiClient.get("/stays");

  expect(server.getRequests("GET /stays")[0].headers).toMatchObject({
    authorization: "Bearer access-1",
    "x-property-id": "property-1",
  });
});

describe("token refresh", () => {
  it("refreshes once for concurrent requests and repeats each of them", async () => {
    const { server } = await createExpiredSession();

    const responses = await Promise.all([apiClient.get("/stays"), apiClient.get("/stays"), apiClient.get("/stays")]);

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(server.getRequests("POST /auth/refresh")).toMatchObject([{ body: { refreshToken: "refresh-1" } }]);
  });

  it("stores the rotated tokens", async () => {
    const { services } = await createExpiredSession();

    await apiClient.get("/stays");

    expect(JSON.parse(await services.tokenStorage.read())).toEqual(NEW_TOKENS);
  });

  it("repeats a request only once", async () => {
    const { server } = await createExpiredSession();
    server.setHandler("GET /stays", () => createErrorResponse(401, "token_expired"));

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "token_expired" });

    expect(server.getRequests("GET /stays")).toHaveLength(2);
  });

  it.each([
    ["network_error", "disconnect"],
    ["internal_error", createErrorResponse(500, "internal_error")],
    ["rate_limited", createErrorResponse(429, "rate_limited")],
  ])("stays signed in when the refresh fails with %s", async (code, response) => {
    const { server } = await createExpiredSession();
    server.setHandler("POST /auth/refresh", () => response);

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code });

    expect(useSessionStore.getState().account).not.toBeNull();
  });

  it("signs out when the refresh token is invalid", async () => {
    const { server } = await createExpiredSession();
    server.setHandler("POST /auth/refresh", () => createErrorResponse(401, "invalid_token"));

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "invalid_token" });

    expect(useSessionStore.getState()).toMatchObject({
      account: null,
      notice: "Your session has ended. Sign in again. If you can't, ask your hotel's admin.",
    });
  });

  it("signs out when the refresh token has expired", async () => {
    const { server } = await createExpiredSession();
    server.setHandler("POST /auth/refresh", () => createErrorResponse(401, "token_expired"));

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "token_expired" });

    expect(useSessionStore.getState().account).toBeNull();
  });

  it("discards tokens that arrive after sign-out", async () => {
    const { server, services } = await createExpiredSession();
    server.setHandler("POST /auth/refresh", async () => {
      await signOut();
      return { body: NEW_TOKENS };
    });

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "token_expired" });

    expect(await services.tokenStorage.read()).toBeNull();
  });
});

describe("401 deactivated", () => {
  it("signs out a user who has no other property", async () => {
    const { server, services } = await createSignedInSession();
    server.setHandler("GET /stays", () => createErrorResponse(401, "deactivated"));

    await expect(apiClient.get("/stays")).rejects.toMatchObject({ code: "deactivated" });

    expect(useSessionStore.getState()).toMatchObject({ account: null, notice: expect.stringContaining("deactivated") });
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it("removes only that property from a user who has another", async () => {
    const { server } = await createSignedInSession(createTestAccount([TEST_MEMBERSHIP, OTHER_MEMBERSHIP]));
    selectProperty(TEST_MEMBERSHIP.propertyId);
    server.setHandler("GET /stays", () => createErrorResponse(401, "deactivated"));

    await Promise.allSettled([apiClient.get("/stays"), apiClient.get("/stays")]);

    expect(useSessionStore.getState()).toMatchObject({
      account: { members: [OTHER_MEMBERSHIP] },
      propertyId: null,
      notice: "You no longer have access to Harbour House.",
    });
  });
});
