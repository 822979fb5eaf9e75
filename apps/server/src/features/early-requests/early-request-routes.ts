import {
  alternativeRoomPageSchema,
  createEarlyRequestBodySchema,
  decideEarlyRequestBodySchema,
  earlyRequestCountsSchema,
  earlyRequestListQuerySchema,
  earlyRequestPageSchema,
  earlyRequestSchema,
  idParamsSchema,
} from "@innlatch/contracts";
import { z } from "zod";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listAlternativeRooms } from "./alternative-rooms";
import { sendEarlyInvitation } from "./early-invitation";
import { decideEarlyRequest } from "./early-request-decisions";
import { getEarlyRequest, getEarlyRequestCounts, listEarlyRequests, recordEarlyRequest } from "./early-request-service";

export function registerEarlyRequestRoutes(app: HttpApp, { database }: ServerContext): void {
  const config = { access: "staff" } as const;

  app.get(
    "/early-requests",
    { config, schema: { querystring: earlyRequestListQuerySchema, response: { 200: earlyRequestPageSchema } } },
    (request) => listEarlyRequests(database, getMember(request).property, request.query),
  );

  app.post(
    "/early-requests",
    { config, schema: { body: createEarlyRequestBodySchema, response: { 201: earlyRequestSchema } } },
    async (request, reply) =>
      reply.code(201).send(await recordEarlyRequest(database, getMember(request), request.body)),
  );

  app.get("/early-requests/counts", { config, schema: { response: { 200: earlyRequestCountsSchema } } }, (request) =>
    getEarlyRequestCounts(database, getMember(request).propertyId),
  );

  app.get(
    "/early-requests/:id",
    { config, schema: { params: idParamsSchema, response: { 200: earlyRequestSchema } } },
    (request) => getEarlyRequest(database, getMember(request).property, request.params.id),
  );

  app.patch(
    "/early-requests/:id",
    {
      config,
      schema: { params: idParamsSchema, body: decideEarlyRequestBodySchema, response: { 200: earlyRequestSchema } },
    },
    (request) => decideEarlyRequest(database, getMember(request), request.params.id, request.body),
  );

  app.get(
    "/early-requests/:id/alternative-rooms",
    { config, schema: { params: idParamsSchema, response: { 200: alternativeRoomPageSchema } } },
    async (request) => ({
      items: await listAlternativeRooms(database, getMember(request).property, request.params.id),
      nextCursor: null,
    }),
  );

  app.post(
    "/stays/:id/early-invitation",
    { config, schema: { params: idParamsSchema, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await sendEarlyInvitation(database, getMember(request).property, request.params.id);
      return reply.code(204).send();
    },
  );
}
