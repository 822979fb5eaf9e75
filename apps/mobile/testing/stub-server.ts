import type { ErrorCode, StreamEventData } from "@innlatch/contracts";
import { once } from "node:events";
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from "node:http";
import { text } from "node:stream/consumers";
import { z } from "zod";
import { TEST_PROPERTY } from "./fixtures";

interface StubRequest {
  /** The method and the path, such as "GET /me". */
  route: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: unknown;
}

type StubResponse = { status?: number; body: unknown } | "disconnect" | "no_response";
type StubHandler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

export interface StubServer {
  url: string;
  setHandler: (route: string, handler: StubHandler) => void;
  getRequests: (route: string) => StubRequest[];
  /** Writes an event to every open stream. */
  sendEvent: <Type extends keyof StreamEventData>(type: Type, data: StreamEventData[Type]) => void;
}

const runningServers = new Set<Server>();

export function createErrorResponse(status: number, code: ErrorCode): StubResponse {
  return { status, body: { code, message: `Stub response ${code}` } };
}

function writeEvent(stream: ServerResponse, type: string, data: object): void {
  stream.write(`event: ${type}\ndata: ${JSON.stringify(data)}\n\n`);
}

/** Starts a loopback HTTP server that records requests. A route without a handler answers 404. */
export async function startStubServer(): Promise<StubServer> {
  const requests: StubRequest[] = [];
  const streams: ServerResponse[] = [];
  const handlers = new Map<string, StubHandler>([
    ["GET /health", () => ({ body: {} })],
    [`GET /properties/${TEST_PROPERTY.id}`, () => ({ body: TEST_PROPERTY })],
  ]);

  async function handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = "", url = "", headers } = message;
    // jsdom's XMLHttpRequest applies CORS, unlike a phone's.
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (method === "OPTIONS") {
      response.writeHead(204, { "Access-Control-Allow-Headers": "*" }).end();
      return;
    }

    const [path = "", queryString] = url.split("?");
    const body: unknown = headers["content-type"] === "application/json" ? JSON.parse(await text(message)) : null;
    const request = { route: `${method} ${path}`, query: new URLSearchParams(queryString), headers, body };
    requests.push(request);

    const handler = handlers.get(request.route);
    if (handler === undefined && request.route === "GET /operations/stream") {
      streams.push(response.writeHead(200, { "Content-Type": "text/event-stream" }));
      writeEvent(response, "ping", {});
      return;
    }
    const result = (await handler?.(request)) ?? createErrorResponse(404, "not_found");
    if (result === "disconnect") {
      response.destroy();
    } else if (result !== "no_response") {
      response.writeHead(result.status ?? 200, { "Content-Type": "application/json" }).end(JSON.stringify(result.body));
    }
  }

  const server = createServer((message, response) => void handleRequest(message, response)).listen(0, "127.0.0.1");
  runningServers.add(server);
  await once(server, "listening");
  const url = `http://127.0.0.1:${z.object({ port: z.number() }).parse(server.address()).port}`;

  return {
    url,
    setHandler: (route, handler) => void handlers.set(route, handler),
    getRequests: (route) => requests.filter((request) => request.route === route),
    sendEvent: (type, data) => streams.forEach((stream) => writeEvent(stream, type, data)),
  };
}

export async function stopStubServers(): Promise<void> {
  for (const server of runningServers) {
    server.close().closeAllConnections();
    await once(server, "close");
  }
  runningServers.clear();
}
