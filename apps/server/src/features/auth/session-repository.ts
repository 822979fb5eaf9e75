import type { Insertable } from "kysely";
import type { Database, Transaction } from "../../database/database";
import type { RefreshTokens } from "../../database/generated-schema";
import type { Session } from "./access-tokens";

export function insertSession(database: Database, userId: string, expiresAt: Date): Promise<Session> {
  return database
    .insertInto("sessions")
    .values({ userId, expiresAt })
    .returning(["id", "userId"])
    .executeTakeFirstOrThrow();
}

export function findSession(database: Database, sessionId: string): Promise<Session | undefined> {
  return database.selectFrom("sessions").select(["id", "userId"]).where("id", "=", sessionId).executeTakeFirst();
}

/** Extends and locks the unexpired session that owns the refresh token. */
export function extendSession(
  transaction: Transaction,
  tokenHash: string,
  expiresAt: Date,
): Promise<Session | undefined> {
  return transaction
    .updateTable("sessions")
    .from("refreshTokens")
    .set({ expiresAt })
    .whereRef("refreshTokens.sessionId", "=", "sessions.id")
    .where("refreshTokens.tokenHash", "=", tokenHash)
    .where("sessions.expiresAt", ">", new Date())
    .returning(["sessions.id", "sessions.userId"])
    .executeTakeFirst();
}

export async function deleteSessionByRefreshToken(database: Database, tokenHash: string): Promise<void> {
  await database
    .deleteFrom("sessions")
    .using("refreshTokens")
    .whereRef("refreshTokens.sessionId", "=", "sessions.id")
    .where("refreshTokens.tokenHash", "=", tokenHash)
    .execute();
}

export async function deleteUserSessions(
  transaction: Transaction,
  userId: string,
  keptSessionId: string | null,
): Promise<void> {
  await transaction
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "is distinct from", keptSessionId)
    .execute();
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.deleteFrom("sessions").where("expiresAt", "<", new Date()).execute();
}

export async function insertRefreshToken(database: Database, refreshToken: Insertable<RefreshTokens>): Promise<void> {
  await database.insertInto("refreshTokens").values(refreshToken).execute();
}

/** Deletes the session's refresh tokens except `tokenHash` and its successors. */
export async function deleteSupersededRefreshTokens(
  transaction: Transaction,
  sessionId: string,
  tokenHash: string,
): Promise<void> {
  await transaction
    .deleteFrom("refreshTokens")
    .where("sessionId", "=", sessionId)
    .where("tokenHash", "!=", tokenHash)
    .where("predecessorHash", "is distinct from", tokenHash)
    .execute();
}
