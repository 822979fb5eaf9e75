import {
  createSpaceBodySchema,
  idParamsSchema,
  spaceListQuerySchema,
  spacePageSchema,
  spaceSchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { createSpace, getSpace, listSpaces } from "./space-service";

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

  app.post(
    "/spaces",
    { config: { access: "admin" }, schema: { body: createSpaceBodySchema, response: { 201: spaceSchema } } },
    async (request, reply) => reply.code(201).send(await createSpace(database, getMember(request), request.body)),
  );
}
