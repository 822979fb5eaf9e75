import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import {
  CODE_ENCRYPTION_HEADER,
  GATEWAY_PAIRING_PATH,
  GATEWAY_SOCKET_PATH,
  gatewayMessageSchema,
  MAX_GATEWAY_MESSAGE_BYTES,
  pairGatewayBodySchema,
  type GatewayEvent,
  type GatewayEventPayload,
  type GatewayMessage,
  type GatewayPublicKey,
  type ServerMessage,
} from "@innlatch/contracts/gateway";
import { CompactEncrypt } from "jose";
import { assert, onTestFinished } from "vitest";
import { WebSocketServer, type WebSocket } from "ws";

export const PAIRING_TOKEN = "test-pairing-token";

/** A minimal server side of the protocol on loopback. It validates and records every gateway message. */
export class TestServer {
  url = "";
  /** In order of arrival, over all connections. */
  messages: GatewayMessage[] = [];
  socket: WebSocket | null = null;
  /** When set, upgrade requests are rejected with this HTTP status. */
  rejectionStatus: number | null = null;
  shouldSendServerTime = true;
  shouldAcknowledgeEvents = true;
  /** Monotonic, so that a test can change the gateway's system clock alone. */
  private readonly clockOriginMs = Date.now() - performance.now();
  private publicKey: GatewayPublicKey | null = null;
  private secret = "";

  static async start(): Promise<TestServer> {
    const server = new TestServer();
    const httpServer = createServer((request, response) => void server.handlePairing(request, response));
    const socketServer = new WebSocketServer({
      server: httpServer,
      path: GATEWAY_SOCKET_PATH,
      maxPayload: MAX_GATEWAY_MESSAGE_BYTES,
      verifyClient: ({ req }, callback) => {
        const isAuthorized = req.headers.authorization === `Bearer ${server.secret}`;
        callback(isAuthorized && server.rejectionStatus === null, server.rejectionStatus ?? 401);
      },
    });
    socketServer.on("connection", (socket) => {
      server.socket = socket;
      socket.on("message", (data: Buffer) => server.handleMessage(data.toString()));
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => {
      server.socket?.terminate();
      httpServer.close().closeAllConnections();
    });
    const address = httpServer.address();
    assert(typeof address === "object" && address !== null);
    server.url = `http://127.0.0.1:${address.port}`;
    return server;
  }

  /** Returns the server's time plus `offsetMs`. */
  getInstant(offsetMs = 0): string {
    return new Date(this.clockOriginMs + performance.now() + offsetMs).toISOString();
  }

  send(message: ServerMessage): void {
    assert(this.socket !== null, "No gateway has connected");
    this.socket.send(JSON.stringify(message));
  }

  encryptCode(code: string): Promise<string> {
    assert(this.publicKey !== null, "No gateway has paired");
    return new CompactEncrypt(Buffer.from(code)).setProtectedHeader(CODE_ENCRYPTION_HEADER).encrypt(this.publicKey);
  }

  listMessages<Type extends GatewayMessage["type"]>(type: Type): Extract<GatewayMessage, { type: Type }>[] {
    return filterByType(this.messages, type);
  }

  listEvents(): GatewayEvent[] {
    return this.listMessages("events").flatMap((message) => message.events);
  }

  listPayloads<Type extends GatewayEventPayload["type"]>(type: Type): Extract<GatewayEventPayload, { type: Type }>[] {
    const payloads = this.listEvents().map((event) => event.payload);
    return filterByType(payloads, type);
  }

  private async handlePairing(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { token, publicKey } = pairGatewayBodySchema.parse(await json(request));
    response.setHeader("connection", "close");
    if (request.url !== GATEWAY_PAIRING_PATH) {
      response.writeHead(404).end("Not found");
    } else if (token === PAIRING_TOKEN) {
      this.publicKey = publicKey;
      this.secret = randomUUID();
      const pairing = { gatewayId: randomUUID(), propertyName: "Harbour House", secret: this.secret };
      response.writeHead(201).end(JSON.stringify(pairing));
    } else {
      response.writeHead(401).end(JSON.stringify({ code: "invalid_token", message: "Unknown pairing token" }));
    }
  }

  private handleMessage(text: string): void {
    const message = gatewayMessageSchema.parse(JSON.parse(text));
    this.messages.push(message);
    if ((message.type === "handshake" || message.type === "heartbeat") && this.shouldSendServerTime) {
      this.send({ type: "server_time", serverTime: this.getInstant() });
    }
    if (message.type === "events" && this.shouldAcknowledgeEvents) {
      this.send({ type: "events_ack", sequence: Math.max(...message.events.map((event) => event.sequence)) });
    }
  }
}

function filterByType<Item extends { type: string }, Type extends Item["type"]>(
  items: Item[],
  type: Type,
): Extract<Item, { type: Type }>[] {
  return items.filter((item): item is Extract<Item, { type: Type }> => item.type === type);
}
