import type { DeviceType, SpaceKind } from "@innlatch/domain";
import { sql, type NotNull, type Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Operations } from "../../database/generated-schema";
import { NotFoundError } from "../../http/errors";

/** A command is an operation that has `expiresAt`. */
export type CommandRow = Selectable<Operations>;

export type PendingCommandRow = Pick<CommandRow, "id" | "action" | "params"> & {
  expiresAt: Date;
  gatewayDeviceId: string;
  spaceKind: SpaceKind;
};

export interface CommandTarget {
  type: DeviceType;
  spaceId: string;
  /** The in_house stay of the device's room. */
  occupantId: string | null;
  /** The gateway's current connection. */
  connectionId: string | null;
}

/** The state that decides whether a command for the device can start, in one round trip. */
export function getCommandTarget(
  transaction: Transaction,
  propertyId: string,
  deviceId: string,
): Promise<CommandTarget> {
  return transaction
    .selectFrom("devices")
    .select([
      "type",
      "spaceId",
      sql<string | null>`(SELECT id FROM stays WHERE room_id = space_id AND status = 'in_house')`.as("occupantId"),
      sql<string | null>`(SELECT connection_id FROM gateways WHERE property_id = ${propertyId})`.as("connectionId"),
    ])
    .where("id", "=", deviceId)
    .where("propertyId", "=", propertyId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(() => new NotFoundError("Device", deviceId));
}

export function findCommandRow(
  database: Database,
  propertyId: string,
  operationId: string,
): Promise<CommandRow | undefined> {
  return database
    .selectFrom("operations")
    .selectAll()
    .where("id", "=", operationId)
    .where("propertyId", "=", propertyId)
    .where("expiresAt", "is not", null)
    .executeTakeFirst();
}

export function findCommandByIdempotencyKey(
  transaction: Transaction,
  propertyId: string,
  idempotencyKeyHash: string,
): Promise<CommandRow | undefined> {
  return transaction
    .selectFrom("operations")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .where("idempotencyKeyHash", "=", idempotencyKeyHash)
    .executeTakeFirst();
}

/** The property's unexpired pending commands, oldest first. */
export function listPendingCommandRows(database: Database, propertyId: string): Promise<PendingCommandRow[]> {
  return database
    .selectFrom("operations")
    .select([
      "id",
      "action",
      "params",
      "expiresAt",
      sql<string>`(SELECT gateway_device_id FROM devices WHERE id = device_id)`.as("gatewayDeviceId"),
      sql<SpaceKind>`(SELECT kind FROM spaces WHERE id = space_id)`.as("spaceKind"),
    ])
    .where("propertyId", "=", propertyId)
    .where("result", "=", sql.lit("pending"))
    .where("expiresAt", ">", new Date())
    .orderBy("id")
    .$narrowType<{ expiresAt: NotNull }>()
    .execute();
}

export function listExpiredCommandsByProperty(database: Database): Promise<{ propertyId: string; ids: string[] }[]> {
  return database
    .selectFrom("operations")
    .select(["propertyId", sql<string[]>`array_agg(id)`.as("ids")])
    .where("result", "=", sql.lit("pending"))
    .where("expiresAt", "<=", new Date())
    .groupBy("propertyId")
    .execute();
}
