import { createHmac, randomUUID } from "node:crypto";
import { hashToken } from "../../security/tokens";
import type { ServerSettings } from "../../server-context";

export const GUEST_PAGE_PATH = "/g";
const TOKEN_BYTE_COUNT = 16;

function deriveGuestToken(nonce: string, settings: ServerSettings): string {
  const digest = createHmac("sha256", settings.secrets.guestLink).update(nonce).digest();
  return digest.subarray(0, TOKEN_BYTE_COUNT).toString("base64url");
}

/** The stay columns of a new link. The guest page finds the stay by `hashToken(token)`. */
export function generateGuestLinkColumns(settings: ServerSettings): { guestLinkNonce: string; guestLinkHash: string } {
  const guestLinkNonce = randomUUID();
  return { guestLinkNonce, guestLinkHash: hashToken(deriveGuestToken(guestLinkNonce, settings)) };
}

/** A link that opens no stay and is as long as a real one. */
export function getSampleGuestUrl(settings: ServerSettings): string {
  return `${settings.publicUrl}${GUEST_PAGE_PATH}/${deriveGuestToken("sample", settings)}`;
}

/** Null after the guest's data is erased. */
export function getGuestUrl(stay: { guestLinkNonce: string | null }, settings: ServerSettings): string | null {
  if (stay.guestLinkNonce === null) {
    return null;
  }
  return `${settings.publicUrl}${GUEST_PAGE_PATH}/${deriveGuestToken(stay.guestLinkNonce, settings)}`;
}
