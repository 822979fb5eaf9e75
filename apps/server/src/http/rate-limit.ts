import type { FastifyReply, FastifyRequest } from "fastify";
import { MINUTE_MS } from "../time/date-arithmetic";
import { HttpError } from "./errors";
import type { HttpApp } from "./http-app";

export type RateLimitHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Creates a hook with its own counters, so several limits can apply to one route. The default key is the IP address. */
export function createRateLimitHook(
  app: HttpApp,
  maxPerMinute: number,
  getKey: (request: FastifyRequest) => string = (request) => request.ip,
): RateLimitHook {
  const checkRateLimit = app.createRateLimit({ max: maxPerMinute, timeWindow: MINUTE_MS, keyGenerator: getKey });
  return async (request, reply) => {
    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      void reply.header("Retry-After", limit.ttlInSeconds);
      throw new HttpError(429, "rate_limited", `Exceeded the limit of ${maxPerMinute} requests per minute`);
    }
  };
}
