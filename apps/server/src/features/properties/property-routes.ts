import { createPropertyBodySchema, idParamsSchema, propertySchema } from "@innlatch/contracts";
import { getMember, getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { createProperty, getProperty } from "./property-service";

export function registerPropertyRoutes(app: HttpApp, { database }: ServerContext): void {
  app.post(
    "/properties",
    { config: { access: "user" }, schema: { body: createPropertyBodySchema, response: { 201: propertySchema } } },
    async (request, reply) =>
      reply.code(201).send(await createProperty(database, getSession(request).userId, request.body)),
  );

  app.get(
    "/properties/:id",
    {
      config: { access: "staff", hasPropertyIdInPath: true },
      schema: { params: idParamsSchema, response: { 200: propertySchema } },
    },
    (request) => getProperty(database, getMember(request).property),
  );
}
