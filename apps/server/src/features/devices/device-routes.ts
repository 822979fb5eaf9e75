import {
  createDeviceBodySchema,
  deviceListQuerySchema,
  devicePageSchema,
  deviceSchema,
  idParamsSchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { createDevice, getDevice, listDevices } from "./device-service";

export function registerDeviceRoutes(app: HttpApp, { database }: ServerContext): void {
  app.get(
    "/devices",
    {
      config: { access: "staff" },
      schema: { querystring: deviceListQuerySchema, response: { 200: devicePageSchema } },
    },
    (request) => listDevices(database, getMember(request).property, request.query),
  );

  app.get(
    "/devices/:id",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 200: deviceSchema } } },
    (request) => getDevice(database, getMember(request).property, request.params.id),
  );

  app.post(
    "/devices",
    { config: { access: "admin" }, schema: { body: createDeviceBodySchema, response: { 201: deviceSchema } } },
    async (request, reply) => reply.code(201).send(await createDevice(database, getMember(request), request.body)),
  );
}
