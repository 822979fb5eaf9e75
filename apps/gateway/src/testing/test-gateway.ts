import type { CommandError, LockSyncStatus } from "@innlatch/contracts";
import type { CommandMessage, GatewayEventPayload, GatewayMessage, SnapshotKeycode } from "@innlatch/contracts/gateway";
import { FakeDeviceDriver } from "@innlatch/dev/fake-gateway/fake-device-driver";
import { COMMAND_TIMEOUT_MS } from "@innlatch/domain";
import { pino } from "pino";
import { onTestFinished, vi } from "vitest";
import { pairGateway, startGateway, type Gateway } from "../gateway";
import { createTemporaryDirectory, useFakeClock, waitUntil } from "./test-environment";
import { LOCK_ID } from "./test-keycodes";
import { PAIRING_TOKEN, TestServer } from "./test-server";

const RECONNECT_DELAY_MS = 100;

/** The real gateway on a fake driver with one lock, LOCK_ID, and the actions that tests perform on it. */
export class TestGateway {
  readonly driver = new FakeDeviceDriver();
  readonly logLines: string[] = [];
  /** Null until the current connection attempt succeeds or fails. */
  isConnected: boolean | null = null;
  private gateway: Gateway | null = null;
  private requestCount = 0;

  constructor(
    private readonly server: TestServer,
    public dataDirectory: string,
  ) {
    this.driver.addDevice({ gatewayDeviceId: LOCK_ID, type: "lock" });
  }

  async pair(): Promise<void> {
    await pairGateway({ serverUrl: this.server.url, token: PAIRING_TOKEN, dataDirectory: this.dataDirectory });
  }

  /** Resolves when the first connection attempt has succeeded or failed. */
  async start(): Promise<void> {
    this.isConnected = null;
    this.gateway = await startGateway({
      dataDirectory: this.dataDirectory,
      drivers: [this.driver],
      logger: pino({ level: "trace", base: null, timestamp: false }, { write: (line) => this.logLines.push(line) }),
      reconnectBackoff: { initialDelayMs: RECONNECT_DELAY_MS, maxDelayMs: RECONNECT_DELAY_MS },
      onConnectionChange: (isConnected) => {
        this.isConnected = isConnected;
      },
    });
    await waitUntil(() => this.isConnected !== null);
  }

  async stop(): Promise<void> {
    await this.gateway?.stop();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Closes the connection and makes the server reject new ones until `reconnect`. */
  async disconnect(): Promise<void> {
    this.server.rejectionStatus = 503;
    this.server.socket?.close();
    await waitUntil(() => this.isConnected === false);
  }

  /** Advances the clock until the gateway has connected. */
  async reconnect(): Promise<void> {
    this.server.rejectionStatus = null;
    while (this.isConnected !== true) {
      await this.attemptConnection();
    }
  }

  /** Advances the clock by `delayMs` and waits for the outcome of the connection attempt that this starts. */
  async attemptConnection(delayMs = RECONNECT_DELAY_MS): Promise<void> {
    this.isConnected = null;
    vi.advanceTimersByTime(delayMs);
    await waitUntil(() => this.isConnected !== null);
  }

  /** Resolves with the `keycode_ack`. */
  sendSnapshot(keycodes: SnapshotKeycode[], { isComplete = true } = {}): Promise<GatewayMessage> {
    const revision = ++this.requestCount;
    this.server.send({ type: "keycode_snapshot", revision, isComplete, keycodes });
    return waitUntil(() => this.server.listMessages("keycode_ack").find((ack) => ack.revision === revision));
  }

  /** Sends a complete snapshot and waits until each keycode is confirmed. */
  async installKeycodes(...keycodes: SnapshotKeycode[]): Promise<void> {
    await this.sendSnapshot(keycodes);
    await Promise.all(keycodes.map((keycode) => this.waitForSyncStatus(keycode, "confirmed")));
  }

  listSyncEvents(keycode: SnapshotKeycode): Extract<GatewayEventPayload, { type: "lock_sync" }>[] {
    return this.server.listPayloads("lock_sync").filter((event) => event.keycodeId === keycode.id);
  }

  /** Resolves with the keycode's latest `lock_sync` event once it has `status`. */
  waitForSyncStatus(keycode: SnapshotKeycode, status: LockSyncStatus): Promise<GatewayEventPayload> {
    return waitUntil(() => {
      const event = this.listSyncEvents(keycode).at(-1);
      return event?.status === status && event;
    });
  }

  /** Unlocks LOCK_ID by default. Resolves with the error of the `command_result`. */
  async sendCommand(overrides: Partial<CommandMessage> = {}): Promise<CommandError | null> {
    const operationId = String(++this.requestCount);
    this.server.send({
      type: "command",
      operationId,
      gatewayDeviceId: LOCK_ID,
      command: { action: "unlock" },
      expiresAt: this.server.getInstant(COMMAND_TIMEOUT_MS),
      relockDelayMs: null,
      ...overrides,
    });
    const result = await waitUntil(() =>
      this.server.listPayloads("command_result").find((event) => event.operationId === operationId),
    );
    return result.error;
  }

  /** A round trip through the outbox, after which the server has every earlier event. */
  async drainEvents(): Promise<void> {
    await this.sendCommand({ gatewayDeviceId: "unknown-device" });
  }

  getSlots(gatewayDeviceId = LOCK_ID): Record<string, string> {
    return this.driver.getDevice(gatewayDeviceId).slots;
  }
}

/** Starts a server and a paired, connected gateway on a fake clock. They stop when the test finishes. */
export async function startTestGateway(): Promise<{
  server: TestServer;
  gateway: TestGateway;
  driver: FakeDeviceDriver;
}> {
  useFakeClock();
  const server = await TestServer.start();
  const gateway = new TestGateway(server, await createTemporaryDirectory());
  onTestFinished(() => gateway.stop());
  await gateway.pair();
  await gateway.start();
  await waitUntil(() => server.listMessages("device_states").length > 0);
  return { server, gateway, driver: gateway.driver };
}
