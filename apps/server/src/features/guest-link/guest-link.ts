import { createHmac, randomUUID } from "node:crypto";
import { hashToken } from "../../security/tokens";
import type { ServerSettings } from "../../server-context";

export const GUEST_PAGE_PATH = "/g";
const TOKEN_BYTE_COUNT = 16;

export function getGuestPagePath(token: string): string {
  return `${GUEST_PAGE_PATH}/${token}`;
}

function deriveGuestToken(nonce: string, settings: ServerSettings): string {
  const digest = createHmac("sha256", settings.secrets.guestLink).update(nonce).digest();
  return digest.subarray(0, TOKEN_BYTE_COUNT).toString("base64url");
}

function deriveGuestUrl(nonce: string, settings: ServerSettings): string {
  return settings.publicUrl + getGuestPagePath(deriveGuestToken(nonce, settings));
}

/** The stay columns of a new link. The guest page finds the stay by `hashToken(token)`. */
export function generateGuestLinkColumns(settings: ServerSettings): { guestLinkNonce: string; guestLinkHash: string } {
  const guestLinkNonce = randomUUID();
  return { guestLinkNonce, guestLinkHash: hashToken(deriveGuestToken(guestLinkNonce, settings)) };
}

/** A link that opens no stay and is as long as a real one. */
export function getSampleGuestUrl(settings: ServerSettings): string {
  return deriveGuestUrl("sample", settings);
}

/** Null after the guest's data is erased. */
export function getGuestUrl(stay: { guestLinkNonce: string | null }, settings: ServerSettings): string | null {
  return stay.guestLinkNonce === null ? null : deriveGuestUrl(stay.guestLinkNonce, settings);
}
