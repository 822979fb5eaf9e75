import type { Insertable, Selectable } from "kysely";
import type { Database } from "../../database/database";
import type { Properties } from "../../database/generated-schema";

export type PropertyRow = Selectable<Properties>;

export function insertProperty(database: Database, property: Insertable<Properties>): Promise<PropertyRow> {
  return database.insertInto("properties").values(property).returningAll().executeTakeFirstOrThrow();
}

export function getPropertyRow(database: Database, propertyId: string): Promise<PropertyRow> {
  return database.selectFrom("properties").selectAll().where("id", "=", propertyId).executeTakeFirstOrThrow();
}
