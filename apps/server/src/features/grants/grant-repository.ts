import type { Selectable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import { isAnyOf } from "../../database/expressions";
import type { AccessGrants } from "../../database/generated-schema";

export type GrantRow = Selectable<AccessGrants>;

export function listGrantRows(database: Database, stayIds: readonly string[]): Promise<GrantRow[]> {
  return database.selectFrom("accessGrants").selectAll().where(isAnyOf("stayId", stayIds)).execute();
}

export async function deleteStayGrants(transaction: Transaction, stayId: string): Promise<void> {
  await transaction.deleteFrom("accessGrants").where("stayId", "=", stayId).execute();
}
