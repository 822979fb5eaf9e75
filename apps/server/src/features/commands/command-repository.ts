import type { SpaceKind } from "@innlatch/domain";
import { sql, type NotNull, type Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Operations } from "../../database/generated-schema";

/** A command is an operation that has `expiresAt`. */
export type CommandRow = Selectable<Operations>;

export type PendingCommandRow = Pick<CommandRow, "id" | "action" | "params"> & {
  expiresAt: Date;
  gatewayDeviceId: string;
  spaceKind: SpaceKind;
};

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
    .innerJoin("devices", "devices.id", "operations.deviceId")
    .innerJoin("spaces", "spaces.id", "operations.spaceId")
    .select(["operations.id", "action", "params", "expiresAt", "devices.gatewayDeviceId", "spaces.kind as spaceKind"])
    .where("operations.propertyId", "=", propertyId)
    .where("result", "=", sql.lit("pending"))
    .where("expiresAt", ">", new Date())
    .orderBy("operations.id")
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
