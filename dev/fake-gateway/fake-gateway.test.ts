import { once } from "node:events";
import { createTemporaryDirectory, waitUntil } from "@innlatch/gateway/testing/test-environment";
import { PAIRING_TOKEN, TestServer } from "@innlatch/gateway/testing/test-server";
import { pino } from "pino";
import { expect, it, onTestFinished, vi } from "vitest";
import { startFakeGateway } from "./fake-gateway";

async function startConnectedGateway() {
  const server = await TestServer.start();
  const createPairingToken = vi.fn(async () => PAIRING_TOKEN);
  const logLines = [];
  const gateway = await startFakeGateway({
    serverUrl: server.url,
    dataDirectory: await createTemporaryDirectory(),
    createPairingToken,
    logger: pino({}, { write: (line) => logLines.push(line) }),
  });
  onTestFinished(() => gateway.stop());
  await gateway.waitUntilConnected();
  return { server, gateway, createPairingToken, logLines };
}

it("does not pair again on restart", async () => {
  const { gateway, createPairingToken } = await startConnectedGateway();

  await gateway.restart();

  await gateway.waitUntilConnected();
  expect(createPairingToken).toHaveBeenCalledOnce();
});

it("closes the socket and fails new connections while disconnected", async () => {
  const { server, gateway, logLines } = await startConnectedGateway();

  gateway.setConnected(false);

  await once(server.socket, "close");
  await waitUntil(() => logLines.some((line) => line.includes("simulated network is disconnected")));
  expect(server.listMessages("handshake")).toHaveLength(1);
});

it("delivers the events of an outage after reconnecting", async () => {
  const { server, gateway, logLines } = await startConnectedGateway();
  gateway.driver.addDevice({ gatewayDeviceId: "lock", type: "lock" });
  gateway.setConnected(false);
  gateway.driver.jamLock("lock");
  await waitUntil(() => logLines.some((line) => line.includes("simulated network is disconnected")));

  gateway.setConnected(true);

  expect(await waitUntil(() => server.listPayloads("door_event")[0])).toMatchObject({ action: "jam" });
});
