import { pino } from "pino";
import { expect, it, onTestFinished, vi } from "vitest";
import { pairGateway, startGateway } from "../gateway";
import { createTemporaryDirectory } from "../testing/test-environment";
import { PAIRING_TOKEN, TestServer } from "../testing/test-server";
import { readCredentials } from "./credentials";

async function createPairingOptions() {
  const server = await TestServer.start();
  return { serverUrl: server.url, token: PAIRING_TOKEN, dataDirectory: await createTemporaryDirectory() };
}

it("posts the public key without the private key", async () => {
  const options = await createPairingOptions();
  const fetchSpy = vi.spyOn(globalThis, "fetch");
  onTestFinished(() => fetchSpy.mockRestore());

  await pairGateway(options);

  const { publicKey } = JSON.parse(fetchSpy.mock.calls[0][1].body);
  expect(Object.keys(publicKey).sort()).toEqual(["crv", "kty", "x", "y"]);
});

it("accepts a token with surrounding whitespace and a URL with a trailing slash", async () => {
  const options = await createPairingOptions();

  const pairing = await pairGateway({ ...options, token: ` ${PAIRING_TOKEN}\n`, serverUrl: `${options.serverUrl}/` });

  expect(pairing.propertyName).toBe("Harbour House");
});

it("keeps the existing credentials when the token is rejected", async () => {
  const options = await createPairingOptions();
  await pairGateway(options);
  const credentials = await readCredentials(options.dataDirectory);

  await expect(pairGateway({ ...options, token: "expired" })).rejects.toThrow("invalid, expired or already used");

  expect(await readCredentials(options.dataDirectory)).toEqual(credentials);
});

it("names the status when the URL is not an Innlatch server", async () => {
  const options = await createPairingOptions();

  await expect(pairGateway({ ...options, serverUrl: `${options.serverUrl}/blog` })).rejects.toThrow("HTTP 404");
});

it("refuses to start an unpaired gateway", async () => {
  const options = { dataDirectory: await createTemporaryDirectory(), drivers: [], logger: pino({ enabled: false }) };

  await expect(startGateway(options)).rejects.toThrow("Run the pair command first");
});
