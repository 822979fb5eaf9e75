import { createHash, randomBytes } from "node:crypto";

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString("hex");
}

/** For high-entropy values only. Passwords use Argon2 and keycodes use an HMAC. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
