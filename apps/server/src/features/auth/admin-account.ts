import { INVITATION_LIFETIME_DAYS, MAX_PERSON_NAME_LENGTH } from "@innlatch/contracts";
import { DAY_MS } from "@innlatch/domain";
import { startCase } from "es-toolkit";
import type { Database } from "../../database/database";
import { addMilliseconds } from "../../time/date-arithmetic";
import { deleteOwnedAccountLinks, insertAccountLink } from "./account-link-repository";
import { renameUser } from "./profile-service";
import { insertUserIfMissing, updateUserRow } from "./user-repository";

/** "maya.chen@example.com" gives "Maya Chen". */
function deriveName(email: string): string {
  return startCase(email.replace(/[+@].*/, "")).slice(0, MAX_PERSON_NAME_LENGTH) || "Admin";
}

/**
 * Creates the account if it is missing and allows it to create properties.
 * Returns a set-password token that replaces any earlier one. An existing password works until the token is used.
 */
export async function createAdminAccount(
  database: Database,
  { email, name }: { email: string; name?: string },
): Promise<string> {
  const user = await insertUserIfMissing(database, { email, name: name ?? deriveName(email) });
  if (name !== undefined) {
    await renameUser(database, user.id, name);
  }
  return database.transaction().execute(async (transaction) => {
    await updateUserRow(transaction, user.id, { canCreateProperty: true });
    await deleteOwnedAccountLinks(transaction, { userId: user.id });
    const expiresAt = addMilliseconds(new Date(), INVITATION_LIFETIME_DAYS * DAY_MS);
    return insertAccountLink(transaction, { userId: user.id }, expiresAt);
  });
}
