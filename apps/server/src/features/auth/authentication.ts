import type { Account } from "@innlatch/contracts";
import type { Database } from "../../database/database";
import { NotFoundError, UnauthorizedError } from "../../http/errors";
import type { Session } from "./access-tokens";
import type { Member } from "./actor";
import { findSession } from "./session-repository";
import { findSessionMembership, getUserRow, listMemberships } from "./user-repository";

/** Throws 401 `deactivated` when the user has memberships and none of them is active. */
export async function getAccount(database: Database, userId: string): Promise<Account> {
  const user = await getUserRow(database, userId);
  const memberships = await listMemberships(database, userId);
  const members = memberships.filter((membership) => membership.active);
  if (memberships.length > 0 && members.length === 0) {
    throw new UnauthorizedError("deactivated", `User ${userId} is deactivated at every property`);
  }
  const canCreateProperty = user.canCreateProperty || members.some((member) => member.role === "admin");
  const hasDeletionRequest = memberships.some((membership) => membership.deletionRequestedAt !== null);
  return { user: { id: user.id, email: user.email, name: user.name, canCreateProperty, hasDeletionRequest }, members };
}

export async function verifySession(database: Database, session: Session): Promise<void> {
  if ((await findSession(database, session.id)) === undefined) {
    throw new UnauthorizedError("invalid_token", `Session ${session.id} has ended`);
  }
  await getAccount(database, session.userId);
}

/** Reads the database on every request, so a sign-out, role change or deactivation applies immediately. */
export async function authenticateMember(database: Database, session: Session, propertyId: string): Promise<Member> {
  const membership = await findSessionMembership(database, session, propertyId);
  if (membership === undefined) {
    await verifySession(database, session);
    throw new NotFoundError("Property", propertyId);
  }
  const { memberId, role, active, ...property } = membership;
  if (!active) {
    throw new UnauthorizedError("deactivated", `Member ${memberId} is deactivated`);
  }
  return { type: "member", id: memberId, propertyId, userId: session.userId, role, property };
}
