import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";
import { startKannel } from "@innlatch/dev/simulators/kannel";
import { MAX_SMS_LENGTH } from "@innlatch/domain";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { createKannelSmsSender } from "./kannel-sms-sender";

const CODE = "048213";
const BODY = `Your door code is ${CODE}`;
const PHONE_NUMBER = "+447700900123";

let kannel;
let recipientCount = 0;

beforeAll(async () => {
  kannel = await startKannel();
  return () => kannel.stop();
});

function createTestSender(overrides = {}) {
  const { url, username, password } = kannel;
  return createKannelSmsSender({ url, username, password, from: "Hotel Aurora", ...overrides });
}

async function expectDelivery(body, expectedMessage = {}) {
  const to = `+447700900${String(++recipientCount).padStart(3, "0")}`;
  await createTestSender().send(to, body);
  await expect
    .poll(() => kannel.listMessages().find((message) => message.to === to))
    .toMatchObject({ body, ...expectedMessage });
}

function captureSendError(overrides, to = PHONE_NUMBER) {
  return createTestSender(overrides)
    .send(to, BODY)
    .catch((error) => error);
}

function expectSafeError(error, code, message) {
  expect(error).toMatchObject({ name: "DeliveryError", code, message });
  expect(inspect(error, { depth: null })).not.toMatch(new RegExp(`${CODE}|${kannel.password}|cgi-bin`));
}

async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms`;
}

describe("delivery", () => {
  it("delivers a message from the configured sender", async () => {
    await expectDelivery(BODY, { from: "Hotel Aurora", encoding: "gsm", partCount: 1 });
  });

  it.each([
    ["ASCII punctuation", "x !\"#$%&'()*+,-./:;<=>?@[\\]^_{|}~"],
    ["the accents and symbols of the GSM alphabet", "£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€"],
    ["query string syntax", "B&B &to=+15550100&coding=1 100%25 #1"],
    ["a link on its own line", `${BODY}\nhttps://hotel.example/g/a_b-c`],
  ])("sends %s unchanged with GSM coding", async (_description, body) => {
    await expectDelivery(body, { encoding: "gsm" });
  });

  it.each([
    ["Polish", "Łukasz Żółć, pokój 101"],
    ["French", "François, l’hôtel à côté"],
    ["Cyrillic", "Ваш код 048213"],
    ["Arabic", "رمز الباب 048213"],
    ["Japanese", "山田様、暗証番号は048213です"],
    ["an emoji", "Welcome 🔑"],
    ["a backtick", "O`Brien"],
  ])("sends %s unchanged with UCS-2 coding", async (_description, body) => {
    await expectDelivery(body, { encoding: "ucs2" });
  });

  it("composes a decomposed accent and keeps GSM coding", async () => {
    await expectDelivery("Rene\u0301e", { body: "Renée", encoding: "gsm" });
  });

  it.each([
    ["GSM text", "Renée, room 101.\n", 3],
    ["GSM extension characters", "€{}[]", 5],
    ["Cyrillic text", "Ваш код 048213. ", 5],
    ["emoji", "🔑 a", 5],
  ])("delivers 320 characters of %s whole", async (_description, phrase, partCount) => {
    await expectDelivery(`${"".padEnd(MAX_SMS_LENGTH - 4, phrase)}/end`, { partCount });
  });

  it("leaves no code in Kannel's log files", async () => {
    await captureSendError({ password: "incorrect" });
    await expectDelivery(BODY);

    expect(await kannel.readLogFiles()).not.toContain(CODE);
  });
});

describe("failures", () => {
  it("throws rejected for a wrong password", async () => {
    const error = await captureSendError({ password: `${kannel.password}0` });

    expectSafeError(error, "rejected", "Kannel returned HTTP 403 (Authorization failed)");
  });

  it("throws rejected for a wrong path", async () => {
    const error = await captureSendError({ url: `${kannel.url}2` });

    expectSafeError(error, "rejected", "Kannel returned HTTP 404 (Unknown request)");
  });

  it("throws rejected for a recipient that is not a phone number", async () => {
    const error = await captureSendError({}, "reception");

    expectSafeError(error, "rejected", "Kannel returned HTTP 400 (expected 202)");
  });

  it("throws unavailable when Kannel is down", async () => {
    const stoppedKannel = await startKannel();
    await stoppedKannel.stop();

    const error = await captureSendError({ url: stoppedKannel.url });

    expectSafeError(error, "unavailable", "The request to Kannel failed (ECONNREFUSED)");
  });

  it.each([
    ["before the headers", () => undefined],
    ["in the body", (_request, response) => response.writeHead(503).write("Temporal")],
  ])("throws unavailable when the server hangs %s", async (_description, handleRequest) => {
    const error = await captureSendError({ url: await startHttpServer(handleRequest), timeoutMs: 200 });

    expectSafeError(error, "unavailable", "Kannel did not respond within 200 ms");
  });

  it.each([
    [200, "rejected"],
    [302, "rejected"],
    [429, "unavailable"],
    [503, "unavailable"],
  ])("maps HTTP %i from a proxy that echoes the URL to %s", async (status, code) => {
    const url = await startHttpServer((request, response) => {
      response.writeHead(status, { location: request.url }).end(request.url);
    });

    const error = await captureSendError({ url });

    expectSafeError(error, code, `Kannel returned HTTP ${status} (expected 202)`);
  });
});
