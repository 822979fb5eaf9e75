import {
  countryPageSchema,
  createPropertyBodySchema,
  idParamsSchema,
  pageQuerySchema,
  propertyPageSchema,
  propertySchema,
  timeZonePageSchema,
  updatePropertyBodySchema,
} from "@innlatch/contracts";
import { getMember, getSession } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import { createOffsetPage } from "../../http/pagination";
import type { ServerContext } from "../../server-context";
import { listCountries, listTimeZones } from "./locations";
import { deleteProperty } from "./property-deletion";
import { createProperty, getProperty, listUserProperties, updateProperty } from "./property-service";

const PROPERTY_ROUTE_SCHEMA = { params: idParamsSchema, response: { 200: propertySchema } };

export function registerPropertyRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get("/time-zones", { config: { access: "user" }, schema: { response: { 200: timeZonePageSchema } } }, () => ({
    items: listTimeZones(),
    nextCursor: null,
  }));

  app.get("/countries", { config: { access: "user" }, schema: { response: { 200: countryPageSchema } } }, () => ({
    items: listCountries(),
    nextCursor: null,
  }));

  app.get(
    "/properties",
    { config: { access: "user" }, schema: { querystring: pageQuerySchema, response: { 200: propertyPageSchema } } },
    async (request) => createOffsetPage(await listUserProperties(database, getSession(request).userId), request.query),
  );

  app.post(
    "/properties",
    { config: { access: "user" }, schema: { body: createPropertyBodySchema, response: { 201: propertySchema } } },
    async (request, reply) =>
      reply.code(201).send(await createProperty(database, getSession(request).userId, request.body)),
  );

  app.get(
    "/properties/:id",
    { config: { access: "staff", hasPropertyIdInPath: true }, schema: PROPERTY_ROUTE_SCHEMA },
    (request) => getProperty(database, getMember(request).property),
  );

  app.patch(
    "/properties/:id",
    {
      config: { access: "admin", hasPropertyIdInPath: true },
      schema: { ...PROPERTY_ROUTE_SCHEMA, body: updatePropertyBodySchema },
    },
    (request) => updateProperty(database, getMember(request), request.body),
  );

  app.delete(
    "/properties/:id",
    { config: { access: "admin", hasPropertyIdInPath: true }, schema: PROPERTY_ROUTE_SCHEMA },
    (request) => deleteProperty(database, getMember(request)),
  );
}
