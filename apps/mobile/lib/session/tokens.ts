import { tokenPairSchema, type TokenPair } from "@innlatch/contracts";
import type { TokenStorage } from "@/lib/platform/platform-services";

let storage: TokenStorage | null = null;
let currentTokens: TokenPair | null = null;

/** Reads the stored tokens. Later changes are written to the same `tokenStorage`. */
export async function loadTokens(tokenStorage: TokenStorage): Promise<void> {
  storage = tokenStorage;
  const serializedTokens = await storage.read();
  currentTokens = serializedTokens === null ? null : tokenPairSchema.parse(JSON.parse(serializedTokens));
}

export function getTokens(): TokenPair | null {
  return currentTokens;
}

export async function saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
  currentTokens = { accessToken, refreshToken };
  await storage?.write(JSON.stringify(currentTokens));
}

export async function clearTokens(): Promise<void> {
  currentTokens = null;
  await storage?.clear();
}
