import { once } from "node:events";
import { inspect } from "node:util";
import { expect, it, onTestFinished } from "vitest";
import { WebSocketServer } from "ws";
import { startDriverHarness } from "../testing/driver-harness";
import { createZwaveDriver } from "./zwave-driver";

// A scripted server produces the faults that the real Z-Wave JS server cannot be made to produce.

const SWITCH_ID = "zwave-00000001-2-switch";
const CODE = "048213";
const SWITCH_VALUE_ID = { commandClass: 37, endpoint: 0, property: "currentValue" };
const SWITCH_NODE = createNodeState(2, { ...SWITCH_VALUE_ID, value: false });

function createNodeState(nodeId, value) {
  return { nodeId, status: 4, ready: true, values: [{ ...value, metadata: {} }] };
}

/** `getNodeResponse` answers the requests that use the radio. Without it they stay unanswered. */
async function startScriptedServer(options = {}) {
  const { maxSchemaVersion = 52, autoPong = true, nodes = [SWITCH_NODE], getNodeResponse, timings } = options;
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0, autoPong });
  const sockets = [];
  server.on("connection", (socket) => {
    sockets.push(socket);
    socket.send(JSON.stringify({ type: "version", maxSchemaVersion }));
    socket.on("message", (data) => {
      const { messageId, command, nodeId } = JSON.parse(data);
      const response = command.startsWith("node.")
        ? getNodeResponse?.(nodeId)
        : { success: true, result: { state: { controller: { homeId: 1 }, nodes }, supported: false } };
      if (response) {
        socket.send(JSON.stringify({ type: "result", messageId, ...response }));
      }
    });
  });
  await once(server, "listening");
  onTestFinished(() => server.close());

  const url = `ws://127.0.0.1:${server.address().port}`;
  const harness = startDriverHarness((logger) =>
    createZwaveDriver({ url, logger, timings: { reconnectDelayMs: 10, ...timings } }),
  );
  return { ...harness, sockets, sendEvent: (event) => sockets[0].send(JSON.stringify({ type: "event", event })) };
}

async function startConnectedDriver(options) {
  const harness = await startScriptedServer(options);
  await harness.waitForReport(SWITCH_ID, { online: true });
  return harness;
}

it("logs an outdated server once and keeps retrying", async () => {
  const { sockets, logLines } = await startScriptedServer({ maxSchemaVersion: 44 });

  await expect.poll(() => sockets.length).toBeGreaterThan(2);

  expect(logLines).toEqual([expect.stringContaining("maxSchemaVersion (44) must be at least 52")]);
});

it("reconnects when the server stops answering pings", async () => {
  const { sockets } = await startScriptedServer({ autoPong: false, timings: { heartbeatIntervalMs: 100 } });

  await expect.poll(() => sockets.length).toBeGreaterThan(1);
});

it("reconnects for a new state dump when Z-Wave JS restarts its driver", async () => {
  const { sendEvent, reports } = await startConnectedDriver();

  sendEvent({ source: "driver", event: "driver ready" });

  await expect.poll(() => reports.map((report) => report.online)).toEqual([true, false, true]);
});

it("reports an excluded node as offline", async () => {
  const harness = await startConnectedDriver();

  harness.sendEvent({ source: "controller", event: "node removed", node: SWITCH_NODE, reason: 0 });

  await harness.waitForReport(SWITCH_ID, { online: false });
});

it("polls a lock although every poll of an earlier node fails", async () => {
  const lockMode = { commandClass: 98, property: "currentMode", value: 255 };

  const harness = await startScriptedServer({
    nodes: [createNodeState(2, lockMode), createNodeState(3, lockMode)],
    getNodeResponse: (nodeId) => (nodeId === 2 ? { success: false } : { success: true, result: { value: 0 } }),
  });

  await harness.waitForReport("zwave-00000001-3-lock", { state: { isLocked: false } });
});

it("skips malformed messages without logging their content", async () => {
  const harness = await startConnectedDriver();

  harness.sockets[0].send(`{"userCode": ${CODE}`);
  harness.sendEvent({ source: "node", event: "value updated", nodeId: 2, args: CODE });
  harness.sendEvent({
    source: "node",
    event: "value updated",
    nodeId: 2,
    args: { ...SWITCH_VALUE_ID, newValue: true },
  });

  await harness.waitForReport(SWITCH_ID, { state: { isOn: true } });
  expect(harness.logLines).toEqual([expect.stringContaining("Connected to the Z-Wave JS server")]);
});

it.each([
  ["an error that quotes a code", { success: false, errorCode: "unknown_error", message: `Bad code ${CODE}` }],
  ["a failed supervised command", { success: true, result: { result: { status: 2, message: CODE } } }],
  ["an unexpected result", { success: true, result: CODE }],
])("rejects with refused and no server text after %s", async (_description, commandResponse) => {
  const harness = await startConnectedDriver({ getNodeResponse: () => commandResponse });

  const error = await harness.executeCommand(SWITCH_ID, { action: "turn_on" }).catch((caughtError) => caughtError);

  expect(error).toMatchObject({ name: "DriverError", code: "refused" });
  expect(inspect(error)).not.toContain(CODE);
});

it.each([
  ["the connection drops", (harness) => harness.sockets[0].terminate()],
  ["the driver stops", (harness) => harness.driver.stop()],
])("rejects a command in flight with timeout when %s", async (_description, interruptCommand) => {
  const harness = await startConnectedDriver();
  const result = harness.executeCommand(SWITCH_ID, { action: "turn_on" });

  interruptCommand(harness);

  await expect(result).rejects.toMatchObject({ code: "timeout" });
});
