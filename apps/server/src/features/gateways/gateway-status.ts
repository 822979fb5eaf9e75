import { CONNECTION_IDLE_TIMEOUT_MS } from "@innlatch/contracts/gateway";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { addMilliseconds, getLatestDate } from "../../time/date-arithmetic";
import { createSystemActor } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import {
  findGatewayByConnection,
  listSilentConnections,
  updateGatewayRow,
  type ConnectionKey,
  type GatewayRow,
} from "./gateway-repository";

/** `gateway` is undefined for a property that has none paired. */
export function isGatewayConnected(gateway: Pick<GatewayRow, "connectionId"> | undefined): boolean {
  return gateway !== undefined && gateway.connectionId !== null;
}

/** A connection that was last seen before this time has ended, even if no process recorded that. */
function getSilenceCutoff(): Date {
  return addMilliseconds(new Date(), -CONNECTION_IDLE_TIMEOUT_MS);
}

async function recordOutageStart(transaction: Transaction, propertyId: string, at: Date): Promise<void> {
  await recordOperation(transaction, createSystemActor(propertyId), { action: "gateway_offline", at });
}

/** Records nothing for a first connection, or for one that replaces a live connection. */
async function recordOutageEnd(transaction: Transaction, gateway: GatewayRow, at: Date): Promise<void> {
  const { propertyId, lastSeenAt } = gateway;
  if (lastSeenAt === null || (isGatewayConnected(gateway) && lastSeenAt >= getSilenceCutoff())) {
    return;
  }
  // After a crash of the server, the gateway can reconnect before disconnectSilentGateways has run.
  if (isGatewayConnected(gateway)) {
    await recordOutageStart(transaction, propertyId, lastSeenAt);
  }
  await recordOperation(transaction, createSystemActor(propertyId), {
    action: "gateway_online",
    params: { outageDurationMs: at.getTime() - lastSeenAt.getTime() },
    at,
  });
}

/** Makes `connectionId` the gateway's only current connection. */
export async function markGatewayConnected(
  transaction: Transaction,
  gateway: GatewayRow,
  connection: { connectionId: string; storeId: string; softwareVersion: string; lastEventSequence: number },
): Promise<void> {
  const now = new Date();
  await updateGatewayRow(transaction, gateway.id, { ...connection, lastSeenAt: now });
  await recordOutageEnd(transaction, gateway, now);
  await publishEntityChange(transaction, gateway.propertyId, ["property"]);
}

/** Changes nothing when a newer connection has replaced `key`. */
export async function markGatewayDisconnected(
  database: Database,
  key: ConnectionKey,
  lastMessageAt: Date,
): Promise<void> {
  // Checked before the lock too, because a deleted property has no gateway and cannot be locked.
  if ((await findGatewayByConnection(database, key)) === undefined) {
    return;
  }
  await runPropertyTransaction(database, key.propertyId, async (transaction) => {
    const gateway = await findGatewayByConnection(transaction, key);
    if (gateway !== undefined) {
      // If the handshake was the last message, its time is before this connection's gateway_online.
      const lastSeenAt = getLatestDate(lastMessageAt, gateway.lastSeenAt ?? lastMessageAt);
      await updateGatewayRow(transaction, gateway.id, { connectionId: null, lastSeenAt });
      await recordOutageStart(transaction, key.propertyId, lastSeenAt);
      await publishEntityChange(transaction, key.propertyId, ["property"]);
    }
  });
}

/** Covers a network that dropped silently and a server process that was killed while it held the socket. */
export async function disconnectSilentGateways(context: ServerContext): Promise<void> {
  const { database } = context;
  for (const connection of await listSilentConnections(database, getSilenceCutoff())) {
    await runPropertyStep(context, connection.propertyId, () =>
      markGatewayDisconnected(database, connection, connection.lastSeenAt),
    );
  }
}
