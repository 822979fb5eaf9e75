import type { ChangePasswordBody } from "@innlatch/contracts";
import type { Database, Transaction } from "../../database/database";
import { publishEntityChange } from "../../events/property-events";
import { HttpError, ValidationError } from "../../http/errors";
import type { Session } from "./access-tokens";
import { deleteOwnedAccountLinks, findUnexpiredAccountLink } from "./account-link-repository";
import { verifySession } from "./authentication";
import { hashPassword, verifyPassword } from "./passwords";
import { deleteUserSessions } from "./session-repository";
import { getUserRow, listMemberships, lockUserRow, updateUserRow, type UserRow } from "./user-repository";

export const PASSWORD_PAGE_PATH = "/set-password";

export function getPasswordPageUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${PASSWORD_PAGE_PATH}/${token}`;
}

/** Also invalidates the user's password links and every session except `keptSessionId`. */
async function replacePassword(
  transaction: Transaction,
  userId: string,
  { passwordHash, keptSessionId }: { passwordHash: string; keptSessionId: string | null },
): Promise<void> {
  await updateUserRow(transaction, userId, { passwordHash });
  await deleteOwnedAccountLinks(transaction, { userId });
  await deleteUserSessions(transaction, userId, keptSessionId);
  // A `members` event authenticates the property's streams again, which closes those of the deleted sessions.
  for (const { propertyId } of await listMemberships(transaction, userId)) {
    await publishEntityChange(transaction, propertyId, ["members"]);
  }
}

export async function changePassword(database: Database, session: Session, body: ChangePasswordBody): Promise<void> {
  const user = await getUserRow(database, session.userId);
  // Not a 401, which would sign the user out.
  if (!(await verifyPassword(body.currentPassword, user.passwordHash))) {
    throw new ValidationError("currentPassword does not match the stored hash", {
      currentPassword: "That isn't your current password.",
    });
  }
  const passwordHash = await hashPassword(body.newPassword);
  await database.transaction().execute(async (transaction) => {
    await lockUserRow(transaction, user.id);
    // Verified again under the lock, because a concurrent reset ends this session.
    await verifySession(transaction, session);
    await replacePassword(transaction, user.id, { passwordHash, keptSessionId: session.id });
  });
}

export async function getPasswordLinkUser(database: Database, token: string): Promise<UserRow> {
  const link = await findUnexpiredAccountLink(database, token);
  if (!link?.userId) {
    throw new HttpError(404, "not_found", "The password token is unknown, used or expired");
  }
  return getUserRow(database, link.userId);
}

export async function resetPassword(database: Database, token: string, password: string): Promise<void> {
  const user = await getPasswordLinkUser(database, token);
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    await lockUserRow(transaction, user.id);
    // Verified again under the lock, so that the token is used once.
    await getPasswordLinkUser(transaction, token);
    await replacePassword(transaction, user.id, { passwordHash, keptSessionId: null });
  });
}
