import type { Insertable, Selectable, Updateable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { Properties } from "../../database/generated-schema";

export type PropertyRow = Selectable<Properties>;

export function insertProperty(database: Database, property: Insertable<Properties>): Promise<PropertyRow> {
  return database.insertInto("properties").values(property).returningAll().executeTakeFirstOrThrow();
}

export function getPropertyRow(database: Database, propertyId: string): Promise<PropertyRow> {
  return database.selectFrom("properties").selectAll().where("id", "=", propertyId).executeTakeFirstOrThrow();
}

/** The properties at which the user is an active member, in the order of joining. */
export function listUserPropertyRows(database: Database, userId: string): Promise<PropertyRow[]> {
  return database
    .selectFrom("properties")
    .innerJoin("members", "members.propertyId", "properties.id")
    .selectAll("properties")
    .where("members.userId", "=", userId)
    .where("members.active", "=", true)
    .where("properties.deletedAt", "is", null)
    .orderBy("members.joinedAt")
    .execute();
}

export function updatePropertyRow(
  transaction: Transaction,
  propertyId: string,
  changes: Updateable<Properties>,
): Promise<PropertyRow> {
  return transaction
    .updateTable("properties")
    .set(changes)
    .where("id", "=", propertyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
