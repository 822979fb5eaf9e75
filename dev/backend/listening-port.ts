import { once } from "node:events";
import type { Server } from "node:net";
import { z } from "zod";

export const portSchema = z.coerce.number("Expected a port number").int().min(1).max(65_535);

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error("The server is not listening on a TCP port");
  }
  return address.port;
}

/** Resolves with the TCP port once `server` listens, and rejects when it cannot bind. */
export async function waitForListeningPort(server: Server): Promise<number> {
  await once(server, "listening");
  return getListeningPort(server);
}
