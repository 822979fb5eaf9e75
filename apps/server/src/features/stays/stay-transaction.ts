import type { StayDetail } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import type { ServerContext } from "../../server-context";
import type { Member } from "../auth/actor";
import { getStayRow, type StayRow } from "./stay-repository";
import { getStayDetail } from "./stay-service";

/** Calls `runStatements` with the stay under the property lock, and returns the stay as it is after the commit. */
export async function runStayTransaction(
  context: ServerContext,
  member: Member,
  stayId: string,
  runStatements: (transaction: Transaction, stay: StayRow) => Promise<void>,
): Promise<StayDetail> {
  await runPropertyTransaction(context.database, member.propertyId, async (transaction) =>
    runStatements(transaction, await getStayRow(transaction, member.propertyId, stayId)),
  );
  return getStayDetail(context, member.property, stayId);
}
