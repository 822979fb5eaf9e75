import type { Selectable } from "kysely";
import type { Database } from "../../database/database";
import type { AccountLinks } from "../../database/generated-schema";
import { generateToken, hashToken } from "../../security/tokens";

/** A user's link sets the password. A member's link accepts the invitation. */
type LinkOwner = { userId: string } | { memberId: string };

/** Returns the new token. Only its hash is stored. */
export async function insertAccountLink(database: Database, owner: LinkOwner, expiresAt: Date): Promise<string> {
  const token = generateToken();
  await database
    .insertInto("accountLinks")
    .values({ ...owner, tokenHash: hashToken(token), expiresAt })
    .execute();
  return token;
}

export function findUnexpiredAccountLink(
  database: Database,
  token: string,
): Promise<Selectable<AccountLinks> | undefined> {
  return database
    .selectFrom("accountLinks")
    .selectAll()
    .where("tokenHash", "=", hashToken(token))
    .where("expiresAt", ">", new Date())
    .executeTakeFirst();
}

export async function countUnexpiredPasswordLinks(database: Database, userId: string): Promise<number> {
  const { linkCount } = await database
    .selectFrom("accountLinks")
    .select(({ fn }) => fn.countAll().as("linkCount"))
    .where("userId", "=", userId)
    .where("expiresAt", ">", new Date())
    .executeTakeFirstOrThrow();
  return Number(linkCount);
}

export async function deleteAccountLink(database: Database, token: string): Promise<void> {
  await database.deleteFrom("accountLinks").where("tokenHash", "=", hashToken(token)).execute();
}

export async function deleteOwnedAccountLinks(database: Database, owner: LinkOwner): Promise<void> {
  await database
    .deleteFrom("accountLinks")
    .where((expressionBuilder) => expressionBuilder.and(owner))
    .execute();
}

export async function deleteExpiredAccountLinks(database: Database): Promise<void> {
  await database.deleteFrom("accountLinks").where("expiresAt", "<", new Date()).execute();
}
