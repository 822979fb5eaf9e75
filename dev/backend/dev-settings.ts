import type { RateLimits, ServerSettings } from "@innlatch/server/server-context";

/** High enough for automated clients. */
const DEV_RATE_LIMIT = 1_000_000;

export function createDevSettings(publicUrl: string, rateLimits: Partial<RateLimits> = {}): ServerSettings {
  return {
    publicUrl,
    secrets: {
      accessToken: "development-only-access-token-secret",
      keycode: "development-only-keycode-hmac-secret",
      guestLink: "development-only-guest-link-secret",
      history: "development-only-history-chain-secret",
    },
    rateLimits: {
      perIpAddress: DEV_RATE_LIMIT,
      signInPerIpAddress: DEV_RATE_LIMIT,
      signInPerAccount: DEV_RATE_LIMIT,
      perGuestLink: DEV_RATE_LIMIT,
      perGateway: DEV_RATE_LIMIT,
      ...rateLimits,
    },
    trustedProxies: [],
    tls: null,
  };
}
