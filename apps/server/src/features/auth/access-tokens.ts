import { errors, jwtVerify, SignJWT } from "jose";
import { UnauthorizedError } from "../../http/errors";

const ACCESS_TOKEN_LIFETIME = "15 minutes";
const SIGNING_ALGORITHM = "HS256";

/** One sign-in on one phone. */
export interface Session {
  id: string;
  userId: string;
}

export function signAccessToken(session: Session, secret: string): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setSubject(session.userId)
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(Buffer.from(secret));
}

export async function verifyAccessToken(accessToken: string, secret: string): Promise<Session> {
  try {
    const { payload } = await jwtVerify<{ sid: string; sub: string }>(accessToken, Buffer.from(secret), {
      algorithms: [SIGNING_ALGORITHM],
    });
    return { id: payload.sid, userId: payload.sub };
  } catch (error) {
    throw error instanceof errors.JWTExpired
      ? new UnauthorizedError("token_expired", "The access token has expired")
      : new UnauthorizedError("invalid_token", "The access token is malformed or has an invalid signature");
  }
}
