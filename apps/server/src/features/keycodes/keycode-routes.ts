import {
  idempotencyHeadersSchema,
  idParamsSchema,
  issuedKeycodeSchema,
  issueKeycodeBodySchema,
  keycodeListQuerySchema,
  keycodeOptionsSchema,
  keycodePageSchema,
  keycodeSchema,
  resendKeycodeBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { getIdempotencyKeyHash } from "../../http/idempotency";
import type { ServerContext } from "../../server-context";
import { issueKeycode, resendKeycode } from "./keycode-issuance";
import { getKeycodeOptions } from "./keycode-options";
import { revokeKeycode } from "./keycode-revocation";
import { getKeycode, listKeycodes } from "./keycode-service";

const KEYCODE_ROUTE_OPTIONS = {
  config: { access: "staff" },
  schema: { params: idParamsSchema, response: { 200: keycodeSchema } },
} as const;

export function registerKeycodeRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    "/keycodes",
    {
      config: { access: "staff" },
      schema: { querystring: keycodeListQuerySchema, response: { 200: keycodePageSchema } },
    },
    (request) => listKeycodes(context.database, getMember(request).property, request.query),
  );

  app.get(
    "/stays/:id/keycode-options",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 200: keycodeOptionsSchema } } },
    (request) => getKeycodeOptions(context, getMember(request).property, request.params.id),
  );

  app.post(
    "/keycodes",
    {
      config: { access: "staff" },
      schema: {
        headers: idempotencyHeadersSchema,
        body: issueKeycodeBodySchema,
        response: { 201: issuedKeycodeSchema },
      },
    },
    async (request, reply) => {
      const keycode = await issueKeycode(context, getMember(request), {
        ...request.body,
        idempotencyKeyHash: getIdempotencyKeyHash(request.headers),
      });
      return reply.code(201).send(keycode);
    },
  );

  app.post(
    "/keycodes/:id/resend",
    {
      config: { access: "staff" },
      schema: {
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: resendKeycodeBodySchema,
        response: { 201: issuedKeycodeSchema },
      },
    },
    async (request, reply) => {
      const keycode = await resendKeycode(context, getMember(request), {
        keycodeId: request.params.id,
        channels: request.body.channels,
        idempotencyKeyHash: getIdempotencyKeyHash(request.headers),
      });
      return reply.code(201).send(keycode);
    },
  );

  app.get("/keycodes/:id", KEYCODE_ROUTE_OPTIONS, (request) =>
    getKeycode(context.database, getMember(request).property, request.params.id),
  );

  app.delete("/keycodes/:id", KEYCODE_ROUTE_OPTIONS, (request) =>
    revokeKeycode(context.database, getMember(request), request.params.id),
  );
}
