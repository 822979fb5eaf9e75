import type { CommandError } from "@innlatch/contracts";
import type { Logger } from "pino";
import { WebSocket } from "ws";
import { z } from "zod";
import { parseJson } from "../../parse-json";
import { DriverError } from "../device-driver";
import { OutageLogger } from "../outage-logger";
import { parseResult } from "../parse-result";
import { PendingRequests } from "../pending-requests";
import {
  incomingMessageSchema,
  type NetworkEvent,
  type NetworkState,
  networkStateSchema,
  type ResultMessage,
  SCHEMA_VERSION,
} from "./zwave-messages";
import type { ZwaveTimings } from "./zwave-timings";

/** The state dump lists every slot of every lock, which in a large hotel exceeds the default of 100 MiB. */
const MAX_MESSAGE_BYTES = 500 * 1024 * 1024;

/** Keyed by the server's error code or the name of a ZWaveErrorCodes member. Any other error is a refusal. */
const COMMAND_ERRORS: Record<string, CommandError> = {
  node_not_found: "unknown_device",
  Controller_CallbackNOK: "device_offline",
  Controller_MessageDropped: "device_offline",
  Controller_Jammed: "device_offline",
  Driver_NotReady: "device_offline",
  Driver_Destroyed: "device_offline",
  Controller_Timeout: "timeout",
  Controller_NodeTimeout: "timeout",
};

export type ZwaveRequest = { command: string } & Record<string, unknown>;

interface ZwaveClientOptions {
  url: string;
  logger: Logger;
  timings: ZwaveTimings;
}

export interface ZwaveClientListener {
  onConnect(state: NetworkState): void;
  onEvent(event: Exclude<NetworkEvent, { event: "driver ready" }>): void;
  onDisconnect(): void;
}

/** A reconnecting client of the Z-Wave JS WebSocket server. It never logs a message, since messages hold codes. */
export class ZwaveClient {
  private readonly pendingRequests: PendingRequests;
  private readonly outageLogger: OutageLogger;
  private socket: WebSocket | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly options: ZwaveClientOptions) {
    this.pendingRequests = new PendingRequests(options.timings.requestTimeoutMs);
    this.outageLogger = new OutageLogger(options.logger, "the Z-Wave JS server");
  }

  connect(listener: ZwaveClientListener): void {
    const { url, timings } = this.options;
    const socket = new WebSocket(url, {
      // One message per tick, so that the state dump is applied before the events that follow it.
      allowSynchronousEvents: false,
      handshakeTimeout: timings.heartbeatIntervalMs,
      maxPayload: MAX_MESSAGE_BYTES,
    });
    this.socket = socket;

    socket.on("open", () => this.startHeartbeat(socket));
    socket.on("message", (data: Buffer) => this.handleMessage(socket, data.toString(), listener));
    socket.on("error", (error) => this.outageLogger.logFailure(error));
    socket.on("close", () => {
      this.pendingRequests.handleConnectionLoss();
      if (this.isStopped) {
        return;
      }
      this.outageLogger.logDisconnect();
      listener.onDisconnect();
      this.reconnectTimer = setTimeout(() => this.connect(listener), timings.reconnectDelayMs);
    });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.socket?.terminate();
  }

  /** Rejects at once while disconnected. Requests that use the radio go through RadioQueue. */
  async sendRequest<Result>(request: ZwaveRequest, resultSchema: z.ZodType<Result>): Promise<Result> {
    const { socket } = this;
    if (socket?.readyState !== WebSocket.OPEN) {
      throw new DriverError("device_offline", `${request.command} was not sent: the Z-Wave JS server is unreachable`);
    }
    const result = await this.pendingRequests.sendRequest(request.command, (requestId) => {
      socket.send(JSON.stringify({ ...request, messageId: String(requestId) }));
    });
    return parseResult(resultSchema, result, request.command);
  }

  private handleMessage(socket: WebSocket, text: string, listener: ZwaveClientListener): void {
    const message = parseJson(text, incomingMessageSchema);
    if (!message || this.isStopped) {
      return;
    }

    if (message.type === "version") {
      this.startListening(message.maxSchemaVersion, listener).catch((error: unknown) => {
        this.outageLogger.logFailure(error);
        socket.terminate();
      });
    } else if (message.type === "result") {
      this.handleResult(message);
    } else if (message.event.event === "driver ready") {
      // Z-Wave JS has restarted, and only a new connection gets a new state dump.
      socket.close();
    } else {
      listener.onEvent(message.event);
    }
  }

  private async startListening(maxSchemaVersion: number, listener: ZwaveClientListener): Promise<void> {
    if (maxSchemaVersion < SCHEMA_VERSION) {
      throw new Error(`maxSchemaVersion (${maxSchemaVersion}) must be at least ${SCHEMA_VERSION}; update Z-Wave JS UI`);
    }
    await this.sendRequest({ command: "initialize", schemaVersion: SCHEMA_VERSION }, z.unknown());
    const { state } = await this.sendRequest({ command: "start_listening" }, z.object({ state: networkStateSchema }));
    this.outageLogger.logConnect();
    listener.onConnect(state);
  }

  private handleResult({ messageId, success, result, errorCode, zwaveErrorCodeName }: ResultMessage): void {
    if (success) {
      this.pendingRequests.resolveRequest(messageId, result);
      return;
    }
    const errorName = zwaveErrorCodeName ?? errorCode ?? "unknown_error";
    const error = new DriverError(COMMAND_ERRORS[errorName] ?? "refused", `Z-Wave JS returned error ${errorName}`);
    this.pendingRequests.rejectRequest(messageId, error);
  }

  /** Detects a server that lost power or network without closing the connection. */
  private startHeartbeat(socket: WebSocket): void {
    let isPongPending = false;
    const timer = setInterval(() => {
      if (isPongPending) {
        socket.terminate();
        return;
      }
      isPongPending = true;
      socket.ping();
    }, this.options.timings.heartbeatIntervalMs);

    socket.on("pong", () => {
      isPongPending = false;
    });
    socket.on("close", () => clearInterval(timer));
  }
}
