import { escapeRegExp } from "es-toolkit";
import { expect, it, vi } from "vitest";
import { DEMO_PASSWORD } from "../demo/demo-logins";
import {
  createArrivingStay,
  createInHouseStay,
  createInstalledKeycode,
  createTestInvitation,
  createTestKeycode,
  enterKeypadCode,
  fetchGuestPage,
  listTablesMatching,
  NEW_TEST_PASSWORD,
  openTestStream,
  requestPasswordLink,
  setGatewayConnected,
  submitAccountForm,
  submitGuestCommand,
  waitForLockSyncStatus,
  waitForMessageResults,
  waitForOperations,
} from "../testing";
import { getUrlToken } from "./routes/route-values";
import { createPairingToken } from "./support/gateway-controls";
import { createGatewaySecret, GatewaySocket } from "./support/gateway-socket";
import { startIsolatedHotel } from "./support/isolated-hotel";
import { createLogRecorder } from "./support/log-recorder";

// Each test starts a backend, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

/** Six digits inside a hash, an id or a fraction of a second are a coincidence, so they do not match. */
function createSecretPattern(secrets) {
  const patterns = secrets.map((secret) =>
    /^\d{6}$/.test(secret) ? `(?<![0-9a-f.])${secret}(?![0-9a-f])` : escapeRegExp(secret),
  );
  return patterns.join("|");
}

async function exerciseKeycodes(hotel) {
  const stay = await createInHouseStay(hotel, { guestEmail: "elena@guest.example" });
  const keycode = await createInstalledKeycode(hotel, stay, { channels: ["sms", "email"] });
  enterKeypadCode(hotel, keycode.code);
  await waitForOperations(hotel, { action: "keypad_entry" });
  hotel.gateway.driver.setMode("reject");
  const { data: refusedKeycode } = await hotel.client.post(`/keycodes/${keycode.id}/resend`, { channels: ["sms"] });
  await waitForLockSyncStatus(hotel, refusedKeycode, "failed");
  await setGatewayConnected(hotel, false);
  const unacknowledgedKeycode = await createTestKeycode(hotel, stay);
  await waitForMessageResults(hotel, stay);
  await fetchGuestPage(stay);
  await submitGuestCommand(stay, hotel.lock, { action: "unlock" });
  return [keycode.code, refusedKeycode.code, unacknowledgedKeycode.code, getUrlToken(stay.guestUrl)];
}

async function exerciseCredentials(hotel) {
  const { backend, client, admin } = hotel;
  const wrongPassword = "a mistyped password";
  await client.post("/auth/login", { email: admin.email, password: wrongPassword });
  await client.post("/auth/login", Buffer.from(`{"password":"${wrongPassword}`), {
    headers: { "Content-Type": "application/json" },
  });
  const { data: session } = await client.post("/auth/login", { email: admin.email, password: DEMO_PASSWORD });
  const { data: nextSession } = await client.post("/auth/refresh", { refreshToken: session.refreshToken });
  const passwordUrl = await requestPasswordLink(backend, admin.email);
  const invitation = await createTestInvitation(hotel);
  await submitAccountForm(invitation.url);
  const pairingToken = await createPairingToken(hotel);
  const gatewaySecret = await createGatewaySecret(hotel, pairingToken);
  await GatewaySocket.connect(hotel, gatewaySecret);
  return [
    ...[DEMO_PASSWORD, NEW_TEST_PASSWORD, wrongPassword],
    ...[session, nextSession].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]),
    ...[passwordUrl, invitation.url].map(getUrlToken),
    ...[pairingToken, await createPairingToken(hotel), gatewaySecret],
  ];
}

/** Each sender throws an error that quotes its message. */
async function exerciseFailingSenders(hotel) {
  const { backend, client, admin } = hotel;
  vi.spyOn(backend.context.smsSender, "send").mockImplementation((_to, body) => Promise.reject(new Error(body)));
  const sendEmail = vi
    .spyOn(backend.context.mailer, "send")
    .mockImplementation(({ text }) => Promise.reject(new Error(text)));
  const stay = await createArrivingStay(hotel, 2);
  const keycode = await createTestKeycode(hotel, stay, { channels: ["sms"] });
  await client.post("/auth/forgot", { email: admin.email });
  await client.post(`/stays/${stay.id}/early-invitation`);
  const listFailedJobs = () =>
    backend.context.pool.query("SELECT task_identifier FROM graphile_worker.jobs WHERE last_error IS NOT NULL");
  await expect
    .poll(async () => (await listFailedJobs()).rows.map((job) => job.task_identifier))
    .toEqual(expect.arrayContaining(["send_password_reset", "deliver_message"]));
  const linkTokens = JSON.stringify(sendEmail.mock.calls).match(/[0-9a-f]{64}/g);
  return [keycode.code, getUrlToken(stay.guestUrl), ...linkTokens];
}

it.for([
  ["keycodes and guest links", exerciseKeycodes],
  ["passwords and tokens", exerciseCredentials],
  ["the content of failed messages", exerciseFailingSenders],
])("keeps %s out of the logs, tables, jobs, stream and export", async ([, exerciseSecrets]) => {
  const { logger, logLines } = createLogRecorder("trace");
  const hotel = await startIsolatedHotel({ logger });
  const stream = await openTestStream(hotel);

  const pattern = createSecretPattern(await exerciseSecrets(hotel));

  const { data: csv } = await hotel.client.get("/operations.csv");
  const outputs = [...logLines, ...stream.events.map((event) => JSON.stringify(event)), csv];
  expect(logLines.join()).toContain('"name":"gateway"');
  expect(outputs.filter((output) => new RegExp(pattern).test(output))).toEqual([]);
  expect(await listTablesMatching(hotel.backend, pattern)).toEqual([]);
});
