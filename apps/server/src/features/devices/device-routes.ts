import {
  createDeviceBodySchema,
  deviceListQuerySchema,
  devicePageSchema,
  deviceSchema,
  discoveredDevicePageSchema,
  idParamsSchema,
  pageQuerySchema,
  updateDeviceBodySchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { createDevice, deleteDevice, updateDevice } from "./device-administration";
import { getDevice, listDevices, listDiscoveredDevices } from "./device-service";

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

  app.get(
    "/devices/discovered",
    {
      config: { access: "admin" },
      schema: { querystring: pageQuerySchema, response: { 200: discoveredDevicePageSchema } },
    },
    (request) => listDiscoveredDevices(database, getMember(request).propertyId, request.query),
  );

  app.patch(
    "/devices/:id",
    {
      config: { access: "admin" },
      schema: { params: idParamsSchema, body: updateDeviceBodySchema, response: { 200: deviceSchema } },
    },
    (request) => updateDevice(database, getMember(request), request.params.id, request.body),
  );

  app.delete(
    "/devices/:id",
    { config: { access: "admin" }, schema: { params: idParamsSchema, response: { 200: deviceSchema } } },
    (request) => deleteDevice(database, getMember(request), request.params.id),
  );
}
