import { CONNECTION_IDLE_TIMEOUT_MS, GATEWAY_SUBPROTOCOL, HEARTBEAT_INTERVAL_MS } from "@innlatch/contracts/gateway";
import { expect, it, vi } from "vitest";
import { waitUntil } from "../testing/test-environment";
import { startTestGateway } from "../testing/test-gateway";

it("requests the subprotocol and sends the handshake first", async () => {
  const { server } = await startTestGateway();

  expect(server.socket.protocol).toBe(GATEWAY_SUBPROTOCOL);
  expect(server.messages[0].type).toBe("handshake");
});

it("keeps one connection alive with a heartbeat every 15 s", async () => {
  const { server, gateway } = await startTestGateway();

  for (let heartbeatCount = 1; heartbeatCount <= 4; heartbeatCount += 1) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await gateway.drainEvents();
  }

  expect(server.listMessages("heartbeat")).toHaveLength(4);
  expect(server.listMessages("handshake")).toHaveLength(1);
});

it("closes a connection that is silent for the idle timeout", async () => {
  const { server, gateway } = await startTestGateway();
  server.shouldSendServerTime = false;

  vi.advanceTimersByTime(CONNECTION_IDLE_TIMEOUT_MS);

  await waitUntil(() => !gateway.isConnected);
  expect(gateway.logLines.join()).toContain(`No message for ${CONNECTION_IDLE_TIMEOUT_MS} ms`);
});

it("reconnects after failed attempts", async () => {
  const { server, gateway } = await startTestGateway();
  await gateway.disconnect();
  await gateway.attemptConnection();

  await gateway.reconnect();

  expect(server.listMessages("handshake")).toHaveLength(2);
});

it("logs a repeated connection failure once", async () => {
  const { gateway } = await startTestGateway();
  await gateway.disconnect();

  await gateway.attemptConnection();
  await gateway.attemptConnection();

  expect(gateway.logLines.filter((line) => line.includes("HTTP 503"))).toHaveLength(1);
});

it.each(["not JSON", '{"type":"keycode_snapshot"}'])("closes the connection on invalid message %s", async (text) => {
  const { server, gateway } = await startTestGateway();

  server.socket.send(text);

  await waitUntil(() => !gateway.isConnected);
  expect(gateway.logLines.join()).toContain("Server message violates");
});
