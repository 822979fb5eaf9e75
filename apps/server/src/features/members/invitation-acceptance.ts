import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { HttpError } from "../../http/errors";
import { deleteOwnedAccountLinks, findUnexpiredAccountLink } from "../auth/account-link-repository";
import { createMemberActor } from "../auth/actor";
import { hashPassword } from "../auth/passwords";
import { findUserByEmail, insertUserIfMissing } from "../auth/user-repository";
import { recordOperation } from "../operations/record-operation";
import { getPropertyRow } from "../properties/property-repository";
import { hasOpenInvitation, type InvitedMemberRow } from "./invitation-status";
import { CLOSED_INVITATION_COLUMNS, findMemberRow, updateMemberRow } from "./member-repository";

export interface OpenInvitation {
  token: string;
  member: InvitedMemberRow;
  propertyName: string;
  hasAccount: boolean;
}

async function getInvitedMemberByToken(database: Database, token: string): Promise<InvitedMemberRow> {
  const link = await findUnexpiredAccountLink(database, token);
  const member = link?.memberId ? await findMemberRow(database, link.memberId) : undefined;
  if (!member?.active || !hasOpenInvitation(member)) {
    throw new HttpError(404, "not_found", "The invitation token is unknown, used or expired");
  }
  return member;
}

export async function getOpenInvitation(database: Database, token: string): Promise<OpenInvitation> {
  const member = await getInvitedMemberByToken(database, token);
  const property = await getPropertyRow(database, member.propertyId);
  const user = await findUserByEmail(database, member.invitedEmail);
  return { token, member, propertyName: property.name, hasAccount: user !== undefined };
}

/** `password` applies only to a new account. An invitation never changes an existing one. */
export async function acceptInvitation(
  database: Database,
  { token, member: { propertyId } }: OpenInvitation,
  password: string | null,
): Promise<void> {
  const passwordHash = password === null ? null : await hashPassword(password);
  await runPropertyTransaction(database, propertyId, async (transaction) => {
    // Verified again under the lock, so that the token is used once.
    const member = await getInvitedMemberByToken(transaction, token);
    const user = await insertUserIfMissing(transaction, {
      email: member.invitedEmail,
      name: member.name,
      passwordHash,
    });
    await updateMemberRow(transaction, member.id, {
      ...CLOSED_INVITATION_COLUMNS,
      userId: user.id,
      name: user.name,
      joinedAt: new Date(),
    });
    await deleteOwnedAccountLinks(transaction, { memberId: member.id });
    await recordOperation(transaction, createMemberActor(member), {
      action: "member_join",
      params: { memberId: member.id, role: member.role },
    });
    await publishEntityChange(transaction, propertyId, ["members"]);
  });
}
