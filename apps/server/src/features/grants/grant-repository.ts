import { sql, type Insertable, type Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { AccessGrants } from "../../database/generated-schema";

export type GrantRow = Selectable<AccessGrants>;
export type NamedGrantRow = GrantRow & { updatedByName: string };

export function listGrantRows(database: Database, stayIds: readonly string[]): Promise<GrantRow[]> {
  return database.selectFrom("accessGrants").selectAll().where(isAnyOf("stayId", stayIds)).execute();
}

export function listNamedGrantRows(
  database: Database,
  filter: { stayId: string } | { deviceId: string },
): Promise<NamedGrantRow[]> {
  return database
    .selectFrom("accessGrants")
    .innerJoin("members", "members.id", "accessGrants.updatedBy")
    .selectAll("accessGrants")
    .select("members.name as updatedByName")
    .where((expressionBuilder) => expressionBuilder.and(filter))
    .execute();
}

/** Leaves a grant that already has the value unchanged. Returns the ids of the devices whose grant was written. */
export async function upsertGrants(
  transaction: Transaction,
  grants: readonly Insertable<AccessGrants>[],
): Promise<Set<string>> {
  const rows = await transaction
    .insertInto("accessGrants")
    .values(grants)
    .onConflict((conflict) =>
      conflict
        .columns(["stayId", "deviceId"])
        .doUpdateSet({
          allowed: sql`excluded.allowed`,
          updatedBy: sql`excluded.updated_by`,
          updatedAt: sql`excluded.updated_at`,
        })
        .whereRef("accessGrants.allowed", "!=", "excluded.allowed"),
    )
    .returning("deviceId")
    .execute();
  return new Set(rows.map((row) => row.deviceId));
}

export async function deleteDeviceGrants(transaction: Transaction, deviceIds: readonly string[]): Promise<void> {
  await transaction.deleteFrom("accessGrants").where(isAnyOf("deviceId", deviceIds)).execute();
}

export async function deleteStayGrants(transaction: Transaction, stayId: string): Promise<void> {
  await transaction.deleteFrom("accessGrants").where("stayId", "=", stayId).execute();
}

/** Deletes the stay's grants on the devices of `stay.roomId`. */
export async function deleteRoomGrants(transaction: Transaction, stay: { id: string; roomId: string }): Promise<void> {
  await transaction
    .deleteFrom("accessGrants")
    .where("stayId", "=", stay.id)
    .where("deviceId", "in", transaction.selectFrom("devices").select("id").where("spaceId", "=", stay.roomId))
    .execute();
}

/** By device id, the time of the guest's last keypad entry or successful command. */
export async function getLastUsedTimes(
  database: Database,
  stay: { id: string; propertyId: string },
): Promise<Map<string | null, Date>> {
  const rows = await database
    .selectFrom("operations")
    .select(["deviceId", sql<Date>`max(at)`.as("lastUsedAt")])
    .where("propertyId", "=", stay.propertyId)
    .where("actorId", "=", stay.id)
    .where("result", "=", "done")
    .groupBy("deviceId")
    .execute();
  return new Map(rows.map((row) => [row.deviceId, row.lastUsedAt]));
}
