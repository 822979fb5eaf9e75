import { access, constants } from "node:fs/promises";
import { errorResponseSchema } from "@innlatch/contracts";
import {
  CODE_ENCRYPTION_HEADER,
  GATEWAY_PAIRING_PATH,
  pairGatewayResponseSchema,
  type PairGatewayBody,
  type PairGatewayResponse,
} from "@innlatch/contracts/gateway";
import { exportJWK, generateKeyPair } from "jose";
import { parseJson } from "../parse-json";
import { SetupError } from "../setup-error";
import { createPrivateDirectory } from "../storage/durable-file";
import { privateKeySchema, readCredentials, writeCredentials, type PrivateKey } from "./credentials";
import { resolveEndpointUrl } from "./server-url";

const PAIRING_TIMEOUT_MS = 15_000;

export interface PairGatewayOptions {
  serverUrl: string;
  token: string;
  dataDirectory: string;
}

/** Exchanges a pairing token for a secret. In an existing data directory, only the credentials change. */
export async function pairGateway(options: PairGatewayOptions): Promise<Omit<PairGatewayResponse, "secret">> {
  const { serverUrl, token, dataDirectory } = options;
  const pairingUrl = resolveEndpointUrl(serverUrl, GATEWAY_PAIRING_PATH);
  // Check the directory first: the request consumes the token and revokes the previous secret.
  await createPrivateDirectory(dataDirectory);
  await access(dataDirectory, constants.W_OK);

  // Reusing the key keeps codes that were encrypted before this pairing decryptable.
  const privateKey = (await readCredentials(dataDirectory))?.privateKey ?? (await generatePrivateKey());
  const { d, ...publicKey } = privateKey;
  const pairing = await requestPairing(pairingUrl, { token: token.trim(), publicKey });
  await writeCredentials(dataDirectory, { ...pairing, serverUrl, privateKey });
  return { gatewayId: pairing.gatewayId, propertyName: pairing.propertyName };
}

async function generatePrivateKey(): Promise<PrivateKey> {
  const { privateKey } = await generateKeyPair(CODE_ENCRYPTION_HEADER.alg, { crv: "P-256", extractable: true });
  return privateKeySchema.parse(await exportJWK(privateKey));
}

async function requestPairing(url: URL, body: PairGatewayBody): Promise<PairGatewayResponse> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
    redirect: "manual",
    signal: AbortSignal.timeout(PAIRING_TIMEOUT_MS),
  }).catch((error: unknown) => {
    const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
    throw new SetupError(`Cannot reach ${url.origin}: ${String(cause)}`, { cause });
  });

  const responseText = await response.text();
  const pairing = response.ok ? parseJson(responseText, pairGatewayResponseSchema) : null;
  if (pairing !== null) {
    return pairing;
  }
  const errorResponse = parseJson(responseText, errorResponseSchema);
  if (errorResponse?.code === "invalid_token" || errorResponse?.fields?.token !== undefined) {
    throw new SetupError("The pairing token is invalid, expired or already used. Create a new one in the app.");
  }
  const detail = errorResponse?.message ?? "the response is not from an Innlatch server";
  throw new SetupError(`POST ${url.href} returned HTTP ${response.status}: ${detail}`);
}
