import { createHmac, randomInt } from "node:crypto";
import { CODE_ENCRYPTION_HEADER, type GatewayPublicKey } from "@innlatch/contracts/gateway";
import { KEYCODE_LENGTH } from "@innlatch/domain";
import { CompactEncrypt } from "jose";

const STRAIGHT_RUNS = ["01234567890", "09876543210"];

function isGuessableCode(code: string): boolean {
  return new Set(code).size === 1 || STRAIGHT_RUNS.some((run) => run.includes(code));
}

export function generateCode(getRandomInteger: (upperBound: number) => number = randomInt): string {
  for (;;) {
    const code = String(getRandomInteger(10 ** KEYCODE_LENGTH)).padStart(KEYCODE_LENGTH, "0");
    if (!isGuessableCode(code)) {
      return code;
    }
  }
}

/** An HMAC, because an unkeyed hash of six digits is reversed by enumeration. */
export function hashCode(code: string, propertyId: string, secret: string): string {
  return createHmac("sha256", secret).update(`${propertyId}:${code}`).digest("base64url");
}

export function encryptCode(code: string, gatewayPublicKey: GatewayPublicKey): Promise<string> {
  return new CompactEncrypt(Buffer.from(code)).setProtectedHeader(CODE_ENCRYPTION_HEADER).encrypt(gatewayPublicKey);
}
