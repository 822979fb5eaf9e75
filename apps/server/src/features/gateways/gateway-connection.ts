import { randomUUID } from "node:crypto";
import {
  CONNECTION_IDLE_TIMEOUT_MS,
  gatewayMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  type GatewayEvent,
  type GatewayMessage,
} from "@innlatch/contracts/gateway";
import { chunk } from "es-toolkit";
import PQueue from "p-queue";
import type { WebSocket } from "@fastify/websocket";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { isTransientDatabaseError } from "../../database/transient-errors";
import type { PropertyEvent } from "../../events/property-events";
import type { ServerContext } from "../../server-context";
import { listPendingCommandRows } from "../commands/command-repository";
import { markUnreportedDevicesOffline, storeDeviceReports } from "../devices/device-report-service";
import { updateKeycodeRows } from "../keycodes/keycode-repository";
import { applyGatewayEvents, deferEvent } from "./gateway-events";
import {
  findGatewayByConnection,
  findGatewayByProperty,
  updateGatewayRow,
  type ConnectionKey,
  type GatewayRow,
} from "./gateway-repository";
import { GatewaySender } from "./gateway-sender";
import { markGatewayConnected, markGatewayDisconnected } from "./gateway-status";

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
/** Bounds how long a backlog of events holds the property lock. */
const MAX_EVENTS_PER_TRANSACTION = 25;

/** Closes the socket with `message` as the reason. */
class ProtocolError extends Error {}

function parseGatewayMessage(data: Buffer): GatewayMessage {
  try {
    return gatewayMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    throw new ProtocolError("The message does not match the protocol schema");
  }
}

