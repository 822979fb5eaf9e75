import {
  changeStayBodySchema,
  createStayBodySchema,
  idParamsSchema,
  overlappingStayPageSchema,
  overlappingStaysQuerySchema,
  stayDetailSchema,
  stayListQuerySchema,
  stayPageSchema,
  stayWarningsSchema,
} from "@innlatch/contracts";
import { getMember } from "../../http/access-control";
import type { HttpApp } from "../../http/http-app";
import type { ServerContext } from "../../server-context";
import { listOverlappingStays } from "./room-occupancy";
import { changeStay } from "./stay-change";
import { createStay, getStayDetail, listStays } from "./stay-service";
import { cancelStay, checkInStay, checkOutStay } from "./stay-transitions";
import { getStayWarnings } from "./stay-warnings";

const STAY_ROUTE_OPTIONS = {
  config: { access: "staff" },
  schema: { params: idParamsSchema, response: { 200: stayDetailSchema } },
} as const;

export function registerStayRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    "/stays",
    { config: { access: "staff" }, schema: { querystring: stayListQuerySchema, response: { 200: stayPageSchema } } },
    (request) => listStays(context.database, getMember(request).property, request.query),
  );

  app.post(
    "/stays",
    { config: { access: "staff" }, schema: { body: createStayBodySchema, response: { 201: stayDetailSchema } } },
    async (request, reply) => reply.code(201).send(await createStay(context, getMember(request), request.body)),
  );

  app.get(
    "/stays/overlapping",
    {
      config: { access: "staff" },
      schema: { querystring: overlappingStaysQuerySchema, response: { 200: overlappingStayPageSchema } },
    },
    (request) => listOverlappingStays(context.database, getMember(request).property, request.query),
  );

  app.get("/stays/:id", STAY_ROUTE_OPTIONS, (request) =>
    getStayDetail(context, getMember(request).property, request.params.id),
  );

  app.patch(
    "/stays/:id",
    { ...STAY_ROUTE_OPTIONS, schema: { ...STAY_ROUTE_OPTIONS.schema, body: changeStayBodySchema } },
    (request) => changeStay(context, getMember(request), request.params.id, request.body),
  );

  app.get(
    "/stays/:id/warnings",
    { config: { access: "staff" }, schema: { params: idParamsSchema, response: { 200: stayWarningsSchema } } },
    (request) => getStayWarnings(context.database, getMember(request).property, request.params.id),
  );

  app.post("/stays/:id/check-in", STAY_ROUTE_OPTIONS, (request) =>
    checkInStay(context, getMember(request), request.params.id),
  );

  app.post("/stays/:id/check-out", STAY_ROUTE_OPTIONS, (request) =>
    checkOutStay(context, getMember(request), request.params.id),
  );

  app.post("/stays/:id/cancel", STAY_ROUTE_OPTIONS, (request) =>
    cancelStay(context, getMember(request), request.params.id),
  );
}
