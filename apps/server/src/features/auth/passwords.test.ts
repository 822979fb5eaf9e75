import { DEMO_PASSWORD } from "@innlatch/dev/demo/demo-logins";
import {
  createApiClient,
  createTestInvitation,
  createTestProperty,
  createTestUser,
  fetchAccountPage,
  listTablesContaining,
  NEW_TEST_PASSWORD,
  openTestStream,
  requestPasswordLink,
  signInTestMember,
  submitAccountForm,
} from "@innlatch/dev/testing";
import { it, startScopedBackend } from "@innlatch/dev/testing/api-test";
import { MINUTE_MS } from "@innlatch/domain";
import { pino } from "pino";
import { describe, expect, onTestFinished, vi } from "vitest";
import { PASSWORD_RESET_JOB } from "./password-reset-job";

const PASSWORD_CHANGE = { currentPassword: DEMO_PASSWORD, newPassword: NEW_TEST_PASSWORD };

async function getSignInStatus(backend, email, password) {
  return (await createApiClient(backend.url).post("/auth/login", { email, password })).status;
}

function postForgot(backend, email) {
  return createApiClient(backend.url).post("/auth/forgot", { email });
}

async function createUserWithLink(backend) {
  const { email } = await createTestUser(backend);
  return { email, url: await requestPasswordLink(backend, email) };
}

describe("POST /auth/forgot", () => {
  it("returns the same response for a known and an unknown address", async ({ backend }) => {
    const { status, data } = await postForgot(backend, (await createTestUser(backend)).email);

    expect(status).toBe(200);
    expect(await postForgot(backend, "unknown@innlatch.example")).toMatchObject({ status, data });
  });

  it("sends HTML and text to an address typed with capitals and spaces", async ({ backend }) => {
    const { email } = await createTestUser(backend);

    await postForgot(backend, ` ${email.toUpperCase()} `);

    const link = expect.stringContaining("/set-password/");
    await expect
      .poll(() => backend.emailInbox.messages.find(({ to }) => to === email))
      .toMatchObject({ body: link, html: link });
  });

  it("returns 429 above the limit, for an unknown address too", async () => {
    const backend = await startScopedBackend({ rateLimits: { signInPerAccount: 1 } });
    await postForgot(backend, "unknown@innlatch.example");

    expect((await postForgot(backend, "unknown@innlatch.example")).status).toBe(429);
  });

  it("sends at most 5 e-mails to one address in an hour", async ({ backend }) => {
    const user = await createTestUser(backend);
    const runJob = () => PASSWORD_RESET_JOB.run(backend.context, { userId: user.id }, { isLastAttempt: false });

    await Promise.all(Array.from({ length: 7 }, runJob));

    expect(backend.emailInbox.messages.filter(({ to }) => to === user.email)).toHaveLength(5);
  });
});

describe("the set-password page", () => {
  it("replaces the password, also after the link was prefetched", async ({ backend }) => {
    const { email, url } = await createUserWithLink(backend);
    await fetchAccountPage(url);

    await submitAccountForm(url);

    expect(await getSignInStatus(backend, email, NEW_TEST_PASSWORD)).toBe(200);
    expect(await getSignInStatus(backend, email, DEMO_PASSWORD)).toBe(401);
  });

  it("accepts one of two concurrent submissions", async ({ backend }) => {
    const { url } = await createUserWithLink(backend);

    const responses = await Promise.all([submitAccountForm(url), submitAccountForm(url)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it.for([
    [59, 200],
    [61, 404],
  ])("answers a link that is %i minutes old with %i", async ([minuteCount, expectedStatus], { backend }) => {
    const { url } = await createUserWithLink(backend);
    vi.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
    onTestFinished(() => vi.useRealTimers());

    expect((await fetchAccountPage(url)).status).toBe(expectedStatus);
  });

  it.for([
    ["short", "short", "Use at least 8 characters."],
    [NEW_TEST_PASSWORD, "something else", "Type them again."],
  ])("refuses %j repeated as %j and keeps the link", async ([password, confirmation, expectedText], { backend }) => {
    const { url } = await createUserWithLink(backend);

    const response = await submitAccountForm(url, password, confirmation);

    expect(response).toMatchObject({ status: 422, data: expect.stringContaining(expectedText) });
    expect((await fetchAccountPage(url)).status).toBe(200);
  });

  it("ends the user's sessions and closes their streams", async ({ backend, hotel }) => {
    const stream = await openTestStream(hotel);

    await submitAccountForm(await requestPasswordLink(backend, hotel.admin.email));

    await expect.poll(() => stream.isClosed).toBe(true);
    expect((await hotel.client.get("/stays")).status).toBe(401);
    expect((await hotel.client.post("/auth/refresh", hotel.admin.session)).status).toBe(401);
  });
});

describe("POST /me/password", () => {
  it("returns 422 for a wrong currentPassword and keeps the session", async ({ hotel }) => {
    const response = await hotel.client.post("/me/password", { ...PASSWORD_CHANGE, currentPassword: "incorrect" });

    expect(response).toMatchObject({ status: 422, data: { fields: { currentPassword: expect.any(String) } } });
    expect((await hotel.client.get("/me")).status).toBe(200);
  });

  it("replaces the password and keeps the current session", async ({ backend, hotel }) => {
    await hotel.client.post("/me/password", PASSWORD_CHANGE);

    expect(await getSignInStatus(backend, hotel.admin.email, NEW_TEST_PASSWORD)).toBe(200);
    expect((await hotel.client.get("/stays")).status).toBe(200);
  });

  it("accepts the new password with its accents decomposed", async ({ backend, hotel }) => {
    await hotel.client.post("/me/password", { ...PASSWORD_CHANGE, newPassword: "café terrace" });

    expect(await getSignInStatus(backend, hotel.admin.email, "cafe\u0301 terrace")).toBe(200);
  });

  it("ends the other sessions and closes their streams", async ({ backend, hotel }) => {
    const otherSession = await signInTestMember(backend, hotel.admin.email, hotel.property.id);
    const stream = await openTestStream(otherSession);

    await hotel.client.post("/me/password", PASSWORD_CHANGE);

    await expect.poll(() => stream.isClosed).toBe(true);
    expect((await otherSession.client.get("/stays")).status).toBe(401);
  });

  it("invalidates an unused reset link", async ({ backend, hotel }) => {
    const url = await requestPasswordLink(backend, hotel.admin.email);

    await hotel.client.post("/me/password", PASSWORD_CHANGE);

    expect((await fetchAccountPage(url)).status).toBe(404);
  });
});

it("writes no link token or password to a table or the log", async () => {
  const logLines = [];
  const backend = await startScopedBackend({
    logger: pino({ level: "debug" }, { write: (line) => logLines.push(line) }),
  });
  const hotel = await createTestProperty(backend);
  const urls = [(await createTestInvitation(hotel)).url, await requestPasswordLink(backend, hotel.admin.email)];
  const secrets = [...urls.map((url) => url.split("/").at(-1)), NEW_TEST_PASSWORD];
  const tablesBeforeUse = await listTablesContaining(backend, secrets);

  await Promise.all(urls.map((url) => submitAccountForm(url)));

  expect([...tablesBeforeUse, ...(await listTablesContaining(backend, secrets))]).toEqual([]);
  expect(logLines.join()).toContain("/set-password/:token");
  expect(logLines.join()).not.toMatch(new RegExp(secrets.join("|")));
});
