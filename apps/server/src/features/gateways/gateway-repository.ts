import type { Insertable, NotNull, Selectable, Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Gateways, PairingTokens } from "../../database/generated-schema";

export type GatewayRow = Selectable<Gateways>;

/** Identifies one socket of a property's gateway. */
export interface ConnectionKey {
  propertyId: string;
  connectionId: string;
}

export function findGatewayByProperty(database: Database, propertyId: string): Promise<GatewayRow | undefined> {
  return database.selectFrom("gateways").selectAll().where("propertyId", "=", propertyId).executeTakeFirst();
}

export function findGatewayBySecret(database: Database, secretHash: string): Promise<GatewayRow | undefined> {
  return database.selectFrom("gateways").selectAll().where("secretHash", "=", secretHash).executeTakeFirst();
}

/** Returns undefined when the connection has been closed or replaced. */
export function findGatewayByConnection(database: Database, key: ConnectionKey): Promise<GatewayRow | undefined> {
  return database
    .selectFrom("gateways")
    .selectAll()
    .where("propertyId", "=", key.propertyId)
    .where("connectionId", "=", key.connectionId)
    .executeTakeFirst();
}

export function listSilentConnections(
  database: Database,
  lastSeenBefore: Date,
): Promise<(ConnectionKey & { lastSeenAt: Date })[]> {
  return database
    .selectFrom("gateways")
    .select(["propertyId", "connectionId", "lastSeenAt"])
    .where("connectionId", "is not", null)
    .where("lastSeenAt", "<", lastSeenBefore)
    .$narrowType<{ connectionId: NotNull; lastSeenAt: NotNull }>()
    .execute();
}

export function insertGateway(transaction: Transaction, gateway: Insertable<Gateways>): Promise<{ id: string }> {
  return transaction.insertInto("gateways").values(gateway).returning("id").executeTakeFirstOrThrow();
}

export async function updateGatewayRow(
  transaction: Transaction,
  gatewayId: string,
  changes: Updateable<Gateways>,
): Promise<void> {
  await transaction.updateTable("gateways").set(changes).where("id", "=", gatewayId).execute();
}

/** Sets `lastEventSequence` and `lastSeenAt`. Returns false when `key` or `previousSequence` is outdated. */
export async function advanceConnection(
  transaction: Transaction,
  key: ConnectionKey,
  { previousSequence, sequence }: { previousSequence: number; sequence: number },
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable("gateways")
    .set({ lastEventSequence: sequence, lastSeenAt: new Date() })
    .where("propertyId", "=", key.propertyId)
    .where("connectionId", "=", key.connectionId)
    .where("lastEventSequence", "=", String(previousSequence))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function deleteGateway(transaction: Transaction, propertyId: string): Promise<void> {
  await transaction.deleteFrom("gateways").where("propertyId", "=", propertyId).execute();
}

export async function insertPairingToken(
  transaction: Transaction,
  pairingToken: Insertable<PairingTokens>,
): Promise<void> {
  await transaction.insertInto("pairingTokens").values(pairingToken).execute();
}

export function findUnexpiredPairingToken(
  database: Database,
  tokenHash: string,
): Promise<Selectable<PairingTokens> | undefined> {
  return database
    .selectFrom("pairingTokens")
    .selectAll()
    .where("tokenHash", "=", tokenHash)
    .where("expiresAt", ">", new Date())
    .executeTakeFirst();
}

export async function deletePairingToken(transaction: Transaction, propertyId: string): Promise<void> {
  await transaction.deleteFrom("pairingTokens").where("propertyId", "=", propertyId).execute();
}
