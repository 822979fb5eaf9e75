import { randomUUID } from "node:crypto";
import { CONNECTION_IDLE_TIMEOUT_MS, gatewayMessageSchema, type GatewayMessage } from "@innlatch/contracts/gateway";
import type { WebSocket } from "@fastify/websocket";
import PQueue from "p-queue";
import type { PropertyEvent } from "../../events/property-events";
import type { ServerContext } from "../../server-context";
import { GatewayReceiver } from "./gateway-receiver";
import { findGatewayByConnection, type ConnectionKey, type GatewayRow } from "./gateway-repository";
import { GatewaySender } from "./gateway-sender";
import { markGatewayDisconnected } from "./gateway-status";
import { ProtocolError, ReplacedConnectionError } from "./protocol-error";

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
/** The socket is not read while this many messages wait to be stored. */
const MAX_WAITING_MESSAGE_COUNT = 4;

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
  private readonly receiver: GatewayReceiver;
  private readonly inboundQueue = new PQueue({ concurrency: 1 });
  private readonly storageQueue = new PQueue({ concurrency: 1 });
  /** Paused until the handshake. */
  private readonly outboundQueue = new PQueue({ concurrency: 1, autoStart: false });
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
    this.receiver = new GatewayReceiver(context, gateway.id, this.key, {
      // Heartbeats wait behind a backlog, so progress on the backlog counts as activity.
      onCommit: () => this.idleTimer?.refresh(),
      onEventsStored: (sequence) => this.sender.sendMessage({ type: "events_ack", sequence }),
    });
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
      await Promise.all([this.inboundQueue.onIdle(), this.storageQueue.onIdle(), this.outboundQueue.start().onIdle()]);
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
      await this.assertCurrentConnection();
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
      this.enqueueTask(this.outboundQueue, () => this.assertCurrentConnection());
    }
  }

  private async assertCurrentConnection(): Promise<void> {
    if ((await findGatewayByConnection(this.context.database, this.key)) === undefined) {
      throw new ReplacedConnectionError();
    }
  }

  private async handleMessage(message: GatewayMessage): Promise<void> {
    if ((await this.countMessage()) !== null) {
      throw new ProtocolError(
        `Exceeded the limit of ${this.context.settings.rateLimits.perGateway} messages per minute`,
      );
    }
    const isAwaitingHandshake = this.outboundQueue.isPaused;
    if (isAwaitingHandshake !== (message.type === "handshake")) {
      throw new ProtocolError("handshake must be the first message and must be sent once");
    }

    if (message.type === "handshake") {
      this.sender.skipCommands(await this.receiver.storeHandshake(message));
      this.sender.sendServerTime();
      this.outboundQueue.start();
    } else if (message.type === "heartbeat") {
      this.enqueueTask(this.storageQueue, () => {
        this.sender.sendServerTime();
        return this.receiver.storeHeartbeat();
      });
    } else {
      this.receiver.addToBacklog(message);
      this.enqueueTask(this.storageQueue, () => this.receiver.storeBacklog());
    }
    await this.storageQueue.onSizeLessThan(MAX_WAITING_MESSAGE_COUNT);
  }
}
