import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { listMemberships } from "../auth/user-repository";
import { getMemberRow, type MemberRow } from "./member-repository";

/** Runs one property transaction for each of the user's memberships. `runStatements` must be idempotent. */
export async function runMembershipTransactions(
  database: Database,
  userId: string,
  runStatements: (transaction: Transaction, member: MemberRow) => Promise<void>,
): Promise<void> {
  for (const { id, propertyId } of await listMemberships(database, userId)) {
    await runPropertyTransaction(database, propertyId, async (transaction) =>
      runStatements(transaction, await getMemberRow(transaction, propertyId, id)),
    );
  }
}
