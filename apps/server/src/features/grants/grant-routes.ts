import {
  deviceGuestPageSchema,
  grantListQuerySchema,
  grantPageSchema,
  idParamsSchema,
  pageQuerySchema,
  updateGrantsBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listDeviceGuests } from "./device-guests";
import { listGrants, updateGrants } from "./grant-service";

export function registerGrantRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/grants",
    { config: { access: "staff" }, schema: { querystring: grantListQuerySchema, response: { 200: grantPageSchema } } },
    (request) => listGrants(database, getMember(request).property, request.query),
  );

  app.patch(
    "/grants",
    { config: { access: "staff" }, schema: { body: updateGrantsBodySchema, response: { 200: grantPageSchema } } },
    (request) => updateGrants(database, getMember(request), request.body),
  );

  app.get(
    "/devices/:id/guests",
    {
      config: { access: "staff" },
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: deviceGuestPageSchema } },
    },
    (request) => listDeviceGuests(database, getMember(request).property, request.params.id, request.query),
  );
}
