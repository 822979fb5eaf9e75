import { hash, verify } from "@node-rs/argon2";

/** NFKC makes a password match whichever way a keyboard composes its accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Takes as long without a `passwordHash` as with one, so the response time does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize("NFKC"));
}
