import type { SignInBody, SignInResponse, TokenPair } from "@innlatch/contracts";
import type { Transaction } from "../../database/database";
import { UnauthorizedError } from "../../http/errors";
import { generateToken, hashToken } from "../../security/tokens";
import type { ServerContext, ServerSecrets } from "../../server-context";
import { addMilliseconds, DAY_MS } from "../../time/date-arithmetic";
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
import { findUserByEmail } from "./user-repository";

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

/** The caller has verified the user's identity. */
export async function startSession({ database, settings }: ServerContext, userId: string): Promise<SignInResponse> {
  const account = await getAccount(database, userId);
  return database.transaction().execute(async (transaction) => {
    const session = await insertSession(transaction, userId, computeSessionExpiry());
    return { ...account, ...(await issueTokenPair(transaction, settings.secrets, session, null)) };
  });
}

export async function signIn(context: ServerContext, credentials: SignInBody): Promise<SignInResponse> {
  const user = await findUserByEmail(context.database, credentials.email);
  const isPasswordValid = await verifyPassword(credentials.password, user?.passwordHash ?? null);
  if (user === undefined || !isPasswordValid) {
    throw new UnauthorizedError("invalid_credentials", "email and password do not match an account");
  }
  return startSession(context, user.id);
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
