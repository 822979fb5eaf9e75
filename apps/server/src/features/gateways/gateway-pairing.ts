import { createPublicKey } from "node:crypto";
import type { PairingToken } from "@innlatch/contracts";
import type { GatewayPublicKey, PairGatewayBody, PairGatewayResponse } from "@innlatch/contracts/gateway";
import { MINUTE_MS } from "@innlatch/domain";
import type { Database } from "../../database/database";
import { runPropertyTransaction } from "../../database/property-transaction";
import { publishEntityChange } from "../../events/property-events";
import { UnauthorizedError, ValidationError } from "../../http/errors";
import { generateToken, hashToken } from "../../security/tokens";
import type { ServerContext } from "../../server-context";
import { addMilliseconds } from "../../time/date-arithmetic";
import { formatInstant } from "../../time/hotel-time";
import { createMemberActor, type Member } from "../auth/actor";
import { markUnknownSlots } from "../lock-sync/lock-sync-repository";
import { recordOperation } from "../operations/record-operation";
import { getPropertyRow } from "../properties/property-repository";
import {
  deleteGateway,
  deletePairingToken,
  findUnexpiredPairingToken,
  insertGateway,
  insertPairingToken,
} from "./gateway-repository";

const PAIRING_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;
const PAIRING_TOKEN_BYTE_COUNT = 10;

/** The token is typed by hand, so case and separators are ignored. */
function hashPairingToken(token: string): string {
  return hashToken(token.toLowerCase().replace(/[^a-z0-9]/g, ""));
}

/** Replaces the property's previous token. */
export async function createPairingToken(
  { database, settings }: ServerContext,
  { id: memberId, property }: Pick<Member, "id" | "property">,
): Promise<PairingToken> {
  const token = generateToken(PAIRING_TOKEN_BYTE_COUNT)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, "$&-");
  const expiresAt = addMilliseconds(new Date(), PAIRING_TOKEN_LIFETIME_MS);
  await runPropertyTransaction(database, property.id, async (transaction) => {
    await deletePairingToken(transaction, property.id);
    await insertPairingToken(transaction, {
      propertyId: property.id,
      tokenHash: hashPairingToken(token),
      createdBy: memberId,
      expiresAt,
    });
  });
  return { token, serverUrl: settings.publicUrl, expiresAt: formatInstant(expiresAt, property.timeZone) };
}

async function verifyPairingToken(
  database: Database,
  token: string,
): Promise<{ propertyId: string; createdBy: string }> {
  const pairingToken = await findUnexpiredPairingToken(database, hashPairingToken(token));
  if (pairingToken === undefined) {
    throw new UnauthorizedError("invalid_token", "The pairing token is unknown, used or expired");
  }
  return pairingToken;
}

function validatePublicKey(publicKey: GatewayPublicKey): void {
  try {
    createPublicKey({ key: publicKey, format: "jwk" });
  } catch {
    throw new ValidationError("publicKey is not a point on P-256", { publicKey: "Send a valid P-256 public key." });
  }
}

/** Revokes the secret of the property's previous gateway, which closes its connection. */
export async function pairGateway(
  database: Database,
  { token, publicKey }: PairGatewayBody,
): Promise<PairGatewayResponse> {
  const { propertyId } = await verifyPairingToken(database, token);
  validatePublicKey(publicKey);
  const secret = generateToken();

  return runPropertyTransaction(database, propertyId, async (transaction) => {
    // Verified again under the lock, so that the token is used once.
    const { createdBy } = await verifyPairingToken(transaction, token);
    await deletePairingToken(transaction, propertyId);
    await deleteGateway(transaction, propertyId);
    await markUnknownSlots(transaction, propertyId);
    const gateway = await insertGateway(transaction, { propertyId, secretHash: hashToken(secret), publicKey });
    await recordOperation(transaction, createMemberActor({ id: createdBy, propertyId }), { action: "gateway_pair" });
    await publishEntityChange(transaction, propertyId, ["property"]);
    const property = await getPropertyRow(transaction, propertyId);
    return { gatewayId: gateway.id, propertyName: property.name, secret };
  });
}
