import fastifyHelmet from "@fastify/helmet";
import fastifyRateLimit from "@fastify/rate-limit";
import fastifySse from "@fastify/sse";
import fastifyWebsocket from "@fastify/websocket";
import { GATEWAY_SOCKET_PATH, GATEWAY_SUBPROTOCOL, MAX_GATEWAY_MESSAGE_BYTES } from "@innlatch/contracts/gateway";
import Fastify, { type FastifyBaseLogger, type FastifyRequest } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { ServerContext } from "../server-context";
import { registerAccessControl } from "./access-control";
import { sendErrorResponse } from "./error-handler";
import { HttpError } from "./errors";
import type { HttpApp } from "./http-app";
import { registerOpenApi } from "./openapi";
import { createRateLimitHook } from "./rate-limit";
import { registerRoutes } from "./routes";

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Logs the route pattern instead of the URL, which can contain a token or a guest's name. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** `?status=&search=` is how forms and URL templates write an unset parameter. */
function omitEmptyParameters(query: unknown): object {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ""));
}

export async function createHttpApp(context: ServerContext): Promise<HttpApp> {
  const { tls, trustedProxies, rateLimits } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.logger.child({}, { serializers: { req: serializeRequest } });
  const app: HttpApp = Fastify({
    https: tls,
    loggerInstance,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new HttpError(404, "not_found", `No ${request.method} route matches the path`);
  });

  await app.register(fastifyHelmet);
  await app.register(fastifyRateLimit, { global: false });
  await app.register(fastifySse);
  await app.register(fastifyWebsocket, {
    options: {
      maxPayload: MAX_GATEWAY_MESSAGE_BYTES,
      handleProtocols: (protocols) => protocols.has(GATEWAY_SUBPROTOCOL) && GATEWAY_SUBPROTOCOL,
    },
  });
  await registerOpenApi(app);

  app.addHook("onRequest", (_request, reply, done) => {
    // A phone would otherwise keep guests' details in its HTTP disk cache, which signing out does not clear.
    void reply.header("Cache-Control", "no-store");
    done();
  });
  app.addHook("onRequest", createRateLimitHook(app, rateLimits.perIpAddress));
  app.addHook("onRequest", (request, _reply, done) => {
    // HTTP clients commonly send a default Content-Type on a request without a body, which Fastify would reject.
    if (Number(request.headers["content-length"] ?? 0) === 0 && request.headers["transfer-encoding"] === undefined) {
      delete request.headers["content-type"];
    }
    done();
  });
  app.addHook("onRequest", (request, _reply, done) => {
    // The WebSocket plugin would accept the upgrade on any route, and log its URL.
    const isMisdirected = request.ws && request.routeOptions.url !== GATEWAY_SOCKET_PATH;
    done(
      isMisdirected ? new HttpError(400, "bad_request", `Only ${GATEWAY_SOCKET_PATH} accepts an upgrade`) : undefined,
    );
  });
  app.addHook("preValidation", (request, _reply, done) => {
    request.query = omitEmptyParameters(request.query);
    done();
  });
  registerAccessControl(app, context);
  registerRoutes(app, context);
  return app;
}
