import type { InviteMemberBody, PropertyMember } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError } from "../../http/errors";
import { enqueueJob } from "../../jobs/job";
import { deleteOwnedAccountLinks } from "../auth/account-link-repository";
import type { Member } from "../auth/actor";
import { eraseMemberData } from "../data-deletion/member-deletion";
import { recordOperation } from "../operations/record-operation";
import { INVITATION_JOB } from "./invitation-job";
import { hasOpenInvitation, type InvitedMemberRow } from "./invitation-status";
import { findMemberByEmail, getMemberRow, insertMember, updateMemberRow } from "./member-repository";
import { toPropertyMember } from "./member-service";

async function queueInvitation(
  transaction: Transaction,
  admin: Member,
  memberId: string,
  cause?: "resend",
): Promise<PropertyMember> {
  const member = await updateMemberRow(transaction, memberId, { invitedAt: new Date(), invitationDelivery: "queued" });
  await enqueueJob(transaction, INVITATION_JOB, { memberId, inviterId: admin.id });
  await recordOperation(transaction, admin, {
    action: "member_invite",
    params: { memberId, role: member.role, cause },
  });
  await publishEntityChange(transaction, admin.propertyId, ["members"]);
  return toPropertyMember(member, admin.property.timeZone);
}

/** The member is linked to an account only on acceptance, so the admin cannot tell whether the address has one. */
export function inviteMember(database: Database, admin: Member, body: InviteMemberBody): Promise<PropertyMember> {
  const { propertyId } = admin;
  const { email, name, role } = body;
  return runPropertyTransaction(database, propertyId, async (transaction) => {
    const existingMember = await findMemberByEmail(transaction, propertyId, email);
    if (existingMember !== undefined) {
      throw new ConflictError("member_exists", `Member ${existingMember.id} already has this email`);
    }
    const { id } = await insertMember(transaction, { propertyId, name, role, invitedEmail: email });
    return queueInvitation(transaction, admin, id);
  });
}

async function getInvitedMemberRow(
  database: Database,
  propertyId: string,
  memberId: string,
): Promise<InvitedMemberRow> {
  const member = await getMemberRow(database, propertyId, memberId);
  if (!hasOpenInvitation(member)) {
    throw new ConflictError("invalid_status", `Member ${memberId} has already accepted the invitation`);
  }
  return member;
}

/** Invalidates the earlier link. */
export function resendInvitation(database: Database, admin: Member, memberId: string): Promise<PropertyMember> {
  return runPropertyTransaction(database, admin.propertyId, async (transaction) => {
    const member = await getInvitedMemberRow(transaction, admin.propertyId, memberId);
    if (!member.active) {
      throw new ConflictError("invalid_status", `Member ${memberId} is deactivated`);
    }
    await deleteOwnedAccountLinks(transaction, { memberId });
    return queueInvitation(transaction, admin, memberId, "resend");
  });
}

/** Erases the name and address too, because someone who never joined cannot request that. */
export function cancelInvitation(database: Database, admin: Member, memberId: string): Promise<PropertyMember> {
  return runPropertyTransaction(database, admin.propertyId, async (transaction) => {
    const member = await getInvitedMemberRow(transaction, admin.propertyId, memberId);
    const erasedMember = await eraseMemberData(transaction, member);
    await recordOperation(transaction, admin, { action: "member_invitation_cancel", params: { memberId } });
    await publishEntityChange(transaction, admin.propertyId, ["members"]);
    return toPropertyMember(erasedMember, admin.property.timeZone);
  });
}
