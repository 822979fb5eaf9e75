import {
  createdSpaceSchema,
  createSpaceBodySchema,
  idParamsSchema,
  roomDepartureQuerySchema,
  roomDepartureSchema,
  spaceListQuerySchema,
  spacePageSchema,
  spaceSchema,
  updateSpaceBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { getRoomDeparture } from "./room-departure";
import { createSpaces, deleteSpace, updateSpace } from "./space-administration";
import { getSpace, listSpaces } from "./space-service";

export function registerSpaceRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/spaces",
    { config: { access: "staff" }, schema: { querystring: spaceListQuerySchema, response: { 200: spacePageSchema } } },
    (request) => listSpaces(database, getMember(request).property, request.query),
  );

  app.get(
    "/spaces/:id",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 200: spaceSchema } } },
    (request) => getSpace(database, getMember(request).property, request.params.id),
  );

  app.get(
    "/spaces/:id/departure",
    {
      config: { access: "staff" },
      schema: { params: idParamsSchema, querystring: roomDepartureQuerySchema, response: { 200: roomDepartureSchema } },
    },
    (request) => getRoomDeparture(database, getMember(request).property, request.params.id, request.query),
  );

  app.post(
    "/spaces",
    { config: { access: "admin" }, schema: { body: createSpaceBodySchema, response: { 201: createdSpaceSchema } } },
    async (request, reply) => reply.code(201).send(await createSpaces(database, getMember(request), request.body)),
  );

  app.patch(
    "/spaces/:id",
    {
      config: { access: "admin" },
      schema: { params: idParamsSchema, body: updateSpaceBodySchema, response: { 200: spaceSchema } },
    },
    (request) => updateSpace(database, getMember(request), request.params.id, request.body),
  );

  app.delete(
    "/spaces/:id",
    { config: { access: "admin" }, schema: { params: idParamsSchema, response: { 200: spaceSchema } } },
    (request) => deleteSpace(database, getMember(request), request.params.id),
  );
}
