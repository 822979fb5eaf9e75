import { normalizeIP } from "@fastify/rate-limit";
import { MINUTE_MS } from "@innlatch/domain";
import type { FastifyReply, FastifyRequest } from "fastify";
import { HttpError } from "./errors";
import type { HttpApp } from "./http-app";

export type RateLimitHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** An IPv6 client chooses freely among the addresses of its /64 network, so they count as one. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** The returned function counts one use. It resolves with the seconds until the next is allowed, or null within the limit. */
export function createRateLimiter(
  app: HttpApp,
  maxPerMinute: number,
  getKey: (request: FastifyRequest) => string,
): (request: FastifyRequest) => Promise<number | null> {
  const checkRateLimit = app.createRateLimit({ max: maxPerMinute, timeWindow: MINUTE_MS, keyGenerator: getKey });
  return async (request) => {
    const limit = await checkRateLimit(request);
    return !limit.isAllowed && limit.isExceeded ? limit.ttlInSeconds : null;
  };
}

/** Creates a hook with its own counters, so several limits can apply to one route. The default key is the IP address. */
export function createRateLimitHook(app: HttpApp, maxPerMinute: number, getKey = getClientAddress): RateLimitHook {
  const countRequest = createRateLimiter(app, maxPerMinute, getKey);
  return async (request, reply) => {
    const retryDelaySeconds = await countRequest(request);
    if (retryDelaySeconds !== null) {
      void reply.header("Retry-After", retryDelaySeconds);
      throw new HttpError(429, "rate_limited", `Exceeded the limit of ${maxPerMinute} requests per minute`);
    }
  };
}
