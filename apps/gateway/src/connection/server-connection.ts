import type { Agent } from "node:http";
import {
  CONNECTION_IDLE_TIMEOUT_MS,
  GATEWAY_SUBPROTOCOL,
  HEARTBEAT_INTERVAL_MS,
  serverMessageSchema,
  type GatewayMessage,
  type ServerMessage,
} from "@innlatch/contracts/gateway";
import { WebSocket } from "ws";
import packageJson from "../../package.json" with { type: "json" };
import { parseJson } from "../parse-json";
import type { ServerClock } from "../time/server-clock";

const UPGRADE_TIMEOUT_MS = 10_000;

export interface MessageSender {
  send(message: GatewayMessage): void;
}

export interface ConnectionClosure {
  reason: string;
  /** The server answered the upgrade request with HTTP 401. */
  isUnauthorized: boolean;
}

export interface ConnectionListener {
  /** The server has answered the handshake, and the clock is synchronized. */
  onReady(connection: ServerConnection): void;
  onMessage(message: Exclude<ServerMessage, { type: "server_time" }>, connection: ServerConnection): void;
  /** Also called for a connection that never became ready. */
  onClose(closure: ConnectionClosure): void;
}

export interface ServerConnectionOptions {
  /** An https: URL is dialed as wss:, and an http: URL as ws:. */
  url: URL;
  secret: string;
  storeId: string;
  agent: Agent | undefined;
  clock: ServerClock;
}

/** One WebSocket connection: handshake, heartbeat, idle timeout and message validation. */
export class ServerConnection implements MessageSender {
  private readonly socket: WebSocket;
  /** The monotonic send time of each handshake or heartbeat that awaits its `server_time`. */
  private readonly requestTimesMs: number[] = [];
  private heartbeatInterval: NodeJS.Timeout | undefined;
  private idleTimeout: NodeJS.Timeout | undefined;
  private closure: ConnectionClosure | null = null;
  private isReady = false;

  constructor(
    private readonly options: ServerConnectionOptions,
    private readonly listener: ConnectionListener,
  ) {
    this.socket = new WebSocket(options.url.href, GATEWAY_SUBPROTOCOL, {
      agent: options.agent,
      handshakeTimeout: UPGRADE_TIMEOUT_MS,
      headers: { authorization: `Bearer ${options.secret}` },
    });
    this.socket.on("open", () => this.handleOpen());
    this.socket.on("message", (data: Buffer) => this.handleMessage(data.toString()));
    this.socket.on("error", (error) => this.close(String(error)));
    this.socket.on("unexpected-response", (_request, { statusCode }) => {
      this.closure ??= { reason: `HTTP ${String(statusCode)}`, isUnauthorized: statusCode === 401 };
      this.socket.terminate();
    });
    this.socket.on("close", (closeCode) => {
      clearInterval(this.heartbeatInterval);
      clearTimeout(this.idleTimeout);
      listener.onClose(this.closure ?? { reason: `Close code ${closeCode}`, isUnauthorized: false });
    });
  }

  /** Drops `message` if the connection has closed. Each sender repeats its state on the next connection. */
  send(message: GatewayMessage): void {
    if (this.socket.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  close(reason: string): void {
    this.closure ??= { reason, isUnauthorized: false };
    this.socket.terminate();
  }

  private handleOpen(): void {
    this.requestServerTime({ type: "handshake", storeId: this.options.storeId, softwareVersion: packageJson.version });
    this.heartbeatInterval = setInterval(() => this.requestServerTime({ type: "heartbeat" }), HEARTBEAT_INTERVAL_MS);
    this.idleTimeout = setTimeout(
      () => this.close(`No message for ${CONNECTION_IDLE_TIMEOUT_MS} ms`),
      CONNECTION_IDLE_TIMEOUT_MS,
    );
  }

  private requestServerTime(message: GatewayMessage): void {
    this.requestTimesMs.push(performance.now());
    this.send(message);
  }

  private handleMessage(text: string): void {
    // The socket still emits buffered messages after terminate().
    if (this.closure !== null) {
      return;
    }
    this.idleTimeout?.refresh();
    const message = parseJson(text, serverMessageSchema);
    if (message?.type === "server_time") {
      this.handleServerTime(Date.parse(message.serverTime));
    } else if (message !== null && this.isReady) {
      this.listener.onMessage(message, this);
    } else {
      // Skipping the message could lose a revocation. The next connection starts with a complete snapshot.
      this.close(`Server message violates ${GATEWAY_SUBPROTOCOL}`);
    }
  }

  private handleServerTime(serverTimeMs: number): void {
    const responseTimeMs = performance.now();
    this.options.clock.synchronize(serverTimeMs, responseTimeMs - (this.requestTimesMs.shift() ?? responseTimeMs));
    if (!this.isReady) {
      this.isReady = true;
      this.listener.onReady(this);
    }
  }
}
