import type { Database } from "../../database/database";
import { UnauthorizedError } from "../../http/errors";
import { hashToken } from "../../security/tokens";
import { findGatewayBySecret, type GatewayRow } from "./gateway-repository";

export async function authenticateGateway(database: Database, secret: string): Promise<GatewayRow> {
  const gateway = await findGatewayBySecret(database, hashToken(secret));
  if (gateway === undefined) {
    throw new UnauthorizedError("invalid_token", "The gateway secret is unknown or revoked");
  }
  return gateway;
}
