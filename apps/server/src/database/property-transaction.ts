import { batchEvents } from "../events/property-events";
import { NotFoundError } from "../http/errors";
import type { Database, Transaction } from "./database";

/**
 * Runs `runStatements` in a transaction that first locks the property row, so a property's writes serialize.
 * A rule that is checked inside therefore still holds at commit, and there is no lock order to get wrong.
 * `runStatements` must use only the transaction and must not wait for the network.
 */
export function runPropertyTransaction<Result>(
  database: Database,
  propertyId: string,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom("properties")
      .select("id")
      .where("id", "=", propertyId)
      .where("deletedAt", "is", null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new NotFoundError("Property", propertyId));
    return batchEvents(transaction, runStatements);
  });
}
