import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, vi } from "vitest";
import {
  createTestKeycode,
  createTestStay,
  fetchMessageLogs,
  fetchOperations,
  verifyTestHistory,
  waitForLockSyncStatus,
  waitForMessageResults,
  waitForOperationResult,
} from "../testing";
import { it } from "../testing/api-test";
import { startServerProcess } from "../testing/server-process";
import { holdLock, holdPropertyLock } from "./support/database-faults";
import { listLockCodes, replaceGateway } from "./support/gateway-controls";
import { createRemoteClient } from "./support/remote-clients";
import { startSilentServer, TcpProxy } from "./support/tcp-servers";

// Each test starts a server process, which is slow on a busy machine.
vi.setConfig({ testTimeout: 90_000 });

/** A second server process for the test to kill. `hotel.backend` is the process that survives. */
async function startSecondServer(hotel, smsUrl) {
  const server = await startServerProcess(hotel.backend.databaseUrl, smsUrl);
  onTestFinished(() => server.kill());
  return { ...server, ...createRemoteClient(server, hotel) };
}

/** Connects the gateway to `server` through a load balancer that sends its next connection to the surviving process. */
async function connectGatewayTo(server, hotel) {
  const getAddress = ({ url }) => ({ host: "127.0.0.1", port: Number(new URL(url).port) });
  const loadBalancer = await TcpProxy.start(getAddress(server));
  const connectedHotel = await replaceGateway(hotel, { serverUrl: `http://127.0.0.1:${loadBalancer.port}` });
  loadBalancer.target = getAddress(hotel.backend);
  return connectedHotel;
}

describe("SIGKILL of the server", () => {
  it("before an issue commits leaves nothing, so a retry with the same key issues the code", async ({ hotel }) => {
    const server = await startSecondServer(hotel);
    const stay = await createTestStay(hotel);
    const body = { stayId: stay.id, spaceIds: [stay.roomId], channels: ["sms"] };
    const options = { headers: { "Idempotency-Key": randomUUID() } };
    // The issue reads the templates after it has written the keycode and its operations.
    const lock = await holdLock(hotel.backend, "LOCK TABLE templates");
    const interruptedRequest = Promise.allSettled([server.client.post("/keycodes", body, options)]);
    await lock.waitForBlockedSessions();

    await server.kill();
    await lock.commit();
    const { data: keycode } = await hotel.client.post("/keycodes", body, options);

    expect(await interruptedRequest).toMatchObject([{ status: "rejected" }]);
    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(listLockCodes(hotel)).toEqual([keycode.code]);
    expect(await fetchOperations(hotel, { action: "keycode_issue" })).toHaveLength(1);
  });

  it("after an issue commits keeps the code and fails its unsent message", async ({ hotel }) => {
    const server = await startSecondServer(hotel, `http://127.0.0.1:${await startSilentServer()}`);
    const stay = await createTestStay(hotel);
    await connectGatewayTo(server, hotel);
    const keycode = await createTestKeycode(server, stay, { channels: ["sms"] });

    await server.kill();
    const [queuedMessage] = await fetchMessageLogs(hotel, stay);
    await hotel.backend.context.pool.query("UPDATE message_logs SET expires_at = now() WHERE id = $1", [
      queuedMessage.id,
    ]);

    await waitForLockSyncStatus(hotel, keycode, "confirmed");
    expect(listLockCodes(hotel)).toEqual([keycode.code]);
    expect(await waitForMessageResults(hotel, stay)).toMatchObject([{ error: "interrupted", isResendable: true }]);
  });

  it("before a command's result commits records that result once, without repeating the command", async ({ hotel }) => {
    const server = await startSecondServer(hotel);
    await connectGatewayTo(server, hotel);
    let finishCommand;
    const executeCommand = vi.spyOn(hotel.gateway.driver, "executeCommand");
    executeCommand.mockImplementationOnce(() => new Promise((resolve) => (finishCommand = resolve)));
    const { data: operation } = await server.client.post(`/devices/${hotel.lock.id}/commands`, { action: "lock" });
    await expect.poll(() => finishCommand).toBeDefined();
    const lock = await holdPropertyLock(hotel);
    finishCommand();
    await lock.waitForBlockedSessions();

    await server.kill();
    await lock.commit();

    const listResults = () => fetchOperations(hotel, { action: "lock", result: "done" });
    await expect.poll(listResults).toMatchObject([{ actorId: operation.actorId }]);
    expect(executeCommand).toHaveBeenCalledOnce();
    expect(await verifyTestHistory(hotel)).toMatchObject({ isValid: true });
  });

  it("times out a command for its gateway, which never runs after the reconnection", async ({ hotel }) => {
    const server = await startSecondServer(hotel);
    const { gateway } = await connectGatewayTo(server, hotel);
    const executeCommand = vi.spyOn(gateway.driver, "executeCommand");
    // The lock keeps the server from recording the disconnection before it is killed.
    const lock = await holdPropertyLock(hotel);
    gateway.setConnected(false);
    await server.kill();
    await lock.commit();

    const { data: operation } = await hotel.client.post(`/devices/${hotel.lock.id}/commands`, { action: "unlock" });
    gateway.setConnected(true);
    await gateway.waitUntilConnected();

    expect(await waitForOperationResult(hotel, operation)).toMatchObject({ result: "failed", error: "timeout" });
    expect(executeCommand).not.toHaveBeenCalled();
  });
});
