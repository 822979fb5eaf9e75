import { hashToken } from "../security/tokens";

/** The header is client-chosen text, so only its hash is stored. */
export function getIdempotencyKeyHash(headers: { "idempotency-key"?: string }): string | null {
  const idempotencyKey = headers["idempotency-key"];
  return idempotencyKey === undefined ? null : hashToken(idempotencyKey);
}
