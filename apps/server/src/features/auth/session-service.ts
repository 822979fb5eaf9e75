import type { SignInBody, SignInResponse, TokenPair } from "@innlatch/contracts";
import { DAY_MS } from "@innlatch/domain";
import type { Transaction } from "../../database/database";
import { UnauthorizedError } from "../../http/errors";
import { generateToken, hashToken } from "../../security/tokens";
import type { ServerContext, ServerSecrets } from "../../server-context";
import { addMilliseconds } from "../../time/date-arithmetic";
import { signAccessToken, type Session } from "./access-tokens";
import { getAccount } from "./authentication";
import { verifyPassword } from "./passwords";
import {
  deleteSessionByRefreshToken,
  deleteSupersededRefreshTokens,
  extendSession,
  insertRefreshToken,
  insertSession,
} from "./session-repository";
import { findUserByEmail, lockUserRow } from "./user-repository";

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

function computeSessionExpiry(): Date {
  return addMilliseconds(new Date(), SESSION_IDLE_TIMEOUT_MS);
}

async function issueTokenPair(
  transaction: Transaction,
  secrets: ServerSecrets,
  session: Session,
  predecessorHash: string | null,
): Promise<TokenPair> {
  const refreshToken = generateToken();
  await insertRefreshToken(transaction, { tokenHash: hashToken(refreshToken), sessionId: session.id, predecessorHash });
  return { accessToken: await signAccessToken(session, secrets.accessToken), refreshToken };
}

async function createSession(
  transaction: Transaction,
  secrets: ServerSecrets,
  userId: string,
): Promise<SignInResponse> {
  const account = await getAccount(transaction, userId);
  const session = await insertSession(transaction, userId, computeSessionExpiry());
  return { ...account, ...(await issueTokenPair(transaction, secrets, session, null)) };
}

/** The caller has verified the user's identity. */
export function startSession({ database, settings }: ServerContext, userId: string): Promise<SignInResponse> {
  return database.transaction().execute((transaction) => createSession(transaction, settings.secrets, userId));
}

export async function signIn({ database, settings }: ServerContext, credentials: SignInBody): Promise<SignInResponse> {
  const user = await findUserByEmail(database, credentials.email);
  const isPasswordValid = await verifyPassword(credentials.password, user?.passwordHash ?? null);
  if (user === undefined || !isPasswordValid) {
    throw new UnauthorizedError("invalid_credentials", "email and password do not match an account");
  }
  return database.transaction().execute(async (transaction) => {
    // A reset that commits during the password check must not leave a session from the old password.
    const lockedUser = await lockUserRow(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw new UnauthorizedError("invalid_credentials", "The password changed during the sign-in");
    }
    return createSession(transaction, settings.secrets, user.id);
  });
}

/** `refreshToken` stays valid until a successor is used, so a lost response can be retried. */
export function refreshSession({ database, settings }: ServerContext, refreshToken: string): Promise<TokenPair> {
  const tokenHash = hashToken(refreshToken);
  return database.transaction().execute(async (transaction) => {
    const session = await extendSession(transaction, tokenHash, computeSessionExpiry());
    if (session === undefined) {
      throw new UnauthorizedError("invalid_token", "refreshToken is unknown, superseded or expired");
    }
    await getAccount(transaction, session.userId);
    await deleteSupersededRefreshTokens(transaction, session.id, tokenHash);
    return issueTokenPair(transaction, settings.secrets, session, tokenHash);
  });
}

export function signOut({ database }: ServerContext, refreshToken: string): Promise<void> {
  return deleteSessionByRefreshToken(database, hashToken(refreshToken));
}
