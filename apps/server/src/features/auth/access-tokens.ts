import { webcrypto } from "node:crypto";
import { memoize } from "es-toolkit";
import { errors, jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "../../http/errors";

const ACCESS_TOKEN_LIFETIME = "15 minutes";
const SIGNING_ALGORITHM = "HS256";

/** One sign-in on one phone. */
export interface Session {
  id: string;
  userId: string;
}

/** Given the secret's bytes, jose would import the key on every request. */
const importSigningKey = memoize((secret: string) =>
  webcrypto.subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]),
);

export async function signAccessToken(session: Session, secret: string): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(await importSigningKey(secret));
}

export async function verifyAccessToken(accessToken: string, secret: string): Promise<Session> {
  try {
    const { payload } = await jwtVerify<{ sid: string; sub: string }>(accessToken, await importSigningKey(secret), {
      algorithms: [SIGNING_ALGORITHM],
    });
    return { id: payload.sid, userId: payload.sub };
  } catch (error) {
    throw error instanceof errors.JWTExpired
      ? new UnauthorizedError("token_expired", "The access token has expired")
      : new UnauthorizedError("invalid_token", "The access token is malformed or has an invalid signature");
  }
}