/** One gateway socket. Any failure closes it: the gateway then reconnects, resends its events and gets a snapshot. */
export class GatewayConnection {
  private readonly key: ConnectionKey;
  private readonly sender: GatewaySender;
  private readonly inboundQueue = new PQueue({ concurrency: 1 });
  /** Paused until the handshake. */
  private readonly outboundQueue = new PQueue({ concurrency: 1, autoStart: false });
  private readonly connectedAt = new Date();
  private lastMessageAt = new Date();
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly gateway: GatewayRow,
    private readonly socket: WebSocket,
    /** Resolves with null while the gateway is within its message rate. */
    private readonly countMessage: () => Promise<number | null>,
  ) {
    this.key = { propertyId: gateway.propertyId, connectionId: randomUUID() };
    this.sender = new GatewaySender(context.database, gateway.propertyId, socket);
  }

  start(): void {
    const { context, socket } = this;
    this.idleTimer = setTimeout(() => socket.terminate(), CONNECTION_IDLE_TIMEOUT_MS);
    const unsubscribe = context.eventBus.subscribe(this.key.propertyId, {
      onEvent: (event) => this.handlePropertyEvent(event),
      onReconnect: () => this.sendFullState(),
    });
    this.sendFullState();

    socket.on("message", (data: Buffer) => {
      this.lastMessageAt = new Date();
      this.idleTimer?.refresh();
      // Backpressure: reading resumes when the queue is idle.
      socket.pause();
      this.enqueueTask(this.inboundQueue, () => this.handleMessage(parseGatewayMessage(data)));
    });
    this.inboundQueue.on("idle", () => socket.resume());

    context.backgroundTasks.startTask("gateway_connection", async () => {
      await new Promise((resolve) => socket.once("close", resolve));
      clearTimeout(this.idleTimer);
      unsubscribe();
      await Promise.all([this.inboundQueue.onIdle(), this.outboundQueue.start().onIdle()]);
      await markGatewayDisconnected(context.database, this.key, this.lastMessageAt);
    });
  }

  private enqueueTask(queue: PQueue, runTask: () => Promise<void>): void {
    void queue.add(async () => {
      if (this.socket.readyState !== this.socket.OPEN) {
        return;
      }
      try {
        await runTask();
      } catch (error) {
        this.closeWithError(error);
      }
    });
  }

  private closeWithError(error: unknown): void {
    const gatewayId = this.gateway.id;
    if (error instanceof ProtocolError) {
      this.context.logger.warn({ gatewayId }, `Closing the gateway socket: ${error.message}`);
      this.socket.close(POLICY_VIOLATION_CLOSE_CODE, error.message);
    } else {
      this.context.logger.error({ gatewayId, err: error }, "Closing the gateway socket after an unexpected error");
      this.socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  private sendFullState(): void {
    this.enqueueTask(this.outboundQueue, async () => {
      await this.getCurrentGateway();
      await this.sender.sendCompleteSnapshot();
      await this.sender.sendNewCommands();
    });
  }

  private handlePropertyEvent(event: PropertyEvent): void {
    if (event.type === "commands_created") {
      this.enqueueTask(this.outboundQueue, () => this.sender.sendNewCommands());
    } else if (event.type === "keycode_targets_changed") {
      this.sender.markKeycodesChanged(event.ids);
      this.enqueueTask(this.outboundQueue, () => this.sender.sendChangedKeycodes());
    } else if (event.type === "entities_changed" && event.entities.includes("property")) {
      this.enqueueTask(this.outboundQueue, async () => {
        await this.getCurrentGateway();
      });
    }
  }

  private async getCurrentGateway(database = this.context.database): Promise<GatewayRow> {
    const gateway = await findGatewayByConnection(database, this.key);
    if (gateway === undefined) {
      throw new ProtocolError("The connection has been replaced or revoked");
    }
    return gateway;
  }

  private enqueueTransaction(runStatements: (transaction: Transaction) => Promise<void>): Promise<void> {
    const { database, gatewayTransactionQueue } = this.context;
    return gatewayTransactionQueue.add(() => runPropertyTransaction(database, this.key.propertyId, runStatements));
  }

  /** Only the current connection may write, so a replaced gateway cannot affect the property. */
  private runTransaction(
    runStatements: (transaction: Transaction, gateway: GatewayRow) => Promise<void>,
  ): Promise<void> {
    return this.enqueueTransaction(async (transaction) => {
      const gateway = await this.getCurrentGateway(transaction);
      // Heartbeats wait behind a backlog, so progress on the backlog counts as activity.
      this.idleTimer?.refresh();
      if (Date.now() - Number(gateway.lastSeenAt) > HEARTBEAT_INTERVAL_MS) {
        await updateGatewayRow(transaction, gateway.id, { lastSeenAt: new Date() });
      }
      await runStatements(transaction, gateway);
    });
  }

  /** An event that fails by itself is deferred, because the gateway would resend it ahead of every later event. */
  private async storeEvents(events: GatewayEvent[]): Promise<void> {
    try {
      await this.runTransaction((transaction, gateway) => applyGatewayEvents(transaction, gateway, events));
    } catch (error) {
      if (error instanceof ProtocolError || isTransientDatabaseError(error)) {
        throw error;
      }
      if (events.length === 1) {
        this.context.logger.error({ gatewayId: this.gateway.id, events, err: error }, "A gateway event failed");
        await this.runTransaction((transaction, gateway) =>
          applyGatewayEvents(transaction, gateway, events, deferEvent),
        );
        return;
      }
      for (const event of events) {
        await this.storeEvents([event]);
      }
    }
  }

  private async acceptHandshake(storeId: string, softwareVersion: string): Promise<void> {
    const { propertyId, connectionId } = this.key;
    await this.enqueueTransaction(async (transaction) => {
      const gateway = await findGatewayByProperty(transaction, propertyId);
      if (gateway?.id !== this.gateway.id) {
        throw new ProtocolError("The gateway's secret has been revoked");
      }
      await markGatewayConnected(transaction, gateway, { connectionId, storeId, softwareVersion });
      this.sender.skipCommands(await listPendingCommandRows(transaction, propertyId));
    });
    this.sender.sendServerTime();
    this.outboundQueue.start();
  }

  private async handleMessage(message: GatewayMessage): Promise<void> {
    const { propertyId } = this.key;
    if ((await this.countMessage()) !== null) {
      throw new ProtocolError(
        `Exceeded the limit of ${this.context.settings.rateLimits.perGateway} messages per minute`,
      );
    }
    const isAwaitingHandshake = this.outboundQueue.isPaused;
    if (isAwaitingHandshake !== (message.type === "handshake")) {
      throw new ProtocolError("handshake must be the first message and must be sent once");
    }

    switch (message.type) {
      case "handshake":
        await this.acceptHandshake(message.storeId, message.softwareVersion);
        break;
      case "heartbeat":
        this.sender.sendServerTime();
        await this.runTransaction(async (transaction, gateway) => {
          await updateGatewayRow(transaction, gateway.id, { lastSeenAt: new Date() });
          await markUnreportedDevicesOffline(transaction, propertyId, this.connectedAt);
        });
        break;
      case "device_states":
        await this.runTransaction((transaction) => storeDeviceReports(transaction, propertyId, message.devices));
        break;
      case "keycode_ack": {
        const keycodeIds = [...message.storedKeycodeIds, ...message.missingKeycodeIds];
        if (keycodeIds.length > 0) {
          await this.runTransaction((transaction) =>
            updateKeycodeRows(transaction, propertyId, keycodeIds, { encryptedCode: null }),
          );
        }
        break;
      }
      case "events":
        for (const events of chunk(message.events, MAX_EVENTS_PER_TRANSACTION)) {
          await this.storeEvents(events);
          this.sender.sendMessage({ type: "events_ack", sequence: Math.max(...events.map((event) => event.sequence)) });
        }
        break;
    }
  }
}
