import { pairingTokenSchema } from "@innlatch/contracts";
import {
  GATEWAY_PAIRING_PATH,
  GATEWAY_SOCKET_PATH,
  GATEWAY_SUBPROTOCOL,
  pairGatewayBodySchema,
  pairGatewayResponseSchema,
} from "@innlatch/contracts/gateway";
import type { FastifyRequest } from "fastify";
import { getBearerToken, getMember } from "../../http/access-control";
import { HttpError } from "../../http/errors";
import type { HttpApp } from "../../http/http-app";
import { createRateLimiter } from "../../http/rate-limit";
import type { ServerContext } from "../../server-context";
import { authenticateGateway } from "./gateway-authentication";
import { GatewayConnection } from "./gateway-connection";
import { createPairingToken, pairGateway } from "./gateway-pairing";
import type { GatewayRow } from "./gateway-repository";

function getGateway(request: FastifyRequest): GatewayRow {
  return request.getDecorator<GatewayRow>("gateway");
}

export function registerGatewayRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    "/gateway/pairing-tokens",
    { config: { access: "admin" }, schema: { response: { 201: pairingTokenSchema } } },
    async (request, reply) => reply.code(201).send(await createPairingToken(context, getMember(request))),
  );

  app.post(
    GATEWAY_PAIRING_PATH,
    {
      config: { access: "public" },
      schema: { body: pairGatewayBodySchema, response: { 201: pairGatewayResponseSchema } },
    },
    async (request, reply) => reply.code(201).send(await pairGateway(context.database, request.body)),
  );

  const countMessage = createRateLimiter(
    app,
    context.settings.rateLimits.perGateway,
    (request) => getGateway(request).id,
  );
  app.decorateRequest("gateway", null);
  app.get(
    GATEWAY_SOCKET_PATH,
    {
      // The gateway authenticates with its own secret, not with an access token.
      config: { access: "public" },
      schema: { hide: true },
      websocket: true,
      async preHandler(request) {
        const gateway = await authenticateGateway(context.database, getBearerToken(request));
        if (!request.headers["sec-websocket-protocol"]?.includes(GATEWAY_SUBPROTOCOL)) {
          throw new HttpError(400, "bad_request", `Sec-WebSocket-Protocol must offer ${GATEWAY_SUBPROTOCOL}`);
        }
        request.setDecorator("gateway", gateway);
      },
    },
    (socket, request) =>
      new GatewayConnection(context, getGateway(request), socket, () => countMessage(request)).start(),
  );
}
