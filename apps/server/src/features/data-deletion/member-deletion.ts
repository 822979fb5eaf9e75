import { ENTITY_NAMES, type PropertyMember } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import { deleteOwnedAccountLinks } from "../auth/account-link-repository";
import { createMemberActor, type Member } from "../auth/actor";
import { deleteUser, listMemberships, lockUserRow } from "../auth/user-repository";
import { getMemberRow, updateMemberRow, type MemberRow } from "../members/member-repository";
import { assertNotLastAdmin, toPropertyMember } from "../members/member-service";
import { runMembershipTransactions } from "../members/membership-transactions";
import { recordOperation } from "../operations/record-operation";
import { eraseMemberRow, listUserMemberIds } from "./erasure-repository";

/** Sets or withdraws the user's request at each of their properties. */
export async function setUserDeletionRequest(
  database: Database,
  userId: string,
  { isRequested }: { isRequested: boolean },
): Promise<void> {
  if ((await listMemberships(database, userId)).length === 0) {
    throw new ConflictError("invalid_status", `User ${userId} has no admin to confirm a request; use DELETE /me`);
  }
  await runMembershipTransactions(database, userId, async (transaction, member) => {
    if ((member.deletionRequestedAt !== null) === isRequested) {
      return;
    }
    await updateMemberRow(transaction, member.id, { deletionRequestedAt: isRequested ? new Date() : null });
    await recordOperation(transaction, createMemberActor(member), {
      action: isRequested ? "deletion_request" : "deletion_request_cancel",
      params: { memberId: member.id },
    });
    await publishEntityChange(transaction, member.propertyId, ["deletion_requests", "members"]);
  });
}

/** Deletes the account unless it has a membership. Returns whether it was deleted. */
async function deleteUnusedAccount(transaction: Transaction, userId: string): Promise<boolean> {
  // Concurrent erasures at two properties serialize here, so that the second sees the first.
  await lockUserRow(transaction, userId);
  if ((await listMemberships(transaction, userId)).length > 0) {
    return false;
  }
  for (const { id } of await listUserMemberIds(transaction, userId)) {
    await eraseMemberRow(transaction, id);
  }
  await deleteUser(transaction, userId);
  return true;
}

/** Erases one membership, and the account with its last one. */
export async function eraseMemberData(
  transaction: Transaction,
  member: Pick<MemberRow, "id" | "userId">,
): Promise<MemberRow> {
  const erasedMember = await eraseMemberRow(transaction, member.id);
  await deleteOwnedAccountLinks(transaction, { memberId: member.id });
  if (member.userId !== null) {
    await deleteUnusedAccount(transaction, member.userId);
  }
  return erasedMember;
}

/** A deactivated member needs no request, because they cannot sign in to make one. */
export function confirmMemberDeletion(database: Database, admin: Member, memberId: string): Promise<PropertyMember> {
  return runPropertyTransaction(database, admin.propertyId, async (transaction) => {
    const member = await getMemberRow(transaction, admin.propertyId, memberId);
    await assertNotLastAdmin(transaction, member);
    if (member.active && member.deletionRequestedAt === null) {
      throw new ConflictError("invalid_status", `Member ${memberId} is active and has no deletion request`);
    }
    const erasedMember = await eraseMemberData(transaction, member);
    await recordOperation(transaction, admin, { action: "member_erase", params: { memberId } });
    // Nearly every cached response can contain the name.
    await publishEntityChange(transaction, admin.propertyId, [...ENTITY_NAMES]);
    return toPropertyMember(erasedMember, admin.property.timeZone);
  });
}

/** For a user without a property, who has no admin to confirm a request. */
export async function deleteOwnAccount(database: Database, userId: string): Promise<void> {
  const isDeleted = await database.transaction().execute((transaction) => deleteUnusedAccount(transaction, userId));
  if (!isDeleted) {
    throw new ConflictError("invalid_status", `User ${userId} has a membership; use POST /me/deletion-request`);
  }
}
