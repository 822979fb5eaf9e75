import { CONNECTION_IDLE_TIMEOUT_MS } from "@innlatch/contracts/gateway";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { runPropertyStep } from "../../jobs/periodic-task";
import type { ServerContext } from "../../server-context";
import { addMilliseconds } from "../../time/date-arithmetic";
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

/** Makes `connectionId` the gateway's only current connection. */
export async function markGatewayConnected(
  transaction: Transaction,
  gateway: GatewayRow,
  connection: { connectionId: string; storeId: string; softwareVersion: string },
): Promise<void> {
  const now = new Date();
  await updateGatewayRow(transaction, gateway.id, {
    ...connection,
    lastEventSequence: connection.storeId === gateway.storeId ? gateway.lastEventSequence : 0,
    lastSeenAt: now,
  });
  if (gateway.connectionId === null && gateway.lastSeenAt !== null) {
    await recordOperation(transaction, createSystemActor(gateway.propertyId), {
      action: "gateway_online",
      params: { outageDurationMs: now.getTime() - gateway.lastSeenAt.getTime() },
    });
  }
  await publishEntityChange(transaction, gateway.propertyId, ["property"]);
}

/** Changes nothing when a newer connection has replaced `key`. */
export async function markGatewayDisconnected(database: Database, key: ConnectionKey, lastSeenAt: Date): Promise<void> {
  // Checked before the lock too, because a deleted property has no gateway and cannot be locked.
  if ((await findGatewayByConnection(database, key)) === undefined) {
    return;
  }
  await runPropertyTransaction(database, key.propertyId, async (transaction) => {
    const gateway = await findGatewayByConnection(transaction, key);
    if (gateway !== undefined) {
      await updateGatewayRow(transaction, gateway.id, { connectionId: null, lastSeenAt });
      await recordOperation(transaction, createSystemActor(key.propertyId), {
        action: "gateway_offline",
        at: lastSeenAt,
      });
      await publishEntityChange(transaction, key.propertyId, ["property"]);
    }
  });
}

/** Covers a network that dropped silently and a server process that was killed while it held the socket. */
export async function disconnectSilentGateways(context: ServerContext): Promise<void> {
  const { database } = context;
  const lastSeenBefore = addMilliseconds(new Date(), -CONNECTION_IDLE_TIMEOUT_MS);
  for (const connection of await listSilentConnections(database, lastSeenBefore)) {
    await runPropertyStep(context, connection.propertyId, () =>
      markGatewayDisconnected(database, connection, connection.lastSeenAt),
    );
  }
}
