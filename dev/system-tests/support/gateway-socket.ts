import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import {
  GATEWAY_PAIRING_PATH,
  GATEWAY_SOCKET_PATH,
  GATEWAY_SUBPROTOCOL,
  serverMessageSchema,
  type DeviceReport,
  type GatewayEventPayload,
  type GatewayMessage,
  type PairGatewayResponse,
  type ServerMessage,
} from "@innlatch/contracts/gateway";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createDeviceReport, createFakeDevice } from "../../fake-gateway/fake-device";
import { getResponseData, waitUntil, type TestHotel } from "../../testing";
import { createPairingToken } from "./gateway-controls";

export const TEST_PUBLIC_KEY = generateKeyPairSync("ec", { namedCurve: "P-256" }).publicKey.export({ format: "jwk" });

/** Stops the hotel's gateway and returns the secret of a new pairing. */
export async function createGatewaySecret(hotel: TestHotel, token?: string): Promise<string> {
  await hotel.gateway.stop();
  const body = { token: token ?? (await createPairingToken(hotel)), publicKey: TEST_PUBLIC_KEY };
  const { secret } = await getResponseData(hotel.client.post<PairGatewayResponse>(GATEWAY_PAIRING_PATH, body));
  return secret;
}

export function createLockReport(gatewayDeviceId: string): DeviceReport {
  return createDeviceReport(createFakeDevice({ gatewayDeviceId, type: "lock" }));
}

/** The sequences start at 1. */
export function createEventsMessage(payloads: GatewayEventPayload[], occurredAt = new Date()): GatewayMessage {
  const events = payloads.map((payload, index) => ({
    sequence: index + 1,
    occurredAt: occurredAt.toISOString(),
    payload,
  }));
  return { type: "events", events };
}

/** The gateway's end of a socket, on which a test sends any message. It lasts for one test. */
export class GatewaySocket {
  readonly messages: ServerMessage[] = [];
  closeCode: number | null = null;
  private timeRequestCount = 0;

  private constructor(readonly socket: WebSocket) {
    socket.on("message", (data: Buffer) => this.messages.push(serverMessageSchema.parse(JSON.parse(data.toString()))));
    socket.on("error", () => socket.terminate());
    socket.on("close", (closeCode) => (this.closeCode = closeCode));
    onTestFinished(() => socket.terminate());
  }

  /** Opens the socket without a handshake. */
  static async open(hotel: TestHotel, secret: string): Promise<GatewaySocket> {
    const headers = { authorization: `Bearer ${secret}` };
    const gateway = new GatewaySocket(
      new WebSocket(hotel.backend.url + GATEWAY_SOCKET_PATH, GATEWAY_SUBPROTOCOL, { headers }),
    );
    await once(gateway.socket, "open");
    return gateway;
  }

  /** Opens the socket and completes the handshake. Without `secret`, it replaces the hotel's gateway. */
  static async connect(hotel: TestHotel, secret?: string): Promise<GatewaySocket> {
    const gateway = await GatewaySocket.open(hotel, secret ?? (await createGatewaySecret(hotel)));
    await gateway.requestServerTime({ type: "handshake", storeId: randomUUID(), softwareVersion: "test" });
    return gateway;
  }

  sendMessage(message: unknown): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Sends `messages` and resolves once the server has processed them or closed the socket. */
  async deliverMessages(...messages: unknown[]): Promise<void> {
    messages.forEach((message) => this.sendMessage(message));
    await this.requestServerTime({ type: "heartbeat" });
  }

  private async requestServerTime(message: GatewayMessage): Promise<void> {
    this.sendMessage(message);
    this.timeRequestCount += 1;
    await waitUntil(
      () => this.messages.filter(({ type }) => type === "server_time").length,
      (replyCount) => replyCount >= this.timeRequestCount || this.closeCode !== null,
    );
  }
}
