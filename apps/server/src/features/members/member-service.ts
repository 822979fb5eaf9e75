import type { Page, PageQuery, PropertyMember, UpdateMemberBody } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { ConflictError, ForbiddenError } from "../../http/errors";
import { createPage, instantCursorSchema, parseCursor } from "../../http/pagination";
import { formatInstant, formatOptionalInstant } from "../../time/hotel-time";
import type { Member } from "../auth/actor";
import { recordOperation } from "../operations/record-operation";
import type { PropertyRow } from "../properties/property-repository";
import { computeInvitationExpiry, computeInvitationStatus, hasOpenInvitation } from "./invitation-status";
import { getMemberRow, listActiveAdmins, listMemberRows, updateMemberRow, type MemberRow } from "./member-repository";

export function toPropertyMember(row: MemberRow, timeZone: string): PropertyMember {
  return {
    ...row,
    joinedAt: formatOptionalInstant(row.joinedAt, timeZone),
    deletionRequestedAt: formatOptionalInstant(row.deletionRequestedAt, timeZone),
    invitation: hasOpenInvitation(row)
      ? {
          ...computeInvitationStatus(row, new Date()),
          expiresAt: formatInstant(computeInvitationExpiry(row.invitedAt), timeZone),
        }
      : null,
  };
}

export async function listMembers(
  database: Database,
  property: PropertyRow,
  { cursor, limit }: PageQuery,
): Promise<Page<PropertyMember>> {
  const rows = await listMemberRows(database, property.id, {
    cursor: parseCursor(cursor, instantCursorSchema),
    rowCount: limit + 1,
  });
  return createPage(rows, limit, {
    toItem: (row) => toPropertyMember(row, property.timeZone),
    toCursor: (row) => ({ instant: row.createdAt, id: row.id }),
  });
}

export async function assertNotLastAdmin(transaction: Transaction, member: MemberRow): Promise<void> {
  const admins = await listActiveAdmins(transaction, member.propertyId);
  if (admins.length === 1 && admins[0]?.id === member.id) {
    throw new ConflictError("last_admin", `Member ${member.id} is the last active admin of its property`);
  }
}

export function updateMember(
  database: Database,
  admin: Member,
  memberId: string,
  body: UpdateMemberBody,
): Promise<PropertyMember> {
  return runPropertyTransaction(database, admin.propertyId, async (transaction) => {
    const member = await getMemberRow(transaction, admin.propertyId, memberId);
    const { role = member.role, active = member.active } = body;
    if (role !== "admin" || !active) {
      await assertNotLastAdmin(transaction, member);
    }
    // Verified again under the lock, so that a request in progress cannot undo its own admin's removal.
    if (!(await listActiveAdmins(transaction, admin.propertyId)).some(({ id }) => id === admin.id)) {
      throw new ForbiddenError(`Member ${admin.id} is no longer an active admin`);
    }

    const updatedMember = await updateMemberRow(transaction, memberId, { role, active });
    if (role !== member.role) {
      await recordOperation(transaction, admin, { action: "member_role_change", params: { memberId, role } });
    }
    if (active !== member.active) {
      const action = active ? "member_reactivate" : "member_deactivate";
      await recordOperation(transaction, admin, { action, params: { memberId } });
    }
    // This event also closes a deactivated member's streams.
    await publishEntityChange(transaction, admin.propertyId, ["members"]);
    return toPropertyMember(updatedMember, admin.property.timeZone);
  });
}
