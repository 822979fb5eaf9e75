import type { Database } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { updateMemberRow } from "../members/member-repository";
import { runMembershipTransactions } from "../members/membership-transactions";
import { recordOperation } from "../operations/record-operation";
import { createMemberActor } from "./actor";
import { updateUserRow } from "./user-repository";

/** Changes the name on the account and at each of the user's properties. */
export async function renameUser(database: Database, userId: string, name: string): Promise<void> {
  await updateUserRow(database, userId, { name });
  await runMembershipTransactions(database, userId, async (transaction, member) => {
    // A deactivated member cannot change how the property's history names them.
    if (!member.active || member.name === name) {
      return;
    }
    await updateMemberRow(transaction, member.id, { name });
    await recordOperation(transaction, createMemberActor(member), {
      action: "member_update",
      params: { memberId: member.id, changedFields: ["name"] },
    });
    await publishEntityChange(transaction, member.propertyId, ["members", "deletion_requests"]);
  });
}
