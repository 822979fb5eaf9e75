import type { Selectable } from "kysely";
import type { Transaction } from "../../database/database";
import type { EarlyRequests } from "../../database/generated-schema";

export type EarlyRequestRow = Selectable<EarlyRequests>;

export function declinePendingRequestRow(
  transaction: Transaction,
  stayId: string,
): Promise<EarlyRequestRow | undefined> {
  return transaction
    .updateTable("earlyRequests")
    .set({ status: "declined", decidedAt: new Date() })
    .where("stayId", "=", stayId)
    .where("status", "=", "pending")
    .returningAll()
    .executeTakeFirst();
}
